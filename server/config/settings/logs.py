"""One log stream on stderr for Django, Uvicorn and Celery."""

import logging

from config.env import env

logging.captureWarnings(True)

LOG_LEVEL = env.str("LOG_LEVEL", default="INFO")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"redaction": {"()": "chalkline.core.logs.RedactionFilter"}},
    "formatters": {
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
        "text": {"format": "%(levelname)s %(name)s %(message)s"},
    },
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "filters": ["redaction"] if env.bool("LOG_REDACTION", default=True) else [],
            "formatter": env.str("LOG_FORMAT", default="json"),
        },
    },
    # Below WARNING, the HTTP, model and storage clients log URLs and request bodies.
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "chalkline": {"level": LOG_LEVEL},
        "celery": {"level": LOG_LEVEL},
        # The request log already has each 4xx response.
        "django.request": {"level": "ERROR"},
        "uvicorn": {"handlers": [], "propagate": True},
        # These two log each HTTP and WebSocket URL, with its query string, at INFO.
        "uvicorn.access": {"handlers": [], "propagate": False},
        "uvicorn.error": {"level": "WARNING"},
    },
}
