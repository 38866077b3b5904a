"""The health check."""

from flask import current_app
from marshmallow import Schema, fields, validate
from sqlalchemy import select

from counterfoil.api import Blueprint
from counterfoil.database import db
from counterfoil.extensions import get_redis

blueprint = Blueprint("health", __name__, description="Service health")


class HealthSchema(Schema):
    database = fields.String(required=True, validate=validate.OneOf(["up"]))
    broker = fields.String(required=True, validate=validate.OneOf(["up"]))


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def get_health() -> dict[str, str]:
    """Check the database and the broker.

    During an outage the error code is `database_unavailable` or `broker_unavailable`.
    """
    db.session.execute(select(1))
    get_redis(current_app).ping()
    return {"database": "up", "broker": "up"}
