from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils.timezone import now

from chalkline.training.tests.builders import create_plan, list_plans, list_sessions, save_session

SESSION_ID = uuid4()


def test_later_version_replaces_the_session(api_client):
    save_session(api_client, SESSION_ID)

    save_session(api_client, SESSION_ID, state="resting", currentSet=1)

    [session] = list_sessions(api_client)
    assert (session["state"], session["currentSet"]) == ("resting", 1)


def test_delayed_earlier_version_is_ignored(api_client):
    save_session(api_client, SESSION_ID, state="completed")

    session = save_session(api_client, SESSION_ID, updatedAt=now() - timedelta(minutes=1))

    assert session["state"] == "completed"


@pytest.mark.parametrize(("idle_min", "expected_state"), [(179, "active"), (181, "abandoned")])
def test_session_is_abandoned_after_three_hours(api_client, idle_min, expected_state):
    save_session(api_client, SESSION_ID, updatedAt=now() - timedelta(minutes=idle_min))

    assert list_sessions(api_client)[0]["state"] == expected_state


def test_workout_completed_offline_overrides_abandonment(api_client):
    save_session(api_client, SESSION_ID, updatedAt=now() - timedelta(hours=5))
    list_sessions(api_client)

    save_session(api_client, SESSION_ID, state="completed", updatedAt=now() - timedelta(hours=4))

    assert list_sessions(api_client)[0]["state"] == "completed"


def test_completed_session_dates_its_plan(api_client):
    plan_id = create_plan(api_client)["id"]

    session = save_session(api_client, SESSION_ID, planId=plan_id, state="completed", endedAt=now())

    assert list_plans(api_client)[0]["lastCompletedAt"] == session["endedAt"]


def test_session_cannot_refer_to_the_plan_of_another_user(api_client, other_api_client):
    plan_id = create_plan(other_api_client)["id"]

    assert save_session(api_client, SESSION_ID, planId=plan_id)["planId"] is None


def test_session_ids_are_separate_for_each_user(api_client, other_api_client):
    save_session(api_client, SESSION_ID, title="Mine")

    save_session(other_api_client, SESSION_ID, title="Theirs")

    assert [session["title"] for session in list_sessions(api_client)] == ["Mine"]
