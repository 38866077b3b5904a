import base64
import json
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from counterfoil.reading.contract import RESPONSE_FORMAT
from tests.assertions import assert_error
from tests.reading.factories import FIELDS, M4A_HEADER, build_completion, build_jpeg
from tests.reading.fake_provider import TRANSCRIPTION_PATH

pytestmark = pytest.mark.usefixtures("subscription")


def get_user_content(request):
    return request.json["messages"][1]["content"]


def decode_sent_image(request):
    data_url = get_user_content(request)[0]["image_url"]["url"]
    return base64.b64decode(data_url.removeprefix("data:image/jpeg;base64,"), validate=True)


def test_returns_the_fields_of_the_completion(post_read):
    assert post_read().json == FIELDS


def test_requests_strict_output_that_is_not_stored(post_read, provider):
    post_read()

    body = provider.requests[0].json
    assert (body["model"], body["store"]) == ("vision-model", False)
    assert body["response_format"] == RESPONSE_FORMAT


def test_authenticates_with_the_provider_key(post_read, provider):
    post_read()

    assert provider.requests[0].headers["Authorization"] == "Bearer test-key"


def test_puts_the_hints_in_the_system_prompt(post_read, provider):
    post_read(headers={"X-Client-Date": "2026-03-05", "X-Client-Locale": "en-GB"})

    prompt = provider.requests[0].json["messages"][0]["content"]
    assert prompt.endswith("Today's date: 2026-03-05. The user's locale: en-GB.")


def test_sends_a_photo_as_a_data_url(post_read, provider):
    post_read(build_jpeg((320, 240)), "image/jpeg")

    image = Image.open(BytesIO(decode_sent_image(provider.requests[0])))
    assert (image.format, image.size) == ("JPEG", (320, 240))


def test_removes_the_metadata_of_a_photo(post_read, provider):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private metadata"

    post_read(build_jpeg(exif=exif, comment="private metadata"), "image/jpeg")

    assert b"private metadata" not in decode_sent_image(provider.requests[0])


def test_uploads_a_recording_as_an_m4a_file(post_read, provider):
    post_read(M4A_HEADER, "audio/mp4")

    request = provider.requests[0]
    assert request.form["model"] == "speech-model"
    assert request.files["file"].filename.endswith(".m4a")
    assert request.files["file"].read() == M4A_HEADER


def test_sends_the_transcript_to_the_chat_model(post_read, provider):
    provider.set_response({"text": "Four pounds for tea"}, path=TRANSCRIPTION_PATH)

    post_read(M4A_HEADER, "audio/mp4")

    assert get_user_content(provider.requests[1])[0]["text"] == "Four pounds for tea"


def test_reports_an_empty_transcript(post_read, provider):
    provider.set_response({"text": " "}, path=TRANSCRIPTION_PATH)

    assert_error(post_read(M4A_HEADER, "audio/mp4"), 422, "no_speech")


@pytest.mark.parametrize("variables", [{"READING_TRANSCRIPTION_MODEL": ""}])
def test_refuses_voice_without_a_transcription_model(post_read):
    assert_error(post_read(M4A_HEADER, "audio/mp4"), 422, "voice_reader_not_configured")


def test_replaces_only_the_invalid_field_with_null(post_read, provider):
    provider.set_response(build_completion(json.dumps({**FIELDS, "amount": "twelve", "tip": 1})))

    assert post_read().json == {**FIELDS, "amount": None}


@pytest.mark.parametrize(
    ("status", "provider_code", "expected_status", "expected_code"),
    [
        (429, "rate_limit_exceeded", 503, "reader_busy"),
        (429, "insufficient_quota", 503, "reader_unavailable"),
        (401, "invalid_api_key", 503, "reader_unavailable"),
        (500, None, 503, "reader_unavailable"),
        (400, "invalid_value", 502, "reader_failed"),
    ],
)
def test_maps_an_error_status(
    post_read, provider, status, provider_code, expected_status, expected_code
):
    provider.set_response({"error": {"message": "Failed.", "code": provider_code}}, status)

    assert_error(post_read(), expected_status, expected_code)


@pytest.mark.parametrize(
    "completion",
    [build_completion(refusal="I can't help."), build_completion("", "content_filter")],
)
def test_reports_a_refusal(post_read, provider, completion):
    provider.set_response(completion)

    assert_error(post_read(), 422, "reader_refused")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_completion('{"amount": "-12'), id="truncated content"),
        pytest.param(build_completion(finish_reason="length"), id="token limit"),
        pytest.param(json.dumps(build_completion())[:40], id="truncated body"),
        pytest.param(build_completion("[]"), id="array"),
        pytest.param({"choices": []}, id="no choice"),
        pytest.param({**build_completion(), "padding": "x" * 300_000}, id="oversized"),
    ],
)
def test_reports_malformed_output(post_read, provider, body):
    provider.set_response(body)

    assert_error(post_read(), 502, "reader_failed")


@pytest.mark.parametrize("variables", [{"READING_TIMEOUT_SECONDS": "1"}])
@pytest.mark.parametrize("heartbeat", [None, b" "])
def test_ends_a_stalled_read_at_the_deadline(post_read, provider, heartbeat):
    provider.stall_response(heartbeat)

    assert_error(post_read(), 504, "reader_timeout")


def test_does_not_follow_a_redirect(post_read, provider):
    provider.set_response({}, 307, headers={"Location": TRANSCRIPTION_PATH})

    post_read()

    assert len(provider.requests) == 1


class TestUnreachableProvider:
    @pytest.fixture
    def variables(self, closed_port):
        return {"READING_PROVIDER_URL": f"http://127.0.0.1:{closed_port}/v1"}

    def test_reports_the_reader_as_unavailable(self, post_read):
        assert_error(post_read(), 503, "reader_unavailable")
