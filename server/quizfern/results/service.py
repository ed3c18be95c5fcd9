"""An author's changes to the attempts of a quiz."""

from sqlalchemy.orm import Session

from quizfern.attempts.queries import DeviceAttempt, get_device_attempts
from quizfern.attempts.ranking import update_best_submission
from quizfern.attempts.storage import insert_submission
from quizfern.errors import ConflictError, NotFoundError
from quizfern.models import Attempt, Submission
from quizfern.results.queries import count_rows, score_late_responses


def accept_late_responses(session: Session, attempt: Attempt) -> None:
    """Turn the attempt's late responses into a submission that is marked late. A repeat changes nothing."""
    locked_attempt = lock_attempt(session, attempt)
    if attempt.late_received_at is None:
        raise ConflictError("attempt_not_late", "This attempt has no late answers to count.")
    if count_rows(session, Submission.attempt_id == attempt.id) == 0:
        scored_responses = score_late_responses(session, attempt)
        insert_submission(
            session.connection(), locked_attempt, scored_responses, attempt.late_received_at, is_late=True
        )
        update_best_submission(session.connection(), locked_attempt.participant)


def delete_attempt(session: Session, attempt: Attempt) -> None:
    participant = lock_attempt(session, attempt).participant
    session.delete(attempt)
    session.flush()
    update_best_submission(session.connection(), participant)


def lock_attempt(session: Session, attempt: Attempt) -> DeviceAttempt:
    attempts_by_id = get_device_attempts(
        session.connection(), attempt.quiz_id, attempt.device_token, for_update=True
    )
    if attempt.id not in attempts_by_id:
        raise NotFoundError("attempt")
    return attempts_by_id[attempt.id]
