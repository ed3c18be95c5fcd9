"""Every operation in openapi.json, and a valid request for each, so that a new route is tested by default."""

import json
from typing import NamedTuple

from quizfern.settings import SERVER_DIRECTORY
from tests.support.api import Participant, build_question, build_short_answer, read_json
from tests.support.documents import request_job


class Operation(NamedTuple):
    name: str
    method: str
    path: str
    requires_author: bool
    has_body: bool


OPERATIONS = [
    Operation(
        definition["operationId"],
        method.upper(),
        path.removeprefix("/api"),
        "security" in definition,
        "requestBody" in definition,
    )
    for path, definitions in json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())["paths"].items()
    for method, definition in definitions.items()
]


class PopulatedAccount:
    """An account with one of each resource."""

    def __init__(self, author):
        quiz = author.publish_quiz([build_short_answer("stomata")])
        [question_id] = quiz["questionIds"]
        self.participant = Participant(author.client, quiz).start_attempt()
        attempt_id = self.participant.attempt_id
        job = author.get_json(f"/generation-jobs/{read_json(request_job(author))['id']}")
        self.path_values = {
            "quiz_id": quiz["id"],
            "question_id": question_id,
            "share_code": quiz["shareCode"],
            "attempt_id": attempt_id,
            "job_id": job["id"],
        }
        question = build_question(
            acceptedAnswers=[], difficulty="easy", tags=["tag"], points=1, explanation="Why."
        )
        quiz_input = {
            "title": "Plants",
            "description": "Leaves",
            "timeLimitMin": 5,
            "maxAttempts": 1,
            "shuffle": True,
            "questionIds": [question_id],
        }
        responses = [{"questionId": question_id, "selectedOptionIds": [], "textAnswer": "stomata"}]
        self.bodies = {
            "request_code": {"email": "new@example.com"},
            "verify_code": {"email": "new@example.com", "code": "123456"},
            "verify_provider_token": {
                "provider": "google",
                "token": "a.b.c",
                "nonce": "n" * 16,
                "name": "Sam",
            },
            "update_profile": {"name": "Sam", "organization": "Northfield"},
            "create_question": question,
            "save_question": question,
            "delete_questions": {"questionIds": [question_id]},
            "create_quiz": quiz_input | {"id": quiz["id"]},
            "update_quiz": quiz_input,
            "publish_quiz": {"closeOriginal": True},
            "start_attempt": {"attemptId": attempt_id, "participantName": "Sam"},
            "create_submission": {"attemptId": attempt_id, "responses": responses},
            "start_preview": {"questionIds": [question_id], "shuffle": True},
            "score_preview": {"questionIds": [question_id], "responses": responses},
            "create_job": {"sourceType": "prompt"},
            "save_cards": {"cards": job["cards"][:1]},
        }

    def get_body(self, operation):
        return self.bodies[operation.name] if operation.has_body else None

    def send_request(self, user, operation):
        path = operation.path.format(**self.path_values)
        return user.request(operation.method, path, json=self.get_body(operation), params={"status": "late"})
