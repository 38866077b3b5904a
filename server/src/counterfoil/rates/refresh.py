"""Downloads the publications that are due and not stored. The database is the only state."""

from dataclasses import dataclass, field
from datetime import date
from typing import cast

from flask import current_app

from counterfoil.rates.calendars import (
    ECB_START_DATE,
    get_ecb_cutoff_date,
    list_ecb_dates,
    list_months,
)
from counterfoil.rates.clock import get_now, get_today
from counterfoil.rates.publications import MalformedFileError, Source
from counterfoil.rates.publishers import DownloadError, PublicationNotFoundError, PublisherClient
from counterfoil.rates.store import list_missing_dates, save_publications

DEFAULT_MONTH_LIMIT = 36


@dataclass
class RefreshResult:
    added_count: int = 0
    errors: list[str] = field(default_factory=list)


def list_missing_ecb_dates(end_date: date) -> list[date]:
    return list_missing_dates(Source.ECB, list_ecb_dates(ECB_START_DATE, end_date))


def list_missing_months(end_date: date) -> list[date]:
    return list_missing_dates(Source.INFOREURO, list_months(end_date))


def refresh_rates(month_limit: int | None = DEFAULT_MONTH_LIMIT) -> RefreshResult:
    """Fetch the missing ECB dates and the newest `month_limit` missing months (None for all).

    A failure of one publisher does not affect the other.
    """
    client = cast(PublisherClient, current_app.extensions["rates"])
    result = RefreshResult()
    _refresh_ecb_rates(client, result)
    _refresh_monthly_rates(client, result, month_limit)
    return result


def _refresh_ecb_rates(client: PublisherClient, result: RefreshResult) -> None:
    cutoff_date = get_ecb_cutoff_date(get_now())
    missing_dates = list_missing_ecb_dates(cutoff_date)
    if not missing_dates:
        return
    try:
        publications = client.fetch_ecb_publications(missing_dates[0], cutoff_date)
        result.added_count += save_publications(publications, get_today())
    except (DownloadError, MalformedFileError) as error:
        result.errors.append(str(error))


def _refresh_monthly_rates(
    client: PublisherClient, result: RefreshResult, month_limit: int | None
) -> None:
    today = get_today()
    for month in sorted(list_missing_months(today), reverse=True)[:month_limit]:
        try:
            publication = client.fetch_monthly_publication(month)
            result.added_count += save_publications([publication], today)
        except (PublicationNotFoundError, MalformedFileError) as error:
            result.errors.append(str(error))
        except DownloadError as error:
            # The publisher is down or throttling, so the next refresh resumes at this month.
            result.errors.append(str(error))
            return
