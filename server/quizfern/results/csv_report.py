"""The gradebook report: one CSV row for each submission."""

import csv
import io
import json
from collections.abc import Iterable, Iterator, Sequence
from datetime import tzinfo

from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import Session

from quizfern.attempts.scoring import calculate_percent
from quizfern.database import Database
from quizfern.models import Attempt, Response, Submission
from quizfern.models.question import QuestionType
from quizfern.questions.schemas import QuestionSnapshot
from quizfern.quizzes.snapshots import load_snapshots
from quizfern.results.device_numbers import AttemptRow, get_device_numbers
from quizfern.results.spreadsheet_text import escape_cell

BATCH_SIZE = 300
# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
SUBMISSION_HEADINGS = (
    "Name",
    "Attempt",
    "Best attempt",
    "Score",
    "Max score",
    "Percent",
    "Duration (s)",
    "Submitted at",
    "Late",
)
# Plain rows, because ORM objects would take a quarter of the report's time.
SELECT_RECORDS = select(
    *Attempt.__table__.c[
        "id", "participant_name", "normalized_name", "sort_name", "device_token", "attempt_no"
    ],
    *Submission.__table__.c["is_best", "score", "max_score", "duration_ms", "submitted_at", "is_late"],
    Submission.id.label("submission_id"),
).join_from(Attempt, Submission)

Cells = list[str | float]
UNANSWERED_CELLS: Cells = ["", 0]


def stream_report(database: Database, quiz_id: str, time_zone: tzinfo) -> Iterator[str]:
    """Yield the report in batches. Each batch has its own transaction, so a slow client holds none open."""
    with database.begin_read() as session:
        questions = load_snapshots(session.connection(), quiz_id)
        attempt_ids = list_attempt_ids(session, quiz_id)
    yield BYTE_ORDER_MARK + format_rows([build_header(questions)])
    for offset in range(0, len(attempt_ids), BATCH_SIZE):
        with database.begin_read() as session:
            rows = build_rows(
                session, quiz_id, attempt_ids[offset : offset + BATCH_SIZE], questions, time_zone
            )
        yield format_rows(rows)


def list_attempt_ids(session: Session, quiz_id: str) -> Sequence[str]:
    """Return the quiz's attempt ids by name, then device number, then attempt number."""
    first_start = func.min(Attempt.started_at).over(
        partition_by=[Attempt.normalized_name, Attempt.device_token]
    )
    return session.scalars(
        select(Attempt.id)
        .filter_by(quiz_id=quiz_id)
        .order_by(Attempt.sort_name, first_start, Attempt.device_token, Attempt.attempt_no)
    ).all()


def build_header(questions: Sequence[QuestionSnapshot]) -> Cells:
    cells: Cells = list(SUBMISSION_HEADINGS)
    for number, question in enumerate(questions, start=1):
        # The prefix makes the cell text, whatever the stem starts with.
        cells += [f"Q{number}: {question.stem}", f"Q{number} points"]
    return cells


def build_rows(
    session: Session,
    quiz_id: str,
    attempt_ids: Sequence[str],
    questions: Sequence[QuestionSnapshot],
    time_zone: tzinfo,
) -> list[Cells]:
    """Return a row for each of attempt_ids that has a submission, in the same order."""
    records = session.execute(SELECT_RECORDS.where(Attempt.id.in_(attempt_ids))).all()
    device_numbers = get_device_numbers(session, quiz_id, records)
    answer_cells = load_answer_cells(session, [record.submission_id for record in records], questions)
    rows_by_attempt_id = {}
    for record in records:
        cells = build_submission_cells(record, device_numbers.get(record.id), time_zone)
        rows_by_attempt_id[record.id] = cells + answer_cells[record.submission_id]
    return [rows_by_attempt_id[attempt_id] for attempt_id in attempt_ids if attempt_id in rows_by_attempt_id]


def build_submission_cells(record: AttemptRow, device_no: int | None, time_zone: tzinfo) -> Cells:
    name = f"{record.participant_name} (device {device_no})" if device_no else record.participant_name
    return [
        escape_cell(name),
        record.attempt_no,
        "Yes" if record.is_best else "No",
        record.score,
        record.max_score,
        calculate_percent(record.score, record.max_score),
        record.duration_ms / 1000,
        record.submitted_at.astimezone(time_zone).isoformat(sep=" ", timespec="seconds"),
        "Yes" if record.is_late else "No",
    ]


def load_answer_cells(
    session: Session, submission_ids: Sequence[int], questions: Sequence[QuestionSnapshot]
) -> dict[int, Cells]:
    """Return each submission's cells by its id: an answer and its points for each of questions."""
    indexes_by_question_id = {question.id: index for index, question in enumerate(questions)}
    # Most responses repeat a few answers, so the database groups them and each group is formatted once.
    # PostgreSQL cannot group by JSON.
    answer_columns = (
        Response.question_id,
        cast(Response.selected_option_ids, Text),
        Response.text_answer,
        Response.points_awarded,
    )
    groups = session.connection().execute(
        select(*answer_columns, func.aggregate_strings(cast(Response.submission_id, Text), ","))
        .where(Response.submission_id.in_(submission_ids))
        .group_by(*answer_columns)
    )
    cells_by_id = {submission_id: UNANSWERED_CELLS * len(questions) for submission_id in submission_ids}
    for question_id, option_ids_json, text_answer, points, joined_submission_ids in groups:
        index = indexes_by_question_id[question_id]
        answer = format_answer(questions[index], json.loads(option_ids_json), text_answer)
        for submission_id in map(int, joined_submission_ids.split(",")):
            cells_by_id[submission_id][2 * index : 2 * index + 2] = answer, points
    return cells_by_id


def format_answer(question: QuestionSnapshot, selected_option_ids: list[str], text_answer: str | None) -> str:
    answer = text_answer or "; ".join(
        [option.text for option in question.options if option.id in selected_option_ids]
    )
    # "True" and "False" are fixed options here, and keep their meaning as spreadsheet booleans.
    return answer if question.type is QuestionType.TRUE_FALSE else escape_cell(answer)


def format_rows(rows: Iterable[Cells]) -> str:
    output = io.StringIO()
    # All text is quoted, because some programs also split unquoted cells at semicolons and tabs.
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(rows)
    return output.getvalue()
