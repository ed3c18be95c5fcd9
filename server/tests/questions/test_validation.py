import json

import pytest
from pydantic import ValidationError

from quizfern.questions.schemas import QuestionInput
from quizfern.settings import SERVER_DIRECTORY


def expand_repeat(value):
    return value["repeat"] * value["count"] if "repeat" in value else value


TABLE = json.loads(
    (SERVER_DIRECTORY.parent / "core/questionCases.json").read_bytes(), object_hook=expand_repeat
)


def find_invalid_field(question):
    try:
        QuestionInput.model_validate(question)
    except ValidationError as error:
        return error.errors()[0]["loc"][0]
    return None


@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["name"])
def test_validation_matches_the_shared_table(case):
    assert find_invalid_field(TABLE["base"] | case["overrides"]) == case["invalidField"]
