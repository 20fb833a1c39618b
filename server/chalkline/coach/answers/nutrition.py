"""Answers about energy expenditure, and what to eat to reach today's protein."""

from dataclasses import replace
from datetime import timedelta

from chalkline.analytics.formulas import expenditure
from chalkline.analytics.goals.progress import list_goal_progress
from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.analytics.metrics.series import load_series
from chalkline.analytics.metrics.sources import TREND_WARM_UP_DAYS
from chalkline.billing.plans import get_subscription_plan
from chalkline.coach.answers.evidence import build_follow_ups, build_metric_chart_card
from chalkline.coach.answers.goal_suggestions import suggest_goal
from chalkline.coach.answers.meal_search import search_meals
from chalkline.coach.answers.protein_foods import ProteinFood, choose_foods
from chalkline.coach.cards.progress import EvidenceRow, build_evidence_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    capitalize_first,
    emphasize_text,
    format_list,
    format_number,
    format_weight,
)
from chalkline.coach.reply import Reply, merge_replies
from chalkline.coach.selectors import get_user_constraints
from chalkline.core.date_range import DateRange
from chalkline.parsing.commands.questions import QueryExpenditure, SearchMeals, SuggestFood

FAMILIAR_FOOD_DAYS = 30
INPUT_QUESTIONS = ("What’s my average calorie intake?", "How fast is my weight changing?")


def handle_query_expenditure(command: QueryExpenditure, context: CommandContext) -> Reply:
    user, follow_ups = context.user, build_follow_ups(*INPUT_QUESTIONS)
    if not get_subscription_plan(user).entitlements.early_access:
        sentence = (
            "The estimate of what you burn is in early access, on the Basic and Premium plans."
        )
        return Reply([sentence, "I can show the two figures behind it."], follow_ups=follow_ups)

    last_day = context.today - timedelta(days=1)
    intake, weight_kg = (
        resolve_metric(user, "kcal"),
        replace(resolve_metric(user, "weight"), unit="kg"),
    )
    history = DateRange.from_end(context.today, expenditure.WINDOW_DAYS + TREND_WARM_UP_DAYS)
    series = load_series(user, [intake, weight_kg], history)
    estimate = expenditure.estimate_expenditure(series["kcal"], series["weight"], last_day)
    if estimate is None:
        return Reply(
            [
                "To estimate what you burn, I need 14 days of food and weigh-ins spanning "
                "3 weeks, within the last 28 days."
            ]
        )
    card = build_metric_chart_card(
        intake, DateRange.from_end(last_day, expenditure.WINDOW_DAYS), context
    )
    return Reply(describe_expenditure(estimate, context.units), [card], follow_ups=follow_ups[1:])


def describe_expenditure(estimate: expenditure.Expenditure, units: str) -> list[str]:
    figure = f"{estimate.low_kcal:,.0f} to {estimate.high_kcal:,.0f} kcal a day"
    balance_kcal = estimate.mean_intake_kcal - (estimate.low_kcal + estimate.high_kcal) / 2
    return [
        f"You burn about {emphasize_text(figure)}.",
        f"In the last 28 days you averaged {format_number(estimate.mean_intake_kcal, 0)} kcal over "
        f"{estimate.food_day_count} logged days, and your trend weight "
        f"{'fell' if estimate.trend_change_kg < 0 else 'rose'} by "
        f"{format_weight(abs(estimate.trend_change_kg), units)}.",
        f"That’s a {'deficit' if balance_kcal < 0 else 'surplus'} of about "
        f"{format_number(round(abs(balance_kcal), -1), 0)} kcal a day.",
    ]


def handle_suggest_food(command: SuggestFood, context: CommandContext) -> Reply:
    remaining = get_remaining_amounts(context)
    if "protein_g" not in remaining:
        sentence = "Set a daily protein goal, and I’ll suggest foods that get you there."
        return merge_replies([Reply([sentence]), suggest_goal("protein_g", context)])
    if remaining["protein_g"] < 1:
        return Reply(
            ["You’ve met today’s protein goal, so vegetables or fruit would round it out."]
        )

    recent_meals = search_meals(
        SearchMeals(), DateRange.from_end(context.today, FAMILIAR_FOOD_DAYS), context.user
    )
    eaten_names = {food["name"] for meal in recent_meals for food in meal.foods}
    foods = choose_foods(remaining["protein_g"], get_user_constraints(context.user), eaten_names)
    budget = emphasize_text(f"{format_number(remaining['protein_g'], 0)} g of protein")
    if remaining.get("kcal", 0) > 0:
        budget += f" and {format_number(remaining['kcal'], 0)} kcal"
    sentences = [f"You have {budget} left today."]
    if foods:
        protein_g, kcal = sum(food.protein_g for food in foods), sum(food.kcal for food in foods)
        names = capitalize_first(format_list([food.name for food in foods]))
        sentences.append(f"{names} would add about {protein_g} g, for {kcal} kcal.")
    return Reply(sentences, build_evidence_cards([build_food_row(food) for food in foods]))


def get_remaining_amounts(context: CommandContext) -> dict[str, float]:
    goals = list(
        context.user.goals.filter(active=True, period="day", metric__in=("kcal", "protein_g"))
    )
    progress = list_goal_progress(context.user, goals, context.today)
    return {item.metric.key: item.target - (item.current or 0) for item in progress}


def build_food_row(food: ProteinFood) -> EvidenceRow:
    subtitle = f"{food.grams} g · {food.kcal} kcal"
    return EvidenceRow(
        "meal", capitalize_first(food.name), subtitle, str(food.protein_g), "g protein"
    )
