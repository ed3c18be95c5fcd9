"""Checks that stop the server at start-up with a message that names the fix."""

from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from quizfern.database import create_migration_engine
from quizfern.pages.web_build import MANIFEST_PATH
from quizfern.settings import SERVER_DIRECTORY, Settings


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def check_migrations(settings: Settings) -> None:
    expected_revision = ScriptDirectory.from_config(
        create_alembic_config(settings.database_url)
    ).get_current_head()
    engine = create_migration_engine(settings.database_url)
    try:
        with engine.connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()
    except OperationalError as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {error.orig}") from None
    finally:
        engine.dispose()
    if revision != expected_revision:
        raise SystemExit(
            f"The database is at revision {revision}, expected {expected_revision}. "
            "Run `alembic upgrade head` in server/."
        )


def check_page_build(settings: Settings) -> None:
    if not (settings.web_build_directory / MANIFEST_PATH).is_file():
        raise SystemExit(f"{settings.web_build_directory} has no page build. Run `npm run build:web`.")
