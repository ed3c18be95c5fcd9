import pytest

from tests.support.api import Participant, build_question, read_error, read_json, run_concurrently


def list_stems(participant):
    return [question["stem"] for question in participant.start_attempt().questions]


@pytest.mark.parametrize("name", ["M", "a" * 41, "\u200b\u200b", " M "])
def test_invalid_name_names_its_field(client, quiz, name):
    assert list(Participant(client, quiz, name).request_start().json()["fieldErrors"]) == ["participantName"]


def test_closed_quiz_refuses_a_start(client, author, quiz):
    author.change_status(quiz, "close")

    assert Participant(client, quiz).request_start().json() == {
        "code": "quiz_closed",
        "message": "This quiz is closed.",
    }


def test_attempt_limit_refuses_another_start_from_the_device(client, author):
    participant = Participant(client, author.publish_quiz(maxAttempts=1)).start_attempt()

    response = participant.share_device("Noor").request_start()

    assert response.json() == {"code": "attempt_limit_reached", "message": "No attempts left."}


def test_intro_counts_the_remaining_attempts_of_the_device(client, author):
    quiz = author.publish_quiz(maxAttempts=3)
    participant = Participant(client, quiz).start_attempt()
    Participant(client, quiz).start_attempt()

    assert participant.get_json(participant.quiz_path)["remainingAttemptCount"] == 2


def test_same_id_returns_the_time_that_remains(client, author, clock):
    participant = Participant(client, author.publish_quiz(maxAttempts=1, timeLimitMin=1)).start_attempt()
    clock.advance_time(seconds=20)

    assert read_json(participant.request_start())["remainingMs"] == 40_000


def test_timer_stops_at_zero(client, author, clock):
    participant = Participant(client, author.publish_quiz(timeLimitMin=1)).start_attempt()
    clock.advance_time(minutes=2)

    assert participant.get_json(f"{participant.quiz_path}/attempts/{participant.attempt_id}") == {
        "remainingMs": 0
    }


def test_attempt_id_of_another_device_is_refused(client, quiz):
    other_participant = Participant(client, quiz)
    other_participant.attempt_id = Participant(client, quiz).start_attempt().attempt_id

    assert read_error(other_participant.request_start()) == (403, "attempt_forbidden")


def test_shuffle_happens_once_for_each_attempt(client, author):
    quiz = author.publish_quiz(
        [build_question(stem=f"Question {number}") for number in range(15)], shuffle=True
    )
    participant = Participant(client, quiz)

    first_order = list_stems(participant)

    assert list_stems(participant) == first_order
    assert list_stems(participant.share_device()) != first_order


def test_simultaneous_starts_do_not_pass_the_limit(client, author):
    participant = Participant(client, author.publish_quiz(maxAttempts=3))

    responses = run_concurrently(lambda: participant.share_device().request_start(), call_count=12)

    assert sorted(response.status_code for response in responses) == [200] * 3 + [403] * 9


def test_simultaneous_starts_with_one_id_create_one_attempt(client, author, quiz):
    responses = run_concurrently(Participant(client, quiz).request_start, call_count=8)

    assert {response.status_code for response in responses} == {200}
    assert author.get_json(f"/quizzes/{quiz['id']}")["attemptCount"] == 1


def test_starts_from_one_address_are_limited_for_a_minute(create_client, quiz, clock):
    client = create_client(start_limit_per_minute=2)
    statuses = [Participant(client, quiz).request_start().status_code for _ in range(3)]
    clock.advance_time(seconds=61)
    statuses.append(Participant(client, quiz).request_start().status_code)

    assert statuses == [200, 200, 429, 200]
