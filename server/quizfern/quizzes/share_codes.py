"""Share codes and the links built from them."""

import re
import secrets
import unicodedata

# No vowels, so a code spells no word, and no 0, 1 or L, which are easily misread.
ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8
CODE_PATTERN = re.compile(f"[{ALPHABET}]{{{CODE_LENGTH}}}")
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015\u2212]")


def generate_share_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def parse_share_code(text: str) -> str | None:
    """Return the share code in text, ignoring case, spaces and dashes, or None if text is not one."""
    share_code = SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text)).upper()
    return share_code if CODE_PATTERN.fullmatch(share_code) else None


def build_share_url(public_origin: str, share_code: str) -> str:
    return f"{public_origin}/q/{share_code}"
