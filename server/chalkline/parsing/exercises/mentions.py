"""Finds exercise names in running text."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, replace
from functools import lru_cache

from chalkline.parsing.context import ParseContext
from chalkline.parsing.exercises.names import (
    MODIFIERS,
    TOKENIZER,
    Exercise,
    find_logged_name,
    match_exercise,
    match_variation,
)
from chalkline.parsing.exercises.words import ExerciseWord
from chalkline.parsing.text.phrases import compile_phrases
from chalkline.parsing.text.spans import remove_overlaps

NAME_GAP = re.compile(r"[ (),-]*|(?: (?:on|with|w/|using|the|a))+ ")
CONJUNCTION = re.compile(r" ?(?:and|n|&|\+) ?")


@dataclass(frozen=True)
class ExerciseMention:
    name: str
    start: int
    end: int


def find_exercise_mentions(text: str, context: ParseContext) -> list[ExerciseMention]:
    """Return the exercises named in normalized `text`, in order, under the user's own names."""
    common_mentions = [
        ExerciseMention(
            find_logged_name(exercise.name, context.exercise_names), words[0].start, words[-1].end
        )
        for words in group_adjacent_words(text, context)
        if (exercise := match_words(words))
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
    return replace(
        mention, name=next((aliases[key] for key in keys if key in aliases), mention.name)
    )


@lru_cache(maxsize=256)
def compile_own_names(names: frozenset[str]) -> re.Pattern[str]:
    return compile_phrases(names, suffix="s?")


def group_adjacent_words(text: str, context: ParseContext) -> Iterator[list[ExerciseWord]]:
    group: list[ExerciseWord] = []
    for word in TOKENIZER.split_words(text, context.food_words):
        if not word.tokens:
            continue
        if group and not continues_name(group[-1], word, text[group[-1].end : word.start]):
            yield group
            group = []
        group.append(word)
    if group:
        yield group


def continues_name(previous: ExerciseWord, word: ExerciseWord, gap: str) -> bool:
    if CONJUNCTION.fullmatch(gap):
        return previous.tokens == ("clean",) and word.tokens in (("jerk",), ("press",))
    if gap.strip() not in ("", "-") and not MODIFIERS.issuperset(word.tokens):
        return gap.strip() == "("
    return NAME_GAP.fullmatch(gap) is not None


def match_words(words: list[ExerciseWord]) -> Exercise | None:
    """Match `words`, first removing from either end any that are not part of the name."""
    # After a name, "bw" and "bar" are loads: "dips bw x 8", "bench bar x 10".
    if len(words) > 1 and words[-1].tokens == ("bodyweight",):
        words.pop()
    if exercise := match_exercise(list_tokens(words)):
        return exercise
    spans = [(start, end) for start in range(3) for end in range(len(words), len(words) - 3, -1)]
    for start, end in sorted(spans, key=lambda span: span[0] - span[1]):
        tokens = list_tokens(words[start:end]) if start < end else []
        base_tokens = [token for token in tokens if token not in MODIFIERS]
        if match_exercise(tokens) or match_exercise(base_tokens):
            words[:] = words[start:end]
            break
    return match_variation(list_tokens(words))


def list_tokens(words: list[ExerciseWord]) -> list[str]:
    return [token for word in words for token in word.tokens]
