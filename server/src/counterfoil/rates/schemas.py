from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from counterfoil.rates.publications import Source
from counterfoil.rates.resolution import GapReason

MAX_SERIES_YEARS = 50

validate_currency_format = validate.Regexp("^[A-Z]{3}$", error="Must be three upper-case letters.")


class PairSchema(Schema):
    base = fields.String(required=True, validate=validate_currency_format)
    quote = fields.String(required=True, validate=validate_currency_format)


class RateQuerySchema(PairSchema):
    date = fields.Date(required=True)


class RateSeriesQuerySchema(PairSchema):
    start = fields.Date(required=True)
    end = fields.Date(required=True, metadata={"description": "Inclusive. May be in the future."})

    @validates_schema
    def validate_range(self, query: dict[str, Any], **_: Any) -> None:
        if query["end"] < query["start"]:
            raise ValidationError("Must not be before start.", "end")
        if query["end"].year - query["start"].year >= MAX_SERIES_YEARS:
            raise ValidationError(f"The range must span at most {MAX_SERIES_YEARS} years.", "end")


class RateValueSchema(Schema):
    date = fields.Date(
        required=True,
        metadata={"description": "Date of the publication; the 1st of the month for `inforeuro`."},
    )
    value = fields.String(
        required=True,
        metadata={
            "description": "Units of `quote` for one `base`: "
            "a decimal of at most 12 significant digits, with no exponent."
        },
    )
    source = fields.String(required=True, validate=validate.OneOf([item.value for item in Source]))
    is_final = fields.Boolean(
        required=True,
        data_key="isFinal",
        metadata={"description": "True if the rate for the requested date will never change."},
    )


class RateSchema(PairSchema, RateValueSchema):
    pass


class DateRangeSchema(Schema):
    start_date = fields.Date(required=True, data_key="startDate")
    end_date = fields.Date(
        required=True, data_key="endDate", metadata={"description": "Inclusive."}
    )


class RateRunSchema(DateRangeSchema, RateValueSchema):
    pass


class RateGapSchema(DateRangeSchema):
    reason = fields.String(
        required=True,
        validate=validate.OneOf([item.value for item in GapReason]),
        metadata={
            "description": "`pending`: there is no rate yet. "
            "`unavailable`: the pair has no official rate on these dates, and never will."
        },
    )


class RateSeriesSchema(PairSchema):
    runs = fields.List(fields.Nested(RateRunSchema), required=True)
    gaps = fields.List(fields.Nested(RateGapSchema), required=True)
