"""A reader that calls an OpenAI-compatible model provider."""

import base64
import json
from dataclasses import dataclass, field
from functools import cached_property
from http import HTTPStatus
from io import BytesIO
from typing import Any

import httpx
from PIL.Image import Image

from counterfoil.reading.contract import RESPONSE_FORMAT, build_system_prompt
from counterfoil.reading.deadline import BoundedExecutor, Deadline
from counterfoil.reading.errors import ErrorCode, ReadingError
from counterfoil.reading.reader import (
    Hints,
    InputKind,
    PhotoInput,
    ReaderDescription,
    ReaderInput,
    TextInput,
    UnvalidatedFields,
    VoiceInput,
)

MAX_CONCURRENT_READS = 64
# Reasoning tokens count against this limit too.
MAX_COMPLETION_TOKENS = 2000
MAX_RESPONSE_BYTES = 256 * 1024
JPEG_QUALITY = 90


@dataclass(frozen=True)
class ProviderSettings:
    name: str
    base_url: str
    model: str
    transcription_model: str | None
    retention_days: int
    api_key: str | None = field(repr=False)


class ProviderReader:
    def __init__(self, settings: ProviderSettings) -> None:
        input_kinds: tuple[InputKind, ...] = (
            ("photo", "voice", "text") if settings.transcription_model else ("photo", "text")
        )
        self.description = ReaderDescription(
            "provider", input_kinds, settings.name, settings.retention_days
        )
        self._settings = settings
        # An httpx timeout applies to each socket operation, so it cannot bound a whole read.
        self._executor = BoundedExecutor(MAX_CONCURRENT_READS, queue_size=0)

    def read_fields(
        self, reader_input: ReaderInput, hints: Hints, deadline: Deadline
    ) -> UnvalidatedFields:
        return self._executor.run_job(
            lambda: self._request_fields(reader_input, hints, deadline), deadline
        )

    @cached_property
    def _client(self) -> httpx.Client:
        api_key = self._settings.api_key
        headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        return httpx.Client(base_url=self._settings.base_url, headers=headers)

    def _request_fields(
        self, reader_input: ReaderInput, hints: Hints, deadline: Deadline
    ) -> UnvalidatedFields:
        request_body = {
            "model": self._settings.model,
            "store": False,
            "max_completion_tokens": MAX_COMPLETION_TOKENS,
            "response_format": RESPONSE_FORMAT,
            "messages": [
                {"role": "system", "content": build_system_prompt(hints)},
                {"role": "user", "content": [self._build_content_part(reader_input, deadline)]},
            ],
        }
        return _parse_completion(
            self._post_request("chat/completions", deadline, json=request_body)
        )

    def _build_content_part(self, reader_input: ReaderInput, deadline: Deadline) -> dict[str, Any]:
        match reader_input:
            case PhotoInput(image):
                image_url = {"url": _encode_data_url(image), "detail": "high"}
                return {"type": "image_url", "image_url": image_url}
            case VoiceInput(m4a_content):
                return {"type": "text", "text": self._transcribe_audio(m4a_content, deadline)}
            case TextInput(text):
                return {"type": "text", "text": text}

    def _transcribe_audio(self, m4a_content: bytes, deadline: Deadline) -> str:
        model = self._settings.transcription_model
        if model is None:
            raise ReadingError(
                ErrorCode.VOICE_READER_NOT_CONFIGURED, "READING_TRANSCRIPTION_MODEL is not set."
            )
        transcript = self._post_request(
            "audio/transcriptions",
            deadline,
            data={"model": model, "response_format": "json"},
            files={"file": ("recording.m4a", m4a_content, "audio/mp4")},
        ).get("text")
        if not isinstance(transcript, str):
            raise ReadingError(ErrorCode.READER_FAILED, "The transcription has no `text` string.")
        if not transcript.strip():
            raise ReadingError(ErrorCode.NO_SPEECH, "The transcript is empty.")
        return transcript

    def _post_request(self, path: str, deadline: Deadline, **body_arguments: Any) -> dict[str, Any]:
        timeout = deadline.require_remaining_seconds()
        body = b""
        try:
            with self._client.stream("POST", path, timeout=timeout, **body_arguments) as response:
                for chunk in response.iter_bytes():
                    deadline.require_remaining_seconds()
                    body += chunk
                    if len(body) > MAX_RESPONSE_BYTES:
                        message = f"The provider's response exceeds {MAX_RESPONSE_BYTES} bytes."
                        raise ReadingError(ErrorCode.READER_FAILED, message)
        except httpx.TimeoutException:
            raise deadline.build_timeout_error() from None
        except httpx.HTTPError as error:
            message = f"The request to the provider failed with {type(error).__name__}."
            raise ReadingError(ErrorCode.READER_UNAVAILABLE, message) from None
        if not response.is_success:
            # The provider's own message is left out because it can quote the input.
            message = f"The provider answered {path} with status {response.status_code}."
            raise ReadingError(_classify_failure(response.status_code, body), message)
        return _parse_json_object(body)


def _encode_data_url(image: Image) -> str:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return f"data:image/jpeg;base64,{base64.b64encode(buffer.getvalue()).decode()}"


def _classify_failure(status: int, body: bytes) -> ErrorCode:
    # `insufficient_quota` means that the operator's credit is exhausted, so a retry cannot help.
    if status == HTTPStatus.TOO_MANY_REQUESTS and b"insufficient_quota" not in body:
        return ErrorCode.READER_BUSY
    if status in (HTTPStatus.BAD_REQUEST, HTTPStatus.UNPROCESSABLE_ENTITY):
        return ErrorCode.READER_FAILED
    return ErrorCode.READER_UNAVAILABLE


def _parse_completion(completion: dict[str, Any]) -> UnvalidatedFields:
    match completion.get("choices"):
        case [{"message": {"refusal": refusal}}, *_] if refusal:
            raise ReadingError(ErrorCode.READER_REFUSED, "The model refused the input.")
        case [{"finish_reason": "content_filter"}, *_]:
            raise ReadingError(ErrorCode.READER_REFUSED, "The content filter blocked the output.")
        case [{"finish_reason": "length"}, *_]:
            raise ReadingError(ErrorCode.READER_FAILED, "The output reached the token limit.")
        case [{"message": {"content": str(content)}}, *_]:
            return _parse_json_object(content)
    raise ReadingError(ErrorCode.READER_FAILED, "The completion has no message content.")


def _parse_json_object(document: str | bytes) -> dict[str, Any]:
    try:
        value = json.loads(document)
    except (ValueError, RecursionError):
        value = None
    if not isinstance(value, dict):
        raise ReadingError(ErrorCode.READER_FAILED, "The provider's output is not a JSON object.")
    return value
