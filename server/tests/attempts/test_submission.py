import pytest

from tests.support.api import Participant, generate_id, read_error, read_json, run_concurrently

INVALID_RESPONSE_BUILDERS = {
    "unknown question": lambda question_id, option_ids: [{"questionId": generate_id()}],
    "repeated question": lambda question_id, option_ids: [{"questionId": question_id}] * 2,
    "unknown option": lambda question_id, option_ids: [
        {"questionId": question_id, "selectedOptionIds": ["x"]}
    ],
    "several options": lambda question_id, option_ids: [
        {"questionId": question_id, "selectedOptionIds": option_ids}
    ],
    "text for a choice": lambda question_id, option_ids: [{"questionId": question_id, "textAnswer": "Right"}],
}


@pytest.mark.parametrize("case_name", INVALID_RESPONSE_BUILDERS)
def test_invalid_responses_leave_the_attempt_open(client, quiz, case_name):
    participant = Participant(client, quiz).start_attempt()
    [question] = participant.questions
    responses = INVALID_RESPONSE_BUILDERS[case_name](
        question["id"], [option["id"] for option in question["options"]]
    )

    assert read_error(participant.submit_responses(responses)) == (422, "invalid_response")
    assert read_json(participant.submit_answers("Right"))["score"] == 1


def test_attempt_of_another_device_cannot_be_submitted(client, quiz):
    other_participant = Participant(client, quiz)
    other_participant.attempt_id = Participant(client, quiz).start_attempt().attempt_id

    assert read_error(other_participant.submit_responses([])) == (404, "attempt_not_found")


def test_second_submission_returns_the_stored_result_after_the_deadline(author, clock, submit_after):
    quiz = author.publish_quiz(timeLimitMin=1, showAnswers=True, leaderboardOn=True)
    participant = submit_after(quiz, "Mateo", 10, "Wrong")
    clock.advance_time(hours=1)

    assert read_json(participant.submit_answers("Right")) == read_json(participant.response)


def test_simultaneous_submissions_of_one_attempt_store_one(client, author, quiz):
    participant = Participant(client, quiz).start_attempt()

    results = run_concurrently(lambda: read_json(participant.submit_answers("Right")), call_count=8)

    assert [result["score"] for result in results] == [1] * 8
    assert author.get_results(quiz)["submissionCount"] == 1


def test_simultaneous_attempts_of_one_participant_give_one_leaderboard_row(client, author):
    quiz = author.publish_quiz(leaderboardOn=True)
    participant = Participant(client, quiz)

    run_concurrently(lambda: participant.share_device().complete_attempt("Right"), call_count=8)

    assert len(author.get_results(quiz)["leaderboard"]) == 1


def test_submission_at_the_end_of_the_grace_period_is_accepted(author, submit_after):
    participant = submit_after(author.publish_quiz(timeLimitMin=1), "Mateo", 90, "Right")

    assert read_json(participant.response)["durationSec"] == 90


def test_submission_after_the_grace_period_counts_for_nothing(author, submit_after):
    quiz = author.publish_quiz(timeLimitMin=1)

    participant = submit_after(quiz, "Mateo", 90.001, "Right")

    assert read_error(participant.response) == (409, "submission_late")
    assert author.get_results(quiz)["submissionCount"] == 0


def test_only_the_first_late_answers_are_kept(author, submit_after):
    participant = submit_after(author.publish_quiz(timeLimitMin=1), "Mateo", 120, "Wrong")

    participant.submit_answers("Right")

    assert author.get_json(participant.author_attempt_path)["result"]["score"] == 0


@pytest.mark.parametrize(
    ("time_limit_min", "seconds_after_closing", "expected_status"),
    [(None, 600, 200), (None, 601, 409), (30, 1830, 200), (30, 1831, 409)],
)
def test_attempt_can_finish_for_a_while_after_closing(
    client, author, clock, time_limit_min, seconds_after_closing, expected_status
):
    quiz = author.publish_quiz(timeLimitMin=time_limit_min)
    participant = Participant(client, quiz).start_attempt()
    author.change_status(quiz, "close")
    clock.advance_time(seconds=seconds_after_closing)

    assert participant.submit_answers("Right").status_code == expected_status


def test_attempt_without_a_limit_can_last_for_months(quiz, submit_after):
    assert read_json(submit_after(quiz, "Mateo", 8_640_000, "Right").response)["durationSec"] == 8_640_000
