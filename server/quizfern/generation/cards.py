"""Turns the model's untrusted output into valid cards."""

import random
from collections.abc import Iterable

from pydantic import ValidationError

from quizfern.generation.schemas import Card, GenerationRequest
from quizfern.models.base import generate_id
from quizfern.models.question import QuestionType
from quizfern.questions.schemas import OptionInput
from quizfern.schemas import Schema
from quizfern.text import normalize_text


class GeneratedItem(Schema):
    """The shape that the prompt asks for. Models write null, or nothing, for an unused field."""

    type: QuestionType
    stem: str
    options: list[OptionInput] | None = None
    accepted_answers: list[str] | None = None
    explanation: str | None = None
    tags: list[str] | None = None


def create_cards(items: Iterable[object], request: GenerationRequest) -> list[Card]:
    """Return at most request.count cards, dropping items that are malformed, repeated or of another type."""
    cards_by_stem: dict[str, Card] = {}
    for item in items:
        try:
            card = create_card(GeneratedItem.model_validate(item), request)
        except ValidationError:
            continue
        if card.type in request.question_types:
            cards_by_stem.setdefault(normalize_text(card.stem).casefold(), card)
    return list(cards_by_stem.values())[: request.count]


def create_card(item: GeneratedItem, request: GenerationRequest) -> Card:
    is_short_answer = item.type is QuestionType.SHORT_ANSWER
    return Card(
        id=generate_id(),
        type=item.type,
        stem=item.stem,
        options=[] if is_short_answer else order_options(item.type, item.options or []),
        accepted_answers=(item.accepted_answers or []) if is_short_answer else [],
        difficulty=request.difficulty,
        tags=item.tags or [],
        explanation=item.explanation,
    )


def order_options(question_type: QuestionType, options: list[OptionInput]) -> list[OptionInput]:
    if question_type is QuestionType.TRUE_FALSE:
        fixed_options = [
            OptionInput(text=option.text.title(), is_correct=option.is_correct) for option in options
        ]
        return sorted(fixed_options, key=lambda option: option.text != "True")
    # Models tend to put the right answer first.
    return random.sample(options, len(options))
