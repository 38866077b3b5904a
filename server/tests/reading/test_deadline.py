import threading

import pytest

from counterfoil.reading.deadline import BoundedExecutor, Deadline
from counterfoil.reading.errors import ReadingError


def test_refuses_a_job_when_the_queue_is_full():
    executor = BoundedExecutor(worker_count=1, queue_size=0)

    with pytest.raises(ReadingError) as error:
        executor.run_job(lambda: executor.run_job(lambda: None, Deadline()), Deadline())

    assert error.value.code == "reader_busy"


def test_never_runs_a_job_whose_deadline_passed_in_the_queue():
    executor = BoundedExecutor(worker_count=1, queue_size=1)
    first_job_release, second_job_start = threading.Event(), threading.Event()
    for job in (lambda: first_job_release.wait(10), second_job_start.set):
        with pytest.raises(ReadingError, match="did not finish"):
            executor.run_job(job, Deadline(0.3))

    first_job_release.set()

    assert not executor.run_job(second_job_start.is_set, Deadline())
