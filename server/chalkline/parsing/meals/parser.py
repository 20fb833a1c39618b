"""Reads the lines of a note into meals."""

from dataclasses import dataclass, field
from datetime import date

from chalkline.parsing.commands.meals import LogMeal
from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals import totals
from chalkline.parsing.meals.columns import label_number_column
from chalkline.parsing.meals.dishes import combine_course, drop_labels, split_courses
from chalkline.parsing.meals.doubts import find_meal_doubt
from chalkline.parsing.meals.evidence import reports_food
from chalkline.parsing.meals.fillings import join_fillings, read_shells
from chalkline.parsing.meals.items import build_food_phrase
from chalkline.parsing.meals.lexicon import has_kind
from chalkline.parsing.meals.lines import read_sections, read_segments
from chalkline.parsing.meals.mentions import merge_mentions
from chalkline.parsing.meals.phrases import Phrase
from chalkline.parsing.meals.recipes import link_recipes
from chalkline.parsing.meals.sections import Section
from chalkline.parsing.meals.segments import split_segments
from chalkline.parsing.meals.senses import choose_senses, is_british
from chalkline.parsing.meals.tokens import tokenize_line
from chalkline.parsing.meals.toppings import reduce_toppings, share_measures
from chalkline.parsing.result import ParseResult

MACRO_COUNT = 3


@dataclass
class Diary:
    """The meals of a note, as its lines are read."""

    meals: list[Section] = field(default_factory=list)
    day_totals: dict[str, float] = field(default_factory=dict)
    unparsed: list[str] = field(default_factory=list)

    def add_section(self, section: Section, *, is_prose: bool) -> None:
        self.unparsed += section.unparsed
        meal = self.meals[-1] if self.meals else None
        # Prose and totals name the meal again, and a list with the same heading is another meal.
        is_restated = is_prose or bool(
            section.totals and not section.phrases and meal and not meal.totals
        )
        is_new_meal = not meal or section.meal_type not in (None, is_restated and meal.meal_type)
        earlier_phrases = meal.phrases if meal and not is_new_meal else []
        section.phrases = merge_mentions(earlier_phrases, section.phrases, is_prose=is_prose)
        if meal and section.meal_type and self.meals == [meal] and is_opening_total(meal):
            self.day_totals = self.meals.pop().totals
        if not meal or is_new_meal or (meal.is_closed and section.phrases):
            self.meals.append(section)
        elif section.phrases:
            meal.phrases += section.phrases
            meal.totals |= section.totals
            meal.doubt = meal.doubt or section.doubt
        elif (not section.meal_type and totals.is_day_total(self.meals, section.totals)) or (
            self.day_totals and meal.is_closed
        ):
            self.day_totals |= section.totals
            meal.is_closed = True
        elif section.totals:
            meal.totals = section.totals | meal.totals
            meal.is_closed = bool(meal.phrases)


def is_opening_total(section: Section) -> bool:
    return "kcal" in section.totals and not (section.meal_type or section.phrases)


def is_food_text(text: str, context: ParseContext) -> bool:
    """Return whether normalized `text` names a food, a meal heading or nutrient figures."""
    return reports_food(read_segments(text, context), context.food_words, is_listed=False)


def parse_meals(text: str, local_date: date | None, context: ParseContext) -> ParseResult:
    """Return a `LogMeal` for each meal in normalized `text`, and the lines that report no food."""
    lines = text.split("\n")
    diary = read_diary(lines, context)
    meals = [meal for meal in diary.meals if not meal.is_empty]
    title_line_indexes = {index for index, line in enumerate(lines) if line.endswith(":")}
    has_british_senses = bool(meals) and is_british(text, context.units)
    for meal in meals:
        for line in totals.split_lines(meal.phrases):
            choose_senses(line, is_british=has_british_senses)
        meal.phrases = combine_phrases(meal.phrases, title_line_indexes)
    totals.share_figures(meals)
    if "kcal" in diary.day_totals:
        meals = totals.apply_day_total(meals, diary.day_totals)
    result = ParseResult(unparsed=diary.unparsed)
    for meal in meals:
        if meal.phrases or "kcal" in meal.totals or len(meal.totals) == MACRO_COUNT:
            result.commands.append(build_command(meal, local_date))
        elif meal.totals:
            result.unparsed.append(text)  # "protein 150g" gives no calories to log.
    return result


def read_diary(lines: list[str], context: ParseContext) -> Diary:
    diary = Diary()
    token_lines = [tokenize_line(line, context.food_names, context.food_words) for line in lines]
    for index, tokens in enumerate(label_number_column(token_lines, context.units)):
        segments = split_segments(tokens)
        if not reports_food(segments, context.food_words, is_listed=bool(diary.meals)):
            diary.unparsed += [lines[index]] if segments and not lines[index].endswith(":") else []
            continue
        for section in read_sections(segments, context):
            for phrase in section.phrases:
                phrase.line_index = index
            if section.phrases and section.phrases[0].separator not in ("WITH", "MADE_OF"):
                section.phrases[0].separator = "STOP"
            diary.add_section(section, is_prose=has_kind(tokens, "SUBJECT", "COPULA"))
    return diary


def combine_phrases(phrases: list[Phrase], title_line_indexes: set[int]) -> list[Phrase]:
    phrases = join_fillings(totals.drop_subtotals(phrases))
    share_measures(phrases)
    phrases = link_recipes(phrases, title_line_indexes)
    read_shells(phrases)
    for course in split_courses(phrases):
        reduce_toppings(course)
    courses = split_courses(drop_labels(phrases))
    return [phrase for main, *additions in courses for phrase in combine_course(main, additions)]


def build_command(meal: Section, local_date: date | None) -> LogMeal:
    return LogMeal.model_validate(
        {
            "local_date": local_date,
            "meal_type": meal.meal_type,
            "items": [build_food_phrase(phrase) for phrase in meal.phrases],
            "stated": meal.totals or None,
            "doubt": find_meal_doubt(meal),
        }
    )
