"""Changes to a quiz: its content and its status."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from quizfern.errors import ConflictError, InvalidFieldError
from quizfern.models import Attempt, Quiz, QuizQuestion
from quizfern.models.base import generate_id
from quizfern.models.quiz import QuizStatus
from quizfern.questions.schemas import QuestionSnapshot
from quizfern.questions.service import get_questions
from quizfern.quizzes.queries import get_quiz
from quizfern.quizzes.schemas import QuizCreation, QuizInput
from quizfern.quizzes.share_codes import generate_share_code


def create_quiz(session: Session, author_id: str, creation: QuizCreation, now: datetime) -> Quiz:
    if creation.id and session.get(Quiz, creation.id):
        return update_quiz(session, get_quiz(session, author_id, creation.id, for_update=True), creation, now)
    quiz = Quiz(id=creation.id or generate_id(), author_id=author_id, status=QuizStatus.DRAFT)
    write_content(session, quiz, creation, now)
    return quiz


def update_quiz(session: Session, quiz: Quiz, quiz_input: QuizInput, now: datetime) -> Quiz:
    """Write quiz_input to quiz or, if anyone has started it, to its draft copy. Return the written quiz."""
    has_attempts = session.scalar(select(exists().where(Attempt.quiz_id == quiz.id)))
    target_quiz = get_or_create_draft_copy(session, quiz) if has_attempts else quiz
    write_content(session, target_quiz, quiz_input, now)
    return target_quiz


def publish_quiz(session: Session, quiz: Quiz, close_original: bool, now: datetime) -> None:
    if quiz.status is QuizStatus.PUBLISHED:
        return
    if quiz.status is QuizStatus.CLOSED:
        raise ConflictError("quiz_closed", "This quiz is closed. Reopen it instead.")
    question_ids = session.scalars(
        select(QuizQuestion.question_id).filter_by(quiz_id=quiz.id).order_by(QuizQuestion.position)
    ).all()
    quiz.status = QuizStatus.PUBLISHED
    quiz.share_code = generate_share_code()
    quiz.published_at = quiz.updated_at = now
    write_questions(session, quiz, question_ids)
    if quiz.original_quiz_id:
        original = get_quiz(session, quiz.author_id, quiz.original_quiz_id, for_update=True)
        original.successor_quiz_id = quiz.id
        quiz.original_quiz_id = None
        if close_original:
            close_quiz(original, now)


def close_quiz(quiz: Quiz, now: datetime) -> None:
    reject_draft(quiz)
    if quiz.status is QuizStatus.PUBLISHED:
        quiz.status = QuizStatus.CLOSED
        quiz.closed_at = quiz.updated_at = now


def reopen_quiz(quiz: Quiz, now: datetime) -> None:
    reject_draft(quiz)
    if quiz.status is QuizStatus.CLOSED:
        quiz.status = QuizStatus.PUBLISHED
        quiz.closed_at = None
        quiz.updated_at = now


def delete_quiz(session: Session, quiz: Quiz) -> None:
    # Keep the chain of versions connected, so that an older link still leads to the newest version.
    session.execute(
        update(Quiz).filter_by(successor_quiz_id=quiz.id).values(successor_quiz_id=quiz.successor_quiz_id)
    )
    session.delete(quiz)


def reject_draft(quiz: Quiz) -> None:
    if quiz.status is QuizStatus.DRAFT:
        raise ConflictError("quiz_not_published", "This quiz is a draft. Publish it first.")


def get_or_create_draft_copy(session: Session, quiz: Quiz) -> Quiz:
    draft_copy = session.scalar(select(Quiz).filter_by(original_quiz_id=quiz.id).with_for_update())
    return draft_copy or Quiz(
        id=generate_id(), author_id=quiz.author_id, status=QuizStatus.DRAFT, original_quiz_id=quiz.id
    )


def write_content(session: Session, quiz: Quiz, quiz_input: QuizInput, now: datetime) -> None:
    quiz.title = quiz_input.title
    quiz.description = quiz_input.description
    quiz.time_limit_min = quiz_input.time_limit_min
    quiz.shuffle = quiz_input.shuffle
    quiz.max_attempts = quiz_input.max_attempts
    quiz.show_answers = quiz_input.show_answers
    quiz.leaderboard_on = quiz_input.leaderboard_on
    quiz.updated_at = now
    session.add(quiz)
    write_questions(session, quiz, quiz_input.question_ids)


def write_questions(session: Session, quiz: Quiz, question_ids: Sequence[str]) -> None:
    """Replace the quiz's questions, and freeze their snapshots unless the quiz is a draft."""
    is_frozen = quiz.status is not QuizStatus.DRAFT
    if is_frozen and not question_ids:
        raise InvalidFieldError("questionIds", "quiz_empty", "Add at least one question to publish.")
    questions = get_questions(session, quiz.author_id, question_ids)
    session.execute(delete(QuizQuestion).filter_by(quiz_id=quiz.id))
    for position, question in enumerate(questions):
        snapshot = QuestionSnapshot.model_validate(question).model_dump(mode="json") if is_frozen else None
        session.add(
            QuizQuestion(quiz_id=quiz.id, question_id=question.id, position=position, snapshot=snapshot)
        )
    if is_frozen:
        quiz.snapshot_revision += 1
