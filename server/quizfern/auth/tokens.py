"""The JWT that identifies a signed-in author."""

from datetime import datetime, timedelta

from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import OctKey
from pydantic import SecretStr

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)
# joserfc raises TypeError for a header whose JSON has the wrong shape.
TOKEN_ERRORS = (JoseError, TypeError, ValueError)


def create_access_token(author_id: str, secret: SecretStr, now: datetime) -> str:
    claims = {"sub": author_id, "exp": int((now + TOKEN_LIFETIME).timestamp())}
    return jwt.encode({"alg": ALGORITHM}, claims, OctKey.import_key(secret.get_secret_value()))


def read_author_id(access_token: str, secret: SecretStr, now: datetime) -> str | None:
    """Return the subject of access_token, or None if it is malformed, wrongly signed or expired."""
    registry = jwt.JWTClaimsRegistry(
        now=int(now.timestamp()), sub={"essential": True}, exp={"essential": True}
    )
    try:
        token = jwt.decode(access_token, OctKey.import_key(secret.get_secret_value()), [ALGORITHM])
        # jwt.decode verifies the signature only.
        registry.validate(token.claims)
    except TOKEN_ERRORS:
        return None
    return str(token.claims["sub"])
