"""The health check."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from quizfern.context import Context
from quizfern.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(context: Context) -> HealthResponse:
    with context.database.begin_read() as session:
        session.execute(select(1))
    return HealthResponse(status="ok")
