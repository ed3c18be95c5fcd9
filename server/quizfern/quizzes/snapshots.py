"""Reads the frozen questions of a published quiz."""

from threading import Lock

from cachetools import LRUCache
from sqlalchemy import Connection, select

from quizfern.models import QuizQuestion
from quizfern.questions.schemas import QuestionSnapshot

MAX_CACHED_QUESTION_COUNT = 5000


def load_snapshots(connection: Connection, quiz_id: str) -> list[QuestionSnapshot]:
    """Return the quiz's snapshots in quiz order. A draft has none."""
    snapshots = connection.scalars(
        select(QuizQuestion.snapshot)
        .where(QuizQuestion.quiz_id == quiz_id, QuizQuestion.snapshot.is_not(None))
        .order_by(QuizQuestion.position)
    )
    return [QuestionSnapshot.model_validate(snapshot) for snapshot in snapshots]


class SnapshotCache:
    """Parsed snapshots by quiz and revision. A revision never changes, so an entry is never stale."""

    def __init__(self) -> None:
        self._entries: LRUCache[tuple[str, int], list[QuestionSnapshot]] = LRUCache(
            MAX_CACHED_QUESTION_COUNT, getsizeof=len
        )
        self._lock = Lock()

    def get_snapshots(self, connection: Connection, quiz_id: str, revision: int) -> list[QuestionSnapshot]:
        with self._lock:
            if (quiz_id, revision) not in self._entries:
                self._entries[quiz_id, revision] = load_snapshots(connection, quiz_id)
            return self._entries[quiz_id, revision]
