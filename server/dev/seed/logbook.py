"""A deterministic logbook history that leads up to the day an account was created."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.logbook.models import Entry
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.services import save_entries
from dev.seed import health
from dev.seed.days import SeedDay
from dev.seed.meals import generate_meals
from dev.seed.workouts import generate_workouts

SIX_MONTHS_IN_DAYS = 182
FIVE_YEARS_IN_DAYS = 1_826
END_OF_LUNCH_HOUR = 13

GENERATORS = [
    health.generate_sleep,
    health.generate_weight,
    generate_meals,
    generate_workouts,
    health.generate_habits,
    health.generate_custom_measurements,
]


def generate_history(origin: date, offsets: range, zone: ZoneInfo) -> Iterator[EntryData]:
    """Yield the entries of each day at one of `offsets` from `origin`."""
    for offset in offsets:
        day = SeedDay(offset, origin + timedelta(days=offset), zone)
        for generate_entries in GENERATORS:
            yield from generate_entries(day)


def seed_logbook(user: User, day_count: int = SIX_MONTHS_IN_DAYS) -> None:
    """Add the entries up to now that `user` lacks. Edited and deleted ones stay as they are."""
    profile, now = user.profile, timezone.now()
    origin = profile.get_local_date(profile.created_at)
    offsets = range(-day_count, (profile.get_local_date() - origin).days + 1)
    stored_ids = set(Entry.objects.filter(user=user).values_list("client_id", flat=True))
    new_entries = [
        replace(entry, occurred_at=min(entry.occurred_at, now))
        for entry in generate_history(origin, offsets, profile.zone)
        # Today is filled up to lunch at any hour, so that no summary of today is empty.
        if entry.occurred_at <= now or entry.occurred_at.hour < END_OF_LUNCH_HOUR
        if entry.id not in stored_ids
    ]
    save_entries(user=user, entries=new_entries)
