from datetime import timedelta

from sqlalchemy import select

from counterfoil.database import db
from counterfoil.installs.models import Install, get_utc_date
from tests.billing.factories import create_subscription
from tests.factories import create_install
from tests.task_queue import run_scheduled_task


def test_deletes_only_installs_unused_past_the_retention(app):
    recent_install = create_install(last_seen_on=get_utc_date() - timedelta(days=399))
    create_subscription(create_install(last_seen_on=get_utc_date() - timedelta(days=401)))

    run_scheduled_task("delete-unused-installs")

    assert db.session.scalars(select(Install.id)).all() == [recent_install.id]
