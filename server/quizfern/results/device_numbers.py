"""Distinguishes participants who typed the same name on different devices."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, func, select
from sqlalchemy.orm import Session

from quizfern.models import Attempt

AttemptRow = Row[*tuple[Any, ...]]


def get_device_numbers(
    session: Session, quiz_id: str, attempts: Sequence[Attempt | AttemptRow]
) -> dict[str, int]:
    """Return a device number by attempt id, for each of attempts whose name was used on several devices.

    The devices that used one name are numbered from 1, in the order of their first start.
    """
    rows = session.execute(
        select(Attempt.normalized_name, Attempt.device_token)
        .where(Attempt.quiz_id == quiz_id, Attempt.sort_name.in_({attempt.sort_name for attempt in attempts}))
        .group_by(Attempt.normalized_name, Attempt.device_token)
        .order_by(func.min(Attempt.started_at), Attempt.device_token)
    )
    numbers_by_name: defaultdict[str, dict[str, int]] = defaultdict(dict)
    for name, device_token in rows:
        numbers_by_name[name][device_token] = len(numbers_by_name[name]) + 1
    return {
        attempt.id: numbers_by_name[attempt.normalized_name][attempt.device_token]
        for attempt in attempts
        if len(numbers_by_name[attempt.normalized_name]) > 1
    }
