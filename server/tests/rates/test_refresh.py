from datetime import UTC, date, datetime, timedelta

import httpx
import pytest

from counterfoil.extensions import get_celery, mail
from counterfoil.rates.refresh import list_missing_ecb_dates, list_missing_months, refresh_rates
from counterfoil.rates.tasks import run_scheduled_refresh

pytestmark = pytest.mark.usefixtures("app")


@pytest.fixture
def clock(clock):
    """A Wednesday evening in the euro's first year, which keeps the full history short."""
    clock.now = datetime(1999, 4, 14, 18, tzinfo=UTC)
    return clock


@pytest.fixture
def outbox(app):
    with mail.record_messages() as messages:
        yield messages


def test_the_first_refresh_loads_the_history_and_then_the_newest_months(publishers):
    refresh_rates(month_limit=2)

    assert publishers.requested_resources == ["eurofxref-hist.zip", "1999-4", "1999-3"]


def test_the_backfill_resumes_at_the_next_missing_month(publishers):
    refresh_rates(month_limit=2)
    publishers.requested_resources.clear()

    refresh_rates(month_limit=2)

    assert publishers.requested_resources == ["1999-2", "1999-1"]


def test_nothing_is_requested_until_a_publication_is_due(publishers, clock):
    refresh_rates()
    publishers.requested_resources.clear()
    clock.now += timedelta(hours=19)

    refresh_rates()

    assert publishers.requested_resources == []


@pytest.mark.parametrize(
    ("downtime_days", "expected"),
    [(1, "eurofxref-daily.xml"), (30, "eurofxref-hist-90d.xml"), (100, "eurofxref-hist.zip")],
)
def test_a_gap_is_filled_from_the_smallest_file(publishers, clock, downtime_days, expected):
    refresh_rates()
    clock.now += timedelta(days=downtime_days)

    refresh_rates(month_limit=0)

    assert publishers.requested_resources[-1] == expected
    assert list_missing_ecb_dates(clock.now.date()) == []


def test_a_malformed_ecb_file_does_not_stop_the_monthly_rates(publishers):
    publishers.responses_by_resource["eurofxref-hist.zip"] = httpx.Response(200, text="<html>")

    result = refresh_rates()

    assert (result.added_count, len(result.errors)) == (4, 1)


@pytest.mark.parametrize("response", [httpx.Response(404), httpx.Response(200, json=[])])
def test_the_backfill_continues_past_an_unusable_month(publishers, clock, response):
    publishers.responses_by_resource["1999-3"] = response

    refresh_rates()

    assert list_missing_months(clock.now.date()) == [date(1999, 3, 1)]


@pytest.mark.parametrize("status", [429, 503])
def test_the_backfill_stops_when_the_publisher_is_overloaded(publishers, status):
    publishers.responses_by_resource["1999-3"] = httpx.Response(status)

    refresh_rates()

    assert publishers.requested_resources[-1] == "1999-3"


def test_the_refresh_command_reports_the_added_count(app):
    result = app.test_cli_runner().invoke(args=["rates", "refresh"])

    assert (result.exit_code, result.output) == (0, "Publications added: 77.\n")


def test_the_refresh_command_fails_with_the_cause(app, publishers):
    publishers.is_reachable = False

    result = app.test_cli_runner().invoke(args=["rates", "refresh"])

    assert result.exit_code == 1
    assert "timed out" in result.output


def test_the_refresh_is_scheduled(app):
    assert get_celery(app).conf.beat_schedule["refresh-rates"]["task"] == run_scheduled_refresh.name


def test_an_outage_sends_no_alert_on_the_publication_date(publishers, clock, outbox):
    refresh_rates()
    publishers.is_reachable = False
    clock.now += timedelta(days=1)

    run_scheduled_refresh()

    assert outbox == []


def test_an_alert_names_the_missing_publications_and_the_cause(publishers, clock, outbox):
    refresh_rates()
    publishers.is_reachable = False
    clock.now = datetime(1999, 5, 2, tzinfo=UTC)

    run_scheduled_refresh()

    [message] = outbox
    assert message.recipients == ["operator@example.com"]
    assert "ECB publications: 12, from 1999-04-15 to 1999-04-30" in message.body
    assert "InforEuro publication: 1999-05" in message.body
    assert "timed out" in message.body


def test_repeated_failures_send_one_alert(publishers, outbox):
    publishers.is_reachable = False

    run_scheduled_refresh()
    run_scheduled_refresh()

    assert len(outbox) == 1


def test_stale_rates_are_only_logged_without_an_operator_address(app, publishers, outbox, caplog):
    app.config["OPERATOR_EMAIL"] = None
    publishers.is_reachable = False

    run_scheduled_refresh()

    assert outbox == []
    assert "Exchange rates are stale" in caplog.text
