from typing import Any

from django.core.management import BaseCommand

from dev.seed.accounts import seed_demo_account
from dev.seed.billing import seed_billing
from dev.seed.products import seed_sample_product


class Command(BaseCommand):
    help = "Create the demo account, or extend its history to today."

    def handle(self, *args: Any, **options: Any) -> None:
        seed_billing()
        seed_sample_product()
        seed_demo_account()
