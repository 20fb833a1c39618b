"""Finds the meals that contain a food or fall at a time of day."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from typing import Any, NamedTuple

from chalkline.accounts.models import User
from chalkline.core.date_range import DateRange
from chalkline.logbook.models import Meal
from chalkline.logbook.selectors import build_date_filter
from chalkline.parsing.commands.questions import SearchMeals
from chalkline.parsing.meals.words import split_words
from chalkline.parsing.questions.food_categories import GROUPS_BY_CATEGORY, list_food_groups

# The latest match is usually this recent, which saves reading the older meals.
RECENT_DAY_COUNT = 30
MEAL_COLUMNS = ("entry_id", "local_date", "occurred_at", "name", "items")
AMOUNT_COLUMNS = ("grams", "kcal", "protein_g", "carbs_g", "fat_g")


class MealTime(NamedTuple):
    hours: range
    label: str
    noun: str


MEAL_TIMES = {
    "breakfast": MealTime(range(11), "before 11:00", "breakfast"),
    "lunch": MealTime(range(11, 15), "between 11:00 and 15:00", "lunch"),
    "afternoon": MealTime(range(12, 17), "between 12:00 and 17:00", "afternoon meal"),
    "dinner": MealTime(range(17, 24), "after 17:00", "dinner"),
}


@dataclass(frozen=True)
class MealMatch:
    """`portions` is the whole meal or, when `is_partial`, those of its items that matched."""

    entry_id: int
    local_date: date
    name: str
    foods: list[Mapping[str, Any]]
    portions: list[Mapping[str, Any]]
    is_partial: bool

    def get_amount(self, column: str) -> float | None:
        amounts = [item[column] for item in self.portions if item[column] is not None]
        return sum(amounts) if amounts else None


def search_meals(command: SearchMeals, date_range: DateRange, user: User) -> list[MealMatch]:
    """Return the matching meals of `date_range` that `command.selection` needs, oldest first."""
    if command.selection == "latest" and date_range.day_count > RECENT_DAY_COUNT:
        recent_range = DateRange.from_end(date_range.end, RECENT_DAY_COUNT)
        if matches := list_matches(command, recent_range, user):
            return matches
    return list_matches(command, date_range, user)


def list_matches(command: SearchMeals, date_range: DateRange, user: User) -> list[MealMatch]:
    meals = Meal.objects.filter_live(user).filter(build_date_filter(date_range))
    rows: list[Any] = list(
        meals.order_by("local_date", "occurred_at").values(*MEAL_COLUMNS, *AMOUNT_COLUMNS)
    )
    if command.meal_time:
        hours, zone = MEAL_TIMES[command.meal_time].hours, user.profile.zone
        rows = [row for row in rows if row["occurred_at"].astimezone(zone).hour in hours]
    return [match for row in rows if (match := match_meal(row, command.food))]


def match_meal(row: Mapping[str, Any], food: str | None) -> MealMatch | None:
    items = [item for item in row["items"] if food and is_food(item["name"], food)]
    food_names = [item["name"] for item in row["items"]]
    if food and not items and not has_words(" ".join([row["name"], *food_names]), food):
        return None
    return MealMatch(
        row["entry_id"],
        row["local_date"],
        row["name"],
        row["items"] or [row],
        items or [row],
        bool(items),
    )


@lru_cache(maxsize=4096)
def is_food(name: str, food: str) -> bool:
    """Return whether `name` has the words of `food`, or is one of its kind, as salmon is fish."""
    return has_words(name, food) or not list_food_groups(name).isdisjoint(
        GROUPS_BY_CATEGORY.get(food, ())
    )


@lru_cache(maxsize=4096)
def has_words(name: str, food: str) -> bool:
    return set(split_words(food)) <= set(split_words(name))
