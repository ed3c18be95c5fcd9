"""Verifies the OpenID Connect ID tokens of Google and Apple."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Literal, Protocol
from urllib.parse import urlencode

import httpx
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError
from joserfc.jwk import KeySet

from quizfern.auth.tokens import TOKEN_ERRORS
from quizfern.errors import ApiError
from quizfern.settings import Settings

ProviderName = Literal["google", "apple"]
Claims = Mapping[str, object]

ALGORITHMS = ["RS256"]
CLOCK_LEEWAY_SECONDS = 30
MAX_KEY_AGE = timedelta(hours=1)


@dataclass(frozen=True)
class Identity:
    subject: str
    proven_email: str | None
    name: str | None


class IdentityProvider(Protocol):
    # The sign-in page for the system browser, or None if the device signs in natively.
    authorization_url: str | None

    def verify_token(self, token: str, nonce_hash: str, now: datetime) -> Identity:
        """Return the identity that token proves, or raise an ApiError."""


@dataclass
class OpenIdProvider:
    jwks_url: str
    issuers: list[str]
    audience: str
    is_email_proven: Callable[[Claims], bool]
    authorization_url: str | None = None
    _keys: KeySet = field(default_factory=lambda: KeySet([]), init=False)
    _keys_expire_at: datetime | None = field(default=None, init=False)

    def verify_token(self, token: str, nonce_hash: str, now: datetime) -> Identity:
        options = {
            "iss": {"values": self.issuers},
            "aud": {"value": self.audience},
            "sub": {"essential": True},
        }
        try:
            decoded_token = self._decode_token(token, now)
            claims = CodeIDToken(decoded_token.claims, decoded_token.header, options, {"nonce": nonce_hash})
            claims.validate(int(now.timestamp()), CLOCK_LEEWAY_SECONDS)
        except TOKEN_ERRORS as error:
            raise ApiError(
                HTTPStatus.UNAUTHORIZED, "invalid_provider_token", "That sign-in did not work. Try again."
            ) from error
        has_proven_email = claims.get("email") and self.is_email_proven(claims)
        return Identity(
            claims["sub"], claims["email"].lower() if has_proven_email else None, claims.get("name")
        )

    def _decode_token(self, token: str, now: datetime) -> jwt.Token:
        if self._keys_expire_at is None or now > self._keys_expire_at:
            self._fetch_keys(now)
        try:
            return jwt.decode(token, self._keys, ALGORITHMS)
        except InvalidKeyIdError:
            # The provider may have rotated its keys.
            self._fetch_keys(now)
            return jwt.decode(token, self._keys, ALGORITHMS)

    def _fetch_keys(self, now: datetime) -> None:
        try:
            response = httpx.get(self.jwks_url).raise_for_status()
        except httpx.HTTPError as error:
            raise ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE,
                "provider_unreachable",
                "We could not check that sign-in. Try again.",
            ) from error
        self._keys = KeySet.import_key_set(response.json())
        self._keys_expire_at = now + MAX_KEY_AGE


def is_google_email_proven(claims: Claims) -> bool:
    # Google controls only Gmail and Workspace (hd) mailboxes. Any other address may have changed owner.
    is_workspace_email = claims.get("email_verified") is True and bool(claims.get("hd"))
    return is_workspace_email or str(claims["email"]).lower().endswith("@gmail.com")


def is_apple_email_proven(claims: Claims) -> bool:
    return claims.get("email_verified") in (True, "true")


def create_identity_providers(settings: Settings) -> dict[ProviderName, IdentityProvider]:
    providers: dict[ProviderName, IdentityProvider] = {}
    if settings.google_client_id:
        parameters = {
            "client_id": settings.google_client_id,
            "redirect_uri": f"{settings.public_origin}/auth/google/callback",
            "response_type": "id_token",
            "scope": "openid email profile",
            "prompt": "select_account",
        }
        providers["google"] = OpenIdProvider(
            jwks_url="https://www.googleapis.com/oauth2/v3/certs",
            issuers=["https://accounts.google.com", "accounts.google.com"],
            audience=settings.google_client_id,
            is_email_proven=is_google_email_proven,
            authorization_url=f"https://accounts.google.com/o/oauth2/v2/auth?{urlencode(parameters)}",
        )
    if settings.ios_bundle_id:
        providers["apple"] = OpenIdProvider(
            jwks_url="https://appleid.apple.com/auth/keys",
            issuers=["https://appleid.apple.com"],
            audience=settings.ios_bundle_id,
            is_email_proven=is_apple_email_proven,
        )
    return providers
