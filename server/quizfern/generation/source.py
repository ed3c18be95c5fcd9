"""The material that questions are generated from."""

from dataclasses import dataclass, field


@dataclass(frozen=True)
class Source:
    text: str = ""
    jpeg_images: list[bytes] = field(default_factory=list)
    is_truncated: bool = False


class GenerationError(Exception):
    """A failure whose message is shown to the author."""
