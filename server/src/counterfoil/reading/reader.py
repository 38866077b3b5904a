"""The interface that every reader implements."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from typing import ClassVar, Literal, Protocol, TypeAlias

from PIL.Image import Image

from counterfoil.reading.deadline import Deadline

InputKind: TypeAlias = Literal["photo", "voice", "text"]
ReaderType: TypeAlias = Literal["ocr", "provider"]
UnvalidatedFields: TypeAlias = Mapping[str, object]

UNDETERMINED_LOCALE = "und"


@dataclass(frozen=True, repr=False)
class PhotoInput:
    kind: ClassVar[InputKind] = "photo"
    image: Image


@dataclass(frozen=True, repr=False)
class VoiceInput:
    kind: ClassVar[InputKind] = "voice"
    m4a_content: bytes


@dataclass(frozen=True, repr=False)
class TextInput:
    kind: ClassVar[InputKind] = "text"
    text: str


ReaderInput: TypeAlias = PhotoInput | VoiceInput | TextInput


@dataclass(frozen=True)
class Hints:
    """The client's calendar date and BCP 47 locale, which resolve dates and currency symbols."""

    today: date = field(default_factory=lambda: datetime.now(UTC).date())
    locale: str = UNDETERMINED_LOCALE


@dataclass(frozen=True)
class ReaderDescription:
    """What the app shows before it asks for consent."""

    type: ReaderType
    input_kinds: tuple[InputKind, ...]
    provider_name: str | None = None
    retention_days: int = 0


class Reader(Protocol):
    description: ReaderDescription

    def read_fields(
        self, reader_input: ReaderInput, hints: Hints, deadline: Deadline
    ) -> UnvalidatedFields:
        """Return `amount`, `currency`, `payee` and `date`, as contract.json defines them.

        Raises:
            ReadingError: The input kind is not supported, the read failed, or `deadline` passed.
        """
