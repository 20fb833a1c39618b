from datetime import timedelta

import pytest
from django.utils import timezone

from chalkline.import_export import errors
from chalkline.import_export.models import ImportJob
from chalkline.import_export.tasks import delete_expired_previews
from chalkline.import_export.tests.helpers import (
    build_csv,
    build_strong_csv,
    build_strong_row,
    build_zip,
    import_file,
    list_entries,
    list_results,
    post_action,
    preview_file,
    run_action,
    upload_file,
)
from chalkline.logbook.tests.builders import build_workout, create_entries

SQUAT_CSV = build_strong_csv(build_strong_row(load=100), build_strong_row(load=120))
AMBIGUOUS_CSV = build_csv("Date,Weight", "3/7/2025,180")


def list_stored_files(media_root):
    return [path for path in media_root.rglob("*") if path.is_file()]


def get_max_load(api_client):
    records = list_results(api_client, "records")
    return next(record["value"] for record in records if record["type"] == "max_load")


def test_a_preview_describes_the_file_and_saves_no_entry(api_client):
    job = preview_file(api_client, SQUAT_CSV)

    assert (job["status"], job["format"], job["firstDate"]) == ("preview", "strong", "2025-03-04")
    assert job["counts"] == [{"name": "trainingDays", "count": 1}, {"name": "sets", "count": 2}]
    assert job["samples"][0]["sets"][0]["exercise"] == "squat"
    assert list_entries(api_client) == list_results(api_client, "imports") == []


def test_a_commit_saves_entries_and_records_and_uses_no_quota(api_client):
    usage = api_client.get("/api/v1/usage").json()

    job = import_file(api_client, SQUAT_CSV)

    assert (job["status"], job["progress"]) == ("done", 1)
    assert [entry["source"] for entry in list_entries(api_client)] == ["import"]
    assert get_max_load(api_client) == 120
    assert api_client.get("/api/v1/usage").json() == usage


def test_a_value_that_a_user_could_confirm_is_imported(api_client):
    content = build_strong_csv(build_strong_row(load=1_200), build_strong_row(load=2_600))

    job = import_file(api_client, content, units="lb")

    assert [item["load"] for item in list_entries(api_client)[0]["sets"]] == [1_200]
    assert job["skippedCount"] == 1


def test_an_open_date_order_blocks_the_commit(api_client):
    job = preview_file(api_client, AMBIGUOUS_CSV)

    assert (job["questions"], job["dateOrder"]) == (["units", "dateOrder"], None)
    assert post_action(api_client, job, "commit").json()["code"] == "date_order_required"


def test_answers_apply_to_the_import(api_client):
    job = preview_file(api_client, AMBIGUOUS_CSV)

    api_client.patch(f"/api/v1/imports/{job['id']}", {"units": "lb", "dateOrder": "mdy"})
    run_action(api_client, job, "commit")

    (entry,) = list_entries(api_client)
    assert (entry["localDate"], entry["measurement"]["unit"]) == ("2025-03-07", "lb")


def test_lists_every_skipped_row_in_pages(api_client):
    job = import_file(api_client, build_csv("Date,Weight", "2025-03-07,80", *["soon,80"] * 60))
    path = f"/api/v1/imports/{job['id']}/skipped-rows"

    first_page = api_client.get(path).json()
    last_page = api_client.get(path, {"cursor": first_page["next"]}).json()

    rows = first_page["results"] + last_page["results"]
    assert [row["lineNumber"] for row in rows] == list(range(3, 63))
    assert last_page["next"] is None


def test_undo_removes_only_the_import_and_reverts_records(api_client, user):
    create_entries(user, build_workout("squat", load=90))
    job = import_file(api_client, SQUAT_CSV)

    assert run_action(api_client, job, "undo")["status"] == "undone"
    assert (len(list_entries(api_client)), get_max_load(api_client)) == (1, 90)


def test_an_undone_file_can_be_imported_and_undone_again(api_client):
    run_action(api_client, import_file(api_client, SQUAT_CSV), "undo")

    job = import_file(api_client, SQUAT_CSV)
    assert len(list_entries(api_client)) == 1

    run_action(api_client, job, "undo")
    assert list_entries(api_client) == []


def test_a_running_import_cannot_be_undone(api_client):
    job = preview_file(api_client, SQUAT_CSV)
    post_action(api_client, job, "commit")

    assert post_action(api_client, job, "undo").status_code == 409


INVALID_FILES = {
    "empty": (b"", "is empty"),
    "header only": (b"Date,Weight\n", "is empty"),
    "image": (b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "isn’t a CSV or ZIP"),
    "other columns": (b"Name,Phone\nAda,123", "columns"),
    "unknown workout log": (b"Date,Exercise,Sets,Reps,Weight\n2025-03-07,Squat,3,5,80", "columns"),
    "missing column": (SQUAT_CSV.replace(b"Set Order", b"Index"), "no “Set Order” column"),
    "bad rows only": (b"Date,Weight\nsoon,80", "Line 2: “soon” isn’t a date"),
    "oversized": (b"0" * 2_001, "over 50 MB"),
    "oversized unpacked": (build_zip({"a.csv": b"0" * 2_001}), "over 50 MB unpacked"),
    "too many rows": (b"Date,Weight" + b"\n" * 101, "200,000 rows"),
    "truncated zip": (build_zip({"a.csv": SQUAT_CSV})[:-30], "damaged"),
    "zip without csv": (build_zip({"a.pdf": b"%PDF"}), "no CSV file"),
    "workbook": (build_zip({"xl/workbook.xml": b""}), "Save it as CSV"),
    "newer archive": (
        build_zip({"chalkline.json": '{"version": 2}', "entries.jsonl": ""}),
        "newer version",
    ),
}


@pytest.mark.parametrize(("content", "expected_cause"), INVALID_FILES.values(), ids=INVALID_FILES)
def test_an_invalid_file_gets_its_cause_and_saves_nothing(
    api_client, media_root, monkeypatch, content, expected_cause
):
    monkeypatch.setattr(errors, "MAX_FILE_BYTES", 2_000)
    monkeypatch.setattr(errors, "MAX_LINE_COUNT", 100)

    response = upload_file(api_client, content)

    assert expected_cause in response.json()["message"]
    assert (ImportJob.objects.count(), list_stored_files(media_root)) == (0, [])


def test_the_upload_is_deleted_when_its_import_ends_or_its_preview_expires(
    api_client, media_root, time_machine, django_capture_on_commit_callbacks, monkeypatch
):
    monkeypatch.setattr("chalkline.import_export.tasks.process_imports.delay", lambda _: None)
    with django_capture_on_commit_callbacks(execute=True):
        import_file(api_client, SQUAT_CSV)
        preview_file(api_client, AMBIGUOUS_CSV)
        time_machine.move_to(timezone.now() + timedelta(hours=25))
        delete_expired_previews()

    assert (ImportJob.objects.get().status, list_stored_files(media_root)) == ("done", [])


@pytest.mark.parametrize(
    "route", ["GET ", "PATCH ", "GET /skipped-rows", "POST /commit", "POST /undo"]
)
def test_another_users_import_is_not_found(api_client, other_api_client, route):
    method, suffix = route.split(" ")
    job = preview_file(api_client, SQUAT_CSV)

    response = other_api_client.generic(method, f"/api/v1/imports/{job['id']}{suffix}")

    assert response.status_code == 404
