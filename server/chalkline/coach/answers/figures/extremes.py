"""The highest and the lowest day, week, month or day of the week."""

from calendar import day_name
from collections import defaultdict
from dataclasses import replace
from statistics import fmean

from chalkline.coach.answers.figures.sample import Finding, Sample
from chalkline.coach.answers.wording import format_value, get_day_noun, get_noun
from chalkline.coach.formatting import emphasize_text, format_date, format_list, format_number
from chalkline.parsing.commands.questions import QueryMetric
from chalkline.parsing.temporal.calendar import get_calendar_range

LENGTH_UNITS = ("h", "min", "km", "mi")
SELECTORS = {"highest": max, "lowest": min}


def find_extreme(sample: Sample, query: QueryMetric) -> Finding:
    skips_today = sample.has_unfinished_day and (query.operation == "lowest" or query.per != "day")
    find_group = {"day": find_day, "weekday": find_weekday}.get(query.per, find_week_or_month)
    finding = find_group(sample.exclude_today() if skips_today else sample, query)
    remarks = ["I left out today, which isn’t over."] if skips_today else []
    return replace(finding, sentences=finding.sentences + remarks)


def find_day(sample: Sample, query: QueryMetric) -> Finding:
    if query.rank_count > 1:
        return rank_days(sample, query)
    value = SELECTORS[query.operation](sample.values.values())
    days = [day for day, day_value in sample.values.items() if day_value == value]
    figure = emphasize_text(format_value(sample.metric, value))
    sentence = (
        f"Your {name_extreme(sample, query.operation)} {sample.label} was {figure}, "
        f"{'first ' if len(days) > 1 else ''}{sample.describe_day(days[0])}."
    )
    return Finding([sentence], value, days[:1])


def rank_days(sample: Sample, query: QueryMetric) -> Finding:
    metric, values = sample.metric, sample.values
    days = sorted(values, key=values.__getitem__, reverse=query.operation == "highest")
    days = days[: query.rank_count]
    figures = [
        f"{emphasize_text(format_value(metric, values[day]))} {sample.describe_day(day)}"
        for day in days
    ]
    subject = f"{query.operation} {get_day_noun(metric)}s for {get_noun(metric)}"
    return Finding([f"Your {subject} {sample.label}: {format_list(figures)}."], days=days)


def name_extreme(sample: Sample, operation: str) -> str:
    """Return `lowest weight`, `longest sleep` or `highest day for protein`."""
    noun = get_noun(sample.metric)
    if sample.metric.unit in LENGTH_UNITS:
        return f"{'longest' if operation == 'highest' else 'shortest'} {noun}"
    return f"{operation} day for {noun}" if sample.is_additive else f"{operation} {noun}"


def find_week_or_month(sample: Sample, query: QueryMetric) -> Finding:
    metric, groups = sample.metric, sample.group_by(query.per)
    is_total = metric.default_aggregation == "sum"
    if is_total and query.operation == "lowest":
        # A week that the period cuts short would always have the lowest total.
        groups = {
            start: value
            for start, value in groups.items()
            if start in sample.date_range
            and get_calendar_range(query.per, start).end in sample.date_range
        } or groups
    start = SELECTORS[query.operation](groups, key=groups.__getitem__)
    week_name = f"the week of {format_date(start, sample.context.today)}"
    figure = emphasize_text(format_value(metric, groups[start]))
    sentence = (
        f"Your {query.operation} {query.per} for {get_noun(metric)} {sample.label} was "
        f"{week_name if query.per == 'week' else f'{start:%B %Y}'}, "
        f"{'with' if is_total else 'averaging'} {figure}."
    )
    return Finding([sentence], groups[start])


def find_weekday(sample: Sample, query: QueryMetric) -> Finding:
    metric = sample.metric
    groups: dict[str, list[float]] = defaultdict(list)
    for day in sample.days if metric.is_day_count else sample.values:
        groups[day_name[day.weekday()]].append(sample.values.get(day, 0))
    scores = {
        name: sum(item) if metric.is_day_count else fmean(item) for name, item in groups.items()
    }
    score = SELECTORS[query.operation](scores.values())
    names = format_list([name for name in day_name if scores.get(name) == score])
    sentence = (
        f"Your {query.operation} day of the week for {get_noun(metric)} {sample.label}: "
        f"{emphasize_text(names)}, {'with' if metric.is_day_count else 'averaging'} "
        f"{format_value(metric, score)}."
    )
    figures = [
        f"{name[:3]} {format_number(scores[name], metric.decimals)}"
        for name in day_name
        if name in scores
    ]
    return Finding([sentence, f"By day: {format_list(figures)}."], score)
