"""Normalization of recognized text for keyword matching."""

import re
import unicodedata

LATIN_DIACRITIC_PATTERN = re.compile("[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` in lower case and without Latin diacritics."""
    decomposed_text = unicodedata.normalize("NFD", text.casefold())
    return unicodedata.normalize("NFC", LATIN_DIACRITIC_PATTERN.sub("", decomposed_text))
