import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from quizfern.results.csv_report import format_rows
from quizfern.results.spreadsheet_text import escape_cell
from tests.support.api import build_options, build_question, build_short_answer, read_error


def request_report(author, quiz, **params):
    return author.request("GET", f"/quizzes/{quiz['id']}/results.csv", params=params)


def read_rows(author, quiz, **params):
    return list(csv.reader(io.StringIO(request_report(author, quiz, **params).content.decode("utf-8-sig"))))


def test_report_has_a_row_for_each_submission(author, submit_after):
    multiple_choice = build_question(
        type="multiple_choice", stem="=Pick", options=build_options("*A", "*B"), points=2
    )
    quiz = author.publish_quiz([multiple_choice, build_short_answer("1/2", stem="Half?")])
    submit_after(quiz, "Lee, Sam", 61.5, ["A", "B"], "3/4")

    header, row = read_rows(author, quiz, timeZone="Asia/Kolkata")

    assert list(zip(header, row, strict=True)) == [
        ("Name", "Lee, Sam"),
        ("Attempt", "1"),
        ("Best attempt", "Yes"),
        ("Score", "2"),
        ("Max score", "3"),
        ("Percent", "66.7"),
        ("Duration (s)", "61.5"),
        ("Submitted at", "2027-01-08 14:31:01+05:30"),
        ("Late", "No"),
        ("Q1: =Pick", "A; B"),
        ("Q1 points", "2"),
        ("Q2: Half?", "'3/4"),
        ("Q2 points", "0"),
    ]


def test_report_starts_with_a_byte_order_mark(author, quiz):
    assert request_report(author, quiz).content.startswith(b"\xef\xbb\xbf")


def test_rows_are_ordered_by_name_and_attempt_across_batches(author, quiz, submit_after, monkeypatch):
    monkeypatch.setattr("quizfern.results.csv_report.BATCH_SIZE", 2)
    submit_after(quiz, "Zoë", 5, "Right")
    device_token = submit_after(quiz, "Sam", 5, "Wrong").device_token
    submit_after(quiz, "Sam", 5, "Right")
    submit_after(quiz, "Sam", 5, "Right", device_token=device_token)

    assert [row[:3] for row in read_rows(author, quiz)[1:]] == [
        ["Sam (device 1)", "1", "No"],
        ["Sam (device 1)", "2", "Yes"],
        ["Sam (device 2)", "1", "Yes"],
        ["Zoë", "1", "Yes"],
    ]


def test_only_accepted_late_answers_appear_and_are_marked(author, submit_after):
    quiz = author.publish_quiz(timeLimitMin=1)
    submit_after(quiz, "Noor", 200, "Right")
    author.request("POST", f"{submit_after(quiz, 'Mateo', 200, 'Right').author_attempt_path}/accept")

    assert [(row[0], row[8]) for row in read_rows(author, quiz)[1:]] == [("Mateo", "Yes")]


def test_title_stays_text_in_the_file_name_header(author):
    quiz = author.publish_quiz(title='a/"b"\r\nZoë')

    assert (
        request_report(author, quiz).headers["Content-Disposition"]
        == "attachment; filename*=UTF-8''a%2F%22b%22%0D%0AZo%C3%AB.csv"
    )


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Europe", ""])
def test_unknown_time_zone_is_refused(author, quiz, time_zone):
    assert read_error(request_report(author, quiz, timeZone=time_zone)) == (422, "unknown_time_zone")


@pytest.mark.parametrize("text", ["=1+1", "+44", "-x", "@SUM(A1)", "＝1+1", "'tis", "true", "#N/A"])
def test_formula_or_keyword_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["3/4", "1-2", "12:30", "9 am", "May 3", "2027-01-08T09:00"])
def test_date_or_time_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["007", "1e5", "50%", "$5", "(5)", "3.50", "1,000", "123456789012"])
def test_number_that_would_be_reformatted_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize(
    "text", ["Zoë", "Ελένη", "Lee, Sam", "42", "0", "H2O", "May", "3 apples", "7E", "a=b"]
)
def test_plain_text_is_not_escaped(text):
    assert escape_cell(text) == text


@given(st.text(st.characters(exclude_characters="\0", exclude_categories=["Cs"]), min_size=1))
def test_any_text_survives_as_one_cell(text):
    [[cell]] = csv.reader(io.StringIO(format_rows([[escape_cell(text)]])))

    assert cell.removeprefix("'") == text
