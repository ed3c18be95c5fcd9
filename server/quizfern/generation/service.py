"""Stores generation jobs and saves their reviewed cards."""

from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from quizfern.accounts.service import lock_author
from quizfern.context import AppContext
from quizfern.errors import InvalidFieldError, NotFoundError
from quizfern.generation.limits import JOB_TIMEOUT
from quizfern.generation.quota import enforce_quota, get_quota
from quizfern.generation.schemas import Card
from quizfern.generation.uploads import delete_uploads
from quizfern.models import GenerationJob, Question
from quizfern.models.generation_job import JobStatus
from quizfern.models.question import QuestionOrigin
from quizfern.questions.service import save_questions

UNFINISHED_STATUSES = (JobStatus.PENDING, JobStatus.RUNNING)
# A job that is still unfinished at this age has lost its process.
MAX_UNFINISHED_AGE = JOB_TIMEOUT + timedelta(seconds=10)


def insert_job(context: AppContext, job: GenerationJob) -> None:
    with context.database.begin_write() as session:
        # The lock makes simultaneous requests count one another.
        lock_author(session, job.author_id)
        enforce_quota(get_quota(context, session, job.author_id), job.created_at)
        session.add(job)


def update_job(context: AppContext, job_id: str, **values: object) -> None:
    with context.database.begin_write() as session:
        session.execute(update(GenerationJob).filter_by(id=job_id).values(values))


def get_job(context: AppContext, author_id: str, job_id: str) -> GenerationJob:
    with context.database.begin_read() as session:
        job = session.get(GenerationJob, job_id)
    if job is None or job.author_id != author_id:
        raise NotFoundError("job")
    stale_time = context.get_time() - MAX_UNFINISHED_AGE
    if job.status in UNFINISHED_STATUSES and job.created_at <= stale_time:
        fail_interrupted_jobs(context, created_until=stale_time)
        return get_job(context, author_id, job_id)
    return job


def fail_interrupted_jobs(context: AppContext, created_until: datetime) -> None:
    with context.database.begin_write() as session:
        jobs = session.scalars(
            select(GenerationJob).where(
                GenerationJob.status.in_(UNFINISHED_STATUSES), GenerationJob.created_at <= created_until
            )
        )
        for job in jobs:
            delete_uploads(context.settings.upload_directory / job.file_key)
            job.status = JobStatus.FAILED
            job.error = "The server restarted before your questions were ready."


def save_cards(session: Session, job: GenerationJob, cards: list[Card], now: datetime) -> list[Question]:
    """Save cards to the bank under their own ids, so that a repeated call adds nothing twice."""
    cards_by_id = {card.id: card for card in cards}
    if not cards_by_id.keys() <= {card["id"] for card in job.cards}:
        raise InvalidFieldError("cards", "unknown_card", "A card does not belong to this job.")
    return save_questions(session, job.author_id, cards_by_id, now, QuestionOrigin.AI)
