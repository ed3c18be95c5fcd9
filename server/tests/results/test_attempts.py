import pytest

from tests.support.api import Participant, read_error, read_json


@pytest.fixture
def late_participant(author, submit_after):
    return submit_after(author.publish_quiz(timeLimitMin=1), "Mateo", 185, "Right")


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("newest", ["amara", "Zoë", "Élodie"]),
        ("score", ["Zoë", "amara", "Élodie"]),
        ("name", ["amara", "Élodie", "Zoë"]),
    ],
)
def test_submissions_are_sorted(author, quiz, submit_after, sort, expected_names):
    submit_after(quiz, "Élodie", 5, "Wrong")
    submit_after(quiz, "Zoë", 5, "Right")
    submit_after(quiz, "amara", 9, "Right")

    assert [item["participantName"] for item in author.list_submissions(quiz, sort=sort)] == expected_names


def test_submissions_are_paged(author, quiz, submit_after):
    for name in ("Aa", "Bb", "Cc"):
        submit_after(quiz, name, 5, "Right")

    page = author.get_json(f"/quizzes/{quiz['id']}/submissions", sort="name", offset=1, limit=1)

    assert ([item["participantName"] for item in page["items"]], page["totalCount"]) == (["Bb"], 3)


def test_same_name_on_two_devices_gets_device_numbers(author, quiz, submit_after):
    for name in ("Sam", "Noor", "sam"):
        submit_after(quiz, name, 5, "Right")

    items = author.list_submissions(quiz, sort="name")

    assert [(item["participantName"], item["deviceNo"]) for item in items] == [
        ("Noor", None),
        ("Sam", 1),
        ("sam", 2),
    ]


@pytest.mark.parametrize(
    ("status", "expected"), [("late", [("Mateo", 125)]), ("unsubmitted", [("Noor", None)])]
)
def test_uncounted_attempts_are_listed_apart(client, author, late_participant, status, expected):
    quiz = late_participant.quiz
    Participant(client, quiz, "Noor").start_attempt()
    Participant(client, quiz, "Zoë").complete_attempt("Right")

    items = author.get_json(f"/quizzes/{quiz['id']}/attempts", status=status)["items"]

    assert [(item["participantName"], item["lateBySec"]) for item in items] == expected


def test_accepting_late_answers_twice_creates_one_late_submission(author, late_participant):
    for _ in range(2):
        author.request("POST", f"{late_participant.author_attempt_path}/accept").raise_for_status()

    assert [(item["score"], item["isLate"]) for item in author.list_submissions(late_participant.quiz)] == [
        (1, True)
    ]
    assert author.get_results(late_participant.quiz)["lateCount"] == 0


def test_participant_gets_the_result_of_accepted_late_answers(author, late_participant):
    author.request("POST", f"{late_participant.author_attempt_path}/accept")

    assert read_json(late_participant.submit_answers("Wrong"))["score"] == 1


def test_attempt_without_late_answers_cannot_be_accepted(client, author, quiz):
    participant = Participant(client, quiz).start_attempt()

    assert read_error(author.request("POST", f"{participant.author_attempt_path}/accept")) == (
        409,
        "attempt_not_late",
    )


def test_deleting_the_best_attempt_promotes_the_next_best(author, quiz, submit_after):
    participant = submit_after(quiz, "Sam", 5, "Right")
    participant.share_device().complete_attempt("Wrong")

    author.request("DELETE", participant.author_attempt_path)

    assert author.get_results(quiz)["leaderboard"] == [{"rank": 1, "participantName": "Sam", "score": 0}]


def test_deleted_attempt_leaves_every_figure(author, quiz, submit_after):
    submit_after(quiz, "Noor", 5, "Wrong")
    expected_results = author.get_results(quiz)

    author.request("DELETE", submit_after(quiz, "Rude", 5, "Right").author_attempt_path)

    assert author.get_results(quiz) == expected_results


def test_device_gets_a_deleted_attempt_back_with_its_number(author, submit_after):
    quiz = author.publish_quiz(maxAttempts=2)
    participant = submit_after(quiz, "Sam", 5, "Right")
    participant.share_device().start_attempt()
    author.request("DELETE", participant.author_attempt_path)

    participant.share_device().complete_attempt("Right")

    assert [item["attemptNo"] for item in author.list_submissions(quiz)] == [1]
