"""Times of day: "at 7", "8am and 8pm", "in the evening", "every 2 hours from 9 to 5"."""

import re
from datetime import time

from chalkline.core.units import MINUTES_PER_HOUR, SECONDS_PER_MINUTE
from chalkline.parsing.reminders.draft import EVERY, Draft
from chalkline.parsing.temporal.clock_times import ClockTime, find_clock_times
from chalkline.parsing.temporal.durations import DURATION, parse_duration

HALF_DAY_HOURS = 12
# "At 5" is in the afternoon and "at 7" in the morning, unless the request says otherwise.
FIRST_MORNING_HOUR = 7
WAKING_HOURS = (time(9), time(21))

DAY_PART_TIMES = {
    "first thing(?: in the morning)?|when i (?:wake|get) up": time(7),
    "mornings?|breakfast": time(8),
    "lunch ?time|lunch": time(12, 30),
    "afternoons?": time(15),
    "work": time(18),
    "evenings?|dinner ?time|dinner": time(19),
    "nights?": time(21),
    "bed ?time|bed": time(22),
}
DAY_PART_PREFIX = (
    r"(?:(?:in the|at(?! work)|after|before(?! work)|around) |(?<=\| )(?:and )?(?=[maenfw])(?!work)"
    r"|(?=first thing|when i|lunchtime))"
)
MORNING_TASK = r"wake|get up|breakfast|weigh\w*|before work"
EVENING_TASK = r"bed\w*|sleep|dinner|supper|wind down|lights out|lunch|weeknights?"
PREPOSITION = re.compile(r"(?:\b(?:at|by|around|about|for) |@ ?)+$")
LIST_SEPARATOR = re.compile(r"(?:,|,? and| &|,? then) (?:again )?(?:at )?")
QUANTITY_BEFORE = re.compile(r"(?:(?:\dx ?\d+|reps|sets of \d+) (?:at|@) ?|\b(?:in|under|sub) )$")
QUANTITY_AFTER = re.compile(
    r" ?(?:x|kgs?|lbs?|kilos|pounds|g|l|km?|mi(?:les?|ns?|nutes?)?|hours?|hrs?|sec\w*|reps?|sets?"
    r"|rpe|pace|per|percent|mph|kph|days?|weeks?|months?|steps|plates?|incline|degrees)\b"
)
INVALID_TIME = r"at (?:(?:2[5-9]|[3-9]\d):\d\d|\d\d?:[6-9]\d)(?: ?[ap]m)?|(?:at )?\d{2,} ?[ap]m"


def read_times(draft: Draft) -> None:
    step_min = take_step(draft)
    clocks = take_clock_range(draft) if step_min else []
    clocks = clocks or take_clock_times(draft)
    if draft.take(INVALID_TIME):
        draft.fields["problem"] = "invalid_time"
    day_parts = [
        default_time
        for pattern, default_time in DAY_PART_TIMES.items()
        if draft.take(f"{DAY_PART_PREFIX}(?:{pattern})")
    ]
    times = resolve_times(clocks, day_parts, draft) or postpone_past_defaults(day_parts, draft)
    if step_min:
        times = list_steps(*(*times, *WAKING_HOURS[len(times) :])[:2], step_min=step_min)
    if times:
        draft.fields["times"] = times[:24]


def take_step(draft: Draft) -> int | None:
    draft.take(rf"hourly|{EVERY} hour|once an hour", "every 1 hour")
    draft.take(rf"{EVERY} other hour", "every 2 hours")
    draft.take(rf"{EVERY} (?:few )?(?:minutes?|mins?|seconds?)", "every 1 minute")
    match = draft.take(rf"{EVERY} ({DURATION})")
    if not match:
        return None
    draft.fields.setdefault("frequency", "once" if "start_date" in draft.fields else "daily")
    step_min = round(parse_duration(match[1]) / SECONDS_PER_MINUTE)
    if step_min < MINUTES_PER_HOUR:
        draft.fields["problem"] = "too_frequent"
        return None
    return step_min


def list_steps(first: time, last: time, *, step_min: int) -> list[time]:
    start, end = (item.hour * MINUTES_PER_HOUR + item.minute for item in (first, last))
    steps = range(start, max(start, end) + 1, step_min)
    return [time(step // MINUTES_PER_HOUR, step % MINUTES_PER_HOUR) for step in steps]


def take_clock_range(draft: Draft) -> list[ClockTime]:
    clock = r"(?:noon|\d[\d:.]*(?: ?[ap]m)?)"
    match = draft.take(rf"(?:from |between )?{clock} ?(?:-|to|and|until|till) ?{clock}")
    return find_clock_times(match[0]) if match else []


def take_clock_times(draft: Draft) -> list[ClockTime]:
    """Take each list of numbers that has the form or the position of a time."""
    groups: list[list[ClockTime]] = []
    for clock in find_clock_times(draft.text):
        if is_quantity(clock, draft.text):
            continue
        if groups and LIST_SEPARATOR.fullmatch(draft.text[groups[-1][-1].end : clock.start]):
            groups[-1].append(clock)
        else:
            groups.append([clock])
    groups = [group for group in groups if any(is_time(clock, draft.text) for clock in group)]
    for group in reversed(groups):
        start = len(PREPOSITION.sub("", draft.text[: group[0].start]))
        draft.replace_span(start, group[-1].end)
    return [clock for group in groups for clock in group]


def is_quantity(clock: ClockTime, text: str) -> bool:
    has_word = re.search("[a-z]", text[clock.start : clock.end])
    before, after = text[: clock.start], text[clock.end :]
    return not has_word and bool(QUANTITY_BEFORE.search(before) or QUANTITY_AFTER.match(after))


def is_time(clock: ClockTime, text: str) -> bool:
    before, after = text[: clock.start], text[clock.end :]
    is_isolated = re.search(r"\|,? (?:for )?$", before) and re.match(r",? (?:to\b|\|)|\W*$", after)
    has_preposition = re.search(r"(?:\b(?:at|by|around) (?:about )?|@ ?)$", before)
    return bool(
        is_isolated or has_preposition or re.search("[a-z:]", text[clock.start : clock.end])
    )


def resolve_times(clocks: list[ClockTime], day_parts: list[time], draft: Draft) -> list[time]:
    times: list[time] = []
    for clock in clocks:
        morning = time(clock.hour % HALF_DAY_HOURS, clock.minute)
        if not clock.is_ambiguous:
            times.append(time(clock.hour, clock.minute))
        elif morning <= times[-1] if times else is_after_noon(morning, day_parts, draft):
            times.append(morning.replace(hour=morning.hour + HALF_DAY_HOURS))
        else:
            times.append(morning)
    return times


def is_after_noon(morning: time, day_parts: list[time], draft: Draft) -> bool:
    if day_parts:
        return day_parts[0].hour >= HALF_DAY_HOURS
    if draft.find(MORNING_TASK) or draft.find(EVENING_TASK):
        return not draft.find(MORNING_TASK)
    is_today = draft.fields in ({}, {"start_date": draft.now.date()})
    evening = morning.replace(hour=morning.hour + HALF_DAY_HOURS)
    draft.fields["is_meridiem_guessed"] = True
    return morning.hour < FIRST_MORNING_HOUR or (is_today and morning <= draft.now.time() < evening)


def postpone_past_defaults(day_parts: list[time], draft: Draft) -> list[time]:
    """At 20:10, "tonight" means 21:00 and not the usual 19:00."""
    if draft.fields.get("start_date") != draft.now.date() or draft.is_recurring:
        return day_parts
    next_hour = time(min(draft.now.hour + 1, 23))
    return [max(item, next_hour) if item.hour > HALF_DAY_HOURS else item for item in day_parts]
