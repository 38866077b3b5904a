"""Validation of a reader's output, which is untrusted."""

import re
import unicodedata
from datetime import date, timedelta
from decimal import Decimal
from typing import TypedDict

from babel.numbers import get_currency_precision, is_currency

from counterfoil.reading.reader import UnvalidatedFields

AMOUNT_PATTERN = re.compile(r"[+-]?[0-9]{1,12}(\.[0-9]{1,3})?")
DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
MAX_MINOR_UNITS = 999_999_999_999
MAX_PAYEE_LENGTH = 120
MIN_DATE = date(1990, 1, 1)
MAX_FUTURE_OFFSET = timedelta(days=366)
PLACEHOLDER_CURRENCIES = {"XXX", "XTS"}
BIDIRECTIONAL_CONTROL_PATTERN = re.compile("[\u202a-\u202e\u2066-\u2069]")


class DraftFields(TypedDict):
    amount: str | None
    currency: str | None
    payee: str | None
    date: str | None


def validate_fields(fields: UnvalidatedFields, today: date) -> DraftFields:
    """Return the four draft fields, with None for each one that is missing or invalid."""
    currency = _validate_currency(_get_string(fields, "currency"))
    return {
        "amount": _validate_amount(_get_string(fields, "amount"), currency),
        "currency": currency,
        "payee": _validate_payee(_get_string(fields, "payee")),
        "date": _validate_date(_get_string(fields, "date"), today),
    }


def _get_string(fields: UnvalidatedFields, name: str) -> str:
    value = fields.get(name)
    return " ".join(value.split()) if isinstance(value, str) else ""


def _validate_currency(text: str) -> str | None:
    code = text.upper()
    return code if is_currency(code) and code not in PLACEHOLDER_CURRENCIES else None


def _validate_amount(text: str, currency: str | None) -> str | None:
    if not AMOUNT_PATTERN.fullmatch(text):
        return None
    amount = Decimal(text)
    digit_count = get_currency_precision(currency) if currency else len(text.partition(".")[2])
    minor_units = abs(amount).scaleb(digit_count)
    if minor_units % 1 != 0 or not 0 < minor_units <= MAX_MINOR_UNITS:
        return None
    return f"{amount:.{digit_count}f}"


def _validate_payee(text: str) -> str | None:
    has_control_character = BIDIRECTIONAL_CONTROL_PATTERN.search(text) or any(
        unicodedata.category(character) in ("Cc", "Cs") for character in text
    )
    return text if 0 < len(text) <= MAX_PAYEE_LENGTH and not has_control_character else None


def _validate_date(text: str, today: date) -> str | None:
    if not DATE_PATTERN.fullmatch(text):
        return None
    try:
        parsed_date = date.fromisoformat(text)
    except ValueError:
        return None
    return text if parsed_date >= MIN_DATE and parsed_date - today <= MAX_FUTURE_OFFSET else None
