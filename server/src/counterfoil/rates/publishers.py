"""Downloads the publishers' own files."""

import time
from datetime import date, timedelta
from typing import Protocol

import httpx

from counterfoil.rates.calendars import list_ecb_dates
from counterfoil.rates.parsing import parse_ecb_file, parse_inforeuro_file
from counterfoil.rates.publications import Publication

ECB_URL = "https://www.ecb.europa.eu/stats/eurofxref"
INFOREURO_URL = "https://ec.europa.eu/budg/inforeuro/api/public/monthly-rates"
# The file covers 90 days, less a margin for its boundary.
RECENT_FILE_SPAN = timedelta(days=85)
TIMEOUT_SECONDS = 30


class DownloadError(Exception):
    """A publisher is unreachable or refuses requests."""


class PublicationNotFoundError(DownloadError):
    """A publisher is reachable but does not have the requested file."""


class PublisherClient(Protocol):
    """Both methods raise `DownloadError` or `MalformedFileError`."""

    def fetch_ecb_publications(self, start_date: date, latest_date: date) -> list[Publication]:
        """Return at least the publications from `start_date` to the newest, due `latest_date`."""

    def fetch_monthly_publication(self, month: date) -> Publication:
        """Return the InforEuro publication of the month that starts on `month`."""


class HttpPublisherClient:
    def __init__(
        self, transport: httpx.BaseTransport | None = None, monthly_delay_seconds: float = 1
    ) -> None:
        self._transport = transport
        self._monthly_delay_seconds = monthly_delay_seconds

    def fetch_ecb_publications(self, start_date: date, latest_date: date) -> list[Publication]:
        file_name = _select_smallest_ecb_file(start_date, latest_date)
        return parse_ecb_file(file_name, self._download_file(f"{ECB_URL}/{file_name}"))

    def fetch_monthly_publication(self, month: date) -> Publication:
        # Throttles a back-fill, which takes one request for each month.
        time.sleep(self._monthly_delay_seconds)
        url = f"{INFOREURO_URL}?year={month.year}&month={month.month}&lang=en"
        return parse_inforeuro_file(month, self._download_file(url))

    def _download_file(self, url: str) -> bytes:
        try:
            with httpx.Client(transport=self._transport, timeout=TIMEOUT_SECONDS) as client:
                response = client.get(
                    url, headers={"User-Agent": "Counterfoil"}, follow_redirects=True
                )
        except httpx.HTTPError as error:
            raise DownloadError(f"GET {url} failed: {error!r}") from error
        if response.is_success:
            return response.content
        error_class = (
            PublicationNotFoundError if response.status_code in (400, 404) else DownloadError
        )
        raise error_class(f"GET {url} returned status {response.status_code}.")


def _select_smallest_ecb_file(start_date: date, latest_date: date) -> str:
    if latest_date - start_date > RECENT_FILE_SPAN:
        return "eurofxref-hist.zip"
    if len(list_ecb_dates(start_date, latest_date)) > 1:
        return "eurofxref-hist-90d.xml"
    return "eurofxref-daily.xml"
