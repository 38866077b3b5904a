"""The reader for a server that has no model provider."""

from collections.abc import Sequence

import gevent
from PIL.Image import Image

from counterfoil.reading.deadline import BoundedExecutor, Deadline
from counterfoil.reading.errors import ErrorCode, ReadingError
from counterfoil.reading.ocr.dates import find_date
from counterfoil.reading.ocr.engine import recognize_lines
from counterfoil.reading.ocr.layout import Line
from counterfoil.reading.ocr.merchants import find_merchant
from counterfoil.reading.ocr.origin import detect_currency, detect_territory, parse_locale
from counterfoil.reading.ocr.totals import find_signed_total
from counterfoil.reading.reader import (
    Hints,
    PhotoInput,
    ReaderDescription,
    ReaderInput,
    TextInput,
    UnvalidatedFields,
    VoiceInput,
)

MAX_QUEUED_READS = 8
NO_PROVIDER_MESSAGE = "This server reads only receipts, because READING_PROVIDER_URL is not set."


class OcrReader:
    description = ReaderDescription("ocr", ("photo",))

    def __init__(self) -> None:
        # The engine is not thread-safe, and one read already uses several cores.
        self._executor = BoundedExecutor(worker_count=1, queue_size=MAX_QUEUED_READS)

    def read_fields(
        self, reader_input: ReaderInput, hints: Hints, deadline: Deadline
    ) -> UnvalidatedFields:
        match reader_input:
            case PhotoInput(image):
                lines = self._executor.run_job(lambda: _recognize_on_native_thread(image), deadline)
                return extract_fields(lines, hints)
            case VoiceInput():
                raise ReadingError(ErrorCode.VOICE_READER_NOT_CONFIGURED, NO_PROVIDER_MESSAGE)
            case TextInput():
                raise ReadingError(ErrorCode.TEXT_READER_NOT_CONFIGURED, NO_PROVIDER_MESSAGE)


def extract_fields(lines: Sequence[Line], hints: Hints) -> UnvalidatedFields:
    text = "\n".join(line.text for line in lines)
    territory = detect_territory(text)
    user_locale = parse_locale(hints.locale)
    receipt_locale = parse_locale(f"und-{territory}") if territory else user_locale

    currency = detect_currency(text, territory, user_locale)
    total = find_signed_total(lines, currency)
    purchase_date = find_date(lines, receipt_locale, hints.today)
    return {
        "amount": f"{total:f}" if total else None,
        "currency": currency,
        "payee": find_merchant(lines),
        "date": purchase_date.isoformat() if purchase_date else None,
    }


def _recognize_on_native_thread(image: Image) -> list[Line]:
    # In a gevent worker the executor's threads are greenlets, so inference there would block
    # every other request of the process.
    lines: list[Line] = gevent.get_hub().threadpool.apply(recognize_lines, (image,))
    return lines
