from http import HTTPStatus

from fastapi import APIRouter

from quizfern.accounts import service
from quizfern.accounts.schemas import AuthorResponse, ProfileUpdate
from quizfern.auth.dependencies import CurrentAuthor
from quizfern.context import Context

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
def get_account(author: CurrentAuthor) -> AuthorResponse:
    return AuthorResponse.model_validate(author)


@router.patch("")
def update_profile(context: Context, author: CurrentAuthor, body: ProfileUpdate) -> AuthorResponse:
    with context.database.begin_write() as session:
        return AuthorResponse.model_validate(service.update_profile(session, author.id, body))


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_account(context: Context, author: CurrentAuthor) -> None:
    service.request_deletion(context, author.id)
    service.purge_deleted_authors(context)
