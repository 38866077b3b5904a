"""A publication is the set of rates that one publisher issued for one date."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import TypeAlias

EURO_START_DATE = date(1999, 1, 1)


class Source(StrEnum):
    ECB = "ecb"
    INFOREURO = "inforeuro"
    PEG = "peg"


@dataclass(frozen=True)
class Publication:
    source: Source
    # The first day of the month for InforEuro.
    date: date
    units_per_euro: Mapping[str, Decimal]


PublicationKey: TypeAlias = tuple[Source, date]


def index_publications(publications: Iterable[Publication]) -> dict[PublicationKey, Publication]:
    return {(publication.source, publication.date): publication for publication in publications}


class MalformedFileError(Exception):
    """A publisher's file does not have the publisher's format."""
