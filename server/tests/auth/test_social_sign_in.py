from hashlib import sha256
from urllib.parse import parse_qs, urlsplit

import pytest
from joserfc import jwt
from joserfc.jwk import KeySet, OctKey, RSAKey

from quizfern.integrations.identity_providers import create_identity_providers
from tests.support.api import read_error, read_json
from tests.support.local_servers import JsonServer, run_in_thread

NONCE = "a-random-nonce-from-the-app"
NONCE_HASH = sha256(NONCE.encode()).hexdigest()
PROVIDER_KEY = RSAKey.generate_key(parameters={"kid": "first"})
PROVIDER_CLAIMS = {
    "google": {"iss": "https://accounts.google.com", "aud": "google-client"},
    "apple": {"iss": "https://appleid.apple.com", "aud": "edu.example.quizfern"},
}
INVALID_TOKEN = (401, "invalid_provider_token")


@pytest.fixture
def key_server():
    with run_in_thread(JsonServer()) as server:
        server.body = KeySet([PROVIDER_KEY]).as_dict(private=False)
        yield server


@pytest.fixture
def client(create_client, create_settings, key_server):
    providers = create_identity_providers(
        create_settings(google_client_id="google-client", ios_bundle_id="edu.example.quizfern")
    )
    for provider in providers.values():
        provider.jwks_url = key_server.url
    return create_client(identity_providers=providers)


@pytest.fixture
def send_token(client, clock):
    def sign_and_send_token(
        provider="google", key=PROVIDER_KEY, algorithm="RS256", sent_nonce=NONCE, **overrides
    ):
        now = int(clock().timestamp())
        claims = (
            {"sub": "subject-1", "iat": now, "exp": now + 600, "nonce": NONCE_HASH}
            | PROVIDER_CLAIMS[provider]
            | overrides
        )
        token = jwt.encode({"alg": algorithm, "kid": key.kid}, claims, key)
        return client.post(
            "/api/auth/social", json={"provider": provider, "token": token, "nonce": sent_nonce}
        )

    return sign_and_send_token


@pytest.mark.parametrize("provider", PROVIDER_CLAIMS)
def test_same_identity_returns_to_its_account(send_token, provider):
    assert read_json(send_token(provider))["author"] == read_json(send_token(provider))["author"]


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://example.com"},
        {"aud": "host.exp.Exponent"},
        {"exp": 1},
        {"nonce": "other"},
        {"nonce": None},
        {"sub": ""},
    ],
    ids=str,
)
def test_token_with_a_bad_claim_is_refused(send_token, claims):
    assert read_error(send_token(**claims)) == INVALID_TOKEN


def test_token_signed_with_another_key_is_refused(send_token):
    assert read_error(send_token(key=RSAKey.generate_key(parameters={"kid": "first"}))) == INVALID_TOKEN


def test_token_with_another_algorithm_is_refused(send_token):
    assert (
        read_error(send_token(key=OctKey.generate_key(parameters={"kid": "first"}), algorithm="HS256"))
        == INVALID_TOKEN
    )


def test_intercepted_token_is_useless_without_the_nonce(send_token):
    assert read_error(send_token(sent_nonce=NONCE_HASH)) == INVALID_TOKEN


def test_keys_are_cached(send_token, key_server):
    send_token()
    send_token()

    assert len(key_server.requests) == 1


def test_rotated_key_is_fetched(send_token, key_server):
    send_token()
    new_key = RSAKey.generate_key(parameters={"kid": "second"})
    key_server.body = KeySet([new_key]).as_dict(private=False)

    assert send_token(key=new_key).status_code == 200


def test_failed_key_request_is_reported(send_token, key_server):
    key_server.status = 500

    assert read_error(send_token()) == (503, "provider_unreachable")


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email_verified": True, "hd": "example.com"}),
        ("apple", {"email_verified": "true"}),
        ("apple", {"email_verified": True}),
    ],
)
def test_proven_email_joins_the_existing_account(send_token, author, provider, claims):
    assert read_json(send_token(provider, email="Teacher@example.com", **claims))["author"]["id"] == author.id


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email_verified": True}),
        ("google", {"email_verified": False, "hd": "example.com"}),
        ("apple", {"email_verified": "false"}),
    ],
)
def test_unproven_email_gives_an_account_without_an_email(send_token, author, provider, claims):
    new_author = read_json(send_token(provider, email="teacher@example.com", **claims))["author"]

    assert new_author["id"] != author.id
    assert new_author["email"] is None


def test_identities_without_an_email_get_separate_accounts(send_token):
    assert (
        read_json(send_token(sub="first"))["author"]["id"]
        != read_json(send_token(sub="second"))["author"]["id"]
    )


def test_google_returns_to_a_page_of_this_server(client):
    google, _apple = read_json(client.get("/api/auth/providers"))["items"]

    assert parse_qs(urlsplit(google["authorizationUrl"]).query)["redirect_uri"] == [
        "https://quiz.example.edu/auth/google/callback"
    ]


def test_no_provider_is_offered_by_default(create_settings):
    assert create_identity_providers(create_settings()) == {}
