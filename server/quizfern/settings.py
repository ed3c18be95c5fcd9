"""Server settings, read from environment variables of the same name in upper case."""

from ipaddress import ip_address
from pathlib import Path
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, HttpUrl, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = SERVER_DIRECTORY / "data"
LAN_DOMAIN_SUFFIXES = (".local", ".lan", ".internal", ".home.arpa", ".localhost")


def split_commas(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def is_lan_host(host: str) -> bool:
    try:
        return not ip_address(host.strip("[]")).is_global
    except ValueError:
        return "." not in host or host.endswith(LAN_DOMAIN_SUFFIXES)


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]


class DatabaseSettings(BaseSettings):
    """The subset that Alembic needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = f"sqlite:///{DATA_DIRECTORY / 'quizfern.db'}"


class Settings(DatabaseSettings):
    public_url: HttpUrl
    jwt_secret: SecretStr = Field(min_length=32)
    upload_directory: Path = DATA_DIRECTORY / "uploads"
    web_build_directory: Path = SERVER_DIRECTORY.parent / "web" / "dist"
    cors_origins: CommaSeparated = []
    start_limit_per_minute: int = Field(default=3000, ge=1)
    sign_in_limit_per_hour: int = Field(default=200, ge=1)

    smtp_host: str
    smtp_port: int | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str

    ai_base_url: HttpUrl | None = None
    ai_model: str | None = None
    ai_api_key: SecretStr | None = None
    ai_max_source_characters: int = Field(default=60_000, ge=1000)

    google_client_id: str | None = None
    ios_bundle_id: str | None = None
    apple_team_id: str | None = None
    android_package: str | None = None
    android_certificate_fingerprints: CommaSeparated = []

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, url: HttpUrl) -> HttpUrl:
        if url.path != "/" or url.query or url.fragment or url.username:
            raise ValueError("must be an origin without a path, such as https://quiz.example.edu")
        if url.scheme == "http" and not is_lan_host(url.host or ""):
            raise ValueError(f"must use https, because {url.host} is not a LAN host")
        return url

    @field_validator("ai_model")
    @classmethod
    def validate_ai_model(cls, model: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("ai_base_url") and not model:
            raise ValueError("is required when AI_BASE_URL is set")
        return model

    @property
    def public_origin(self) -> str:
        return str(self.public_url).rstrip("/")
