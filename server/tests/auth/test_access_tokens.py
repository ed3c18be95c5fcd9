import base64
import json

import pytest
from joserfc import jwt
from joserfc.jwk import OctKey

from tests.support.api import read_error

FAR_FUTURE = 4_000_000_000


def request_account(client, token):
    return client.get("/api/me", headers={"Authorization": f"Bearer {token}"})


def encode_segment(value):
    return base64.urlsafe_b64encode(json.dumps(value).encode()).decode().rstrip("=")


def test_expired_token_is_refused(author, clock):
    clock.advance_time(days=30, seconds=1)

    assert read_error(author.request("GET", "/me")) == (401, "unauthorized")


def test_unsigned_token_is_refused(client, author):
    token = f"{encode_segment({'alg': 'none'})}.{encode_segment({'sub': author.id, 'exp': FAR_FUTURE})}."

    assert read_error(request_account(client, token)) == (401, "unauthorized")


def test_wrongly_signed_token_is_refused(client, author):
    token = jwt.encode({"alg": "HS256"}, {"sub": author.id, "exp": FAR_FUTURE}, OctKey.import_key("x" * 32))

    assert read_error(request_account(client, token)) == (401, "unauthorized")


@pytest.mark.parametrize(
    "header", [None, 5, "alg", ["alg"], {"alg": []}, {"alg": "HS256", "crit": 5}], ids=str
)
def test_token_with_a_malformed_header_is_refused(client, header):
    assert read_error(request_account(client, f"{encode_segment(header)}.e30.c2ln")) == (401, "unauthorized")
