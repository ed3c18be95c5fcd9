"""The question bank. Every function is scoped to one author."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID, uuid5

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Connection, delete, func, select, update
from sqlalchemy.orm import Session

from quizfern.errors import ConflictError, NotFoundError
from quizfern.models import Author, Question, Quiz, QuizQuestion
from quizfern.models.question import QuestionOrigin, StoredOption
from quizfern.models.quiz import QuizStatus
from quizfern.questions.schemas import MAX_BANK_SIZE, QuestionInput, QuestionResponse


def serialize_bank(connection: Connection, author_id: str) -> bytes:
    """Return the whole bank as QuestionList JSON, newest first. Building models would double the time."""
    field_names = list(QuestionResponse.model_fields)
    rows = connection.execute(
        select(*(Question.__table__.c[name] for name in field_names))
        .where(Question.author_id == author_id)
        .order_by(Question.created_at.desc(), Question.id)
    )
    keys = [to_camel(name) for name in field_names]
    # A generator, so that each row is released as soon as it is serialized.
    return to_json({"items": (dict(zip(keys, row, strict=True)) for row in rows)})


def get_questions(session: Session, author_id: str, question_ids: Sequence[str]) -> list[Question]:
    """Return the questions in the order of question_ids, or raise a 404 if one is not in the bank."""
    questions = session.scalars(
        select(Question).where(Question.author_id == author_id, Question.id.in_(question_ids))
    )
    questions_by_id = {question.id: question for question in questions}
    if questions_by_id.keys() != set(question_ids):
        raise NotFoundError("question")
    return [questions_by_id[question_id] for question_id in question_ids]


def save_questions(
    session: Session,
    author_id: str,
    inputs_by_id: Mapping[str, QuestionInput],
    now: datetime,
    origin: QuestionOrigin = QuestionOrigin.MANUAL,
) -> list[Question]:
    """Update each question whose id exists, and create the others with the given origin."""
    increment_bank_revision(session, author_id)
    questions = []
    for question_id, question_input in inputs_by_id.items():
        question = session.get(Question, question_id) or Question(
            id=question_id, author_id=author_id, origin=origin, created_at=now
        )
        if question.author_id != author_id:
            raise NotFoundError("question")
        apply_input(question, question_input, now)
        session.add(question)
        questions.append(question)
    bank_size = session.execute(select(func.count()).where(Question.author_id == author_id)).scalar_one()
    if bank_size > MAX_BANK_SIZE:
        raise ConflictError(
            "bank_full", f"A bank holds at most {MAX_BANK_SIZE:,} questions. Delete some first."
        )
    return questions


def delete_questions(session: Session, author_id: str, question_ids: Sequence[str]) -> int:
    """Delete the questions from the bank and from drafts, and return how many were in the bank."""
    increment_bank_revision(session, author_id)
    draft_ids = select(Quiz.id).where(Quiz.author_id == author_id, Quiz.status == QuizStatus.DRAFT)
    session.execute(
        delete(QuizQuestion).where(
            QuizQuestion.quiz_id.in_(draft_ids), QuizQuestion.question_id.in_(question_ids)
        )
    )
    deleted_ids = session.scalars(
        delete(Question)
        .where(Question.author_id == author_id, Question.id.in_(question_ids))
        .returning(Question.id)
    )
    return len(deleted_ids.all())


def increment_bank_revision(session: Session, author_id: str) -> None:
    """Change the bank's ETag. The row lock also serializes the author's simultaneous writes."""
    session.execute(update(Author).filter_by(id=author_id).values(bank_revision=Author.bank_revision + 1))


def apply_input(question: Question, question_input: QuestionInput, now: datetime) -> None:
    question.type = question_input.type
    question.stem = question_input.stem
    question.options = [
        StoredOption(id=derive_option_id(question.id, index), text=option.text, isCorrect=option.is_correct)
        for index, option in enumerate(question_input.options)
    ]
    question.accepted_answers = question_input.accepted_answers
    question.difficulty = question_input.difficulty
    question.tags = question_input.tags
    question.points = question_input.points
    question.explanation = question_input.explanation
    question.updated_at = now


def derive_option_id(question_id: str, index: int) -> str:
    """Return an id that is the same on every save and is independent of whether the option is correct."""
    return uuid5(UUID(question_id), str(index)).hex[:10]
