"""Opens a quiz and starts an attempt."""

import random
from http import HTTPStatus
from itertools import count

from sqlalchemy import Connection, insert, select
from sqlalchemy.exc import IntegrityError

from quizfern.attempts.deadlines import calculate_remaining_ms
from quizfern.attempts.queries import (
    DeviceAttempt,
    SharedQuiz,
    find_successor_share_code,
    get_device_attempts,
    get_shared_quiz,
)
from quizfern.attempts.schemas import AttemptInput, AttemptTimer, QuizIntro, StartedAttempt
from quizfern.context import AppContext
from quizfern.errors import ApiError, NotFoundError
from quizfern.models import Attempt
from quizfern.models.quiz import QuizStatus
from quizfern.questions.schemas import QuestionSnapshot
from quizfern.text import remove_accents

INSERT_ATTEMPT = insert(Attempt)


def get_intro(context: AppContext, share_code: str, device_token: str | None = None) -> QuizIntro:
    with context.database.reader.connect() as connection:
        quiz = get_shared_quiz(connection, share_code)
        snapshots = context.snapshot_cache.get_snapshots(connection, quiz.id, quiz.snapshot_revision)
        attempt_count = len(get_device_attempts(connection, quiz.id, device_token)) if device_token else 0
        return QuizIntro(
            **quiz._asdict(),
            question_count=len(snapshots),
            remaining_attempt_count=count_remaining_attempts(quiz, attempt_count),
            successor_share_code=find_successor_share_code(connection, quiz),
        )


def start_attempt(
    context: AppContext, share_code: str, device_token: str, attempt_input: AttemptInput
) -> StartedAttempt:
    while True:
        try:
            return get_or_create_attempt(context, share_code, device_token, attempt_input)
        except IntegrityError:
            # Unless the id is foreign, a simultaneous start from this device committed the same id or
            # attempt number. The next iteration sees that row.
            reject_foreign_attempt(context, share_code, device_token, attempt_input.attempt_id)


def reject_foreign_attempt(context: AppContext, share_code: str, device_token: str, attempt_id: str) -> None:
    """Raise a 403 if attempt_id belongs to another quiz or another device."""
    with context.database.reader.connect() as connection:
        quiz = get_shared_quiz(connection, share_code)
        owner = connection.execute(
            select(Attempt.quiz_id, Attempt.device_token).filter_by(id=attempt_id)
        ).first()
    if owner is not None and tuple(owner) != (quiz.id, device_token):
        raise ApiError(
            HTTPStatus.FORBIDDEN, "attempt_forbidden", "This attempt was started on another device."
        )


def get_or_create_attempt(
    context: AppContext, share_code: str, device_token: str, attempt_input: AttemptInput
) -> StartedAttempt:
    with context.database.writer.begin() as connection:
        now = context.get_time()
        quiz = get_shared_quiz(connection, share_code, for_update=True)
        snapshots = context.snapshot_cache.get_snapshots(connection, quiz.id, quiz.snapshot_revision)
        attempts_by_id = get_device_attempts(connection, quiz.id, device_token)
        attempt = attempts_by_id.get(attempt_input.attempt_id)
        if attempt is None:
            validate_start(quiz, len(attempts_by_id))
            used_numbers = {attempt.attempt_no for attempt in attempts_by_id.values()}
            attempt = DeviceAttempt(
                id=attempt_input.attempt_id,
                quiz_id=quiz.id,
                device_token=device_token,
                attempt_no=next(number for number in count(1) if number not in used_numbers),
                normalized_name=attempt_input.participant_name.casefold(),
                question_order=generate_question_order(len(snapshots), quiz.shuffle),
                started_at=now,
                late_received_at=None,
            )
            insert_attempt(connection, attempt, attempt_input.participant_name)
    return StartedAttempt(
        attempt_id=attempt.id,
        remaining_ms=calculate_remaining_ms(attempt.started_at, quiz.time_limit_min, now),
        questions=order_questions(snapshots, attempt.question_order),
    )


def get_timer(context: AppContext, share_code: str, device_token: str, attempt_id: str) -> AttemptTimer:
    with context.database.reader.connect() as connection:
        quiz = get_shared_quiz(connection, share_code)
        attempt = get_device_attempts(connection, quiz.id, device_token).get(attempt_id)
    if attempt is None:
        raise NotFoundError("attempt")
    return AttemptTimer(
        remaining_ms=calculate_remaining_ms(attempt.started_at, quiz.time_limit_min, context.get_time())
    )


def validate_start(quiz: SharedQuiz, attempt_count: int) -> None:
    if quiz.status is QuizStatus.CLOSED:
        raise ApiError(HTTPStatus.FORBIDDEN, "quiz_closed", "This quiz is closed.")
    if count_remaining_attempts(quiz, attempt_count) == 0:
        raise ApiError(HTTPStatus.FORBIDDEN, "attempt_limit_reached", "No attempts left.")


def insert_attempt(connection: Connection, attempt: DeviceAttempt, participant_name: str) -> None:
    names = {"participant_name": participant_name, "sort_name": remove_accents(attempt.normalized_name)}
    connection.execute(INSERT_ATTEMPT, attempt._asdict() | names)


def count_remaining_attempts(quiz: SharedQuiz, attempt_count: int) -> int | None:
    return None if quiz.max_attempts is None else max(0, quiz.max_attempts - attempt_count)


def generate_question_order(question_count: int, shuffle: bool) -> list[int] | None:
    return random.sample(range(question_count), question_count) if shuffle else None


def order_questions(
    snapshots: list[QuestionSnapshot], question_order: list[int] | None
) -> list[QuestionSnapshot]:
    return snapshots if question_order is None else [snapshots[index] for index in question_order]
