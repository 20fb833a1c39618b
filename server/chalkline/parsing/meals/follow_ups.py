"""Sentences that refer to an earlier meal: repeats and corrections."""

import re
from collections.abc import Sequence

from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.meals import CorrectMeal, RepeatMeal
from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals.items import build_food_phrase
from chalkline.parsing.meals.lexicon import AMOUNT_KINDS
from chalkline.parsing.meals.lines import read_segments
from chalkline.parsing.meals.phrases import Phrase, parse_phrases
from chalkline.parsing.meals.vocabulary import MEAL_TYPES
from chalkline.parsing.meals.words import split_words
from chalkline.parsing.temporal.dates import find_dates
from chalkline.parsing.text.phrases import remove_span

USUAL_WORDS = frozenset(split_words("usual regular normal standard typical always"))
REPEAT_WORDS = frozenset(split_words("same repeat again copy leftover"))
REPEAT_FILLERS = frozenset(
    split_words(
        "i had ate have having log just my the as for from s of was thing what today please"
    )
)
QUESTION = re.compile(r"^(?:what|was)\b|\?$")
CORRECTION_CUE = re.compile(
    r"(?:(?:actually|no|nope|sorry|oops|wait|correction)\b\W*)+"
    r"(?:(?:it|that|they) (?:was|were)|i (?:only )?(?:had|ate|meant)|make (?:it|that))?"
    r"|(?:it|that|they) (?:was|were)|make (?:it|that)|change (?:it|that) to"
    r"|i meant|i only (?:had|ate)"
)
REMOVAL_CUE = re.compile(
    r"\b(?:not|no|without|instead of|remove|delete|take (?:off|out)|(?:i )?didn'?t (?:have|eat))\b"
)
REMOVAL_COMMAND = re.compile(r"(?:remove|delete|take (?:off|out)) the ")


def parse_meal_repeat(text: str, context: ParseContext) -> Sequence[Command]:
    """Read "same lunch as yesterday" and "my usual breakfast"."""
    if QUESTION.search(text):
        return []
    text = re.sub(r"\blast night'?s?\b", "yesterday", text)
    dates = find_dates(text, context.today)
    for match in reversed(dates):
        text = remove_span(text, match.start, match.end)
    words = set(split_words(text)) - REPEAT_FILLERS
    cue_words = words & (USUAL_WORDS | REPEAT_WORDS)
    meal_words = list(words - cue_words)
    if not cue_words or len(meal_words) != 1 or meal_words[0] not in (*MEAL_TYPES, "meal"):
        return []
    past_date = next((match.value for match in dates if match.value != context.today), None)
    date_field = "local_date" if cue_words & USUAL_WORDS else "source_date"
    fields = {"meal_type": MEAL_TYPES.get(meal_words[0]), date_field: past_date}
    return [RepeatMeal.model_validate(fields)]


def parse_meal_correction(text: str, context: ParseContext) -> Sequence[Command]:
    """Read "actually it was 3 eggs", "make that 200g", "it was tofu, not chicken"."""
    cue = CORRECTION_CUE.match(text)
    # A bare "no" negates what follows, as in "no sugar today".
    if not REMOVAL_COMMAND.match(text) and (not cue or cue[0] == "no "):
        return []
    added_text, *removed_texts = REMOVAL_CUE.split(text[cue.end() if cue else 0 :])
    for index, removed_text in enumerate(removed_texts):
        removed_texts[index], _, remainder = removed_text.partition(",")
        added_text += f",{remainder}"
    added = read_phrases(added_text, context)
    removed = [phrase for part in removed_texts for phrase in read_phrases(part, context)]
    totals = next((phrase.figures for phrase in added if not phrase.name.tokens), None)
    command = CorrectMeal.model_validate(
        {
            "items": [
                build_food_phrase(phrase)
                for phrase in added
                if phrase.name.tokens or not phrase.figures
            ],
            "removed_names": [phrase.name.text for phrase in removed if phrase.name.tokens],
            "stated": totals or None,
        }
    )
    return [] if command == CorrectMeal() else [command]


def read_phrases(text: str, context: ParseContext) -> list[Phrase]:
    return [
        phrase
        for segment in read_segments(text, context)
        if segment.has("FOOD", *AMOUNT_KINDS) and not segment.has("PLAIN", "REMARK", "MEAL")
        for phrase in parse_phrases(segment)
        if phrase.amount.count != 0
    ]
