"""Tells installs to refetch their entitlement. An announcement carries no state."""

from collections.abc import Collection
from contextlib import suppress
from uuid import UUID

from flask import current_app
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from counterfoil.errors import DATABASE_OUTAGE_ERRORS, ApiError
from counterfoil.extensions import get_socketio
from counterfoil.installs.auth import decode_install_id, require_install
from counterfoil.push.tasks import queue_silent_pushes

EVENT_NAME = "entitlement_changed"


def connect_socket(auth: object = None) -> None:
    """Join the room of the install that `auth["token"]` identifies: the only way into a room."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise SocketRefusedError("token_missing")
    try:
        install_id = decode_install_id(token)
        # A client never retries a refused connection, so in an outage the signature suffices.
        with suppress(*DATABASE_OUTAGE_ERRORS):
            require_install(install_id)
    except ApiError as error:
        raise SocketRefusedError(error.code) from error
    join_room(_get_room_name(install_id))


def announce_change(install_ids: Collection[UUID]) -> None:
    for install_id in install_ids:
        get_socketio(current_app).emit(EVENT_NAME, to=_get_room_name(install_id))
    queue_silent_pushes(install_ids, EVENT_NAME)


def _get_room_name(install_id: UUID) -> str:
    return f"install:{install_id}"
