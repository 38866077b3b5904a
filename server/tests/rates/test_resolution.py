from datetime import date, timedelta
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from counterfoil.rates.calendars import iterate_dates, list_ecb_dates
from counterfoil.rates.publications import Source, index_publications
from counterfoil.rates.resolution import GapReason, Rate, RateResolver
from tests.rates.factories import TODAY, build_ecb_publication, build_monthly_publication

ECB_JUNE_4 = build_ecb_publication("2024-06-04", GBP="0.80", USD="1.20")
ECB_TODAY = build_ecb_publication(TODAY, GBP="0.82")
MONTHLY_MAY = build_monthly_publication("2024-05", GBP="0.70", VND="28000")
MONTHLY_JUNE = build_monthly_publication("2024-06", GBP="0.75", VND="27000", KMF="500")


def resolve_rate(pair, day, *publications):
    resolver = RateResolver(*pair.split("/"), index_publications(publications).get, TODAY)
    return resolver.resolve_rate(date.fromisoformat(str(day)))


def build_rate(day, value, source, is_final):
    return Rate(date.fromisoformat(str(day)), Decimal(value), Source(source), is_final)


def test_a_cross_rate_is_rounded_to_12_significant_digits():
    rate = resolve_rate("USD/GBP", "2024-06-04", ECB_JUNE_4)

    assert rate == build_rate("2024-06-04", "0.666666666667", "ecb", is_final=True)


def test_easter_monday_has_the_final_rate_of_the_preceding_thursday():
    rate = resolve_rate("EUR/GBP", "2024-04-01", build_ecb_publication("2024-03-28", GBP="0.8"))

    assert rate == build_rate("2024-03-28", "0.8", "ecb", is_final=True)


def test_today_is_provisional_before_its_publication():
    rate = resolve_rate("EUR/GBP", TODAY, build_ecb_publication("2024-06-11", GBP="0.8"))

    assert rate == build_rate("2024-06-11", "0.8", "ecb", is_final=False)


def test_a_missing_publication_stays_provisional_after_later_ones_arrive():
    assert not resolve_rate("EUR/GBP", "2024-06-05", ECB_JUNE_4, ECB_TODAY).is_final


def test_the_lookback_ends_after_7_days():
    assert resolve_rate("EUR/GBP", "2024-06-11", ECB_JUNE_4).date == ECB_JUNE_4.date
    assert resolve_rate("EUR/GBP", "2024-06-12", ECB_JUNE_4) is GapReason.PENDING


def test_the_next_7_days_have_the_current_rate_provisionally():
    rate = resolve_rate("EUR/GBP", TODAY + timedelta(days=7), ECB_TODAY)

    assert rate == build_rate(TODAY, "0.82", "ecb", is_final=False)


def test_a_date_more_than_7_days_ahead_is_pending():
    assert resolve_rate("EUR/GBP", TODAY + timedelta(days=8), ECB_TODAY) is GapReason.PENDING


def test_the_ecb_takes_precedence_over_inforeuro():
    assert resolve_rate("EUR/GBP", "2024-06-04", ECB_JUNE_4, MONTHLY_JUNE).source is Source.ECB


def test_both_legs_come_from_inforeuro_when_the_ecb_lacks_one():
    rate = resolve_rate("GBP/VND", "2024-06-04", ECB_JUNE_4, MONTHLY_JUNE)

    assert rate == build_rate("2024-06-01", "36000", "inforeuro", is_final=True)


def test_a_monthly_rate_is_provisional_while_the_ecb_publication_is_missing():
    rate = resolve_rate("EUR/GBP", "2024-06-04", MONTHLY_JUNE)

    assert rate == build_rate("2024-06-01", "0.75", "inforeuro", is_final=False)


def test_the_previous_month_applies_provisionally_until_the_7th():
    rate = resolve_rate("EUR/VND", "2024-06-07", MONTHLY_MAY)

    assert rate == build_rate("2024-05-01", "28000", "inforeuro", is_final=False)
    assert resolve_rate("EUR/VND", "2024-06-08", MONTHLY_MAY) is GapReason.PENDING


def test_a_currency_that_the_ecb_delists_loses_its_last_rate_at_once():
    last_listing = build_ecb_publication("2024-06-03", GBP="0.8", RUB="120")

    assert resolve_rate("EUR/RUB", "2024-06-04", last_listing, ECB_JUNE_4) is GapReason.PENDING


@pytest.mark.parametrize(
    ("publications", "expected"),
    [
        ([ECB_JUNE_4], GapReason.PENDING),
        ([MONTHLY_JUNE], GapReason.PENDING),
        ([ECB_JUNE_4, MONTHLY_MAY], GapReason.PENDING),
        ([ECB_JUNE_4, MONTHLY_JUNE], GapReason.UNAVAILABLE),
    ],
)
def test_a_rate_is_unavailable_only_once_both_publishers_omit_it(publications, expected):
    assert resolve_rate("KPW/GBP", "2024-06-04", *publications) is expected


def test_a_rate_is_unavailable_before_the_euro():
    assert resolve_rate("USD/GBP", "1998-12-31") is GapReason.UNAVAILABLE


def test_a_peg_takes_precedence_over_a_publication():
    rate = resolve_rate("EUR/KMF", "2024-06-04", MONTHLY_JUNE)

    assert rate == build_rate("2024-06-04", "491.96775", "peg", is_final=True)


def test_a_peg_applies_from_its_legal_date():
    assert resolve_rate("EUR/HRK", "2022-12-31") is GapReason.PENDING
    assert resolve_rate("EUR/HRK", "2023-01-01").value == Decimal("7.5345")


def test_a_cross_rate_with_one_pegged_leg_has_the_source_of_the_other():
    rate = resolve_rate("GBP/XOF", "2024-06-04", ECB_JUNE_4)

    assert rate == build_rate("2024-06-04", "819.94625", "ecb", is_final=True)


def test_a_currency_converts_to_itself_at_1():
    assert resolve_rate("KPW/KPW", TODAY) == build_rate(TODAY, "1", "peg", is_final=True)


HISTORY_START_DATE = date(2024, 5, 28)
HISTORY = [
    MONTHLY_MAY,
    MONTHLY_JUNE,
    build_ecb_publication("2024-05-27", GBP="0.9", VND="26000"),
    *(
        build_ecb_publication(day, GBP=f"0.8{day.day}")
        for day in list_ecb_dates(HISTORY_START_DATE, TODAY)
    ),
]


@settings(derandomize=True, deadline=None)
@given(st.permutations(HISTORY), st.sampled_from(["EUR/GBP", "GBP/VND", "XOF/GBP", "KPW/GBP"]))
def test_a_final_result_never_changes_in_any_order_of_arrival(publications, pair):
    for day in iterate_dates(date(2024, 5, 27), TODAY):
        expected = resolve_rate(pair, day, *publications)
        for count in range(len(publications)):
            result = resolve_rate(pair, day, *publications[:count])
            if result is GapReason.UNAVAILABLE or (isinstance(result, Rate) and result.is_final):
                assert result == expected
