"""Restricts hosted reading to subscribers."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar, cast
from uuid import UUID

from flask import g

from counterfoil.billing.entitlements import get_entitlement, is_hosted_reading_allowed
from counterfoil.database import db
from counterfoil.installs.auth import get_current_install
from counterfoil.reading.errors import ErrorCode, ReadingError

P = ParamSpec("P")
R = TypeVar("R")


def subscription_required(view: Callable[P, R]) -> Callable[P, R]:
    """Make `view` require a trial or a plan. Valid only below `install_required`."""

    @wraps(view)
    def authorize_request(*args: P.args, **kwargs: P.kwargs) -> R:
        entitlement = get_entitlement(get_current_install().id)
        if not is_hosted_reading_allowed(entitlement):
            message = "Hosted reading needs a trial or a plan with the status active or grace."
            raise ReadingError(ErrorCode.SUBSCRIPTION_REQUIRED, message)
        g.subscription_id = entitlement.subscription_id
        # Returns the connection to the pool, so that a slow read does not hold it.
        db.session.commit()
        return view(*args, **kwargs)

    return authorize_request


def get_current_subscription_id() -> UUID:
    """Return the subscription that grants the request. Valid only below `subscription_required`."""
    return cast(UUID, g.subscription_id)
