from tests.support.api import (
    Participant,
    build_options,
    build_question,
    build_short_answer,
    read_error,
    read_json,
)


def test_intro_has_no_question(client, quiz):
    assert "Which is right?" not in client.get(f"/api/q/{quiz['shareCode']}").text


def test_started_questions_have_no_answers(client, quiz):
    [question] = Participant(client, quiz).start_attempt().questions

    assert question.keys() == {"id", "type", "stem", "points", "options"}
    assert question["options"][0].keys() == {"id", "text"}


def test_option_ids_do_not_depend_on_the_right_answer(author):
    question = author.create_question()

    edited_question = read_json(
        author.request(
            "PUT",
            f"/questions/{question['id']}",
            json=build_question(options=build_options("Right", "*Wrong")),
        )
    )

    assert [option["id"] for option in edited_question["options"]] == [
        option["id"] for option in question["options"]
    ]


def test_default_result_has_only_the_score(client, quiz):
    assert Participant(client, quiz).complete_attempt("Wrong") == {
        "score": 0,
        "maxScore": 1,
        "percent": 0,
        "durationSec": 0,
        "remainingAttemptCount": None,
        "rank": None,
        "participantCount": None,
        "scoredResponses": None,
    }


def test_result_has_answers_when_the_quiz_shows_them(client, author):
    quiz = author.publish_quiz(
        [build_short_answer("stomata", explanation="They are pores.")], showAnswers=True
    )

    [response] = Participant(client, quiz).complete_attempt("veins")["scoredResponses"]

    assert (response["correct"], response["textAnswer"]) == (False, "veins")
    assert (response["question"]["acceptedAnswers"], response["question"]["explanation"]) == (
        ["stomata"],
        "They are pores.",
    )


def test_leaderboard_is_refused_when_it_is_off(quiz, submit_after):
    participant = submit_after(quiz, "Mateo", 5, "Right")

    assert read_error(participant.request("GET", f"{participant.quiz_path}/leaderboard")) == (
        403,
        "leaderboard_off",
    )


def test_leaderboard_is_refused_before_the_device_submits(client, author):
    participant = Participant(client, author.publish_quiz(leaderboardOn=True)).start_attempt()

    assert read_error(participant.request("GET", f"{participant.quiz_path}/leaderboard")) == (
        403,
        "not_submitted",
    )


def test_leaderboard_has_only_ranks_names_and_scores(author, submit_after):
    participant = submit_after(author.publish_quiz(leaderboardOn=True), "Mateo", 5, "Right")

    assert participant.get_json(f"{participant.quiz_path}/leaderboard") == {
        "items": [{"rank": 1, "participantName": "Mateo", "score": 1}],
        "rank": None,
        "participantCount": None,
    }


def test_author_never_receives_a_device_token(author, quiz, submit_after):
    participant = submit_after(quiz, "Mateo", 5, "Right")
    paths = [f"/quizzes/{quiz['id']}/{name}" for name in ("results", "results.csv", "submissions")]

    text = "".join(author.request("GET", path).text for path in [*paths, participant.author_attempt_path])

    assert text.count("Mateo") == 4
    assert participant.device_token not in text
