"""Sends every operation malformed input. TestClient raises on an unhandled exception."""

import json
from urllib.parse import quote

import pytest

from tests.support.api import ApiUser, read_error
from tests.support.operations import OPERATIONS, PopulatedAccount

BODY_OPERATIONS = [operation for operation in OPERATIONS if operation.has_body]
BAD_VALUES = [
    None,
    True,
    -1,
    10**30,
    1e308,
    float("nan"),
    "",
    "\0",
    "\ud800",
    "a" * 30_000,
    [],
    ["\0"],
    [[]],
    {"\ud800": 1},
]
BAD_BODIES = [b"", b"{", b"\xff\xfe", b"[" * 100_000, b"9" * 5000]
BAD_PARAMETERS = ["\0", "-1", "9" * 30, "🌿", "a" * 3000]


def generate_mutations(value):
    """Yield copies of a JSON value in which one part is replaced with a bad value, or is missing."""
    yield from BAD_VALUES
    if isinstance(value, dict):
        for key in value:
            yield {other_key: item for other_key, item in value.items() if other_key != key}
            yield from (value | {key: mutation} for mutation in generate_mutations(value[key]))
    elif isinstance(value, list) and value:
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(value[0]))


def is_well_formed(response):
    return response.is_success or (response.is_client_error and response.json().keys() >= {"code", "message"})


@pytest.fixture
def account(ai_author):
    return PopulatedAccount(ai_author)


@pytest.fixture
def user(ai_author, account):
    return ApiUser(
        ai_author.client,
        ai_author.headers | account.participant.headers | {"Content-Type": "application/json"},
    )


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=lambda operation: operation.name)
def test_malformed_body_never_causes_a_server_error(account, user, operation):
    path = operation.path.format(**account.path_values)
    bodies = [*BAD_BODIES, *map(json.dumps, generate_mutations(account.get_body(operation)))]

    assert [
        body for body in bodies if not is_well_formed(user.request(operation.method, path, content=body))
    ] == []


@pytest.mark.parametrize("value", BAD_PARAMETERS, ids=lambda value: ascii(value[:4]))
def test_malformed_path_parameter_is_a_client_error(account, user, value):
    responses = [
        user.request(
            operation.method,
            operation.path.format(**account.path_values | {name: quote(value)}),
            json=account.get_body(operation),
        )
        for operation in OPERATIONS
        for name in account.path_values
        if name in operation.path
    ]

    assert {response.status_code for response in responses} == {404, 422}


@pytest.mark.parametrize("value", BAD_PARAMETERS, ids=lambda value: ascii(value[:4]))
def test_malformed_query_parameter_is_a_client_error(author, quiz, value):
    parameters = [
        ("submissions", "offset"),
        ("submissions", "limit"),
        ("submissions", "sort"),
        ("attempts", "status"),
        ("results.csv", "timeZone"),
    ]

    responses = [
        author.request("GET", f"/quizzes/{quiz['id']}/{path}", params={name: value})
        for path, name in parameters
    ]

    assert {response.status_code for response in responses} == {422}


def test_oversized_json_body_names_the_limit(account, user):
    responses = [
        user.request(
            operation.method, operation.path.format(**account.path_values), content=b" " * (2**20 + 1)
        )
        for operation in BODY_OPERATIONS
        if operation.name != "create_job"
    ]

    assert {(response.status_code, response.json()["message"]) for response in responses} == {
        (413, "The request is larger than the limit of 1 MB.")
    }


def test_unknown_route_is_a_json_error(client):
    assert read_error(client.get("/api/nothing")) == (404, "not_found")
