"""Run the API with development settings."""

import os

import uvicorn
from django.conf import settings

if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    uvicorn.run(
        "config.asgi:application",
        host=settings.API_HOST,
        port=settings.API_PORT,
        lifespan="off",
        log_level="warning",
        reload=settings.API_RELOAD,
        timeout_graceful_shutdown=2,
    )
