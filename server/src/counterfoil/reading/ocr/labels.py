"""Classification of a receipt line by the words of its label.

Patterns match the folded letters of a line without spaces, because OCR adds and drops spaces.
"""

import re
from enum import Enum, auto

from counterfoil.reading.ocr.origin import CURRENCY_CODES
from counterfoil.reading.ocr.text import fold_text


class Role(Enum):
    FINAL_TOTAL = auto()
    TOTAL = auto()
    # Counts only if the payment confirms it: it may be a product, a quantity or a tax.
    POSSIBLE_TOTAL = auto()
    SUBTOTAL = auto()
    TAX_TABLE_HEADER = auto()
    ROUNDING = auto()
    TIP = auto()
    CASH = auto()
    CASHLESS_PAYMENT = auto()
    AMOUNT_PAID = auto()
    CHANGE = auto()
    OTHER = auto()


TAX = "(?:tax|gst|sst|hst|vat|mwst|ust|steuer|tva|iva|btw|moms)"
FINAL_TOTAL = (
    "grandtotal|nett?total|payable|topay|(?:amount|amt|balance|total)due|rounded|afterround"
    "|afteradj|zuzahlen|zahlbetrag|endbetrag|endsumme|apayer|ttc|apagar|dapagare|complessivo"
    "|tebetalen|attbetala|総合計|請求"
)
TOTAL = (
    "total|totaal|amount|amt|balance|summe|summa|gesamt|betrag|montant|import[eo]|jumlah"
    "|合[計计]|総[計额額]|[總总][計计]|会[計计]|[買买]上げ?[計计]|現計"
)
TOTAL_QUALIFIER = (
    f"{TAX}(?:es)?|in[ck]l(?:usive|uding|uded|uido|us[ao]?)?|inc|with|after|sales?|bill|invoice"
    "|order|check|purchase|final|gross|nett?|due|(?:eat|dine)in|take(?:out|away)|items?|count|qty"
    "|articles?|refund|service|rounding|adj|brutto|rechnungs|factura|general|besar|euros?|rm|of"
    f"|税込み?|金額|[おご点円]|{CURRENCY_CODES.lower()}"
)

# The first pattern that matches decides, so each comes before the more general ones.
ROLE_PATTERNS = [
    (Role.TAX_TABLE_HEADER, f"{TAX}(?:summary|analysis|breakdown|code)|netto.*brutto|ht.*tva"),
    (Role.FINAL_TOTAL, "(?:total|amount|amt).*after(?:disc|saving|round|adj)|round(?:ed)?total"),
    (
        Role.OTHER,
        "saving|saved|disc|rabatt|remise|descuento|sconto|値引|割引|points|ポイント|suggest"
        "|点数|対象|cashback|残高"
        "|(?:card|remaining|previous|opening|available|new)balance",
    ),
    (
        Role.SUBTOTAL,
        f"su[bs]tota|zwischensumme|soustotal|(?:total|montant)ht|ex[ck]l|ex{TAX}|before|without"
        "|netto(?!tal|pay)|imponib|小[計计]|税抜",
    ),
    (
        Role.CHANGE,
        "(?<!ex)change|ruckgeld|wechselgeld|zuruck|rendu|cambio|^resto$|^troco|wisselgeld|^baki"
        "|[釣钓]|おつり|找[零續]",
    ),
    (
        Role.CASH,
        "cash(?!ier|ew)|tender|received|gegeben|^bar(?:geld|zahlung|eur|chf)?$|especes|efectivo"
        "|entregado|contant|tunai|[預预]|[現现]金",
    ),
    (Role.AMOUNT_PAID, "(?:total|amount)paid|importopagato"),
    (
        Role.CASHLESS_PAYMENT,
        "visa|master|amex|card|debit|credit|contactless|paid|payment|voucher|karte|carte|^cb"
        "|tarjeta|pagamento|クレジット|カード|電子マネー",
    ),
    (Role.POSSIBLE_TOTAL, "total(?:includes|[qo]ty|quantit|numberof|noof|unit)|^nett?$"),
    (
        Role.OTHER,
        f"(?:total|summe|importe|montant)(?:de|sales)?{TAX}(?!inc)|^(?:sales)?{TAX}"
        "|includedin|消費税|内税|外税|税[額合]",
    ),
    (Role.ROUNDING, "^(?!.*total).*(?:round(?:ing|off|adj)|rundung|arrondi|redondeo|arrotond)"),
    (Role.TIP, "^(?:add)?tips?(?:amount)?$|gratuity|trinkgeld|pourboire|propina|mancia"),
]
TOTAL_MISSPELLING_PATTERN = re.compile(r"t[o0cq]t[a4][l1i]|\b[il1]?otal|\btot[al]?\b")
MAX_UNKNOWN_LETTER_COUNT = 2


def classify_line(text: str) -> Role:
    folded_text = TOTAL_MISSPELLING_PATTERN.sub("total", fold_text(text))
    # "Total items 3.00" is a count, whereas "Total 3 items 12.00" is an amount.
    if re.search(r"total\W*items?", folded_text):
        return Role.POSSIBLE_TOTAL
    letters = re.sub(r"[\W\d_]", "", folded_text)
    for role, pattern in ROLE_PATTERNS:
        if re.search(pattern, letters):
            return role
    if not re.search(f"{FINAL_TOTAL}|{TOTAL}", letters):
        return Role.OTHER
    unknown_letters = re.sub(f"{FINAL_TOTAL}|{TOTAL}|{TOTAL_QUALIFIER}", "", letters)
    if len(unknown_letters) > MAX_UNKNOWN_LETTER_COUNT:
        return Role.POSSIBLE_TOTAL
    return Role.FINAL_TOTAL if re.search(FINAL_TOTAL, letters) else Role.TOTAL
