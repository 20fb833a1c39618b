"""Completes what the user said about when, from defaults or from an existing schedule."""

import re
from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from itertools import count

from chalkline.core.units import HOURS_PER_DAY
from chalkline.parsing.commands.reminders import Frequency, ScheduleValues
from chalkline.parsing.reminders.times import HALF_DAY_HOURS
from chalkline.reminders.recurrence_rules import format_rule, parse_rule
from chalkline.reminders.schedule import Schedule

DEFAULT_TIME = time(9)
DEFAULT_TIMES_BY_TASK = {
    r"\b(?:weigh|wake|breakfast)": time(7),
    r"\blunch": time(12, 30),
    r"\b(?:dinner|protein|calories|steps|train|work ?out\b)": time(18),
    r"\b(?:bed|go to sleep|wind down)": time(22),
}


def get_default_time(text: str) -> time:
    matches = (item for task, item in DEFAULT_TIMES_BY_TASK.items() if re.search(task, text, re.I))
    return next(matches, DEFAULT_TIME)


def build_schedules(
    values: ScheduleValues, now: datetime, previous: Schedule | None = None
) -> list[Schedule]:
    """Return one schedule for each minute in `values.times`, because a rule has only one.

    `previous` supplies `months` and `week_start`, which chat cannot express.
    """
    if values.delay_min:
        start = now.astimezone(UTC) + timedelta(minutes=values.delay_min)
        return [parse_rule(None, start.replace(microsecond=0).astimezone(now.tzinfo))]
    times = sorted({time(item.hour, item.minute) for item in values.times})
    return [
        build_schedule(values, [item for item in times if item.minute == minute], now, previous)
        for minute in dict.fromkeys(item.minute for item in times)
    ]


def build_schedule(
    values: ScheduleValues, times: list[time], now: datetime, previous: Schedule | None
) -> Schedule:
    frequency, end_date = values.frequency or "once", values.end_date
    start_date = values.start_date or now.date()
    if frequency == "once":
        start_date = end_date = find_single_date(values, times[-1], now)
        frequency = "daily" if len(times) > 1 else "once"
    schedule = Schedule(
        start=datetime.combine(start_date, times[0], now.tzinfo),
        hours=tuple(item.hour for item in times),
        minute=times[0].minute,
        frequency=frequency,
        weekdays=tuple(values.weekdays),
        month_days=tuple(values.month_days),
        week_of_month=values.week_of_month,
        until=datetime.combine(end_date, time.max, now.tzinfo) if end_date else None,
    )
    if previous:
        schedule = replace(schedule, months=previous.months, week_start=previous.week_start)
    # The interval counts from the first occurrence, so "every other Monday" starts with the next.
    first = parse_rule(format_rule(schedule), schedule.start).find_next(now) or schedule.start
    return replace(schedule, start=first.astimezone(now.tzinfo), interval=values.interval)


def find_single_date(values: ScheduleValues, fire_time: time, now: datetime) -> date:
    if values.start_date and not values.weekdays:
        return values.start_date
    days = ((values.start_date or now.date()) + timedelta(days=offset) for offset in count())
    return next(
        day
        for day in days
        if (not values.weekdays or day.weekday() in values.weekdays)
        and datetime.combine(day, fire_time, now.tzinfo) > now
    )


def convert_to_values(schedule: Schedule, shift_min: int, now: datetime) -> ScheduleValues:
    """Return the values that describe `schedule`, moved `shift_min` later."""
    shift, next_time = timedelta(minutes=shift_min), schedule.find_next(now)
    start = (next_time or now).astimezone(now.tzinfo)
    if schedule.frequency == "once":
        is_kept = next_time or shift_min
        moved = start + shift if is_kept else schedule.start
        return ScheduleValues(times=[moved.time()], start_date=moved.date() if is_kept else None)
    return ScheduleValues(
        frequency=schedule.frequency,
        interval=schedule.interval,
        weekdays=list(schedule.weekdays),
        month_days=list(schedule.month_days),
        week_of_month=schedule.week_of_month,
        times=[(datetime.combine(start, item) + shift).time() for item in schedule.times],
    ).model_copy(update={"start_date": start.date(), "end_date": schedule.end_date})


def merge_values(current: ScheduleValues, changes: ScheduleValues) -> ScheduleValues:
    """New days replace all of the current ones, and new times the current times."""
    times = changes.times or current.times
    if changes.is_meridiem_guessed and current.times and len(times) == 1:
        times = [select_nearest_half_day(times[0], current.times[0])]
    frequency: Frequency | None = changes.frequency
    if not frequency and changes.weekdays and current.frequency not in (None, "once"):
        frequency = "weekly"
    if has_new_days(changes):
        return changes.model_copy(update={"times": times, "frequency": frequency})
    # A daily rule needs no start date, and with a later time it may still fire today.
    is_anchored = current.interval > 1 or current.frequency in (None, "once", "yearly")
    start_date = changes.start_date or (current.start_date if is_anchored else None)
    update = {"times": times, "start_date": start_date, "problem": changes.problem}
    return current.model_copy(update=update | {"delay_min": None})


def has_new_days(changes: ScheduleValues) -> bool:
    return bool(changes.frequency or changes.weekdays or changes.delay_min)


def select_nearest_half_day(guess: time, reference: time) -> time:
    if abs(guess.hour - reference.hour) <= HALF_DAY_HOURS / 2:
        return guess
    return guess.replace(hour=(guess.hour + HALF_DAY_HOURS) % HOURS_PER_DAY)
