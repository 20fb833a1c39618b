import gc

from config.celery import app as celery_app

__all__ = ["celery_app"]

# At the default threshold of 700 allocations, collection takes a quarter of a large import's time.
gc.set_threshold(20_000)
