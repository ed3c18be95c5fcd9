"""Validation of text that users type. core/text.ts applies the same rules on the client."""

import unicodedata

from pydantic import AfterValidator

INVISIBLE_CATEGORIES = {"Cc", "Cf", "Me", "Mn", "Zl", "Zp", "Zs"}
# Hangul fillers and the blank Braille pattern are classed as letters or symbols but draw nothing.
BLANK_CHARACTERS = "\u115f\u1160\u2800\u3164\uffa0"


def has_visible_character(text: str) -> bool:
    return any(
        unicodedata.category(character) not in INVISIBLE_CATEGORIES and character not in BLANK_CHARACTERS
        for character in text
    )


def has_unsupported_character(text: str) -> bool:
    """Return whether text has a NUL or an unpaired surrogate, which the databases cannot store."""
    return any(character == "\0" or "\ud800" <= character <= "\udfff" for character in text)


def clean_text(text: str | None, max_length: int) -> str | None:
    """Return text trimmed, or None if it has no visible character. max_length counts code points."""
    trimmed_text = (text or "").strip()
    if len(trimmed_text) > max_length:
        raise ValueError(f"Use at most {max_length:,} characters.")
    if has_unsupported_character(trimmed_text):
        raise ValueError("Remove the unsupported character.")
    return trimmed_text if has_visible_character(trimmed_text) else None


def validate_optional_text(max_length: int) -> AfterValidator:
    return AfterValidator(lambda text: clean_text(text, max_length))


def validate_required_text(max_length: int, min_length: int = 1) -> AfterValidator:
    def validate_text(text: str) -> str:
        cleaned_text = clean_text(text, max_length)
        if cleaned_text is None:
            raise ValueError("This cannot be blank.")
        if len(cleaned_text) < min_length:
            raise ValueError(f"Use at least {min_length} characters.")
        return cleaned_text

    return AfterValidator(validate_text)


def normalize_text(text: str) -> str:
    """Return text in Unicode form NFC, with each run of white space replaced by one space."""
    return " ".join(unicodedata.normalize("NFC", text).split())


def remove_accents(text: str) -> str:
    return "".join(
        character for character in unicodedata.normalize("NFD", text) if not unicodedata.combining(character)
    )


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"
