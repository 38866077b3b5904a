"""Mails the operator when rates are stale."""

from collections.abc import Sequence
from datetime import timedelta

from flask import current_app
from flask_mail import Message

from counterfoil.extensions import get_redis, mail
from counterfoil.rates.calendars import ONE_DAY
from counterfoil.rates.clock import get_today
from counterfoil.rates.refresh import list_missing_ecb_dates, list_missing_months

ALERT_INTERVAL = timedelta(hours=24)


def describe_stale_rates() -> list[str]:
    """Return one line for each publisher with a publication that was due before today."""
    yesterday = get_today() - ONE_DAY
    lines = []
    if missing_dates := list_missing_ecb_dates(yesterday):
        lines.append(
            f"Missing ECB publications: {len(missing_dates)}, "
            f"from {missing_dates[0]} to {missing_dates[-1]}."
        )
    # Older months are expected to be missing while the back-fill runs.
    if yesterday.replace(day=1) in list_missing_months(yesterday):
        lines.append(f"Missing InforEuro publication: {yesterday:%Y-%m}.")
    return lines


def send_alert_if_stale(refresh_errors: Sequence[str]) -> None:
    """Log stale rates, and mail OPERATOR_EMAIL at most once in `ALERT_INTERVAL`."""
    stale_lines = describe_stale_rates()
    if not stale_lines:
        return
    current_app.logger.error("Exchange rates are stale. %s", " ".join(stale_lines))
    recipient = current_app.config["OPERATOR_EMAIL"]
    redis = get_redis(current_app)
    sent_key = f"{current_app.config['REDIS_KEY_PREFIX']}:rates:alert_sent"
    if not recipient or redis.exists(sent_key):
        return
    remedy = "Run `flask --app counterfoil.app rates refresh`, or import the publisher's file."
    body = "\n\n".join([*stale_lines, *refresh_errors, remedy])
    mail.send(Message("Counterfoil: exchange rates are stale", [recipient], body))
    # Set after the delivery, so that the next refresh retries a failed one.
    redis.set(sent_key, 1, ex=ALERT_INTERVAL)
