"""Statistics over all the submissions of a quiz."""

from collections import Counter
from collections.abc import Sequence
from statistics import median_high, median_low

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from quizfern.attempts.ranking import list_leaderboard
from quizfern.attempts.scoring import calculate_percent
from quizfern.models import Response, Submission
from quizfern.quizzes.snapshots import load_snapshots
from quizfern.results.queries import build_uncounted_condition, count_rows
from quizfern.results.schemas import QuestionPerformance, QuizResults, UncountedStatus

BIN_COUNT = 10


def calculate_results(session: Session, quiz_id: str) -> QuizResults:
    questions = load_snapshots(session.connection(), quiz_id)
    max_score = sum(question.points for question in questions)
    scores = session.scalars(select(Submission.score).filter_by(quiz_id=quiz_id)).all()
    correct_counts = count_correct_responses(session, quiz_id)
    return QuizResults(
        submission_count=len(scores),
        unsubmitted_count=count_rows(
            session, build_uncounted_condition(quiz_id, UncountedStatus.UNSUBMITTED)
        ),
        late_count=count_rows(session, build_uncounted_condition(quiz_id, UncountedStatus.LATE)),
        max_score=max_score,
        average_percent=calculate_percent(sum(scores), max_score * len(scores)) if scores else None,
        median_percent=calculate_median_percent(scores, max_score) if scores else None,
        highest_percent=calculate_percent(max(scores), max_score) if scores else None,
        lowest_percent=calculate_percent(min(scores), max_score) if scores else None,
        score_distribution=calculate_distribution(scores, max_score),
        questions=[
            QuestionPerformance(
                question_id=question.id,
                stem=question.stem,
                percent_correct=calculate_percent(correct_counts[question.id], len(scores))
                if scores
                else None,
            )
            for question in questions
        ],
        leaderboard=list_leaderboard(session.connection(), quiz_id),
    )


def count_correct_responses(session: Session, quiz_id: str) -> Counter[str]:
    """Return the number of correct responses by question id."""
    rows = session.execute(
        select(Response.question_id, func.count())
        .where(Response.quiz_id == quiz_id, Response.correct)
        .group_by(Response.question_id)
    )
    return Counter(dict(rows.all()))


def calculate_median_percent(scores: Sequence[int], max_score: int) -> float:
    # Summing the two middle scores keeps the calculation in integers, so it is rounded only once.
    return calculate_percent(median_low(scores) + median_high(scores), 2 * max_score)


def calculate_distribution(scores: Sequence[int], max_score: int) -> list[int]:
    bin_counts = [0] * BIN_COUNT
    for score, submission_count in Counter(scores).items():
        bin_index = int(calculate_percent(score, max_score)) * BIN_COUNT // 100
        bin_counts[min(bin_index, BIN_COUNT - 1)] += submission_count
    return bin_counts
