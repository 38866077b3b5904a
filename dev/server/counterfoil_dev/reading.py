"""Development fakes for `counterfoil.reading`."""

from dataclasses import replace

from counterfoil.config import Environment
from counterfoil.reading import ReadingCollaborators
from counterfoil.reading.deadline import Deadline
from counterfoil.reading.reader import Hints, Reader, ReaderInput, UnvalidatedFields
from counterfoil.reading.settings import create_reader

FIXED_FIELDS_BY_INPUT_KIND = {
    "voice": {"amount": "-4.20", "currency": "GBP", "payee": "Harbour Coffee"},
    "text": {"amount": "-18.50", "currency": "GBP", "payee": "Market Hall"},
}


class FakeFallbackReader:
    """Returns a fixed record for each input kind that `real_reader` does not read."""

    def __init__(self, real_reader: Reader) -> None:
        self.description = replace(real_reader.description, input_kinds=("photo", "voice", "text"))
        self._real_reader = real_reader

    def read_fields(
        self, reader_input: ReaderInput, hints: Hints, deadline: Deadline
    ) -> UnvalidatedFields:
        if reader_input.kind in self._real_reader.description.input_kinds:
            return self._real_reader.read_fields(reader_input, hints, deadline)
        return {**FIXED_FIELDS_BY_INPUT_KIND[reader_input.kind], "date": hints.today.isoformat()}


def create_collaborators(environment: Environment) -> ReadingCollaborators:
    return ReadingCollaborators(reader=FakeFallbackReader(create_reader(environment)))
