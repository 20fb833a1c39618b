"""Finds the earlier meal that a user asks to repeat."""

from collections import Counter
from datetime import timedelta

from chalkline.coach.context import CommandContext
from chalkline.coach.errors import MealNotFoundError
from chalkline.coach.formatting import format_relative_day
from chalkline.coach.meals.times import MEAL_WINDOWS
from chalkline.logbook.models import Entry
from chalkline.logbook.payloads import MealData
from chalkline.logbook.rows import load_entries
from chalkline.parsing.commands.meals import RepeatMeal

USUAL_MEAL_DAYS = 28


def list_candidate_meals(command: RepeatMeal, context: CommandContext) -> list[MealData]:
    """Return the meals of the command's type and date, newest first."""
    start_date = command.source_date or context.today - timedelta(days=USUAL_MEAL_DAYS)
    rows = Entry.objects.filter_live(context.user).filter(
        kind="meal", local_date__range=(start_date, command.source_date or context.today)
    )
    window = MEAL_WINDOWS[command.meal_type] if command.meal_type else None
    return [
        entry.meal
        for entry in load_entries(rows.order_by("-occurred_at"))
        if entry.meal
        and (not window or window.includes(entry.occurred_at.astimezone(context.written_at.tzinfo)))
    ]


def get_repeated_meal(command: RepeatMeal, context: CommandContext) -> MealData:
    meals = list_candidate_meals(command, context)
    if not meals:
        day = command.source_date
        period = format_relative_day(day, context.today) if day else "in the last four weeks"
        raise MealNotFoundError(
            f"I can’t find a {command.meal_type or 'meal'} logged {period}. Tell me what you had."
        )
    name_counts = Counter(meal.name for meal in meals)
    # The larger meal wins a tie, so that a coffee at noon is not taken for lunch.
    return max(meals, key=lambda meal: (name_counts[meal.name], meal.kcal))
