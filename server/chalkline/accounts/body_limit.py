"""Size limits on request bodies. Django itself stores a whole body before any check."""

from typing import Any

from channels.db import database_sync_to_async
from django.conf import settings
from rest_framework import status
from rest_framework.exceptions import APIException
from starlette.datastructures import Headers
from starlette.responses import JSONResponse
from starlette.types import Message, Receive, Scope, Send

from chalkline.accounts.sessions import authenticate_token
from chalkline.core.errors import ERRORS_BY_STATUS, OUTAGE_ERRORS, ServiceUnavailableError


class BodyTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE


class BodyLimitMiddleware:
    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            max_bytes = await authorize_body(scope["path"], Headers(scope=scope))
            await self.application(scope, limit_body(receive, max_bytes), send)
        except APIException as error:
            response = JSONResponse(ERRORS_BY_STATUS[error.status_code], error.status_code)
            await response(scope, receive, send)


async def authorize_body(path: str, headers: Headers) -> int:
    """Return the body's limit in bytes. Only a signed-in client may exceed `MAX_BODY_BYTES`."""
    max_bytes: int = settings.MAX_BODY_BYTES
    declared_bytes = int(headers.get("content-length", 0))
    may_be_large = declared_bytes > max_bytes or "transfer-encoding" in headers
    if may_be_large and path in settings.MAX_BODY_BYTES_BY_PATH:
        await authenticate_header(headers.get("authorization", ""))
        max_bytes = settings.MAX_BODY_BYTES_BY_PATH[path]
    if declared_bytes > max_bytes:
        raise BodyTooLargeError
    return max_bytes


async def authenticate_header(authorization: str) -> None:
    _, _, access_token = authorization.partition(" ")
    try:
        await database_sync_to_async(authenticate_token, thread_sensitive=False)(access_token)
    except OUTAGE_ERRORS as error:
        raise ServiceUnavailableError from error


def limit_body(receive: Receive, max_bytes: int) -> Receive:
    """Wrap `receive` to count the bytes of a chunked body, which declares no length."""
    byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal byte_count
        message = await receive()
        byte_count += len(message.get("body", b""))
        if byte_count > max_bytes:
            raise BodyTooLargeError
        return message

    return receive_within_limit
