import pytest
from marshmallow import Schema, fields

from counterfoil.api import Blueprint, get_api
from counterfoil.config import MAX_BODY_BYTES
from tests.assertions import assert_error

blueprint = Blueprint("samples", __name__)


class SampleSchema(Schema):
    count = fields.Integer(required=True)


@blueprint.post("/samples")
@blueprint.arguments(SampleSchema)
def create_sample(body):
    raise RuntimeError("internal detail")


@pytest.fixture(autouse=True)
def register_sample_route(app):
    app.config["PROPAGATE_EXCEPTIONS"] = False
    get_api(app).register_blueprint(blueprint)


def test_unknown_path_gives_404(client):
    response = client.get("/unknown")

    assert_error(response, 404, "not_found")


def test_wrong_method_gives_405_with_the_allowed_methods(client):
    response = client.get("/samples")

    assert_error(response, 405, "method_not_allowed")
    assert "POST" in response.allow


def test_validation_error_names_the_field(client):
    response = client.post("/samples", json={"count": "many"})

    assert_error(response, 422, "validation_failed")
    assert response.json["details"] == {"json": {"count": ["Not a valid integer."]}}


@pytest.mark.parametrize(
    "body", ["{", "[" * 100_000, "1" * 10_000], ids=["truncated", "deep nesting", "long number"]
)
def test_malformed_json_gives_400(client, body):
    response = client.post("/samples", data=body, content_type="application/json")

    assert_error(response, 400, "bad_request")


def test_oversized_body_gives_413(client):
    response = client.post("/samples", json={"count": "1" * MAX_BODY_BYTES})

    assert_error(response, 413, "payload_too_large")


def test_unhandled_exception_gives_500_without_its_message(client):
    response = client.post("/samples", json={"count": 1})

    assert_error(response, 500, "internal_error")
    assert "internal detail" not in response.text
