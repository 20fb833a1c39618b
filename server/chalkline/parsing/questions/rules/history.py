"""Searches for meals, and for entries of any kind."""

from chalkline.parsing.commands.questions import Period, SearchEntries, SearchMeals
from chalkline.parsing.meals.words import stem_word
from chalkline.parsing.questions.calendar import ONE_DAY
from chalkline.parsing.questions.lexicon import list_food_stems
from chalkline.parsing.questions.qualifiers import take_period
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.subjects import NUTRIENT_KEYS

MEAL_TIMES_BY_DAY_PART = {
    "morning": "breakfast",
    "afternoon": "afternoon",
    "evening": "dinner",
    "night": "dinner",
}
MEAL_SELECTIONS = {kind: kind for kind in ("frequent", "latest", "first", "highest", "lowest")}


def build_meal_search(question: Question) -> list[SearchMeals]:
    nutrients = question.take_values("metric")
    food = _take_food(question)
    meal_time = question.take_value("meal_time")
    meal_time = meal_time or MEAL_TIMES_BY_DAY_PART.get(question.take_value("day_part"))
    is_about_meals = question.take("meal") or food or question.has("meal_time")
    is_about_food = question.take("eat") or nutrients
    is_listing = question.has("what", "when") and not nutrients and not question.has("day")
    if not (is_about_meals or (is_about_food and (meal_time or is_listing))):
        return []
    period = take_period(question)
    # "How much protein is in an egg?" is not about the logbook.
    is_general = food and nutrients and not (period or question.has("eat", "latest"))
    if is_general or not set(nutrients) <= set(NUTRIENT_KEYS):
        return []
    question.take("count", "frequency", "total", "days", "search", "day_part")
    search = {
        "food": food,
        "meal_time": meal_time,
        "selection": _take_selection(question, has_nutrients=bool(nutrients)),
        "nutrients": nutrients,
        "period": period or _get_default_period(question),
    }
    return [SearchMeals.model_validate(search)]


def _take_food(question: Question) -> str | None:
    if question.has("conjunction") and len(question.get_values("food")) > 2:
        return None
    words = question.take_values("food")
    unknown_words = question.get_values("unknown")
    is_food_word = [stem_word(word) in list_food_stems() for word in unknown_words]
    if question.has("eat", "food") and all(is_food_word):
        words += question.take_values("unknown")
    return " ".join(words) or None


def _take_selection(question: Question, *, has_nutrients: bool) -> str:
    is_usual = question.take("average")
    asks_for_name = question.has("what") and not has_nutrients and not question.has("food")
    if asks_for_name and (is_usual or (question.has("eat") and question.take("highest"))):
        return "frequent"
    return question.take_first(MEAL_SELECTIONS) or "all"


def _get_default_period(question: Question) -> Period:
    is_about_history = question.has("food", "average", "how_many", "frequency", *MEAL_SELECTIONS)
    is_about_today = question.has("metric") and not question.has("average", *MEAL_SELECTIONS)
    return (
        Period(start=question.context.today) if is_about_today or not is_about_history else Period()
    )


def build_entry_search(question: Question) -> list[SearchEntries]:
    period = take_period(question)
    if question.take("bedtime"):
        return _build_sleep_search(question, period)
    if text := question.take_value("search_text"):
        question.take("search", "workout", "latest", "count", "meal")
        return [SearchEntries(text=text, period=period or Period())]
    if question.has("what") and question.take("habits") and period:
        return [SearchEntries(kind="habit", period=period)]
    return [SearchEntries(period=period or Period())] if question.has("log") else []


def _build_sleep_search(question: Question, period: Period | None) -> list[SearchEntries]:
    question.take("clock_time")
    day = period.start if period else question.context.today
    if day is None or (period and period.end != day):
        return []
    if question.take_value("day_part") == "night":
        day += ONE_DAY
    return [SearchEntries(kind="sleep", period=Period(start=day, end=day))]
