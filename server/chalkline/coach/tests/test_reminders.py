import pytest

from chalkline.accounts.tests.builders import set_profile
from chalkline.coach.tests.helpers import list_live_entries, send_message
from chalkline.reminders.tests.helpers import list_reminders, post_reminder

CARDIO_REQUEST = "Remind me Mon, Wed, Fri at 7am to do cardio"


def get_schedule_text(turn):
    return turn["reply"]["text"].split("**")[1]


def test_weekly_reminder_fires_on_the_next_matching_day_in_local_time(api_client, user):
    set_profile(user, timezone="America/New_York")

    [card] = send_message(api_client, CARDIO_REQUEST)["reply"]["cards"]

    assert list_reminders(api_client) == [card["reminder"]]
    assert card["reminder"]["rrule"] == "FREQ=WEEKLY;BYDAY=MO,WE,FR;BYHOUR=7;BYMINUTE=0"
    assert card["reminder"]["nextFireAt"] == "2027-01-11T12:00:00Z"


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("in 45 minutes", "today at 3:45pm"),
        ("tomorrow at 5", "tomorrow at 5pm"),
        ("at 8", "today at 8pm"),
        ("tonight at nine", "today at 9pm"),
        ("next Friday at noon", "on Friday 15 January at 12pm"),
        ("on March 3rd at 14:30", "on Wednesday 3 March at 2:30pm"),
        ("in 2 weeks", "on Friday 22 January at 9am"),
        ("weekdays at 7", "every weekday at 7am"),
        ("every day except weekends at 6am", "every weekday at 6am"),
        ("every other day", "every other day at 9am"),
        ("every morning and evening", "every day at 8am and 7pm"),
        ("every other Monday at 8", "every other week on Monday at 8am"),
        ("on the 1st of each month", "on the 1st of every month at 9am"),
        ("the last Sunday of the month", "on the last Sunday of every month at 9am"),
        ("every 2 hours from 9 to 5", "every day 5 times from 9am to 5pm"),
        ("daily at 8pm for 2 weeks", "every day at 8pm until 21 January"),
    ],
)
def test_schedule_is_read_back(api_client, phrase, expected):
    turn = send_message(api_client, f"Remind me {phrase} to call my physio")

    assert get_schedule_text(turn) == expected
    assert turn["reply"]["cards"][0]["reminder"]["text"] == "Call your physio"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("please set a reminder for 6:15am tomorrow to fast", "Fast"),
        ("remind me to squat 3x5 at 100 on Monday", "Squat 3x5 at 100"),
        ("remind me to run 5k in 25 minutes tomorrow at 7am", "Run 5k in 25 minutes"),
        ("remnd me to get some sun evry day at noon", "Get some sun"),
        ("remind me about Monday's ride every Sunday night", "Monday's ride"),
        ("remind me to do my daily stretches every Monday", "Do your daily stretches"),
    ],
)
def test_text_keeps_what_is_not_the_schedule(api_client, text, expected):
    send_message(api_client, text)

    assert [reminder["text"] for reminder in list_reminders(api_client)] == [expected]
    assert list_live_entries(api_client) == []


@pytest.mark.parametrize(
    "text",
    [
        "remind me what I benched last week",
        "remind me of my squat record",
        "why didn't you remind me at 7?",
        "slept through my alarm",
    ],
)
def test_other_mention_of_reminding_creates_nothing(api_client, text):
    send_message(api_client, text)

    assert list_reminders(api_client) == []


def test_default_time_is_stated(api_client):
    turn = send_message(api_client, "Remind me to weigh in on Sundays")

    assert "so I picked 7am" in turn["reply"]["text"]


@pytest.mark.parametrize(
    ("condition", "expected"),
    [
        ("only if I'm behind on protein", {"metricKey": "protein_g", "metricLabel": "Protein"}),
        ("if it's sunny", None),
    ],
)
def test_condition_is_kept_when_the_logbook_can_answer_it(api_client, condition, expected):
    send_message(api_client, f"Remind me daily at 6pm to have a shake {condition}")

    assert list_reminders(api_client)[0]["condition"] == expected


@pytest.mark.parametrize(
    "phrase", ["today at 9am", "on 31 February", "at 25:00", "every 10 minutes"]
)
def test_past_or_impossible_time_gets_a_question(api_client, phrase):
    turn = send_message(api_client, f"Remind me {phrase} to stretch")

    assert turn["reply"]["text"].endswith("?")
    assert list_reminders(api_client) == []


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("today at 9am", "tomorrow at 9am"),
        ("every 10 minutes", "every day 13 times from 9am to 9pm"),
        ("at 9pm", "every day at 9pm"),
    ],
)
def test_suggested_follow_up_completes_the_request(api_client, phrase, expected):
    reply = send_message(api_client, f"Remind me {phrase} to stretch")["reply"]

    turn = send_message(api_client, reply["followUps"][0]["text"])

    assert get_schedule_text(turn) == expected
    assert [reminder["text"] for reminder in list_reminders(api_client)] == ["Stretch"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("move my cardio reminder to 6:30", "every Monday, Wednesday and Friday at 6:30am"),
        ("make it an hour later", "every Monday, Wednesday and Friday at 8am"),
        ("change the 7am reminder to weekends", "every Saturday and Sunday at 7am"),
        (CARDIO_REQUEST, "every Monday, Wednesday and Friday at 7am"),
    ],
)
def test_existing_reminder_is_moved(api_client, text, expected):
    send_message(api_client, CARDIO_REQUEST)

    assert get_schedule_text(send_message(api_client, text)) == expected
    assert len(list_reminders(api_client)) == 1


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("pause my cardio reminder", {"Do cardio": False, "Stretch": True}),
        ("turn all my reminders off", {"Do cardio": False, "Stretch": False}),
        ("stop reminding me to do cardio", {"Stretch": True}),
        ("cancel that", {"Do cardio": True}),
        ("cancel my yoga reminder", {"Do cardio": True, "Stretch": True}),
        ("cancel my morning reminder", {"Do cardio": True, "Stretch": True}),
    ],
)
def test_status_change_applies_only_to_the_named_reminders(api_client, text, expected):
    send_message(api_client, CARDIO_REQUEST)
    send_message(api_client, "Remind me daily at 8am to stretch")

    send_message(api_client, text)

    assert {item["text"]: item["active"] for item in list_reminders(api_client)} == expected


@pytest.mark.parametrize(
    ("rule", "expected"),
    [
        ("FREQ=DAILY;BYMONTH=6,7", "every day at 8pm, only in June and July"),
        ("FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=15", "every year on 15 March at 8pm"),
    ],
)
def test_new_time_keeps_the_months_of_a_rule(api_client, rule, expected):
    post_reminder(api_client, rule)

    turn = send_message(api_client, "Move my stretch reminder to 8pm")

    assert get_schedule_text(turn) == expected


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("remind me to call Dr Patel about my MRI at 5pm", "Call Dr Patel about your MRI"),
        ("Remind me daily at 8am to take vitamin D and B12", "Take vitamin D and B12"),
        ("Remind me at 9pm about iPad charging", "iPad charging"),
        ("Remind me at 9pm to pay Bill the gym bill", "Pay Bill the gym bill"),
        ("REMIND ME AT 9PM TO DO CARDIO", "Do cardio"),
    ],
)
def test_text_keeps_the_capitals_of_the_message(api_client, message, expected):
    send_message(api_client, message)

    assert list_reminders(api_client)[0]["text"] == expected


def test_text_keeps_its_capitals_through_a_question_about_the_time(api_client):
    send_message(api_client, "Remind me today at 9am to call Dr Patel")

    send_message(api_client, "Tomorrow")

    assert list_reminders(api_client)[0]["text"] == "Call Dr Patel"


@pytest.mark.parametrize("message", ["remind me at 5pm to call dr patel", "Make it 6pm"])
def test_capitals_cause_no_duplicate_reminder(api_client, message):
    send_message(api_client, "Remind me at 5pm to call Dr Patel")

    send_message(api_client, message)

    assert len(list_reminders(api_client)) == 1
