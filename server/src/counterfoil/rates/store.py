"""Reads and writes publications in PostgreSQL."""

from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import Text, and_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert

from counterfoil.database import db
from counterfoil.rates.models import RatePublication
from counterfoil.rates.publications import EURO_START_DATE, MalformedFileError, Publication, Source

# Built once, because every request for a rate runs it.
PAIR_QUERY = select(
    RatePublication.source,
    RatePublication.effective_date,
    RatePublication.units_per_euro[bindparam("base", type_=Text)].astext,
    RatePublication.units_per_euro[bindparam("quote", type_=Text)].astext,
).where(
    or_(
        RatePublication.effective_date.between(bindparam("start_date"), bindparam("end_date")),
        and_(
            RatePublication.effective_date == bindparam("start_month"),
            RatePublication.source == Source.INFOREURO.value,
        ),
    )
)


def load_publications(base: str, quote: str, start_date: date, end_date: date) -> list[Publication]:
    """Return the publications that cover the date range, with only `base` and `quote` in each."""
    parameters = {
        "base": base,
        "quote": quote,
        "start_date": start_date,
        "start_month": start_date.replace(day=1),
        "end_date": end_date,
    }
    # One statement needs no transaction, which would add two round trips.
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        rows = connection.execute(PAIR_QUERY, parameters).all()
    publications = []
    for source, day, base_units, quote_units in rows:
        pair = {base: base_units, quote: quote_units}
        units_per_euro = {currency: Decimal(units) for currency, units in pair.items() if units}
        publications.append(Publication(Source(source), day, units_per_euro))
    return publications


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
