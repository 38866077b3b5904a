import datetime
from http import HTTPStatus
from typing import TypeAlias, cast

from babel.numbers import list_currencies
from flask import Response, current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from counterfoil.api import Blueprint
from counterfoil.errors import ApiError
from counterfoil.rates.cache import PublicationCache
from counterfoil.rates.clock import get_today
from counterfoil.rates.resolution import GapReason, Rate, RateResolver
from counterfoil.rates.schemas import (
    RateQuerySchema,
    RateSchema,
    RateSeriesQuerySchema,
    RateSeriesSchema,
)
from counterfoil.rates.series import load_series

BodyAndHeaders: TypeAlias = tuple[dict[str, object], dict[str, str]]

KNOWN_CURRENCIES = list_currencies()
FINAL_CACHE_CONTROL = "public, max-age=31536000, immutable"
PROVISIONAL_CACHE_CONTROL = "public, max-age=300"

blueprint = Blueprint("rates", __name__, description="Official exchange rates")
# Unlike the application's limiter, this one adds no X-RateLimit headers: they describe one client
# in a response that shared caches store, and they cost two more Redis round trips.
# While Redis is down it counts in each process, so that rates stay available.
limiter = Limiter(get_remote_address, headers_enabled=False, in_memory_fallback_enabled=True)


@blueprint.after_request
def add_retry_after(response: Response) -> Response:
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        response.retry_after = 60
    return response


@blueprint.get("/rates")
@blueprint.doc(operationId="getRate")
@limiter.limit(lambda: f"{current_app.config['RATES_PER_MINUTE']}/minute")
@blueprint.arguments(RateQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, RateSchema)
@blueprint.alt_response(404, "NOT_FOUND")
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def get_rate(base: str, quote: str, date: datetime.date) -> BodyAndHeaders:
    """Get the rate that applies on a date.

    Error codes: `unknown_currency` (422), `rate_pending` (404, there is no rate yet) and
    `rate_unavailable` (404, the pair has no official rate on that date).
    """
    _require_known_currencies(base, quote)
    cache = cast(PublicationCache, current_app.extensions["rates_cache"])
    result = RateResolver(base, quote, cache.find_publication, get_today()).resolve_rate(date)
    if result is GapReason.PENDING:
        raise ApiError(404, "rate_pending", f"{base}/{quote} has no rate for {date} yet.")
    if result is GapReason.UNAVAILABLE:
        raise ApiError(404, "rate_unavailable", f"{base}/{quote} has no official rate for {date}.")
    body = {"base": base, "quote": quote, **_serialize_rate(result)}
    return body, _build_cache_headers(result.is_final)


@blueprint.get("/rates/series")
@blueprint.doc(operationId="getRateSeries")
@limiter.limit(lambda: f"{current_app.config['RATE_SERIES_PER_MINUTE']}/minute")
@blueprint.arguments(RateSeriesQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, RateSeriesSchema)
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def get_rate_series(
    base: str, quote: str, start: datetime.date, end: datetime.date
) -> BodyAndHeaders:
    """Get the answer of `GET /rates` for every date in a range of up to 50 years.

    Each date from `start` to `end` is in exactly one item of `runs` or `gaps`. Both lists are in
    date order. Error code: `unknown_currency` (422).
    """
    _require_known_currencies(base, quote)
    runs, gaps = [], []
    for run in load_series(base, quote, start, end, get_today()):
        date_range = {"start_date": run.start_date, "end_date": run.end_date}
        if isinstance(run.result, Rate):
            runs.append({**date_range, **_serialize_rate(run.result)})
        else:
            gaps.append({**date_range, "reason": run.result})
    is_final = not gaps and all(run["is_final"] for run in runs)
    body: dict[str, object] = {"base": base, "quote": quote, "runs": runs, "gaps": gaps}
    return body, _build_cache_headers(is_final)


def _require_known_currencies(*currencies: str) -> None:
    for currency in currencies:
        if currency not in KNOWN_CURRENCIES:
            raise ApiError(422, "unknown_currency", f"{currency} is not an ISO 4217 currency code.")


def _serialize_rate(rate: Rate) -> dict[str, object]:
    return {**vars(rate), "value": f"{rate.value:f}"}


def _build_cache_headers(is_final: bool) -> dict[str, str]:
    return {"Cache-Control": FINAL_CACHE_CONTROL if is_final else PROVISIONAL_CACHE_CONTROL}
