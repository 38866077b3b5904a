"""Authentication by install token."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar, cast
from uuid import UUID

from flask import Flask, g, request
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import InvalidTokenError
from sqlalchemy import update

from counterfoil.api import INSTALL_TOKEN_SCHEME, Blueprint
from counterfoil.database import db
from counterfoil.errors import ApiError
from counterfoil.installs.models import Install, get_utc_date

P = ParamSpec("P")
R = TypeVar("R")


def init_app(app: Flask) -> None:
    JWTManager(app)


def create_install_token(install: Install) -> str:
    return cast(str, create_access_token(identity=str(install.id)))


def decode_install_id(token: str) -> UUID:
    """Return the id that `token` is signed for, or raise `token_invalid` (401)."""
    try:
        return UUID(decode_token(token)["sub"])
    except (InvalidTokenError, JWTExtendedException, ValueError) as error:
        raise ApiError(401, "token_invalid", "The install token is invalid.") from error


def require_install(install_id: UUID) -> Install:
    """Return the install with `last_seen_on` set to today, or raise `install_not_found` (401)."""
    install = db.session.get(Install, install_id)
    if install is None:
        raise ApiError(401, "install_not_found", "The install was deleted. Create a new one.")

    today = get_utc_date()
    if install.last_seen_on < today:
        # Unlike a flush, this statement tolerates a concurrent deletion of the row.
        db.session.execute(update(Install).filter_by(id=install_id).values(last_seen_on=today))
    # The commit also returns the connection to the pool, so that a slow view does not hold it.
    db.session.commit()
    return install


def install_required(view: Callable[P, R]) -> Callable[P, R]:
    """Make `view` require an install's bearer token, and document that in OpenAPI."""

    @wraps(view)
    def authenticate_request(*args: P.args, **kwargs: P.kwargs) -> R:
        g.install = require_install(decode_install_id(get_bearer_token()))
        return view(*args, **kwargs)

    add_documentation = Blueprint.doc(
        security=[{INSTALL_TOKEN_SCHEME: []}], responses={401: "UNAUTHORIZED"}
    )
    return cast(Callable[P, R], add_documentation(authenticate_request))


def get_current_install() -> Install:
    """Return the install of the request. Valid only below `install_required`."""
    return cast(Install, g.install)


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise ApiError(401, "token_missing", "Expected the header 'Authorization: Bearer <token>'.")
    return authorization.token
