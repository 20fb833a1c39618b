"""Phrases about the last entry: "another set", "actually it was 102.5", "delete that"."""

import re
from datetime import timedelta
from typing import Any

from chalkline.core.entry_types import EntryKind
from chalkline.parsing.cardio.figures import parse_figures
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.follow_ups import (
    MAX_REPEATED_SETS,
    CorrectEntry,
    DeleteEntry,
    RepeatSet,
    UndoChange,
)
from chalkline.parsing.commands.meals import CorrectMeal, Nutrients
from chalkline.parsing.context import ParseContext
from chalkline.parsing.exercises.mentions import find_exercise_mentions
from chalkline.parsing.meals import is_food_text, parse_meal_correction
from chalkline.parsing.strength.groups import build_groups
from chalkline.parsing.strength.roles import ExerciseTraits
from chalkline.parsing.strength.terms import Chain, Rpe, parse_terms
from chalkline.parsing.temporal.dates import find_date
from chalkline.parsing.text.normalize import normalize_text
from chalkline.parsing.text.numbers import find_numbers, has_digit, parse_number
from chalkline.parsing.text.phrases import remove_span
from chalkline.parsing.text.words import has_only_words, list_words
from chalkline.parsing.vocabulary import read_words

Fields = dict[str, Any]

FOLLOW_UP_WORDS = read_words("follow_up_words.txt")
DELETE_CUE = re.compile(
    r"\b(?:delete|remove|undo|scratch|scrap|erase|get rid of|cancel(?= that))\b"
)
MORE_SETS = r"(?P<count>\d+) more(?: sets?)?(?! reps?)"
ANOTHER_SET = r"another(?: (?P<other_count>\d+) sets| 1\b| set)?"
REPEAT_CUE = re.compile(
    rf"\b(?:{MORE_SETS}|{ANOTHER_SET}|same|again|ditto|repeat(?= that| it|$))\b"
)
INTERJECTION = r"actually|sorry|oops|whoops|wait|correction|typo|meant?|^no"
INSTRUCTION = r"(?:make|change|correct|fix|move) (?:that|it|the)"
EXPECTATION = r"should(?: be| have been|'ve been| say)"
RESTATEMENT = r"(?:it|that|those|they|set) (?:was|were)"
CORRECTION_CUE = re.compile(rf"\b(?:{INTERJECTION}|{INSTRUCTION}|{EXPECTATION}|{RESTATEMENT})\b")
REJECTED_PART = re.compile(r"\b(?:not|instead of) ([^,]+?)(?=,| but | it was|$)")
# After a note with both sets and a meal, these are not amounts of food.
LIFT_FIGURE = re.compile(r"\d\d(?:\.\d+)?(?: ?(?:kg|lb)s?)?$|\b(?:reps?|sets?)\b")
ENERGY = r"\d+ ?(?:k?cals?|calories)\b"
HEDGE = r"about|around|roughly|approx\w*|probably|maybe|like|total|in|all|so|that'?s|i think|or|ish"
BARE_ENERGY = re.compile(rf"(?:(?:{HEDGE})\W+|~ ?)*{ENERGY}(?:\W+(?:{HEDGE}))*")
LAST_SET = re.compile(r"\b(?:last|that|final) set\b")
LAST_ONE = re.compile(r"\b(?:last|final) 1(?= was)")  # "last one was", after normalization
WEIGHT_UNIT = re.compile(r"(?<![a-z])(?:(kgs?|kilos?)|lbs?|pounds?)\b")
KINDS: dict[str, EntryKind] = {
    "set": "workout",
    "exercise": "workout",
    "meal": "meal",
    "food": "meal",
    "weight": "weight",
    "weigh": "weight",
    "sleep": "sleep",
    "nap": "sleep",
    "habit": "habit",
}
MEAL_TOTAL_TIMEOUT = timedelta(minutes=20)
MAX_LENGTH = 120


def parse_follow_up(text: str, context: ParseContext) -> list[Command]:
    if len(text) > MAX_LENGTH:
        return []
    text = LAST_ONE.sub("last set", text.rstrip(".! "))
    if deletion := parse_deletion(text, context):
        return [deletion]
    is_about_lift = context.last_exercise is not None and LIFT_FIGURE.search(text) is not None
    is_about_meal = context.last_entry_kind == "meal" and not is_about_lift
    if is_about_meal and states_total_of_last_meal(text, context):
        return [CorrectMeal(stated=Nutrients(kcal=find_numbers(text)[0]))]
    if is_about_meal and (commands := parse_meal_correction(text, context)):
        return list(commands)
    command = parse_repeat(text, context) or parse_correction(text, context)
    return [command] if command else []


def states_total_of_last_meal(text: str, context: ParseContext) -> bool:
    """Return whether `text` is bare calories, sent right after foods that had no such figure."""
    if context.last_entry_age > MEAL_TOTAL_TIMEOUT or not BARE_ENERGY.fullmatch(text):
        return False
    previous_text = normalize_text(next(iter(context.list_previous_texts()), ""))
    return is_food_text(previous_text, context) and not re.search(ENERGY, previous_text)


def parse_deletion(text: str, context: ParseContext) -> Command | None:
    if not DELETE_CUE.search(text):
        return None
    exercise, rest = extract_exercise(DELETE_CUE.sub("", text), context)
    if has_digit(rest.replace("last 1", "")) or not has_only_words(
        rest, FOLLOW_UP_WORDS | KINDS.keys()
    ):
        return None
    words = list_words(rest)
    kind = next((KINDS[word] for word in words if word in KINDS), None)
    if "undo" in text and not kind and not exercise:
        return UndoChange()
    return DeleteEntry(kind=kind, target_exercise=exercise, is_last_set_only="set" in words)


def parse_repeat(text: str, context: ParseContext) -> Command | None:
    cue = REPEAT_CUE.search(text)
    is_about_sets = context.last_entry_kind in (None, "workout") or "set" in text
    if not cue or not is_about_sets or text.endswith("?"):
        return None
    exercise, rest = extract_exercise(remove_span(text, *cue.span()), context)
    if not has_only_words(rest, FOLLOW_UP_WORDS):
        return None
    fields = read_figures(rest, context)
    # "bench 100x5 again" and "another 20 push-ups" are notes of their own.
    if exercise and ("set" not in cue[0] or {"load", "reps"} <= fields.keys()):
        return None
    set_count = int(cue["count"] or cue["other_count"] or fields.get("set_count", 1))
    if not 1 <= set_count <= MAX_REPEATED_SETS:
        return None
    return RepeatSet(**fields | {"set_count": set_count, "target_exercise": exercise})


def parse_correction(text: str, context: ParseContext) -> Command | None:
    rejected = REJECTED_PART.search(text)
    if context.last_entry_kind is None or text.endswith("?"):
        return None
    if not rejected and not CORRECTION_CUE.search(text):
        return None
    exercise, rest = extract_exercise(REJECTED_PART.sub("", text), context)
    date_match = find_date(rest, context.today)
    rest = remove_span(rest, date_match.start, date_match.end) if date_match else rest
    if not has_only_words(rest, FOLLOW_UP_WORDS):
        return None
    fields = read_session_figures(rest) or read_figures(rest, context)
    if exercise and fields and not re.search(r"\b(?:was|were|meant?|make|change|should)\b", rest):
        return None
    if exercise:
        is_new_name = not fields or re.search(r"\b(?:it|that|those) (?:was|were)|meant", text)
        fields["exercise" if is_new_name and not date_match else "target_exercise"] = exercise
    if date_match:
        fields["local_date"] = date_match.value
    if not fields:
        return None
    return CorrectEntry(
        **fields,
        replaced_value=next(iter(find_numbers(rejected[1])), None) if rejected else None,
        is_last_set_only=LAST_SET.search(text) is not None,
    )


def extract_exercise(text: str, context: ParseContext) -> tuple[str | None, str]:
    """Return the first exercise in `text`, and `text` without it."""
    for mention in find_exercise_mentions(text, context):
        return mention.name, remove_span(text, mention.start, mention.end)
    return None, text


def read_session_figures(text: str) -> Fields:
    names = {"duration": "duration_sec", "distance": "distance_m"}
    figures = parse_figures(text)
    return {names[figure.kind]: round(figure.value) for figure in figures if figure.kind in names}


def read_figures(text: str, context: ParseContext) -> Fields:
    terms = parse_terms(re.sub(r"\bto\b", "", text), context.units)
    chains = [term for term in terms if isinstance(term, Chain)]
    rpe = next((term for term in terms if isinstance(term, Rpe)), None)
    fields: Fields = {"rpe": rpe.values[0]} if rpe else {}
    if unit := WEIGHT_UNIT.search(text):
        fields["unit"] = "kg" if unit[1] else "lb"
    if len(chains) == 1 and chains[0].is_bare:
        decimal = re.search(r"\d+,\d+", text)
        value = parse_number(decimal[0]) if decimal else chains[0].amounts[0].values[0]
        return fields | ({"reps": round(value)} if "reps" in text else {"value": value})
    for group in build_groups(terms, ExerciseTraits())[:1]:
        values = {role: amount.values[0] for role, amount in group.roles.items()}
        if "load" in values:
            fields["load"] = values["load"]
        if "reps" in values:
            fields["reps"] = round(values["reps"])
        if 1 <= values.get("sets", 0) <= MAX_REPEATED_SETS:
            fields["set_count"] = round(values["sets"])
        if group.rpe:
            fields["rpe"] = group.rpe[0]
    return fields
