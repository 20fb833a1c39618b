from datetime import date
from uuid import uuid4

import pytest
from django.utils import timezone

from chalkline.import_export.tests.helpers import (
    HEVY_HEADER,
    SERVINGS_HEADER,
    build_csv,
    build_strong_csv,
    build_strong_row,
    build_zip,
    import_file,
    list_entries,
    run_action,
)
from chalkline.logbook.services import delete_entries
from chalkline.logbook.tests.builders import build_weight, build_workout, create_entries
from chalkline.workflows.exercises import rename_exercise

SQUAT_ROW = build_strong_row()
SERVINGS = build_csv(SERVINGS_HEADER, *["2025-03-07,,Lunch,Egg,1 large,70,0,5,6"] * 2)
DAILY_SUMMARY = build_csv("Date,Energy (kcal),Protein (g)", "2025-03-07,140,12", "2025-03-08,900,1")


def build_hevy_csv(*start_times, unit="kg", load=63.75):
    rows = [f'"A","{start}","","","Squat",,"",0,"normal",{load},5,,,' for start in start_times]
    return build_csv(HEVY_HEADER.replace("weight_kg", f"weight_{unit}"), *rows)


def list_exercises(api_client):
    return [entry["sets"][0]["exercise"] for entry in list_entries(api_client)]


def list_set_counts(api_client):
    return [len(entry["sets"]) for entry in list_entries(api_client)]


def test_a_later_export_adds_only_what_is_new(api_client):
    import_file(api_client, build_strong_csv(SQUAT_ROW))

    next_day_row = build_strong_row(date="2025-03-05 17:50:00")
    job = import_file(api_client, build_strong_csv(SQUAT_ROW, next_day_row))

    assert (job["entryCount"], job["duplicateCount"], len(list_entries(api_client))) == (1, 1, 2)


def test_times_shifted_across_midnight_add_nothing(api_client):
    import_file(api_client, build_hevy_csv("3 Mar 2025, 22:00", "4 Mar 2025, 22:00"))

    job = import_file(api_client, build_hevy_csv("4 Mar 2025, 06:00", "5 Mar 2025, 06:00"))

    assert job["entryCount"] == 0


def test_the_same_workout_exported_in_another_unit_adds_nothing(api_client):
    import_file(api_client, build_hevy_csv("3 Mar 2025, 22:00"))

    job = import_file(api_client, build_hevy_csv("3 Mar 2025, 22:00", unit="lbs", load=140.54))

    assert job["entryCount"] == 0


def test_a_weight_that_was_also_logged_by_hand_is_not_doubled(api_client, user):
    create_entries(user, build_weight(80, day=date(2025, 3, 7)))

    job = import_file(api_client, build_csv("Date,Weight", "2025-03-07,80", "2025-03-08,80"))

    assert (job["entryCount"], job["firstDate"]) == (1, "2025-03-08")


def test_an_entry_that_the_user_deleted_stays_deleted(api_client, user):
    import_file(api_client, build_strong_csv(SQUAT_ROW))
    delete_entries(user=user, entry_ids=[list_entries(api_client)[0]["id"]])

    import_file(api_client, build_strong_csv(SQUAT_ROW))

    assert list_entries(api_client) == []


def test_a_renamed_exercise_keeps_its_new_name_in_a_later_export(api_client, user):
    first_row = build_strong_row("Big Blue Machine")
    import_file(api_client, build_strong_csv(first_row))
    rename_exercise(user=user, exercise="big blue machine", new_name="leg press")

    later_row = build_strong_row("Big Blue Machine", date="2025-03-11 18:00:00")
    import_file(api_client, build_strong_csv(first_row, later_row))

    assert list_exercises(api_client) == ["leg press", "leg press"]


def test_a_workout_edited_in_the_other_app_is_replaced_until_undo(api_client):
    import_file(api_client, build_strong_csv(SQUAT_ROW))

    job = import_file(api_client, build_strong_csv(SQUAT_ROW, SQUAT_ROW))
    assert (job["replacedCount"], list_set_counts(api_client)) == (1, [2])

    run_action(api_client, job, "undo")
    assert list_set_counts(api_client) == [1]


@pytest.mark.parametrize(
    "files",
    [
        [SERVINGS, DAILY_SUMMARY],
        [DAILY_SUMMARY, SERVINGS],
        [build_zip({"servings.csv": SERVINGS, "dailysummary.csv": DAILY_SUMMARY})],
    ],
    ids=["servings first", "summary first", "one zip"],
)
def test_cronometer_servings_and_their_daily_summary_count_once(api_client, files):
    for content in files:
        import_file(api_client, content)

    assert [entry["meal"]["kcal"] for entry in list_entries(api_client)] == [70, 70, 900]


@pytest.mark.parametrize(
    ("logged_name", "file_name", "expected_history_count"),
    [
        ("bench press", "Bench Press (Barbell)", 1),
        ("bench press", "Flat Barbell Bench Press", 1),
        ("larsen bench press", "Larsen Bench Press (Barbell)", 1),
        ("band pallof holds", "Pallof Hold (Band)", 1),
        ("bench press", "Bench Press (Dumbbell)", 2),
        ("bench press", "Bench Press (Smith Machine)", 2),
        ("pull up", "Pull Up (Assisted)", 2),
        ("high to low chop", "Low To High Chop", 2),
    ],
)
def test_an_exercise_joins_only_its_own_history(
    api_client, user, logged_name, file_name, expected_history_count
):
    create_entries(user, build_workout(logged_name))

    import_file(api_client, build_strong_csv(build_strong_row(file_name)))

    assert len(set(list_exercises(api_client))) == expected_history_count


@pytest.mark.parametrize(
    ("file_name", "text"),
    [("Bench Press (Barbell)", "bench 100x5"), ("Hip Thrust (Machine)", "machine hip thrust 90x8")],
)
def test_a_later_note_joins_the_imported_history(api_client, file_name, text):
    import_file(api_client, build_strong_csv(build_strong_row(file_name)))

    api_client.post("/api/v1/chat", {"id": uuid4(), "text": text, "createdAt": timezone.now()})

    imported_name, logged_name = list_exercises(api_client)
    assert logged_name == imported_name
