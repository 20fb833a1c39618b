"""Answers "which exercise?" and "which muscle?"."""

from chalkline.analytics.exercises.plateaus import list_trained_exercises
from chalkline.analytics.formulas.daily_values import DailyValues, aggregate_values, get_net_change
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.muscles import get_primary_muscle
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.coach.answers.entry_rows import MAX_ROW_COUNT
from chalkline.coach.answers.evidence import build_follow_ups, build_metric_row
from chalkline.coach.answers.periods import describe_period, resolve_period
from chalkline.coach.answers.wording import format_value, get_noun
from chalkline.coach.cards.progress import build_evidence_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import capitalize_first, emphasize_text, format_list
from chalkline.coach.reply import Reply
from chalkline.core.date_range import DateRange
from chalkline.core.text import format_key
from chalkline.parsing.commands.questions import Period, RankTraining

MEASURE_NAMES = {
    "sessions": "sessions",
    "sets": "working sets",
    "muscle_sets": "working sets",
    "volume": "volume",
    "e1rm": "estimated 1RM",
    "top_load": "top load",
    "progress": "gain in estimated 1RM",
}


def handle_rank_training(command: RankTraining, context: CommandContext) -> Reply:
    today, measure_name = context.today, MEASURE_NAMES[command.measure]
    date_range = resolve_period(command.period or Period(), context)
    scores = compute_scores(command.measure, date_range, context)
    if not scores:
        return Reply([f"You’ve logged no lifting {describe_period(date_range, today)}."])

    ranked = sorted(scores, key=scores.__getitem__, reverse=not command.is_ascending)
    named = ranked if command.measure == "muscle_sets" else ranked[:3]
    parts = [f"{metric.subject} ({format_value(metric, scores[metric])})" for metric in named]
    sentence = (
        f"By {measure_name} {describe_period(date_range, today)}, from the "
        f"{'lowest' if command.is_ascending else 'highest'}: "
        f"{format_list([emphasize_text(parts[0]), *parts[1:]])}."
    )
    subtitle, history = capitalize_first(measure_name), DateRange(date_range.start, today)
    rows = [
        build_metric_row(metric, scores[metric], format_key(metric.subject), subtitle, history)
        for metric in ranked[:MAX_ROW_COUNT]
    ]
    follow_ups = build_follow_ups(f"Chart my {get_noun(ranked[0])}")
    return Reply([sentence], build_evidence_cards(rows), follow_ups=follow_ups)


def compute_scores(
    measure: str, date_range: DateRange, context: CommandContext
) -> dict[Metric, float]:
    subjects = list_trained_exercises(context.user, date_range)
    if measure == "muscle_sets":
        subjects = sorted(filter(None, set(map(get_primary_muscle, subjects))))
    name = "e1rm" if measure == "progress" else measure
    metrics = resolve_metrics(context.user, [f"{name}:{subject}" for subject in subjects])
    series = load_series(context.user, metrics.values(), date_range)
    return {
        metrics[key]: compute_score(measure, metrics[key], values)
        for key, values in series.items()
        if values
    }


def compute_score(measure: str, metric: Metric, values: DailyValues) -> float:
    if measure == "progress":
        return get_net_change(values)
    return aggregate_values(values, metric.default_aggregation) or 0
