from datetime import timedelta

import pytest

from quizfern.generation.service import update_job
from tests.support.api import read_error, run_concurrently
from tests.support.documents import build_completion, build_reply, request_job


@pytest.mark.parametrize(
    ("status", "expected_message"),
    [
        (401, "refused this server's key"),
        (429, "is busy"),
        (503, "problem of its own"),
        (400, "did not accept"),
    ],
)
def test_error_status_fails_the_job_without_the_raw_error(run_job, ai_server, status, expected_message):
    ai_server.status = status
    ai_server.body = {"error": {"message": "Incorrect key: secret-key"}}

    job = run_job()

    assert expected_message in job["error"]
    assert "secret-key" not in str(job)


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (build_completion(None, refusal="No."), "declined"),
        (build_completion("", finish_reason="content_filter"), "declined"),
        (build_completion("I like plants."), "could not be read"),
        ({"choices": []}, "could not be read"),
        (build_reply([{"stem": "No type?"}]), "no usable questions"),
    ],
)
def test_unusable_reply_fails_the_job(run_job, ai_server, body, expected_message):
    ai_server.body = body

    job = run_job()

    assert job["status"] == "failed"
    assert expected_message in job["error"]


def test_unreachable_service_fails_the_job(run_job, ai_server):
    ai_server.shutdown()
    ai_server.server_close()

    assert run_job()["error"] == "The AI service could not be reached."


def test_timeout_fails_the_job(run_job, ai_server, monkeypatch):
    monkeypatch.setattr("quizfern.generation.jobs.JOB_TIMEOUT", timedelta(milliseconds=200))
    ai_server.is_unresponsive = True

    assert "took longer than a minute" in run_job()["error"]


def test_job_that_lost_its_process_does_not_stay_running(run_job, ai_author, clock):
    job_id = run_job()["id"]
    update_job(ai_author.client.app.state.context, job_id, status="running")
    clock.advance_time(seconds=70)

    assert ai_author.get_json(f"/generation-jobs/{job_id}")["status"] == "failed"


def test_server_without_a_model_refuses_a_job(author):
    assert read_error(request_job(author)) == (409, "ai_not_configured")


def test_simultaneous_jobs_do_not_pass_the_quota(ai_author):
    responses = run_concurrently(lambda: request_job(ai_author), call_count=26)

    assert sorted(response.status_code for response in responses) == [202] * 20 + [429] * 6


def test_21st_job_says_when_the_next_is_possible(ai_author, clock):
    for _ in range(20):
        request_job(ai_author)
        clock.advance_time(minutes=10)

    assert request_job(ai_author).json()["message"].endswith("The next is possible in 20 hours 40 minutes.")
    clock.advance_time(hours=20, minutes=40)
    assert request_job(ai_author).status_code == 202
