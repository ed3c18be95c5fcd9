import asyncio
import random

from tests.support.api import Participant, build_question, read_json
from tests.support.documents import build_scanned_pdf, request_job
from tests.support.load import prepare_submissions, send_burst

PARTICIPANT_COUNT = 1000


def list_stored_attempt_ids(author, quiz):
    pages = [
        author.list_submissions(quiz, offset=offset, limit=200)
        for offset in range(0, PARTICIPANT_COUNT + 1, 200)
    ]
    return [item["attemptId"] for page in pages for item in page]


def list_attempt_ids(submissions):
    return [submission.body["attemptId"] for submission in submissions]


def test_sigkill_during_a_burst_loses_and_duplicates_nothing(running_server, author):
    quiz = author.publish_quiz([build_question()] * 20)
    submissions = asyncio.run(
        prepare_submissions(running_server.url, quiz["shareCode"], PARTICIPANT_COUNT, random.Random(1))
    )

    def kill_after_300(acknowledged_count):
        if acknowledged_count == 300:
            running_server.kill_process()

    acknowledged = asyncio.run(send_burst(running_server.url, submissions, kill_after_300))
    running_server.start_process()

    assert 300 <= len(acknowledged) < PARTICIPANT_COUNT
    assert set(list_attempt_ids(acknowledged)) <= set(list_stored_attempt_ids(author, quiz))

    asyncio.run(
        send_burst(
            running_server.url, [submission for submission in submissions if submission not in acknowledged]
        )
    )

    assert sorted(list_stored_attempt_ids(author, quiz)) == sorted(list_attempt_ids(submissions))


def test_restart_fails_a_running_job_and_deletes_its_upload(running_server, author, ai_server):
    ai_server.is_unresponsive = True
    job = read_json(request_job(author, [build_scanned_pdf(1)], sourceType="pdf"))
    assert ai_server.request_received.wait(timeout=60)

    running_server.kill_process()
    running_server.start_process()

    assert "server restarted" in author.get_json(f"/generation-jobs/{job['id']}")["error"]
    assert list((running_server.directory / "data" / "uploads" / author.id).iterdir()) == []


def test_participant_is_answered_while_a_50_page_pdf_is_processed(author, quiz, ai_server):
    ai_server.is_unresponsive = True
    job = read_json(request_job(author, [build_scanned_pdf(50)], sourceType="pdf"))

    score_during_rendering = Participant(author.client, quiz).complete_attempt("Right")["score"]
    assert ai_server.request_received.wait(timeout=60)
    score_during_model_call = Participant(author.client, quiz).complete_attempt("Right")["score"]

    assert (score_during_rendering, score_during_model_call) == (1, 1)
    assert author.get_json(f"/generation-jobs/{job['id']}")["status"] == "running"
