"""Takes the periods, units and expected counts of a question."""

from datetime import date

from chalkline.core.units import WeightUnit
from chalkline.parsing.commands.questions import Period
from chalkline.parsing.questions.periods import PeriodMention
from chalkline.parsing.questions.question import Question
from chalkline.parsing.temporal.calendar import UNIT_LENGTHS, get_calendar_range, get_rolling_range

RECENT_DAY_COUNT = 14


def take_periods(question: Question, *, is_level: bool = False) -> list[Period]:
    """Return the periods named. For a level, "2 weeks ago" is that day rather than that week."""
    mentions = question.take_values("period")
    if mentions:
        return [build_period(mention, is_level=is_level) for mention in mentions]
    if question.take("all_time"):
        return [Period()]
    if question.has("recent"):
        recent_range = get_rolling_range("day", RECENT_DAY_COUNT, question.context.today)
        return [Period(start=recent_range.start, end=recent_range.end)]
    return []


def take_period(question: Question) -> Period | None:
    """Return the one period named. Several stay unused."""
    if len(question.get_values("period")) > 1:
        return None
    return next(iter(take_periods(question)), None)


def take_current_period(question: Question, unit: str = "day") -> None:
    """Take the period if it is today or the current `unit`. Any other stays unused."""
    ranges = [get_calendar_range(item, question.context.today) for item in ("day", unit)]
    mentions = {PeriodMention(item.start, item.end) for item in ranges}
    question.take_if(mentions.issuperset(question.get_values("period")), "period", "day_part")


def take_expected_count(question: Question) -> bool:
    """Take the number in "did I weigh in 5 times?", which the actual count confirms or denies."""
    counts = [item.is_count for item in question.get_values("quantity")]
    is_filter = question.has("how_many", "when", "what", "frequency", "streak", "per_week")
    return question.take_if(counts == [True] and not is_filter, "quantity")


def take_weight_unit(question: Question, stated_unit: str = "") -> WeightUnit | None:
    units = {stated_unit, *question.get_values("unit")} - {""}
    if units not in ({"kg"}, {"lb"}):
        return None
    question.take("unit")
    return "kg" if units == {"kg"} else "lb"


def count_days_until(mention: PeriodMention, today: date) -> int:
    """Read a period as a deadline: a length ("8 weeks"), or the next time that a date comes."""
    start = mention.start or mention.end
    if mention.end == today:
        return (today - start).days + 1
    return ((start if start > today else start + UNIT_LENGTHS["year"]) - today).days


def build_period(mention: PeriodMention, *, is_level: bool) -> Period:
    if mention.unit and not is_level:
        whole_range = get_calendar_range(mention.unit, mention.end)
        return Period(start=whole_range.start, end=whole_range.end)
    return Period(start=mention.start, end=mention.end)
