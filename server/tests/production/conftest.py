import pytest

from tests.support.api import sign_in
from tests.support.production_server import ProductionServer


@pytest.fixture
def stopped_server(tmp_path, smtp_server, ai_server, empty_database_url, web_build_directory):
    environment = {
        "DATABASE_URL": empty_database_url,
        "WEB_BUILD_DIRECTORY": str(web_build_directory),
        "AI_BASE_URL": ai_server.url,
        "AI_MODEL": "test-model",
    }
    with ProductionServer(tmp_path, smtp_server.port, **environment) as server:
        yield server


@pytest.fixture
def running_server(stopped_server):
    stopped_server.run_migrations()
    stopped_server.start_process()
    return stopped_server


@pytest.fixture
def author(running_server, smtp_server):
    return sign_in(running_server.client, smtp_server.inbox, "teacher@example.com")
