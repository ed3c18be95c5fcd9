from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Request

from quizfern.auth.dependencies import CurrentAuthor
from quizfern.context import Context
from quizfern.errors import ConflictError
from quizfern.generation import jobs, quota, service
from quizfern.generation.form import build_openapi_request_body, open_form
from quizfern.generation.schemas import CardSelection, GenerationQuota, JobResponse
from quizfern.questions.schemas import QuestionList
from quizfern.schemas import Id

router = APIRouter(prefix="/generation-jobs", tags=["generation"])


@router.get("/quota")
def get_quota(context: Context, author: CurrentAuthor) -> GenerationQuota:
    with context.database.begin_read() as session:
        return quota.get_quota(context, session, author.id)


@router.post("", status_code=HTTPStatus.ACCEPTED, openapi_extra={"requestBody": build_openapi_request_body()})
async def create_job(
    context: Context,
    author: CurrentAuthor,
    current_quota: Annotated[GenerationQuota, Depends(get_quota)],
    request: Request,
    background_tasks: BackgroundTasks,
) -> JobResponse:
    runner = context.integrations.job_runner
    if runner is None:
        raise ConflictError("ai_not_configured", "AI generation is not set up on this server.")
    quota.enforce_quota(current_quota, context.get_time())
    async with open_form(request) as form:
        pending_job = await jobs.create_job(context, author.id, form)
    background_tasks.add_task(jobs.run_job, context, runner, pending_job)
    return JobResponse.model_validate(pending_job.job)


@router.get("/{job_id}")
def get_job(context: Context, author: CurrentAuthor, job_id: Id) -> JobResponse:
    return JobResponse.model_validate(service.get_job(context, author.id, job_id))


@router.post("/{job_id}/questions")
def save_cards(context: Context, author: CurrentAuthor, job_id: Id, body: CardSelection) -> QuestionList:
    job = service.get_job(context, author.id, job_id)
    with context.database.begin_write() as session:
        questions = service.save_cards(session, job, body.cards, context.get_time())
    return QuestionList(items=questions)
