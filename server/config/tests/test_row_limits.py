from uuid import uuid4

import pytest

from chalkline.accounts.tests.builders import create_api_client
from chalkline.logbook.tests.builders import build_weight, create_entries, serialize_entry
from chalkline.training.tests.builders import list_sessions, save_session


@pytest.mark.parametrize(("batch_size", "expected_status"), [(20, 200), (21, 400)])
def test_full_logbook_refuses_only_bulk_writes(
    api_client, user, monkeypatch, batch_size, expected_status
):
    monkeypatch.setattr("chalkline.logbook.writer.MAX_ENTRY_COUNT", 25)
    create_entries(user, *(build_weight() for _ in range(25)))
    entries = [serialize_entry(build_weight()) for _ in range(batch_size)]

    response = api_client.post("/api/v1/entries/sync", {"entries": entries})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("key", "expected_status"), [("focus", 200), ("energy", 400)])
def test_metric_limit_refuses_only_a_new_metric(api_client, monkeypatch, key, expected_status):
    monkeypatch.setattr("chalkline.logbook.custom_metrics.MAX_CUSTOM_METRIC_COUNT", 1)
    metric = {"key": "focus", "label": "Focus", "unit": "", "aggregation": "avg"}
    api_client.post("/api/v1/custom-metrics", metric)

    response = api_client.post("/api/v1/custom-metrics", metric | {"key": key})

    assert response.status_code == expected_status


def test_sign_in_past_the_session_limit_ends_the_oldest_session(user, monkeypatch):
    monkeypatch.setattr("chalkline.accounts.sessions.MAX_SESSION_COUNT", 2)

    clients = [create_api_client(user) for _ in range(3)]

    assert [client.get("/api/v1/usage").status_code for client in clients] == [401, 200, 200]


def test_workout_session_past_the_limit_replaces_the_oldest(api_client, monkeypatch):
    monkeypatch.setattr("chalkline.training.sessions.MAX_SESSION_COUNT", 2)

    for title in ("Push", "Pull", "Legs"):
        save_session(api_client, uuid4(), title=title, state="completed")

    assert [session["title"] for session in list_sessions(api_client)] == ["Legs", "Pull"]
