"""Compares typed answers, ignoring case and what a keyboard substitutes without being asked."""

import re
import unicodedata

from quizfern.text import normalize_text

EM_DASH = "\u2014"
# Soft hyphen, zero-width space, byte order mark, text direction marks and emoji variation selectors.
INVISIBLE_CHARACTERS = (
    "\u00ad\u200b\u2060\ufeff\u061c\u200e\u200f\u202a\u202b\u202c\u2066\u2067\u2068\u2069\ufe0e\ufe0f"
)
SUBSTITUTIONS = str.maketrans(
    {
        **dict.fromkeys("‘’‚‛‹›ʼ", "'"),
        **dict.fromkeys("“”„‟«»", '"'),
        **dict.fromkeys("\u2010\u2011\u2012\u2013\u2212", "-"),
        **dict.fromkeys(INVISIBLE_CHARACTERS, ""),
        "…": "...",
        # str.lower maps the Turkish capital to "i" followed by a combining dot.
        "İ": "i",
    }
)
# NFKC is applied to full-width and half-width forms only. On all text it would equate "10²" with "102".
WIDTH_VARIANT_PATTERN = re.compile("[\uff01-\uffee]+")


def normalize_answer(answer: str) -> str:
    narrowed_answer = WIDTH_VARIANT_PATTERN.sub(lambda match: unicodedata.normalize("NFKC", match[0]), answer)
    return normalize_text(narrowed_answer.translate(SUBSTITUTIONS).lower())


def is_same_answer(first_answer: str, second_answer: str) -> bool:
    first, second = normalize_answer(first_answer), normalize_answer(second_answer)
    # Keyboards substitute an em dash for two hyphens, and word processors for one.
    return any(first.replace(EM_DASH, hyphens) == second.replace(EM_DASH, hyphens) for hyphens in ("-", "--"))
