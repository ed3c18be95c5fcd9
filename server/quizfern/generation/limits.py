"""Limits on generation jobs and their sources."""

from datetime import timedelta

from quizfern.http.body_limit import MEGABYTE, BodyLimit

JOB_TIMEOUT = timedelta(seconds=60)
MAX_JOB_COUNT = 20
QUOTA_WINDOW = timedelta(hours=24)
MAX_CARD_COUNT = 30

MAX_PDF_SIZE = 20 * MEGABYTE
MAX_PDF_PAGE_COUNT = 50
MAX_RENDERED_PAGE_COUNT = 8

MAX_PHOTO_COUNT = 5
MAX_PHOTO_SIZE = 10 * MEGABYTE
MAX_PHOTO_MEGAPIXELS = 120
# The longer side, in pixels, of an image that is sent to the model.
MODEL_IMAGE_SIZE = 1600

UPLOAD_BODY_LIMIT = BodyLimit(
    MAX_PHOTO_COUNT * MAX_PHOTO_SIZE + MEGABYTE,
    "That upload is too large. A PDF can be up to 20 MB, and each of up to 5 photos up to 10 MB.",
)
