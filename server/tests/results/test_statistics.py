import csv
import io
import math
import random
import statistics
from fractions import Fraction
from typing import NamedTuple

import pytest

from tests.support.api import build_question, build_short_answer, generate_id

POINTS = [1, 2, 3, 3, 7]
MAX_SCORE = 16


class Record(NamedTuple):
    name: str
    seconds: float
    marks: list[bool]

    @property
    def score(self):
        return sum(points for points, is_correct in zip(POINTS, self.marks, strict=True) if is_correct)


def generate_class(seed):
    generator = random.Random(seed)
    return [
        Record(
            f"Pupil {generator.randrange(20)}",
            generator.randrange(8, 20) / 4,
            [generator.random() < 0.6 for _ in POINTS],
        )
        for _ in range(30 + seed)
    ]


CLASSES = {
    "one submission": [Record("Solo", 5, [True, True, True, False, True])],
    "all tied": [Record(f"Pupil {number}", 5, [True] * 5) for number in range(6)],
    "all zero": [Record(f"Pupil {number}", 9 - number, [False] * 5) for number in range(6)],
    **{f"seed {seed}": generate_class(seed) for seed in range(3)},
}


def round_percent(fraction):
    return math.floor(fraction * 1000 + Fraction(1, 2)) / 10


def calculate_expected_figures(records):
    """Work the figures out with exact fractions. records is in order of submission."""
    fractions = [Fraction(record.score, MAX_SCORE) for record in records]
    best_scores = {}
    for record in sorted(records, key=lambda record: (-record.score, record.seconds)):
        best_scores.setdefault(record.name, record.score)
    return {
        "percents": [
            round_percent(aggregate(fractions))
            for aggregate in (statistics.mean, statistics.median, max, min)
        ],
        "bins": [sum(min(int(fraction * 10), 9) == index for fraction in fractions) for index in range(10)],
        "questions": [
            round_percent(Fraction(sum(record.marks[index] for record in records), len(records)))
            for index in range(5)
        ],
        "leaderboard": list(best_scores.items()),
    }


def extract_figures(results):
    return {
        "percents": [results[f"{name}Percent"] for name in ("average", "median", "highest", "lowest")],
        "bins": results["scoreDistribution"],
        "questions": [question["percentCorrect"] for question in results["questions"]],
        "leaderboard": [(entry["participantName"], entry["score"]) for entry in results["leaderboard"]],
    }


@pytest.fixture
def submit_class(author, submit_after):
    def submit_records(records):
        quiz = author.publish_quiz([build_question(points=points) for points in POINTS])
        device_token = generate_id()
        for record in records:
            answers = ["Right" if is_correct else "Wrong" for is_correct in record.marks]
            submit_after(quiz, record.name, record.seconds, *answers, device_token=device_token)
        return quiz

    return submit_records


@pytest.mark.parametrize("class_name", CLASSES)
def test_figures_match_an_independent_calculation(author, submit_class, class_name):
    quiz = submit_class(CLASSES[class_name])

    assert extract_figures(author.get_results(quiz)) == calculate_expected_figures(CLASSES[class_name])


def test_figures_can_be_recomputed_from_the_csv(author, submit_class):
    quiz = submit_class(generate_class(seed=7))
    rows = csv.DictReader(
        io.StringIO(author.request("GET", f"/quizzes/{quiz['id']}/results.csv").content.decode("utf-8-sig"))
    )

    records = [
        Record(
            row["Name"],
            float(row["Duration (s)"]),
            [row[f"Q{number} points"] != "0" for number in range(1, 6)],
        )
        for row in sorted(rows, key=lambda row: row["Submitted at"])
    ]

    assert calculate_expected_figures(records) == extract_figures(author.get_results(quiz))


def test_quiz_without_submissions_has_no_figures(author, quiz):
    assert extract_figures(author.get_results(quiz)) == {
        "percents": [None] * 4,
        "bins": [0] * 10,
        "questions": [None],
        "leaderboard": [],
    }


def test_unanswered_counts_as_wrong(author, quiz, submit_after):
    submit_after(quiz, "Noor", 5, "Right")
    submit_after(quiz, "Zoë", 5, None)

    assert author.get_results(quiz)["questions"][0]["percentCorrect"] == 50


def test_question_statistics_count_each_option_and_the_skips(author, quiz, submit_after):
    for answer in ("Right", "Right", [], None):
        submit_after(quiz, "Noor", 5, answer)

    question = author.get_json(f"/quizzes/{quiz['id']}/results/{quiz['questionIds'][0]}")

    assert [(answer["text"], answer["count"]) for answer in question["answers"]] == [
        ("Right", 2),
        ("Wrong", 0),
    ]
    assert question["skippedCount"] == 2


def test_question_statistics_group_equivalent_short_answers(author, submit_after):
    quiz = author.publish_quiz([build_short_answer("stomata")])
    for answer in ("veins", "Stomata", "stomata", "stomata"):
        submit_after(quiz, "Noor", 5, answer)

    question = author.get_json(f"/quizzes/{quiz['id']}/results/{quiz['questionIds'][0]}")

    assert question["answers"] == [
        {"text": "stomata", "isCorrect": True, "count": 3},
        {"text": "veins", "isCorrect": False, "count": 1},
    ]
