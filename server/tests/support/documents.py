"""Builds the PDFs, photos and model replies that generation tests use."""

import io
import json

from PIL import Image

from tests.support.api import build_question

EXIF_ORIENTATION_TAG = 0x0112
# A standard security handler whose user password is not empty.
ENCRYPTION_ENTRY = (
    f"/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <{'ab' * 32}> /U <{'cd' * 32}> >> /ID [<00> <00>]"
)


def build_text_pdf(page_texts, trailer_entry=""):
    """Return a PDF with one line of text on each page. It has no xref table, which readers rebuild."""
    page_numbers = [3 + 2 * index for index in range(len(page_texts))]
    page_references = " ".join(f"{number} 0 R" for number in page_numbers)
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        f"<< /Type /Pages /Kids [{page_references}] /Count {len(page_texts)} >>",
    ]
    resources = "<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>"
    for number, text in zip(page_numbers, page_texts, strict=True):
        content = f"BT /F1 2 Tf 10 400 Td ({text}) Tj ET"
        objects.append(
            f"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 8000 800] /Resources {resources} "
            f"/Contents {number + 1} 0 R >>"
        )
        objects.append(f"<< /Length {len(content)} >>\nstream\n{content}\nendstream")
    body = "".join(f"{number} 0 obj\n{source}\nendobj\n" for number, source in enumerate(objects, start=1))
    return f"%PDF-1.4\n{body}trailer\n<< /Root 1 0 R {trailer_entry} >>\n%%EOF".encode()


def encode_image(image, image_format, **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_scanned_pdf(page_count):
    page = Image.new("L", (300, 400), "gray")
    return encode_image(page, "PDF", save_all=True, append_images=[page] * (page_count - 1))


def build_photo(size=(400, 200), orientation=1):
    exif = Image.Exif()
    exif[EXIF_ORIENTATION_TAG] = orientation
    return encode_image(Image.new("RGB", size, "green"), "JPEG", exif=exif)


def build_items(item_count):
    return [build_question(stem=f"Question {number}?") for number in range(item_count)]


def build_completion(content, finish_reason="stop", refusal=None):
    return {
        "choices": [{"message": {"content": content, "refusal": refusal}, "finish_reason": finish_reason}]
    }


def build_reply(items):
    return build_completion(json.dumps({"questions": items}))


def request_job(author, contents=(), **overrides):
    fields = {
        "sourceType": "prompt",
        "prompt": "Photosynthesis",
        "count": 5,
        "questionTypes": ["single_choice", "true_false", "short_answer"],
        "difficulty": "hard",
    }
    # The language is passed as a part, so that the body is multipart even without files.
    parts = [("language", (None, "French")), *(("files", ("upload.bin", content)) for content in contents)]
    return author.request("POST", "/generation-jobs", data=fields | overrides, files=parts)
