from typing import Any

from django.core.management import BaseCommand

from dev.seed.accounts import seed_demo_account


class Command(BaseCommand):
    help = "Create the demo account, or extend its history to today."

    def handle(self, *args: Any, **options: Any) -> None:
        seed_demo_account()
