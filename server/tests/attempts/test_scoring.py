import pytest
from hypothesis import given
from hypothesis import strategies as st

from quizfern.attempts.scoring import calculate_percent
from quizfern.attempts.short_answers import is_same_answer
from tests.support.api import Participant, build_options, build_question, build_short_answer


@pytest.mark.parametrize(
    ("score", "max_score", "expected"), [(3, 4, 75), (13, 16, 81.3), (1, 16, 6.3), (2, 3, 66.7), (0, 5, 0)]
)
def test_percent_rounds_half_up(score, max_score, expected):
    assert calculate_percent(score, max_score) == expected


@given(score=st.integers(0, 20_000), missed_points=st.integers(1, 20_000))
def test_percent_matches_integer_arithmetic(score, missed_points):
    max_score = score + missed_points

    assert calculate_percent(score, max_score) == (2000 * score + max_score) // (2 * max_score) / 10


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (" Stomata ", "stomata"),
        ("don’t", "don't"),
        ("“yes”", '"yes"'),
        ("café", "cafe\u0301"),
        ("New\u00a0York", "new  york"),
        ("1914–18", "1914-18"),
        ("—help", "--help"),
        ("−5", "-5"),
        ("wait…", "wait..."),
        ("１２３", "123"),
        ("\u200fماء", "ماء"),
        ("İstanbul", "istanbul"),
    ],
)
def test_keyboard_substitutions_match(first, second):
    assert is_same_answer(first, second)
    assert is_same_answer(second, first)


@pytest.mark.parametrize(
    ("first", "second"),
    [("cafe", "café"), ("102", "10²"), ("Masse", "Maße"), ("-5", "5"), ("i--", "i-"), ("a b", "ab")],
)
def test_different_answers_do_not_match(first, second):
    assert not is_same_answer(first, second)


@given(st.text())
def test_surrounding_spaces_never_matter(text):
    assert is_same_answer(text, f"  {text}\u00a0")


@pytest.mark.parametrize(
    ("selection", "expected_score"), [(["A", "B"], 2), (["A"], 0), (["A", "B", "C"], 0), ([], 0)]
)
def test_multiple_choice_needs_the_exact_set(client, author, selection, expected_score):
    quiz = author.publish_quiz(
        [build_question(type="multiple_choice", options=build_options("*A", "*B", "C"), points=2)]
    )

    assert Participant(client, quiz).complete_attempt(selection)["score"] == expected_score


def test_any_accepted_answer_scores(client, author):
    quiz = author.publish_quiz([build_short_answer("stomata", "stoma")])

    assert Participant(client, quiz).complete_attempt(" STOMA ")["score"] == 1


def test_unanswered_question_scores_zero(client, author):
    quiz = author.publish_quiz([build_question(points=3), build_question()])

    result = Participant(client, quiz).complete_attempt("Right", None)

    assert (result["score"], result["maxScore"], result["percent"]) == (3, 4, 75)
