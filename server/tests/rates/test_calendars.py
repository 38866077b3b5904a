from datetime import date, datetime

import pytest

from counterfoil.rates.calendars import get_ecb_cutoff_date, is_ecb_date


@pytest.mark.parametrize(
    "day",
    ["2024-01-01", "2024-03-29", "2024-04-01", "2024-05-01", "2024-12-25", "2024-12-26"],
)
def test_the_ecb_does_not_publish_on_a_holiday(day):
    assert not is_ecb_date(date.fromisoformat(day))


@pytest.mark.parametrize(
    ("day", "expected"),
    [("1999-04-02", True), ("1999-12-31", False), ("2001-12-31", False), ("2002-12-31", True)],
)
def test_the_first_years_had_other_holidays(day, expected):
    assert is_ecb_date(date.fromisoformat(day)) is expected


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2024-01-10T14:59Z", "2024-01-09"),
        ("2024-01-10T15:00Z", "2024-01-10"),
        ("2024-07-10T14:00Z", "2024-07-10"),
    ],
)
def test_a_publication_is_due_at_16_in_frankfurt(now, expected):
    assert str(get_ecb_cutoff_date(datetime.fromisoformat(now))) == expected
