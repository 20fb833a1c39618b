"""Answers "what are my macros?", "what's my macro split?" and "protein per kg?"."""

from statistics import fmean

from chalkline.analytics.metrics.registry import resolve_metric, resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.coach.answers.body_weight import find_trend_weight
from chalkline.coach.answers.evidence import (
    build_follow_ups,
    build_metric_chart_card,
    build_metric_row,
    list_metric_follow_ups,
)
from chalkline.coach.answers.figures.sample import load_sample
from chalkline.coach.answers.periods import describe_period, resolve_period
from chalkline.coach.answers.wording import describe_how_to_log, format_amount, get_noun
from chalkline.coach.cards.progress import build_evidence_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import emphasize_text, format_list, format_number, format_quantity
from chalkline.coach.reply import Reply
from chalkline.core.date_range import DateRange
from chalkline.parsing.commands.questions import QueryNutrition, QueryRelativeProtein
from chalkline.parsing.meals.energy import compute_kcal
from chalkline.parsing.questions.subjects import NUTRIENT_KEYS


def handle_query_nutrition(command: QueryNutrition, context: CommandContext) -> Reply:
    date_range, today = resolve_period(command.period, context), context.today
    period = describe_period(date_range, today)
    metrics = resolve_metrics(context.user, NUTRIENT_KEYS)
    series = load_series(context.user, metrics.values(), date_range)
    if not series["kcal"]:
        hint = describe_how_to_log(metrics["kcal"])
        return Reply([f"You have no food logged {period}."], closing_sentences=[hint])

    is_average = len(series["kcal"]) > 1
    if is_average and today in series["kcal"]:
        period += ", leaving out today"
        for values in series.values():
            values.pop(today, None)
    means = {key: fmean(series[key].values()) for key in NUTRIENT_KEYS if series[key]}
    amounts = format_list(
        [emphasize_text(format_amount(metrics[key], means[key])) for key in means]
    )
    shares = [
        f"{share:.0%} {get_noun(metrics[key])}" for key, share in compute_shares(means).items()
    ]
    sentences = [
        f"You averaged {amounts} a day {period}."
        if is_average
        else f"You logged {amounts} {period}.",
        *([f"By calories, that’s {format_list(shares)}."] if shares else []),
    ]
    subtitle = "Daily average" if is_average else "Total"
    history = DateRange(date_range.start, today)
    rows = [
        build_metric_row(metrics[key], mean, metrics[key].label, subtitle, history)
        for key, mean in means.items()
    ]
    follow_ups = build_follow_ups("What’s left today?")
    return Reply(sentences, build_evidence_cards(rows), follow_ups=follow_ups)


def compute_shares(amounts: dict[str, float]) -> dict[str, float]:
    """Return each macro's share of their combined energy, or nothing unless all are known."""
    energies = {key: compute_kcal(**{key: amounts.get(key, 0)}) for key in NUTRIENT_KEYS[1:]}
    total = sum(energies.values())
    return {key: kcal / total for key, kcal in energies.items()} if all(energies.values()) else {}


def handle_query_relative_protein(command: QueryRelativeProtein, context: CommandContext) -> Reply:
    metric, unit = resolve_metric(context.user, "protein_g"), command.unit or context.units
    sample = load_sample(context, metric, command.period)
    period = sample.label
    if sample.has_unfinished_day:
        sample, period = sample.exclude_today(), f"{period}, leaving out today"
    weight = find_trend_weight(context, unit, sample.date_range.end)
    if not sample.values or not weight:
        return Reply([f"For that I need your protein and a weigh-in {sample.label}."])
    protein_g = fmean(sample.values.values())
    ratio = emphasize_text(f"{format_number(protein_g / weight, 2)} g per {unit}")
    sentences = [
        f"Your protein came to {ratio} of body weight {period}.",
        f"That’s {format_number(protein_g, 0)} g a day, at a trend weight of "
        f"{format_quantity(weight, unit)}.",
    ]
    card = build_metric_chart_card(metric, sample.date_range, context)
    return Reply(sentences, [card], follow_ups=list_metric_follow_ups(metric))
