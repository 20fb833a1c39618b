from datetime import UTC, datetime
from itertools import islice
from zoneinfo import ZoneInfo

import pytest
from dateutil.rrule import rrulestr

from chalkline.reminders.errors import InvalidRuleError, TooFrequentError
from chalkline.reminders.recurrence_rules import format_rule, parse_rule

BERLIN = ZoneInfo("Europe/Berlin")
FRIDAY_MORNING = datetime(2027, 1, 8, 7, 30, tzinfo=UTC)
OCCURRENCES_BY_RULE = {
    "FREQ=WEEKLY": ["01-15 07:30", "01-22 07:30"],
    "FREQ=WEEKLY;BYDAY=MO,WE;BYHOUR=9;BYMINUTE=0": ["01-11 09:00", "01-13 09:00"],
    "FREQ=DAILY;INTERVAL=2": ["01-10 07:30", "01-12 07:30"],
    "FREQ=DAILY;BYDAY=SU": ["01-10 07:30", "01-17 07:30"],
    "FREQ=HOURLY;INTERVAL=12": ["01-08 19:30", "01-09 07:30"],
    "FREQ=MONTHLY;BYMONTHDAY=31": ["01-31 07:30", "02-28 07:30"],
    "FREQ=MONTHLY;BYDAY=-1FR": ["01-29 07:30", "02-26 07:30"],
    "FREQ=MONTHLY;BYDAY=+1MO": ["02-01 07:30", "03-01 07:30"],
    "FREQ=DAILY;BYMONTH=6,7": ["06-01 07:30", "06-02 07:30"],
    "FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;WKST=SU": ["01-17 07:30", "01-19 07:30"],
    "FREQ=DAILY;UNTIL=20270109": ["01-09 07:30"],
    "FREQ=DAILY;COUNT=2": ["01-09 07:30"],
}


def list_next_utc_times(rule, start):
    occurrences = parse_rule(rule, start).iterate_occurrences(start)
    return [f"{item:%m-%d %H:%M}" for item in islice(occurrences, 2)]


@pytest.mark.parametrize(("rule", "expected"), OCCURRENCES_BY_RULE.items())
def test_rule_expands_to_its_occurrences(rule, expected):
    assert list_next_utc_times(rule, FRIDAY_MORNING) == expected


@pytest.mark.parametrize(("rule", "expected"), OCCURRENCES_BY_RULE.items())
def test_formatted_rule_has_the_same_occurrences(rule, expected):
    formatted_rule = format_rule(parse_rule(rule, FRIDAY_MORNING))

    assert list_next_utc_times(formatted_rule, FRIDAY_MORNING) == expected


@pytest.mark.parametrize(
    ("hours", "start", "expected"),
    [
        pytest.param("7", (3, 26), ["03-27 06:00", "03-28 05:00"], id="keeps wall-clock time"),
        pytest.param("2", (3, 27), ["03-28 01:00", "03-29 00:00"], id="fires a skipped time"),
        pytest.param("2,3", (3, 27), ["03-28 01:00", "03-29 00:00"], id="merges equal instants"),
        pytest.param("2", (10, 30), ["10-31 00:00", "11-01 01:00"], id="fires a repeat once"),
    ],
)
def test_daily_rule_across_a_clock_change(hours, start, expected):
    noon = datetime(2027, *start, 12, tzinfo=BERLIN)

    assert list_next_utc_times(f"FREQ=DAILY;BYHOUR={hours}", noon) == expected


@pytest.mark.parametrize(
    "rule", ["FREQ=MINUTELY;INTERVAL=30", "FREQ=SECONDLY", "FREQ=HOURLY;BYMINUTE=0,30"]
)
def test_rule_that_fires_more_than_hourly_is_refused(rule):
    with pytest.raises(TooFrequentError):
        parse_rule(rule, FRIDAY_MORNING)


@pytest.mark.parametrize(
    "rule",
    [
        "SOMETIMES",
        "BYDAY=MO",
        "FREQ=DAILY;INTERVAL=0",
        "FREQ=DAILY;BYHOUR=24",
        "FREQ=DAILY;UNTIL=20270231",
        "FREQ=DAILY;INTERVAL=7;BYDAY=MO",
        "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30",
        "FREQ=YEARLY;BYDAY=1MO",
        "FREQ=YEARLY;BYMONTH=3,9;BYDAY=MO;BYSETPOS=1",
        "FREQ=MONTHLY;BYMONTH=2;BYMONTHDAY=30,31",
        "FREQ=MONTHLY;INTERVAL=2;BYMONTH=2",
        "FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=1",
    ],
)
def test_malformed_or_empty_rule_is_refused(rule):
    with pytest.raises(InvalidRuleError):
        parse_rule(rule, FRIDAY_MORNING)


@pytest.mark.parametrize(
    "rule",
    [
        "FREQ=YEARLY",
        "FREQ=YEARLY;BYMONTH=3",
        "FREQ=YEARLY;BYMONTH=3,9",
        "FREQ=YEARLY;BYMONTHDAY=15",
        "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29",
        "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1",
        "FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=15;BYHOUR=6;COUNT=2",
        "FREQ=YEARLY;INTERVAL=2;BYMONTH=1;BYMONTHDAY=2",
        "FREQ=YEARLY;BYMONTH=11;BYDAY=4TH",
        "FREQ=YEARLY;BYMONTH=6;BYDAY=SA,SU",
        "FREQ=MONTHLY;BYDAY=MO",
        "FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2",
        "FREQ=MONTHLY;INTERVAL=3;BYMONTH=4,5",
        "FREQ=WEEKLY;INTERVAL=2;BYMONTH=5;BYDAY=MO,SU;WKST=SU",
    ],
)
def test_rule_has_the_occurrences_that_rfc_5545_gives_it(rule):
    expected = rrulestr(rule, dtstart=FRIDAY_MORNING).xafter(FRIDAY_MORNING, count=12)

    occurrences = parse_rule(rule, FRIDAY_MORNING).iterate_occurrences(FRIDAY_MORNING)

    assert list(islice(occurrences, 12)) == list(expected)
