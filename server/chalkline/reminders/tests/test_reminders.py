from datetime import UTC, datetime, timedelta

import pytest

from chalkline.accounts.tests.builders import create_api_client, set_profile
from chalkline.reminders.errors import MAX_REMINDER_COUNT
from chalkline.reminders.models import Reminder
from chalkline.reminders.tasks import advance_due_reminders
from chalkline.reminders.tests.helpers import list_reminders, post_reminder


def create_reminder_url(api_client, **fields):
    return f"/api/v1/reminders/{post_reminder(api_client, **fields).json()['id']}"


def test_rule_takes_its_time_of_day_from_the_given_start(api_client):
    post_reminder(api_client, "FREQ=WEEKLY;BYDAY=MO", nextFireAt="2027-01-01T07:15:00Z")

    assert list_reminders(api_client)[0]["nextFireAt"] == "2027-01-11T07:15:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"rrule": "FREQ=MINUTELY"}, "schedule_too_frequent"),
        ({"rrule": "whenever"}, "invalid_schedule"),
        ({"rrule": "DTSTART:20270231T070000\nRRULE:FREQ=DAILY"}, "invalid_schedule"),
        ({"rrule": "DTSTART;TZID=Mars:20270201\nRRULE:FREQ=DAILY"}, "invalid_schedule"),
        ({"rrule": "DTSTART;TZID=Asia/Tokyo:20270201\nFREQ=DAILY;BYHOUR=7"}, "invalid_schedule"),
        ({"rrule": None, "nextFireAt": "2027-01-08T14:00:00Z"}, "schedule_in_past"),
        ({"rrule": None}, "invalid_input"),
        ({"text": " "}, "invalid_input"),
        ({"conditionMetricKey": "luck"}, "unknown_metric"),
    ],
)
def test_invalid_reminder_is_refused(api_client, fields, expected_code):
    response = post_reminder(api_client, **fields)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


def test_reminder_over_the_limit_is_refused(api_client):
    for _ in range(MAX_REMINDER_COUNT):
        post_reminder(api_client)

    assert post_reminder(api_client).json()["code"] == "reminder_limit_reached"


def test_pausing_keeps_the_schedule(api_client):
    reminder = api_client.patch(create_reminder_url(api_client), {"active": False}).json()

    assert (reminder["active"], reminder["schedule"]["hours"]) == (False, [18])


def test_deleted_reminder_leaves_the_list(api_client):
    api_client.delete(create_reminder_url(api_client))

    assert list_reminders(api_client) == []


@pytest.mark.parametrize("method", ["GET", "PUT", "PATCH", "DELETE"])
def test_reminder_of_another_user_is_not_found(api_client, other_api_client, method):
    assert other_api_client.generic(method, create_reminder_url(api_client)).status_code == 404


@pytest.mark.parametrize(
    ("rule", "zone", "expected"),
    [
        ("FREQ=DAILY", "America/New_York", "2027-01-08T23:00:00Z"),
        ("FREQ=DAILY", "Asia/Tokyo", "2027-01-09T09:00:00Z"),
        (None, "America/New_York", "2027-01-08T23:00:00Z"),
        pytest.param(None, "Asia/Tokyo", "2027-01-08T18:00:00Z", id="unless that is past"),
    ],
)
def test_travel_keeps_the_wall_clock_time(api_client, rule, zone, expected):
    post_reminder(api_client, rule, nextFireAt="2027-01-08T18:00:00Z")

    api_client.put("/api/v1/profile", {"timezone": zone})

    assert list_reminders(api_client)[0]["nextFireAt"] == expected


@pytest.mark.parametrize(
    ("rule", "expected"),
    [("FREQ=DAILY", (datetime(2027, 1, 11, 18, tzinfo=UTC), True)), (None, (None, False))],
)
def test_poll_advances_past_every_missed_occurrence(api_client, time_machine, rule, expected):
    post_reminder(api_client, rule, nextFireAt="2027-01-08T18:00:00Z")
    time_machine.shift(timedelta(days=3))

    advance_due_reminders()

    assert Reminder.objects.values_list("next_fire_at", "active").get() == expected


def test_put_of_an_edited_response_does_not_restart_the_count(api_client, user, time_machine):
    url = create_reminder_url(api_client, rrule="FREQ=DAILY;BYHOUR=21;BYMINUTE=0;COUNT=3")
    time_machine.shift(timedelta(days=1))
    next_day_client = create_api_client(user)

    response = next_day_client.put(url, next_day_client.get(url).json() | {"text": "Mobility"})

    assert response.json()["schedule"]["endDate"] == "2027-01-10"


@pytest.mark.parametrize(
    ("rule", "expected"),
    [
        ("RRULE:FREQ=DAILY;BYHOUR=7;BYMINUTE=0", "2027-01-09T06:00:00Z"),
        ("DTSTART:20270201T070000\nRRULE:FREQ=DAILY", "2027-02-01T06:00:00Z"),
        ("RRULE:FREQ=DAILY\r\nDTSTART:20270201T070000Z", "2027-02-01T07:00:00Z"),
        ("DTSTART;TZID=Asia/Tokyo:20270201T170000\nRRULE:FREQ=DAILY", "2027-02-01T08:00:00Z"),
        ("DTSTART;VALUE=DATE:20100315\nRRULE:FREQ=YEARLY;BYHOUR=9", "2027-03-15T08:00:00Z"),
        ("DTSTART:20270201T070000Z", "2027-02-01T07:00:00Z"),
    ],
)
def test_rule_can_be_given_as_icalendar_lines(api_client, user, rule, expected):
    set_profile(user, timezone="Europe/Berlin")

    assert post_reminder(api_client, rule).json()["nextFireAt"] == expected
