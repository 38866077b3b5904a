"""Reads one file with the configured reader. Needs neither PostgreSQL nor Redis."""

import json
import os
from pathlib import Path

import click

from counterfoil.config import ConfigurationError
from counterfoil.reading.deadline import Deadline
from counterfoil.reading.draft_fields import validate_fields
from counterfoil.reading.errors import ReadingError
from counterfoil.reading.inputs import decode_photo, decode_text, decode_voice
from counterfoil.reading.reader import UNDETERMINED_LOCALE, Hints, ReaderInput
from counterfoil.reading.settings import create_reader

# A local file was not shrunk by the app, and may be a full-page scan.
MAX_FILE_PIXEL_COUNT = 80_000_000


def load_input(path: Path) -> ReaderInput:
    match path.suffix.lower():
        case ".m4a":
            return decode_voice(path.read_bytes())
        case ".txt":
            return decode_text(path.read_bytes())
        case _:
            return decode_photo(path.read_bytes(), MAX_FILE_PIXEL_COUNT)


@click.command()
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--locale", default=UNDETERMINED_LOCALE, help="BCP 47 tag, such as en-GB.")
def read_file(file: Path, locale: str) -> None:
    """Print the draft fields of FILE, a JPEG, .m4a or .txt file, as JSON."""
    hints = Hints(locale=locale.replace("_", "-"))
    try:
        fields = create_reader(os.environ).read_fields(load_input(file), hints, Deadline())
    except (ConfigurationError, ReadingError) as error:
        raise click.ClickException(str(error)) from None
    click.echo(json.dumps(validate_fields(fields, hints.today), ensure_ascii=False))


if __name__ == "__main__":
    read_file()
