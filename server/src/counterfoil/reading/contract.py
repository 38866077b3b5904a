"""The prompt and response schema of contract.json, which the app's own-agent client shares."""

import json
from importlib.resources import files
from typing import Any

from counterfoil.reading.reader import Hints

_CONTRACT = json.loads(files("counterfoil.reading").joinpath("contract.json").read_bytes())

RESPONSE_FORMAT: dict[str, Any] = _CONTRACT["responseFormat"]


def build_system_prompt(hints: Hints) -> str:
    hints_line = _CONTRACT["hintsTemplate"].format(date=hints.today, locale=hints.locale)
    return "\n".join([*_CONTRACT["instructions"], hints_line])


def get_field_description(name: str) -> str:
    return str(RESPONSE_FORMAT["json_schema"]["schema"]["properties"][name]["description"])
