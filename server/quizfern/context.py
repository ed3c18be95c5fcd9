"""The objects that one application instance shares among its requests."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request

from quizfern.clock import Clock
from quizfern.database import Database
from quizfern.generation.runner import JobRunner
from quizfern.integrations.identity_providers import IdentityProvider, ProviderName
from quizfern.integrations.mail import Mailer
from quizfern.quizzes.snapshots import SnapshotCache
from quizfern.rate_limiter import RateLimiter
from quizfern.settings import Settings


@dataclass(frozen=True)
class Integrations:
    """The external services, which the entry point passes in."""

    mailer: Mailer
    job_runner: JobRunner | None
    identity_providers: Mapping[ProviderName, IdentityProvider]


class AppContext:
    def __init__(self, settings: Settings, integrations: Integrations, clock: Clock) -> None:
        self.settings = settings
        self.integrations = integrations
        self.get_time = clock
        self.database = Database(settings.database_url)
        self.snapshot_cache = SnapshotCache()
        self.start_limiter = RateLimiter(
            settings.start_limit_per_minute,
            timedelta(minutes=1),
            f"This network has reached its limit of {settings.start_limit_per_minute:,} starts a minute. "
            "Try again in a moment.",
        )
        self.sign_in_limiter = RateLimiter(
            settings.sign_in_limit_per_hour,
            timedelta(hours=1),
            f"This network has reached its limit of {settings.sign_in_limit_per_hour:,} sign-in codes "
            "an hour. Try again later.",
        )


# These dependencies are async so that FastAPI does not send them to its thread pool.
async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


Context = Annotated[AppContext, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]
