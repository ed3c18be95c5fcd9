from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from quizfern.models import Base


def test_migrations_match_the_models(client):
    with client.app.state.context.database.reader.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
