"""Finds the periods in a question, and joins them by "since", "before" and "from … to …"."""

import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass, field, replace
from datetime import date

from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.questions.period_notations import MONTH_NAME, NOTATIONS
from chalkline.parsing.questions.question import Term
from chalkline.parsing.temporal.calendar import ONE_DAY, UNIT_LENGTHS, get_calendar_range
from chalkline.parsing.temporal.dates import WEEKDAYS, find_dates
from chalkline.parsing.text.spans import remove_overlaps

DAY = r"\d\d?(?:st|nd|rd|th)?"
RANGE_WORD = "to|until|till|through|thru"
# "1 to 15 december" and "december 1-15" name their month once.
DAY_RANGE = rf"(?P<first>{DAY})(?:-| (?:{RANGE_WORD}|(?P<and>and)) (?:the )?)(?P<last>{DAY})\b"
SHARED_MONTHS = [
    re.compile(rf"\b{DAY_RANGE} (?:of )?(?P<month>{MONTH_NAME})\b"),
    re.compile(rf"\b(?P<month>{MONTH_NAME}) {DAY_RANGE}(?! (?:{MONTH_NAME}))"),
]
ORDINALS = (
    *("first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth"),
    *("tenth", "eleventh", "twelfth", "thirteenth", "fourteenth", "fifteenth", "sixteenth"),
    *("seventeenth", "eighteenth", "nineteenth", "twentieth"),
)
DAYS_BY_ORDINAL = {"thirtieth": 30} | {word: day for day, word in enumerate(ORDINALS, 1)}
# Normalization has already turned "twenty third" into "20 third".
SPELLED_DAY = rf"(?:(?P<tens>[23]0)[ -])?(?P<ordinal>{'|'.join(DAYS_BY_ORDINAL)})"
SPELLED_DATES = [
    re.compile(rf"\b(?:the )?{SPELLED_DAY} of (?P<month>{MONTH_NAME})\b"),
    re.compile(rf"(?<!in )\b(?P<month>{MONTH_NAME}) (?:the )?{SPELLED_DAY}\b(?! week| half)"),
]
PREPOSITION = re.compile(
    r"\b(since|before|after|until|up to|between|over|within|week of|week starting)(?: the)? $"
)
OFFSET = re.compile(
    r"\b(?:(?:the|last|past|in|over) (?P<length>[1-9]\d?)|(?P<distance>[1-9]\d?)|the) "
    r"(?P<unit>day|week|fortnight|month)s? (?P<direction>before|after)(?: the)? $"
)
OVER_GOAL = r"\b(?:(?:was|am) i|go|went|gone) over $"
DAY_PART = re.compile(r"\b(?:to)?(night|morning|afternoon|evening)(?:s ago)?\b")
DAY_PART_SUFFIX = re.compile(r" (?:night|morning|afternoon|evening)\b")
WEEKDAY_NIGHT = re.compile(rf"(?<!this )\b(?:{'|'.join(WEEKDAYS)}) (?:night|evening)$")


@dataclass(frozen=True)
class PeriodMention:
    """`unit` is set for "2 weeks ago", which can mean that day or the whole of that week.

    `endpoints` is set for "from May to July", which can mean that range or its two ends.
    `origin_end` is set for "since May", to the last day of May.
    """

    start: date | None
    end: date
    unit: str = ""
    endpoints: tuple["PeriodMention", ...] = ()
    origin_end: date | None = field(default=None, compare=False)


@dataclass(frozen=True)
class PeriodMatch:
    mention: PeriodMention
    start: int
    end: int


def extract_periods(text: str, today: date) -> tuple[list[Term], str]:
    """Return the `period` and `day_part` terms of `text`, and the text that remains."""
    for pattern in SPELLED_DATES:
        text = pattern.sub(convert_spelled_date, text)
    for pattern in SHARED_MONTHS:
        text = pattern.sub(repeat_month, text)
    terms, remainder, index = [], "", 0
    for joined_match in join_ranges(text, find_periods(text, today)):
        match = apply_preposition(text, joined_match, today)
        terms.append(Term("period", match.mention))
        if day_part := DAY_PART.search(text, match.start, match.end):
            terms.append(Term("day_part", day_part[1]))
        remainder += f"{text[index : match.start]} | "
        index = match.end
    return terms, remainder + text[index:]


def convert_spelled_date(match: re.Match[str]) -> str:
    return f"{int(match['tens'] or 0) + DAYS_BY_ORDINAL[match['ordinal']]} {match['month']}"


def repeat_month(match: re.Match[str]) -> str:
    month = match["month"]
    return f"{match['first']} {month} {match['and'] or 'to'} {match['last']} {month}"


def find_periods(text: str, today: date) -> list[PeriodMatch]:
    return remove_overlaps(match_notations(text, today))


def match_notations(text: str, today: date) -> Iterator[PeriodMatch]:
    for pattern, resolve_range in NOTATIONS:
        for match in pattern.finditer(text):
            unit = match["unit"] if match[0].endswith((" ago", " back")) else ""
            # A date that does not exist stays in the text, so the question is declined.
            with suppress(ValueError):
                date_range = resolve_range(match, today)
                yield PeriodMatch(
                    PeriodMention(date_range.start, date_range.end, unit), *match.span()
                )
    # `find_dates` includes a leading "on", which would outrank "monday last week".
    for day in find_dates(re.sub(r"\bon (?=\w+day\b)", "   ", text), today):
        suffix = DAY_PART_SUFFIX.match(text, day.end)
        end_index = suffix.end() if suffix else day.end
        value = day.value
        # On a Friday, that night is not over, so "Friday night" is the one a week earlier.
        if value == today and WEEKDAY_NIGHT.search(text, 0, end_index):
            value -= UNIT_LENGTHS["week"]
        yield PeriodMatch(PeriodMention(value, value), day.start, end_index)


def join_ranges(text: str, matches: list[PeriodMatch]) -> list[PeriodMatch]:
    if len(matches) != 2 or "compar" in text:
        return matches
    first, last = matches
    connector = text[first.end : last.start].strip()
    is_between = connector == "and" and text[: first.start].endswith("between ")
    is_range = re.fullmatch(RANGE_WORD, connector) or (is_between and "differen" not in text)
    if not is_range or first.mention.end > last.mention.end:
        return matches
    endpoints = (first.mention, last.mention)
    mention = PeriodMention(first.mention.start, last.mention.end, endpoints=endpoints)
    return [PeriodMatch(mention, first.start, last.end)]


def apply_preposition(text: str, match: PeriodMatch, today: date) -> PeriodMatch:
    start, end = match.mention.start, match.mention.end
    if open_end := re.match(rf" (?:{RANGE_WORD}|and) now\b| onwards?\b", text[match.end :]):
        end_index = match.end + open_end.end()
        return PeriodMatch(PeriodMention(start, today), match.start, end_index)
    if offset := OFFSET.search(text, 0, match.start):
        return PeriodMatch(apply_offset(offset, match.mention), offset.start(), match.end)
    preposition = PREPOSITION.search(text, 0, match.start)
    # In "was I over last week?", "over" refers to the goal.
    is_over_goal = re.search(r"\bover $" if start == end else OVER_GOAL, text[: match.start])
    if is_over_goal or preposition is None or (preposition[1].startswith("week") and start != end):
        return match
    week = get_calendar_range("week", end)
    mentions = {
        "week of": PeriodMention(week.start, week.end),
        "week starting": PeriodMention(end, DateRange.from_start(end, DAYS_PER_WEEK).end),
        "since": PeriodMention(start, today, origin_end=end),
        "after": PeriodMention(end + ONE_DAY, today),
        "before": PeriodMention(None, (start or end) - ONE_DAY),
        "until": PeriodMention(None, end),
        "up to": PeriodMention(None, end),
    }
    mention = mentions.get(preposition[1], match.mention)
    return replace(match, mention=mention, start=preposition.start())


def apply_offset(offset: re.Match[str], mention: PeriodMention) -> PeriodMention:
    """Read "the 2 weeks before" as a range, and "2 weeks before" as the day at its far end."""
    length = UNIT_LENGTHS[offset["unit"]] * int(offset["length"] or offset["distance"] or 1)
    if offset["direction"] == "after":
        near_day, far_day = mention.end + ONE_DAY, mention.end + ONE_DAY + length - ONE_DAY
    else:
        start = mention.start or mention.end
        near_day, far_day = start - ONE_DAY, start - length
    days = [far_day] if offset["distance"] else [near_day, far_day]
    return PeriodMention(min(days), max(days))
