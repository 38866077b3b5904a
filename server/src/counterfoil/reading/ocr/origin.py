"""The country and the currency of a receipt."""

import re
from collections import Counter
from collections.abc import Mapping

from babel import Locale, UnknownLocaleError
from babel.numbers import get_territory_currencies

US_STATES = (
    "A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]"
    "|T[NX]|UT|V[AT]|W[AIVY]"
)
MARKER_PATTERNS_BY_TERRITORY = {
    "MY": r"(?i:sdn\W*bhd|malaysia|selangor|johor|kuala lumpur|penang)|\+60",
    "JP": r"[ぁ-んァ-ン]{3,}|領収|消費税|税込|円|\+81",
    "GB": r"\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}$|\bGB ?\d{3}|(?i:\.co\.uk)|\+44|£",
    "US": rf"[A-Za-z]{{3}}(?:, ?| (?!ID|IN|OR|CO))(?:{US_STATES}),? ?\d{{5}}(?:-\d{{4}})?$",
    "CA": r"\b[A-Z]\d[A-Z] \d[A-Z]\d$|\bHST\b|\bTVQ\b",
    "AU": r"\bABN\W*\d|(?i:pty\W*ltd|\.com\.au)",
    "SG": r"(?i:singapore \d{6}|pte\W*ltd)",
    "CH": r"\bCHE-\d|\bCHF\b|\+41",
    "DE": r"(?i:\bmwst|\bust\W*id|steuer\W*nr)|\+49",
    "FR": r"(?i:\bsiret\b|\bttc\b)|\+33",
    "ES": r"\b[CN]\.?I\.?F\b|\+34",
    "IT": r"(?i:\bp\.? ?iva\b|partita iva|documento commerciale)|\+39",
    "NL": r"(?i:\bbtw\b|\bkvk\b)|\+31",
}

# Codes that are also common words, such as ALL, CUP, TRY and the Malaysian BHD, are left out.
CURRENCY_CODES = (
    "AED|AUD|BRL|CAD|CHF|CNY|CZK|DKK|EGP|EUR|GBP|HKD|HUF|IDR|ILS|INR|ISK|JOD|JPY|KES|KRW|KWD"
    "|MXN|MYR|NGN|NOK|NZD|OMR|PHP|PLN|QAR|SAR|SEK|SGD|THB|TND|TWD|USD|VND|XAF|XOF|ZAR"
)
CURRENCY_CODE_PATTERN = re.compile(rf"(?<![A-Za-z])(?:{CURRENCY_CODES})(?! ?[A-Za-z])")
SYMBOL_PATTERNS_BY_CURRENCY = {
    "GBP": "£",
    "EUR": r"€|\b(?i:euros?)\W*\d",
    "MYR": r"(?<![A-Za-z])RM(?:\W*\d+\.\d|\))",
    "BHD": r"\bBH?D\W*\d+\.\d{3}\b",
    "JPY": "円",
    "USD": r"\bUS\$",
    "SGD": r"\bS\$",
    "HKD": r"\bHK\$",
    "BRL": r"\bR\$",
    "IDR": r"\bRp\W*\d",
    "INR": "₹",
    "KRW": "₩",
    "THB": "฿",
    "TRY": "₺",
    "PLN": "zł",
    "CZK": "Kč",
}
CURRENCIES_BY_SHARED_SYMBOL = {
    "$": ("USD", "CAD", "AUD", "NZD", "SGD", "HKD", "TWD", "MXN", "ARS", "CLP", "COP"),
    "¥": ("JPY", "CNY"),
}


def parse_locale(tag: str) -> Locale | None:
    """Return the CLDR locale for the BCP 47 `tag`, or else the main locale of its region."""
    # A single-letter subtag starts the extensions, as in en-GB-u-ca-gregory.
    language, *subtags = re.split(r"-\w-", tag)[0].split("-")
    region = next((subtag for subtag in subtags if len(subtag) == 2), None)
    if region is None and language in ("und", "en"):
        # CLDR would assume the United States.
        return None
    for identifier in [f"{language}_{region}", f"und_{region}"] if region else [language]:
        try:
            locale = Locale.parse(identifier)
        except (UnknownLocaleError, ValueError):
            continue
        if region is None or locale.territory == region.upper():
            return locale
    return None


def detect_territory(text: str) -> str | None:
    """Return the country that the addresses, tax names and phone numbers in `text` point to."""
    return _get_most_common(_count_matches(MARKER_PATTERNS_BY_TERRITORY, text))


def detect_currency(text: str, territory: str | None, user_locale: Locale | None) -> str | None:
    """Return the printed currency, or else that of the receipt's `territory`.

    `user_locale` only resolves a shared symbol, because the user may be abroad.
    """
    # The territory's currency counts once and wins a tie against one misread symbol.
    match_counts = Counter(get_territory_currencies(territory)[:1] if territory else [])
    match_counts.update(_count_matches(SYMBOL_PATTERNS_BY_CURRENCY, text))
    match_counts.update(CURRENCY_CODE_PATTERN.findall(text))
    if match_counts:
        return _get_most_common(match_counts)
    if user_locale is None or user_locale.territory is None:
        return None
    for currency in get_territory_currencies(user_locale.territory):
        for symbol, currencies in CURRENCIES_BY_SHARED_SYMBOL.items():
            if symbol in text and currency in currencies:
                return currency
    return None


def _count_matches(patterns_by_key: Mapping[str, str], text: str) -> Counter[str]:
    return Counter(
        key
        for key, pattern in patterns_by_key.items()
        for _ in re.finditer(pattern, text, re.MULTILINE)
    )


def _get_most_common(counts: Counter[str]) -> str | None:
    return counts.most_common(1)[0][0] if counts else None
