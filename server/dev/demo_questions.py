"""The demo author's question bank. The answers are separated by "|", and "*" marks a correct option."""

from quizfern.models.question import Difficulty, QuestionType
from quizfern.questions.schemas import OptionInput, QuestionInput

SINGLE, MULTIPLE, TRUE_FALSE, SHORT = QuestionType
EASY, MEDIUM, HARD = Difficulty


def build_question(
    question_type: QuestionType,
    difficulty: Difficulty,
    tag: str,
    stem: str,
    answers: str,
    explanation: str | None = None,
) -> QuestionInput:
    texts = answers.split("|")
    options = [OptionInput(text=text.removeprefix("*"), is_correct=text.startswith("*")) for text in texts]
    return QuestionInput(
        type=question_type,
        stem=stem,
        options=[] if question_type is SHORT else options,
        accepted_answers=texts if question_type is SHORT else [],
        difficulty=difficulty,
        tags=[tag],
        points=2 if question_type is MULTIPLE else 1,
        explanation=explanation,
    )


PHOTOSYNTHESIS_QUESTIONS = [
    build_question(
        SINGLE,
        EASY,
        "plants",
        "Which gas do plants take in during photosynthesis?",
        "Oxygen|*Carbon dioxide|Nitrogen|Hydrogen",
        "Plants build glucose from the carbon in carbon dioxide.",
    ),
    build_question(
        MULTIPLE,
        MEDIUM,
        "plants",
        "Select everything a plant needs to make glucose.",
        "*Water|*Light|Soil|*Carbon dioxide",
    ),
    build_question(
        TRUE_FALSE,
        MEDIUM,
        "light",
        "Chlorophyll mostly absorbs green light.",
        "True|*False",
        "Leaves look green because they reflect green light.",
    ),
    build_question(
        SHORT, HARD, "leaves", "Name the pores that let gases in and out of a leaf.", "stomata|stoma"
    ),
    build_question(
        SINGLE,
        EASY,
        "cells",
        "Where in a plant cell does photosynthesis happen?",
        "Nucleus|Vacuole|*Chloroplast|Cell wall",
    ),
    build_question(TRUE_FALSE, EASY, "light", "Photosynthesis needs light.", "*True|False"),
    build_question(SINGLE, MEDIUM, "plants", "What do plants store spare glucose as?", "*Starch|Salt|Urea"),
    build_question(
        MULTIPLE, HARD, "plants", "Which are products of photosynthesis?", "*Glucose|Nitrogen|*Oxygen"
    ),
]

FRACTION_QUESTIONS = [
    build_question(SINGLE, EASY, "fractions", "What is 3/4 + 1/8?", "4/12|*7/8|1/2|5/8"),
    build_question(SHORT, MEDIUM, "fractions", "Write 6/8 in its simplest form.", "3/4"),
    build_question(TRUE_FALSE, EASY, "fractions", "2/3 is greater than 3/5.", "*True|False"),
    build_question(MULTIPLE, MEDIUM, "fractions", "Which of these equal one half?", "*4/8|2/5|*50%|*0.5"),
    build_question(SHORT, HARD, "fractions", "What is two thirds of 27?", "18|eighteen"),
]

SAFETY_QUESTIONS = [
    build_question(TRUE_FALSE, EASY, "lab safety", "You may drink water at your bench.", "True|*False"),
    build_question(SINGLE, EASY, "lab safety", "What color is a safety flame?", "Blue|*Yellow|Green"),
    build_question(SHORT, EASY, "lab safety", "What protects your eyes?", "goggles|safety goggles"),
]

CELL_QUESTIONS = [
    build_question(
        SINGLE,
        MEDIUM,
        "cells",
        "Which organelle releases energy from glucose?",
        "Ribosome|*Mitochondrion|Nucleus",
    ),
    build_question(TRUE_FALSE, EASY, "cells", "Animal cells have a cell wall.", "True|*False"),
    build_question(SHORT, MEDIUM, "cells", "Which part of a cell holds its DNA?", "nucleus|the nucleus"),
]
