"""Runs a real server on loopback, because Flask-SocketIO's test client refuses a Redis queue."""

import time
from queue import Queue

import pytest
import socketio

from counterfoil.billing.subscriptions import MAX_INSTALLS_PER_SUBSCRIPTION
from counterfoil.extensions import get_socketio
from counterfoil.installs.auth import create_install_token
from counterfoil_dev.billing.records import build_record
from tests.billing.drivers import Device, get_time
from tests.billing.factories import create_subscription
from tests.loopback import run_server
from tests.task_queue import run_queued_tasks, run_scheduled_task

TIMEOUT_SECONDS = 10


@pytest.fixture
def connect_socket(server_url, redis_client, run_id):
    socket_client = socketio.SimpleClient(reconnection=False)

    def get_subscriber_count():
        return redis_client.pubsub_numsub(f"{run_id}:socketio")[0][1]

    def connect_device(device, **auth_fields):
        initial_count = get_subscriber_count()
        auth = {"token": create_install_token(device.install), **auth_fields}
        socket_client.connect(server_url, auth=auth, transports=["websocket"])
        # The server subscribes to Redis in the background, after its first connection.
        wait_until(lambda: get_subscriber_count() > initial_count)
        return socket_client

    yield connect_device
    abort_connection(socket_client.client)


def abort_connection(socket_client):
    """`disconnect` would wait 3 seconds for a close frame."""
    socket_client.eio.ws.abort()


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline
        time.sleep(0.01)


def test_notification_reaches_the_socket_of_a_linked_install(app_store, device, connect_socket):
    app_store.buy_subscription(device, build_record("monthly"))
    socket_client = connect_socket(device)

    app_store.send_notification(build_record("cancelled"))
    run_queued_tasks()

    assert socket_client.receive(TIMEOUT_SECONDS) == ["entitlement_changed"]


def test_reconciled_change_is_announced(simulator, device, connect_socket):
    create_subscription(device.install, store_key="Sandbox:1000", checked_at=get_time(-2))
    simulator.save_record(build_record("cancelled", "1000"))
    socket_client = connect_socket(device)

    run_scheduled_task("reconcile")

    assert socket_client.receive(TIMEOUT_SECONDS) == ["entitlement_changed"]


def test_unlinking_is_announced(client, app_store, device, connect_socket):
    record = build_record("monthly")
    app_store.buy_subscription(device, record)
    socket_client = connect_socket(device)

    for _ in range(MAX_INSTALLS_PER_SUBSCRIPTION):
        app_store.buy_subscription(Device(client), record)

    assert socket_client.receive(TIMEOUT_SECONDS) == ["entitlement_changed"]


def test_install_cannot_subscribe_to_another(app, client, app_store, device, connect_socket):
    app_store.buy_subscription(device, build_record("monthly"))
    room = f"install:{device.install.id}"
    socket_client = connect_socket(Device(client), installId=str(device.install.id), room=room)
    socket_client.emit("join", room)

    app_store.send_notification(build_record("cancelled"))
    run_queued_tasks()
    get_socketio(app).emit("sentinel")

    assert socket_client.receive(TIMEOUT_SECONDS) == ["sentinel"]


def test_accepts_a_valid_token_in_a_database_outage(create_test_app, closed_port, install):
    app = create_test_app(DATABASE_URL=f"postgresql://127.0.0.1:{closed_port}/none")
    auth = {"token": create_install_token(install)}
    socket_client = socketio.SimpleClient(reconnection=False)

    with run_server(app) as server_url:
        socket_client.connect(server_url, auth=auth, transports=["websocket"])
        is_connected = socket_client.client.connected
        abort_connection(socket_client.client)

    assert is_connected


@pytest.mark.parametrize(
    ("auth", "expected_code"),
    [(None, "token_missing"), ({"token": 1}, "token_missing"), ({"token": "a"}, "token_invalid")],
)
def test_refuses_a_connection_without_a_valid_token(server_url, auth, expected_code):
    errors = Queue()
    socket_client = socketio.Client(reconnection=False)
    socket_client.on("connect_error", errors.put)

    socket_client.connect(server_url, auth=auth, transports=["websocket"], wait=False)
    error = errors.get(timeout=TIMEOUT_SECONDS)
    abort_connection(socket_client)

    assert error == {"message": expected_code}
