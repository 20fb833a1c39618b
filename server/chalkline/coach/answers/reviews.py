"""Answers "how was my week?" and "how consistent have I been?"."""

from chalkline.analytics.exercises.record_history import list_record_events
from chalkline.analytics.formulas.consistency import compute_consistency
from chalkline.analytics.formulas.daily_values import DailyValues, aggregate_values, slice_values
from chalkline.analytics.goals.progress import filter_goals
from chalkline.analytics.goals.selectors import list_active_goals
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.registry import resolve_metric, resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.coach.answers.evidence import build_follow_ups, build_metric_row
from chalkline.coach.answers.figures.amounts import find_average, find_average_total
from chalkline.coach.answers.figures.levels import describe_net_change
from chalkline.coach.answers.figures.sample import Sample, load_sample
from chalkline.coach.answers.metrics import handle_query_metric
from chalkline.coach.answers.periods import build_recent_period, describe_period, resolve_period
from chalkline.coach.answers.wording import (
    format_amount,
    format_value,
)
from chalkline.coach.cards.progress import EvidenceRow, build_evidence_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    capitalize_first,
    emphasize_text,
    format_count,
    format_list,
    format_number,
)
from chalkline.coach.reply import Reply
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.commands.questions import (
    Period,
    QueryConsistency,
    QueryMetric,
    ReviewPeriod,
    Threshold,
)
from chalkline.parsing.temporal.calendar import get_previous_range

CONSISTENCY_DAY_COUNT = 28
TOTAL_KEYS = ("training_days", "volume", "cardio_distance")
FOOD_KEYS = ("kcal", "protein_g")
AVERAGE_KEYS = (*FOOD_KEYS, "sleep_hours")


def handle_review_period(command: ReviewPeriod, context: CommandContext) -> Reply:
    today = context.today
    date_range = resolve_period(
        command.period or build_recent_period(DAYS_PER_WEEK, today), context
    )
    previous_range, period = (
        get_previous_range(date_range, today),
        describe_period(date_range, today),
    )
    metrics = resolve_metrics(context.user, [*TOTAL_KEYS, *AVERAGE_KEYS, "weight_trend"])
    series = load_series(
        context.user, metrics.values(), DateRange(previous_range.start, date_range.end)
    )
    skips_today = date_range.day_count > 1 and today in series["kcal"]
    if skips_today:
        # Half a day of food would pull its average down.
        for key in FOOD_KEYS:
            series[key].pop(today, None)
    figures, previous_figures = (
        aggregate_series(metrics, series, item) for item in (date_range, previous_range)
    )
    if not figures and skips_today:
        return handle_review_period(ReviewPeriod(period=Period(start=today)), context)
    if not figures:
        sentence = f"You’ve logged no training, food, sleep or weight {period}."
        return Reply([sentence, "Tell me what you trained or ate, and I’ll keep count."])

    sentences = [
        describe_training(figures, date_range, context),
        *describe_averages(metrics, figures, date_range, context),
        *describe_trend(metrics["weight_trend"], slice_values(series["weight_trend"], date_range)),
    ]
    history = DateRange(previous_range.start, today)
    rows = [
        build_review_row(metrics[key], value, previous_figures.get(key), history)
        for key, value in figures.items()
    ]
    follow_ups = build_follow_ups("Am I on track?", "Any patterns?")
    return Reply(sentences, build_evidence_cards(rows), follow_ups=follow_ups)


def aggregate_series(
    metrics: dict[str, Metric], series: dict[str, DailyValues], date_range: DateRange
) -> dict[str, float]:
    figures = {
        key: aggregate_values(slice_values(series[key], date_range), metric.default_aggregation)
        for key, metric in metrics.items()
    }
    return {key: value for key, value in figures.items() if value is not None}


def describe_training(
    figures: dict[str, float], date_range: DateRange, context: CommandContext
) -> str:
    period = capitalize_first(describe_period(date_range, context.today))
    if "training_days" not in figures:
        return f"{period} you logged no training."
    days = emphasize_text(format_count(round(figures["training_days"]), "day"))
    events = list_record_events(context.user, date_range=date_range)
    exercise_count = len({event.exercise for event in events if event.improvement})
    parts = ["trained" if date_range.day_count == 1 else f"trained on {days}"]
    if exercise_count:
        parts.append(f"set a record on {emphasize_text(format_count(exercise_count, 'exercise'))}")
    return f"{period} you {format_list(parts)}."


def describe_averages(
    metrics: dict[str, Metric],
    figures: dict[str, float],
    date_range: DateRange,
    context: CommandContext,
) -> list[str]:
    amounts = format_list(
        [
            emphasize_text(format_amount(metrics[key], figures[key]))
            for key in AVERAGE_KEYS
            if key in figures
        ]
    )
    if not amounts:
        return []
    if date_range.day_count == 1:
        return [f"You had {amounts}."]
    remark = (
        ", leaving out today’s food" if context.today in date_range and "kcal" in figures else ""
    )
    return [f"An average day had {amounts}{remark}."]


def describe_trend(metric: Metric, trend: DailyValues) -> list[str]:
    if len(trend) < 2:
        return []
    latest = format_value(metric, trend[max(trend)])
    return [f"Your trend weight ended {describe_net_change(metric, trend)}, at {latest}."]


def build_review_row(
    metric: Metric, value: float, previous: float | None, history: DateRange
) -> EvidenceRow:
    subtitle = (
        "Nothing logged before" if previous is None else f"Was {format_value(metric, previous)}"
    )
    return build_metric_row(metric, value, metric.label, subtitle, history)


def handle_query_consistency(command: QueryConsistency, context: CommandContext) -> Reply:
    metric = resolve_metric(context.user, command.metric_key)
    # A new user is not judged on the days before they joined.
    day_count = min(CONSISTENCY_DAY_COUNT, resolve_period(Period(), context).day_count)
    period = command.period or build_recent_period(max(day_count, DAYS_PER_WEEK), context.today)
    goal = next(iter(filter_goals(list_active_goals(context.user), metric.key)), None)
    judges_days = goal and not metric.is_day_count and not metric.is_level
    threshold = Threshold(comparator="goal_met") if judges_days else None
    query = QueryMetric(
        metric_key=metric.key, operation="count_days", periods=[period], threshold=threshold
    )
    reply = handle_query_metric(query, context)
    sample = load_sample(context, metric, period)
    if not metric.is_day_count and len(sample.values) > 1:
        reply.sentences += [*find_average(sample, query).sentences, describe_spread(sample)]
    if metric.is_day_count and sample.date_range.day_count > DAYS_PER_WEEK:
        weekly_count = format_number(find_average_total(sample, "week").value or 0)
        reply.sentences[1:] = [f"That’s {emphasize_text(f'{weekly_count} a week')}."]
    if metric.is_day_count and goal and goal.period == "week":
        done_days = [day for day, value in sample.values.items() if value]
        ratio = compute_consistency(done_days, goal.target, sample.date_range).ratio
        reply.sentences.append(f"You’re at {ratio:.0%} of your goal of {goal.target:g} a week.")
    return reply


def describe_spread(sample: Sample) -> str:
    values = (sample.exclude_today() if sample.has_unfinished_day else sample).values.values()
    lowest, highest = (format_value(sample.metric, select(values)) for select in (min, max))
    return f"It ranged from {lowest} to {highest}."
