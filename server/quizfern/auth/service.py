"""Signs an author in, creating the account on first use."""

from datetime import datetime
from hashlib import sha256
from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.orm import Session

from quizfern.accounts.schemas import MAX_NAME_LENGTH, AuthorResponse
from quizfern.auth.email_codes import consume_code
from quizfern.auth.schemas import CodeVerification, SessionResponse, SocialSignIn
from quizfern.auth.tokens import create_access_token
from quizfern.context import AppContext
from quizfern.errors import ApiError
from quizfern.models.author import Author, SocialIdentity


def sign_in_with_code(context: AppContext, verification: CodeVerification) -> SessionResponse:
    now = context.get_time()
    consume_code(context.database, verification.email, verification.code, now)
    with context.database.begin_write() as session:
        author = get_or_create_author(session, verification.email, now)
    return create_session(context, author)


def sign_in_with_provider(context: AppContext, sign_in: SocialSignIn) -> SessionResponse:
    provider = context.integrations.identity_providers.get(sign_in.provider)
    if provider is None:
        raise ApiError(
            HTTPStatus.BAD_REQUEST, "provider_not_configured", "This server does not offer that sign-in."
        )
    now = context.get_time()
    identity = provider.verify_token(sign_in.token, sha256(sign_in.nonce.encode()).hexdigest(), now)
    with context.database.begin_write() as session:
        author = session.scalar(
            select(Author).join(SocialIdentity).filter_by(provider=sign_in.provider, auth_id=identity.subject)
        )
        if author is None:
            author = get_or_create_author(session, identity.proven_email, now)
            author.name = author.name or (identity.name or sign_in.name or "")[:MAX_NAME_LENGTH]
            session.add(
                SocialIdentity(provider=sign_in.provider, auth_id=identity.subject, author_id=author.id)
            )
    return create_session(context, author)


def get_or_create_author(session: Session, proven_email: str | None, now: datetime) -> Author:
    author = session.scalar(select(Author).filter_by(email=proven_email)) if proven_email else None
    if author is None:
        author = Author(email=proven_email, created_at=now)
        session.add(author)
        session.flush()
    return author


def create_session(context: AppContext, author: Author) -> SessionResponse:
    return SessionResponse(
        access_token=create_access_token(author.id, context.settings.jwt_secret, context.get_time()),
        author=AuthorResponse.model_validate(author),
    )
