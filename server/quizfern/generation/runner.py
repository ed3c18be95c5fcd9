"""The interface between a generation job and the AI model."""

from typing import Protocol

from quizfern.generation.schemas import GenerationRequest
from quizfern.generation.source import Source


class JobRunner(Protocol):
    async def generate_items(self, request: GenerationRequest, source: Source) -> list[object]:
        """Return the model's questions as unvalidated JSON values, or raise GenerationError."""
