"""Create, migrate and seed the development database."""

import os

import django
from django.conf import settings
from django.core.management import call_command

from dev.connections import check_redis, create_database_if_missing

PREVIEW_URL = "http://localhost:8081"


def prepare_database() -> None:
    check_redis(settings.REDIS_URL)
    create_database_if_missing(os.environ["DATABASE_URL"])
    print("Preparing the database. The first run takes about a minute.", flush=True)
    call_command("migrate", verbosity=0)
    call_command("load_reference_data")
    call_command("seed")
    print(f"The preview starts at {PREVIEW_URL}")


if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    prepare_database()
