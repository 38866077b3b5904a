"""Consumes the real Celery queue in the test's own process. Needs an application context."""

from contextlib import suppress
from queue import Empty

from flask import current_app

from counterfoil.extensions import get_celery


def dequeue_tasks():
    """Remove the queued messages from Redis and return their task signatures."""
    celery = get_celery(current_app)
    messages = []
    with celery.connection_for_read() as connection, suppress(Empty):
        queue = connection.SimpleQueue("celery", no_ack=True)
        while True:
            messages.append(queue.get_nowait())
    return [celery.tasks[message.headers["task"]].s(*message.payload[0]) for message in messages]


def run_queued_tasks():
    """Run tasks until the queue is empty. Retries run without their delay."""
    while signatures := dequeue_tasks():
        for signature in signatures:
            signature.apply().get()


def run_scheduled_task(schedule_name):
    """Run an entry of the beat schedule, then the tasks that it queued."""
    celery = get_celery(current_app)
    celery.send_task(celery.conf.beat_schedule[schedule_name]["task"])
    run_queued_tasks()
