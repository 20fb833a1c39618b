"""How often: "daily", "every other week", "twice a day", "the 1st of each month"."""

import re
from datetime import time

from chalkline.parsing.commands.reminders import LAST, MAX_INTERVAL
from chalkline.parsing.reminders.draft import EVERY, GAP, Draft
from chalkline.parsing.reminders.weekdays import WEEKDAY, get_weekday_index

ORDINAL = r"\d\d?(?:st|nd|rd|th)"
MAX_MONTH_DAY = 31

# Each unit's frequency, and its length in periods of that frequency.
_UNITS = {
    "day": ("daily", 1),
    "week": ("weekly", 1),
    "fortnight": ("weekly", 2),
    "month": ("monthly", 1),
    "quarter": ("monthly", 3),
    "year": ("yearly", 1),
}
_UNIT = "|".join(_UNITS)
_DAY_PART = "morning|afternoon|evening|night|lunchtime"
_SYNONYMS = {
    r"daily|everyday|once (?:a|per) day|every single day|7 days a week": "every day",
    r"nightly": "every night",
    r"bi-?weekly": "every fortnight",
    r"annually": "every year",
    rf"(?:once (?:a|per) ({_UNIT})|({_UNIT})ly)": r"every \1\2",
    r"(?:on )?alternate": "every other",
    r"(?<!day )(?<!weekend )(?:in the )?(morning|afternoon|evening)s": r"every \1",
}
_POSITIONS = {"first": 1, "start": 1, "beginning": 1, "second": 2, "third": 3, "fourth": 4}
_POSITIONS |= {"middle": 15, "last": LAST, "end": LAST, "other": 2, "couple of": 2}
_POSITION = rf"(?:{ORDINAL}|{'|'.join(_POSITIONS)})"
_OF_MONTH = rf"(?:(?:of|in) (?:the|{EVERY})|{EVERY}) month"
_HOURS_BY_COUNT = {2: (9, 21), 3: (9, 14, 19), 4: (9, 13, 17, 21), 5: (9, 12, 15, 18, 21)}
_WEEKDAYS_BY_COUNT = {2: (0, 3), 3: (0, 2, 4), 4: (0, 1, 3, 4), 5: (0, 1, 2, 3, 4)}


def read_repetition(draft: Draft) -> None:
    _read_count_per_period(draft)
    for pattern, phrase in _SYNONYMS.items():
        # In "every Monday to do my daily stretches", "daily" is part of the text.
        is_text = draft.find(EVERY) and draft.find(rf"(?:my|the) (?:{pattern})")
        if not is_text and (match := draft.find(pattern)):
            draft.replace_span(*match.span(), match.expand(phrase))
    _read_day_of_month(draft)
    _read_interval(draft)
    if draft.fields.get("frequency") == "monthly":
        _read_day_of_month(draft, suffix="")


def _parse_position(text: str) -> int:
    return _POSITIONS.get(text) or int(re.sub(r"\D", "", text))


def _read_count_per_period(draft: Draft) -> None:
    count_pattern = r"(?:twice|([2-5]) ?(?:x|times))"
    if match := draft.take(rf"{count_pattern} (?:(?:a|per|{EVERY}) (?:day|week)|daily|weekly)"):
        count = int(match[1] or 2)
        if "week" in match[0]:
            draft.fields.update(frequency="weekly", weekdays=_WEEKDAYS_BY_COUNT[count])
        else:
            draft.fields.update(frequency="daily", times=list(map(time, _HOURS_BY_COUNT[count])))


def _read_day_of_month(draft: Draft, suffix: str = f" {_OF_MONTH}") -> None:
    prefix = rf"(?:on )?(?:the |{EVERY} ){'?' if suffix else ''}"
    day_list = rf"{_POSITION}(?:(?:,|,? and| &) (?:the )?{_POSITION})*"
    week = "1st|2nd|3rd|4th|first|second|third|fourth|last"
    if match := draft.take(rf"{prefix}({week}) ({WEEKDAY}){suffix}"):
        position, weekday = _parse_position(match[1]), get_weekday_index(match[2])
        draft.fields.update(frequency="monthly", week_of_month=position, weekdays=[weekday])
    elif match := draft.take(rf"{prefix}({day_list})(?: day)?{suffix}"):
        days = list(map(_parse_position, re.findall(_POSITION, match[1])))
        is_valid = 0 not in days and max(days) <= MAX_MONTH_DAY
        draft.fields.update({"month_days": days} if is_valid else {"problem": "invalid_date"})
        draft.fields["frequency"] = "monthly"


def _read_interval(draft: Draft) -> None:
    every = rf"(?:once )?{EVERY}(?: (\d+|{_POSITION}))?"
    if match := draft.take(rf"{every} ({_UNIT})s?"):
        unit = match[2]
    elif match := draft.find(rf"{every}(?= (?:({_DAY_PART})|{WEEKDAY}|weekend)s?\b)"):
        # Later stages read the part of the day or the weekday.
        draft.replace_span(*match.span(), GAP)
        unit = "day" if match[2] else "week"
    else:
        return
    frequency, length = _UNITS[unit]
    interval = length * _parse_position(match[1] or "1")
    is_valid = 1 <= interval <= MAX_INTERVAL
    draft.fields.update({"interval": interval} if is_valid else {"problem": "invalid_date"})
    draft.fields["frequency"] = frequency
