"""Drives many participants at once against a server on loopback."""

import asyncio
from dataclasses import dataclass

import aiohttp

from tests.support.api import generate_id


@dataclass(frozen=True)
class PreparedSubmission:
    path: str
    headers: dict
    body: dict


def open_session(base_url, connection_count):
    return aiohttp.ClientSession(
        base_url,
        connector=aiohttp.TCPConnector(limit=connection_count),
        raise_for_status=True,
        timeout=aiohttp.ClientTimeout(sock_read=60),
    )


def generate_response(question, generator):
    if question["type"] == "short_answer":
        return {
            "questionId": question["id"],
            "textAnswer": generator.choice(["stomata", "3/4", "don’t know"]),
        }
    return {"questionId": question["id"], "selectedOptionIds": [generator.choice(question["options"])["id"]]}


async def prepare_submission(session, share_code, generator):
    """Start an attempt on a new device, and return its submission with random answers."""
    headers = {"X-Device-Token": generate_id()}
    start = {"attemptId": generate_id(), "participantName": f"Pupil {generator.randrange(1_000_000)}"}
    async with session.post(f"/api/q/{share_code}/attempts", json=start, headers=headers) as response:
        questions = (await response.json())["questions"]
    responses = [generate_response(question, generator) for question in questions]
    return PreparedSubmission(
        f"/api/q/{share_code}/submissions", headers, {"attemptId": start["attemptId"], "responses": responses}
    )


async def prepare_submissions(base_url, share_code, participant_count, generator):
    async with open_session(base_url, connection_count=30) as session:
        return await asyncio.gather(
            *(prepare_submission(session, share_code, generator) for _ in range(participant_count))
        )


async def send_submission(session, submission):
    async with session.post(submission.path, json=submission.body, headers=submission.headers) as response:
        await response.read()


async def send_burst(base_url, submissions, on_acknowledged=lambda count: None):
    """Send all of submissions at once, each on its own connection. Return those that were acknowledged."""
    acknowledged = []

    async def send_and_record(submission):
        await send_submission(session, submission)
        acknowledged.append(submission)
        on_acknowledged(len(acknowledged))

    async with open_session(base_url, connection_count=len(submissions)) as session:
        await asyncio.gather(*map(send_and_record, submissions), return_exceptions=True)
    return acknowledged
