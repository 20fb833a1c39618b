"""The Celery application."""

import gc
import os

from celery import Celery
from celery.signals import worker_init

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("chalkline")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@worker_init.connect
def raise_gc_threshold(**kwargs: object) -> None:
    # At the default of 700 allocations, collection takes a quarter of a large import's time.
    gc.set_threshold(20_000)
