"""Request and response shapes of the reading routes."""

from typing import Any, get_args

from marshmallow import Schema, fields, post_load, validate

from counterfoil.errors import ErrorSchema
from counterfoil.reading.contract import get_field_description
from counterfoil.reading.errors import ERROR_CODES_BY_STATUS
from counterfoil.reading.inputs import INPUT_FORMATS_BY_MEDIA_TYPE
from counterfoil.reading.reader import Hints, InputKind, ReaderType

LOCALE_PATTERN = r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8}){0,12}$"

READ_REQUEST_BODY = {
    "required": True,
    "description": "The raw JPEG, m4a or UTF-8 text, with a Content-Length header.",
    "content": {
        media_type: {
            "schema": {
                "type": "string",
                "format": "binary",
                "minLength": 1,
                "description": f"At most {input_format.max_byte_count} bytes.",
            }
        }
        for media_type, input_format in INPUT_FORMATS_BY_MEDIA_TYPE.items()
    },
}

READ_ERROR_RESPONSES = {
    status: {
        "description": ", ".join(f"`{code}`" for code in codes),
        "content": {"application/json": {"schema": ErrorSchema}},
    }
    for status, codes in ERROR_CODES_BY_STATUS.items()
}


class HintsSchema(Schema):
    today = fields.Date(
        data_key="X-Client-Date",
        metadata={"description": "Local date of the capture. Default: the current UTC date."},
    )
    locale = fields.String(
        data_key="X-Client-Locale",
        validate=validate.Regexp(LOCALE_PATTERN),
        metadata={"description": "BCP 47 language tag, such as en-GB."},
    )

    @post_load
    def build_hints(self, values: dict[str, Any], **_: object) -> Hints:
        return Hints(**values)


def _build_draft_field(name: str) -> fields.String:
    metadata = {"description": get_field_description(name)}
    return fields.String(required=True, allow_none=True, metadata=metadata)


class DraftFieldsSchema(Schema):
    amount = _build_draft_field("amount")
    currency = _build_draft_field("currency")
    payee = _build_draft_field("payee")
    date = _build_draft_field("date")


class ReaderDescriptionSchema(Schema):
    type = fields.String(
        required=True,
        validate=validate.OneOf(get_args(ReaderType)),
        metadata={"description": "`ocr` runs on this server. `provider` is a third party."},
    )
    input_kinds = fields.List(
        fields.String(validate=validate.OneOf(get_args(InputKind))),
        required=True,
        data_key="inputKinds",
    )
    provider_name = fields.String(
        required=True,
        allow_none=True,
        data_key="providerName",
        metadata={"description": "Who receives the input. Null for `ocr`."},
    )
    retention_days = fields.Integer(
        required=True,
        data_key="retentionDays",
        metadata={"description": "How long the provider may keep an input. 0 is no retention."},
    )
