"""Logs without user data. A path, a query string or an exception's message can hold some."""

import logging
import time
import traceback
from collections.abc import Callable
from types import TracebackType

from django.http import HttpRequest, HttpResponseBase

logger = logging.getLogger("chalkline.requests")


class RequestLogMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        started_at = time.perf_counter()
        response = self.get_response(request)
        fields = {
            "method": request.method,
            "route": get_route(request),
            "status_code": response.status_code,
            "duration_ms": round((time.perf_counter() - started_at) * 1_000, 1),
        }
        logger.info("%(method)s %(route)s %(status_code)d", fields, extra=fields)
        return response


class RedactionFilter(logging.Filter):
    """Remove request paths and the text of exceptions and warnings from every record."""

    def filter(self, record: logging.LogRecord) -> bool:
        # Celery attaches a task's arguments and formatted traceback as `data`.
        vars(record).pop("data", None)
        if isinstance(request := vars(record).pop("request", None), HttpRequest):
            record.msg, record.args = "%s %s failed", (request.method, get_route(request))
        if record.name == "py.warnings":
            # Of "<file>:<line>: <category>: <text>", the text can quote a value.
            record.msg, record.args = ": ".join(record.getMessage().split(": ")[:2]), None
        if record.exc_info and (error := record.exc_info[1]):
            record.msg, record.args = redact_error(record.getMessage(), error), None
            record.exc_text = format_stack(error, record.exc_info[2])
            record.exc_info = None
        return True


def get_route(request: HttpRequest) -> str:
    """Return the URL pattern that `request` matched, such as `/api/v1/goals/<uuid:id>`."""
    return f"/{request.resolver_match.route}" if request.resolver_match else "unmatched"


def redact_error(message: str, error: BaseException) -> str:
    for error_text in filter(None, (repr(error), str(error))):
        message = message.replace(error_text, type(error).__name__)
    return message


def format_stack(error: BaseException, stack: TracebackType | None) -> str:
    """Return the frames of `stack`, then the class names of `error` and of its direct cause."""
    error_classes = [type(item) for item in (error, error.__cause__) if item is not None]
    names = [f"{error_class.__module__}.{error_class.__name__}" for error_class in error_classes]
    return "".join(traceback.format_tb(stack)) + " from ".join(names)
