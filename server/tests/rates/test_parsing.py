from datetime import date

import pytest

from counterfoil.rates.parsing import MAX_FILE_BYTES, parse_ecb_file, parse_inforeuro_file
from counterfoil.rates.publications import MalformedFileError
from tests.rates.factories import (
    build_ecb_publication,
    build_ecb_xml,
    build_ecb_zip,
    build_inforeuro_json,
    build_monthly_publication,
)

JUNE = date(2024, 6, 1)
VALID_ECB_FILES = {
    "daily.xml": build_ecb_xml(["2024-06-04"]),
    "history.zip": build_ecb_zip(["2024-06-04"]),
    "history.csv": b"Date,GBP,RUB,\n2024-06-04,0.8,N/A,\n",
    "daily.csv": b"Date, GBP, \n04 June 2024, 0.80000, \n",
    "RESAVED.CSV": b"\xef\xbb\xbfDate,GBP\r\n2024-06-04,0.8\r\n\r\n",
}
MALFORMED_ECB_FILES = {
    "truncated.xml": VALID_ECB_FILES["daily.xml"][:-20],
    "truncated.zip": VALID_ECB_FILES["history.zip"][:-20],
    "truncated.csv": b"Date,GBP,\n2024-06-04,0.8",
    "entity.xml": b"<!DOCTYPE a [<!ENTITY b 'c'>]><a>&b;</a>",
    "html.csv": b"<html>Maintenance</html>",
    "binary.csv": b"\xff\xfe\x00",
    "ambiguous-date.csv": b"Date,GBP,\n04/06/2024,0.8,\n",
    "invalid-currency.csv": b"Date,Pound,\n2024-06-04,0.8,\n",
    "conflicting-rates.csv": b"Date,GBP,GBP,\n2024-06-04,0.8,0.9,\n",
    "unknown-suffix.txt": VALID_ECB_FILES["history.csv"],
}


@pytest.mark.parametrize("file_name", VALID_ECB_FILES)
def test_parses_each_ecb_format(file_name):
    publications = parse_ecb_file(file_name, VALID_ECB_FILES[file_name])

    assert publications == [build_ecb_publication("2024-06-04", GBP="0.8")]


@pytest.mark.parametrize("file_name", MALFORMED_ECB_FILES)
def test_rejects_a_malformed_ecb_file_by_name(file_name):
    with pytest.raises(MalformedFileError, match=file_name):
        parse_ecb_file(file_name, MALFORMED_ECB_FILES[file_name])


@pytest.mark.parametrize("rate", ["0", "-0.8", "NaN", "Infinity", "1E999", ""])
def test_rejects_a_rate_that_is_not_a_positive_decimal(rate):
    with pytest.raises(MalformedFileError, match="GBP must be a positive decimal"):
        parse_ecb_file("rates.csv", f"Date,GBP,\n2024-06-04,{rate},\n".encode())


def test_rejects_an_oversized_file():
    with pytest.raises(MalformedFileError, match="exceeds the limit"):
        parse_ecb_file("rates.csv", bytes(MAX_FILE_BYTES + 1))


def test_keeps_every_digit_of_a_monthly_rate():
    publication = parse_inforeuro_file(JUNE, b'[{"isoA3Code":"IRR","value":1234567.123456789012}]')

    assert publication == build_monthly_publication("2024-06", IRR="1234567.123456789012")


def test_maps_zig_to_its_iso_code():
    assert parse_inforeuro_file(JUNE, build_inforeuro_json(ZIG=30)).units_per_euro == {"ZWG": 30}


def test_skips_a_monthly_row_without_a_rate():
    content = build_inforeuro_json(VND=27000, KPW=None, SOS=0)

    assert parse_inforeuro_file(JUNE, content).units_per_euro == {"VND": 27000}


@pytest.mark.parametrize(
    "content",
    [b"[{", b'{"code": 5}', b"[1]", build_inforeuro_json(VND=-1), build_inforeuro_json(VND=True)],
)
def test_rejects_a_malformed_monthly_file(content):
    with pytest.raises(MalformedFileError, match="2024-06"):
        parse_inforeuro_file(JUNE, content)
