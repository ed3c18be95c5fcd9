"""Ranks submissions: by higher score, then shorter duration, then earlier submission.

A participant is a device token together with a normalized name, and is ranked by their best submission.
"""

from typing import NamedTuple

from sqlalchemy import Connection, and_, bindparam, func, select, tuple_, update
from sqlalchemy.orm import aliased

from quizfern.attempts.schemas import LeaderboardEntry
from quizfern.models import Attempt, Submission

LEADERBOARD_SIZE = 50
RANK_ORDER = (Submission.score.desc(), Submission.duration_ms, Submission.submitted_at, Submission.id)


class Participant(NamedTuple):
    quiz_id: str
    device_token: str
    normalized_name: str


class Rank(NamedTuple):
    rank: int
    participant_count: int


IS_PARTICIPANT = and_(
    Attempt.quiz_id == bindparam("quiz_id"),
    Attempt.device_token == bindparam("device_token"),
    Attempt.normalized_name == bindparam("normalized_name"),
)
SELECT_PARTICIPANT_SUBMISSIONS = (
    select(Submission.id, Submission.is_best).join(Attempt).where(IS_PARTICIPANT).order_by(*RANK_ORDER)
)
UPDATE_IS_BEST = update(Submission).where(Submission.id == bindparam("submission_id"))

Other = aliased(Submission)
COUNT_PARTICIPANTS = select(func.count()).where(Other.quiz_id == Submission.quiz_id, Other.is_best)
# The participants ahead are counted in two parts, because each part is one range of ix_submissions_ranking.
COUNT_HIGHER_SCORES = COUNT_PARTICIPANTS.where(Other.score > Submission.score)
COUNT_WON_TIES = COUNT_PARTICIPANTS.where(
    Other.score == Submission.score,
    tuple_(Other.duration_ms, Other.submitted_at, Other.id)
    < tuple_(Submission.duration_ms, Submission.submitted_at, Submission.id),
)
SELECT_RANK = (
    select(
        COUNT_HIGHER_SCORES.scalar_subquery() + COUNT_WON_TIES.scalar_subquery() + 1,
        COUNT_PARTICIPANTS.scalar_subquery(),
    )
    .join_from(Submission, Attempt)
    .where(IS_PARTICIPANT, Submission.is_best)
)


def update_best_submission(connection: Connection, participant: Participant) -> None:
    """Move the is_best flag to the participant's best submission, after one was added or deleted."""
    submissions = connection.execute(SELECT_PARTICIPANT_SUBMISSIONS, participant._asdict()).all()
    for index, submission in enumerate(submissions):
        is_best = index == 0
        if submission.is_best != is_best:
            connection.execute(UPDATE_IS_BEST, {"submission_id": submission.id, "is_best": is_best})


def get_rank(connection: Connection, participant: Participant) -> Rank:
    return Rank(*connection.execute(SELECT_RANK, participant._asdict()).one())


def list_leaderboard(connection: Connection, quiz_id: str) -> list[LeaderboardEntry]:
    rows = connection.execute(
        select(Attempt.participant_name, Submission.score)
        .join_from(Submission, Attempt)
        .where(Submission.quiz_id == quiz_id, Submission.is_best)
        .order_by(*RANK_ORDER)
        .limit(LEADERBOARD_SIZE)
    )
    return [LeaderboardEntry(rank=rank, **row._asdict()) for rank, row in enumerate(rows, start=1)]
