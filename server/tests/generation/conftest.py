import pytest

from tests.support.api import read_json
from tests.support.documents import request_job


@pytest.fixture
def run_job(ai_author):
    """Return a function that creates a job and returns it finished. TestClient waits for background tasks."""

    def create_and_get_job(contents=(), **overrides):
        job = read_json(request_job(ai_author, contents, **overrides))
        return ai_author.get_json(f"/generation-jobs/{job['id']}")

    return create_and_get_job
