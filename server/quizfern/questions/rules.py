"""The rules of each question type.

The app repeats them in zod for offline editing. core/questionCases.json tests both implementations.
"""

from collections.abc import Sequence

from quizfern.models.question import QuestionType
from quizfern.text import normalize_text

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 6
MAX_ACCEPTED_ANSWER_COUNT = 5
MAX_TAG_COUNT = 10
TRUE_FALSE_TEXTS = ["True", "False"]


def validate_options(question_type: QuestionType, texts: list[str], correct_count: int) -> None:
    """Raise ValueError, with a message for the author, if the options do not suit question_type."""
    if question_type is QuestionType.SHORT_ANSWER:
        if texts:
            raise ValueError("A short answer question has no options.")
        return
    if question_type is QuestionType.TRUE_FALSE and texts != TRUE_FALSE_TEXTS:
        raise ValueError("The options must be True and False.")
    if not MIN_OPTION_COUNT <= len(texts) <= MAX_OPTION_COUNT:
        raise ValueError(f"Use {MIN_OPTION_COUNT} to {MAX_OPTION_COUNT} options.")
    # Case is significant, because a question can be about it: "CO" and "Co" are different options.
    if len({normalize_text(text) for text in texts}) < len(texts):
        raise ValueError("Two options are the same.")
    if question_type is QuestionType.MULTIPLE_CHOICE:
        if correct_count == 0:
            raise ValueError("Mark at least one option as correct.")
    elif correct_count != 1:
        raise ValueError("Mark exactly one option as correct.")


def validate_accepted_answers(question_type: QuestionType, accepted_answers: Sequence[str]) -> None:
    if question_type is not QuestionType.SHORT_ANSWER:
        if accepted_answers:
            raise ValueError("Only a short answer question has accepted answers.")
    elif not 1 <= len(accepted_answers) <= MAX_ACCEPTED_ANSWER_COUNT:
        raise ValueError(f"Use 1 to {MAX_ACCEPTED_ANSWER_COUNT} accepted answers.")


def deduplicate_tags(tags: Sequence[str]) -> list[str]:
    """Return the first spelling of each tag, comparing without case."""
    if len(tags) > MAX_TAG_COUNT:
        raise ValueError(f"Use at most {MAX_TAG_COUNT} tags.")
    tags_by_key: dict[str, str] = {}
    for tag in tags:
        tags_by_key.setdefault(normalize_text(tag).lower(), tag)
    return list(tags_by_key.values())
