from datetime import datetime
from enum import StrEnum, auto

from pydantic import Field

from quizfern.attempts.schemas import LeaderboardEntry, Score, ScoredResponse
from quizfern.questions.schemas import QuestionSnapshot
from quizfern.schemas import Schema


class SubmissionSort(StrEnum):
    NEWEST = auto()
    SCORE = auto()
    NAME = auto()


class UncountedStatus(StrEnum):
    UNSUBMITTED = auto()
    LATE = auto()


class PageQuery(Schema):
    offset: int = Field(default=0, ge=0, le=10_000_000)
    limit: int = Field(default=50, ge=1, le=200)


class SubmissionQuery(PageQuery):
    sort: SubmissionSort = SubmissionSort.NEWEST


class UncountedAttemptQuery(PageQuery):
    status: UncountedStatus


class AttemptSummary(Schema):
    attempt_id: str
    participant_name: str
    device_no: int | None = Field(
        description="Numbers the devices that used this name, if there are several."
    )
    attempt_no: int
    started_at: datetime


class SubmissionScore(Score):
    duration_sec: int
    submitted_at: datetime


class SubmissionSummary(AttemptSummary, SubmissionScore):
    is_late: bool


class SubmissionPage(Schema):
    items: list[SubmissionSummary]
    total_count: int


class UncountedAttempt(AttemptSummary):
    late_by_sec: int | None


class UncountedAttemptPage(Schema):
    items: list[UncountedAttempt]
    total_count: int


class AttemptResult(SubmissionScore):
    scored_responses: list[ScoredResponse]


class AttemptDetail(AttemptSummary):
    is_counted: bool
    late_by_sec: int | None
    result: AttemptResult | None = Field(description="For uncounted late answers: what they would score.")


class QuestionPerformance(Schema):
    question_id: str
    stem: str
    percent_correct: float | None


class QuizResults(Schema):
    submission_count: int
    unsubmitted_count: int
    late_count: int
    max_score: int
    average_percent: float | None
    median_percent: float | None
    highest_percent: float | None
    lowest_percent: float | None
    score_distribution: list[int] = Field(
        description="Submissions in ten percent bins. The last includes 100."
    )
    questions: list[QuestionPerformance]
    leaderboard: list[LeaderboardEntry]


class AnswerCount(Schema):
    text: str
    is_correct: bool
    count: int


class QuestionStatistics(Schema):
    question: QuestionSnapshot
    submission_count: int
    skipped_count: int
    percent_correct: float | None
    answers: list[AnswerCount] = Field(description="Every option, or the ten commonest short answers.")
