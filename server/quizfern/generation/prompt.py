"""Builds the messages and the response schema of a chat completion request."""

import base64
import json

from quizfern.generation.schemas import GenerationRequest
from quizfern.generation.source import Source
from quizfern.models.generation_job import SourceType
from quizfern.templating import render_template


def build_messages(request: GenerationRequest, source: Source) -> list[dict[str, object]]:
    """Return the instructions as the system message, and the source as a separate user message."""
    instructions = render_template(
        "generation_instructions.txt",
        count=request.count,
        question_types=request.question_types,
        difficulty=request.difficulty,
        language=json.dumps(request.language, ensure_ascii=False),
        is_topic=request.source_type is SourceType.PROMPT,
    )
    source_json = json.dumps({"source": source.text}, ensure_ascii=False)
    image_parts = [build_image_part(image) for image in source.jpeg_images]
    # Some text-only servers accept only a string as content.
    content = [{"type": "text", "text": source_json}, *image_parts] if image_parts else source_json
    return [{"role": "system", "content": instructions}, {"role": "user", "content": content}]


def build_image_part(jpeg_image: bytes) -> dict[str, object]:
    data_uri = f"data:image/jpeg;base64,{base64.b64encode(jpeg_image).decode()}"
    return {"type": "image_url", "image_url": {"url": data_uri}}


def build_response_format(request: GenerationRequest) -> dict[str, object]:
    text = {"type": "string"}
    option = build_object_schema(text=text, isCorrect={"type": "boolean"})
    question = build_object_schema(
        type={"type": "string", "enum": sorted(request.question_types)},
        stem=text,
        options={"type": "array", "items": option},
        acceptedAnswers={"type": "array", "items": text},
        explanation=text,
        tags={"type": "array", "items": text},
    )
    schema = build_object_schema(questions={"type": "array", "items": question})
    return {
        "type": "json_schema",
        "json_schema": {"name": "quiz_questions", "strict": True, "schema": schema},
    }


def build_object_schema(**properties: object) -> dict[str, object]:
    """Return an object schema as strict mode needs it: every property required, and no others."""
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }
