import csv
import json
from io import StringIO
from uuid import uuid4

import pytest
from django.core.files.base import ContentFile

from chalkline.accounts.tests.builders import create_api_client
from chalkline.import_export.archive import writer
from chalkline.import_export.archive.collections import COLLECTIONS
from chalkline.import_export.tests.helpers import (
    build_zip,
    download_export,
    import_file,
    list_entries,
    list_results,
    read_chunks,
    read_members,
    run_action,
)
from chalkline.logbook.tests import builders
from chalkline.uploads.models import Attachment

WIDGET = {"type": "line", "metricKeys": ["weight"], "range": "90d", "aggregation": "last"}
ITEMS_BY_PATH = {
    "goals": {"metric": "protein_g", "target": 160, "direction": "atLeast", "period": "day"},
    "workout-plans": {"title": "Legs", "steps": [{"exercise": "squat", "sets": 3, "reps": 5}]},
    "reminders": {"text": "Weigh in", "rrule": "FREQ=DAILY;BYHOUR=7;BYMINUTE=0"},
    "dashboards": {"title": "Cut", "widgets": [WIDGET]},
    "facts": {"text": "I am vegetarian"},
}


@pytest.fixture
def archive(api_client, user):
    builders.create_entries(
        user,
        builders.build_workout(note="Two\nlines"),
        builders.build_meal(name="Crème brûlée"),
        builders.build_weight(176.4, unit="lb"),
        builders.build_sleep(),
        builders.build_habit(done=False),
        builders.build_custom("pages", 20, aggregation="sum"),
    )
    list_results(api_client, "dashboards")
    for path, body in ITEMS_BY_PATH.items():
        assert api_client.post(f"/api/v1/{path}", body).status_code == 201
    return download_export(api_client)


def list_entry_contents(api_client):
    ignored = dict.fromkeys(["source", "updatedAt", "changedAt"])
    return [entry | ignored for entry in list_entries(api_client)]


def read_account_lists(content):
    account = json.loads(read_members(content)["chalkline.json"])
    return {name: account[name] for name in [*COLLECTIONS, "customMetrics"]}


def read_csv(content, name):
    return list(csv.DictReader(StringIO(read_members(content)[f"csv/{name}"].decode("utf-8-sig"))))


def test_a_new_account_gets_the_same_entries(archive, api_client, other_api_client):
    import_file(other_api_client, archive)

    assert len(list_entries(other_api_client)) == 6
    assert list_entry_contents(other_api_client) == list_entry_contents(api_client)


def test_a_new_account_gets_the_same_goals_plans_reminders_and_dashboards(
    archive, other_api_client
):
    other_api_client.put("/api/v1/profile", {"goalType": "strength"})
    list_results(other_api_client, "dashboards")

    import_file(other_api_client, archive)

    assert all(read_account_lists(archive).values())
    assert read_account_lists(download_export(other_api_client)) == read_account_lists(archive)


def test_an_export_adds_nothing_to_its_own_account(archive, api_client):
    assert import_file(api_client, archive)["counts"] == []
    assert read_account_lists(download_export(api_client)) == read_account_lists(archive)


def test_undo_removes_restored_items_and_leaves_a_starter_dashboard(archive, other_api_client):
    run_action(other_api_client, import_file(other_api_client, archive), "undo")

    counts = {path: len(list_results(other_api_client, path)) for path in ITEMS_BY_PATH}
    assert counts == dict.fromkeys(ITEMS_BY_PATH, 0) | {"dashboards": 1}


def test_a_damaged_entry_or_item_is_skipped(archive, other_api_client):
    members = read_members(archive)
    members["entries.jsonl"] += b'{"kind": "weight"\n'
    members["chalkline.json"] = members["chalkline.json"].replace(b'"atLeast"', b'"sideways"')

    job = import_file(other_api_client, build_zip(members))

    assert (job["status"], job["entryCount"], job["skippedCount"]) == ("done", 6, 2)
    assert "goals" not in [count["name"] for count in job["counts"]]


def test_has_a_csv_row_for_each_kind(archive):
    names = [name.removeprefix("csv/") for name in read_members(archive) if name.endswith(".csv")]

    assert [len(read_csv(archive, name)) for name in names] == [1] * 6


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1"])
def test_text_stays_text_in_a_spreadsheet(api_client, user, text):
    builders.create_entries(user, builders.build_custom("balance", -5, note=text))

    (row,) = read_csv(download_export(api_client), "custom_metrics.csv")

    assert (row["note"], row["value"]) == (f"'{text}", "-5.0")


def test_holds_messages_and_media_unless_media_is_declined(api_client, user):
    message = {"id": uuid4(), "text": "bench 100x5", "createdAt": "2026-01-05T10:00:00Z"}
    api_client.post("/api/v1/chat", message)
    attachment = Attachment(user=user, client_id=uuid4(), content_type="image/png", byte_count=5)
    attachment.file.save("photo", ContentFile(b"image"))
    media_name = f"media/{attachment.client_id}.png"

    members = read_members(download_export(api_client))

    assert json.loads(members["messages.jsonl"].splitlines()[0])["text"] == "bench 100x5"
    assert members[media_name] == b"image"
    assert media_name not in read_members(download_export(api_client, includeMedia=False))


def test_holds_nothing_of_another_user(archive, other_user):
    content = download_export(create_api_client(other_user))

    assert read_members(content)["entries.jsonl"] == b""
    assert not any(read_account_lists(content).values())


def test_reads_entries_only_while_it_is_sent(api_client, user, monkeypatch):
    monkeypatch.setattr(writer, "PAGE_SIZE", 2)
    response = api_client.get("/api/v1/export", headers={"Accept": "application/zip"})
    builders.create_entries(user, *[builders.build_weight(days_ago=days) for days in range(5)])

    content = b"".join(read_chunks(response))

    assert response.is_async
    assert len(read_csv(content, "weight.csv")) == 5
