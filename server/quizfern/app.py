"""Assembles the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from quizfern import api
from quizfern.accounts.service import purge_deleted_authors
from quizfern.clock import Clock, get_system_time
from quizfern.context import AppContext, Integrations
from quizfern.generation.limits import UPLOAD_BODY_LIMIT
from quizfern.generation.service import fail_interrupted_jobs
from quizfern.http.access_log import AccessLogMiddleware
from quizfern.http.body_limit import BodyLimitMiddleware
from quizfern.http.error_handlers import register_error_handlers
from quizfern.http.security_headers import SecurityHeadersMiddleware
from quizfern.pages.app_links import router as app_links_router
from quizfern.pages.router import router as pages_router
from quizfern.pages.web_build import get_web_build
from quizfern.settings import Settings

GC_ALLOCATION_THRESHOLD = 50_000


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    # Finish what the previous process left incomplete.
    purge_deleted_authors(context)
    fail_interrupted_jobs(context, created_until=context.get_time())
    # Compress the page's files now, and not during the first request.
    get_web_build(context.settings.web_build_directory)
    # By default, garbage collection takes a third of the time of a large response.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    yield
    gc.unfreeze()
    context.database.close()


def create_app(settings: Settings, integrations: Integrations, clock: Clock = get_system_time) -> FastAPI:
    app = FastAPI(title=api.API_TITLE, version=api.API_VERSION, openapi_url=None, lifespan=manage_lifespan)
    app.state.context = AppContext(settings, integrations, clock)
    register_error_handlers(app)
    app.include_router(pages_router)
    app.include_router(api.router)
    app.include_router(app_links_router)

    app.add_middleware(BodyLimitMiddleware, limits_by_path={"/api/generation-jobs": UPLOAD_BODY_LIMIT})
    app.add_middleware(GZipMiddleware, compresslevel=2)
    app.add_middleware(SecurityHeadersMiddleware, is_https=settings.public_url.scheme == "https")
    app.add_middleware(AccessLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["ETag"],
        )
    return app
