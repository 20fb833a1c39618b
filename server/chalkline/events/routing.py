from channels.routing import URLRouter
from django.urls import path

from chalkline.events.consumers import EventConsumer

websocket_router = URLRouter([path("api/v1/events", EventConsumer.as_asgi())])
