"""Reads the lines of a note into meals."""

from datetime import date

from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.commands.meals import LogMeal
from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals.dishes import is_recipe, read_shells
from chalkline.parsing.meals.doubts import find_amount_doubt
from chalkline.parsing.meals.evidence import reports_food
from chalkline.parsing.meals.items import build_food_phrase
from chalkline.parsing.meals.lines import Section, read_sections, read_segments
from chalkline.parsing.result import ParseResult

MACRO_COUNT = 3


def is_food_text(text: str, context: ParseContext) -> bool:
    """Return whether normalized `text` names a food, a meal heading or nutrient figures."""
    return reports_food(read_segments(text, context), context.food_words, is_listed=False)


def parse_meals(text: str, local_date: date | None, context: ParseContext) -> ParseResult:
    """Return a `LogMeal` for each meal in normalized `text`, and the lines that report no food."""
    result = ParseResult()
    meals: list[Section] = []
    for line in split_lines(text, context):
        segments = read_segments(line, context)
        if reports_food(segments, context.food_words, is_listed=bool(meals)):
            for section in read_sections(segments, context):
                add_section(meals, section)
                result.unparsed += section.unparsed
        elif segments:
            result.unparsed.append(line)
    for meal in meals:
        read_shells(meal.phrases)
        if meal.phrases and is_recipe(meal.phrases[0], meal.phrases[1:]):
            del meal.phrases[0]
        if meal.phrases or "kcal" in meal.totals or len(meal.totals) == MACRO_COUNT:
            result.commands.append(build_command(meal, local_date, context))
        elif meal.totals:
            result.unparsed.append(text)  # "protein 150g" gives no calories to log.
    return result


def split_lines(text: str, context: ParseContext) -> list[str]:
    """Return the lines of `text`, without those that only title a recipe: "smoothie:"."""
    *lines, last_line = text.split("\n")
    return [*(line for line in lines if not is_recipe_title(line, context)), last_line]


def is_recipe_title(line: str, context: ParseContext) -> bool:
    segments = read_segments(line, context) if line.endswith(":") else []
    return len(segments) == 1 and not segments[0].has("MEAL", "NUMBER")


def add_section(meals: list[Section], section: Section) -> None:
    if section.meal_type or not meals or (meals[-1].is_closed and section.phrases):
        meals.append(section)
        return
    *earlier_meals, meal = meals
    meal.phrases += section.phrases
    meal.doubt = meal.doubt or section.doubt
    # Below several meals that have no totals of their own, a total is the whole day's.
    if all(earlier.totals for earlier in earlier_meals if earlier.phrases):
        meal.totals = section.totals | meal.totals


def find_meal_doubt(meal: Section) -> Doubt | None:
    # Stated calories hold however the foods were read.
    if "kcal" in meal.totals or all("kcal" in phrase.figures for phrase in meal.phrases):
        return None
    return meal.doubt or find_amount_doubt(meal.phrases)


def build_command(meal: Section, local_date: date | None, context: ParseContext) -> LogMeal:
    return LogMeal.model_validate(
        {
            "local_date": local_date,
            "meal_type": meal.meal_type,
            "items": [build_food_phrase(phrase, context) for phrase in meal.phrases],
            "stated": meal.totals or None,
            "doubt": find_meal_doubt(meal),
        }
    )
