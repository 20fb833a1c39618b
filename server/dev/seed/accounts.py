"""Accounts for development, end-to-end tests and benchmarks."""

from collections.abc import Callable
from pathlib import Path
from typing import Any, Literal
from uuid import uuid4

from django.db import transaction

from chalkline.accounts.models import User
from chalkline.core.locks import acquire_transaction_lock
from chalkline.workflows.profile import update_profile
from dev.seed.chat import seed_chat, seed_latest_note
from dev.seed.logbook import FIVE_YEARS_IN_DAYS, seed_logbook
from dev.seed.progress import seed_progress
from dev.seed.reminders import seed_nudge, seed_reminders
from dev.seed.training import seed_training

History = Literal["demo", "large"]

DEMO_EMAIL = "demo@example.com"
DEMO_PROFILE = {"display_name": "Sam", "goal_type": "lose_fat"}

# Each runs once for a new account, in this order, after its logbook is filled.
FEATURE_SEEDS: list[Callable[[User], None]] = [
    seed_progress,
    seed_training,
    seed_reminders,
    seed_chat,
    seed_nudge,
    seed_latest_note,
]


@transaction.atomic
def create_account(
    *, email: str | None = None, history: History | None = None, **profile_fields: Any
) -> User:
    """Create an onboarded account, which is empty unless `history` is given."""
    user = User.objects.create_user(email or f"dev-{uuid4().hex[:12]}@example.com")
    update_profile(user=user, changes=(DEMO_PROFILE if history else {}) | profile_fields)
    if history == "large":
        seed_logbook(user, FIVE_YEARS_IN_DAYS)
    elif history == "demo":
        seed_logbook(user)
    for seed_feature in FEATURE_SEEDS if history else []:
        seed_feature(user)
    return user


@transaction.atomic
def seed_demo_account() -> User:
    """Return the demo account, with its history extended to now."""
    acquire_transaction_lock(f"account:{DEMO_EMAIL}")
    user = User.objects.filter(email=DEMO_EMAIL).first()
    if user is None:
        return create_account(email=DEMO_EMAIL, history="demo", timezone=get_system_timezone())
    seed_logbook(user)
    return user


def get_system_timezone() -> str:
    """Return this machine's time zone, so that seeded meals fall at local meal times."""
    _, _, name = str(Path("/etc/localtime").resolve()).partition("zoneinfo/")
    return name or "UTC"
