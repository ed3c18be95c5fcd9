"""The limit on an author's jobs in any 24 hours."""

import math
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.orm import Session

from quizfern.context import AppContext
from quizfern.errors import ApiError
from quizfern.generation.limits import MAX_JOB_COUNT, QUOTA_WINDOW
from quizfern.generation.schemas import GenerationQuota
from quizfern.models import GenerationJob
from quizfern.text import format_count


def get_quota(context: AppContext, session: Session, author_id: str) -> GenerationQuota:
    job_times = session.scalars(
        select(GenerationJob.created_at).where(
            GenerationJob.author_id == author_id, GenerationJob.created_at > context.get_time() - QUOTA_WINDOW
        )
    ).all()
    remaining_count = max(0, MAX_JOB_COUNT - len(job_times))
    return GenerationQuota(
        is_configured=context.integrations.job_runner is not None,
        limit=MAX_JOB_COUNT,
        remaining_count=remaining_count,
        next_available_at=min(job_times) + QUOTA_WINDOW if remaining_count == 0 else None,
    )


def enforce_quota(quota: GenerationQuota, now: datetime) -> None:
    if quota.next_available_at is not None:
        wait_time = format_wait_time(quota.next_available_at - now)
        message = (
            f"You have used all {quota.limit} generations for today. The next is possible in {wait_time}."
        )
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "generation_limit_reached", message)


def format_wait_time(wait_time: timedelta) -> str:
    hours, minutes = divmod(math.ceil(wait_time / timedelta(minutes=1)), 60)
    return " ".join(
        format_count(count, unit) for count, unit in ((hours, "hour"), (minutes, "minute")) if count
    )
