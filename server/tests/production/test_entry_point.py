import pytest

from tests.support.api import Participant, build_question, build_short_answer


def read_exit_message(server):
    server.spawn_process()
    assert server.process.wait(timeout=60) != 0
    return server.log_path.read_text()


def test_core_path_completes_without_the_dev_package(author):
    quiz = author.publish_quiz([build_question()] * 4)
    author.client.get(quiz["shareUrl"]).raise_for_status()

    Participant(author.client, quiz).complete_attempt("Right", "Right", "Right", "Wrong")

    assert [(item["participantName"], item["percent"]) for item in author.list_submissions(quiz)] == [
        ("Mateo", 75)
    ]


def test_log_has_no_code_token_or_answer(running_server, smtp_server, author):
    quiz = author.publish_quiz([build_short_answer("stomata")])
    participant = Participant(author.client, quiz)
    participant.complete_attempt("stomata")
    secrets = [
        smtp_server.inbox.get_last_code(),
        author.headers["Authorization"][-20:],
        quiz["shareCode"],
        participant.device_token,
        "stomata",
    ]

    log = running_server.log_path.read_text()

    assert "POST create_submission 200" in log
    assert [secret for secret in secrets if secret in log] == []


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_statuses"), [("127.0.0.1", [204, 204]), ("127.0.0.2", [204, 429])]
)
def test_forwarded_address_is_taken_only_from_a_trusted_proxy(
    stopped_server, trusted_proxies, expected_statuses
):
    stopped_server.environment |= {"FORWARDED_ALLOW_IPS": trusted_proxies, "SIGN_IN_LIMIT_PER_HOUR": "1"}
    stopped_server.run_migrations()
    stopped_server.start_process()

    responses = [
        stopped_server.client.post(
            "/api/auth/email/request", json={"email": "a@example.com"}, headers={"X-Forwarded-For": address}
        )
        for address in ("127.0.0.8", "127.0.0.9")
    ]

    assert [response.status_code for response in responses] == expected_statuses


def test_missing_setting_is_named(stopped_server):
    del stopped_server.environment["MAIL_FROM"]

    assert "MAIL_FROM: Field required" in read_exit_message(stopped_server)


def test_missing_migrations_are_reported(stopped_server):
    assert "Run `alembic upgrade head`" in read_exit_message(stopped_server)


def test_missing_page_build_is_reported(stopped_server):
    stopped_server.run_migrations()
    del stopped_server.environment["WEB_BUILD_DIRECTORY"]

    assert "Run `npm run build:web`" in read_exit_message(stopped_server)
