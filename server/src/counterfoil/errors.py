"""The JSON body that every failed request gets, and the handlers that produce it."""

from http import HTTPStatus

import kombu.exceptions
import redis
import sqlalchemy.exc
from flask import Flask, Response, current_app, jsonify
from marshmallow import Schema, fields
from werkzeug.exceptions import HTTPException

DATABASE_OUTAGE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)
BROKER_OUTAGE_ERRORS = (
    redis.ConnectionError,
    redis.TimeoutError,
    kombu.exceptions.OperationalError,
)
ERROR_CODES_BY_STATUS = {
    400: "bad_request",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    415: "unsupported_media_type",
    422: "validation_failed",
    429: "rate_limited",
    500: "internal_error",
}


class ErrorSchema(Schema):
    code = fields.String(
        required=True, metadata={"description": "Stable, machine-readable cause in snake_case."}
    )
    message = fields.String(
        required=True, metadata={"description": "Explanation for developers, not for display."}
    )
    details = fields.Dict(
        metadata={"description": "For `validation_failed`: messages by location, then by field."}
    )


class ApiError(Exception):
    """Ends the request with the HTTP `status` and an error body of `code` and `message`."""

    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message


def build_error_response(status: int, code: str, message: str, details: object = None) -> Response:
    body: dict[str, object] = {"code": code, "message": message}
    if details is not None:
        body["details"] = details
    response = jsonify(body)
    response.status_code = status
    if status == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def init_app(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    # Flask logs an unhandled exception and passes it to this handler as a 500.
    app.register_error_handler(HTTPException, _handle_http_exception)
    for database_error in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(database_error, _handle_database_outage)
    for broker_error in BROKER_OUTAGE_ERRORS:
        app.register_error_handler(broker_error, _handle_broker_outage)


def _handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.status, error.code, error.message)


def _handle_http_exception(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = ERROR_CODES_BY_STATUS.get(status, "http_error")
    # webargs attaches marshmallow's messages to the exception as `data`.
    details = getattr(error, "data", {}).get("messages")
    message = "The request is invalid: see details." if details else error.description
    response = build_error_response(status, code, message or error.name, details)
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def _handle_database_outage(error: Exception) -> Response:
    current_app.logger.error("PostgreSQL is unavailable: %s", error)
    return build_error_response(503, "database_unavailable", "The database is unavailable.")


def _handle_broker_outage(error: Exception) -> Response:
    current_app.logger.error("Redis is unavailable: %s", error)
    return build_error_response(503, "broker_unavailable", "The message broker is unavailable.")
