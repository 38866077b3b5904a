"""After a read, successful or not, nothing of the input or the result remains on the server."""

import base64
import json
import logging
import os
import sys

import pytest
from sqlalchemy import select

from counterfoil.app import Collaborators
from counterfoil.database import db
from counterfoil.reading import ReadingCollaborators
from tests.reading.factories import FIELDS, M4A_HEADER, build_completion, draw_receipt, encode_image
from tests.reading.fake_provider import TRANSCRIPTION_PATH

SECRET = "Zanzibar"
# Werkzeug writes a multipart file to disk above 512,000 bytes.
PADDING = SECRET.encode() * 80_000
PHOTO = (encode_image(draw_receipt(SECRET)) + PADDING, "image/jpeg")
VOICE = (M4A_HEADER + PADDING, "audio/mp4")
TEXT = (f"12.50 at {SECRET}".encode(), "text/plain")
MULTIPART = (
    b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n%b\r\n--x--'
    % PADDING,
    "multipart/form-data; boundary=x",
)
JPEG_SIGNATURES = ("JFIF", base64.b64encode(PHOTO[0][:9]).decode())

pytestmark = pytest.mark.parametrize(
    ("scenario", "upload", "expected_status"),
    [
        pytest.param("ocr", PHOTO, 200, id="OCR"),
        pytest.param("success", PHOTO, 200, id="photo"),
        pytest.param("success", VOICE, 200, id="voice"),
        pytest.param("success", TEXT, 200, id="text"),
        pytest.param("success", (PADDING, "image/jpeg"), 422, id="invalid image"),
        pytest.param("success", MULTIPART, 415, id="multipart"),
        pytest.param("error", VOICE, 503, id="provider error"),
        pytest.param("truncation", PHOTO, 502, id="truncated output"),
        pytest.param("exception", TEXT, 502, id="reader exception"),
    ],
)


class RaisingReader:
    def read_fields(self, reader_input, hints, deadline):
        raise ValueError(f"Cannot parse {reader_input.text}")


@pytest.fixture
def collaborators(scenario):
    reader = RaisingReader() if scenario == "exception" else None
    return Collaborators(reading=ReadingCollaborators(reader))


@pytest.fixture
def reader_variables(reader_variables, scenario):
    return {} if scenario == "ocr" else reader_variables


@pytest.fixture
def run_read(post_read, subscription, provider, scenario, upload, expected_status):
    content = json.dumps({**FIELDS, "payee": SECRET})
    provider.set_response({"text": SECRET}, path=TRANSCRIPTION_PATH)
    provider.set_response(build_completion(content[:-5] if scenario == "truncation" else content))
    if scenario == "error":
        provider.set_response({"error": {"message": f"Failed on {SECRET}"}}, 500)

    def send_upload():
        assert post_read(*upload).status_code == expected_status

    return send_upload


@pytest.fixture
def written_paths(monkeypatch):
    """Paths that Python opens for writing. A directory listing would miss an unlinked file."""
    monkeypatch.setattr(sys, "dont_write_bytecode", True)
    paths = []
    is_recording = True

    def record_write(event, arguments):
        if is_recording and event == "open" and arguments[2] & (os.O_WRONLY | os.O_RDWR):
            paths.append(arguments[0])

    # An audit hook cannot be removed.
    sys.addaudithook(record_write)
    yield paths
    is_recording = False


def dump_database():
    return {
        table.name: db.session.execute(select(table)).all() for table in db.metadata.sorted_tables
    }


def test_writes_no_file(run_read, written_paths):
    run_read()

    assert set(written_paths) <= {os.devnull}


def test_logs_no_input_or_result(run_read, caplog, capfd):
    caplog.set_level(logging.DEBUG)

    run_read()

    output = caplog.text + "".join(capfd.readouterr())
    assert [text for text in (SECRET, "12.50", *JPEG_SIGNATURES) if text in output] == []


def test_changes_no_row_in_postgresql(run_read):
    expected_rows = dump_database()

    run_read()

    assert dump_database() == expected_rows


def test_stores_only_counters_in_redis(run_read, redis_client, run_id):
    run_read()

    keys = list(redis_client.scan_iter(f"{run_id}:*", count=1000))
    assert {redis_client.get(key) for key in keys} in ({b"1"}, {b"0", b"1"})
    assert SECRET.encode() not in b"".join(keys)
