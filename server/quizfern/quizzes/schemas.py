from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StrictBool, StrictInt

from quizfern.models.quiz import QuizStatus
from quizfern.schemas import Id, Schema
from quizfern.text import validate_optional_text, validate_required_text

MAX_QUESTION_COUNT = 200


def validate_question_ids(question_ids: list[str]) -> list[str]:
    if len(question_ids) > MAX_QUESTION_COUNT:
        raise ValueError(f"A quiz holds at most {MAX_QUESTION_COUNT} questions.")
    if len(set(question_ids)) < len(question_ids):
        raise ValueError("A question can appear only once in a quiz.")
    return question_ids


QuestionIds = Annotated[list[Id], Field(fail_fast=True), AfterValidator(validate_question_ids)]


class QuizInput(Schema):
    title: Annotated[str, validate_required_text(max_length=120)]
    description: Annotated[str | None, validate_optional_text(max_length=1000)] = None
    time_limit_min: StrictInt | None = Field(default=None, ge=1, le=240)
    shuffle: StrictBool = False
    max_attempts: StrictInt | None = Field(default=None, ge=1, le=5)
    show_answers: StrictBool = False
    leaderboard_on: StrictBool = False
    question_ids: QuestionIds = []


class QuizCreation(QuizInput):
    id: Id | None = Field(
        default=None, description="Set by a client so that its retry creates no second quiz."
    )


class PublishOptions(Schema):
    close_original: StrictBool = Field(default=False, description="For a draft copy: close its original.")


class QuizSummary(Schema):
    id: str
    title: str
    description: str | None
    status: QuizStatus
    time_limit_min: int | None
    shuffle: bool
    max_attempts: int | None
    show_answers: bool
    leaderboard_on: bool
    share_code: str | None
    share_url: str | None
    published_at: datetime | None
    updated_at: datetime
    question_count: int
    attempt_count: int
    submission_count: int
    original_quiz_id: str | None
    draft_copy_id: str | None
    successor_quiz_id: str | None


class QuizDetail(QuizSummary):
    question_ids: list[str] = Field(description="The quiz's questions that are still in the bank, in order.")
    changed_question_count: int = Field(description="Questions edited in the bank since they were frozen.")
    deleted_question_count: int = Field(description="Questions deleted from the bank since they were frozen.")


class QuizList(Schema):
    items: list[QuizSummary]


class QuizActivity(Schema):
    started_count: int
    submitted_count: int
    answering_count: int = Field(description="Attempts that are not submitted and can still be in time.")
