"""Fixtures. Each test has its own migrated database: SQLite, or PostgreSQL if TEST_DATABASE_URL is set."""

import json
import os
from contextlib import ExitStack
from uuid import uuid4

import hypothesis
import pytest
from alembic import command
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from migrations.config import create_alembic_config
from quizfern.app import create_app
from quizfern.context import Integrations
from quizfern.database import create_postgresql_engine
from quizfern.integrations.ai_model import create_job_runner
from quizfern.settings import Settings
from tests.support.api import Participant, sign_in
from tests.support.documents import build_items, build_reply
from tests.support.fakes import FakeClock, FakeMailer
from tests.support.local_servers import JsonServer, SmtpServer, run_in_thread

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=60,
    database=None,
    suppress_health_check=["too_slow"],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture
def empty_database_url(tmp_path):
    server_url = os.environ.get("TEST_DATABASE_URL")
    if server_url is None:
        yield f"sqlite:///{tmp_path / 'test.db'}"
        return
    database_name = f"quizfern_test_{uuid4().hex}"
    engine = create_postgresql_engine(make_url(server_url), isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {database_name}")
        yield make_url(server_url).set(database=database_name).render_as_string(hide_password=False)
        connection.exec_driver_sql(f"DROP DATABASE {database_name} WITH (FORCE)")
    engine.dispose()


@pytest.fixture
def database_url(empty_database_url):
    command.upgrade(create_alembic_config(empty_database_url), "head")
    return empty_database_url


@pytest.fixture(scope="session")
def web_build_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("web")
    manifest = {"_shared": {"file": "assets/shared-1.js", "name": "shared", "css": ["assets/shared-1.css"]}}
    for name in ("quiz", "present", "join", "signInCallback"):
        manifest[name] = {
            "file": f"assets/{name}-1.js",
            "name": name,
            "isEntry": True,
            "imports": ["_shared"],
        }
    for path, content in {
        ".vite/manifest.json": json.dumps(manifest),
        "assets/quiz-1.js": "export {};",
    }.items():
        (directory / path).parent.mkdir()
        (directory / path).write_text(content)
    return directory


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def smtp_server():
    with run_in_thread(SmtpServer()) as server:
        yield server


@pytest.fixture
def ai_server():
    with run_in_thread(JsonServer()) as server:
        server.body = build_reply(build_items(5))
        yield server


@pytest.fixture
def create_settings(database_url, web_build_directory, tmp_path):
    defaults = {
        "database_url": database_url,
        "web_build_directory": web_build_directory,
        "upload_directory": tmp_path / "uploads",
        "public_url": "https://quiz.example.edu",
        "jwt_secret": "s" * 32,
        "smtp_host": "127.0.0.1",
        "mail_from": "quizfern@example.com",
    }
    return lambda **overrides: Settings(**defaults | overrides)


@pytest.fixture
def create_client(create_settings, mailer, clock):
    """Return a function that starts the application. Calling it again is a restart on the same database."""
    with ExitStack() as stack:

        def start_app(mailer=mailer, identity_providers=None, **setting_overrides):
            settings = create_settings(**setting_overrides)
            integrations = Integrations(mailer, create_job_runner(settings), identity_providers or {})
            return stack.enter_context(TestClient(create_app(settings, integrations, clock)))

        yield start_app


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def author(client, mailer):
    return sign_in(client, mailer, "teacher@example.com")


@pytest.fixture
def ai_author(create_client, ai_server, mailer):
    """An author on a server whose AI model is ai_server."""
    client = create_client(ai_base_url=f"{ai_server.url}/v1", ai_model="test-model", ai_api_key="secret-key")
    return sign_in(client, mailer, "teacher@example.com")


@pytest.fixture
def quiz(author):
    """A published quiz with one question, whose options are "Right" and "Wrong"."""
    return author.publish_quiz()


@pytest.fixture
def submit_after(client, clock):
    """Return a function that completes an attempt in the given number of seconds."""

    def complete_timed_attempt(quiz, name, seconds, *answers, device_token=None):
        participant = Participant(client, quiz, name, device_token).start_attempt()
        clock.advance_time(seconds=seconds)
        participant.response = participant.submit_answers(*answers)
        return participant

    return complete_timed_attempt
