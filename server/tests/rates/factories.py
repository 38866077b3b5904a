"""Publications and publishers' files with invented rates."""

import io
import json
import zipfile
from datetime import UTC, date, datetime
from decimal import Decimal

from counterfoil.rates.publications import Publication, Source
from counterfoil.rates.store import save_publications

# A Wednesday, after the ECB's publication time.
NOW = datetime(2024, 6, 12, 18, tzinfo=UTC)
TODAY = NOW.date()


def build_publication(source, day, rates):
    units_per_euro = {currency: Decimal(units) for currency, units in rates.items()}
    return Publication(source, date.fromisoformat(str(day)), units_per_euro)


def build_ecb_publication(day, **rates):
    return build_publication(Source.ECB, day, rates)


def build_monthly_publication(month, **rates):
    return build_publication(Source.INFOREURO, f"{month}-01", rates)


def store_publications(*publications):
    return save_publications(publications, TODAY)


def build_ecb_xml(dates):
    cubes = "".join(
        f"<Cube time='{day}'><Cube currency='GBP' rate='0.80'/></Cube>" for day in dates
    )
    return (
        "<gesmes:Envelope xmlns:gesmes='http://www.gesmes.org/xml/2002-08-01' "
        "xmlns='http://www.ecb.int/vocabulary/2002-08-01/eurofxref'>"
        f"<Cube>{cubes}</Cube></gesmes:Envelope>"
    ).encode()


def build_ecb_zip(dates):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("rates.csv", "Date,GBP,\n" + "".join(f"{day},0.80,\n" for day in dates))
    return buffer.getvalue()


def build_inforeuro_json(**rates):
    rows = [{"isoA3Code": code, "value": value, "comment": None} for code, value in rates.items()]
    return json.dumps(rows).encode()
