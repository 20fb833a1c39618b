from datetime import UTC, datetime
from uuid import uuid4

import pytest
from django.db import IntegrityError
from django.utils import timezone

from chalkline.accounts.tests.builders import set_profile
from chalkline.coach.models import Message
from chalkline.core.tests.concurrency import run_concurrently
from chalkline.nudges import services
from chalkline.nudges.models import CoachNudge
from chalkline.nudges.selectors import iterate_due_user_ids
from chalkline.nudges.tasks import scan_users
from chalkline.nudges.tests.builders import create_plateau


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 19, tzinfo=UTC))


def list_due_user_ids():
    return list(iterate_due_user_ids(timezone.now()))


def post_scan(api_client):
    return [nudge["reason"] for nudge in api_client.post("/api/v1/dev/nudge-scan").json()["nudges"]]


def test_second_scan_of_a_day_sends_nothing(api_client, user):
    create_plateau(user)

    assert [post_scan(api_client), post_scan(api_client)] == [["plateau"], []]


def test_nothing_is_sent_with_proactive_coaching_off(api_client, user):
    create_plateau(user)
    set_profile(user, proactive_enabled=False)

    assert post_scan(api_client) == []


@pytest.mark.parametrize(
    ("zone", "is_due"),
    [("Atlantic/Azores", False), ("UTC", True), ("Asia/Dubai", True), ("Asia/Karachi", False)],
)
def test_scan_is_due_from_19_00_to_local_midnight(user, zone, is_due):
    set_profile(user, timezone=zone)

    assert (user.id in list_due_user_ids()) == is_due


def test_scan_that_finds_nothing_is_not_repeated(user):
    scan_users([user.id])

    assert list_due_user_ids() == []


def test_failed_scan_rolls_back_stays_due_and_stops_no_other(user, other_user, monkeypatch):
    post_message = services.post_coach_message

    def post_then_fail(**arguments):
        message = post_message(**arguments)
        if message.user == user:
            raise RuntimeError
        return message

    monkeypatch.setattr(services, "post_coach_message", post_then_fail)
    create_plateau(user)
    create_plateau(other_user)

    scan_users([user.id, other_user.id])

    assert Message.objects.get().user == other_user
    assert list_due_user_ids() == [user.id]


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_workers_send_one_nudge(user):
    create_plateau(user)

    run_concurrently(lambda _: scan_users([user.id]), 4)

    assert (CoachNudge.objects.count(), Message.objects.count()) == (1, 1)


def test_database_refuses_a_second_nudge_on_one_date(user):
    create_plateau(user)
    nudge = services.send_nudge(user=user, now=timezone.now())
    nudge.id, nudge.message = uuid4(), Message.objects.create(user=user, role="coach")

    with pytest.raises(IntegrityError, match="one_nudge_per_day"):
        nudge.save()
