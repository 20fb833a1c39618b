import json

import pytest

from chalkline.logbook.payloads import MealItemData
from chalkline.logbook.tests.builders import (
    build_custom,
    build_habit,
    build_meal,
    build_set,
    build_sleep,
    build_weight,
    build_workout,
    serialize_entry,
    sync_entries,
)
from chalkline.logbook.validation import find_entry_error

SYNC_URL = "/api/v1/entries/sync"


def build_set_json(**fields):
    return {"exercise": "squat", "reps": 5, "load": 100, "loadUnit": "kg", **fields}


@pytest.mark.parametrize(
    "entry",
    [
        build_workout(reps=1_000, load=2_500),
        build_workout(sets=[build_set("plank", load=0, reps=None, duration_sec=60)]),
        build_meal(0),
        build_weight(20),
        build_weight(880, unit="lb"),
        build_sleep(24),
        build_custom("temperature", -5),
    ],
)
def test_value_at_a_limit_is_valid(entry):
    assert find_entry_error(entry) is None


@pytest.mark.parametrize(
    ("entry", "expected"),
    [
        (build_workout(reps=0), "Reps must be between 1 and 1,000."),
        (build_workout(reps=1_001), "Reps must be between 1 and 1,000."),
        (build_workout(load=2_501), "Load must be between 0 and 2,500."),
        (build_workout(load=float("nan")), "Load must be between 0 and 2,500."),
        (build_workout(reps=None), "Each set needs reps, a time or a distance."),
        (build_workout(sets=[]), "This workout entry is empty."),
        (build_workout(set_count=201), "An exercise can have up to 200 sets."),
        (
            build_workout(sets=[build_set(), build_set("squat")]),
            "Log each exercise as its own entry.",
        ),
        (build_meal(-1), "Calories must be between 0 and 100,000."),
        (
            build_meal(items=[MealItemData(name="Egg", fat_g=-1)]),
            "Fat must be between 0 and 100,000.",
        ),
        (build_weight(19.9), "Body weight must be between 20 and 400 kg."),
        (build_weight(900, unit="lb"), "Body weight must be between 44 and 882 lb."),
        (build_weight(unit="stone"), "Body weight must be in kg or lb."),
        (build_sleep(24.5), "Hours of sleep must be between 0 and 24."),
        (build_habit(" "), "The habit’s name is missing."),
        (build_custom("Weight"), "That metric is built in. Choose another name."),
        (build_habit(note="a\x00b"), "The note has a character that can’t be saved."),
        (build_habit(note="x" * 4_001), "The note can have up to 4,000 characters."),
    ],
)
def test_invalid_value_is_described(entry, expected):
    assert find_entry_error(entry) == expected


def test_rejected_entry_does_not_block_its_batch(api_client):
    invalid_entry, valid_entry = build_sleep(25), build_sleep(8)

    result = sync_entries(api_client, invalid_entry, valid_entry)

    assert [entry["id"] for entry in result["entries"]] == [str(valid_entry.id)]
    assert result["rejected"] == [
        {
            "id": str(invalid_entry.id),
            "code": "invalid_entry",
            "message": "Hours of sleep must be between 0 and 24.",
        }
    ]


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "not a UUID"},
        {"id": "\ud800"},
        {"id": None},
        {"kind": "meal"},
        {"kind": ["workout"]},
        {"source": "\ud800"},
        {"note": "a\x00b"},
        {"note": "\ud800"},
        {"occurredAt": "0001-01-01T00:00:00+14:00"},
        {"occurredAt": "9999-12-31T23:59:59Z"},
        {"localDate": "2027-02-30"},
        {"updatedAt": 5},
        {"sets": [None]},
        {"sets": "5x5"},
        {"sets": [build_set_json(load="NaN")]},
        {"sets": [build_set_json(load="1e999")]},
        {"sets": [build_set_json(load=10**400)]},
        {"sets": [build_set_json(reps=10**30)]},
        {"sets": [build_set_json(reps=2.5)]},
    ],
)
def test_malformed_entry_is_rejected(api_client, fields):
    body = json.dumps({"entries": [serialize_entry(build_workout()) | fields]})

    result = api_client.post(SYNC_URL, body, content_type="application/json").json()

    assert (result["entries"], len(result["rejected"])) == ([], 1)


@pytest.mark.parametrize("body", [[], {}, {"entries": [5]}, {"entries": [{}] * 501}])
def test_malformed_or_oversized_batch_is_refused(api_client, body):
    assert api_client.post(SYNC_URL, body).json()["code"] == "invalid_input"


@pytest.mark.parametrize(
    ("unit", "expected"), [("hours", None), ("min", "Sleep must be in hours.")]
)
def test_sleep_must_be_in_hours(unit, expected):
    entry = build_sleep(20, unit=unit)

    assert find_entry_error(entry) == expected
