from flask import current_app

from counterfoil.extensions import get_celery
from tests.assertions import assert_error


def test_task_runs_in_the_application_context(create_test_app):
    @get_celery(create_test_app()).task(shared=False)
    def get_app_name():
        return current_app.name

    assert get_app_name.apply().get() == "counterfoil"


def test_queue_key_has_the_configured_prefix(app, redis_client, run_id):
    get_celery(app).send_task("sample")

    assert redis_client.llen(f"{run_id}:celery:celery") == 1


def test_publishing_during_a_broker_outage_gives_503(create_test_app, closed_port):
    app = create_test_app(REDIS_URL=f"redis://127.0.0.1:{closed_port}")
    app.add_url_rule("/tasks", "tasks", lambda: get_celery(app).send_task("sample").id)

    response = app.test_client().get("/tasks")

    assert_error(response, 503, "broker_unavailable")
