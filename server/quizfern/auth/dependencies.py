"""Resolves the Bearer token of a request to its author."""

from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from quizfern.auth.tokens import read_author_id
from quizfern.context import Context
from quizfern.errors import ApiError
from quizfern.models import Author

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, "unauthorized", "Your session has ended. Sign in again.")


class DeletedAccountError(ApiError):
    """Its own code tells each of the author's devices to delete its copy of their data."""

    def __init__(self) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, "account_deleted", "This account has been deleted.")


def get_current_author(context: Context, credentials: Credentials) -> Author:
    if credentials is None:
        raise UnauthorizedError
    author_id = read_author_id(credentials.credentials, context.settings.jwt_secret, context.get_time())
    if author_id is None:
        raise UnauthorizedError
    with context.database.begin_read() as session:
        author = session.get(Author, author_id)
    if author is None or author.deletion_requested_at is not None:
        raise DeletedAccountError
    return author


CurrentAuthor = Annotated[Author, Depends(get_current_author)]
