"""The rates of a pair over a date range, run-length encoded."""

from dataclasses import dataclass
from datetime import date
from itertools import groupby

from counterfoil.rates.calendars import iterate_dates
from counterfoil.rates.publications import EURO_START_DATE, index_publications
from counterfoil.rates.resolution import MAX_LOOKBACK, GapReason, Rate, RateResolver
from counterfoil.rates.store import load_pair_publications


@dataclass(frozen=True)
class Run:
    """Consecutive dates, both ends inclusive, that resolve to the same result."""

    start_date: date
    end_date: date
    result: Rate | GapReason


def load_series(base: str, quote: str, start_date: date, end_date: date, today: date) -> list[Run]:
    """Return runs that cover each date from `start_date` to `end_date` exactly once."""
    # A future date resolves from today's publications.
    lookback_start = max(EURO_START_DATE, min(start_date, today)) - MAX_LOOKBACK
    publications = load_pair_publications(base, quote, lookback_start, end_date)
    resolver = RateResolver(base, quote, index_publications(publications).get, today)
    runs = []
    for result, group in groupby(iterate_dates(start_date, end_date), resolver.resolve_rate):
        dates = list(group)
        runs.append(Run(dates[0], dates[-1], result))
    return runs
