"""Runs Alembic against DATABASE_URL, or against the `database_url` attribute of its Config."""

from typing import Literal

from alembic import context

from quizfern.database import create_migration_engine
from quizfern.models import Base
from quizfern.models.base import UtcDateTime
from quizfern.settings import DatabaseSettings


def render_item(_kind: str, item: object, _autogenerate_context: object) -> str | Literal[False]:
    """Write UtcDateTime as its underlying type, so that a migration imports nothing from the models."""
    return "sa.DateTime()" if isinstance(item, UtcDateTime) else False


engine = create_migration_engine(
    context.config.attributes.get("database_url") or DatabaseSettings().database_url
)
with engine.begin() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, render_as_batch=True, render_item=render_item
    )
    context.run_migrations()
engine.dispose()
