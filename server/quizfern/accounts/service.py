"""Edits and deletes an author's account."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from quizfern.accounts.schemas import ProfileUpdate
from quizfern.auth.dependencies import DeletedAccountError
from quizfern.context import AppContext
from quizfern.generation.uploads import delete_uploads
from quizfern.models import Quiz
from quizfern.models.author import Author, SignInCode, SocialIdentity


def lock_author(session: Session, author_id: str) -> Author:
    """Return the author, locked until the transaction ends, or raise a 401 if they were just deleted."""
    author = session.get(Author, author_id, with_for_update=True)
    if author is None or author.deletion_requested_at is not None:
        raise DeletedAccountError
    return author


def update_profile(session: Session, author_id: str, profile: ProfileUpdate) -> Author:
    author = lock_author(session, author_id)
    if "name" in profile.model_fields_set:
        author.name = profile.name or ""
    if "organization" in profile.model_fields_set:
        author.organization = profile.organization
    return author


def request_deletion(context: AppContext, author_id: str) -> None:
    """Disable the author's tokens and links, and release their sign-in methods for a new account."""
    with context.database.begin_write() as session:
        author = lock_author(session, author_id)
        session.execute(delete(SignInCode).filter_by(email=author.email))
        session.execute(delete(SocialIdentity).filter_by(author_id=author_id))
        author.email = None
        author.deletion_requested_at = context.get_time()


def purge_deleted_authors(context: AppContext) -> None:
    """Remove the rows and files of every author who has requested deletion. It is safe to repeat."""
    with context.database.begin_read() as session:
        author_ids = session.scalars(select(Author.id).where(Author.deletion_requested_at.is_not(None))).all()
        quiz_ids = session.scalars(select(Quiz.id).where(Quiz.author_id.in_(author_ids))).all()
    # One transaction for each quiz, so that other authors' participants can write in between.
    for quiz_id in quiz_ids:
        with context.database.begin_write() as session:
            session.execute(delete(Quiz).filter_by(id=quiz_id))
    # The author row goes last: while it exists, a restart resumes the purge.
    for author_id in author_ids:
        delete_uploads(context.settings.upload_directory / author_id)
        with context.database.begin_write() as session:
            session.execute(delete(Author).filter_by(id=author_id))
    context.database.truncate_log()
