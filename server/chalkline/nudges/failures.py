import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

logger = logging.getLogger(__name__)


@contextmanager
def suppress_and_log_failure(operation: str, user_id: UUID) -> Iterator[None]:
    """Keep one user's failure from ending the batch."""
    try:
        yield
    except Exception:
        logger.exception("%s failed for user_id=%s", operation, user_id)
