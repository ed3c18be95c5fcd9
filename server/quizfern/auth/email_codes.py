"""Sends and verifies one-time sign-in codes.

Hashing and SMTP are slow, so they happen between transactions and never hold the write lock.
"""

import logging
import math
import secrets
from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import make_msgid
from http import HTTPStatus

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, update

from quizfern.context import AppContext
from quizfern.database import Database
from quizfern.errors import ApiError, InvalidFieldError
from quizfern.models.author import SignInCode
from quizfern.settings import Settings
from quizfern.templating import render_template
from quizfern.text import format_count

CODE_LIFETIME_MINUTES = 10
MAX_GUESS_COUNT = 5
MAX_REQUEST_COUNT = 5
REQUEST_WINDOW = timedelta(hours=1)

logger = logging.getLogger(__name__)


class ExpiredCodeError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("code", "code_expired", "That code has expired. Ask for a new one.")


def send_code(context: AppContext, email: str) -> None:
    now = context.get_time()
    record_request(context.database, email, now)
    code = f"{secrets.randbelow(1_000_000):06}"
    code_hash = pbkdf2_sha256.hash(code)
    try:
        context.integrations.mailer.send_message(build_message(context.settings, email, code, now))
    except OSError as error:
        logger.warning("SMTP delivery failed: %r", error)
        remove_last_request(context.database, email)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "email_not_sent", "We could not send the email. Try again."
        ) from error
    expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    with context.database.begin_write() as session:
        session.execute(
            update(SignInCode)
            .filter_by(email=email)
            .values(code_hash=code_hash, expires_at=expires_at, guess_count=0)
        )


def consume_code(database: Database, email: str, code: str, now: datetime) -> None:
    """Invalidate the code of email if it matches `code`, and otherwise raise an ApiError."""
    code_hash = record_guess(database, email, now)
    if not pbkdf2_sha256.verify(code, code_hash):
        raise InvalidFieldError("code", "code_incorrect", "That code is not right. Check the latest email.")
    with database.begin_write() as session:
        sign_in_code = session.get(SignInCode, email, with_for_update=True)
        if sign_in_code is None or sign_in_code.code_hash != code_hash:
            raise ExpiredCodeError
        sign_in_code.code_hash = None


def record_request(database: Database, email: str, now: datetime) -> None:
    """Count a code request toward the hourly limit of email, or raise a 429."""
    window_start = now - REQUEST_WINDOW
    with database.begin_write() as session:
        session.execute(
            delete(SignInCode).where(SignInCode.expires_at < window_start, SignInCode.email != email)
        )
        sign_in_code = session.get(SignInCode, email, with_for_update=True) or SignInCode(
            email=email, expires_at=now, request_times=[]
        )
        recent_times = [time for time in sign_in_code.request_times if time > window_start.timestamp()]
        if len(recent_times) >= MAX_REQUEST_COUNT:
            wait_time = format_count(math.ceil((recent_times[0] - window_start.timestamp()) / 60), "minute")
            message = f"You can ask for {MAX_REQUEST_COUNT} codes an hour. Try again in {wait_time}."
            raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "code_limit_reached", message)
        sign_in_code.request_times = [*recent_times, now.timestamp()]
        # Keeps the row from being deleted as stale while the email is being sent.
        sign_in_code.expires_at = max(sign_in_code.expires_at, now)
        session.add(sign_in_code)


def remove_last_request(database: Database, email: str) -> None:
    with database.begin_write() as session:
        if sign_in_code := session.get(SignInCode, email, with_for_update=True):
            sign_in_code.request_times = sign_in_code.request_times[:-1]


def record_guess(database: Database, email: str, now: datetime) -> str:
    """Count a guess before it is checked, so simultaneous guesses cannot pass the limit. Return the hash."""
    with database.begin_write() as session:
        sign_in_code = session.get(SignInCode, email, with_for_update=True)
        if sign_in_code is None or sign_in_code.code_hash is None or now >= sign_in_code.expires_at:
            raise ExpiredCodeError
        if sign_in_code.guess_count >= MAX_GUESS_COUNT:
            message = f"That code was entered wrongly {MAX_GUESS_COUNT} times. Ask for a new one."
            raise InvalidFieldError("code", "guess_limit_reached", message)
        sign_in_code.guess_count += 1
        return sign_in_code.code_hash


def build_message(settings: Settings, email: str, code: str, now: datetime) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = email
    message["Subject"] = f"{code} is your Quizfern sign-in code"
    message["Date"] = now
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    values = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    message.set_content(render_template("sign_in_code.txt", **values))
    message.add_alternative(render_template("sign_in_code.html", **values), subtype="html")
    return message
