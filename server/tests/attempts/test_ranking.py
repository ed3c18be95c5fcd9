from tests.support.api import read_json


def list_ranked_names(author, quiz):
    return [entry["participantName"] for entry in author.get_results(quiz)["leaderboard"]]


def test_higher_score_ranks_before_shorter_duration(author, quiz, submit_after):
    submit_after(quiz, "Fast", 1, "Wrong")
    submit_after(quiz, "Right", 99, "Right")

    assert list_ranked_names(author, quiz) == ["Right", "Fast"]


def test_duration_is_compared_in_milliseconds(author, quiz, submit_after):
    submit_after(quiz, "Slower", 10.002, "Right")
    submit_after(quiz, "Faster", 10.001, "Right")

    assert list_ranked_names(author, quiz) == ["Faster", "Slower"]


def test_earlier_submission_breaks_a_full_tie(author, quiz, submit_after):
    submit_after(quiz, "Zoë", 10, "Right")
    submit_after(quiz, "Amara", 10, "Right")

    assert list_ranked_names(author, quiz) == ["Zoë", "Amara"]


def test_participant_is_a_device_and_a_name_without_case(author, quiz, submit_after):
    device_token = submit_after(quiz, "sam", 5, "Wrong").device_token
    submit_after(quiz, "SAM", 6, "Right", device_token=device_token)
    submit_after(quiz, "Noor", 7, "Right", device_token=device_token)
    submit_after(quiz, "Sam", 8, "Right")

    assert list_ranked_names(author, quiz) == ["SAM", "Noor", "Sam"]


def test_rank_is_that_of_the_best_attempt(author, submit_after):
    quiz = author.publish_quiz(leaderboardOn=True)
    participant = submit_after(quiz, "Sam", 5, "Right")
    submit_after(quiz, "Noor", 9, "Right")

    result = participant.share_device().complete_attempt("Wrong")

    assert (result["rank"], result["participantCount"]) == (1, 2)


def test_participant_below_the_top_50_gets_their_true_rank(author, submit_after):
    quiz = author.publish_quiz(leaderboardOn=True)
    for number in range(52):
        submit_after(quiz, f"Pupil {number}", 5, "Right")

    assert read_json(submit_after(quiz, "Last", 5, "Wrong").response)["rank"] == 53
    assert len(list_ranked_names(author, quiz)) == 50


def test_leaderboard_reports_the_current_rank_of_an_attempt(author, submit_after):
    quiz = author.publish_quiz(leaderboardOn=True)
    participant = submit_after(quiz, "Ana", 5, "Wrong")
    submit_after(quiz, "Ben", 5, "Right")

    leaderboard = participant.get_json(
        f"{participant.quiz_path}/leaderboard", attemptId=participant.attempt_id
    )

    assert (leaderboard["rank"], leaderboard["participantCount"]) == (2, 2)
