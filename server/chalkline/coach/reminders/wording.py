"""A schedule as part of a sentence: "every Monday and Friday at 7am"."""

from calendar import day_name, month_name
from datetime import date, time

from inflection import ordinalize

from chalkline.coach.formatting import (
    format_date,
    format_full_day,
    format_list,
)
from chalkline.parsing.commands.reminders import LAST
from chalkline.reminders.schedule import Schedule

MAX_LISTED_TIME_COUNT = 4
UNIT_NAMES = {"daily": "day", "weekly": "week", "monthly": "month", "yearly": "year"}
WEEKDAY_GROUP_NAMES: dict[tuple[int, ...], str] = {
    tuple(range(5)): "weekday",
    tuple(range(7)): "day",
}


def describe_schedule(schedule: Schedule, today: date) -> str:
    if schedule.frequency == "once" or schedule.end_date == schedule.start_date:
        return f"{format_full_day(schedule.start_date, today)} {describe_times(schedule.times)}"
    end = f" until {format_date(schedule.end_date, today)}" if schedule.end_date else ""
    month_names = format_list([month_name[month] for month in schedule.months])
    months = f", only in {month_names}" if month_names else ""
    return f"{describe_repetition(schedule)} {describe_times(schedule.times)}{end}{months}"


def describe_repetition(schedule: Schedule) -> str:
    unit, interval = UNIT_NAMES[schedule.frequency], schedule.interval
    period = {1: f"every {unit}", 2: f"every other {unit}"}.get(
        interval, f"every {interval} {unit}s"
    )
    weekdays = format_list([day_name[index] for index in schedule.weekdays])
    if schedule.week_of_month:
        return f"on the {format_position(schedule.week_of_month)} {weekdays} of {period}"
    if schedule.month_days:
        days = format_list(list(map(format_position, schedule.month_days)))
        return f"on the {days.replace('last', 'last day')} of {period}"
    if weekdays and interval == 1:
        return f"every {WEEKDAY_GROUP_NAMES.get(schedule.weekdays, weekdays)}"
    if unit == "year":
        return f"{period} on {format_date(schedule.start, schedule.start)}"
    return f"{period} on {weekdays}" if weekdays else period


def describe_times(times: list[time]) -> str:
    labels = list(map(format_time, times))
    if len(labels) > MAX_LISTED_TIME_COUNT:
        return f"{len(labels)} times from {labels[0]} to {labels[-1]}"
    return f"at {format_list(labels)}"


def format_position(position: int) -> str:
    return "last" if position == LAST else ordinalize(position)


def format_time(value: time) -> str:
    """Return `7am` or `6:30pm`."""
    return f"{value:%I:%M%p}".lstrip("0").replace(":00", "").lower()
