"""Decides what stated calories cover: a food, a line, a meal or the whole day."""

import math
from dataclasses import replace
from itertools import accumulate, groupby, pairwise, takewhile

from chalkline.parsing.meals.lexicon import Token
from chalkline.parsing.meals.names import FoodName
from chalkline.parsing.meals.phrases import Phrase
from chalkline.parsing.meals.sections import Section
from chalkline.parsing.meals.segments import Segment

SUM_TOLERANCE = 0.02
MIN_MEAL_KCAL = 250
MAX_RECIPE_LENGTH = 30
MIN_STATED_LINE_COUNT = 2
MIN_STATED_PHRASE_COUNT = 3


def list_stated(phrases: list[Phrase]) -> list[Phrase]:
    return [phrase for phrase in phrases if "kcal" in phrase.figures]


def apply_line_figures(section: Section, segments: list[Segment]) -> None:
    """Make one food of "toast with jam: 210 kcal" and of "210 kcal - toast, jam"."""
    phrases = section.phrases
    stated_phrases = list_stated(phrases)
    if not phrases or (section.meal_type and section.totals):
        return
    detached_count = sum(segment.has_detached_figures for segment in segments)
    if detached_count == 1 and stated_phrases[-1:] == phrases[-1:] and len(phrases) > 1:
        *item_kcal, line_kcal = (phrase.figures["kcal"] for phrase in stated_phrases)
        if line_kcal > sum(item_kcal) and len(stated_phrases) < len(phrases):
            section.phrases = [join_phrases(phrases, phrases[-1].figures)]
    elif stated_phrases == phrases[:1] and is_meal_sized(phrases[0]):
        section.phrases = [join_phrases(phrases, phrases[0].figures)]
    elif "kcal" in section.totals and not section.meal_type:
        section.phrases, section.totals = [join_phrases(phrases, section.totals)], {}


def is_meal_sized(phrase: Phrase) -> bool:
    """Return whether the figure that opens "600 kcal of fish and rice" is too large for a pack."""
    is_opening = phrase.has_leading_figures and not phrase.amounts
    return is_opening and phrase.figures["kcal"] >= MIN_MEAL_KCAL


def join_phrases(phrases: list[Phrase], figures: dict[str, float]) -> Phrase:
    first, *others = phrases
    if not others:
        return replace(first, figures=figures)
    tokens = list(first.name.tokens)
    for phrase in others:
        link = "with" if phrase.separator in ("WITH", "MADE_OF") else "and"
        tokens += [Token(link.upper(), link, link), *phrase.name.tokens]
    return Phrase(FoodName(tokens), figures=figures, line_index=first.line_index)


def split_lines(phrases: list[Phrase]) -> list[list[Phrase]]:
    return [list(line) for _, line in groupby(phrases, key=lambda phrase: phrase.line_index)]


def share_figures(meals: list[Section]) -> None:
    """Let each figure cover the phrases since the previous one: "eggs and toast 350 kcal"."""
    lines = [line for meal in meals for line in split_lines(meal.phrases)]
    # A writer who gives this many figures leaves no food out of them.
    is_complete = (
        len(list_stated([line[-1] for line in lines])) >= MIN_STATED_LINE_COUNT
        or sum(len(list_stated(line)) for line in lines) >= MIN_STATED_PHRASE_COUNT
    )
    for meal in meals:
        runs = [run for line in split_lines(meal.phrases) for run in split_after_figures(line)]
        meal.phrases = []
        for run in runs:
            last = run[-1]
            last.shared_count = 0 if last.has_leading_figures else len(run) - 1
            is_covered = is_complete and last.shared_count and "kcal" in last.figures
            meal.phrases += [join_phrases(run, last.figures)] if is_covered else run


def split_after_figures(line: list[Phrase]) -> list[list[Phrase]]:
    ends = [index for index, phrase in enumerate(line[:-1], start=1) if phrase.figures]
    return [line[start:end] for start, end in pairwise([0, *ends, len(line)])]


def drop_subtotals(phrases: list[Phrase]) -> list[Phrase]:
    """Drop a dish whose calories are the sum of the measured ingredients listed below it."""

    def is_subtotal(index: int, title: Phrase) -> bool:
        following = phrases[index + 1 : index + MAX_RECIPE_LENGTH]
        if "kcal" not in title.figures or title.is_measured or not following:
            return False
        parts = takewhile(lambda phrase: "kcal" in phrase.figures, following)
        sums = list(accumulate(phrase.figures["kcal"] for phrase in parts))[1:]
        return following[0].is_measured and any(
            math.isclose(value, title.figures["kcal"], abs_tol=1) for value in sums
        )

    return [phrase for index, phrase in enumerate(phrases) if not is_subtotal(index, phrase)]


def sum_stated_kcal(meal: Section) -> float:
    return meal.stated_kcal or sum(phrase.figures["kcal"] for phrase in list_stated(meal.phrases))


def is_day_total(meals: list[Section], line: Section) -> bool:
    """Return whether a `line` with only totals covers more than the last of `meals`."""
    totals = line.totals
    *earlier_meals, meal = meals
    earlier_meals = [earlier for earlier in earlier_meals if not earlier.is_empty]
    if not earlier_meals or line.meal_type or "kcal" not in totals:
        return False
    if line.is_daily or meal.is_empty:
        return line.is_daily
    if sum_stated_kcal(meal) and totals["kcal"] == sum(map(sum_stated_kcal, meals)):
        return True
    is_meal_sum = math.isclose(sum_stated_kcal(meal), totals["kcal"], rel_tol=SUM_TOLERANCE)
    if is_meal_sum or meal.stated_kcal is not None:
        return not is_meal_sum
    # A writer who totals each meal has done so for the earlier ones.
    return not any("kcal" in earlier.totals and earlier.is_closed for earlier in earlier_meals)


def apply_day_total(meals: list[Section], totals: dict[str, float]) -> list[Section]:
    """Replace the meals that have no stated calories with one that has the rest of `totals`."""
    stated_meals = [meal for meal in meals if meal.stated_kcal is not None]
    other_meals = [meal for meal in meals if meal.stated_kcal is None and meal.phrases]
    remaining_kcal = totals["kcal"] - sum(meal.stated_kcal or 0 for meal in stated_meals)
    if not other_meals or remaining_kcal <= 0:
        return meals
    remainder = Section(
        meal_type=other_meals[0].meal_type if len(other_meals) == 1 else None,
        phrases=[phrase for meal in other_meals for phrase in meal.phrases],
        totals={"kcal": remaining_kcal} if stated_meals else totals,
    )
    return [*stated_meals, remainder]
