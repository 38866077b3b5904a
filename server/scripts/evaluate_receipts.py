"""Measures the configured reader on a directory of labelled receipts."""

import json
import os
import time
from collections import Counter
from decimal import Decimal
from difflib import SequenceMatcher
from io import BytesIO
from pathlib import Path
from statistics import median

import click
from PIL import Image, ImageOps

from counterfoil.reading.deadline import Deadline
from counterfoil.reading.draft_fields import DraftFields, validate_fields
from counterfoil.reading.errors import ReadingError
from counterfoil.reading.inputs import decode_photo
from counterfoil.reading.reader import UNDETERMINED_LOCALE, Hints, Reader
from counterfoil.reading.settings import create_reader

MAX_UPLOAD_SIDE_PIXELS = 1600
MAX_UPLOAD_BYTES = 200_000
MIN_PAYEE_SIMILARITY = 0.8


def shrink_photo(path: Path) -> bytes:
    """Return the image at `path` within the limits that the app applies before an upload."""
    with Image.open(path) as original:
        image = ImageOps.exif_transpose(original).convert("RGB")
    image.thumbnail((MAX_UPLOAD_SIDE_PIXELS, MAX_UPLOAD_SIDE_PIXELS))
    for quality in range(70, 0, -10):
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=quality)
        if buffer.tell() <= MAX_UPLOAD_BYTES:
            break
    return buffer.getvalue()


def read_photo(reader: Reader, content: bytes, hints: Hints) -> DraftFields:
    try:
        fields = reader.read_fields(decode_photo(content), hints, Deadline())
    except ReadingError as error:
        click.echo(f"{error.code}: {error.message}", err=True)
        fields = {}
    return validate_fields(fields, hints.today)


def score_fields(fields: DraftFields, labels: dict[str, str | None]) -> dict[str, bool]:
    amount = Decimal(fields["amount"]) if fields["amount"] else None
    expected_amount = -Decimal(labels["total"]) if labels["total"] else None
    is_date_correct = fields["date"] == labels["date"]
    payee_matcher = SequenceMatcher(
        a=(fields["payee"] or "").casefold(), b=(labels["merchant"] or "").casefold()
    )
    return {
        "total and date": amount == expected_amount and is_date_correct,
        "total": amount == expected_amount,
        "total correct or null": amount in (expected_amount, None),
        "date": is_date_correct,
        "currency": fields["currency"] == labels["currency"],
        "merchant": payee_matcher.ratio() >= MIN_PAYEE_SIMILARITY,
    }


@click.command()
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--locale", default=UNDETERMINED_LOCALE, help="The user's BCP 47 locale.")
def evaluate_receipts(directory: Path, locale: str) -> None:
    """Score the images in DIRECTORY against its expected.json.

    That file maps each file name to {"total", "date", "currency", "merchant"}, where "total" is
    positive for a purchase.
    """
    labels_by_file_name = json.loads((directory / "expected.json").read_bytes())
    reader = create_reader(os.environ)
    correct_counts: Counter[str] = Counter()
    durations = []
    for file_name, labels in labels_by_file_name.items():
        content = shrink_photo(directory / file_name)
        start_time = time.perf_counter()
        fields = read_photo(reader, content, Hints(locale=locale))
        durations.append(time.perf_counter() - start_time)

        scores = score_fields(fields, labels)
        correct_counts.update({name: int(is_correct) for name, is_correct in scores.items()})
        misses = {name: labels[name] for name in labels if scores.get(name) is False}
        click.echo(f"{file_name}: {fields}" + (f", expected {misses}" if misses else ""))

    for name, correct_count in correct_counts.items():
        click.echo(f"{name}: {correct_count} of {len(durations)}")
    click.echo(f"median: {median(durations):.2f} s, maximum: {max(durations):.2f} s")


if __name__ == "__main__":
    evaluate_receipts()
