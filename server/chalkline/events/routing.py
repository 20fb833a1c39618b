from typing import Any

from channels.routing import URLRouter
from django.urls import re_path

from chalkline.events.consumers import EventConsumer, UnknownPathConsumer

# django-stubs types `re_path` for HTTP views only.
routes: list[Any] = [
    re_path(r"^api/v1/events$", EventConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path(r"", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type]
]
websocket_router = URLRouter(routes)
