"""The API's one error shape: `{code, message, fields?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from botocore import exceptions as storage_errors
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

ERRORS_BY_STATUS = {
    400: {"code": "bad_request", "message": "That request couldn’t be read."},
    401: {"code": "not_authenticated", "message": "Sign in to continue."},
    403: {"code": "permission_denied", "message": "You don’t have access to that."},
    404: {"code": "not_found", "message": "We couldn’t find that."},
    405: {"code": "method_not_allowed", "message": "That method isn’t allowed here."},
    406: {"code": "not_acceptable", "message": "Responses are only available as JSON."},
    413: {"code": "request_too_large", "message": "That’s too large to send."},
    415: {"code": "unsupported_media_type", "message": "That content type isn’t supported."},
    429: {"code": "rate_limited", "message": "Too many tries. Wait a moment and try again."},
    500: {"code": "server_error", "message": "Something went wrong on our side. Try again."},
    503: {"code": "service_unavailable", "message": "Chalkline is briefly unavailable. Try again."},
}
# PostgreSQL or the S3 storage is unreachable or overloaded, so a retry can succeed.
OUTAGE_ERRORS = (
    InterfaceError,
    OperationalError,
    storage_errors.ConnectionError,
    storage_errors.HTTPClientError,
)

logger = logging.getLogger(__name__)


class ServiceUnavailableError(exceptions.APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    # DRF sends `wait` as Retry-After, in seconds.
    wait = 5


class ApiError(Exception):
    """An expected failure. Subclasses set `status_code`, `code` and a user-facing `message`."""

    status_code: int = status.HTTP_400_BAD_REQUEST
    code: str
    message: str

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield `(dotted field path, message)` for each error in a nested validation `detail`."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_field_errors(child, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            is_message = isinstance(child, str)
            yield from flatten_field_errors(child, path if is_message else (*path, str(index)))
    else:
        yield ".".join(path), str(detail)


def build_validation_error(detail: Any) -> dict[str, Any]:
    """Return the error body for a validation `detail`; `message` repeats its first error."""
    errors = list(flatten_field_errors(detail))
    fields = {path: message for path, message in errors if path}
    return {"code": "invalid_input", "message": errors[0][1], "fields": fields}


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, ApiError):
        return Response({"code": error.code, "message": error.message}, error.status_code)
    if isinstance(error, exceptions.ValidationError):
        return Response(build_validation_error(error.detail), error.status_code)
    if isinstance(error, OUTAGE_ERRORS):
        logger.error("A backing service is unavailable", exc_info=error)
        error = ServiceUnavailableError()
    response = exception_handler(error, context)
    if response is not None:
        response.data = ERRORS_BY_STATUS[response.status_code]
    return response


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(ERRORS_BY_STATUS[400], status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(ERRORS_BY_STATUS[404], status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(ERRORS_BY_STATUS[500], status=500)
