"""Reads an author's quizzes."""

from datetime import datetime

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import Session, aliased

from quizfern.attempts.deadlines import calculate_lateness
from quizfern.errors import NotFoundError
from quizfern.models import Attempt, Question, Quiz, QuizQuestion, Submission
from quizfern.questions.schemas import QuestionSnapshot
from quizfern.quizzes.schemas import QuizActivity, QuizDetail, QuizSummary
from quizfern.quizzes.share_codes import build_share_url

DraftCopy = aliased(Quiz)

SELECT_SUMMARIES = select(
    Quiz.__table__,
    select(func.count()).where(QuizQuestion.quiz_id == Quiz.id).label("question_count"),
    select(func.count()).where(Attempt.quiz_id == Quiz.id).label("attempt_count"),
    select(func.count()).where(Submission.quiz_id == Quiz.id).label("submission_count"),
    select(DraftCopy.id).where(DraftCopy.original_quiz_id == Quiz.id).label("draft_copy_id"),
).order_by(Quiz.updated_at.desc(), Quiz.id)


def get_quiz(session: Session, author_id: str, quiz_id: str, for_update: bool = False) -> Quiz:
    """Return the author's quiz, or raise a 404. for_update blocks starts until the transaction ends."""
    quiz = session.get(Quiz, quiz_id, with_for_update=for_update)
    if quiz is None or quiz.author_id != author_id:
        raise NotFoundError("quiz")
    return quiz


def list_summaries(session: Session, condition: ColumnElement[bool], public_origin: str) -> list[QuizSummary]:
    return [
        QuizSummary(
            **row._asdict(),
            share_url=build_share_url(public_origin, row.share_code) if row.share_code else None,
        )
        for row in session.execute(SELECT_SUMMARIES.where(condition))
    ]


def get_detail(session: Session, quiz: Quiz, public_origin: str) -> QuizDetail:
    [summary] = list_summaries(session, Quiz.id == quiz.id, public_origin)
    rows = session.execute(
        select(Question, QuizQuestion.snapshot)
        .join(QuizQuestion, QuizQuestion.question_id == Question.id)
        .where(QuizQuestion.quiz_id == quiz.id, Question.author_id == quiz.author_id)
        .order_by(QuizQuestion.position)
    ).all()
    changed_question_count = sum(
        QuestionSnapshot.model_validate(snapshot) != QuestionSnapshot.model_validate(question)
        for question, snapshot in rows
        if snapshot is not None
    )
    return QuizDetail(
        **summary.model_dump(),
        question_ids=[question.id for question, _ in rows],
        changed_question_count=changed_question_count,
        deleted_question_count=summary.question_count - len(rows),
    )


def get_activity(session: Session, quiz: Quiz, now: datetime) -> QuizActivity:
    submitted_count = session.execute(select(func.count()).where(Submission.quiz_id == quiz.id)).scalar_one()
    unsubmitted_start_times = session.scalars(
        select(Attempt.started_at).where(
            Attempt.quiz_id == quiz.id, ~exists().where(Submission.attempt_id == Attempt.id)
        )
    ).all()
    return QuizActivity(
        started_count=submitted_count + len(unsubmitted_start_times),
        submitted_count=submitted_count,
        answering_count=sum(
            calculate_lateness(started_at, quiz.time_limit_min, quiz.closed_at, now) is None
            for started_at in unsubmitted_start_times
        ),
    )
