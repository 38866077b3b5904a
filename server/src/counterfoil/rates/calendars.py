"""The dates on which the publishers issue rates."""

from calendar import monthrange
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo

from dateutil.easter import easter  # type: ignore[import-untyped]

from counterfoil.rates.publications import EURO_START_DATE

ONE_DAY = timedelta(days=1)
ECB_START_DATE = date(1999, 1, 4)
ECB_TIME_ZONE = ZoneInfo("Europe/Berlin")
ECB_PUBLICATION_TIME = time(16)
ECB_EXCEPTIONAL_CLOSING_DATES = {date(1999, 12, 31), date(2001, 12, 31)}


def iterate_dates(start_date: date, end_date: date) -> Iterator[date]:
    """Yield each date from `start_date` to `end_date`, inclusive."""
    return map(date.fromordinal, range(start_date.toordinal(), end_date.toordinal() + 1))


def list_dates_of_month(day: date) -> list[date]:
    _, day_count = monthrange(day.year, day.month)
    return list(iterate_dates(day.replace(day=1), day.replace(day=day_count)))


def list_ecb_dates(start_date: date, end_date: date) -> list[date]:
    """Return the ECB's publication dates from `start_date` to `end_date`, oldest first."""
    return [day for day in iterate_dates(start_date, end_date) if is_ecb_date(day)]


def is_ecb_date(day: date) -> bool:
    return day >= ECB_START_DATE and day.weekday() < 5 and day not in _get_closing_dates(day.year)


def get_ecb_cutoff_date(now: datetime) -> date:
    """Return the latest date whose ECB publication time has passed at `now`."""
    local_now = now.astimezone(ECB_TIME_ZONE)
    if local_now.time() >= ECB_PUBLICATION_TIME:
        return local_now.date()
    return local_now.date() - ONE_DAY


def list_months(end_date: date) -> list[date]:
    """Return the first day of each month from `EURO_START_DATE` to `end_date`, oldest first."""
    return [day for day in iterate_dates(EURO_START_DATE, end_date) if day.day == 1]


@cache
def _get_closing_dates(year: int) -> set[date]:
    """Return the holidays of the TARGET payment system, whose calendar the ECB follows."""
    closing_dates = {date(year, 1, 1), date(year, 12, 25), *ECB_EXCEPTIONAL_CLOSING_DATES}
    if year >= 2000:
        good_friday, easter_monday = easter(year) - 2 * ONE_DAY, easter(year) + ONE_DAY
        closing_dates |= {good_friday, easter_monday, date(year, 5, 1), date(year, 12, 26)}
    return closing_dates
