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
        reload=True,
        reload_dirs=["chalkline", "config", "dev"],
        timeout_graceful_shutdown=2,
    )
