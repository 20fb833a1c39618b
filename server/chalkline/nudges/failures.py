import logging
import traceback
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

logger = logging.getLogger(__name__)


@contextmanager
def suppress_and_log_failure(operation: str, user_id: UUID) -> Iterator[None]:
    """Log an error's type and stack. Its message is omitted, because it can quote health data."""
    try:
        yield
    except Exception as error:
        stack = "".join(traceback.format_tb(error.__traceback__))
        error_name = type(error).__name__
        logger.error("%s failed for user_id=%s with %s\n%s", operation, user_id, error_name, stack)
