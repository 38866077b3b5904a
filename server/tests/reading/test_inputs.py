import struct

import pytest
from PIL import ExifTags, Image

from counterfoil.reading.inputs import MEBIBYTE, decode_photo
from tests.assertions import assert_error
from tests.reading.factories import M4A_HEADER, build_jpeg, encode_image

pytestmark = pytest.mark.usefixtures("subscription")

JPEG = build_jpeg()


@pytest.mark.parametrize(
    "body",
    [JPEG[: len(JPEG) // 2], JPEG[:30], encode_image(Image.new("L", (80, 80)), "PNG")],
    ids=["truncated data", "truncated header", "PNG"],
)
def test_refuses_an_invalid_jpeg(post_read, body):
    assert_error(post_read(body, "image/jpeg"), 422, "invalid_image")


@pytest.mark.parametrize("side_pixels", [4097, 65000])
def test_refuses_too_many_pixels_from_the_header_alone(post_read, side_pixels):
    body = JPEG.replace(struct.pack(">HH", 240, 320), struct.pack(">HH", side_pixels, side_pixels))

    assert_error(post_read(body, "image/jpeg"), 413, "too_many_pixels")


@pytest.mark.parametrize("content_type", ["image/png", "multipart/form-data; boundary=x", None])
def test_refuses_another_content_type(post_read, content_type):
    assert_error(post_read(JPEG, content_type), 415, "unsupported_media_type")


@pytest.mark.parametrize(
    ("content_type", "max_byte_count"),
    [("image/jpeg", 4 * MEBIBYTE), ("audio/mp4", 2 * MEBIBYTE), ("text/plain", 4096)],
)
def test_refuses_an_oversized_body(post_read, content_type, max_byte_count):
    assert_error(post_read(b"x" * (max_byte_count + 1), content_type), 413, "payload_too_large")


def test_accepts_a_body_at_the_size_limit(post_read):
    assert post_read(M4A_HEADER.ljust(2 * MEBIBYTE), "audio/mp4").status_code == 200


def test_refuses_a_chunked_body(post_read):
    response = post_read(JPEG, "image/jpeg", {"Transfer-Encoding": "chunked"})

    assert_error(response, 411, "length_required")


@pytest.mark.parametrize("body", [b"RIFF\x00\x00\x00\x00WAVE", b"\x00\x00\x00\x18ftyp3gp4"])
def test_refuses_audio_that_is_not_m4a(post_read, body):
    assert_error(post_read(body, "audio/mp4"), 422, "invalid_audio")


@pytest.mark.parametrize("body", [b" \n", "café".encode("latin-1")])
def test_refuses_blank_or_undecodable_text(post_read, body):
    assert_error(post_read(body), 422, "invalid_text")


@pytest.mark.parametrize(
    "headers", [{"X-Client-Date": "yesterday"}, {"X-Client-Locale": "English, please"}]
)
def test_refuses_a_malformed_hint(post_read, headers):
    assert_error(post_read(headers=headers), 422, "validation_failed")


def test_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert decode_photo(build_jpeg((320, 240), exif=exif)).image.size == (240, 320)
