"""Reads uploaded photos."""

import io
import warnings
from collections.abc import Sequence
from pathlib import Path

from PIL import Image, ImageOps

from quizfern.generation.limits import MAX_PHOTO_MEGAPIXELS, MODEL_IMAGE_SIZE
from quizfern.generation.source import GenerationError, Source

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
Image.MAX_IMAGE_PIXELS = MAX_PHOTO_MEGAPIXELS * 1_000_000


def read_photos(paths: Sequence[Path]) -> Source:
    return Source(jpeg_images=[convert_photo(path, number) for number, path in enumerate(paths, start=1)])


def convert_photo(path: Path, photo_number: int) -> bytes:
    """Return the photo as an upright JPEG of at most MODEL_IMAGE_SIZE, without its metadata."""
    try:
        with (
            warnings.catch_warnings(action="error", category=Image.DecompressionBombWarning),
            Image.open(path, formats=ACCEPTED_FORMATS) as image,
        ):
            image.thumbnail((MODEL_IMAGE_SIZE, MODEL_IMAGE_SIZE))
            return encode_jpeg(ImageOps.exif_transpose(image))
    except (Image.DecompressionBombWarning, Image.DecompressionBombError) as error:
        raise GenerationError(f"Photo {photo_number} is over {MAX_PHOTO_MEGAPIXELS} megapixels.") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise GenerationError(
            f"Photo {photo_number} could not be read. Use a JPEG, PNG or WebP image."
        ) from error


def encode_jpeg(image: Image.Image) -> bytes:
    # JPEG has no transparency. Without a white background, black text on a clear one would disappear.
    opaque_image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    output = io.BytesIO()
    opaque_image.convert("RGB").save(output, "JPEG", quality=85)
    return output.getvalue()
