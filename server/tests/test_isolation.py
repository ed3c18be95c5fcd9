import pytest

from tests.support.api import ApiUser, read_error, sign_in
from tests.support.operations import OPERATIONS, PopulatedAccount

AUTHOR_OPERATIONS = [operation for operation in OPERATIONS if operation.requires_author]
NAMES_WITH_IDS_IN_THE_BODY = {"create_quiz", "start_preview", "score_preview"}
ROW_OPERATIONS = [
    operation
    for operation in AUTHOR_OPERATIONS
    if "{" in operation.path or operation.name in NAMES_WITH_IDS_IN_THE_BODY
]


@pytest.fixture
def account(ai_author):
    return PopulatedAccount(ai_author)


@pytest.fixture
def other_author(ai_author, mailer):
    return sign_in(ai_author.client, mailer, "other@example.com")


def test_only_participant_sign_in_and_health_routes_are_public():
    assert {operation.path.split("/")[1] for operation in OPERATIONS if not operation.requires_author} == {
        "q",
        "auth",
        "health",
    }


def test_every_author_route_requires_a_token(account, ai_author):
    anonymous_user = ApiUser(ai_author.client, headers={})

    assert {
        read_error(account.send_request(anonymous_user, operation)) for operation in AUTHOR_OPERATIONS
    } == {(401, "unauthorized")}


@pytest.mark.parametrize("operation", ROW_OPERATIONS, ids=lambda operation: operation.name)
def test_row_of_another_author_is_not_found(account, other_author, operation):
    assert account.send_request(other_author, operation).status_code == 404


@pytest.mark.parametrize("path", ["/questions", "/quizzes"])
def test_list_has_nothing_of_another_author(account, other_author, path):
    assert other_author.get_json(path) == {"items": []}


def test_bulk_delete_ignores_questions_of_another_author(ai_author, other_author):
    draft = ai_author.create_quiz()

    other_author.request("POST", "/questions/delete", json={"questionIds": draft["questionIds"]})

    assert ai_author.get_json(f"/quizzes/{draft['id']}")["questionIds"] == draft["questionIds"]


def test_quiz_cannot_include_a_question_of_another_author(ai_author, other_author):
    body = {"title": "Copied", "questionIds": [ai_author.create_question()["id"]]}

    assert read_error(other_author.request("POST", "/quizzes", json=body)) == (404, "question_not_found")
