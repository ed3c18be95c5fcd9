"""Creates a job from an upload, and runs it in the background."""

import asyncio
import logging
from dataclasses import dataclass
from pathlib import Path

from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import FormData, UploadFile

from quizfern.context import AppContext
from quizfern.generation import service
from quizfern.generation.cards import create_cards
from quizfern.generation.form import parse_fields
from quizfern.generation.limits import JOB_TIMEOUT
from quizfern.generation.runner import JobRunner
from quizfern.generation.schemas import GenerationRequest
from quizfern.generation.source import GenerationError
from quizfern.generation.uploads import delete_uploads, read_source, store_uploads
from quizfern.models.base import generate_id
from quizfern.models.generation_job import GenerationJob, JobStatus

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PendingJob:
    job: GenerationJob
    request: GenerationRequest
    upload_paths: list[Path]


async def create_job(context: AppContext, author_id: str, form: FormData) -> PendingJob:
    request = parse_fields(form)
    uploads = [part for part in form.getlist("files") if isinstance(part, UploadFile)]
    job_id = generate_id()
    file_key = f"{author_id}/{job_id}"
    directory = context.settings.upload_directory / file_key
    try:
        upload_paths = await store_uploads(request, uploads, directory)
        job = GenerationJob(
            id=job_id,
            author_id=author_id,
            source_type=request.source_type,
            prompt=request.prompt,
            file_key=file_key,
            count=request.count,
            created_at=context.get_time(),
        )
        await run_in_threadpool(service.insert_job, context, job)
    except BaseException:
        delete_uploads(directory)
        raise
    return PendingJob(job, request, upload_paths)


async def run_job(context: AppContext, runner: JobRunner, pending_job: PendingJob) -> None:
    job = pending_job.job
    try:
        async with asyncio.timeout(JOB_TIMEOUT.total_seconds()):
            await run_in_threadpool(service.update_job, context, job.id, status=JobStatus.RUNNING)
            outcome = await generate_outcome(context, runner, pending_job)
    except Exception as error:
        outcome = {"status": JobStatus.FAILED, "error": describe_failure(error)}
    finally:
        delete_uploads(context.settings.upload_directory / job.file_key)
    await run_in_threadpool(service.update_job, context, job.id, **outcome)


async def generate_outcome(
    context: AppContext, runner: JobRunner, pending_job: PendingJob
) -> dict[str, object]:
    """Return the column values of the finished job, or raise GenerationError."""
    request = pending_job.request
    source = await read_source(request, pending_job.upload_paths, context.settings.ai_max_source_characters)
    cards = create_cards(await runner.generate_items(request, source), request)
    if not cards:
        raise GenerationError("The AI service wrote no usable questions.")
    return {
        "status": JobStatus.DONE,
        "cards": [card.model_dump(mode="json") for card in cards],
        "is_source_truncated": source.is_truncated,
    }


def describe_failure(error: Exception) -> str:
    if isinstance(error, GenerationError):
        return str(error)
    if isinstance(error, TimeoutError):
        return "The AI service took longer than a minute. Try again, or ask for fewer questions."
    logger.error("A generation job raised an unexpected exception", exc_info=error)
    return "Something went wrong while writing your questions."
