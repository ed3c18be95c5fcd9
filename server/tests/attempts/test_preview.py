from tests.support.api import build_response, read_error, read_json


def complete_preview(author, question_ids):
    attempt = read_json(
        author.request("POST", "/preview/attempts", json={"questionIds": question_ids, "shuffle": False})
    )
    responses = [build_response(question, "Right") for question in attempt["questions"]]
    return read_json(
        author.request(
            "POST", "/preview/submissions", json={"questionIds": question_ids, "responses": responses}
        )
    )


def test_preview_scores_questions_that_are_in_no_quiz(author):
    assert complete_preview(author, [author.create_question()["id"]])["percent"] == 100


def test_preview_records_nothing(author, quiz):
    complete_preview(author, quiz["questionIds"])

    assert author.get_json(f"/quizzes/{quiz['id']}")["attemptCount"] == 0


def test_preview_requires_a_question(author):
    response = author.request("POST", "/preview/submissions", json={"questionIds": [], "responses": []})

    assert read_error(response) == (422, "quiz_empty")
