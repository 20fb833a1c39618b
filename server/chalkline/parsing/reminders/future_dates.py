"""Coming days: "tomorrow", "on 3 March", "in 2 weeks", "until Friday", "in 45 minutes"."""

import re
from collections.abc import Callable
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from chalkline.core.units import SECONDS_PER_MINUTE
from chalkline.parsing.commands.reminders import MAX_DELAY_MIN
from chalkline.parsing.reminders.draft import GAP, Draft
from chalkline.parsing.reminders.weekdays import WEEKDAY, get_weekday_index
from chalkline.parsing.temporal.calendar import ONE_DAY, UNIT_LENGTHS, get_calendar_range
from chalkline.parsing.temporal.dates import MONTHS
from chalkline.parsing.temporal.durations import DURATION, parse_duration

MONTH_PREFIXES = [name[:3] for name in MONTHS]
MONTH = rf"(?P<month>{'|'.join((*MONTHS, 'sept', *MONTH_PREFIXES))})"
DAY = r"(?:the )?(?P<day>\d\d?)(?:st|nd|rd|th)?"
YEAR = r"(?:,? (?P<year>20\d\d))?"
WEEKDAY_PREFIX = rf"(?:(?:{WEEKDAY}),? )?"
LENGTH = r"(?P<count>\d\d?|a)? ?(?P<unit>day|week|fortnight|month)s?"


def resolve_calendar_date(match: re.Match[str], today: date) -> date:
    month, day = MONTH_PREFIXES.index(match["month"][:3]) + 1, int(match["day"])
    earliest_year = today.year + ((month, day) < (today.month, today.day))
    return date(int(match["year"] or earliest_year), month, day)


def resolve_day_of_month(match: re.Match[str], today: date) -> date:
    day = int(match["day"])
    is_next_month = day < today.day or "next" in match[0]
    return (today + relativedelta(months=is_next_month)).replace(day=day)


def add_length(match: re.Match[str], day: date) -> date:
    count = int(match["count"]) if (match["count"] or "").isdigit() else 1
    return day + UNIT_LENGTHS[match["unit"]] * count


def resolve_weekday(match: re.Match[str], today: date) -> date:
    return today + relativedelta(weekday=get_weekday_index(match["weekday"]))


Resolver = Callable[[re.Match[str], date], date]
NOTATIONS: dict[str, Resolver] = {
    r"(?:the )?day after tomorrow": lambda _, today: today + timedelta(days=2),
    r"tom+or+ow|tmrw?|tmw|tomoz": lambda _, today: today + ONE_DAY,
    r"yesterday": lambda _, today: today - ONE_DAY,
    r"(?:later )?today|this(?= (?:morning|afternoon|evening))": lambda _, today: today,
    r"(?P<iso>20\d\d-\d\d-\d\d)": lambda match, _: date.fromisoformat(match["iso"]),
    rf"{WEEKDAY_PREFIX}(?<!at ){DAY} (?:of )?{MONTH}{YEAR}": resolve_calendar_date,
    rf"{WEEKDAY_PREFIX}{MONTH} {DAY}(?!:){YEAR}": resolve_calendar_date,
    r"the (?P<day>\d\d?)(?:st|nd|rd|th)(?: of (?:this|next) month)?": resolve_day_of_month,
    rf"(?:in|next) {LENGTH}(?:'s?)?(?: time)?": add_length,
    rf"{LENGTH} from (?:now|today)": add_length,
}
BOUNDS = NOTATIONS | {
    rf"(?:next |this )?(?P<weekday>{WEEKDAY})(?! (?:to|through) (?:{WEEKDAY}))": resolve_weekday,
    r"(?:the )?end of (?:the |this )?(?P<unit>week|month|year)": (
        lambda match, today: get_calendar_range(match["unit"], today).end
    ),
}


def read_dates(draft: Draft) -> None:
    draft.take("tonight|tonite", f"today {GAP} evening")
    read_date(draft, "end_date", r"(?:until|till|til|ending) ", BOUNDS)
    read_date(draft, "start_date", r"(?:starting|beginning|from) (?:on |from )?", BOUNDS)
    if draft.fields.get("frequency") in (None, "yearly") and "start_date" not in draft.fields:
        read_date(draft, "start_date", r"(?:on |for )?", NOTATIONS)


def read_length(draft: Draft) -> None:
    """Read "for two weeks", which ends a recurring reminder, or makes any other one daily."""
    today = draft.now.date()
    if match := draft.take(rf"for (?:the next )?{LENGTH}"):
        start_date = draft.fields.get("start_date", today)
        draft.fields["end_date"] = add_length(match, start_date) - ONE_DAY
    elif draft.is_recurring and (match := draft.take(r"(this|next) (week|month)")):
        day = today + UNIT_LENGTHS[match[2]] * (match[1] == "next")
        period = get_calendar_range(match[2], day)
        draft.fields.update(start_date=max(today, period.start), end_date=period.end)
    if "end_date" in draft.fields:
        draft.fields.setdefault("frequency", "daily")


def read_delay(draft: Draft) -> None:
    """With any other schedule, a duration is part of the text: "run 5k in 25 minutes"."""
    if draft.fields:
        return
    draft.take("in a min(?:ute)?", "in 1 min")
    if match := draft.take(rf"(?:in|after) (?:about )?({DURATION})|({DURATION}) from now"):
        delay_min = max(1, round(parse_duration(match[1] or match[2]) / SECONDS_PER_MINUTE))
    elif match := draft.take(r"in (\d{1,3})(?: ?m|(?= to |$))"):
        delay_min = max(1, int(match[1]))
    else:
        return
    is_valid = delay_min <= MAX_DELAY_MIN
    draft.fields.update({"delay_min": delay_min} if is_valid else {"problem": "invalid_date"})


def read_date(draft: Draft, name: str, prefix: str, notations: dict[str, Resolver]) -> None:
    for pattern, resolve_date in notations.items():
        if match := draft.take(f"{prefix}(?:{pattern})"):
            try:
                draft.fields[name] = resolve_date(match, draft.now.date())
            except ValueError:
                draft.fields["problem"] = "invalid_date"
            return
