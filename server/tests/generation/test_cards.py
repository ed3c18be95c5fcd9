import json

import pytest

from tests.support.api import build_options, build_question, generate_id, read_error
from tests.support.documents import build_completion, build_items, build_reply


def list_stems(job):
    return [card["stem"] for card in job["cards"]]


def save_cards(author, job, cards):
    return author.request("POST", f"/generation-jobs/{job['id']}/questions", json={"cards": cards})


def test_job_returns_no_more_cards_than_requested(run_job):
    assert list_stems(run_job(count=2)) == ["Question 0?", "Question 1?"]


@pytest.mark.parametrize(
    "item",
    [
        None,
        "text",
        {"stem": "No type?"},
        build_question(options=build_options("*A", "*B")),
        build_question(stem="a" * 1001),
        build_question(stem="QUESTION  0?"),
        build_question(type="multiple_choice"),
    ],
    ids=["null", "string", "missing type", "two correct", "long stem", "duplicate", "unrequested type"],
)
def test_unusable_item_is_dropped(run_job, ai_server, item):
    ai_server.body = build_reply([*build_items(1), item])

    assert list_stems(run_job()) == ["Question 0?"]


def test_reply_in_a_code_fence_is_read(run_job, ai_server):
    ai_server.body = build_completion(
        f"Here you are:\n```json\n{json.dumps({'questions': build_items(2)})}\n```"
    )

    assert list_stems(run_job()) == ["Question 0?", "Question 1?"]


def test_truncated_reply_keeps_its_complete_items(run_job, ai_server):
    ai_server.body = build_completion(json.dumps({"questions": build_items(3)})[:-20], finish_reason="length")

    assert list_stems(run_job()) == ["Question 0?", "Question 1?"]


def test_options_are_shuffled(run_job, ai_server):
    ai_server.body = build_reply(build_items(30))

    assert {card["options"][0]["isCorrect"] for card in run_job(count=30)["cards"]} == {True, False}


def test_true_false_options_get_their_fixed_form(run_job, ai_server):
    ai_server.body = build_reply([build_question(type="true_false", options=build_options("*false", "TRUE"))])

    assert run_job()["cards"][0]["options"] == build_options("True", "*False")


def test_cards_do_not_reach_the_bank_without_review(run_job, ai_author):
    run_job()

    assert ai_author.get_json("/questions") == {"items": []}


def test_cards_saved_twice_are_in_the_bank_once(run_job, ai_author):
    job = run_job()
    for _ in range(2):
        save_cards(ai_author, job, job["cards"][:3])

    assert [question["origin"] for question in ai_author.get_json("/questions")["items"]] == ["ai"] * 3


def test_edited_card_is_saved_as_edited(run_job, ai_author):
    job = run_job()

    save_cards(ai_author, job, [job["cards"][0] | {"stem": "Edited?"}])

    assert ai_author.get_json("/questions")["items"][0]["stem"] == "Edited?"


def test_card_from_no_job_is_refused(run_job, ai_author):
    response = save_cards(ai_author, run_job(), [build_question(id=generate_id())])

    assert read_error(response) == (422, "unknown_card")
