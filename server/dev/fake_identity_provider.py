"""Accepts the token that the browser preview's sign-in stand-in produces."""

from datetime import datetime
from http import HTTPStatus

from quizfern.errors import ApiError
from quizfern.integrations.identity_providers import Identity


class FakeIdentityProvider:
    authorization_url: str | None = None

    def __init__(self, email: str) -> None:
        self._identity = Identity(subject=email, proven_email=email, name="Preview Teacher")

    def verify_token(self, token: str, nonce_hash: str, now: datetime) -> Identity:
        if token != f"preview.{nonce_hash}":
            raise ApiError(
                HTTPStatus.UNAUTHORIZED, "invalid_provider_token", "In development, use an emailed code."
            )
        return self._identity
