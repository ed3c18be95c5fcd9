"""Keeps users' text from being interpreted when a spreadsheet program opens a CSV file."""

import re
import unicodedata
from functools import lru_cache

# A spreadsheet can remove a leading apostrophe, so text that starts with one needs another.
SPECIAL_PREFIXES = ("=", "+", "-", "@", "'")
# A spreadsheet shows an integer of up to 11 digits exactly as typed, unless it has a leading zero.
PLAIN_INTEGER_PATTERN = re.compile(r"0|[1-9][0-9]{0,10}")
KEYWORD_PATTERN = re.compile(r"true|false|#n/a|#[a-z/0]+[!?]", re.IGNORECASE)
# The letters that can be part of a date, a time or a number: months, AM and PM, ISO 8601's T, an exponent.
VALUE_WORD_PATTERN = re.compile(
    r"jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?"
    r"|nov(ember)?|dec(ember)?|[ap]m|(?<=\d )[ap]$|(?<=\d)[et](?=[+-]?\d)",
    re.IGNORECASE,
)


# Cached because most cells of a report repeat the text of a few options.
@lru_cache(maxsize=4096)
def escape_cell(text: str) -> str:
    """Prefix text with an apostrophe if a spreadsheet would turn it into a formula or another value."""
    return f"'{text}" if needs_escape(text) else text


def needs_escape(text: str) -> bool:
    if PLAIN_INTEGER_PATTERN.fullmatch(text):
        return False
    # East Asian versions of Excel read full-width characters as their ASCII equivalents.
    ascii_text = unicodedata.normalize("NFKC", text)
    if ascii_text.startswith(SPECIAL_PREFIXES) or KEYWORD_PATTERN.fullmatch(ascii_text):
        return True
    remainder = VALUE_WORD_PATTERN.sub("", ascii_text)
    return any(map(str.isdigit, remainder)) and not any(map(str.isalpha, remainder))
