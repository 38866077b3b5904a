import traceback
from http import HTTPStatus
from typing import cast

from flask import current_app, request

from counterfoil.api import Blueprint
from counterfoil.extensions import limiter
from counterfoil.installs.auth import install_required
from counterfoil.reading.access import get_current_subscription_id, subscription_required
from counterfoil.reading.deadline import Deadline
from counterfoil.reading.draft_fields import DraftFields, validate_fields
from counterfoil.reading.errors import ErrorCode, ReadingError
from counterfoil.reading.inputs import INPUT_FORMATS_BY_MEDIA_TYPE
from counterfoil.reading.quota import reserve_read
from counterfoil.reading.reader import Hints, Reader, ReaderDescription, ReaderInput
from counterfoil.reading.schemas import (
    READ_ERROR_RESPONSES,
    READ_REQUEST_BODY,
    DraftFieldsSchema,
    HintsSchema,
    ReaderDescriptionSchema,
)

blueprint = Blueprint("reading", __name__, description="Hosted reading of receipts and sentences")


@blueprint.get("/reader")
@blueprint.doc(operationId="getReader")
@blueprint.response(200, ReaderDescriptionSchema)
def describe_reader() -> ReaderDescription:
    """Tell who reads the inputs and which kinds, so that the user can consent."""
    return _get_reader().description


@blueprint.post("/read")
@blueprint.doc(
    operationId="readInput", requestBody=READ_REQUEST_BODY, responses=READ_ERROR_RESPONSES
)
@install_required
@subscription_required
# Failed reads do not count against the quota, so this limit bounds them.
@limiter.limit(
    lambda: f"{current_app.config['READING_REQUESTS_PER_HOUR']}/hour",
    key_func=lambda: str(get_current_subscription_id()),
)
@blueprint.arguments(HintsSchema, location="headers")
@blueprint.response(200, DraftFieldsSchema)
def read_input(hints: Hints) -> DraftFields:
    """Read a receipt, a recording or a sentence into draft fields. Nothing is stored."""
    deadline = Deadline(current_app.config["READING_TIMEOUT_SECONDS"])
    reader_input = _decode_request_body()
    with reserve_read(get_current_subscription_id()):
        return _run_reader(reader_input, hints, deadline)


def _get_reader() -> Reader:
    return cast(Reader, current_app.extensions["reading"])


def _decode_request_body() -> ReaderInput:
    input_format = INPUT_FORMATS_BY_MEDIA_TYPE.get(request.mimetype)
    if input_format is None:
        message = f"Content-Type must be one of {', '.join(INPUT_FORMATS_BY_MEDIA_TYPE)}."
        raise ReadingError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, message)
    if request.content_length is None:
        message = "Content-Length is required. A chunked body is not accepted."
        raise ReadingError(ErrorCode.LENGTH_REQUIRED, message)
    if request.content_length > input_format.max_byte_count:
        raise ReadingError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"The body has {request.content_length} bytes. "
            f"The limit for {request.mimetype} is {input_format.max_byte_count}.",
        )
    request.max_content_length = input_format.max_byte_count
    # A raw body stays in memory, whereas Werkzeug spools a multipart file to disk.
    return input_format.decode(request.get_data(cache=False))


def _run_reader(reader_input: ReaderInput, hints: Hints, deadline: Deadline) -> DraftFields:
    try:
        return validate_fields(
            _get_reader().read_fields(reader_input, hints, deadline), hints.today
        )
    except ReadingError as error:
        if error.status >= HTTPStatus.INTERNAL_SERVER_ERROR:
            current_app.logger.warning("A %s read failed: %s", reader_input.kind, error.message)
        raise
    except Exception as error:
        # Flask would log the exception's message, which can quote the input.
        stack = "".join(traceback.format_tb(error.__traceback__))
        current_app.logger.error("The reader raised %s:\n%s", type(error).__name__, stack)
        raise ReadingError(ErrorCode.READER_FAILED, "The reader raised an exception.") from None
