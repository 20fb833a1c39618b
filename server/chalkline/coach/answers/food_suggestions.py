"""Answers "what should I eat to reach today's protein?"."""

from chalkline.analytics.goals.progress import list_goal_progress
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
)
from chalkline.coach.reply import Reply, merge_replies
from chalkline.coach.selectors import get_user_constraints
from chalkline.core.date_range import DateRange
from chalkline.parsing.commands.questions import SearchMeals, SuggestFood

FAMILIAR_FOOD_DAYS = 30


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
