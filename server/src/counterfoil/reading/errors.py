"""Causes of a failed read."""

from enum import StrEnum, auto

from counterfoil.errors import ApiError


class ErrorCode(StrEnum):
    SUBSCRIPTION_REQUIRED = auto()
    LENGTH_REQUIRED = auto()
    PAYLOAD_TOO_LARGE = auto()
    TOO_MANY_PIXELS = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    INVALID_IMAGE = auto()
    INVALID_AUDIO = auto()
    INVALID_TEXT = auto()
    NO_SPEECH = auto()
    VOICE_READER_NOT_CONFIGURED = auto()
    TEXT_READER_NOT_CONFIGURED = auto()
    READER_REFUSED = auto()
    QUOTA_EXCEEDED = auto()
    READER_FAILED = auto()
    READER_BUSY = auto()
    READER_UNAVAILABLE = auto()
    READER_TIMEOUT = auto()


ERROR_CODES_BY_STATUS = {
    403: [ErrorCode.SUBSCRIPTION_REQUIRED],
    411: [ErrorCode.LENGTH_REQUIRED],
    413: [ErrorCode.PAYLOAD_TOO_LARGE, ErrorCode.TOO_MANY_PIXELS],
    415: [ErrorCode.UNSUPPORTED_MEDIA_TYPE],
    422: [
        ErrorCode.INVALID_IMAGE,
        ErrorCode.INVALID_AUDIO,
        ErrorCode.INVALID_TEXT,
        ErrorCode.NO_SPEECH,
        ErrorCode.VOICE_READER_NOT_CONFIGURED,
        ErrorCode.TEXT_READER_NOT_CONFIGURED,
        ErrorCode.READER_REFUSED,
    ],
    429: [ErrorCode.QUOTA_EXCEEDED],
    502: [ErrorCode.READER_FAILED],
    503: [ErrorCode.READER_BUSY, ErrorCode.READER_UNAVAILABLE],
    504: [ErrorCode.READER_TIMEOUT],
}


class ReadingError(ApiError):
    """A failed read. `message` must not quote the input or a reader's output."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        status = next(status for status, codes in ERROR_CODES_BY_STATUS.items() if code in codes)
        super().__init__(status, code, message)
