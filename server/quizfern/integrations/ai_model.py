"""Generates questions with an OpenAI-compatible chat completions server."""

import logging
import re
from http import HTTPStatus

import httpx
from pydantic import BaseModel, Field
from pydantic_core import from_json

from quizfern.generation.prompt import build_messages, build_response_format
from quizfern.generation.runner import JobRunner
from quizfern.generation.schemas import GenerationRequest
from quizfern.generation.source import GenerationError, Source
from quizfern.settings import Settings

# Only connecting has its own timeout. The job's timeout limits the whole call.
HTTP_TIMEOUT = httpx.Timeout(None, connect=10)
QUESTION_LIST_PATTERN = re.compile(r'"questions"\s*:\s*(\[.*)', re.DOTALL)

logger = logging.getLogger(__name__)


class ChatMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: str | None = None


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


class ChatCompletionRunner:
    def __init__(self, settings: Settings) -> None:
        self._url = f"{str(settings.ai_base_url).rstrip('/')}/chat/completions"
        self._model = settings.ai_model
        api_key = settings.ai_api_key
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        # Loading the CA certificates blocks, so it is done once and not in the event loop.
        self._ssl_context = httpx.create_ssl_context()

    async def generate_items(self, request: GenerationRequest, source: Source) -> list[object]:
        body = {
            "model": self._model,
            "messages": build_messages(request, source),
            "response_format": build_response_format(request),
        }
        try:
            async with httpx.AsyncClient(timeout=HTTP_TIMEOUT, verify=self._ssl_context) as client:
                response = await client.post(self._url, json=body, headers=self._headers)
        except httpx.HTTPError as error:
            logger.warning("The request to AI_BASE_URL failed with %s", type(error).__name__)
            raise GenerationError("The AI service could not be reached.") from error
        if not response.is_success:
            # The body is not logged, because a provider's error can quote the API key or the source.
            logger.warning("AI_BASE_URL answered with status %d", response.status_code)
            raise GenerationError(describe_status(response.status_code))
        try:
            return parse_items(ChatCompletion.model_validate_json(response.content).choices[0])
        except ValueError as error:
            raise GenerationError("The AI service sent a reply that could not be read.") from error


def describe_status(status_code: int) -> str:
    if status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        return "The AI service refused this server's key. Tell whoever runs your Quizfern server."
    if status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return "The AI service is busy. Wait a minute, then try again."
    if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return "The AI service had a problem of its own."
    return "The AI service did not accept this request. Its model may not take images or this much text."


def parse_items(choice: ChatChoice) -> list[object]:
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise GenerationError("The AI service declined to write questions from this source.")
    # Starting at the list skips a code fence or a preamble. allow_partial ignores whatever follows the list.
    match = QUESTION_LIST_PATTERN.search(choice.message.content or "")
    if match is None:
        raise ValueError('message.content has no "questions" list')
    items: list[object] = from_json(match[1], allow_partial=True)
    # The last item of a truncated reply can be valid and still lack some of its options.
    return items[:-1] if choice.finish_reason == "length" else items


def create_job_runner(settings: Settings) -> JobRunner | None:
    return ChatCompletionRunner(settings) if settings.ai_base_url else None
