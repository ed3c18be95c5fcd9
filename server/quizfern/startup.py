"""Checks that stop the server at start-up with a message that names the fix."""

from pydantic import ValidationError
from sqlalchemy import Connection, inspect, text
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


def read_revision(connection: Connection) -> str | None:
    if not inspect(connection).has_table("alembic_version"):
        return None
    return str(connection.scalar(text("SELECT version_num FROM alembic_version")))


def check_migrations(settings: Settings) -> None:
    # Revisions are numbered in order. Importing Alembic to ask would keep 11 MB in the server's memory.
    expected_revision = max(path.name[:4] for path in (SERVER_DIRECTORY / "migrations/versions").glob("*.py"))
    engine = create_migration_engine(settings.database_url)
    try:
        with engine.connect() as connection:
            revision = read_revision(connection)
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
