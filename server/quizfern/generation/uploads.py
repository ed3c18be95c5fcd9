"""Stores, validates and reads the files of a job.

PDFs and images are decoded in a worker process: PDFium is not thread-safe, and a process can be stopped at
a timeout, or crash on a malformed file, without affecting the server.
"""

import shutil
from collections.abc import Callable, Sequence
from contextlib import suppress
from pathlib import Path
from typing import TypeVar, TypeVarTuple

import aiofiles
import aiofiles.os
from anyio import BrokenWorkerProcess, fail_after, to_process
from starlette.datastructures import UploadFile

from quizfern.errors import InvalidFieldError
from quizfern.generation.limits import JOB_TIMEOUT, MAX_PHOTO_COUNT, MAX_PHOTO_SIZE
from quizfern.generation.pdfs import read_pdf, validate_pdf
from quizfern.generation.photos import read_photos
from quizfern.generation.schemas import GenerationRequest
from quizfern.generation.source import GenerationError, Source
from quizfern.http.body_limit import MEGABYTE
from quizfern.models.generation_job import SourceType

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


class InvalidFilesError(InvalidFieldError):
    def __init__(self, message: str) -> None:
        super().__init__("files", "invalid_files", message)


async def store_uploads(
    request: GenerationRequest, uploads: Sequence[UploadFile], directory: Path
) -> list[Path]:
    """Write uploads to directory and return their paths, or raise a 422 if they do not suit the request."""
    validate_source(request, uploads)
    paths = [directory / str(index) for index in range(len(uploads))]
    for upload, path in zip(uploads, paths, strict=True):
        await write_upload(upload, path)
    try:
        if request.source_type is SourceType.PDF:
            await run_in_process(validate_pdf, paths[0])
        elif request.source_type is SourceType.PHOTO:
            await run_in_process(read_photos, paths)
    except GenerationError as error:
        raise InvalidFilesError(str(error)) from error
    return paths


async def read_source(request: GenerationRequest, paths: Sequence[Path], max_character_count: int) -> Source:
    match request.source_type:
        case SourceType.PROMPT:
            return Source(text=request.prompt or "")
        case SourceType.PDF:
            return await run_in_process(read_pdf, paths[0], max_character_count)
        case SourceType.PHOTO:
            return await run_in_process(read_photos, paths)


def delete_uploads(directory: Path) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(directory)


def validate_source(request: GenerationRequest, uploads: Sequence[UploadFile]) -> None:
    match request.source_type:
        case SourceType.PROMPT if request.prompt is None:
            raise InvalidFieldError("prompt", "validation_failed", "Say what the questions should cover.")
        case SourceType.PROMPT if uploads:
            raise InvalidFilesError("A prompt takes no files.")
        case SourceType.PDF if len(uploads) != 1:
            raise InvalidFilesError("Choose one PDF.")
        case SourceType.PHOTO if not 1 <= len(uploads) <= MAX_PHOTO_COUNT:
            raise InvalidFilesError(f"Choose 1 to {MAX_PHOTO_COUNT} photos.")
        case SourceType.PHOTO if any((upload.size or 0) > MAX_PHOTO_SIZE for upload in uploads):
            raise InvalidFilesError(f"Each photo can be up to {MAX_PHOTO_SIZE // MEGABYTE} MB.")


async def write_upload(upload: UploadFile, path: Path) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        while chunk := await upload.read(MEGABYTE):
            await file.write(chunk)


async def run_in_process(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    try:
        with fail_after(JOB_TIMEOUT.total_seconds()):
            return await to_process.run_sync(function, *arguments, cancellable=True)
    except (BrokenWorkerProcess, TimeoutError) as error:
        raise GenerationError("This file is too complex to read. Try another copy of it.") from error
