from datetime import UTC, datetime

import pytest

from chalkline.import_export.tests.helpers import (
    HEVY_HEADER,
    STRONG_HEADER,
    build_strong_row,
    list_sets,
    read_lines,
)

FITNOTES_HEADER = "Date,Exercise,Category,Weight (lbs),Reps,Distance,Distance Unit,Time"
STRONG_ROW = "2025-03-04 18:02:11,Push,1h 4m,Squat,1,40.0,8.0,0,0.0,,,"


@pytest.mark.parametrize("delimiter", [",", ";"])
@pytest.mark.parametrize(
    ("header", "row", "expected_questions"),
    [
        (STRONG_HEADER, STRONG_ROW, {"units"}),
        (
            '"Workout #","Date","Workout Name","Duration (sec)","Exercise Name","Set Order",'
            '"Weight (kg)","Reps","RPE","Distance (meters)","Seconds","Notes","Workout Notes"',
            '"7","2025-03-04 07:15:00","Legs","3300","Squat","1","40","8","","","","",""',
            set(),
        ),
        (
            "Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes",
            "2025-03-04 18:02:11,Legs,Squat,0,40,8,0,0,",
            set(),
        ),
        (
            "Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,"
            "Workout Notes",
            "2025-03-04 18:02:11,Legs,Squat,1,40,8,0,0,,",
            {"units"},
        ),
        (
            "Date,Workout Name,Exercise Name,Set Order,Weight,Weight Unit,Reps,RPE,Distance,"
            "Distance Unit,Seconds,Notes,Workout Notes,Workout Duration",
            "2025-03-04 18:02:11,Legs,Squat,1,40,kg,8,,,,0,,,431h 2m",
            set(),
        ),
        (
            "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,"
            "Distance,Secondes,Notes,Notes d'entraînement,RPE",
            STRONG_ROW,
            {"units"},
        ),
        (
            "Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,"
            "Entfernung,Sekunden,Notizen,Workout-Notizen,RPE",
            STRONG_ROW,
            {"units"},
        ),
    ],
)
def test_reads_each_strong_header(header, row, expected_questions, delimiter):
    parsed = read_lines(header.replace(",", delimiter), row.replace(",", delimiter))

    (workout_set,) = list_sets(parsed)
    assert (parsed.format, parsed.questions) == ("strong", expected_questions)
    assert (workout_set.load, workout_set.reps, workout_set.duration_sec) == (40, 8, None)


def test_strong_set_order_gives_the_type_and_a_rest_timer_is_no_set():
    rest_timer = '2025-03-04 18:02:11,"Legs",1h 4m,"Squat (Barbell)",Rest Timer,0,0.0,0,120.0,,,'
    rows = [build_strong_row(order=order) for order in ("W", 0, "D", "F")]

    parsed = read_lines(STRONG_HEADER, rest_timer, *rows)

    assert [item.set_type for item in list_sets(parsed)] == ["warmup", "working", "drop", "failure"]
    assert parsed.skipped_rows == []


@pytest.mark.parametrize(("load", "expected"), [(61.23496995, (135, "lb")), (61.25, (61.25, "kg"))])
def test_pounds_exported_as_kilograms_are_pounds_again(load, expected):
    (workout_set,) = list_sets(read_lines(STRONG_HEADER, build_strong_row(load=load)))

    assert (workout_set.load, workout_set.load_unit) == expected


def test_asks_for_the_unit_of_a_bare_distance():
    row = "2025-03-04 07:00:00,Run,30m,Running,1,0,0,3,1800,,,"

    parsed = read_lines(STRONG_HEADER, row, distance_unit="mi")

    assert parsed.questions == {"distanceUnit"}
    assert list_sets(parsed)[0].distance_m == 4828.03


def build_hevy_row(start="5 Mar 2025, 19:10", *, set_type="normal", note="", figures=",9,,,"):
    return f'"Pull","{start}","","","Pull Up",,"{note}",0,"{set_type}",{figures}'


@pytest.mark.parametrize(
    ("weight_header", "distance_header", "expected"),
    [("weight_lbs", "distance_km", ("lb", 2000)), ("weight_kg", "distance_miles", ("kg", 3218.69))],
)
def test_hevy_units_vary_independently(weight_header, distance_header, expected):
    header = HEVY_HEADER.replace("weight_kg", weight_header).replace("distance_km", distance_header)

    (workout_set,) = list_sets(read_lines(header, build_hevy_row(figures="20,,2,600,")))

    assert (workout_set.load_unit, workout_set.distance_m) == expected


def test_reads_hevy_set_types():
    rows = [build_hevy_row(set_type=name) for name in ("warmup", "normal", "dropset", "failure")]

    parsed = read_lines(HEVY_HEADER, *rows)

    assert [item.set_type for item in list_sets(parsed)] == ["warmup", "working", "drop", "failure"]


def test_a_hevy_note_keeps_its_line_breaks_and_is_stored_once():
    row = build_hevy_row(note="Slow\nFull hang")

    (entry,) = read_lines(HEVY_HEADER, row, row).entries

    assert entry.note == "Slow\nFull hang"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("9 de ago. de 2025, 08:30", (8, 9, 8, 30)), ("3 févr. 2025, 12:00", (2, 3, 12, 0))],
)
def test_reads_hevy_months_in_the_phones_language(text, expected):
    (entry,) = read_lines(HEVY_HEADER, build_hevy_row(text)).entries

    assert entry.occurred_at == datetime(2025, *expected, tzinfo=UTC)


def test_identical_fitnotes_rows_are_separate_sets():
    header = "Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment"
    row = "2025-03-07,Flat Barbell Bench Press,Chest,70.0,kgs,8,,,,"

    parsed = read_lines(header, row, row, units="lb")

    assert [(item.load, item.load_unit) for item in list_sets(parsed)] == [(70, "kg"), (70, "kg")]


def test_fitnotes_time_is_a_duration():
    parsed = read_lines(FITNOTES_HEADER, "2025-03-07,Rowing Machine,Cardio,,,2500.0,m,0:12:30")

    (workout_set,) = list_sets(parsed)
    assert (workout_set.duration_sec, workout_set.distance_m) == (750, 2500)


def test_an_unquoted_comma_stays_in_a_fitnotes_exercise_name():
    parsed = read_lines(FITNOTES_HEADER, "2025-03-07,Row, wide grip,Back,135.0,8,,,")

    (workout_set,) = list_sets(parsed)
    assert (workout_set.exercise, workout_set.load, workout_set.reps) == ("row, wide grip", 135, 8)
