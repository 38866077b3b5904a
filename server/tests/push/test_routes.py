import pytest
from sqlalchemy import select

from counterfoil.database import db
from counterfoil.push.models import PushToken
from counterfoil.push.tasks import queue_silent_pushes
from tests.task_queue import dequeue_tasks


def put_token(client, headers, token):
    body = {"platform": "ios", "token": token}
    return client.put("/installs/me/push-token", json=body, headers=headers)


def get_stored_tokens():
    return db.session.scalars(select(PushToken.token)).all()


def test_new_token_replaces_the_previous_one(client, auth_headers):
    put_token(client, auth_headers, "first")

    assert put_token(client, auth_headers, "second").status_code == 204
    assert get_stored_tokens() == ["second"]


def test_requires_an_install_token(client):
    assert put_token(client, {}, "token").status_code == 401


@pytest.mark.parametrize("token", ["", "../other", "token\n", "a" * 1025], ids=len)
def test_rejects_a_malformed_token(client, auth_headers, token):
    assert put_token(client, auth_headers, token).status_code == 422


def test_deleting_the_install_deletes_its_token(client, auth_headers):
    put_token(client, auth_headers, "token")

    client.delete("/installs/me", headers=auth_headers)

    assert get_stored_tokens() == []


def test_no_push_is_queued_for_an_unconfigured_service(client, install, auth_headers):
    put_token(client, auth_headers, "token")

    queue_silent_pushes([install.id], "sample")

    assert dequeue_tasks() == []
