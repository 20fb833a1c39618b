from dataclasses import replace
from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from chalkline.accounts.tests.builders import create_api_client, set_profile
from chalkline.logbook.payloads import MealItemData
from chalkline.logbook.tests.builders import (
    build_custom,
    build_habit,
    build_meal,
    build_set,
    build_sleep,
    build_weight,
    build_workout,
    pull_entries,
    serialize_entry,
    sync_entries,
)

VERSION = datetime.fromisoformat("2025-03-01T08:00:00.123Z")
MINUTE = timedelta(minutes=1)


def pull_only_entry(api_client):
    (entry,) = pull_entries(api_client)["entries"]
    return entry


@pytest.mark.parametrize(
    "entry",
    [
        build_workout(sets=[build_set(set_type="warmup"), build_set(set_index=1, rpe=8.5)]),
        build_workout(sets=[build_set("running", load=0, reps=None, distance_m=5_000)]),
        build_meal(protein_g=None, items=[MealItemData(name="Gran’s pie", phrase="grans pie")]),
        build_weight(151, unit="lb", note="Früh 🌅"),
        build_sleep(7.25),
        build_habit(done=False),
        build_custom("waist", 84.5, unit="cm"),
    ],
    ids=lambda entry: entry.kind,
)
def test_entry_is_pulled_exactly_as_it_was_pushed(api_client, entry):
    pushed = serialize_entry(replace(entry, updated_at=VERSION))

    (acknowledged,) = sync_entries(api_client, pushed)["entries"]

    assert pull_only_entry(api_client) == acknowledged
    assert acknowledged == {**pushed, "changedAt": acknowledged["changedAt"]}


def test_omitted_local_date_comes_from_the_profile_time_zone(api_client, user):
    set_profile(user, timezone="Europe/Berlin")
    meal = serialize_entry(build_meal()) | {"occurredAt": "2027-01-07T23:30:00Z"}
    del meal["localDate"]

    sync_entries(api_client, meal)

    assert pull_only_entry(api_client)["localDate"] == "2027-01-08"


@pytest.mark.parametrize("is_reversed", [False, True])
def test_last_write_wins_in_either_arrival_order(api_client, is_reversed):
    earlier = build_weight(note="earlier", updated_at=VERSION)
    later = replace(earlier, note="later", updated_at=VERSION + timedelta(milliseconds=1))
    first, second = (later, earlier) if is_reversed else (earlier, later)
    sync_entries(api_client, first)

    (acknowledged,) = sync_entries(api_client, second)["entries"]

    assert acknowledged["note"] == pull_only_entry(api_client)["note"] == "later"


def test_latest_version_within_a_batch_wins(api_client):
    later = build_weight(note="later", updated_at=VERSION + MINUTE)

    sync_entries(api_client, later, replace(later, note="earlier", updated_at=VERSION))

    assert pull_only_entry(api_client)["note"] == "later"


def test_replayed_batch_changes_nothing(api_client):
    batch = [build_workout(), build_meal()]

    assert sync_entries(api_client, *batch) == sync_entries(api_client, *batch)


def test_future_version_is_clamped_to_the_server_time(api_client):
    sync_entries(api_client, build_weight(updated_at=timezone.now() + timedelta(days=365)))

    assert datetime.fromisoformat(pull_only_entry(api_client)["updatedAt"]) <= timezone.now()


def test_replayed_future_write_does_not_undo_a_later_edit(api_client, time_machine):
    future_write = build_weight(note="fast clock", updated_at=timezone.now() + timedelta(days=1))
    sync_entries(api_client, future_write)
    time_machine.move_to(MINUTE)
    sync_entries(api_client, replace(future_write, note="edited", updated_at=timezone.now()))

    sync_entries(api_client, future_write)

    assert pull_only_entry(api_client)["note"] == "edited"


def test_stale_edit_does_not_restore_a_deleted_entry(api_client):
    entry = build_weight(updated_at=VERSION)
    sync_entries(api_client, replace(entry, deleted=True, updated_at=VERSION + MINUTE))

    sync_entries(api_client, entry)

    assert pull_only_entry(api_client)["deleted"] is True


def test_edit_can_change_the_kind(api_client):
    workout = build_workout(updated_at=VERSION)
    sync_entries(api_client, workout)

    sync_entries(api_client, build_habit(id=workout.id))

    assert pull_only_entry(api_client)["habit"] == {"habitKey": "stretch", "done": True}
    assert api_client.get("/api/v1/records").json()["results"] == []


def test_identical_entries_with_different_ids_are_both_kept(api_client):
    walk = build_set("walk", load=0, reps=None, duration_sec=1_200)

    sync_entries(api_client, build_workout(sets=[walk]), build_workout(sets=[walk]))

    assert len(pull_entries(api_client)["entries"]) == 2


def test_entry_logged_offline_reaches_a_phone_that_synced_in_the_meantime(user):
    offline_phone, online_phone = create_api_client(user), create_api_client(user)
    offline_entry = build_weight(updated_at=VERSION)
    sync_entries(online_phone, build_meal())
    since = pull_entries(online_phone)["nextSince"]

    sync_entries(offline_phone, offline_entry)

    changes = pull_entries(online_phone, since=since)["entries"]
    assert [entry["id"] for entry in changes] == [str(offline_entry.id)]


def test_users_can_hold_the_same_entry_id_independently(api_client, other_api_client):
    entry = build_weight(note="mine", updated_at=VERSION)
    sync_entries(api_client, entry)

    sync_entries(other_api_client, replace(entry, note="theirs", updated_at=VERSION + MINUTE))

    assert pull_only_entry(api_client)["note"] == "mine"
    assert pull_only_entry(other_api_client)["note"] == "theirs"
