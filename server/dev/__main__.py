"""The development entry point: migrates, seeds and serves, with stand-ins for the external services."""

import os
import secrets
import socket
from argparse import ArgumentParser
from ipaddress import ip_address
from pathlib import Path

import psutil
import uvicorn
from alembic import command

from dev.console_mailer import ConsoleMailer
from dev.demo_data import seed_demo_author
from dev.fake_identity_provider import FakeIdentityProvider
from dev.fake_job_runner import FakeJobRunner
from migrations.config import create_alembic_config
from quizfern.app import create_app
from quizfern.context import Integrations
from quizfern.integrations.ai_model import create_job_runner
from quizfern.settings import DATA_DIRECTORY, Settings
from quizfern.startup import check_page_build


def find_lan_address() -> str:
    """Return this machine's address on the local network, so that a phone can open a quiz link."""
    for interface_addresses in psutil.net_if_addrs().values():
        for family, address, *_ in interface_addresses:
            if family == socket.AF_INET and not (
                ip_address(address).is_loopback or ip_address(address).is_link_local
            ):
                return str(address)
    return "localhost"


def get_or_create_secret(path: Path) -> str:
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def create_settings(port: int, data_directory: Path) -> Settings:
    defaults = {
        "PUBLIC_URL": f"http://{find_lan_address()}:{port}",
        "JWT_SECRET": get_or_create_secret(data_directory / "jwt-secret"),
        "SMTP_HOST": "unused",
        "MAIL_FROM": "quizfern@example.com",
        "CORS_ORIGINS": "*",
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
    # DATABASE_URL is ignored, so that the demo author cannot be seeded into a real database.
    return Settings(
        database_url=f"sqlite:///{data_directory / 'quizfern.db'}",
        upload_directory=data_directory / "uploads",
    )


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="0.0.0.0")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--data-directory", type=Path, default=DATA_DIRECTORY / "dev")
    arguments = parser.parse_args()

    settings = create_settings(arguments.port, arguments.data_directory)
    integrations = Integrations(
        mailer=ConsoleMailer(),
        job_runner=create_job_runner(settings) or FakeJobRunner(),
        identity_providers={
            "google": FakeIdentityProvider("google.preview@example.com"),
            "apple": FakeIdentityProvider("apple.preview@example.com"),
        },
    )
    check_page_build(settings)
    command.upgrade(create_alembic_config(settings.database_url), "head")
    seed_demo_author(settings, integrations)
    print(f"Server and participant page: {settings.public_origin}", flush=True)
    uvicorn.run(
        create_app(settings, integrations), host=arguments.host, port=arguments.port, log_level="warning"
    )


if __name__ == "__main__":
    main()
