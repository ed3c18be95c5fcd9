"""Accepts a participant's submission and reports its result."""

from datetime import datetime
from http import HTTPStatus

from sqlalchemy import Connection, bindparam, select

from quizfern.attempts import ranking, storage
from quizfern.attempts.deadlines import calculate_lateness
from quizfern.attempts.queries import DeviceAttempt, SharedQuiz, get_device_attempts, get_shared_quiz
from quizfern.attempts.schemas import Leaderboard, ScoredResponse, SubmissionInput, SubmissionResult
from quizfern.attempts.scoring import calculate_score, score_responses
from quizfern.attempts.service import count_remaining_attempts, order_questions
from quizfern.context import AppContext
from quizfern.errors import ApiError, ConflictError, NotFoundError
from quizfern.models import Submission

SELECT_SUBMISSION = select(Submission.id, Submission.submitted_at).filter_by(
    attempt_id=bindparam("attempt_id")
)


def accept_submission(
    context: AppContext,
    share_code: str,
    device_token: str,
    submission: SubmissionInput,
    received_at: datetime,
) -> SubmissionResult:
    """Score and store the submission. If the attempt already has one, return the stored result."""
    with context.database.writer.begin() as connection:
        quiz = get_shared_quiz(connection, share_code, for_update=True)
        attempts_by_id = get_device_attempts(connection, quiz.id, device_token, for_update=True)
        attempt = attempts_by_id.get(submission.attempt_id)
        if attempt is None:
            raise NotFoundError("attempt")
        snapshots = context.snapshot_cache.get_snapshots(connection, quiz.id, quiz.snapshot_revision)
        questions = order_questions(snapshots, attempt.question_order)

        if stored := connection.execute(SELECT_SUBMISSION, {"attempt_id": attempt.id}).first():
            responses = storage.load_scored_responses(connection, stored.id, questions)
            return build_result(
                connection, quiz, attempt, len(attempts_by_id), responses, stored.submitted_at
            )

        responses = score_responses(questions, submission.responses)
        lateness = calculate_lateness(attempt.started_at, quiz.time_limit_min, quiz.closed_at, received_at)
        if lateness is None:
            storage.insert_submission(connection, attempt, responses, received_at)
            if len(attempts_by_id) > 1:
                ranking.update_best_submission(connection, attempt.participant)
            return build_result(connection, quiz, attempt, len(attempts_by_id), responses, received_at)

        storage.store_late_responses(connection, attempt.id, submission.responses, received_at, lateness)
    # Raised outside the transaction, so that the late responses are committed.
    raise ConflictError("submission_late", "Time ran out before your answers arrived.")


def build_result(
    connection: Connection,
    quiz: SharedQuiz,
    attempt: DeviceAttempt,
    attempt_count: int,
    scored_responses: list[ScoredResponse],
    submitted_at: datetime,
) -> SubmissionResult:
    rank = ranking.get_rank(connection, attempt.participant) if quiz.leaderboard_on else None
    return SubmissionResult(
        **calculate_score(scored_responses).model_dump(),
        duration_sec=storage.calculate_duration_ms(attempt.started_at, submitted_at) // 1000,
        remaining_attempt_count=count_remaining_attempts(quiz, attempt_count),
        rank=rank.rank if rank else None,
        participant_count=rank.participant_count if rank else None,
        scored_responses=scored_responses if quiz.show_answers else None,
    )


def get_leaderboard(
    context: AppContext, share_code: str, device_token: str, attempt_id: str | None
) -> Leaderboard:
    with context.database.reader.connect() as connection:
        quiz = get_shared_quiz(connection, share_code)
        if not quiz.leaderboard_on:
            raise ApiError(HTTPStatus.FORBIDDEN, "leaderboard_off", "This quiz has no leaderboard.")
        attempts_by_id = get_device_attempts(connection, quiz.id, device_token)
        submitted_ids = connection.scalars(
            select(Submission.attempt_id).where(Submission.attempt_id.in_(attempts_by_id))
        ).all()
        if not submitted_ids:
            raise ApiError(
                HTTPStatus.FORBIDDEN, "not_submitted", "Submit your answers to see the leaderboard."
            )
        rank = participant_count = None
        if attempt_id and attempt_id in submitted_ids:
            rank, participant_count = ranking.get_rank(connection, attempts_by_id[attempt_id].participant)
        return Leaderboard(
            items=ranking.list_leaderboard(connection, quiz.id),
            rank=rank,
            participant_count=participant_count,
        )
