"""Selects the rate of a currency pair for a date and decides whether it is final."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Context, Decimal
from enum import StrEnum

from counterfoil.rates.calendars import list_ecb_dates
from counterfoil.rates.pegs import get_pegged_rate
from counterfoil.rates.publications import EURO_START_DATE, Publication, PublicationKey, Source

MAX_LOOKBACK = timedelta(days=7)
MAX_LOOKAHEAD = timedelta(days=7)
PUBLISHERS_BY_PRIORITY = (Source.ECB, Source.INFOREURO)
RATE_CONTEXT = Context(prec=12, rounding=ROUND_HALF_UP)


@dataclass(frozen=True)
class Rate:
    date: date
    value: Decimal
    source: Source
    is_final: bool


class GapReason(StrEnum):
    # A later publication or a back-fill can still supply a rate.
    PENDING = "pending"
    # Every publication that applies is stored, and none lists the pair.
    UNAVAILABLE = "unavailable"


class RateResolver:
    """Resolves the rates of one pair from the publications that `find_publication` returns."""

    def __init__(
        self,
        base: str,
        quote: str,
        find_publication: Callable[[PublicationKey], Publication | None],
        today: date,
    ) -> None:
        self._base = base
        self._quote = quote
        self._today = today
        self._find_publication = find_publication

    def resolve_rate(self, day: date) -> Rate | GapReason:
        if self._base == self._quote:
            return Rate(day, Decimal(1), Source.PEG, is_final=True)
        if day < EURO_START_DATE:
            return GapReason.UNAVAILABLE
        if day > self._today:
            return self._resolve_future_rate(day)
        if pegged_value := self._compute_value(day, units_per_euro={}):
            return Rate(day, pegged_value, Source.PEG, is_final=True)
        return self._resolve_published_rate(day)

    def _resolve_future_rate(self, day: date) -> Rate | GapReason:
        if day - self._today <= MAX_LOOKAHEAD:
            current_rate = self.resolve_rate(self._today)
            if isinstance(current_rate, Rate):
                return replace(current_rate, is_final=False)
        return GapReason.PENDING

    def _resolve_published_rate(self, day: date) -> Rate | GapReason:
        # The result is final unless a publication that takes precedence over it is missing.
        is_final = True
        for source in PUBLISHERS_BY_PRIORITY:
            for candidate_date in _list_candidate_dates(source, day):
                publication = self._find_publication((source, candidate_date))
                if publication is None:
                    is_final = False
                elif value := self._compute_value(day, publication.units_per_euro):
                    return Rate(candidate_date, value, source, is_final)
                else:
                    # The publisher does not list the pair, so its older rates are obsolete.
                    break
        return GapReason.UNAVAILABLE if is_final else GapReason.PENDING

    def _compute_value(self, day: date, units_per_euro: Mapping[str, Decimal]) -> Decimal | None:
        """Return the cross rate from pegs and one publication, so that it has a single date."""
        base_units = get_pegged_rate(self._base, day) or units_per_euro.get(self._base)
        quote_units = get_pegged_rate(self._quote, day) or units_per_euro.get(self._quote)
        if base_units is None or quote_units is None:
            return None
        return RATE_CONTEXT.divide(quote_units, base_units).normalize()


def _list_candidate_dates(source: Source, day: date) -> list[date]:
    """Return the publication dates of `source` that can supply a rate for `day`, newest first."""
    start_date = max(day - MAX_LOOKBACK, EURO_START_DATE)
    if source is Source.ECB:
        return list_ecb_dates(start_date, day)[::-1]
    return sorted({day.replace(day=1), start_date.replace(day=1)}, reverse=True)
