import pytest

from tests.support.api import Participant, build_question, read_error, read_json, run_concurrently


@pytest.fixture
def publish_new_version(client, author):
    def publish_copy(quiz, close_original=True):
        Participant(client, quiz).start_attempt()
        return author.change_status(
            read_json(author.update_quiz(quiz)), "publish", closeOriginal=close_original
        )

    return publish_copy


def get_intro(client, quiz):
    return read_json(client.get(f"/api/q/{quiz['shareCode']}"))


def test_quiz_without_attempts_is_frozen_again_in_place(client, author, quiz):
    get_intro(client, quiz)
    author.request("PUT", f"/questions/{quiz['questionIds'][0]}", json=build_question(stem="Fixed?"))

    author.update_quiz(quiz)

    assert Participant(client, quiz).start_attempt().questions[0]["stem"] == "Fixed?"


def test_published_quiz_cannot_lose_its_last_question(author, quiz):
    assert read_error(author.update_quiz(quiz, questionIds=[])) == (422, "quiz_empty")


def test_detail_counts_questions_changed_and_deleted_since_publishing(author):
    quiz = author.publish_quiz([build_question()] * 3)
    changed_id, resaved_id, deleted_id = quiz["questionIds"]
    author.request("PUT", f"/questions/{changed_id}", json=build_question(stem="Changed?"))
    author.request("PUT", f"/questions/{resaved_id}", json=build_question())
    author.request("DELETE", f"/questions/{deleted_id}")

    detail = author.get_json(f"/quizzes/{quiz['id']}")

    assert (detail["changedQuestionCount"], detail["deletedQuestionCount"]) == (1, 1)
    assert detail["questionIds"] == [changed_id, resaved_id]


def test_editing_a_started_quiz_writes_to_a_draft_copy(client, author, quiz):
    Participant(client, quiz).start_attempt()

    copy = read_json(author.update_quiz(quiz, title="Leaves"))

    assert (copy["status"], copy["title"], copy["originalQuizId"]) == ("draft", "Leaves", quiz["id"])
    assert get_intro(client, quiz)["title"] == "Plants"


def test_simultaneous_edits_share_one_draft_copy(client, author, quiz):
    Participant(client, quiz).start_attempt()

    copies = run_concurrently(lambda: read_json(author.update_quiz(quiz)), call_count=4)

    assert {copy["id"] for copy in copies} == {author.get_json(f"/quizzes/{quiz['id']}")["draftCopyId"]}


def test_closed_original_offers_the_new_version(client, quiz, publish_new_version):
    new_version = publish_new_version(quiz)

    intro = get_intro(client, quiz)

    assert (intro["status"], intro["successorShareCode"]) == ("closed", new_version["shareCode"])


def test_original_can_stay_open(client, quiz, publish_new_version):
    publish_new_version(quiz, close_original=False)

    intro = get_intro(client, quiz)

    assert (intro["status"], intro["successorShareCode"]) == ("published", None)


def test_oldest_link_leads_to_the_newest_version(client, quiz, publish_new_version):
    third_version = publish_new_version(publish_new_version(quiz))

    assert get_intro(client, quiz)["successorShareCode"] == third_version["shareCode"]


def test_deleting_a_middle_version_keeps_the_oldest_link_working(client, author, quiz, publish_new_version):
    second_version = publish_new_version(quiz)
    third_version = publish_new_version(second_version)

    author.request("DELETE", f"/quizzes/{second_version['id']}")

    assert get_intro(client, quiz)["successorShareCode"] == third_version["shareCode"]
