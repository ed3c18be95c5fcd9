"""Logs each request by its route name, so that no share code, id or query string is recorded."""

import logging
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("quizfern.access")


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("quizfern").setLevel(logging.INFO)
    # Uvicorn's access log has the full path. Without a handler, Uvicorn does not produce it.
    logging.getLogger("uvicorn.access").handlers.clear()


class AccessLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                route_name = scope["route"].name if "route" in scope else "unmatched"
                elapsed_ms = (perf_counter() - start_time) * 1000
                logger.info("%s %s %d %.0f ms", scope["method"], route_name, message["status"], elapsed_ms)
            await send(message)

        await self.app(scope, receive, send_and_log)
