"""Answers about energy expenditure, and the deficit or surplus that follows from it."""

from dataclasses import replace
from datetime import timedelta
from statistics import fmean

from chalkline.analytics.formulas import expenditure
from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.analytics.metrics.series import load_series
from chalkline.analytics.metrics.sources import TREND_WARM_UP_DAYS
from chalkline.billing.plans import get_subscription_plan
from chalkline.coach.answers.evidence import build_follow_ups, build_metric_chart_card
from chalkline.coach.answers.figures.sample import load_sample
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    emphasize_text,
    format_count,
    format_date,
    format_number,
    format_weight,
)
from chalkline.coach.reply import Reply
from chalkline.core.date_range import DateRange
from chalkline.parsing.commands.questions import QueryDeficit, QueryExpenditure

INPUT_QUESTIONS = ("What’s my average calorie intake?", "How fast is my weight changing?")
TOO_LITTLE_DATA = (
    "To estimate what you burn, I need 14 days of food and weigh-ins spanning 3 weeks, "
    "within 28 days."
)


def handle_query_expenditure(command: QueryExpenditure, context: CommandContext) -> Reply:
    if not has_early_access(context):
        return build_early_access_reply()
    window = DateRange.from_end(context.today - timedelta(days=1), expenditure.WINDOW_DAYS)
    estimate = load_estimate(window, context)
    if estimate is None:
        return Reply([TOO_LITTLE_DATA])
    sentences = [
        f"You burn about {emphasize_text(format_estimate(estimate))}.",
        f"In the last 28 days you averaged {format_number(estimate.mean_intake_kcal, 0)} kcal over "
        f"{estimate.food_day_count} logged days, and your trend weight "
        f"{'fell' if estimate.trend_change_kg < 0 else 'rose'} by "
        f"{format_weight(abs(estimate.trend_change_kg), context.units)}.",
        f"That’s a {describe_balance(estimate.mean_intake_kcal, estimate)}.",
    ]
    return build_intake_reply(sentences, window, context)


def handle_query_deficit(command: QueryDeficit, context: CommandContext) -> Reply:
    if not has_early_access(context):
        return build_early_access_reply()
    sample = load_sample(context, resolve_metric(context.user, "kcal"), command.period)
    intakes = sample.exclude_today().values
    if not intakes:
        return Reply([f"A deficit needs a finished day of food, and you have none {sample.label}."])
    # A short period has too few weigh-ins, so its estimate also uses the days before it.
    day_count = max(DateRange(min(intakes), max(intakes)).day_count, expenditure.WINDOW_DAYS)
    window = DateRange.from_end(max(intakes), day_count)
    estimate = load_estimate(window, context)
    if estimate is None:
        return Reply([TOO_LITTLE_DATA])
    intake_kcal = fmean(intakes.values())
    sentences = [
        f"You had a {emphasize_text(describe_balance(intake_kcal, estimate))} {sample.label}.",
        f"You averaged {format_number(intake_kcal, 0)} kcal over "
        f"{format_count(len(intakes), 'finished day')}, and burned about "
        f"{format_estimate(estimate)} in the {day_count} days to "
        f"{format_date(window.end, context.today)}.",
    ]
    return build_intake_reply(sentences, window, context)


def has_early_access(context: CommandContext) -> bool:
    return get_subscription_plan(context.user).entitlements.early_access


def load_estimate(window: DateRange, context: CommandContext) -> expenditure.Expenditure | None:
    intake = resolve_metric(context.user, "kcal")
    weight_kg = replace(resolve_metric(context.user, "weight"), unit="kg")
    history = DateRange(window.start - timedelta(days=TREND_WARM_UP_DAYS), context.today)
    series = load_series(context.user, [intake, weight_kg], history)
    return expenditure.estimate_expenditure(
        series["kcal"], series["weight"], window.end, window.day_count
    )


def format_estimate(estimate: expenditure.Expenditure) -> str:
    return f"{estimate.low_kcal:,.0f} to {estimate.high_kcal:,.0f} kcal a day"


def describe_balance(intake_kcal: float, estimate: expenditure.Expenditure) -> str:
    balance_kcal = intake_kcal - (estimate.low_kcal + estimate.high_kcal) / 2
    amount = format_number(round(abs(balance_kcal), -1), 0)
    return f"{'deficit' if balance_kcal < 0 else 'surplus'} of about {amount} kcal a day"


def build_intake_reply(sentences: list[str], window: DateRange, context: CommandContext) -> Reply:
    card = build_metric_chart_card(resolve_metric(context.user, "kcal"), window, context)
    return Reply(sentences, [card], follow_ups=build_follow_ups(INPUT_QUESTIONS[1]))


def build_early_access_reply() -> Reply:
    sentences = [
        "The estimate of what you burn is in early access, on the Basic and Premium plans.",
        "I can show the two figures behind it.",
    ]
    return Reply(sentences, follow_ups=build_follow_ups(*INPUT_QUESTIONS))
