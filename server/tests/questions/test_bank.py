from tests.support.api import Participant, build_options, build_question, generate_id, read_error


def test_invalid_question_names_its_field(author):
    response = author.request("POST", "/questions", json=build_question(options=build_options("*A", "*B")))

    assert response.json()["fieldErrors"] == {"options": "Mark exactly one option as correct."}


def test_stem_keeps_line_breaks_and_markup(author):
    stem = 'Is <b>1 & 2</b>\n\n"less" than 3?'
    author.create_question(build_question(stem=stem))

    assert author.get_json("/questions")["items"][0]["stem"] == stem


def test_tags_are_deduplicated_without_case(author):
    question = author.create_question(build_question(tags=["Plants", " plants ", "light"]))

    assert question["tags"] == ["Plants", "light"]


def test_put_sent_twice_creates_one_question(author):
    question_id = generate_id()
    for _ in range(2):
        author.request("PUT", f"/questions/{question_id}", json=build_question())

    assert [question["id"] for question in author.get_json("/questions")["items"]] == [question_id]


def test_unchanged_bank_is_not_modified(author):
    etag = author.request("GET", "/questions").headers["ETag"]

    assert author.request("GET", "/questions", headers={"If-None-Match": etag}).status_code == 304


def test_each_change_gives_a_new_etag(author):
    path = f"/questions/{generate_id()}"
    etags = {author.request("GET", "/questions").headers["ETag"]}
    for method in ("PUT", "PUT", "DELETE"):
        author.request(method, path, json=build_question())
        etags.add(author.request("GET", "/questions").headers["ETag"])

    assert len(etags) == 4


def test_full_bank_refuses_a_new_question(author, monkeypatch):
    monkeypatch.setattr("quizfern.questions.service.MAX_BANK_SIZE", 1)
    author.create_question()

    response = author.request("POST", "/questions", json=build_question())

    assert read_error(response) == (409, "bank_full")
    assert len(author.get_json("/questions")["items"]) == 1


def test_deleting_several_questions_leaves_the_others(author):
    *deleted_ids, kept_id = (author.create_question()["id"] for _ in range(3))

    author.request("POST", "/questions/delete", json={"questionIds": deleted_ids})

    assert [question["id"] for question in author.get_json("/questions")["items"]] == [kept_id]


def test_deleting_a_question_removes_it_from_a_draft(author):
    draft = author.create_quiz()

    author.request("DELETE", f"/questions/{draft['questionIds'][0]}")

    assert author.get_json(f"/quizzes/{draft['id']}")["questionCount"] == 0


def test_deleting_a_question_keeps_its_published_snapshot(client, author, quiz):
    author.request("DELETE", f"/questions/{quiz['questionIds'][0]}")

    assert Participant(client, quiz).complete_attempt("Right")["score"] == 1


def test_editing_a_question_keeps_its_published_snapshot(client, author, quiz):
    edited_question = build_question(options=build_options("Right", "*Wrong"), points=5)
    author.request("PUT", f"/questions/{quiz['questionIds'][0]}", json=edited_question)

    assert Participant(client, quiz).complete_attempt("Right")["score"] == 1


def test_list_has_the_same_json_as_a_single_question(author):
    question = author.create_question(build_question(tags=["plants"], explanation="Zoë says so."))

    assert author.get_json("/questions") == {"items": [question]}
