"""How the participants answered one question."""

from collections import Counter
from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from quizfern.attempts.scoring import calculate_percent
from quizfern.attempts.short_answers import normalize_answer
from quizfern.errors import NotFoundError
from quizfern.models import Response, Submission
from quizfern.models.question import QuestionType
from quizfern.questions.schemas import Option
from quizfern.quizzes.snapshots import load_snapshots
from quizfern.results.queries import count_rows
from quizfern.results.schemas import AnswerCount, QuestionStatistics

MAX_SHORT_ANSWER_COUNT = 10


def calculate_question_statistics(session: Session, quiz_id: str, question_id: str) -> QuestionStatistics:
    questions_by_id = {question.id: question for question in load_snapshots(session.connection(), quiz_id)}
    question = questions_by_id.get(question_id)
    if question is None:
        raise NotFoundError("question")
    submission_count = count_rows(session, Submission.quiz_id == quiz_id)
    responses = session.execute(
        select(Response.selected_option_ids, Response.text_answer, Response.correct).filter_by(
            quiz_id=quiz_id, question_id=question_id
        )
    ).all()
    if question.type is QuestionType.SHORT_ANSWER:
        answers = count_short_answers((response.text_answer, response.correct) for response in responses)
    else:
        answers = count_selections(question.options, (response.selected_option_ids for response in responses))
    correct_count = sum(response.correct for response in responses)
    return QuestionStatistics(
        question=question,
        submission_count=submission_count,
        skipped_count=submission_count - len(responses),
        percent_correct=calculate_percent(correct_count, submission_count) if submission_count else None,
        answers=answers,
    )


def count_selections(options: list[Option], selections: Iterable[list[str]]) -> list[AnswerCount]:
    counts = Counter(option_id for option_ids in selections for option_id in option_ids)
    return [
        AnswerCount(text=option.text, is_correct=option.is_correct, count=counts[option.id])
        for option in options
    ]


def count_short_answers(marked_answers: Iterable[tuple[str, bool]]) -> list[AnswerCount]:
    """Group equivalent (text, is_correct) pairs under their commonest spelling, largest group first."""
    groups: dict[tuple[str, bool], AnswerCount] = {}
    for (text, is_correct), count in Counter(marked_answers).most_common():
        key = (normalize_answer(text), is_correct)
        groups.setdefault(key, AnswerCount(text=text, is_correct=is_correct, count=0)).count += count
    return sorted(groups.values(), key=lambda group: (-group.count, group.text))[:MAX_SHORT_ANSWER_COUNT]
