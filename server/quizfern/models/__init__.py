"""The database tables. Importing this package registers all of them on Base.metadata."""

from quizfern.models.attempt import Attempt
from quizfern.models.author import Author
from quizfern.models.base import Base
from quizfern.models.generation_job import GenerationJob
from quizfern.models.question import Question
from quizfern.models.quiz import Quiz, QuizQuestion
from quizfern.models.submission import Response, Submission

__all__ = [
    "Attempt",
    "Author",
    "Base",
    "GenerationJob",
    "Question",
    "Quiz",
    "QuizQuestion",
    "Response",
    "Submission",
]
