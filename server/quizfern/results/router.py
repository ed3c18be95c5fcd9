from functools import cache
from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote
from zoneinfo import ZoneInfo, available_timezones

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from quizfern.auth.dependencies import CurrentAuthor
from quizfern.context import Context
from quizfern.errors import InvalidFieldError
from quizfern.quizzes.queries import get_quiz
from quizfern.results import queries, schemas, service
from quizfern.results.csv_report import stream_report
from quizfern.results.question_statistics import calculate_question_statistics
from quizfern.results.statistics import calculate_results
from quizfern.schemas import Id

router = APIRouter(prefix="/quizzes/{quiz_id}", tags=["results"])

get_time_zone_names = cache(available_timezones)


@router.get("/results")
def get_results(context: Context, author: CurrentAuthor, quiz_id: Id) -> schemas.QuizResults:
    with context.database.begin_read() as session:
        quiz = get_quiz(session, author.id, quiz_id)
        return calculate_results(session, quiz.id)


@router.get("/results.csv", response_class=StreamingResponse)
def export_results(
    context: Context,
    author: CurrentAuthor,
    quiz_id: Id,
    time_zone: Annotated[str, Query(alias="timeZone")] = "UTC",
) -> StreamingResponse:
    with context.database.begin_read() as session:
        quiz = get_quiz(session, author.id, quiz_id)
    if time_zone not in get_time_zone_names():
        raise InvalidFieldError(
            "timeZone", "unknown_time_zone", "Use a time zone name such as Europe/London."
        )
    return StreamingResponse(
        stream_report(context.database, quiz.id, ZoneInfo(time_zone)),
        media_type="text/csv",
        headers={"Content-Disposition": f"attachment; filename*=UTF-8''{quote(quiz.title, safe='')}.csv"},
    )


@router.get("/results/{question_id}")
def get_question_statistics(
    context: Context, author: CurrentAuthor, quiz_id: Id, question_id: Id
) -> schemas.QuestionStatistics:
    with context.database.begin_read() as session:
        quiz = get_quiz(session, author.id, quiz_id)
        return calculate_question_statistics(session, quiz.id, question_id)


@router.get("/submissions")
def list_submissions(
    context: Context, author: CurrentAuthor, quiz_id: Id, query: Annotated[schemas.SubmissionQuery, Query()]
) -> schemas.SubmissionPage:
    with context.database.begin_read() as session:
        quiz = get_quiz(session, author.id, quiz_id)
        return queries.list_submissions(session, quiz.id, query)


@router.get("/attempts")
def list_uncounted_attempts(
    context: Context,
    author: CurrentAuthor,
    quiz_id: Id,
    query: Annotated[schemas.UncountedAttemptQuery, Query()],
) -> schemas.UncountedAttemptPage:
    with context.database.begin_read() as session:
        quiz = get_quiz(session, author.id, quiz_id)
        return queries.list_uncounted_attempts(session, quiz.id, query)


@router.get("/attempts/{attempt_id}")
def get_attempt(
    context: Context, author: CurrentAuthor, quiz_id: Id, attempt_id: Id
) -> schemas.AttemptDetail:
    with context.database.begin_read() as session:
        quiz = get_quiz(session, author.id, quiz_id)
        return queries.get_attempt_detail(session, queries.get_attempt(session, quiz.id, attempt_id))


@router.post("/attempts/{attempt_id}/accept", status_code=HTTPStatus.NO_CONTENT)
def accept_late_responses(context: Context, author: CurrentAuthor, quiz_id: Id, attempt_id: Id) -> None:
    with context.database.begin_write() as session:
        quiz = get_quiz(session, author.id, quiz_id)
        service.accept_late_responses(session, queries.get_attempt(session, quiz.id, attempt_id))


@router.delete("/attempts/{attempt_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_attempt(context: Context, author: CurrentAuthor, quiz_id: Id, attempt_id: Id) -> None:
    with context.database.begin_write() as session:
        quiz = get_quiz(session, author.id, quiz_id)
        service.delete_attempt(session, queries.get_attempt(session, quiz.id, attempt_id))
