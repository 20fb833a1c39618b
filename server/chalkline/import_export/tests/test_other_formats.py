from datetime import date, time

import pytest

from chalkline.import_export.tests.helpers import SERVINGS_HEADER, read_lines

MYFITNESSPAL_HEADER = (
    "Date,Meal,Calories,Fat (g),Saturated Fat,Carbohydrates (g),Fiber,Protein (g),Iron,Note"
)


def list_measurements(parsed):
    measurements = [entry.measurement for entry in parsed.entries]
    return [(item.metric_key, item.value, item.unit) for item in measurements]


@pytest.mark.parametrize("date_text", ["2025-03-07", "3/7/2025"])
def test_reads_a_myfitnesspal_meal(date_text):
    row = f"{date_text},Lunch,640.5,20,6,70,8,45,10,Canteen"

    (entry,) = read_lines(MYFITNESSPAL_HEADER, row, date_order="mdy").entries

    meal = entry.meal
    assert (entry.local_date, entry.note, meal.name) == (date(2025, 3, 7), "Canteen", "Lunch")
    assert (meal.kcal, meal.protein_g, meal.carbs_g, meal.fat_g) == (640.5, 45, 70, 20)


def test_asks_for_the_unit_of_a_bare_weight():
    parsed = read_lines("Date,Weight", "2025-03-07,180.4", units="lb")

    assert parsed.questions == {"units"}
    assert list_measurements(parsed) == [("weight", 180.4, "lb")]


@pytest.mark.parametrize(
    ("header", "time_cell", "expected"),
    [
        (SERVINGS_HEADER.replace("Time,", ""), "", time(8)),
        (SERVINGS_HEADER, ",", time(8)),
        (SERVINGS_HEADER, "07:29,", time(7, 29)),
        (SERVINGS_HEADER, "9:31 PM,", time(21, 31)),
    ],
)
def test_reads_each_cronometer_time(header, time_cell, expected):
    row = f"2025-03-07,{time_cell}Breakfast,Oats,50.00 g,190,33,3,6"

    (entry,) = read_lines(header, row).entries

    assert entry.occurred_at.time() == expected


@pytest.mark.parametrize(("amount", "expected_grams"), [("50.00 g", 50), ("1.00 cup, dry", None)])
def test_a_cronometer_amount_is_free_text(amount, expected_grams):
    row = f'2025-03-07,,Breakfast,Oats,"{amount}",190,33,3,6'

    (entry,) = read_lines(SERVINGS_HEADER, row).entries

    assert (entry.note, entry.meal.grams) == (amount, expected_grams)


def test_skips_a_cronometer_supplement():
    parsed = read_lines(
        SERVINGS_HEADER, "2025-03-07,,Lunch,Egg,1 large,70,0,5,6", "2025-03-07,,Lunch,Zinc,1,,,,"
    )

    assert [row.reason for row in parsed.skipped_rows] == ["This row has no calories."]


def test_reads_cronometer_biometrics_in_mixed_units():
    parsed = read_lines(
        "Day,Group,Metric,Unit,Amount",
        "2025-03-07,,Weight,kg,74.2",
        "2025-03-08,,Weight (Google Fit),lbs,163",
        "2025-03-08,,Body Fat (Withings),%,18.5",
        "2025-03-08,,Heart Rate (Garmin),bpm,58",
    )

    expected = [("weight", 74.2, "kg"), ("weight", 163, "lb"), ("body_fat", 18.5, "%")]
    assert list_measurements(parsed) == expected
    assert [row.line_number for row in parsed.skipped_rows] == [5]


@pytest.mark.parametrize(
    ("header", "row", "expected"),
    [
        ("Date,Time,Measurement,Value,Unit", "2025-03-07,07:20:00,Bodyweight,74.2,kgs", "74.2 kg"),
        ('Date,"Fat mass (kg)","Weight (kg)"', '"2025-03-07 07:20:00",14.1,74.2', "74.2 kg"),
        ("Time of Measurement,Weight(lb),BMI", '"03/17/2025, 7:20 AM",163.6,--', "163.6 lb"),
        ("date,time,weight_kg", "2025-03-07,07:20,74.2", "74.2 kg"),
        ("Date,Weight", "2025-03-07,163.6 lbs", "163.6 lb"),
        ("Date,Weight", "2025-03-07,11st 9.5lb", "163.5 lb"),
        ("", "2025-03-07,74.2", "74.2 kg"),
    ],
)
def test_reads_a_body_weight(header, row, expected):
    ((_, value, unit),) = list_measurements(read_lines(header, row))

    assert f"{value} {unit}" == expected
