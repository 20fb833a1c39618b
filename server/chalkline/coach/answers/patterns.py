"""Answers "does my sleep affect my eating?" with a sample size, and without claiming a cause."""

from datetime import timedelta
from itertools import product
from typing import NamedTuple

from chalkline.analytics.formulas.daily_values import DailyValues
from chalkline.analytics.formulas.patterns import (
    MIN_SAMPLE_SIZE,
    Pattern,
    compute_pattern,
    pair_values,
)
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.listing import list_own_metric_keys
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.billing.plans import get_subscription_plan
from chalkline.coach.answers.evidence import build_follow_ups, build_metric_row
from chalkline.coach.answers.wording import describe_activity, format_value, get_noun
from chalkline.coach.cards.progress import EvidenceRow, build_evidence_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import capitalize_first, emphasize_text
from chalkline.coach.reply import Reply
from chalkline.core.date_range import DateRange
from chalkline.parsing.commands.questions import FindPatterns

DAYS_PER_YEAR = 365
MAX_PATTERN_COUNT = 3
MAX_OWN_METRIC_COUNT = 10
FACTOR_KEYS = ("sleep_hours", "training_days")
OUTCOME_KEYS = ("kcal", "sleep_hours", "volume")


class MetricPattern(NamedTuple):
    factor: Metric
    outcome: Metric
    pattern: Pattern


def handle_find_patterns(command: FindPatterns, context: CommandContext) -> Reply:
    day_count = get_subscription_plan(context.user).entitlements.analysis_days
    date_range = DateRange.from_end(context.today - timedelta(days=1), day_count)
    results = compute_patterns(list_pairs(command.metric_keys, context), date_range, context)
    period = "in the last year" if day_count >= DAYS_PER_YEAR else f"in the last {day_count} days"
    if not results:
        return Reply(
            [f"I can’t tell yet. A pattern needs {MIN_SAMPLE_SIZE} varied days with both logged."]
        )

    # A level such as waist drifts over months, so it goes with anything else that does.
    shown = [
        result
        for result in results
        if result.pattern.is_significant
        and (not result.outcome.is_level or result.outcome.key in command.metric_keys)
    ][:MAX_PATTERN_COUNT]
    if shown:
        opening = f"Here’s what stands out {period}."
        closing = "Going together doesn’t show that one causes the other."
    else:
        shown = results if len(command.metric_keys) == 2 else []
        opening = f"I found no clear pattern {period}."
        closing = "Differences this small can be chance."
    history = DateRange(date_range.start + timedelta(days=1), context.today)
    return Reply(
        [opening, *map(describe_pattern, shown), closing],
        build_evidence_cards([build_pattern_row(result, history) for result in shown]),
        follow_ups=build_follow_ups("Is anything stalling?"),
    )


def list_pairs(keys: list[str], context: CommandContext) -> list[tuple[str, str]]:
    if len(keys) == 2:
        first, second = keys
        # In "is my mood related to my sleep?", sleep can be the factor although it is named last.
        is_reversible = second == "sleep_hours" and not first.startswith((*FACTOR_KEYS, "habit:"))
        return [(second, first), (first, second)] if is_reversible else [(first, second)]
    own_keys = list_own_metric_keys(context.user)[:MAX_OWN_METRIC_COUNT]
    factors = [*FACTOR_KEYS, *(key for key in own_keys if key.startswith("habit:"))]
    outcomes = dict.fromkeys(
        [*OUTCOME_KEYS, *(key for key in [*own_keys, *keys] if key not in factors)]
    )
    pairs = product(factors, outcomes)
    return [pair for pair in pairs if pair[0] != pair[1] and set(keys) <= set(pair)]


def compute_patterns(
    pairs: list[tuple[str, str]], date_range: DateRange, context: CommandContext
) -> list[MetricPattern]:
    metrics = resolve_metrics(context.user, [key for pair in pairs for key in pair])
    series = load_series(context.user, metrics.values(), date_range)
    results = []
    for pair in pairs:
        factor, outcome = sorted(
            (metrics[key] for key in pair), key=lambda item: not item.is_day_count
        )
        # The night that follows a day belongs to the next date.
        lag_days = int(outcome.entry_kind == "sleep")
        factor_values = fill_days_not_done(factor, series[factor.key], date_range)
        if pattern := compute_pattern(pair_values(factor_values, series[outcome.key], lag_days)):
            results.append(MetricPattern(factor, outcome, pattern))
    return results


def fill_days_not_done(metric: Metric, values: DailyValues, date_range: DateRange) -> DailyValues:
    """Nobody logs a rest day, so the days with a workout or habit are compared with the others."""
    return {day: values.get(day, 0) for day in date_range} if metric.is_day_count else values


def describe_high_days(result: MetricPattern) -> str:
    factor = result.factor
    if factor.is_day_count:
        return f"when you {describe_activity(factor)}"
    return f"with {get_noun(factor)} of {format_value(factor, result.pattern.threshold)} or more"


def describe_pattern(result: MetricPattern) -> str:
    outcome, pattern = result.outcome, result.pattern
    high, low = (
        emphasize_text(format_value(outcome, mean))
        for mean in (pattern.high_mean, pattern.low_mean)
    )
    return (
        f"{'After' if outcome.entry_kind == 'sleep' else 'On'} the {pattern.high_count} days "
        f"{describe_high_days(result)}, your {get_noun(outcome)} averaged {high}, "
        f"against {low} for the other {pattern.low_count}."
    )


def build_pattern_row(result: MetricPattern, history: DateRange) -> EvidenceRow:
    outcome, subtitle = result.outcome, capitalize_first(describe_high_days(result))
    return build_metric_row(outcome, result.pattern.high_mean, outcome.label, subtitle, history)
