"""Parses the multipart form of a new job.

FastAPI's Form parameters would read the whole upload before the token, the quota or a file's size is checked.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from quizfern.errors import ApiError
from quizfern.generation.limits import MAX_PDF_SIZE, UPLOAD_BODY_LIMIT
from quizfern.generation.schemas import GenerationRequest


class SizeLimitedParser(MultiPartParser):
    """Stops reading as soon as one part is larger than any allowed file."""

    part_size = 0

    def on_part_begin(self) -> None:
        self.part_size = 0
        super().on_part_begin()

    def on_part_data(self, data: bytes, start: int, end: int) -> None:
        self.part_size += end - start
        if self.part_size > MAX_PDF_SIZE:
            raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "file_too_large", UPLOAD_BODY_LIMIT.message)
        super().on_part_data(data, start, end)


@asynccontextmanager
async def open_form(request: Request) -> AsyncIterator[FormData]:
    if not request.headers.get("Content-Type", "").startswith("multipart/form-data"):
        raise ApiError(
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE, "invalid_form", "Send the job as multipart/form-data."
        )
    try:
        form = await SizeLimitedParser(request.headers, request.stream()).parse()
    except (MultiPartException, ClientDisconnect) as error:
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_form", "The upload did not arrive whole.") from error
    try:
        yield form
    finally:
        await form.close()


def parse_fields(form: FormData) -> GenerationRequest:
    try:
        return GenerationRequest.model_validate({**form, "questionTypes": form.getlist("questionTypes")})
    except ValidationError as error:
        raise RequestValidationError(
            [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
        ) from error


def build_openapi_request_body() -> dict[str, object]:
    schema = GenerationRequest.model_json_schema(ref_template="#/components/schemas/{model}")
    del schema["$defs"]
    schema["properties"]["files"] = {"type": "array", "items": {"type": "string", "format": "binary"}}
    return {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
