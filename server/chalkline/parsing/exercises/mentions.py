"""Finds exercise names in running text."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, replace
from functools import lru_cache
from itertools import combinations

from chalkline.parsing.context import ParseContext
from chalkline.parsing.exercises.names import (
    EQUIPMENT_WORDS,
    MODIFIERS,
    TOKENIZER,
    Exercise,
    find_logged_name,
    match_exercise,
    match_variation,
)
from chalkline.parsing.exercises.vocabulary import (
    BODY_PARTS,
    MOVEMENTS,
    NAME_WORDS,
    QUALIFIERS,
    VARIATIONS,
)
from chalkline.parsing.exercises.words import ExerciseWord, singularize_word
from chalkline.parsing.text.phrases import compile_phrases
from chalkline.parsing.text.spans import remove_overlaps
from chalkline.parsing.text.spelling import COMMON_WORDS

NAME_GAP = re.compile(r"[ (),_-]*|(?: (?:on|with|w/|using|the|a))+ ")
INNER_LOAD = re.compile(r" [\d.]+ ?(?:kg|lb)s? ")  # "seated 14kg db curl"
SHORT_DEADLIFT = re.compile(r"dead:? [\d.]+ ?(?:x|kg|lb)")  # Elsewhere, "dead" is an adjective.
CONJUNCTION = re.compile(r" ?(?:and|n|&|\+) ?")
REDUNDANT_WORDS = QUALIFIERS | BODY_PARTS
DESCRIBING_WORDS = MODIFIERS | VARIATIONS | REDUNDANT_WORDS
# Side by side, these are a list and not one name: "squat bench deadlift".
POWERLIFTS = frozenset({"squat", "bench", "deadlift"})
# Alone, each has a usual meaning, which any word before it replaces: "swiss bar press".
GENERIC_NAMES = ({"press"}, {"extension"}, {"bridge"})
SIDES = ("arm", "leg", "side")
MAX_NAME_WORDS = 9


@dataclass(frozen=True)
class ExerciseMention:
    name: str
    start: int
    end: int


def find_exercise_mentions(text: str, context: ParseContext) -> list[ExerciseMention]:
    """Return the exercises named in normalized `text`, in order, under the user's own names."""
    common_mentions = [
        replace(mention, name=find_logged_name(mention.name, context.exercise_names))
        for words in group_adjacent_words(text, context)
        if (mention := match_words(words, text))
    ]
    own_pattern = compile_own_names(context.exercise_names.union(context.exercise_aliases))
    own_mentions = [
        ExerciseMention(match[1], *match.span()) for match in own_pattern.finditer(text)
    ]
    mentions = remove_overlaps(common_mentions + own_mentions)
    return [apply_alias(mention, text, context.exercise_aliases) for mention in mentions]


def apply_alias(mention: ExerciseMention, text: str, aliases: Mapping[str, str]) -> ExerciseMention:
    phrase = text[mention.start : mention.end]
    keys = (phrase, phrase.removesuffix("s"), f"{phrase}s", mention.name)
    name = next((aliases[key] for key in keys if key in aliases), mention.name)
    return replace(mention, name=name)


@lru_cache(maxsize=256)
def compile_own_names(names: frozenset[str]) -> re.Pattern[str]:
    return compile_phrases(names, suffix="s?")


def group_adjacent_words(text: str, context: ParseContext) -> Iterator[list[ExerciseWord]]:
    group: list[ExerciseWord] = []
    for word in TOKENIZER.split_words(text, context.food_words):
        if text.endswith(("each ", "per "), 0, word.start) and text[word.start : word.end] in SIDES:
            continue
        if not word.tokens:
            singular = singularize_word(text[word.start : word.end])
            if singular not in NAME_WORDS:
                continue
            word = replace(word, tokens=(singular,))
        gap = text[group[-1].end : word.start] if group else ""
        if group and (len(group) == MAX_NAME_WORDS or not continues_name(group[-1], word, gap)):
            yield group
            group = []
        group.append(word)
    if group:
        yield group


def continues_name(previous: ExerciseWord, word: ExerciseWord, gap: str) -> bool:
    if CONJUNCTION.fullmatch(gap):
        return previous.tokens == ("clean",) and word.tokens in (("jerk",), ("press",))
    if INNER_LOAD.fullmatch(gap):
        return MODIFIERS.issuperset(previous.tokens) and previous.tokens[0] not in EQUIPMENT_WORDS
    if word.tokens == ("degree",):
        return gap.strip(" -(").isdigit()
    if previous.tokens == ("degree",):
        return not gap.strip(" )")
    if gap.strip() not in ("", "-", "_") and not MODIFIERS.issuperset(word.tokens):
        return gap.strip() == "("
    return NAME_GAP.fullmatch(gap) is not None


def match_words(words: list[ExerciseWord], text: str) -> ExerciseMention | None:
    """Return the name within `words`: a known exercise, and the words that describe it."""
    # After a name, "bw" is a load: "dips bw x 8".
    if len(words) > 1 and words[-1].tokens == ("bodyweight",):
        words = words[:-1]
    if SHORT_DEADLIFT.match(text, words[0].start):
        words = [replace(words[0], tokens=("deadlift",))]
    if exercise := match_exercise(list_tokens(words)):
        return ExerciseMention(exercise.name, words[0].start, words[-1].end)
    spans = [span for span in combinations(range(len(words) + 1), 2) if is_name(words, *span)]
    if not spans:
        return None
    start, end = max(spans, key=lambda span: rank_span(text, words, *span))
    name_words = words[start:end]
    exercise = match_variation(list_tokens(name_words))
    if exercise and exercise.load_type != "cardio":
        leading_words = list_leading_words(words[: start + 1], exercise, text)
        tokens = [token for token in list_tokens(leading_words) if token not in REDUNDANT_WORDS]
        trailing_words = list_head_noun(words[end - 1 : end + 1], text)
        is_generic = set(list_tokens(name_words)) - MODIFIERS in GENERIC_NAMES
        exercise = match_variation([*tokens, *list_tokens(name_words)])
        name_words = leading_words + name_words + trailing_words
        if trailing_words or (is_generic and leading_words):
            name = " ".join(list_tokens(name_words))
            return ExerciseMention(name, name_words[0].start, name_words[-1].end)
    span = name_words[0].start, name_words[-1].end
    return ExerciseMention(exercise.name, *span) if exercise else None


def is_name(words: list[ExerciseWord], start: int, end: int) -> bool:
    tokens = list_tokens(words[start:end])
    base_tokens = [token for token in tokens if token not in MODIFIERS]
    return bool(match_exercise(tokens) or match_exercise(base_tokens))


def rank_span(text: str, words: list[ExerciseWord], start: int, end: int) -> tuple[int, ...]:
    """Prefer the span with the last head noun that is not in an aside, and then the longest."""
    head_indexes = [index for index in range(start, end) if words[index].tokens[-1] in MOVEMENTS]
    is_aside = "(" in text[words[0].start : words[start].start]
    is_adjective = words[start].tokens == ("clean",) and end - start == 1
    is_before_bar = list_tokens(words[end : end + 1]) == ["bar"] and end + 1 < len(words)
    is_main = not (is_aside or is_adjective or is_before_bar)
    return is_main, max(head_indexes, default=-1), end - start


def list_leading_words(
    words: list[ExerciseWord], exercise: Exercise, text: str
) -> list[ExerciseWord]:
    """Return the words that describe `exercise`, whose name starts at the last of `words`."""
    start = len(words) - 1
    while start and describes_exercise(words[start - 1].tokens, exercise):
        if " - " in text[words[start - 1].end : words[start].start]:
            break
        start -= 1
    # The number of "45 degree" is outside the name, and must keep its unit.
    return words[start + 1 : -1] if words[start].tokens == ("degree",) else words[start:-1]


def list_head_noun(words: list[ExerciseWord], text: str) -> list[ExerciseWord]:
    """Return the "bounds" of "lateral bounds", which makes a short name a mere adjective."""
    match words:
        case [last, noun] if text[last.end : noun.start] == " " and noun.tokens[0] in MOVEMENTS:
            is_verb = text[noun.start : noun.end] in COMMON_WORDS
            return [] if is_verb or last.tokens[-1] not in DESCRIBING_WORDS else [noun]
    return []


def describes_exercise(tokens: tuple[str, ...], exercise: Exercise) -> bool:
    is_list = tokens[0] in POWERLIFTS and not POWERLIFTS.isdisjoint(exercise.name.split())
    return tokens[0] in DESCRIBING_WORDS and not is_list


def list_tokens(words: list[ExerciseWord]) -> list[str]:
    return [token for word in words for token in word.tokens]
