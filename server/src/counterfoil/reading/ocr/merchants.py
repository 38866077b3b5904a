"""Selection of the merchant's name in a receipt's header."""

import re
from collections.abc import Sequence
from itertools import takewhile

from counterfoil.reading.ocr.layout import Line
from counterfoil.reading.ocr.text import fold_text

HEADER_LINE_COUNT = 6
MIN_CONFIDENCE = 0.8
MIN_LETTER_COUNT = 2
# A line this much taller than the first candidate is the shop's heading.
HEADING_HEIGHT_RATIO = 1.4

PRICE_PATTERN = re.compile(r"\d[.,]\d\d(?: ?\D)?$|[$£€¥] ?\d|\d ?円")
GREETING_PATTERN = re.compile(
    r"^(?:welcome to|thank you for (?:shopping|dining) (?:at|with)|willkommen bei"
    r"|bienvenue (?:chez|à)|bienvenidos? a)\b",
    re.IGNORECASE,
)
LEGAL_FORM_PATTERN = re.compile(
    r"(?:sdn\W*bhd|\b(?:bhd|s/b|enterprise|ltd|limited|plc|llc|inc|gmbh|sarl|srl|s\.[al]|b\.v))\b"
)
REGISTRATION_NUMBER_PATTERN = re.compile(r"\([^()]*\d{4}[^()]*\)?$|#\s*\d+")
BOILERPLATE_PATTERN = re.compile(
    r"receipt|invoice|welcome|thank|\b(?:copy|order|table|cashier|cash (?:bill|sales?)|date)\b"
    r"|rechnung|quittung|kassenbon|beleg|ticket|factur|willkommen|bienven"
    r"|領収|レシート|ありがとう|いらっしゃい"
    r"|\b(?:tel|fax|phone|vat|gst|reg|co(?:mpany)?\W*no)(?![a-z])|www\.|@\w+\.|\d{4}|\d:\d\d"
    r"|^no\W*\d|\d.*\b(?:street|st|road|rd|lane|avenue|ave|blvd|rue)\b"
    r"|(?:\bjalan|\bcalle|\bvia|strasse|str\.).*\d"
)


def find_merchant(lines: Sequence[Line]) -> str | None:
    """Return the header line with a legal form, or else the heading, or else the first name."""
    header = takewhile(lambda line: not PRICE_PATTERN.search(line.text), lines[:HEADER_LINE_COUNT])
    cleaned_lines = [
        Line(_clean_name(line.text), line.height)
        for line in header
        if line.confidence >= MIN_CONFIDENCE
    ]
    candidates = [line for line in cleaned_lines if _is_name(line.text)]
    if not candidates:
        return None

    for index, line in enumerate(candidates):
        if match := LEGAL_FORM_PATTERN.search(fold_text(line.text)):
            is_wrapped = match.start() == 0 and index > 0
            return f"{candidates[index - 1].text} {line.text}" if is_wrapped else line.text
    tallest = max(candidates, key=lambda line: line.height)
    is_heading = tallest.height >= HEADING_HEIGHT_RATIO * candidates[0].height
    return tallest.text if is_heading else candidates[0].text


def _clean_name(text: str) -> str:
    name = GREETING_PATTERN.sub("", text.strip(" *=-"))
    return REGISTRATION_NUMBER_PATTERN.sub("", name).strip(" ,!")


def _is_name(text: str) -> bool:
    letter_count = sum(map(str.isalpha, text))
    is_mostly_letters = letter_count >= max(MIN_LETTER_COUNT, len(text) / 2)
    return is_mostly_letters and not BOILERPLATE_PATTERN.search(fold_text(text))
