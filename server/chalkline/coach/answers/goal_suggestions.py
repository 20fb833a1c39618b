"""Starting targets, for a user who asks about a goal that they have not set."""

from chalkline.coach.answers.body_weight import find_trend_weight
from chalkline.coach.answers.evidence import build_follow_ups
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import emphasize_text
from chalkline.coach.reply import Reply
from chalkline.coach.safety_limits import MIN_DAILY_KCAL
from chalkline.core.units import convert_to_kg

PROTEIN_G_PER_KG = 1.6
KCAL_PER_KG_BY_GOAL_TYPE = {"lose_fat": 26, "health": 31, "strength": 33, "build_muscle": 35}
# Rules of thumb per kilogram overestimate what heavier people need.
MAX_SCALED_WEIGHT_KG = 110
FIXED_TARGETS = {
    "sleep_hours": "8 hours of sleep a night",
    "training_days": "3 workouts a week",
    "custom:steps": "8,000 steps a day",
    "custom:water": "2 litres of water a day",
}


def suggest_goal(metric_key: str, context: CommandContext) -> Reply:
    """Return a starting target with a chip that sets it, or an empty reply if there is none."""
    target = FIXED_TARGETS.get(metric_key)
    if metric_key in ("kcal", "protein_g"):
        weight_kg = find_trend_weight(context, "kg")
        if weight_kg is None:
            return Reply(["Tell me what you weigh, and I can suggest one."])
        target = describe_food_target(metric_key, weight_kg, context)
    if target is None:
        return Reply()
    sentence = f"A reasonable starting point is {emphasize_text(target)}."
    return Reply([sentence], follow_ups=build_follow_ups(f"Aim for {target}"))


def describe_food_target(metric_key: str, weight_kg: float, context: CommandContext) -> str:
    scaled_weight_kg = min(weight_kg, MAX_SCALED_WEIGHT_KG)
    if metric_key == "protein_g":
        return f"{round(scaled_weight_kg * PROTEIN_G_PER_KG, -1):.0f} g of protein a day"
    kcal = scaled_weight_kg * KCAL_PER_KG_BY_GOAL_TYPE[get_goal_type(weight_kg, context)]
    return f"{max(MIN_DAILY_KCAL, round(kcal, -2)):,.0f} kcal a day"


def get_goal_type(weight_kg: float, context: CommandContext) -> str:
    """A target weight below `weight_kg` means fat loss, whatever the profile says."""
    goal = context.user.goals.filter(active=True, metric="weight").first()
    is_losing = goal and convert_to_kg(goal.target, goal.unit) < weight_kg
    return "lose_fat" if is_losing else context.user.profile.goal_type
