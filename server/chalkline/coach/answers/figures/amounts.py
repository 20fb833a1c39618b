"""Totals and averages."""

from statistics import fmean, median

from chalkline.coach.answers.figures.sample import Finding, Sample
from chalkline.coach.answers.wording import format_amount, format_value, get_day_noun, get_noun
from chalkline.coach.formatting import emphasize_text, format_count, format_list
from chalkline.core.date_range import DAYS_PER_WEEK
from chalkline.parsing.commands.questions import QueryMetric

MAX_LISTED_MONTH_COUNT = 7
DAYS_BY_GROUPING = {"week": DAYS_PER_WEEK, "month": 365.25 / 12}


def find_total(sample: Sample, query: QueryMetric) -> Finding:
    if not sample.is_additive:
        return find_average(sample, query)
    metric, total = sample.metric, sum(sample.values.values())
    verb = "slept" if metric.entry_kind == "sleep" else "logged"
    amount = (format_value if verb == "slept" else format_amount)(metric, total)
    sentence = f"You {verb} {emphasize_text(amount)} {sample.label}"
    if len(sample.values) == 1:
        return Finding([f"{sentence}."], total, list(sample.values))
    mean = format_value(metric, total / len(sample.values))
    return Finding([f"{sentence}, an average of {mean} over {describe_size(sample)}."], total)


def find_average(sample: Sample, query: QueryMetric) -> Finding:
    metric = sample.metric
    if metric.default_aggregation == "sum" and (query.per != "day" or metric.is_day_count):
        return find_average_total(sample, "month" if query.per == "month" else "week")
    if sample.is_additive and sample.date_range.day_count == 1:
        return find_total(sample, query)
    mean = fmean(sample.values.values())
    if sample.is_additive:
        subject = (
            f"You averaged {emphasize_text(format_amount(metric, mean))} a {get_day_noun(metric)}"
        )
    else:
        subject = f"Your {get_noun(metric)} averaged {emphasize_text(format_value(metric, mean))}"
    sentences = [f"{subject} {sample.label}, over {describe_size(sample)}."]
    if sample.is_additive and query.per in DAYS_BY_GROUPING:
        scaled_mean = format_value(metric, mean * DAYS_BY_GROUPING[query.per])
        sentences.append(f"That’s {scaled_mean} a {query.per}.")
    if query.per == "month":
        sentences.append(describe_months(sample))
    if sample.has_unfinished_day:
        finished_mean = format_value(metric, fmean(sample.exclude_today().values.values()))
        sentences.append(f"Without today, which isn’t over, it’s {finished_mean} a day.")
    return Finding(sentences, mean)


def find_median(sample: Sample, query: QueryMetric) -> Finding:
    finished = sample.exclude_today() if sample.has_unfinished_day else sample
    value = median(finished.values.values())
    figure = emphasize_text(format_value(sample.metric, value))
    sentence = (
        f"Your median for {get_noun(sample.metric)} {sample.label} was {figure}, "
        f"over {describe_size(finished)}{'' if finished is sample else ', leaving out today'}."
    )
    return Finding([sentence], value)


def find_average_total(sample: Sample, unit: str) -> Finding:
    """Training is averaged over the calendar, because a rest day belongs to its week."""
    metric, total = sample.metric, sum(sample.values.values())
    mean = total / max(1, sample.date_range.day_count / DAYS_BY_GROUPING[unit])
    amount = emphasize_text(f"{format_amount(metric, mean)} a {unit}")
    sentence = f"You averaged {amount} {sample.label}, {format_value(metric, total)} in all."
    return Finding([sentence, *([describe_months(sample)] if unit == "month" else [])], mean)


def describe_months(sample: Sample) -> str:
    months = list(sample.group_by("month").items())[-MAX_LISTED_MONTH_COUNT:]
    figures = [f"{start:%b} {format_value(sample.metric, value)}" for start, value in months]
    return f"By month: {format_list(figures)}."


def describe_size(sample: Sample) -> str:
    noun = get_day_noun(sample.metric)
    return format_count(len(sample.values), noun if noun == "session" else f"logged {noun}")
