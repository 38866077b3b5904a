import pytest
from sqlalchemy import select

from counterfoil.database import db
from counterfoil.rates.models import RatePublication
from tests.rates.factories import build_ecb_xml, build_ecb_zip, build_inforeuro_json


@pytest.fixture
def import_file(app, tmp_path):
    def run_command(file_name, content, *options):
        path = tmp_path / file_name
        path.write_bytes(content)
        return app.test_cli_runner().invoke(args=["rates", "import", str(path), *options])

    return run_command


def get_euro_rate(client, quote):
    return client.get(f"/rates?base=EUR&quote={quote}&date=2024-06-04").json["value"]


def test_reports_the_added_and_skipped_counts(import_file):
    import_file("daily.xml", build_ecb_xml(["2024-06-04"]))

    result = import_file("history.zip", build_ecb_zip(["2024-06-05", "2024-06-04", "2024-06-03"]))

    assert result.output == "Publications added: 2. Already stored: 1.\n"


def test_a_later_file_never_changes_a_stored_rate(import_file, client):
    import_file("first.csv", b"Date,GBP,\n2024-06-04,0.84,\n")

    import_file("second.csv", b"Date,GBP,\n2024-06-04,0.90,\n")

    assert get_euro_rate(client, "GBP") == "0.84"


def test_imports_a_monthly_file_for_the_given_month(import_file, client):
    import_file("rates.json", build_inforeuro_json(VND=27000), "--month", "2024-06")

    assert get_euro_rate(client, "VND") == "27000"


def test_a_monthly_file_requires_its_month(import_file):
    result = import_file("rates.json", build_inforeuro_json(VND=27000))

    assert "pass --month" in result.output


@pytest.mark.parametrize(
    ("last_line", "expected"),
    [
        ("2024-06-03,abc,", "must be a positive decimal"),
        ("2024-06-03,N/A,", "no rates for 2024-06-03"),
        ("2024-06-04,0.9,", "2024-06-04 occurs twice"),
        ("2024-06-13,0.9,", "2024-06-13 is outside"),
    ],
)
def test_one_invalid_line_imports_nothing(import_file, last_line, expected):
    result = import_file("rates.csv", f"Date,GBP,\n2024-06-04,0.8,\n{last_line}\n".encode())

    assert result.exit_code == 1
    assert expected in result.output
    assert db.session.scalars(select(RatePublication)).all() == []


def test_a_well_formed_document_without_rates_is_refused(import_file):
    assert "has no rates" in import_file("daily.xml", b"<html/>").output
