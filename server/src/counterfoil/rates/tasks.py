from celery import shared_task
from flask import current_app

from counterfoil.rates.alerts import send_alert_if_stale
from counterfoil.rates.refresh import refresh_rates

# Shorter than the schedule's interval, so that runs neither overlap nor queue up during downtime.
REFRESH_TIMEOUT_SECONDS = 14 * 60


@shared_task(expires=REFRESH_TIMEOUT_SECONDS, time_limit=REFRESH_TIMEOUT_SECONDS)
def run_scheduled_refresh() -> None:
    result = refresh_rates()
    for error in result.errors:
        current_app.logger.warning("Rate refresh failed: %s", error)
    send_alert_if_stale(result.errors)
