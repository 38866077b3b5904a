from datetime import date

import pytest

from counterfoil.reading.draft_fields import validate_fields
from tests.reading.factories import FIELDS

TODAY = date(2026, 6, 15)

INVALID_VALUES_BY_FIELD = {
    "amount": [12.5, "12,50", "£12", "1e3", "NaN", "0.00", "-1.234", "-10000000000.00", "١٢"],
    "currency": ["£", "pounds", "ABC", "XXX", ["GBP"]],
    "payee": ["  ", "x" * 121, "Shop\x00", "Shop\u202e", "\ud800", {"name": "Shop"}],
    "date": ["2026-02-30", "04/03/2026", "20260304", "0001-01-01", "2062-03-04", 20260304],
}


@pytest.mark.parametrize(
    ("name", "value"),
    [(name, value) for name, values in INVALID_VALUES_BY_FIELD.items() for value in values],
)
def test_invalid_field_becomes_none(name, value):
    assert validate_fields({**FIELDS, name: value}, TODAY) == {**FIELDS, name: None}


def test_missing_fields_become_none():
    assert validate_fields({}, TODAY) == dict.fromkeys(FIELDS)


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("-12.5", "GBP", "-12.50"),
        ("+3", "eur", "3.00"),
        ("-4200.00", "JPY", "-4200"),
        ("-1.25", "KWD", "-1.250"),
        ("-4200", None, "-4200"),
    ],
)
def test_formats_the_amount_with_the_minor_digits_of_its_currency(amount, currency, expected):
    assert validate_fields({"amount": amount, "currency": currency}, TODAY)["amount"] == expected


def test_collapses_whitespace_in_the_payee():
    assert validate_fields({"payee": " Corner\n Shop "}, TODAY)["payee"] == "Corner Shop"
