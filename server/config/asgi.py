"""The ASGI application: HTTP with a body size limit, and the events WebSocket."""

import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

# These import models, so they load after Django is set up.
from chalkline.accounts.body_limit import BodyLimitMiddleware  # noqa: E402
from chalkline.events.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(django_application), "websocket": websocket_router}
)

# Exempt the loaded modules from garbage collection, which a large request runs several times.
import_module(settings.ROOT_URLCONF)
gc.freeze()
