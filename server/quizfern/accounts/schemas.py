from datetime import datetime
from typing import Annotated

from quizfern.schemas import Schema
from quizfern.text import validate_optional_text

MAX_NAME_LENGTH = 80

AuthorName = Annotated[str | None, validate_optional_text(MAX_NAME_LENGTH)]


class ProfileUpdate(Schema):
    """An omitted field is left unchanged; a blank one is cleared."""

    name: AuthorName = None
    organization: Annotated[str | None, validate_optional_text(MAX_NAME_LENGTH)] = None


class AuthorResponse(Schema):
    id: str
    email: str | None
    name: str
    organization: str | None
    created_at: datetime
