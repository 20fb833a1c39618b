from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from chalkline.accounts.tests.builders import create_api_client, set_profile
from chalkline.catalog.tests.builders import create_sample_foods
from chalkline.coach.tests.helpers import list_live_entries, send_message
from chalkline.logbook.tests.builders import sync_entries

BERLIN = ZoneInfo("Europe/Berlin")


def sign_in_at(user, time_machine, local_time):
    """Return a client of `user` in the zone of `local_time`. The server's zone stays UTC."""
    time_machine.move_to(local_time.timestamp())
    set_profile(user, timezone=local_time.tzinfo.key)
    return create_api_client(user)


def test_meal_after_local_midnight_has_one_date_on_card_logbook_and_chart(user, time_machine):
    api_client = sign_in_at(user, time_machine, datetime(2027, 1, 9, 0, 30, tzinfo=BERLIN))
    chart_query = {"type": "bar", "metricKeys": ["kcal"], "range": "7d", "aggregation": "sum"}

    [card] = send_message(api_client, "Snack 300 kcal")["reply"]["cards"]

    [entry] = list_live_entries(api_client)
    [point] = api_client.get("/api/v1/chart", chart_query).json()["series"][0]["points"]
    assert card["entry"]["localDate"] == entry["localDate"] == point["date"] == "2027-01-09"


def test_meal_eaten_yesterday_says_so_in_the_entry_and_the_reply(user, time_machine):
    create_sample_foods()
    api_client = sign_in_at(user, time_machine, datetime(2027, 1, 9, 9, tzinfo=BERLIN))

    turn = send_message(api_client, "Yesterday I ate 400 g of yogurt")

    assert turn["entries"][0]["localDate"] == "2027-01-08"
    assert "for yesterday" in turn["reply"]["text"]


def test_same_note_later_in_the_day_is_a_second_entry(user, time_machine):
    evening = datetime(2027, 1, 8, 18, tzinfo=BERLIN)
    api_client = sign_in_at(user, time_machine, evening)

    send_message(api_client, "Walk 20 min", createdAt=evening.replace(hour=8))
    send_message(api_client, "Walk 20 min", createdAt=evening)

    assert len(list_live_entries(api_client)) == 2


@pytest.mark.parametrize(("month", "day", "expected_hours"), [(3, 27, 8), (3, 28, 7), (10, 31, 9)])
def test_sleep_between_two_times_counts_a_clock_change(
    user, time_machine, month, day, expected_hours
):
    api_client = sign_in_at(user, time_machine, datetime(2027, month, day, 9, tzinfo=BERLIN))

    [entry] = send_message(api_client, "Slept 11pm to 7am")["entries"]

    assert entry["measurement"]["value"] == expected_hours


def test_decimal_comma_is_read_as_a_point(api_client):
    [entry] = send_message(api_client, "Weight 65,5")["entries"]

    assert entry["measurement"]["value"] == 65.5


def test_weight_keeps_its_value_when_its_note_is_edited_in_other_units(user, api_client):
    set_profile(user, units="lb")
    [entry] = send_message(api_client, "Weighed 151 lb")["entries"]
    updated_at = datetime.fromisoformat(entry["updatedAt"]) + timedelta(milliseconds=1)
    set_profile(user, units="kg")

    sync_entries(api_client, entry | {"note": "After breakfast", "updatedAt": updated_at})

    [edited_entry] = list_live_entries(api_client)
    assert edited_entry["note"] == "After breakfast"
    assert edited_entry["measurement"].items() >= {"value": 151, "unit": "lb"}.items()
