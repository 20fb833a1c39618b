"""Metrics and their values, as words in a sentence."""

from chalkline.analytics.metrics.definitions import Metric
from chalkline.coach.formatting import format_count, format_number, format_quantity, lowercase_first

COUNT_UNITS = {"days": "day", "sets": "set", "reps": "rep"}
CHANGE_WORDS = ("up {}", "down {}")
EXAMPLE_NOTES = {
    "workout": "squat 3x5 at 60",
    "meal": "2 eggs and toast",
    "weight": "weighed in at 80",
    "sleep": "slept 11pm to 7am",
}
ACTIVITIES_BY_NAME = {
    "training_days": "trained",
    "lifting_days": "lifted",
    "cardio_days": "did cardio",
    "muscle_sessions": "trained {subject}",
    "sessions": "logged {subject}",
    "habit": "ticked off “{label}”",
    "weight": "weighed in",
    "kcal": "logged food",
}


def get_noun(metric: Metric) -> str:
    return lowercase_first(metric.label)


def format_value(metric: Metric, value: float) -> str:
    """Return `135 g`, `1 set` or `8,800`."""
    if metric.unit not in COUNT_UNITS:
        return format_quantity(value, metric.unit, metric.decimals)
    if value == round(value):
        return format_count(round(value), COUNT_UNITS[metric.unit])
    return format_quantity(value, metric.unit)


def format_amount(metric: Metric, value: float) -> str:
    """Return a value with what it measures: `135 g of protein`, `12 chest sets`, `8,800 steps`."""
    noun = get_noun(metric)
    if metric.key == "kcal":
        return format_value(metric, value)
    if metric.group == "habit":
        return f"{format_value(metric, value)} of “{metric.label}”"
    if metric.unit in ("", noun, *COUNT_UNITS):
        number = format_number(value, 1 if metric.unit in COUNT_UNITS else metric.decimals)
        return f"{number} {noun.removesuffix('s') if value == 1 else noun}"
    activity = noun.removesuffix(" distance").removesuffix(" time")
    return f"{format_value(metric, value)} of {noun if metric.group == 'custom' else activity}"


def describe_activity(metric: Metric) -> str:
    """Return what the user did on a day that has a value: `trained`, `weighed in`."""
    template = ACTIVITIES_BY_NAME.get(metric.name, "logged {noun}")
    return template.format(subject=metric.subject, label=metric.label, noun=get_noun(metric))


def describe_how_to_log(metric: Metric) -> str:
    if metric.subject:
        return "Tell me when you have something to log for it."
    return f"To log it, just tell me, as in “{EXAMPLE_NOTES[metric.entry_kind]}”."


def get_day_noun(metric: Metric) -> str:
    if metric.is_day_count:
        return "day"
    return {"sleep": "night", "workout": "session"}.get(metric.entry_kind, "day")


def describe_difference(metric: Metric, difference: float, words: tuple[str, str]) -> str:
    """Fill the first of `words` for an increase and the second for a decrease: `up {}`."""
    if round(difference, max(metric.decimals, metric.unit in COUNT_UNITS)) == 0:
        return "the same"
    return words[difference < 0].format(format_value(metric, abs(difference)))
