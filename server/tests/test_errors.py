import pytest
from flask_smorest import Blueprint
from marshmallow import Schema, fields

from counterfoil.api import get_api
from counterfoil.config import MAX_BODY_BYTES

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

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_wrong_method_gives_405_with_the_allowed_methods(client):
    response = client.get("/samples")

    assert (response.status_code, response.json["code"]) == (405, "method_not_allowed")
    assert "POST" in response.allow


def test_validation_error_names_the_field(client):
    response = client.post("/samples", json={"count": "many"})

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")
    assert response.json["details"] == {"json": {"count": ["Not a valid integer."]}}


def test_malformed_json_gives_400(client):
    response = client.post("/samples", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_oversized_body_gives_413(client):
    response = client.post("/samples", json={"count": "1" * MAX_BODY_BYTES})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_unhandled_exception_gives_500_without_its_message(client):
    response = client.post("/samples", json={"count": 1})

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text
