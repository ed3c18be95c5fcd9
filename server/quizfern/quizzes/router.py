from http import HTTPStatus

from fastapi import APIRouter

from quizfern.auth.dependencies import CurrentAuthor
from quizfern.context import Context
from quizfern.models import Quiz
from quizfern.quizzes import queries, service
from quizfern.quizzes.schemas import (
    PublishOptions,
    QuizActivity,
    QuizCreation,
    QuizDetail,
    QuizInput,
    QuizList,
)
from quizfern.schemas import Id

router = APIRouter(prefix="/quizzes", tags=["quizzes"])


@router.get("")
def list_quizzes(context: Context, author: CurrentAuthor) -> QuizList:
    with context.database.begin_read() as session:
        summaries = queries.list_summaries(
            session, Quiz.author_id == author.id, context.settings.public_origin
        )
    return QuizList(items=summaries)


@router.post("", status_code=HTTPStatus.CREATED)
def create_quiz(context: Context, author: CurrentAuthor, body: QuizCreation) -> QuizDetail:
    with context.database.begin_write() as session:
        quiz = service.create_quiz(session, author.id, body, context.get_time())
        return queries.get_detail(session, quiz, context.settings.public_origin)


@router.get("/{quiz_id}")
def get_quiz(context: Context, author: CurrentAuthor, quiz_id: Id) -> QuizDetail:
    with context.database.begin_read() as session:
        quiz = queries.get_quiz(session, author.id, quiz_id)
        return queries.get_detail(session, quiz, context.settings.public_origin)


@router.put("/{quiz_id}")
def update_quiz(context: Context, author: CurrentAuthor, quiz_id: Id, body: QuizInput) -> QuizDetail:
    """Update the quiz. If anyone has started it, write to its one draft copy and return that."""
    with context.database.begin_write() as session:
        quiz = queries.get_quiz(session, author.id, quiz_id, for_update=True)
        written_quiz = service.update_quiz(session, quiz, body, context.get_time())
        return queries.get_detail(session, written_quiz, context.settings.public_origin)


@router.delete("/{quiz_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_quiz(context: Context, author: CurrentAuthor, quiz_id: Id) -> None:
    with context.database.begin_write() as session:
        service.delete_quiz(session, queries.get_quiz(session, author.id, quiz_id, for_update=True))


@router.post("/{quiz_id}/publish")
def publish_quiz(
    context: Context, author: CurrentAuthor, quiz_id: Id, body: PublishOptions | None = None
) -> QuizDetail:
    options = body or PublishOptions()
    with context.database.begin_write() as session:
        quiz = queries.get_quiz(session, author.id, quiz_id, for_update=True)
        service.publish_quiz(session, quiz, options.close_original, context.get_time())
        return queries.get_detail(session, quiz, context.settings.public_origin)


@router.post("/{quiz_id}/close")
def close_quiz(context: Context, author: CurrentAuthor, quiz_id: Id) -> QuizDetail:
    with context.database.begin_write() as session:
        quiz = queries.get_quiz(session, author.id, quiz_id, for_update=True)
        service.close_quiz(quiz, context.get_time())
        return queries.get_detail(session, quiz, context.settings.public_origin)


@router.post("/{quiz_id}/reopen")
def reopen_quiz(context: Context, author: CurrentAuthor, quiz_id: Id) -> QuizDetail:
    with context.database.begin_write() as session:
        quiz = queries.get_quiz(session, author.id, quiz_id, for_update=True)
        service.reopen_quiz(quiz, context.get_time())
        return queries.get_detail(session, quiz, context.settings.public_origin)


@router.get("/{quiz_id}/activity")
def get_quiz_activity(context: Context, author: CurrentAuthor, quiz_id: Id) -> QuizActivity:
    with context.database.begin_read() as session:
        return queries.get_activity(
            session, queries.get_quiz(session, author.id, quiz_id), context.get_time()
        )
