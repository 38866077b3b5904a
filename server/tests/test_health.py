from sqlalchemy import func, select

from counterfoil.database import db
from tests.assertions import assert_error


def test_reports_both_services_up(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"database": "up", "broker": "up"})


def test_reports_a_database_outage(create_test_app, closed_port):
    app = create_test_app(DATABASE_URL=f"postgresql://127.0.0.1:{closed_port}/counterfoil")

    response = app.test_client().get("/health")

    assert_error(response, 503, "database_unavailable")


def test_reports_a_broker_outage(create_test_app, closed_port):
    app = create_test_app(REDIS_URL=f"redis://127.0.0.1:{closed_port}")

    response = app.test_client().get("/health")

    assert_error(response, 503, "broker_unavailable")


def test_replaces_a_terminated_database_connection(client, migrated_engine):
    with db.engine.connect() as connection:
        backend_pid = connection.scalar(select(func.pg_backend_pid()))
    with migrated_engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

    assert client.get("/health").status_code == 200
