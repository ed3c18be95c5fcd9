"""A job runner that returns fixed cards about photosynthesis."""

import asyncio

from dev.demo_questions import PHOTOSYNTHESIS_QUESTIONS
from quizfern.generation.schemas import GenerationRequest
from quizfern.generation.source import Source

# Long enough to see the progress screen.
DELAY_SECONDS = 2


class FakeJobRunner:
    async def generate_items(self, request: GenerationRequest, source: Source) -> list[object]:
        await asyncio.sleep(DELAY_SECONDS)
        return [question.model_dump(by_alias=True) for question in PHOTOSYNTHESIS_QUESTIONS]
