"""Parses the publishers' files. One invalid entry rejects the whole file."""

import csv
import io
import json
import re
import zipfile
import zlib
from collections.abc import Iterable
from datetime import date, datetime
from decimal import Decimal

from defusedxml import ElementTree

from counterfoil.rates.publications import MalformedFileError, Publication, Source

# The largest real file, the ECB's history in XML, has about 8 MB.
MAX_FILE_BYTES = 32 * 1024 * 1024
CURRENCY_PATTERN = re.compile("[A-Z]{3}")
RATE_PATTERN = re.compile(r"[0-9]{1,30}(\.[0-9]{1,30})?(E[+-]?[0-9]{1,2})?")
ECB_NAMESPACES = {"": "http://www.ecb.int/vocabulary/2002-08-01/eurofxref"}
ISO_CODES_BY_INFOREURO_CODE = {"ZIG": "ZWG"}


def parse_ecb_file(file_name: str, content: bytes) -> list[Publication]:
    """Return the publications in a daily, 90-day or history file of the ECB.

    Raises:
        MalformedFileError: `content` does not have the format that `file_name` indicates.
    """
    _require_size_within_limit(len(content))
    try:
        match file_name.lower().rpartition(".")[2]:
            case "xml":
                return _parse_ecb_xml(content)
            case "csv":
                return _parse_ecb_csv(content)
            case "zip":
                return _parse_ecb_csv(_extract_only_member(content))
    except (ValueError, csv.Error, ElementTree.ParseError, zipfile.BadZipFile, zlib.error) as error:
        raise MalformedFileError(f"{file_name} is not a valid ECB file: {error}") from error
    raise MalformedFileError(f"An ECB file must end in .xml, .csv or .zip, got {file_name}.")


def parse_inforeuro_file(month: date, content: bytes) -> Publication:
    """Return the publication in an InforEuro response, which does not state its own `month`.

    Raises:
        MalformedFileError: `content` is not a JSON array of InforEuro rows.
    """
    _require_size_within_limit(len(content))
    try:
        units_per_euro = _parse_inforeuro_rows(json.loads(content, parse_float=Decimal))
    except ValueError as error:
        raise MalformedFileError(f"Invalid InforEuro file for {month:%Y-%m}: {error}") from error
    return Publication(Source.INFOREURO, month.replace(day=1), units_per_euro)


def _parse_inforeuro_rows(rows: object) -> dict[str, Decimal]:
    if not isinstance(rows, list):
        raise ValueError("expected a JSON array")
    entries = []
    for index, row in enumerate(rows):
        match row:
            case {"isoA3Code": _, "value": None | 0}:
                continue  # The Commission lists the currency but set no rate for the month.
            case {"isoA3Code": str(code), "value": value}:
                entries.append((ISO_CODES_BY_INFOREURO_CODE.get(code, code), str(value)))
            case _:
                raise ValueError(f"the row at index {index} needs isoA3Code and value")
    return _parse_rates(entries)


def _parse_ecb_xml(content: bytes) -> list[Publication]:
    publications = []
    for cube in ElementTree.fromstring(content).iterfind("Cube/Cube", ECB_NAMESPACES):
        day = date.fromisoformat(cube.get("time", ""))
        entries = ((entry.get("currency", ""), entry.get("rate", "")) for entry in cube)
        publications.append(Publication(Source.ECB, day, _parse_rates(entries)))
    return publications


def _parse_ecb_csv(content: bytes) -> list[Publication]:
    reader = csv.reader(content.decode("utf-8-sig").splitlines(), skipinitialspace=True)
    header = next(reader, [])
    if header[:1] != ["Date"]:
        raise ValueError("the first column must be Date")
    publications = []
    for row in filter(None, reader):
        if len(row) != len(header):
            raise ValueError(f"line {reader.line_num} has {len(row)} of {len(header)} columns")
        # The trailing comma of each line makes a last column with no name.
        columns = zip(header[1:], row[1:], strict=True)
        entries = ((code, value) for code, value in columns if code and value != "N/A")
        publications.append(Publication(Source.ECB, _parse_csv_date(row[0]), _parse_rates(entries)))
    return publications


def _parse_csv_date(text: str) -> date:
    """Parse "31 December 2026" (the daily file) or "2026-12-31" (the history)."""
    if " " in text:
        return datetime.strptime(text, "%d %B %Y").date()  # noqa: DTZ007
    return date.fromisoformat(text)


def _parse_rates(entries: Iterable[tuple[str, str]]) -> dict[str, Decimal]:
    units_per_euro: dict[str, Decimal] = {}
    for currency, text in entries:
        if not CURRENCY_PATTERN.fullmatch(currency):
            raise ValueError(f"{currency!r} is not a currency code")
        if not RATE_PATTERN.fullmatch(text) or not (units := Decimal(text)):
            raise ValueError(f"the rate of {currency} must be a positive decimal, got {text!r}")
        if units_per_euro.setdefault(currency, units) != units:
            raise ValueError(f"{currency} has two different rates")
    return units_per_euro


def _extract_only_member(content: bytes) -> bytes:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
        if len(members) != 1:
            raise ValueError(f"the archive must hold one file, got {len(members)}")
        _require_size_within_limit(members[0].file_size)
        return archive.read(members[0])


def _require_size_within_limit(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise MalformedFileError(f"The file exceeds the limit of {MAX_FILE_BYTES} bytes.")
