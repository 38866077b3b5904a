"""Printed amounts, with a decimal point or comma and any grouping."""

import re
from collections.abc import Sequence
from decimal import Decimal

from babel.numbers import get_currency_precision

from counterfoil.reading.ocr.layout import Line

# An amount is not part of a longer number, a date, a time or a percentage.
START = r"(?<!\d)(?<!\d[.,/:-])"
END = r"(?!\d|[.,/:-]\d| ?[%点])"
GROUPED_DIGITS = r"\d{1,3}(?:[.,'] ?\d{3})+"
SPACE_GROUPED_DIGITS = r"\d{1,3}(?: \d{3})+"

AMOUNT_FORMS_BY_DIGIT_COUNT = {
    0: [GROUPED_DIGITS, SPACE_GROUPED_DIGITS, r"\d+"],
    2: [
        # Before a decimal point, a space more often separates a quantity from the amount.
        rf"{SPACE_GROUPED_DIGITS},\d\d",
        rf"(?:{GROUPED_DIGITS}|\d+) ?[.,] ?\d\d",
        # OCR reads a faint decimal point as a colon or a hyphen.
        r"\d+[:-]\d\d$",
    ],
    3: [rf"(?:{GROUPED_DIGITS}|\d+)[.,]\d\d\d"],
}


def detect_fraction_digit_count(lines: Sequence[Line], currency: str | None) -> int:
    """Return how many decimals the receipt prints. Some countries omit their minor unit."""
    digit_count = get_currency_precision(currency) if currency else 2
    pattern = re.compile(rf"{START}[\d.,]*\d[.,] ?\d{{{digit_count}}}{END}")
    return digit_count if any(pattern.search(line.text) for line in lines) else 0


def find_amounts(text: str, fraction_digit_count: int) -> list[Decimal]:
    """Return the unsigned amounts in `text`, from left to right."""
    forms = "|".join(AMOUNT_FORMS_BY_DIGIT_COUNT[fraction_digit_count])
    return [
        Decimal(re.sub(r"\D", "", printed_amount)).scaleb(-fraction_digit_count)
        for printed_amount in re.findall(f"{START}(?:{forms}){END}", text)
    ]
