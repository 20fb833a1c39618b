from datetime import date

import pytest

from chalkline.import_export.errors import NoReadableRowsError
from chalkline.import_export.tests.helpers import read_content, read_lines

HEADER = "Date,Weight (kg),Note"
SAMPLE = f"{HEADER}\n2025-03-07,74.25,Café\n2025-03-18,75.5,\n"


def list_weights(parsed):
    return [(item.local_date, item.measurement.value, item.note) for item in parsed.entries]


@pytest.mark.parametrize(
    "content",
    [
        SAMPLE.replace(",", "\t").encode(),
        SAMPLE.replace(",", "|").encode(),
        SAMPLE.replace(",", " , ").encode(),
        SAMPLE.replace(",", ";").replace(".", ",").encode(),
        SAMPLE.replace("74.25", '"74,25"').replace("75.5", '"75,5"').encode(),
        SAMPLE.encode("utf-8-sig"),
        SAMPLE.encode("utf-16"),
        SAMPLE.replace("é", "e\u0301").encode(),
        SAMPLE.replace("(kg)", "（kg）").replace("74", "７４").encode(),
        SAMPLE.encode("cp1252"),
        SAMPLE.replace(HEADER, HEADER.upper()).encode(),
        SAMPLE.replace("\n", "\r\n").encode(),
        SAMPLE.replace("\n", "\r").encode(),
        SAMPLE.replace("\n", ",,\n\n,,,,\n").encode(),
        f"sep=,\nMy weight, 2025\n\n{SAMPLE}".encode(),
        f"{SAMPLE}{HEADER}\n".encode(),
    ],
)
def test_a_file_that_was_saved_again_gives_the_same_entries(content):
    parsed = read_content(content)

    expected = [(date(2025, 3, 7), 74.25, "Café"), (date(2025, 3, 18), 75.5, "")]
    assert (list_weights(parsed), parsed.skipped_rows, parsed.questions) == (expected, [], set())


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2026-08-26", "2026-08-26 12:00"),
        ("2026/8/26 7:05 pm", "2026-08-26 19:05"),
        ("20260826", "2026-08-26 12:00"),
        ("26/08/26 00:10", "2026-08-26 00:10"),
        ("8/26/2026 12:10 AM", "2026-08-26 00:10"),
        ("06.08.2026", "2026-08-06 12:00"),
        ("Wednesday, August 26th, 2026", "2026-08-26 12:00"),
        ("26-Aug-26", "2026-08-26 12:00"),
        ("mar. 4 févr. 2025", "2025-02-04 12:00"),
        ("2026年8月26日 07:05", "2026-08-26 07:05"),
        ("2026-08-27T01:30:00Z", "2026-08-26 21:30"),
        ("2026-08-26 07:00:00 -0700", "2026-08-26 10:00"),
        ("46260.25", "2026-08-26 06:00"),
        ("1787745600", "2026-08-26 08:00"),
    ],
)
def test_reads_a_date_in_the_users_time_zone(text, expected):
    (entry,) = read_lines(HEADER, f'"{text}",80,', zone="America/New_York").entries

    assert f"{entry.local_date} {entry.occurred_at:%H:%M}" == expected


@pytest.mark.parametrize(
    ("other_date", "expected_date", "expected_questions"),
    [
        ("3/17/2025", date(2025, 3, 7), set()),
        ("17/3/2025", date(2025, 7, 3), set()),
        ("3/8/2025", date(2025, 7, 3), {"dateOrder"}),
    ],
)
def test_asks_for_the_date_order_unless_a_row_settles_it(
    other_date, expected_date, expected_questions
):
    parsed = read_lines(HEADER, "3/7/2025,80,", f"{other_date},81,")

    assert (parsed.entries[0].local_date, parsed.questions) == (expected_date, expected_questions)


@pytest.mark.parametrize(
    ("kcal_text", "other_text"), [("1,050", "20.5"), ("1.050", "20,5"), ("1 050", "20")]
)
def test_another_cell_settles_a_thousands_separator(kcal_text, other_text):
    row = f"2025-03-07;Lunch;{kcal_text};{other_text}"

    (entry,) = read_lines("Date;Meal;Calories;Fat (g)", row).entries

    assert entry.meal.kcal == 1050


def test_refuses_a_separator_that_nothing_settles():
    with pytest.raises(NoReadableRowsError, match=r"Line 2: “1\.050” could be a decimal"):
        read_lines("Date;Meal;Calories", "2025-03-07;Lunch;1.050")


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("2025-02-30,80,", "“2025-02-30” isn’t a date"),
        ("25-03-07,80,", "“25-03-07” isn’t a date"),
        ("0025-03-07,80,", "Check the year"),
        (",80,", "The date is missing"),
        ("2025-03-08,heavy,", "“heavy” isn’t a number"),
        ("2025-03-08,800,", "Body weight must be between"),
        ("2025-03-08,80 oz,", "It needs to be in kg or lb"),
        ("2025-03-08,80,5,Fine", "too many columns"),
        ('2025-03-08,"80,', "quotation mark"),
    ],
)
def test_a_bad_row_is_skipped_with_its_reason_and_stops_no_other(row, expected_reason):
    parsed = read_lines(HEADER, "2025-03-07,80,", row, '2025-03-09,81,"Quoted"')

    (skipped_row,) = parsed.skipped_rows
    assert (len(parsed.entries), skipped_row.line_number, skipped_row.text) == (2, 3, row)
    assert expected_reason in skipped_row.reason


def test_a_second_table_is_not_read_as_weights():
    parsed = read_lines("Date,Weight", "2025-03-07,80", "", "Date,Calories In", "2025-03-07,300")

    assert list_weights(parsed) == [(date(2025, 3, 7), 80, "")]
