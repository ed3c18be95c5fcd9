"""Lets a program run the migrations on a database other than DATABASE_URL."""

from alembic.config import Config

from quizfern.settings import SERVER_DIRECTORY


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
