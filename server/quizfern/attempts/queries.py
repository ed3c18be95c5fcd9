"""What participants' requests read.

The statements are built once and return plain rows, because building a statement or an ORM object costs
more than running one of these queries.
"""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import Connection, bindparam, select

from quizfern.attempts.ranking import Participant
from quizfern.errors import NotFoundError
from quizfern.models import Attempt, Author, Quiz
from quizfern.models.quiz import QuizStatus
from quizfern.quizzes.share_codes import parse_share_code


class SharedQuiz(NamedTuple):
    id: str
    share_code: str
    title: str
    description: str | None
    status: QuizStatus
    time_limit_min: int | None
    shuffle: bool
    max_attempts: int | None
    show_answers: bool
    leaderboard_on: bool
    snapshot_revision: int
    successor_quiz_id: str | None
    closed_at: datetime | None
    organization: str | None


class DeviceAttempt(NamedTuple):
    id: str
    quiz_id: str
    device_token: str
    attempt_no: int
    normalized_name: str
    question_order: list[int] | None
    started_at: datetime
    late_received_at: datetime | None

    @property
    def participant(self) -> Participant:
        return Participant(self.quiz_id, self.device_token, self.normalized_name)


SELECT_SHARED_QUIZ = (
    select(*(column for column in Quiz.__table__.c if column.name in SharedQuiz._fields), Author.organization)
    .join_from(Quiz, Author)
    .where(Quiz.share_code == bindparam("share_code"), Author.deletion_requested_at.is_(None))
)
LOCK_SHARED_QUIZ = SELECT_SHARED_QUIZ.with_for_update(of=Quiz, read=True, key_share=True)

SELECT_DEVICE_ATTEMPTS = (
    select(*(Attempt.__table__.c[name] for name in DeviceAttempt._fields))
    .where(Attempt.quiz_id == bindparam("quiz_id"), Attempt.device_token == bindparam("device_token"))
    .order_by(Attempt.attempt_no)
)
LOCK_DEVICE_ATTEMPTS = SELECT_DEVICE_ATTEMPTS.with_for_update()


def get_shared_quiz(connection: Connection, share_code: str, for_update: bool = False) -> SharedQuiz:
    """Return the quiz, or raise a 404. for_update blocks the author's edits until the transaction ends."""
    statement = LOCK_SHARED_QUIZ if for_update else SELECT_SHARED_QUIZ
    row = connection.execute(statement, {"share_code": parse_share_code(share_code)}).first()
    if row is None:
        raise NotFoundError("quiz")
    return SharedQuiz(**row._asdict())


def get_device_attempts(
    connection: Connection, quiz_id: str, device_token: str, for_update: bool = False
) -> dict[str, DeviceAttempt]:
    """Return the device's attempts by id. for_update serializes changes to them and to their submissions."""
    statement = LOCK_DEVICE_ATTEMPTS if for_update else SELECT_DEVICE_ATTEMPTS
    rows = connection.execute(statement, {"quiz_id": quiz_id, "device_token": device_token})
    return {row.id: DeviceAttempt._make(row) for row in rows}


def find_successor_share_code(connection: Connection, quiz: SharedQuiz) -> str | None:
    """Follow a closed quiz's newer versions, and return the share code of the first that is published."""
    successor_id = quiz.successor_quiz_id if quiz.status is QuizStatus.CLOSED else None
    while successor_id is not None:
        status, share_code, successor_id = connection.execute(
            select(Quiz.status, Quiz.share_code, Quiz.successor_quiz_id).filter_by(id=successor_id)
        ).one()
        if status is QuizStatus.PUBLISHED:
            return share_code
    return None
