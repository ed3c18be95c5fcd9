import base64
import io
import json

import pytest
from PIL import Image

from tests.support.documents import (
    ENCRYPTION_ENTRY,
    build_photo,
    build_scanned_pdf,
    build_text_pdf,
    encode_image,
    request_job,
)

MEGABYTE = 1024 * 1024
REFUSED_UPLOADS = {
    "A PDF can be up to 20 MB": ("pdf", lambda: [bytes(20 * MEGABYTE + 1)]),
    "has 51 pages. The limit is 50.": ("pdf", lambda: [build_text_pdf(["text"] * 51)]),
    "is password-protected": ("pdf", lambda: [build_text_pdf(["text"], ENCRYPTION_ENTRY)]),
    "is damaged": ("pdf", lambda: [b"%PDF-1.7 and nothing else"]),
    "is not a PDF": ("pdf", lambda: [build_photo()]),
    "Choose one PDF": ("pdf", list),
    "Choose 1 to 5 photos": ("photo", lambda: [build_photo()] * 6),
    "Each photo can be up to 10 MB": ("photo", lambda: [bytes(10 * MEGABYTE + 1)]),
    "Photo 2 could not be read": ("photo", lambda: [build_photo(), build_photo()[:900]]),
    "over 120 megapixels": ("photo", lambda: [encode_image(Image.new("1", (11_000, 11_000)), "PNG")]),
}


def get_messages(ai_server):
    [request] = ai_server.requests
    return [message["content"] for message in request["body"]["messages"]]


def get_source_text(ai_server):
    return json.loads(get_messages(ai_server)[1])["source"]


def get_source_images(ai_server):
    data_uris = [part["image_url"]["url"] for part in get_messages(ai_server)[1][1:]]
    return [
        Image.open(io.BytesIO(base64.b64decode(uri.removeprefix("data:image/jpeg;base64,"))))
        for uri in data_uris
    ]


def list_uploaded_files(tmp_path):
    return [path for path in (tmp_path / "uploads").rglob("*") if path.is_file()]


def test_request_names_the_model_and_carries_the_key(run_job, ai_server):
    run_job()

    [request] = ai_server.requests
    assert (request["path"], request["body"]["model"]) == ("/v1/chat/completions", "test-model")
    assert request["headers"]["Authorization"] == "Bearer secret-key"


def test_instructions_carry_the_choices_of_the_author(run_job, ai_server):
    run_job(count=7, questionTypes=["true_false"])

    instructions, _ = get_messages(ai_server)
    assert all(
        text in instructions for text in ("questions: 7", "Difficulty: hard", '"French"', "- true_false")
    )
    assert "single_choice" not in instructions


def test_prompt_is_sent_apart_from_the_instructions(run_job, ai_server):
    run_job(prompt='Leaves" and roots')

    assert get_source_text(ai_server) == 'Leaves" and roots'
    assert "Leaves" not in get_messages(ai_server)[0]


def test_text_pdf_is_sent_as_text(run_job, ai_server):
    job = run_job([build_text_pdf(["Leaves are green.", "Roots take in water."])], sourceType="pdf")

    assert get_source_text(ai_server) == "Leaves are green.\n\nRoots take in water."
    assert not job["isSourceTruncated"]


def test_character_limit_is_spread_over_all_pages(run_job, ai_server):
    job = run_job([build_text_pdf(["a" * 3000] * 49 + ["z" * 220])], sourceType="pdf")

    assert get_source_text(ai_server).split() == ["a" * 1220] * 49 + ["z" * 220]
    assert job["isSourceTruncated"]


@pytest.mark.parametrize(
    ("page_count", "expected_image_count", "is_truncated"), [(2, 2, False), (12, 8, True)]
)
def test_scanned_pdf_is_sent_as_images(run_job, ai_server, page_count, expected_image_count, is_truncated):
    job = run_job([build_scanned_pdf(page_count)], sourceType="pdf")

    assert [image.format for image in get_source_images(ai_server)] == ["JPEG"] * expected_image_count
    assert job["isSourceTruncated"] is is_truncated


def test_rotated_photo_is_sent_upright(run_job, ai_server):
    run_job([build_photo(size=(4000, 2000), orientation=6)], sourceType="photo")

    assert [image.size for image in get_source_images(ai_server)] == [(800, 1600)]


@pytest.mark.parametrize("model_status", [200, 500])
def test_uploads_are_deleted_when_the_job_ends(run_job, ai_server, tmp_path, model_status):
    ai_server.status = model_status

    run_job([build_photo()], sourceType="photo")

    assert list_uploaded_files(tmp_path) == []


@pytest.mark.parametrize("expected_message", REFUSED_UPLOADS)
def test_bad_upload_is_refused_and_leaves_nothing(ai_author, tmp_path, expected_message):
    source_type, build_contents = REFUSED_UPLOADS[expected_message]

    response = request_job(ai_author, build_contents(), sourceType=source_type)

    assert response.is_client_error
    assert expected_message in response.json()["message"]
    assert ai_author.get_json("/generation-jobs/quota")["remainingCount"] == 20
    assert list_uploaded_files(tmp_path) == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("prompt", " "), ("prompt", "a\0"), ("count", 31), ("count", "many"), ("questionTypes", [])],
    ids=repr,
)
def test_invalid_field_is_named(ai_author, field_name, value):
    assert list(request_job(ai_author, **{field_name: value}).json()["fieldErrors"]) == [field_name]
