"""Reads and writes publications in PostgreSQL."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from counterfoil.database import db
from counterfoil.rates.models import RatePublication
from counterfoil.rates.publications import EURO_START_DATE, MalformedFileError, Publication, Source


def load_publications(source: Source, dates: Sequence[date]) -> list[Publication]:
    """Return the publications of `source` that are stored for any of `dates`."""
    query = select(RatePublication.effective_date, RatePublication.units_per_euro).where(
        RatePublication.source == source.value, RatePublication.effective_date.in_(dates)
    )
    return [_build_publication(source, day, rates) for day, rates in db.session.execute(query)]


def load_pair_publications(
    base: str, quote: str, start_date: date, end_date: date
) -> list[Publication]:
    """Return the publications that cover the date range, with only `base` and `quote` in each."""
    query = select(
        RatePublication.source,
        RatePublication.effective_date,
        RatePublication.units_per_euro[base].astext,
        RatePublication.units_per_euro[quote].astext,
    ).where(RatePublication.effective_date.between(start_date.replace(day=1), end_date))
    return [
        _build_publication(Source(source), day, {base: base_units, quote: quote_units})
        for source, day, base_units, quote_units in db.session.execute(query)
    ]


def list_missing_dates(source: Source, expected_dates: Iterable[date]) -> list[date]:
    """Return the `expected_dates` that have no stored publication of `source`."""
    query = select(RatePublication.effective_date).where(RatePublication.source == source.value)
    stored_dates = set(db.session.scalars(query))
    return [day for day in expected_dates if day not in stored_dates]


def save_publications(publications: Sequence[Publication], today: date) -> int:
    """Insert the `publications` that are not stored yet, in one transaction. Return their count.

    Raises:
        MalformedFileError: There are no rates, or a date is repeated or out of range.
    """
    _validate_publications(publications, today)
    rows = [
        {
            "effective_date": item.date,
            "source": item.source.value,
            "units_per_euro": {code: str(units) for code, units in item.units_per_euro.items()},
        }
        # A fixed order keeps concurrent imports from deadlocking.
        for item in sorted(publications, key=lambda item: item.date)
    ]
    statement = insert(RatePublication).on_conflict_do_nothing().returning(RatePublication.source)
    inserted_count = len(db.session.execute(statement, rows).all())
    db.session.commit()
    return inserted_count


def _build_publication(source: Source, day: date, rates: Mapping[str, str | None]) -> Publication:
    units_per_euro = {currency: Decimal(units) for currency, units in rates.items() if units}
    return Publication(source, day, units_per_euro)


def _validate_publications(publications: Sequence[Publication], today: date) -> None:
    if not publications:
        raise MalformedFileError("The file has no rates.")
    seen_dates = set()
    for publication in publications:
        if not publication.units_per_euro:
            raise MalformedFileError(f"The file has no rates for {publication.date}.")
        if not EURO_START_DATE <= publication.date <= today:
            raise MalformedFileError(
                f"The date {publication.date} is outside {EURO_START_DATE} to {today}."
            )
        if publication.date in seen_dates:
            raise MalformedFileError(f"The date {publication.date} occurs twice.")
        seen_dates.add(publication.date)
