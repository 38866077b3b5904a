"""The OCR reader with its real engine, on drawn receipts."""

import json
import subprocess
import sys

import pytest
from click.testing import CliRunner
from PIL import Image

from counterfoil.reading.__main__ import read_file
from counterfoil.reading.settings import PROVIDER_VARIABLES
from tests.assertions import assert_error
from tests.reading.factories import FIELDS, M4A_HEADER, build_jpeg, draw_receipt, encode_image


@pytest.fixture
def reader_variables():
    return {}


@pytest.fixture
def runner():
    return CliRunner(env=dict.fromkeys(["DATABASE_URL", "REDIS_URL", *PROVIDER_VARIABLES]))


@pytest.mark.parametrize("angle", [0, 8, 90, 180])
def test_reads_a_rotated_receipt(post_read, subscription, angle):
    image = draw_receipt().rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor="gray")

    assert post_read(encode_image(image), "image/jpeg").json == FIELDS


@pytest.mark.parametrize("size", [(320, 240), (1, 1), (2000, 64)])
def test_returns_nulls_for_an_image_without_text(post_read, subscription, size):
    assert post_read(build_jpeg(size), "image/jpeg").json == dict.fromkeys(FIELDS)


def test_reports_that_no_voice_reader_is_configured(post_read, subscription):
    assert_error(post_read(M4A_HEADER, "audio/mp4"), 422, "voice_reader_not_configured")


def test_reports_that_no_text_reader_is_configured(post_read, subscription):
    assert_error(post_read(), 422, "text_reader_not_configured")


def test_command_reads_a_scan_above_the_upload_pixel_limit(runner, tmp_path):
    path = tmp_path / "scan.jpg"
    draw_receipt().resize((4900, 4200)).save(path)

    result = runner.invoke(read_file, [str(path), "--locale", "en-MY"])

    assert json.loads(result.stdout) == FIELDS


def test_command_reports_an_invalid_file(runner, tmp_path):
    path = tmp_path / "scan.jpg"
    path.write_text("not an image")

    result = runner.invoke(read_file, [str(path)])

    assert (result.exit_code, result.stderr) == (1, "Error: The input is not a complete JPEG.\n")


def test_engine_writes_no_telemetry_or_temporary_file(tmp_path):
    path = tmp_path / "receipt.jpg"
    draw_receipt().save(path)

    subprocess.run(
        [sys.executable, "-m", "counterfoil.reading", path],
        env={"HOME": str(tmp_path), "TMPDIR": str(tmp_path)},
        check=True,
    )

    assert list(tmp_path.iterdir()) == [path]
