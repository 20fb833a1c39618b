"""Answers about what was eaten."""

from collections import Counter
from collections.abc import Sequence

from chalkline.analytics.history import list_latest_entries
from chalkline.coach.answers.entry_rows import MAX_ROW_COUNT, build_entry_cards
from chalkline.coach.answers.evidence import build_follow_ups
from chalkline.coach.answers.meal_search import (
    MEAL_TIMES,
    SNACK_DEFINITION,
    MealMatch,
    search_meals,
)
from chalkline.coach.answers.periods import (
    describe_searched_period,
    limit_to_last_year,
    resolve_period,
)
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    emphasize_text,
    format_count,
    format_full_day,
    format_list,
    format_quantity,
)
from chalkline.coach.reply import Reply
from chalkline.logbook.models import Meal
from chalkline.parsing.commands.questions import Period, SearchMeals

NUTRIENT_NAMES = {"kcal": "calorie", "protein_g": "protein", "carbs_g": "carb", "fat_g": "fat"}
NUTRIENT_UNITS = {
    "kcal": "kcal",
    "protein_g": "g of protein",
    "carbs_g": "g of carbs",
    "fat_g": "g of fat",
}


def handle_search_meals(command: SearchMeals, context: CommandContext) -> Reply:
    period = command.period or get_default_period(context)
    date_range = resolve_period(period, context)
    scope = describe_scope(command, describe_searched_period(period, date_range, context.today))
    remarks = [SNACK_DEFINITION] if command.meal_time == "snack" else []
    matches = search_meals(command, date_range, context.user)
    if not matches:
        return Reply([f"You’ve logged no {get_meal_noun(command)}{scope}.", *remarks])

    if command.selection == "all" and len(matches) == 1 and command.meal_time and not command.food:
        day = format_full_day(matches[0].local_date, context.today)
        noun, name = MEAL_TIMES[command.meal_time].noun, emphasize_text(matches[0].name)
        sentences = [f"Your {noun} {day} was {name}, with {describe_nutrients(command, matches)}."]
    elif command.selection == "all":
        sentences = describe_all(command, matches, scope, context)
    elif command.selection == "average":
        means = describe_nutrients(command, matches, len(matches))
        count = format_count(len(matches), get_meal_noun(command))
        sentences = [f"Your {count}{scope} averaged {means}."]
    elif command.selection == "frequent" and command.nutrients:
        sentences = [describe_sources(command.nutrients[0], matches, scope)]
    elif command.selection == "frequent":
        sentences = describe_frequent(command, matches, scope)
    else:
        matches = [select_meal(command, matches)]
        sentences = describe_one(command, matches[0], scope.removesuffix(" so far"), context)
    meals = Meal.objects.filter(entry_id__in=[item.entry_id for item in matches[-MAX_ROW_COUNT:]])
    cards = build_entry_cards(list_latest_entries(context.user, meals, MAX_ROW_COUNT), context)
    follow_ups = build_follow_ups("What’s left today?")
    return Reply(sentences, cards, closing_sentences=remarks, follow_ups=follow_ups)


def get_meal_noun(command: SearchMeals) -> str:
    return "snack" if command.meal_time == "snack" else "meal"


def describe_scope(command: SearchMeals, period: str) -> str:
    """Return the words that follow the noun: ` with eggs before 11:00 last week`."""
    food = f"with {command.food}" if command.food else ""
    hours = MEAL_TIMES[command.meal_time].label if command.meal_time else ""
    return "".join(f" {part}" for part in (food, hours, period) if part)


def get_default_period(context: CommandContext) -> Period:
    """Foods are matched in Python, so a history of several years is read only on request."""
    history = resolve_period(Period(), context)
    last_year = limit_to_last_year(history)
    return Period() if last_year == history else Period(start=last_year.start)


def select_meal(command: SearchMeals, matches: Sequence[MealMatch]) -> MealMatch:
    if command.selection in ("highest", "lowest"):
        nutrient = next(iter(command.nutrients), "kcal")
        matches = sorted(matches, key=lambda item: item.get_amount(nutrient) or 0)
    return matches[0 if command.selection in ("first", "lowest") else -1]


def describe_one(
    command: SearchMeals, match: MealMatch, scope: str, context: CommandContext
) -> list[str]:
    day = emphasize_text(format_full_day(match.local_date, context.today))
    selection: str = command.selection
    if selection in ("highest", "lowest"):
        selection += f"-{NUTRIENT_NAMES[next(iter(command.nutrients), 'kcal')]}"
    subject = f"The {command.food}" if match.is_partial else "It"
    return [
        f"Your {selection} {get_meal_noun(command)}{scope} was {match.name}, {day}.",
        f"{subject} had {describe_nutrients(command, [match])}.",
    ]


def describe_all(
    command: SearchMeals, matches: Sequence[MealMatch], scope: str, context: CommandContext
) -> list[str]:
    day_count = len({item.local_date for item in matches})
    count = format_count(len(matches), get_meal_noun(command))
    sentence = f"You logged {emphasize_text(count)}{scope}"
    if day_count > 1:
        last_day = format_full_day(matches[-1].local_date, context.today)
        sentence += f", on {day_count} days, most recently {last_day}"
    if len(matches) <= MAX_ROW_COUNT:
        sentence += f": {'; '.join(dict.fromkeys(item.name for item in matches))}"

    totals = describe_nutrients(command, matches)
    if not any(item.is_partial for item in matches):
        sentences = [f"{sentence}.", f"That’s {totals}."]
    else:
        grams = [item.get_amount("grams") or 0 for item in matches]
        weight = f"{format_quantity(sum(grams), 'g', 0)}, with " if all(grams) else ""
        sentences = [f"{sentence}.", f"The {command.food} came to {weight}{totals}."]
    if day_count > 1:
        means = describe_nutrients(command, matches, len(matches))
        sentences.append(f"On average, {means} a {get_meal_noun(command)}.")
    return sentences


def describe_frequent(command: SearchMeals, matches: Sequence[MealMatch], scope: str) -> list[str]:
    meal_counts = Counter(item.name for item in matches)
    food_counts = Counter(food["name"] for match in matches for food in match.foods)
    noun = get_meal_noun(command)
    sentences = [f"Your most frequent {noun}s{scope}: {describe_top_counts(meal_counts)}."]
    return sentences + (
        [f"By food: {describe_top_counts(food_counts)}."] if food_counts != meal_counts else []
    )


def describe_sources(nutrient: str, matches: Sequence[MealMatch], scope: str) -> str:
    totals: Counter[str] = Counter()
    for food in (food for match in matches for food in match.foods):
        totals[food["name"]] += food[nutrient] or 0
    sources = [
        f"{emphasize_text(name)}, {format_quantity(total, NUTRIENT_UNITS[nutrient], 0)}"
        for name, total in totals.most_common(3)
    ]
    return f"Your main {NUTRIENT_NAMES[nutrient]} sources{scope}: {'; '.join(sources)}."


def describe_top_counts(counts: Counter[str]) -> str:
    return "; ".join(
        f"{emphasize_text(name)}, {format_count(count, 'time')}"
        for name, count in counts.most_common(3)
    )


def describe_nutrients(command: SearchMeals, matches: Sequence[MealMatch], divisor: int = 1) -> str:
    parts = []
    for nutrient in dict.fromkeys([*command.nutrients, "kcal", "protein_g"]):
        amounts = [amount for item in matches if (amount := item.get_amount(nutrient)) is not None]
        if amounts:
            text = format_quantity(sum(amounts) / divisor, NUTRIENT_UNITS[nutrient], 0)
            parts.append(emphasize_text(text) if nutrient in command.nutrients else text)
    return format_list(parts)
