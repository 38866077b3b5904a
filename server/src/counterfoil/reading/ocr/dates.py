"""Selection of the purchase date among a receipt's dates."""

import re
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from functools import cache

from babel import Locale
from babel.dates import get_month_names

from counterfoil.reading.ocr.layout import Line
from counterfoil.reading.ocr.text import fold_text

MONTH_NAME_LANGUAGES = ("en", "en_GB", "de", "fr", "es", "it", "nl", "pt", "ms")
REIWA_YEAR_OFFSET = 2018
MIN_YEAR = 2000
# The shop's time zone can be a day ahead of the client's.
MAX_FUTURE_OFFSET = timedelta(days=1)

START = r"(?<!\d)(?<!\d[./-])"
# OCR can join the time to the date.
END = r"(?=\d\d:\d\d|(?![./:-]?\d)|-\d\d?:)"
YEAR = r"(20\d\d|\d\d)"
ORDINAL_DAY = r"(\d\d?)(?:st|nd|rd|th|er)?"
SEPARATOR = r"(?: de |[ ,./'-]{0,3})"

# Each pattern has three groups in the given order. None means that the order is ambiguous.
DATE_PATTERNS = [
    (rf"{START}{YEAR} ?年 ?(\d\d?) ?月 ?(\d\d?)", "ymd"),
    (rf"{START}(20\d\d)[./-] ?(\d\d?)[./-] ?(\d\d?){END}", "ymd"),
    (rf"{START}{ORDINAL_DAY}{SEPARATOR}([a-z]{{3,10}}){SEPARATOR}{YEAR}{END}", "dmy"),
    (rf"\b([a-z]{{3,10}}){SEPARATOR}{ORDINAL_DAY}[ ,./'-]{{1,3}}{YEAR}{END}", "mdy"),
    *(
        (rf"{START}(\d\d?){separator}(\d\d?){separator}{YEAR}{END}", None)
        for separator in (" ?/ ?", "-", r"\. ?")
    ),
]
DATE_LABEL_PATTERN = re.compile(r"date|datum|fecha|data|tarikh|日[付時]")
TIME_PATTERN = re.compile(r"\d[:h時]\d\d")
OTHER_DATE_PATTERN = re.compile(
    r"\bexp|valid|until|before|\bdue\b|return|\bsince\b|\bends\b|gultig|\bbis\b|valable|jusqu"
    r"|hasta|期限|まで"
)


def find_date(lines: Sequence[Line], locale: Locale | None, today: date) -> date | None:
    """Return the first date that has the most signs of being the purchase date."""
    preferred_order = _get_field_order(locale)
    scored_dates = []
    for line in lines:
        text = _convert_reiwa_year(fold_text(line.text))
        score = bool(DATE_LABEL_PATTERN.search(text)) + bool(TIME_PATTERN.search(text))
        for start_index, found_date in _find_dates(text, preferred_order, today):
            if not OTHER_DATE_PATTERN.search(text[:start_index]):
                has_full_year = str(found_date.year) in text
                scored_dates.append((score + has_full_year, found_date))
    return max(scored_dates, key=lambda item: item[0])[1] if scored_dates else None


def _get_field_order(locale: Locale | None) -> str:
    if locale is None:
        return "dmy"
    pattern = locale.date_formats["short"].pattern.lower()
    return "".join(sorted("dmy", key=pattern.find))


def _convert_reiwa_year(text: str) -> str:
    return re.sub(r"令和 ?(\d\d?)", lambda match: str(int(match[1]) + REIWA_YEAR_OFFSET), text)


def _find_dates(text: str, preferred_order: str, today: date) -> Iterator[tuple[int, date]]:
    """Yield the start index and the first plausible reading of each date in `text`."""
    for pattern, fixed_order in DATE_PATTERNS:
        # The lookahead lets matches overlap, so that a false match cannot hide a date.
        for match in re.finditer(f"(?={pattern})", text):
            for order in [fixed_order] if fixed_order else [preferred_order, "dmy", "mdy"]:
                year, month, day = (match[order.index(field) + 1] for field in "ymd")
                found_date = _build_date(year, month, day)
                if found_date and found_date - today <= MAX_FUTURE_OFFSET:
                    yield match.start(), found_date
                    break


def _build_date(year: str, month: str, day: str) -> date | None:
    if len(year) == 1:
        return None
    month_number = int(month) if month.isdecimal() else _load_month_numbers().get(month, 0)
    try:
        return date(MIN_YEAR + int(year[-2:]), month_number, int(day))
    except ValueError:
        return None


@cache
def _load_month_numbers() -> dict[str, int]:
    return {
        fold_text(name).rstrip("."): number
        for language in MONTH_NAME_LANGUAGES
        for names in (
            get_month_names("wide", locale=language),
            get_month_names("abbreviated", locale=language),
        )
        for number, name in names.items()
    }
