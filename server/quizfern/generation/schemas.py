from datetime import datetime
from typing import Annotated

from pydantic import Field

from quizfern.generation.limits import MAX_CARD_COUNT
from quizfern.models.generation_job import JobStatus, SourceType
from quizfern.models.question import Difficulty, QuestionType
from quizfern.questions.schemas import QuestionInput
from quizfern.schemas import Id, Schema
from quizfern.text import validate_optional_text, validate_required_text


class GenerationRequest(Schema):
    """The text fields of the multipart form. The uploads are in repeated `files` parts."""

    source_type: SourceType
    prompt: Annotated[str | None, validate_optional_text(max_length=20_000)] = None
    count: int = Field(ge=1, le=MAX_CARD_COUNT)
    question_types: frozenset[QuestionType] = Field(min_length=1)
    difficulty: Difficulty
    language: Annotated[str, validate_required_text(max_length=40)]


class Card(QuestionInput):
    """A generated question. Its id becomes the id of the bank question."""

    id: Id


class JobResponse(Schema):
    id: str
    source_type: SourceType
    status: JobStatus
    error: str | None
    count: int
    is_source_truncated: bool
    cards: list[Card]


class CardSelection(Schema):
    cards: list[Card] = Field(min_length=1, max_length=MAX_CARD_COUNT)


class GenerationQuota(Schema):
    is_configured: bool
    limit: int
    remaining_count: int
    next_available_at: datetime | None
