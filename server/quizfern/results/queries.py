"""Reads a quiz's attempts and submissions for its author."""

from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, func, select
from sqlalchemy.orm import Session

from quizfern.attempts import storage
from quizfern.attempts.ranking import RANK_ORDER
from quizfern.attempts.schemas import ResponseInput, ScoredResponse
from quizfern.attempts.scoring import calculate_percent, calculate_score, score_responses
from quizfern.errors import NotFoundError
from quizfern.models import Attempt, Submission
from quizfern.quizzes.snapshots import load_snapshots
from quizfern.results import schemas
from quizfern.results.device_numbers import get_device_numbers
from quizfern.results.schemas import SubmissionSort, UncountedStatus

SUBMISSION_ORDERS: dict[SubmissionSort, tuple[SQLColumnExpression[object], ...]] = {
    SubmissionSort.NEWEST: (Submission.submitted_at.desc(), Submission.id.desc()),
    SubmissionSort.SCORE: RANK_ORDER,
    SubmissionSort.NAME: (Attempt.sort_name, Attempt.started_at, Attempt.id),
}


def get_attempt(session: Session, quiz_id: str, attempt_id: str) -> Attempt:
    attempt = session.get(Attempt, attempt_id)
    if attempt is None or attempt.quiz_id != quiz_id:
        raise NotFoundError("attempt")
    return attempt


def count_rows(session: Session, condition: ColumnElement[bool]) -> int:
    return session.execute(select(func.count()).where(condition)).scalar_one()


def build_uncounted_condition(quiz_id: str, status: UncountedStatus) -> ColumnElement[bool]:
    is_late = Attempt.late_received_at.is_not(None)
    return and_(
        Attempt.quiz_id == quiz_id,
        is_late if status is UncountedStatus.LATE else ~is_late,
        ~exists().where(Submission.attempt_id == Attempt.id),
    )


def list_submissions(
    session: Session, quiz_id: str, query: schemas.SubmissionQuery
) -> schemas.SubmissionPage:
    order = SUBMISSION_ORDERS[query.sort]
    # The ids are paged first, from the table that is sorted, so that an index serves the skipped rows.
    if query.sort is SubmissionSort.NAME:
        ids = select(Submission.id).join(Attempt).where(Attempt.quiz_id == quiz_id)
    else:
        ids = select(Submission.id).where(Submission.quiz_id == quiz_id)
    page_ids = session.scalars(ids.order_by(*order).offset(query.offset).limit(query.limit)).all()
    rows = session.execute(
        select(Attempt, Submission).join(Submission).where(Submission.id.in_(page_ids)).order_by(*order)
    ).all()
    device_numbers = get_device_numbers(session, quiz_id, [attempt for attempt, _ in rows])
    items = [
        schemas.SubmissionSummary(
            **summarize_attempt(attempt, device_numbers).model_dump(),
            score=submission.score,
            max_score=submission.max_score,
            percent=calculate_percent(submission.score, submission.max_score),
            duration_sec=submission.duration_ms // 1000,
            submitted_at=submission.submitted_at,
            is_late=submission.is_late,
        )
        for attempt, submission in rows
    ]
    return schemas.SubmissionPage(items=items, total_count=count_rows(session, Submission.quiz_id == quiz_id))


def list_uncounted_attempts(
    session: Session, quiz_id: str, query: schemas.UncountedAttemptQuery
) -> schemas.UncountedAttemptPage:
    condition = build_uncounted_condition(quiz_id, query.status)
    attempts = session.scalars(
        select(Attempt)
        .where(condition)
        .order_by(Attempt.sort_name, Attempt.started_at, Attempt.id)
        .offset(query.offset)
        .limit(query.limit)
    ).all()
    device_numbers = get_device_numbers(session, quiz_id, attempts)
    items = [
        schemas.UncountedAttempt(
            **summarize_attempt(attempt, device_numbers).model_dump(), late_by_sec=attempt.late_by_sec
        )
        for attempt in attempts
    ]
    return schemas.UncountedAttemptPage(items=items, total_count=count_rows(session, condition))


def get_attempt_detail(session: Session, attempt: Attempt) -> schemas.AttemptDetail:
    summary = summarize_attempt(attempt, get_device_numbers(session, attempt.quiz_id, [attempt]))
    submission = session.scalar(select(Submission).filter_by(attempt_id=attempt.id))
    result = None
    if submission is not None:
        questions = load_snapshots(session.connection(), attempt.quiz_id)
        scored_responses = storage.load_scored_responses(session.connection(), submission.id, questions)
        result = build_result(attempt, scored_responses, submission.submitted_at)
    elif attempt.late_received_at is not None:
        result = build_result(attempt, score_late_responses(session, attempt), attempt.late_received_at)
    is_on_time = submission is not None and not submission.is_late
    return schemas.AttemptDetail(
        **summary.model_dump(),
        is_counted=submission is not None,
        late_by_sec=None if is_on_time else attempt.late_by_sec,
        result=result,
    )


def score_late_responses(session: Session, attempt: Attempt) -> list[ScoredResponse]:
    responses = TypeAdapter(list[ResponseInput]).validate_python(attempt.late_responses)
    return score_responses(load_snapshots(session.connection(), attempt.quiz_id), responses)


def summarize_attempt(attempt: Attempt, device_numbers: dict[str, int]) -> schemas.AttemptSummary:
    return schemas.AttemptSummary(
        attempt_id=attempt.id,
        participant_name=attempt.participant_name,
        device_no=device_numbers.get(attempt.id),
        attempt_no=attempt.attempt_no,
        started_at=attempt.started_at,
    )


def build_result(
    attempt: Attempt, scored_responses: list[ScoredResponse], submitted_at: datetime
) -> schemas.AttemptResult:
    return schemas.AttemptResult(
        **calculate_score(scored_responses).model_dump(),
        duration_sec=storage.calculate_duration_ms(attempt.started_at, submitted_at) // 1000,
        submitted_at=submitted_at,
        scored_responses=scored_responses,
    )
