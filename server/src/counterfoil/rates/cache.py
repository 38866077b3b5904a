"""An in-process cache of publications, so that most rate requests need no query."""

from counterfoil.rates.calendars import list_dates_of_month
from counterfoil.rates.publications import Publication, PublicationKey, index_publications
from counterfoil.rates.store import load_publications


class PublicationCache:
    """Needs no invalidation: a stored publication never changes, and a missing one is not cached.

    The table, which gains about 270 rows a year, bounds its size.
    """

    def __init__(self) -> None:
        self._publications: dict[PublicationKey, Publication] = {}

    def find_publication(self, key: PublicationKey) -> Publication | None:
        """Return the publication, if it is stored. A cache miss loads the rest of its month too."""
        if key not in self._publications:
            source, requested_date = key
            month_dates = list_dates_of_month(requested_date)
            uncached_dates = [day for day in month_dates if (source, day) not in self._publications]
            self._publications.update(index_publications(load_publications(source, uncached_dates)))
        return self._publications.get(key)
