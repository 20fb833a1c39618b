from datetime import timedelta

import pytest
from django.utils import timezone

from chalkline.accounts.tests.builders import set_profile
from chalkline.logbook.tests.builders import (
    build_weight,
    build_workout,
    serialize_entry,
    sync_entries,
)


def sync_set(api_client, **fields):
    entry = serialize_entry(build_workout()) | {"sets": [{"exercise": "plank", **fields}]}
    return sync_entries(api_client, entry)["entries"][0]["sets"][0]


def build_deletion(entry_id, age=timedelta()):
    return {"id": entry_id, "deleted": True, "updatedAt": timezone.now() - age}


@pytest.mark.parametrize(
    ("name", "expected"), [("note", ""), ("source", "manual"), ("localDate", "2027-01-08")]
)
def test_null_entry_field_takes_its_default(api_client, name, expected):
    result = sync_entries(api_client, serialize_entry(build_weight()) | {name: None})

    assert result["entries"][0][name] == expected


def test_null_load_is_zero_in_the_unit_of_the_profile(api_client, user):
    set_profile(user, units="lb")

    workout_set = sync_set(api_client, durationSec=60, load=None, loadUnit=None)

    assert (workout_set["load"], workout_set["loadUnit"]) == (0, "lb")


def test_zero_beside_another_measure_is_stored_as_null(api_client):
    workout_set = sync_set(api_client, durationSec=60, reps=0, distanceM=0)

    assert (workout_set["reps"], workout_set["distanceM"]) == (None, None)


@pytest.mark.parametrize(("age", "expected"), [(timedelta(), True), (timedelta(hours=2), False)])
def test_deletion_without_a_payload_follows_last_write_wins(api_client, age, expected):
    entry = build_weight(80, updated_at=timezone.now() - timedelta(hours=1))
    sync_entries(api_client, entry)

    [result] = sync_entries(api_client, build_deletion(entry.id, age))["entries"]

    assert (result["deleted"], result["measurement"]["value"]) == (expected, 80)


def test_deletion_without_a_payload_cannot_read_another_users_entry(api_client, other_api_client):
    entry = build_weight()
    sync_entries(api_client, entry)

    result = sync_entries(other_api_client, build_deletion(entry.id))

    assert (result["entries"], len(result["rejected"])) == ([], 1)
