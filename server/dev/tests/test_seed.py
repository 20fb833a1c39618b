from datetime import date, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.db.models import Max
from django.utils import timezone

from chalkline.analytics.exercises.plateaus import find_plateaus
from chalkline.logbook.models import Entry
from chalkline.logbook.services import delete_entries
from dev.seed.accounts import seed_demo_account
from dev.seed.logbook import generate_history, seed_logbook


def list_meals(offsets):
    entries = generate_history(date(2027, 1, 8), offsets, ZoneInfo("UTC"))
    return [(entry.id, entry.meal) for entry in entries if entry.meal]


def test_day_is_the_same_in_any_generated_range():
    assert list_meals(range(-3, 0)) == list_meals(range(-3, -1)) + list_meals(range(-1, 0))


@pytest.mark.django_db
def test_only_the_squat_has_stalled_on_the_demo_account():
    user = seed_demo_account()

    assert list(find_plateaus(user, user.profile.get_local_date())) == ["squat"]


def test_later_start_extends_the_history_to_today_and_no_further(user, time_machine):
    seed_logbook(user, day_count=1)
    time_machine.move_to(timedelta(days=3))

    seed_logbook(user, day_count=1)

    latest = Entry.objects.aggregate(date=Max("local_date"), time=Max("occurred_at"))
    assert latest["date"] == timezone.localdate()
    assert latest["time"] <= timezone.now()


def test_later_start_does_not_restore_a_deleted_entry(user):
    seed_logbook(user, day_count=1)
    entry_id = Entry.objects.first().client_id
    delete_entries(user=user, entry_ids=[entry_id])

    seed_logbook(user, day_count=1)

    assert Entry.objects.get(client_id=entry_id).deleted
