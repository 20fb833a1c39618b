from typing import Any

from django.conf import settings
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send


class BodyLimitMiddleware:
    """Refuse an oversized request with 413. Django itself reads a whole body before any check."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_bytes = settings.MAX_BODY_BYTES_BY_PATH.get(scope["path"], settings.MAX_BODY_BYTES)
        await RequestBodyLimitMiddleware(self.application, max_bytes)(scope, receive, send)
