"""Rates against the euro that are fixed by law."""

from datetime import date
from decimal import Decimal
from typing import NamedTuple

from counterfoil.rates.publications import EURO_START_DATE


class Peg(NamedTuple):
    units_per_euro: Decimal
    start_date: date


PEGS = {
    "EUR": Peg(Decimal(1), EURO_START_DATE),
    "BAM": Peg(Decimal("1.95583"), EURO_START_DATE),
    "CVE": Peg(Decimal("110.265"), EURO_START_DATE),
    "KMF": Peg(Decimal("491.96775"), EURO_START_DATE),
    "STN": Peg(Decimal("24.5"), date(2018, 1, 1)),
    "XAF": Peg(Decimal("655.957"), EURO_START_DATE),
    "XOF": Peg(Decimal("655.957"), EURO_START_DATE),
    "XPF": Peg(1000 / Decimal("8.38"), EURO_START_DATE),
    # Conversion rates of the currencies that the ECB listed until the euro replaced them.
    "SIT": Peg(Decimal("239.64"), date(2007, 1, 1)),
    "CYP": Peg(Decimal("0.585274"), date(2008, 1, 1)),
    "MTL": Peg(Decimal("0.4293"), date(2008, 1, 1)),
    "SKK": Peg(Decimal("30.126"), date(2009, 1, 1)),
    "EEK": Peg(Decimal("15.6466"), date(2011, 1, 1)),
    "LVL": Peg(Decimal("0.702804"), date(2014, 1, 1)),
    "LTL": Peg(Decimal("3.4528"), date(2015, 1, 1)),
    "HRK": Peg(Decimal("7.5345"), date(2023, 1, 1)),
    "BGN": Peg(Decimal("1.95583"), date(2026, 1, 1)),
}


def get_pegged_rate(currency: str, day: date) -> Decimal | None:
    """Return the units of `currency` per euro, if a peg is in force on `day`."""
    peg = PEGS.get(currency)
    return peg.units_per_euro if peg and day >= peg.start_date else None
