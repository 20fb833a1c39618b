from channels.routing import URLRouter
from django.urls import path

from chalkline.events.consumers import EventConsumer

# django-stubs types `path` for HTTP views only.
websocket_router = URLRouter([path("api/v1/events", EventConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
