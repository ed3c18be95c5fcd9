from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from quizfern.models.base import AuthorId, Base, PrimaryId


class SourceType(StrEnum):
    PROMPT = auto()
    PDF = auto()
    PHOTO = auto()


class JobStatus(StrEnum):
    PENDING = auto()
    RUNNING = auto()
    DONE = auto()
    FAILED = auto()


class GenerationJob(Base):
    __tablename__ = "generation_jobs"

    id: Mapped[PrimaryId]
    author_id: Mapped[AuthorId]
    source_type: Mapped[SourceType]
    prompt: Mapped[str | None]
    # The directory of the job's uploads, relative to UPLOAD_DIRECTORY. It is deleted when the job ends.
    file_key: Mapped[str]
    count: Mapped[int]
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.PENDING)
    error: Mapped[str | None]
    is_source_truncated: Mapped[bool] = mapped_column(default=False)
    # A list of Card. None of them is in the bank until the author saves it.
    cards: Mapped[list[dict[str, object]]] = mapped_column(JSON, default=list)
    created_at: Mapped[datetime]
