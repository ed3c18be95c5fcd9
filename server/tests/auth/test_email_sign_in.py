from quizfern.integrations.mail import SmtpMailer
from quizfern.models.author import SignInCode
from tests.support.api import read_error, request_code, run_concurrently, sign_in, verify_code

EMAIL = "teacher@example.com"


def receive_code(client, mailer):
    request_code(client, EMAIL)
    return mailer.get_last_code()


def derive_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_first_sign_in_creates_an_empty_account(author):
    assert author.get_json("/quizzes") == author.get_json("/questions") == {"items": []}


def test_email_is_trimmed_and_case_insensitive(client, mailer, author):
    assert sign_in(client, mailer, " Teacher@Example.COM ").id == author.id


def test_message_has_the_code_in_a_plain_and_an_html_part(client, mailer):
    code = receive_code(client, mailer)

    parts = mailer.messages[0].iter_parts()

    assert [part.get_content_type() for part in parts if code in part.get_content()] == [
        "text/plain",
        "text/html",
    ]


def test_code_is_stored_as_a_hash(client, mailer):
    receive_code(client, mailer)

    with client.app.state.context.database.begin_read() as session:
        assert session.get(SignInCode, EMAIL).code_hash.startswith("$pbkdf2-sha256$")


def test_response_does_not_reveal_whether_the_account_exists(client, author):
    responses = [request_code(client, email) for email in (EMAIL, "nobody@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_wrong_code_is_refused(client, mailer):
    wrong_code = derive_wrong_code(receive_code(client, mailer))

    assert read_error(verify_code(client, EMAIL, wrong_code)) == (422, "code_incorrect")


def test_code_expires_after_10_minutes(client, mailer, clock):
    code = receive_code(client, mailer)
    clock.advance_time(minutes=10)

    assert read_error(verify_code(client, EMAIL, code)) == (422, "code_expired")


def test_code_works_once_under_simultaneous_requests(client, mailer):
    code = receive_code(client, mailer)

    responses = run_concurrently(lambda: verify_code(client, EMAIL, code), call_count=4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_sixth_guess_fails_with_the_right_code_even_after_a_restart(client, create_client, mailer):
    code = receive_code(client, mailer)
    for _ in range(5):
        verify_code(client, EMAIL, derive_wrong_code(code))

    assert read_error(verify_code(create_client(), EMAIL, code)) == (422, "guess_limit_reached")


def test_simultaneous_guesses_do_not_pass_the_limit(client, mailer):
    wrong_code = derive_wrong_code(receive_code(client, mailer))

    responses = run_concurrently(lambda: verify_code(client, EMAIL, wrong_code), call_count=15)

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 5


def test_simultaneous_requests_send_five_codes_an_hour(client, mailer):
    request_code(client, EMAIL)

    run_concurrently(lambda: request_code(client, EMAIL), call_count=12)

    assert len(mailer.messages) == 5


def test_code_limit_says_when_it_ends(client, clock):
    for _ in range(5):
        request_code(client, EMAIL)
    clock.advance_time(minutes=45)

    assert (
        request_code(client, EMAIL).json()["message"]
        == "You can ask for 5 codes an hour. Try again in 15 minutes."
    )
    clock.advance_time(minutes=15)
    assert request_code(client, EMAIL).status_code == 204


def test_codes_for_one_client_address_are_limited(create_client):
    client = create_client(sign_in_limit_per_hour=2)

    statuses = [request_code(client, f"teacher{number}@example.com").status_code for number in range(3)]

    assert statuses == [204, 204, 429]


def test_smtp_failure_is_reported_and_uses_no_quota(create_client, create_settings, smtp_server):
    # The default security is STARTTLS, which smtp_server does not offer.
    client = create_client(mailer=SmtpMailer(create_settings(smtp_port=smtp_server.port)))

    errors = [read_error(request_code(client, EMAIL)) for _ in range(6)]

    assert errors == [(503, "email_not_sent")] * 6
    assert smtp_server.inbox.messages == []
