"""An author's trial of unsaved quiz content. These routes write nothing."""

from fastapi import APIRouter

from quizfern.attempts.schemas import (
    PreviewAttempt,
    PreviewAttemptInput,
    PreviewResult,
    PreviewSubmissionInput,
)
from quizfern.attempts.scoring import calculate_score, score_responses
from quizfern.attempts.service import generate_question_order, order_questions
from quizfern.auth.dependencies import CurrentAuthor
from quizfern.context import AppContext, Context
from quizfern.errors import InvalidFieldError
from quizfern.questions.schemas import QuestionSnapshot
from quizfern.questions.service import get_questions

router = APIRouter(prefix="/preview", tags=["preview"])


@router.post("/attempts")
def start_preview(context: Context, author: CurrentAuthor, body: PreviewAttemptInput) -> PreviewAttempt:
    snapshots = create_snapshots(context, author.id, body.question_ids)
    return PreviewAttempt(
        questions=order_questions(snapshots, generate_question_order(len(snapshots), body.shuffle))
    )


@router.post("/submissions")
def score_preview(context: Context, author: CurrentAuthor, body: PreviewSubmissionInput) -> PreviewResult:
    scored_responses = score_responses(
        create_snapshots(context, author.id, body.question_ids), body.responses
    )
    return PreviewResult(**calculate_score(scored_responses).model_dump(), scored_responses=scored_responses)


def create_snapshots(context: AppContext, author_id: str, question_ids: list[str]) -> list[QuestionSnapshot]:
    if not question_ids:
        raise InvalidFieldError("questionIds", "quiz_empty", "Add at least one question to preview.")
    with context.database.begin_read() as session:
        questions = get_questions(session, author_id, question_ids)
    return [QuestionSnapshot.model_validate(question) for question in questions]
