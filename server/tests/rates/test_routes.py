from datetime import date

import pytest
from sqlalchemy import delete

from counterfoil.database import db
from counterfoil.rates.calendars import iterate_dates
from counterfoil.rates.models import RatePublication
from tests.assertions import assert_error
from tests.rates.factories import (
    build_ecb_publication,
    build_monthly_publication,
    store_publications,
)


@pytest.fixture(autouse=True)
def stored_publications(app):
    store_publications(
        build_monthly_publication("2024-05", GBP="0.75", VND="28000"),
        build_monthly_publication("2024-06", GBP="0.75", VND="27000", IRR="2250000"),
        build_ecb_publication("2024-05-30", GBP="0.79"),
        build_ecb_publication("2024-06-07", GBP="0.8000"),
        build_ecb_publication("2024-06-11", GBP="0.81"),
    )


def get_rate(client, base="EUR", quote="GBP", day="2024-06-08"):
    return client.get("/rates", query_string={"base": base, "quote": quote, "date": day})


def get_series(client, start, end, base="EUR"):
    query = {"base": base, "quote": "GBP", "start": start, "end": end}
    return client.get("/rates/series", query_string=query)


def test_returns_the_rate_with_its_date_source_and_finality(client):
    assert get_rate(client).json == {
        "base": "EUR",
        "quote": "GBP",
        "date": "2024-06-07",
        "value": "0.8",
        "source": "ecb",
        "isFinal": True,
    }


@pytest.mark.parametrize(
    ("base", "quote", "expected"), [("GBP", "VND", "36000"), ("IRR", "GBP", "0.000000333333333333")]
)
def test_a_value_has_no_exponent(client, base, quote, expected):
    assert get_rate(client, base, quote).json["value"] == expected


def test_a_final_rate_is_cached_as_immutable(client):
    assert get_rate(client).cache_control.immutable


def test_a_provisional_rate_is_cached_for_5_minutes(client):
    assert get_rate(client, day="2024-06-12").cache_control.max_age == 300


def test_a_new_publication_replaces_a_provisional_rate_at_once(client):
    get_rate(client, day="2024-06-12")

    store_publications(build_ecb_publication("2024-06-12", GBP="0.82"))

    assert get_rate(client, day="2024-06-12").json["value"] == "0.82"


def test_a_final_rate_of_a_loaded_month_needs_no_query(client):
    get_rate(client, day="2024-06-07")
    db.session.execute(delete(RatePublication))
    db.session.commit()

    assert get_rate(client, day="2024-06-11").json["value"] == "0.81"


@pytest.mark.parametrize(
    ("arguments", "status", "code"),
    [
        ({"base": "KPW"}, 404, "rate_unavailable"),
        ({"day": "0001-01-01"}, 404, "rate_unavailable"),
        ({"day": "2020-01-15"}, 404, "rate_pending"),
        ({"day": "9999-12-31"}, 404, "rate_pending"),
        ({"quote": "ZZZ"}, 422, "unknown_currency"),
        ({"base": "eur"}, 422, "validation_failed"),
        ({"day": "2024-02-30"}, 422, "validation_failed"),
        ({"day": None}, 422, "validation_failed"),
    ],
)
def test_an_error_names_its_cause(client, arguments, status, code):
    response = get_rate(client, **arguments)

    assert_error(response, status, code)


def test_a_series_merges_a_weekend_into_the_run_of_its_friday(client):
    [run] = get_series(client, "2024-06-07", "2024-06-09").json["runs"]

    assert (run["startDate"], run["endDate"]) == ("2024-06-07", "2024-06-09")


@pytest.mark.parametrize("base", ["EUR", "VND", "XOF", "KPW"])
def test_a_series_equals_the_single_answer_on_every_date(client, base):
    start_date, end_date = date(2024, 4, 29), date(2024, 6, 21)
    series = get_series(client, start_date, end_date, base).json
    items = series["runs"] + series["gaps"]

    for day in map(str, iterate_dates(start_date, end_date)):
        [item] = [item for item in items if item["startDate"] <= day <= item["endDate"]]
        expected = get_rate(client, base, day=day).json
        if "reason" in item:
            assert f"rate_{item['reason']}" == expected["code"]
        else:
            assert all(item[key] == expected[key] for key in ("date", "value", "source", "isFinal"))


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [
        ("2024-06-07", "2024-06-09", True),
        ("2024-06-07", "2024-06-10", False),
        ("2020-01-01", "2020-12-31", False),
    ],
)
def test_a_series_is_immutable_only_when_every_date_is_final(client, start, end, expected):
    assert get_series(client, start, end).cache_control.immutable is expected


@pytest.mark.parametrize(
    ("end", "status"), [("1999-12-31", 422), ("2049-12-31", 200), ("2050-01-01", 422)]
)
def test_a_series_spans_from_1_day_to_50_years(client, end, status):
    assert get_series(client, "2000-01-01", end).status_code == status


def test_a_series_refuses_an_unknown_currency(client):
    assert get_series(client, "2024-01-01", "2024-12-31", "ZZZ").json["code"] == "unknown_currency"


@pytest.mark.parametrize(
    ("variable", "path"),
    [
        ("RATES_PER_MINUTE", "/rates?date=2024-06-07"),
        ("RATE_SERIES_PER_MINUTE", "/rates/series?start=2024-06-07&end=2024-06-07"),
    ],
)
def test_requests_above_the_limit_are_refused(create_test_app, variable, path):
    client = create_test_app(**{variable: "1"}).test_client()

    accepted, refused = (client.get(f"{path}&base=EUR&quote=GBP") for _ in range(2))

    assert accepted.status_code == 200
    assert (refused.json["code"], refused.headers["Retry-After"]) == ("rate_limited", "60")


def test_rates_stay_available_in_a_redis_outage(create_test_app, closed_port):
    client = create_test_app(REDIS_URL=f"redis://127.0.0.1:{closed_port}").test_client()

    assert get_rate(client).status_code == 200
