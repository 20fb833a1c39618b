from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(action, count):
    """Return `action(index)` from `count` threads started together. Needs `transactional_db`."""
    barrier = Barrier(count)

    def run_action(index):
        barrier.wait()
        try:
            return action(index)
        finally:
            connection.close()

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_action, range(count)))
