"""Validates and scores a participant's responses."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal

from quizfern.attempts.schemas import ResponseInput, Score, ScoredResponse
from quizfern.attempts.short_answers import is_same_answer
from quizfern.errors import InvalidFieldError
from quizfern.models.question import QuestionType
from quizfern.questions.schemas import QuestionSnapshot


class InvalidResponseError(InvalidFieldError):
    def __init__(self, message: str) -> None:
        super().__init__("responses", "invalid_response", message)


def calculate_percent(part: int, total: int) -> float:
    """Return part / total as a percentage, rounded half up to 1 decimal place, as spreadsheets round."""
    return float((Decimal(part * 100) / total).quantize(Decimal("0.1"), ROUND_HALF_UP))


def calculate_score(scored_responses: Sequence[ScoredResponse]) -> Score:
    score = sum(response.points_awarded for response in scored_responses)
    max_score = sum(response.question.points for response in scored_responses)
    return Score(score=score, max_score=max_score, percent=calculate_percent(score, max_score))


def score_responses(
    questions: Sequence[QuestionSnapshot], responses: Sequence[ResponseInput]
) -> list[ScoredResponse]:
    """Return one scored response for each of questions, in their order, whether it was answered or not."""
    responses_by_question_id = {response.question_id: response for response in responses}
    if len(responses_by_question_id) < len(responses):
        raise InvalidResponseError("A question is answered more than once.")
    if not responses_by_question_id.keys() <= {question.id for question in questions}:
        raise InvalidResponseError("An answer is for a question that is not in this quiz.")
    return [
        score_response(
            question, responses_by_question_id.get(question.id) or ResponseInput(question_id=question.id)
        )
        for question in questions
    ]


def score_response(question: QuestionSnapshot, response: ResponseInput) -> ScoredResponse:
    validate_response(question, response)
    correct = is_correct(question, response)
    return ScoredResponse(
        question=question,
        selected_option_ids=response.selected_option_ids,
        text_answer=response.text_answer,
        correct=correct,
        points_awarded=question.points if correct else 0,
    )


def validate_response(question: QuestionSnapshot, response: ResponseInput) -> None:
    selected_ids = set(response.selected_option_ids)
    if not selected_ids <= {option.id for option in question.options}:
        raise InvalidResponseError("An answer selects an option that its question does not have.")
    if len(selected_ids) < len(response.selected_option_ids):
        raise InvalidResponseError("An answer selects the same option twice.")
    if len(selected_ids) > 1 and question.type is not QuestionType.MULTIPLE_CHOICE:
        raise InvalidResponseError("An answer selects several options where only one is allowed.")
    if response.text_answer is not None and question.type is not QuestionType.SHORT_ANSWER:
        raise InvalidResponseError("An answer is typed where an option must be selected.")


def is_correct(question: QuestionSnapshot, response: ResponseInput) -> bool:
    if question.type is not QuestionType.SHORT_ANSWER:
        return set(response.selected_option_ids) == {
            option.id for option in question.options if option.is_correct
        }
    if response.text_answer is None:
        return False
    return any(is_same_answer(response.text_answer, answer) for answer in question.accepted_answers)
