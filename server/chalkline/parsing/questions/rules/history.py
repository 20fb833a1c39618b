"""Searches for meals, and for entries of any kind."""

from itertools import product

from chalkline.parsing.commands.questions import Period, QuerySleepTimes, SearchEntries, SearchMeals
from chalkline.parsing.meals.words import stem_word
from chalkline.parsing.questions.lexicon import list_food_stems
from chalkline.parsing.questions.qualifiers import take_expected_count, take_period
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.rules.operations import ORDER_OPERATIONS
from chalkline.parsing.questions.subjects import NUTRIENT_KEYS
from chalkline.parsing.temporal.calendar import ONE_DAY

MEAL_TIMES_BY_DAY_PART = {
    "morning": "breakfast",
    "afternoon": "afternoon",
    "evening": "dinner",
    "night": "dinner",
}
MEAL_SELECTIONS = {kind: kind for kind in ("frequent", "latest", "first", "highest", "lowest")}


def build_meal_searches(question: Question) -> list[SearchMeals]:
    nutrients = question.take_values("metric")
    foods = take_foods(question)
    question.take_if(bool(foods), "drink")
    meal_times = take_meal_times(question)
    is_about_meals = question.take("meal") or foods or question.has("meal_time", "food_source")
    is_about_food = question.take("eat") or nutrients
    is_listing = take_expected_count(question) and not nutrients
    is_listing |= (
        question.has("what", "when", "history")
        and not nutrients
        and not question.has("day", "week", "month", "weekday")
    )
    if not (is_about_meals or (is_about_food and (meal_times or is_listing))):
        return []
    period = take_period(question)
    # "How much protein is in an egg?" is not about the logbook.
    is_general = foods and nutrients and not (period or question.has("eat", "latest", "habitual"))
    if is_general or not set(nutrients) <= set(NUTRIENT_KEYS):
        return []
    question.take("count", "frequency", "total", "days", "search", "food_source", "portion")
    if period and period.is_one_day:
        question.take("missed")
    search = {
        "selection": take_selection(question, has_nutrients=bool(nutrients)),
        "nutrients": nutrients,
        "period": period or get_default_period(question),
    }
    return [
        SearchMeals.model_validate({"food": food or None, "meal_time": meal_time or None, **search})
        for food, meal_time in product(foods or [""], meal_times or [""])
    ]


def take_meal_times(question: Question) -> list[str]:
    """A part of the day implies a meal. It stays unused beside "snack", which has no one time."""
    meal_times = question.take_values("meal_time")
    day_parts = [] if "snack" in meal_times else question.take_values("day_part")
    question.take_if(len(meal_times) > 1, "compare", "comparative")
    return meal_times or [MEAL_TIMES_BY_DAY_PART[day_part] for day_part in day_parts]


def take_foods(question: Question) -> list[str]:
    """Return one food for "eggs on toast", and two for "salmon or tuna"."""
    words = question.take_values("food")
    is_food_word = [stem_word(word) in list_food_stems() for word in question.get_values("unknown")]
    is_about_occasions = question.has("count", "days", "frequency", "when", "latest")
    # Part of a food's name is a food in "when did I eat Thai?", but not in "did I eat healthy?".
    if all(is_food_word) and (words or (is_about_occasions and question.has("eat"))):
        words += question.take_values("unknown")
    # "How often do I have fish and chips?" counts the meals that hold both.
    if len(words) > 1 and is_about_occasions and question.get_values("conjunction") == ["and"]:
        return [" and ".join(words)]
    if len(words) > 1 and question.has("conjunction", "compare"):
        question.take("compare", "comparative")
        return words
    return [" ".join(words)] if words else []


def take_selection(question: Question, *, has_nutrients: bool) -> str:
    is_usual = question.take("average") or question.has("habitual")
    if question.take("frequent"):
        return "frequent"
    if question.take_if(question.has("food_source"), "highest"):
        question.take("item_count")
        return "frequent"
    asks_for_name = question.has("what") and not has_nutrients and not question.has("food")
    if asks_for_name and (is_usual or (question.has("eat") and question.take("highest"))):
        return "frequent"
    is_average = is_usual and has_nutrients and not question.has("food")
    return question.take_first(MEAL_SELECTIONS) or ("average" if is_average else "all")


def get_default_period(question: Question) -> Period | None:
    if question.has("average", "habitual", *MEAL_SELECTIONS):
        return None
    is_about_history = question.has("food", "how_many", "frequency") and not question.has("metric")
    return None if is_about_history else Period(start=question.context.today)


def build_entry_search(question: Question) -> list[SearchEntries]:
    period = take_period(question)
    if text := question.take_value("search_text"):
        question.take("search", "workout", "latest", "count", "meal")
        return [SearchEntries(text=text, period=period or Period())]
    if question.has("item_count") and question.take("body_weight", "weight"):
        question.take("item_count", "latest")
        return [SearchEntries(kind="weight", period=period or Period())]
    if question.has("what") and question.take("habits") and period:
        return [SearchEntries(kind="habit", period=period)]
    if question.get_values("search") == ["notes"]:
        question.take("search", "workout")
        return [SearchEntries(has_note=True, period=period or Period())]
    order = question.take_first(ORDER_OPERATIONS) or "latest"
    return [SearchEntries(order=order, period=period or Period())] if question.has("log") else []


def build_sleep_times_query(question: Question) -> list[QuerySleepTimes]:
    is_sleep_time = question.has("clock_time") and question.get_values("metric") == ["sleep_hours"]
    question.take_if(is_sleep_time, "metric")
    if not (question.take("bedtime") or is_sleep_time) or question.has("how_many", "how_much"):
        return []
    question.take("clock_time", "time")
    period = take_period(question)
    is_usual = question.take("average") or (question.has("habitual") and not period)
    if is_usual or (period and not period.is_one_day):
        return [QuerySleepTimes(period=period)]
    day = (period and period.start) or question.context.today
    if question.take_value("day_part") == "night":
        day += ONE_DAY
    return [QuerySleepTimes(period=Period(start=day, end=day))]
