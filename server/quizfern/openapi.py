"""Writes the API's OpenAPI document to server/openapi.json: `python -m quizfern.openapi`."""

import json

from fastapi import FastAPI

from quizfern import api
from quizfern.settings import SERVER_DIRECTORY


def write_document() -> None:
    app = FastAPI(title=api.API_TITLE, version=api.API_VERSION)
    app.include_router(api.router)
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(app.openapi(), indent=2) + "\n", newline="\n")


if __name__ == "__main__":
    write_document()
