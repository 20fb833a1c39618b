"""Two findings in one answer. The second is given briefly, in the terms of the first."""

from dataclasses import replace
from statistics import fmean

from chalkline.analytics.metrics.definitions import Metric
from chalkline.coach.answers.figures.amounts import find_average
from chalkline.coach.answers.figures.counts import COUNT_OPERATIONS
from chalkline.coach.answers.figures.sample import Finding, Sample
from chalkline.coach.answers.wording import (
    CHANGE_WORDS,
    COUNT_UNITS,
    describe_difference,
    format_value,
    get_noun,
)
from chalkline.coach.formatting import capitalize_first, emphasize_text
from chalkline.parsing.commands.questions import QueryMetric


def describe_periods(
    samples: list[Sample], findings: list[Finding], query: QueryMetric
) -> list[str]:
    """Describe one finding, or two for a question that named no period."""
    first, last = findings[0], findings[-1]
    if first is last:
        return first.sentences
    if last.value is None or query.operation in ("summary", *COUNT_OPERATIONS):
        return [*first.sentences, last.sentences[0]]
    if samples[0].values == samples[-1].values:
        return first.sentences
    metric = get_figure_metric(samples[0], query)
    figure = format_value(metric, last.value)
    if query.operation == "change":
        figure = describe_difference(metric, last.value, CHANGE_WORDS)
    period = capitalize_first(samples[-1].label)
    subject = f"your {get_noun(metric)} is" if query.operation == "change" else "it’s"
    return [*first.sentences, f"{period}, {subject} {emphasize_text(figure)}."]


def describe_comparison(
    samples: list[Sample], findings: list[Finding], query: QueryMetric
) -> list[str]:
    first, second = (
        exclude_unfinished_day(sample, finding, query)
        for sample, finding in zip(samples, findings, strict=True)
    )
    if first.value is None or second.value is None or query.operation in ("change", "rate"):
        return [first.sentences[0], second.sentences[0]]
    metric = get_figure_metric(samples[0], query)
    words = ("{} more", "{} less") if samples[0].is_additive else ("{} higher", "{} lower")
    if query.operation in COUNT_OPERATIONS or (samples[0].is_additive and not metric.unit):
        words = ("{} more", "{} fewer")
    # Subtracting the rounded figures keeps the difference consistent with them.
    decimals = max(metric.decimals, query.per != "day", metric.unit in COUNT_UNITS)
    difference = round(first.value, decimals) - round(second.value, decimals)
    is_every_day = len(query.days) == 2 and samples[1].selection == "all_days"
    baseline = "across all days" if is_every_day else samples[1].label
    sentence = (
        f"That’s {emphasize_text(describe_difference(metric, difference, words))} "
        f"{'than' if difference else 'as'} {baseline}, "
        f"when it was {emphasize_text(format_value(metric, second.value))}."
    )
    remarks = [
        f"I left out today, which isn’t over. With it, the average is "
        f"{format_value(metric, original.value or 0)}."
        for original, finding in zip(findings, (first, second), strict=True)
        if original is not finding
    ]
    return [first.sentences[0], sentence, *remarks]


def exclude_unfinished_day(sample: Sample, finding: Finding, query: QueryMetric) -> Finding:
    """Half a day of food would make its side of a comparison look lower than it is."""
    is_affected = sample.has_unfinished_day and finding.value == fmean(sample.values.values())
    return find_average(sample.exclude_today(), query) if is_affected else finding


def get_figure_metric(sample: Sample, query: QueryMetric) -> Metric:
    """Return the metric that formats a finding's value. A count of days has no unit."""
    is_count = query.operation in COUNT_OPERATIONS
    return replace(sample.metric, unit="", decimals=0) if is_count else sample.metric
