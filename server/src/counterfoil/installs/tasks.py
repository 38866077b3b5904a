from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from counterfoil.database import db
from counterfoil.installs.models import Install, get_utc_date

INSTALL_RETENTION = timedelta(days=400)


@shared_task
def delete_unused_installs() -> None:
    """Delete each install unseen for `INSTALL_RETENTION`, with its push token and links."""
    cutoff_date = get_utc_date() - INSTALL_RETENTION
    db.session.execute(delete(Install).where(Install.last_seen_on < cutoff_date))
    db.session.commit()
