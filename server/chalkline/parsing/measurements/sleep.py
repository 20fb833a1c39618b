"""Sleep: "7 hours", "8h10", "slept 10 to 5:30", "bed at 11, up at 7" and naps."""

import re
from datetime import date, time

from chalkline.core.units import MINUTES_PER_DAY, SECONDS_PER_HOUR
from chalkline.parsing.clauses.split import join_clauses
from chalkline.parsing.clauses.types import Clause, Segment, SegmentResult, Topic
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.entries import LogSleep
from chalkline.parsing.context import ParseContext
from chalkline.parsing.temporal.clock_times import ClockTime, find_clock_times
from chalkline.parsing.temporal.durations import DURATION, find_durations
from chalkline.parsing.text.numbers import NUMBER, parse_number
from chalkline.parsing.text.words import has_only_words
from chalkline.parsing.vocabulary import read_words

SLEEP_WORDS = read_words("sleep_words.txt")
ASLEEP = re.compile(r"sle[ep]|kip|shut|zzz|nap|siesta|snooze|dozed|total|duration|crashed|passed")
HEDGES = r"(?:(?:for|about|around|like|maybe|only|just|barely|roughly|a|solid|good|full|was|got) )*"
TIME_AWAKE = re.compile(
    r"(?:\b(?:awake|up|woke|took(?: me)?|deep(?: sleep)?|rem(?: sleep)?|debt"
    rf"|in by)(?: at [\d:apm]+)?[: ]+{HEDGES}(?:{DURATION})"
    rf"(?! (?:of )?sleep)|(?<![\d.])(?:{DURATION}) (?:of )?(?:deep|rem|light sleep|awake"
    r"|to (?:fall|get)|early|earlier|late|before|less|more))"
)
ESTIMATE = re.compile(rf"(?<![\d:.])({NUMBER})(?: ?- ?| to | or )({NUMBER})(?= ?(?:hours|hrs|h)\b)")
CONTINENTAL_RANGE = re.compile(r"\b(\d\d?)h(\d\d)?( ?- ?| to )(\d\d?)h(\d\d)?\b")
BARE_HOURS = re.compile(
    rf"(?:(?:slept|sleep|asleep|total|duration)[ :=~-]*|^){HEDGES}"
    r"(\d\d?(?:[.,]\d\d?)?)(?::(\d\d))?(?:ish)?(?![\w/%]|[.:,]\d| ?(?:[ap]m|times|out of|x)\b)"
)
RANGE_GAP = re.compile(
    r" ?(?:(?:at night|in the \w+) )?(?:-+>?|to|till?|'til|until|through|thru) ?(?:about "
    r"|around |~)?"
)
BEDTIME_BEFORE = re.compile(r"(?:bed|sle[ep]|lights out|crashed|passed out|off|down)\D{0,22}$")
WAKE_TIME_BEFORE = re.compile(r"\b(?:woke|wake|awake|up|alarm|out of bed|rose)\D{0,18}$")
NOT_A_TIME_AFTER = re.compile(r" ?(?:times|x\b|hours?|hrs?|min)")
USUAL_NIGHT_HOURS = (3, 13)
HALF_DAY_MINUTES = MINUTES_PER_DAY // 2


def parse_sleep(segment: Segment, topic: Topic, context: ParseContext) -> SegmentResult:
    clauses = [clause for clause in segment.clauses if describes_sleep(clause)]
    reports = [clause for clause in clauses if clause.is_report]
    # Time asleep overrides time in bed.
    asleep_clauses = [clause for clause in reports if not is_time_in_bed(clause.text)]
    range_text = join_clauses(clause for clause in clauses if not is_time_in_bed(clause.text))
    command = (
        read_duration(asleep_clauses, segment.local_date, is_nap=topic.name == "nap")
        or read_range(range_text, segment.local_date, is_nap=topic.name == "nap")
        or read_range(join_clauses(clauses), segment.local_date, is_nap=False)
        or read_duration(reports, segment.local_date, is_nap=False)
    )
    return SegmentResult([command], clauses) if command else SegmentResult()


def parse_unnamed_sleep(clause: Clause, context: ParseContext) -> list[Command]:
    """Read a night's worth of hours that stands alone, such as "8h10" or "got 7 hours"."""
    is_alone = clause.separator == "\n" or clause.date_text.startswith("last ni")
    if (
        not is_alone
        or not has_only_words(clause.text, SLEEP_WORDS)
        or not find_durations(clause.text)
    ):
        return []
    command = read_duration([clause], clause.local_date, is_nap=False)
    min_hours, max_hours = USUAL_NIGHT_HOURS
    return [command] if command and min_hours <= command.hours <= max_hours else []


def describes_sleep(clause: Clause) -> bool:
    is_late_bedtime = clause.modality == "negation" and re.search(r"\b(?:un)?till?\b", clause.text)
    is_related = bool(clause.topics) or has_only_words(clause.text, SLEEP_WORDS)
    return is_related and (clause.is_report or bool(is_late_bedtime))


def is_time_in_bed(text: str) -> bool:
    return "in bed" in text and not ASLEEP.search(text)


def read_duration(clauses: list[Clause], local_date: date, *, is_nap: bool) -> LogSleep | None:
    totals = [clause for clause in clauses if "total" in clause.text]
    for clause in totals + clauses:
        is_about_sleep = ASLEEP.search(clause.text) or has_only_words(clause.text, SLEEP_WORDS)
        if is_about_sleep and (hours := read_hours(clause.text, is_nap)):
            return LogSleep(hours=round(hours, 2), local_date=local_date)
    return None


def read_hours(text: str, is_nap: bool) -> float | None:
    if CONTINENTAL_RANGE.search(text):
        return None
    if ASLEEP.search(text):
        text = re.sub(
            rf"in bed:? {HEDGES}(?:{DURATION})(?! a?sleep)|(?:{DURATION}) in bed", "", text
        )
    text = ESTIMATE.sub(lambda match: str((float(match[1]) + float(match[2])) / 2), text)
    text = re.sub(r"\b(\d\d?):(\d\d) ?(?:hours|hrs|h\b|(?=of sleep|a?sleep))", r"\1h\2 ", text)
    text = TIME_AWAKE.sub("", re.sub(r"(?<![\dh] )\b(\d\d)m\b", r"\1min", text))
    if durations := find_durations(text):
        return durations[0].seconds / SECONDS_PER_HOUR
    match = BARE_HOURS.search(text)
    if not match or re.match(rf"{RANGE_GAP.pattern}(?:\d|noon)", text[match.end() :]):
        return None
    hours = parse_number(match[1]) + int(match[2] or 0) / 60
    return hours / 60 if is_nap and hours >= 10 else hours


def read_range(text: str, local_date: date, *, is_nap: bool) -> LogSleep | None:
    text = CONTINENTAL_RANGE.sub(
        lambda match: f"{match[1]}:{match[2] or '00'}-{match[4]}:{match[5] or '00'}", text
    )
    times = [item for item in find_clock_times(text) if not NOT_A_TIME_AFTER.match(text, item.end)]
    bedtime = wake_time = None
    for previous, clock_time in zip([None, *times], times, strict=False):
        before = text[previous.end if previous else 0 : clock_time.start]
        if previous and RANGE_GAP.fullmatch(before):
            bedtime, wake_time = (bedtime, wake_time) if wake_time else (previous, clock_time)
        elif (
            WAKE_TIME_BEFORE.search(before) and not re.search(r"\bup (?:un)?till?\b", before)
        ) or (bedtime and re.search(r"slept (?:in )?(?:un)?till? $", before)):
            wake_time = clock_time
        elif BEDTIME_BEFORE.search(before) and not (bedtime and wake_time):
            bedtime = clock_time
    if bedtime is None or wake_time is None:
        return None
    start_minutes, duration_minutes = resolve_range(bedtime, wake_time, is_nap)
    return LogSleep(
        hours=round(duration_minutes / 60, 2),
        start_time=time(*divmod(start_minutes, 60)),
        end_time=time(*divmod((start_minutes + duration_minutes) % MINUTES_PER_DAY, 60)),
        local_date=local_date,
    )


def resolve_range(start: ClockTime, end: ClockTime, is_nap: bool) -> tuple[int, int]:
    """Return the start and the length, in minutes, of the shortest range that the times allow."""
    usual_start = (14 if is_nap else 24) * 60

    def rank_range(candidate: tuple[int, int]) -> tuple[int, int]:
        offset = (candidate[0] - usual_start) % MINUTES_PER_DAY
        return candidate[1], min(offset, MINUTES_PER_DAY - offset)

    candidates = [
        (start_minutes, (end_minutes - start_minutes - 1) % MINUTES_PER_DAY + 1)
        for start_minutes in list_possible_minutes(start)
        for end_minutes in list_possible_minutes(end)
    ]
    return min(candidates, key=rank_range)


def list_possible_minutes(clock_time: ClockTime) -> list[int]:
    minutes = clock_time.hour * 60 + clock_time.minute
    offsets = (0, HALF_DAY_MINUTES) if clock_time.is_ambiguous else (0,)
    return [(minutes + offset) % MINUTES_PER_DAY for offset in offsets]
