"""Seeds the demo author, through the same services that requests use."""

import random
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select

from dev.demo_questions import CELL_QUESTIONS, FRACTION_QUESTIONS, PHOTOSYNTHESIS_QUESTIONS, SAFETY_QUESTIONS
from quizfern.attempts.schemas import AttemptInput, ResponseInput, SubmissionInput
from quizfern.attempts.service import start_attempt
from quizfern.attempts.submissions import accept_submission
from quizfern.clock import get_system_time
from quizfern.context import AppContext, Integrations
from quizfern.models import Author, Question, Quiz
from quizfern.models.base import generate_id
from quizfern.models.question import Difficulty
from quizfern.models.quiz import QuizStatus
from quizfern.questions.schemas import QuestionInput
from quizfern.questions.service import save_questions
from quizfern.quizzes.schemas import QuizCreation
from quizfern.quizzes.service import close_quiz, create_quiz, publish_quiz
from quizfern.settings import Settings

DEMO_EMAIL = "demo@example.com"
PARTICIPANT_NAMES = (
    "Amara O.,Jonas,Linh Trần,Mateo,Priya S.,Zoë,Kwame,Noor,Elias,Sofia,Ελένη,Hiro,Maya,Tomasz,Aisha,Ben,"
    "Chloé,Diego,Freya,Idris,Jun,Leila,Oskar,Ruby,Yusuf,Wren"
)
CORRECT_ANSWER_PROBABILITIES = {Difficulty.EASY: 0.9, Difficulty.MEDIUM: 0.75, Difficulty.HARD: 0.5}


@dataclass(frozen=True)
class DemoQuiz:
    title: str
    questions: list[QuestionInput]
    status: QuizStatus
    age: timedelta
    description: str | None = None


DEMO_QUIZZES = [
    DemoQuiz("Lab safety induction", SAFETY_QUESTIONS, QuizStatus.CLOSED, timedelta(days=21)),
    DemoQuiz("Cell structure practice test", CELL_QUESTIONS, QuizStatus.DRAFT, timedelta(days=4)),
    DemoQuiz("Fractions homework, week 3", FRACTION_QUESTIONS, QuizStatus.PUBLISHED, timedelta(days=1)),
    DemoQuiz(
        "Photosynthesis check-in",
        PHOTOSYNTHESIS_QUESTIONS,
        QuizStatus.PUBLISHED,
        timedelta(minutes=25),
        "Light, leaves and glucose: what we covered this week.",
    ),
]


class DemoSeeder:
    def __init__(self, settings: Settings, integrations: Integrations) -> None:
        self.now: datetime = get_system_time()
        self.context = AppContext(settings, integrations, clock=lambda: self.now)
        self.random = random.Random(1)

    def seed_author(self) -> None:
        with self.context.database.begin_write() as session:
            if session.scalar(select(Author).filter_by(email=DEMO_EMAIL)):
                return
            author = Author(
                email=DEMO_EMAIL, name="R. Okafor", organization="Northfield Academy", created_at=self.now
            )
            session.add(author)
        for demo_quiz in DEMO_QUIZZES:
            self.seed_quiz(author.id, demo_quiz)

    def seed_quiz(self, author_id: str, demo_quiz: DemoQuiz) -> None:
        self.now = get_system_time() - demo_quiz.age
        with self.context.database.begin_write() as session:
            inputs_by_id = {generate_id(): question for question in demo_quiz.questions}
            questions = save_questions(session, author_id, inputs_by_id, self.now)
            creation = QuizCreation(
                title=demo_quiz.title,
                description=demo_quiz.description,
                time_limit_min=15,
                max_attempts=2,
                show_answers=True,
                leaderboard_on=True,
                question_ids=list(inputs_by_id),
            )
            quiz = create_quiz(session, author_id, creation, self.now)
            if demo_quiz.status is not QuizStatus.DRAFT:
                publish_quiz(session, quiz, close_original=False, now=self.now)
        if quiz.share_code:
            for participant_name in PARTICIPANT_NAMES.split(","):
                self.seed_submission(quiz.share_code, participant_name, questions)
        if demo_quiz.status is QuizStatus.CLOSED:
            with self.context.database.begin_write() as session:
                close_quiz(session.get_one(Quiz, quiz.id), self.now + timedelta(hours=1))

    def seed_submission(self, share_code: str, participant_name: str, questions: list[Question]) -> None:
        device_token = generate_id()
        attempt = AttemptInput(attempt_id=generate_id(), participant_name=participant_name)
        start_attempt(self.context, share_code, device_token, attempt)
        responses = [self.generate_response(question) for question in questions]
        submission = SubmissionInput(attempt_id=attempt.attempt_id, responses=responses)
        submitted_at = self.now + timedelta(seconds=self.random.uniform(300, 720))
        accept_submission(self.context, share_code, device_token, submission, submitted_at)

    def generate_response(self, question: Question) -> ResponseInput:
        is_correct = self.random.random() < CORRECT_ANSWER_PROBABILITIES[question.difficulty]
        if question.accepted_answers:
            text_answer = question.accepted_answers[0] if is_correct else "not sure"
            return ResponseInput(question_id=question.id, text_answer=text_answer)
        option_ids = [option["id"] for option in question.options if option["isCorrect"] == is_correct]
        selected_ids = option_ids if is_correct else [self.random.choice(option_ids)]
        return ResponseInput(question_id=question.id, selected_option_ids=selected_ids)


def seed_demo_author(settings: Settings, integrations: Integrations) -> None:
    seeder = DemoSeeder(settings, integrations)
    seeder.seed_author()
    seeder.context.database.close()
