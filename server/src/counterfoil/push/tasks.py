from collections.abc import Collection
from typing import cast
from uuid import UUID

from celery import shared_task
from flask import current_app
from sqlalchemy import delete, select

from counterfoil.database import db
from counterfoil.push.models import Platform, PushToken
from counterfoil.push.senders import PushSender, PushUnavailableError, UnregisteredTokenError


def queue_silent_pushes(install_ids: Collection[UUID], event_type: str) -> None:
    """Queue a push for each of `install_ids` that has a token of a configured service."""
    query = select(PushToken.install_id).where(
        PushToken.install_id.in_(install_ids), PushToken.platform.in_(list(_get_senders()))
    )
    for install_id in db.session.scalars(query).all():
        send_silent_push.delay(install_id, event_type)


@shared_task(autoretry_for=(PushUnavailableError,), retry_backoff=60, max_retries=4)
def send_silent_push(install_id: UUID, event_type: str) -> None:
    push_token = db.session.get(PushToken, install_id)
    if push_token is None:
        return
    try:
        _get_senders()[push_token.platform].send_silent_push(push_token.token, event_type)
    except UnregisteredTokenError:
        # The filter on `token` keeps a replacement that was registered during the request.
        db.session.execute(
            delete(PushToken).filter_by(install_id=install_id, token=push_token.token)
        )
        db.session.commit()


def _get_senders() -> dict[Platform, PushSender]:
    return cast(dict[Platform, PushSender], current_app.extensions["push"])
