"""How often: "daily", "every other week", "twice a day", "the 1st of each month"."""

import re
from datetime import time

from chalkline.parsing.commands.reminders import LAST, MAX_INTERVAL
from chalkline.parsing.reminders.draft import EVERY, GAP, Draft
from chalkline.parsing.reminders.weekdays import WEEKDAY, get_weekday_index

ORDINAL = r"\d\d?(?:st|nd|rd|th)"
MAX_MONTH_DAY = 31

# Each unit's frequency, and its length in periods of that frequency.
UNITS = {
    "day": ("daily", 1),
    "week": ("weekly", 1),
    "fortnight": ("weekly", 2),
    "month": ("monthly", 1),
    "quarter": ("monthly", 3),
    "year": ("yearly", 1),
}
UNIT = "|".join(UNITS)
DAY_PART = "morning|afternoon|evening|night|lunchtime"
SYNONYMS = {
    r"daily|everyday|once (?:a|per) day|every single day|7 days a week": "every day",
    r"nightly": "every night",
    r"bi-?weekly": "every fortnight",
    r"annually": "every year",
    rf"(?:once (?:a|per) ({UNIT})|({UNIT})ly)": r"every \1\2",
    r"(?:on )?alternate": "every other",
    r"(?<!day )(?<!weekend )(?:in the )?(morning|afternoon|evening)s": r"every \1",
}
POSITIONS = {"first": 1, "start": 1, "beginning": 1, "second": 2, "third": 3, "fourth": 4}
POSITIONS |= {"middle": 15, "last": LAST, "end": LAST, "other": 2, "couple of": 2}
POSITION = rf"(?:{ORDINAL}|{'|'.join(POSITIONS)})"
OF_MONTH = rf"(?:(?:of|in) (?:the|{EVERY})|{EVERY}) month"
HOURS_BY_COUNT = {2: (9, 21), 3: (9, 14, 19), 4: (9, 13, 17, 21), 5: (9, 12, 15, 18, 21)}
WEEKDAYS_BY_COUNT = {2: (0, 3), 3: (0, 2, 4), 4: (0, 1, 3, 4), 5: (0, 1, 2, 3, 4)}


def read_repetition(draft: Draft) -> None:
    read_count_per_period(draft)
    for pattern, phrase in SYNONYMS.items():
        # In "every Monday to do my daily stretches", "daily" is part of the text.
        is_text = draft.find(EVERY) and draft.find(rf"(?:my|the) (?:{pattern})")
        if not is_text and (match := draft.find(pattern)):
            draft.replace_span(*match.span(), match.expand(phrase))
    read_day_of_month(draft)
    read_interval(draft)
    if draft.fields.get("frequency") == "monthly":
        read_day_of_month(draft, suffix="")


def parse_position(text: str) -> int:
    return POSITIONS.get(text) or int(re.sub(r"\D", "", text))


def read_count_per_period(draft: Draft) -> None:
    count_pattern = r"(?:twice|([2-5]) ?(?:x|times))"
    if match := draft.take(rf"{count_pattern} (?:(?:a|per|{EVERY}) (?:day|week)|daily|weekly)"):
        count = int(match[1] or 2)
        if "week" in match[0]:
            draft.fields.update(frequency="weekly", weekdays=WEEKDAYS_BY_COUNT[count])
        else:
            draft.fields.update(frequency="daily", times=list(map(time, HOURS_BY_COUNT[count])))


def read_day_of_month(draft: Draft, suffix: str = f" {OF_MONTH}") -> None:
    prefix = rf"(?:on )?(?:the |{EVERY} ){'?' if suffix else ''}"
    day_list = rf"{POSITION}(?:(?:,|,? and| &) (?:the )?{POSITION})*"
    week = "1st|2nd|3rd|4th|first|second|third|fourth|last"
    if match := draft.take(rf"{prefix}({week}) ({WEEKDAY}){suffix}"):
        position, weekday = parse_position(match[1]), get_weekday_index(match[2])
        draft.fields.update(frequency="monthly", week_of_month=position, weekdays=[weekday])
    elif match := draft.take(rf"{prefix}({day_list})(?: day)?{suffix}"):
        days = list(map(parse_position, re.findall(POSITION, match[1])))
        is_valid = 0 not in days and max(days) <= MAX_MONTH_DAY
        draft.fields.update({"month_days": days} if is_valid else {"problem": "invalid_date"})
        draft.fields["frequency"] = "monthly"


def read_interval(draft: Draft) -> None:
    every = rf"(?:once )?{EVERY}(?: (\d+|{POSITION}))?"
    if match := draft.take(rf"{every} ({UNIT})s?"):
        unit = match[2]
    elif match := draft.find(rf"{every}(?= (?:({DAY_PART})|{WEEKDAY}|weekend)s?\b)"):
        # Later stages read the part of the day or the weekday.
        draft.replace_span(*match.span(), GAP)
        unit = "day" if match[2] else "week"
    else:
        return
    frequency, length = UNITS[unit]
    interval = length * parse_position(match[1] or "1")
    is_valid = 1 <= interval <= MAX_INTERVAL
    draft.fields.update({"interval": interval} if is_valid else {"problem": "invalid_date"})
    draft.fields["frequency"] = frequency
