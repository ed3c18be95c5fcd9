from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response

from quizfern.auth.dependencies import CurrentAuthor
from quizfern.context import Context
from quizfern.errors import NotFoundError
from quizfern.models.base import generate_id
from quizfern.questions import service
from quizfern.questions.schemas import QuestionDeletion, QuestionInput, QuestionList, QuestionResponse
from quizfern.schemas import Id

router = APIRouter(prefix="/questions", tags=["questions"])


@router.get("", response_model=QuestionList, responses={304: {"description": "The bank is unchanged."}})
def list_questions(
    context: Context,
    author: CurrentAuthor,
    if_none_match: Annotated[str | None, Header()] = None,
) -> Response:
    etag = f'W/"{author.id}.{author.bank_revision}"'
    if if_none_match == etag:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers={"ETag": etag})
    with context.database.reader.connect() as connection:
        content = service.serialize_bank(connection, author.id)
    return Response(content, headers={"ETag": etag}, media_type="application/json")


@router.post("", status_code=HTTPStatus.CREATED)
def create_question(context: Context, author: CurrentAuthor, body: QuestionInput) -> QuestionResponse:
    return save_question(context, author, generate_id(), body)


@router.post("/delete", status_code=HTTPStatus.NO_CONTENT)
def delete_questions(context: Context, author: CurrentAuthor, body: QuestionDeletion) -> None:
    """Delete several questions. An id that is not in the bank is ignored, so a retry succeeds."""
    with context.database.begin_write() as session:
        service.delete_questions(session, author.id, body.question_ids)


@router.get("/{question_id}")
def get_question(context: Context, author: CurrentAuthor, question_id: Id) -> QuestionResponse:
    with context.database.begin_read() as session:
        [question] = service.get_questions(session, author.id, [question_id])
    return QuestionResponse.model_validate(question)


@router.put("/{question_id}")
def save_question(
    context: Context, author: CurrentAuthor, question_id: Id, body: QuestionInput
) -> QuestionResponse:
    """Update the question, or create it if the id is new, so that a queued edit can be sent twice."""
    with context.database.begin_write() as session:
        [question] = service.save_questions(session, author.id, {question_id: body}, context.get_time())
    return QuestionResponse.model_validate(question)


@router.delete("/{question_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_question(context: Context, author: CurrentAuthor, question_id: Id) -> None:
    with context.database.begin_write() as session:
        if service.delete_questions(session, author.id, [question_id]) == 0:
            raise NotFoundError("question")
