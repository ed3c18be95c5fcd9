from typing import Annotated

from fastapi import APIRouter, Header, Query

from quizfern.attempts import service, submissions
from quizfern.attempts.schemas import (
    AttemptInput,
    AttemptTimer,
    Leaderboard,
    QuizIntro,
    StartedAttempt,
    SubmissionInput,
    SubmissionResult,
)
from quizfern.context import ClientAddress, Context
from quizfern.schemas import Id

DEVICE_TOKEN_HEADER = Header(alias="X-Device-Token", pattern=r"^[A-Za-z0-9_-]{16,64}$")
DeviceToken = Annotated[str, DEVICE_TOKEN_HEADER]

router = APIRouter(prefix="/q/{share_code}", tags=["attempts"])


@router.get("")
def get_intro(
    context: Context, share_code: str, device_token: Annotated[str | None, DEVICE_TOKEN_HEADER] = None
) -> QuizIntro:
    return service.get_intro(context, share_code, device_token)


@router.post("/attempts")
async def start_attempt(
    context: Context,
    client_address: ClientAddress,
    share_code: str,
    device_token: DeviceToken,
    body: AttemptInput,
) -> StartedAttempt:
    """Start an attempt. The same attemptId returns the same attempt, with the time that remains."""
    context.start_limiter.record_request(client_address, context.get_time())
    return await context.database.queue_write(service.start_attempt, context, share_code, device_token, body)


@router.post("/submissions")
async def create_submission(
    context: Context, share_code: str, device_token: DeviceToken, body: SubmissionInput
) -> SubmissionResult:
    """Submit an attempt. Submitting again returns the stored result, even after the deadline."""
    # Read the clock before queuing for a thread, so that server load cannot make a submission late.
    received_at = context.get_time()
    return await context.database.queue_write(
        submissions.accept_submission, context, share_code, device_token, body, received_at
    )


@router.get("/attempts/{attempt_id}")
def get_timer(context: Context, share_code: str, device_token: DeviceToken, attempt_id: Id) -> AttemptTimer:
    return service.get_timer(context, share_code, device_token, attempt_id)


@router.get("/leaderboard")
def get_leaderboard(
    context: Context,
    share_code: str,
    device_token: DeviceToken,
    attempt_id: Annotated[Id | None, Query(alias="attemptId")] = None,
) -> Leaderboard:
    return submissions.get_leaderboard(context, share_code, device_token, attempt_id)
