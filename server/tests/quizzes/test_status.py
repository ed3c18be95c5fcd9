import re

import pytest
from sqlalchemy import event

from tests.support.api import Participant, generate_id, read_error, run_concurrently


def test_new_quiz_has_the_default_settings(author):
    expected = {
        "status": "draft",
        "timeLimitMin": None,
        "maxAttempts": None,
        "shuffle": False,
        "showAnswers": False,
        "leaderboardOn": False,
        "shareCode": None,
    }

    assert author.create_quiz().items() >= expected.items()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", " "),
        ("title", "a" * 121),
        ("description", "a" * 1001),
        ("timeLimitMin", 0),
        ("timeLimitMin", 241),
        ("maxAttempts", 6),
        ("questionIds", [generate_id()] * 2),
        ("questionIds", [generate_id() for _ in range(201)]),
    ],
    ids=lambda value: type(value).__name__,
)
def test_invalid_setting_names_its_field(author, field_name, value):
    response = author.request("POST", "/quizzes", json={"title": "Plants", field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_create_sent_twice_with_one_id_creates_one_quiz(author):
    quiz_id = generate_id()
    for _ in range(2):
        author.create_quiz(id=quiz_id)

    assert [quiz["id"] for quiz in author.get_json("/quizzes")["items"]] == [quiz_id]


def test_publish_requires_a_question(author):
    draft = author.create_quiz(questions=[])

    assert read_error(author.request("POST", f"/quizzes/{draft['id']}/publish")) == (422, "quiz_empty")


def test_publish_creates_a_link_from_the_public_url(quiz):
    assert re.fullmatch(r"https://quiz\.example\.edu/q/[2-9BCDFGHJKMNP-TV-Z]{8}", quiz["shareUrl"])


def test_simultaneous_publishes_create_one_code(author):
    draft = author.create_quiz()

    quizzes = run_concurrently(lambda: author.change_status(draft, "publish"), call_count=4)

    assert len({quiz["shareCode"] for quiz in quizzes}) == 1


def test_code_survives_edit_close_and_reopen(author, quiz):
    author.update_quiz(quiz, title="Leaves")
    author.change_status(quiz, "close")

    assert author.change_status(quiz, "reopen")["shareCode"] == quiz["shareCode"]


@pytest.mark.parametrize("separator", ["", " ", "-", " – "])
def test_lookup_ignores_case_spaces_and_dashes(client, quiz, separator):
    code = quiz["shareCode"].lower()

    assert client.get(f"/api/q/{code[:4]}{separator}{code[4:]}").json()["title"] == "Plants"


@pytest.mark.parametrize("action", ["close", "reopen"])
def test_draft_cannot_be_closed_or_reopened(author, action):
    response = author.request("POST", f"/quizzes/{author.create_quiz()['id']}/{action}")

    assert read_error(response) == (409, "quiz_not_published")


def test_deleted_quiz_is_not_found(client, author, quiz):
    Participant(client, quiz).complete_attempt("Right")

    author.request("DELETE", f"/quizzes/{quiz['id']}")

    assert client.get(f"/api/q/{quiz['shareCode']}").json() == {
        "code": "quiz_not_found",
        "message": "Quiz not found.",
    }


def test_activity_counts_only_unexpired_attempts_as_answering(client, author, clock):
    quiz = author.publish_quiz(timeLimitMin=1)
    Participant(client, quiz).start_attempt()
    clock.advance_time(minutes=5)
    Participant(client, quiz).start_attempt()
    Participant(client, quiz).complete_attempt("Right")

    activity = author.get_json(f"/quizzes/{quiz['id']}/activity")

    assert activity == {"startedCount": 3, "submittedCount": 1, "answeringCount": 1}


def test_dashboard_is_sorted_by_last_edit(author, clock):
    first_quiz = author.create_quiz(title="First")
    clock.advance_time(minutes=1)
    author.create_quiz(title="Second")
    clock.advance_time(minutes=1)
    author.update_quiz(first_quiz)

    assert [quiz["title"] for quiz in author.get_json("/quizzes")["items"]] == ["First", "Second"]


@pytest.mark.parametrize("quiz_count", [1, 20])
def test_dashboard_takes_a_constant_number_of_queries(client, author, quiz_count):
    for _ in range(quiz_count):
        author.publish_quiz()
    statements = []
    event.listen(
        client.app.state.context.database.reader,
        "before_cursor_execute",
        lambda *arguments: statements.append(arguments[2]),
    )

    author.get_json("/quizzes")

    assert sum(statement.startswith("SELECT") for statement in statements) == 2
