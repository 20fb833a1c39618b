from typing import Any

from celery import Task
from django.db import transaction


def enqueue_task(task: "Task[..., None]", *args: Any) -> None:
    """Queue `task` after the transaction commits. With Redis down, this only logs the failure."""
    transaction.on_commit(lambda: task.delay(*args), robust=True)
