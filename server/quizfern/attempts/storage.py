"""Writes and reads submissions and their responses."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime, timedelta

from sqlalchemy import Connection, insert, select, update

from quizfern.attempts.deadlines import MILLISECOND
from quizfern.attempts.queries import DeviceAttempt
from quizfern.attempts.schemas import ResponseInput, ScoredResponse
from quizfern.attempts.scoring import calculate_score, score_response
from quizfern.models import Attempt, Response, Submission
from quizfern.questions.schemas import QuestionSnapshot

INSERT_SUBMISSION = insert(Submission).returning(Submission.id)
INSERT_RESPONSE = insert(Response)


def insert_submission(
    connection: Connection,
    attempt: DeviceAttempt,
    scored_responses: Sequence[ScoredResponse],
    submitted_at: datetime,
    is_late: bool = False,
) -> None:
    score = calculate_score(scored_responses)
    submission_id = connection.scalar(
        INSERT_SUBMISSION,
        {
            "attempt_id": attempt.id,
            "quiz_id": attempt.quiz_id,
            "submitted_at": submitted_at,
            "score": score.score,
            "max_score": score.max_score,
            "duration_ms": calculate_duration_ms(attempt.started_at, submitted_at),
            "is_late": is_late,
            # True for a first submission; for a later one, the caller runs update_best_submission.
            "is_best": True,
        },
    )
    response_rows = [
        {
            "submission_id": submission_id,
            "question_id": response.question.id,
            "quiz_id": attempt.quiz_id,
            "selected_option_ids": response.selected_option_ids,
            "text_answer": response.text_answer,
            "correct": response.correct,
            "points_awarded": response.points_awarded,
        }
        for response in scored_responses
        if response.selected_option_ids or response.text_answer
    ]
    if response_rows:
        connection.execute(INSERT_RESPONSE, response_rows)


def store_late_responses(
    connection: Connection,
    attempt_id: str,
    responses: Sequence[ResponseInput],
    received_at: datetime,
    lateness: timedelta,
) -> None:
    """Keep responses on the attempt for the author, unless it already has a late set."""
    connection.execute(
        update(Attempt)
        .filter_by(id=attempt_id, late_received_at=None)
        .values(
            late_responses=[asdict(response) for response in responses],
            late_received_at=received_at,
            late_by_sec=int(lateness.total_seconds()),
        )
    )


def load_scored_responses(
    connection: Connection, submission_id: int, questions: Sequence[QuestionSnapshot]
) -> list[ScoredResponse]:
    """Return one scored response for each of questions, with the marks stored at submission."""
    rows = connection.execute(select(Response.__table__).where(Response.submission_id == submission_id))
    rows_by_question_id = {row.question_id: row for row in rows}
    return [
        ScoredResponse(question=question, **rows_by_question_id[question.id]._asdict())
        if question.id in rows_by_question_id
        else score_response(question, ResponseInput(question_id=question.id))
        for question in questions
    ]


def calculate_duration_ms(started_at: datetime, submitted_at: datetime) -> int:
    return max(0, (submitted_at - started_at) // MILLISECOND)
