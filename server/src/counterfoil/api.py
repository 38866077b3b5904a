"""The flask-smorest API, which validates requests and builds the OpenAPI document."""

from typing import Any, cast

import flask_smorest
from flask import Flask, Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

from counterfoil import errors

INSTALL_TOKEN_SCHEME = "installToken"
PUBSUB_TOKEN_SCHEME = "pubSubToken"

DESCRIPTION = (
    "Every failed request has an `Error` body. Codes that any route can return: "
    "`bad_request` (400), `not_found` (404), `method_not_allowed` (405), "
    "`payload_too_large` (413), `validation_failed` (422), `rate_limited` (429), "
    "`internal_error` (500), `database_unavailable` and `broker_unavailable` (503). "
    "Routes that need an install token add `token_missing`, `token_invalid` and "
    "`install_not_found` (401)."
)


class Api(flask_smorest.Api):  # type: ignore[misc]  # flask-smorest has no type annotations.
    ERROR_SCHEMA = errors.ErrorSchema


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # webargs handles only syntax errors, not the limits of Python's JSON decoder.
            raise BadRequest(
                "The JSON body is nested too deeply or has too long a number."
            ) from error


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = RequestParser()


def create_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Counterfoil", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api(app, spec_kwargs={"info": {"description": DESCRIPTION}})
    for name in (INSTALL_TOKEN_SCHEME, PUBSUB_TOKEN_SCHEME):
        api.spec.components.security_scheme(
            name, {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
        )
    # Replaces the error handler that flask-smorest has just registered.
    errors.init_app(app)
    app.extensions["api"] = api
    return api


def get_api(app: Flask) -> Api:
    return cast(Api, app.extensions["api"])
