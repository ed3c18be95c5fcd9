"""The deadline of an attempt, on the server's clock."""

from datetime import datetime, timedelta

GRACE_PERIOD = timedelta(seconds=30)
# The time that an attempt without a time limit has to finish after its quiz is closed.
CLOSING_PERIOD = timedelta(minutes=10)
MILLISECOND = timedelta(milliseconds=1)


def calculate_remaining_ms(started_at: datetime, time_limit_min: int | None, now: datetime) -> int | None:
    if time_limit_min is None:
        return None
    return max(0, (started_at + timedelta(minutes=time_limit_min) - now) // MILLISECOND)


def calculate_lateness(
    started_at: datetime, time_limit_min: int | None, closed_at: datetime | None, now: datetime
) -> timedelta | None:
    """Return the time since the attempt's deadline if a submission at `now` is late, and otherwise None."""
    if time_limit_min is not None:
        lateness = now - started_at - timedelta(minutes=time_limit_min)
        return lateness if lateness > GRACE_PERIOD else None
    if closed_at is not None:
        lateness = now - closed_at - CLOSING_PERIOD
        return lateness if lateness > timedelta(0) else None
    return None
