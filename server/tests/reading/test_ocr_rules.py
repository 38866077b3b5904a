"""The rules that turn recognized lines into fields. "|" separates the lines of a receipt."""

from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from counterfoil.reading.ocr.layout import Line
from counterfoil.reading.ocr.reader import extract_fields
from counterfoil.reading.reader import Hints

TODAY = date(2026, 6, 15)

TOTAL_CASES = {
    "tax-exclusive subtotal": ("Subtotal 10.00|Tax 0.80|Total 10.80", "-10.80"),
    "tax total below": ("Total incl. GST 10.60|Total GST 0.60", "-10.60"),
    "included tax": ("Total 10.60|Total includes 6% GST 0.60", "-10.60"),
    "tax table": ("Total 10.60|GST Summary|SR 10.00 0.60|Total 10.00 0.60", "-10.60"),
    "cash and change": ("Total 7.35|Cash 20.00|Change 12.65", "-7.35"),
    "split payment": ("Total 30.00|Voucher 10.00|Cash 25.00|Change 5.00", "-30.00"),
    "cash back": ("Balance 27.02|Debit 47.02|Cash back 20.00", "-27.02"),
    "discount": ("Total 20.00|Savings 2.50|Total to pay 17.50|Total savings 2.50", "-17.50"),
    "rounded total": ("Total 9.98|Rounding 0.02|Total 10.00", "-10.00"),
    "rounding without a second total": ("Total 9.97|Rounding adj 0.02", "-9.95"),
    "rounding shown by the change": ("Total 9.97|Cash 20.00|Change 10.05", "-9.95"),
    "tip after the payment": ("Total 40.00|Visa 40.00|Tip 8.00|Total 48.00", "-48.00"),
    "suggested tip": ("Total 40.00|20% Tip 8.00 Total 48.00", "-40.00"),
    "settled balance": ("Total 15.00|Amount due 0.00", "-15.00"),
    "quantity": ("Total 3.20|Total Qty 12.00", "-3.20"),
    "products named like labels": (
        "Colgate Total 3.50|Birthday card 2.00|Total 5.50|Cash 10.00|Change 4.50",
        "-5.50",
    ),
    "amount on the next line": ("TOTAL|£18.20", "-18.20"),
    "misread label": ("T0TA1 18.20", "-18.20"),
    "illegible label": ("7~l 18.20|Cash 20.00|Change 1.80", "-18.20"),
    "misread total": ("Subtotal 18.20|Total 78.20|Cash 20.00|Change 1.80", "-18.20"),
    "comma grouping": ("Total $1,412.66", "-1412.66"),
    "point grouping": ("Summe EUR 1.412,66", "-1412.66"),
    "space grouping": ("Total HT 1 177,22|Total TTC 1 412,66 €", "-1412.66"),
    "Spanish": ("Importe total 30,25|Importe IVA 21% 5,25", "-30.25"),
    "Japanese": ("小計 ¥1,100|消費税 ¥88|合 計 ¥1,188|合計点数 3点|お預り ¥2,000", "-1188"),
    "omitted minor unit": ("Total Rp 125.000", "-125000"),
    "three minor digits": ("Total KWD 12.750", "-12.750"),
    "refund": ("REFUND|Total -1,249.00", "1249.00"),
    "returns policy": ("Total ----12.00|No refunds", "-12.00"),
    "items only": ("Bananas 1.10|Total Greek yogurt 2.75|Gift card 25.00", None),
    "subtotal only": ("Bananas 1.10|Subtotal 1.10", None),
    "contradicted total": ("Total 78.20|Cash 20.00|Change 1.80", None),
}


def extract_from_text(text, locale="en-GB"):
    return extract_fields([Line(line) for line in text.split("|")], Hints(TODAY, locale))


@pytest.mark.parametrize(("text", "expected"), TOTAL_CASES.values(), ids=TOTAL_CASES)
def test_finds_the_signed_total(text, expected):
    assert extract_from_text(text)["amount"] == expected


def test_rejects_an_unconfirmed_total_of_low_confidence():
    assert extract_fields([Line("Total 18.20", confidence=0.6)], Hints())["amount"] is None


@pytest.mark.parametrize(
    "text",
    [
        "04/03/2026",
        "4.3.26",
        "2026-03-04",
        "04MAR26",
        "Wed 4th March 2026",
        "Mar 4, 2026",
        "4. März 2026",
        "4 de marzo de 2026",
        "2026年3月4日",
        "令和8年3月4日",
        "04/03/202610:15",
        "Pax 2 Date 04 Mar 2026",
        "Return by 03/04/2026|04/03/26",
        "Lot 2/10/15|Date 04/03/26",
    ],
)
def test_finds_the_purchase_date(text):
    assert extract_from_text(text)["date"] == "2026-03-04"


@pytest.mark.parametrize(
    ("text", "locale", "expected"),
    [
        ("04/03/2026", "en-US", "2026-04-03"),
        ("04/03/2026", "en-MY", "2026-03-04"),
        ("04/03/2026", "en-US-u-ca-gregory", "2026-04-03"),
        ("04/03/2026", "zz", "2026-03-04"),
        ("25/03/2026", "en-US", "2026-03-25"),
        ("Austin, TX 78701|04/03/2026", "en-GB", "2026-04-03"),
        ("Total £3.00|04/03/2026", "en-US", "2026-03-04"),
        ("領収書|26/03/04", "en-GB", "2026-03-04"),
    ],
)
def test_orders_day_and_month_by_the_receipt_and_then_the_locale(text, locale, expected):
    assert extract_from_text(text, locale)["date"] == expected


@pytest.mark.parametrize("text", ["Tel 01.02.03.04.05", "31/02/2026", "25/12/2031", "10:15:20"])
def test_finds_no_date(text):
    assert extract_from_text(text)["date"] is None


@pytest.mark.parametrize(
    ("text", "locale", "expected"),
    [
        ("さくら食堂|合計 4200", "en-GB", "JPY"),
        ("Total 3,00 €", "en-GB", "EUR"),
        ("Maju Sdn Bhd|Total $3.00", "en-US", "MYR"),
        ("MAJU SDN BHD|Total 3.00|MAJU SDN BHD", "en-GB", "MYR"),
        ("MWST 8.1%|Total CHF 3.00", "de-DE", "CHF"),
        ("Total $3.00", "en-CA", "CAD"),
        ("Total $3.00", "en-GB", None),
        ("Total 3.00", "en-GB", None),
    ],
)
def test_finds_the_currency(text, locale, expected):
    assert extract_from_text(text, locale)["currency"] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("TAX INVOICE|Corner Shop|18 Mill Road", "Corner Shop"),
        ("*** Welcome to Corner Shop! ***", "Corner Shop"),
        ("Fresh every day|Maju Sdn Bhd (123456-X)", "Maju Sdn Bhd"),
        ("Kedai Maju|Sdn Bhd", "Kedai Maju Sdn Bhd"),
        ("Bananas 1.10|Oat milk", None),
    ],
)
def test_finds_the_merchant(text, expected):
    assert extract_from_text(text)["payee"] == expected


@settings(derandomize=True, deadline=None)
@given(st.text("0123456789.,:/-% |$£¥", max_size=80))
def test_never_returns_an_unlabeled_amount(text):
    assert extract_from_text(text)["amount"] is None
