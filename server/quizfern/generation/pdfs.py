"""Reads an uploaded PDF."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

from pypdfium2 import PdfDocument, PdfiumError, PdfPage, raw

from quizfern.generation.limits import MAX_PDF_PAGE_COUNT, MAX_RENDERED_PAGE_COUNT, MODEL_IMAGE_SIZE
from quizfern.generation.photos import encode_jpeg
from quizfern.generation.source import GenerationError, Source

# A scanned page can still have a little text, such as a page number or the scanner app's watermark.
MIN_PAGE_TEXT_LENGTH = 40


@contextmanager
def open_pdf(path: Path) -> Iterator[PdfDocument]:
    try:
        with PdfDocument(path) as document:
            yield document
    except PdfiumError as error:
        if error.err_code == raw.FPDF_ERR_PASSWORD:
            raise GenerationError("This PDF is password-protected. Use a copy without a password.") from error
        raise GenerationError("This PDF is damaged and cannot be opened.") from error


def validate_pdf(path: Path) -> None:
    with path.open("rb") as file:
        if b"%PDF-" not in file.read(1024):
            raise GenerationError("This file is not a PDF.")
    with open_pdf(path) as document:
        if len(document) > MAX_PDF_PAGE_COUNT:
            raise GenerationError(f"This PDF has {len(document):,} pages. The limit is {MAX_PDF_PAGE_COUNT}.")


def read_pdf(path: Path, max_character_count: int) -> Source:
    with open_pdf(path) as document:
        page_texts = [page.get_textpage().get_text_bounded().strip() for page in document]
        scanned_indexes = [
            index for index, text in enumerate(page_texts) if is_scanned_page(document[index], text)
        ]
        rendered_indexes = sample_evenly(scanned_indexes, MAX_RENDERED_PAGE_COUNT)
        jpeg_images = [render_page(document[index]) for index in rendered_indexes]
    page_limit = calculate_page_limit([len(text) for text in page_texts], max_character_count)
    return Source(
        text="\n\n".join(text[:page_limit] for text in page_texts if text),
        jpeg_images=jpeg_images,
        is_truncated=len(rendered_indexes) < len(scanned_indexes)
        or any(len(text) > page_limit for text in page_texts),
    )


def is_scanned_page(page: PdfPage, text: str) -> bool:
    if len(text) >= MIN_PAGE_TEXT_LENGTH:
        return False
    return not text or any(page.get_objects(filter=[raw.FPDF_PAGEOBJ_IMAGE]))


def render_page(page: PdfPage) -> bytes:
    return encode_jpeg(page.render(scale=MODEL_IMAGE_SIZE / max(page.get_size())).to_pil())


def sample_evenly(indexes: Sequence[int], max_count: int) -> list[int]:
    """Return at most max_count of indexes, evenly spaced from the first to the last."""
    if len(indexes) <= max_count:
        return list(indexes)
    return [indexes[step * (len(indexes) - 1) // (max_count - 1)] for step in range(max_count)]


def calculate_page_limit(page_lengths: Sequence[int], max_character_count: int) -> int:
    """Return the largest character limit for each page that keeps the total within max_character_count."""
    remaining_character_count = max_character_count
    for index, length in enumerate(sorted(page_lengths)):
        equal_share = remaining_character_count // (len(page_lengths) - index)
        if length > equal_share:
            return equal_share
        remaining_character_count -= length
    return max_character_count
