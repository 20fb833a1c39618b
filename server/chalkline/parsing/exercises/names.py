"""The common exercises, and the resolution of any spelling to a canonical name."""

import re
from collections.abc import Hashable, Sequence
from dataclasses import dataclass, replace
from functools import lru_cache
from typing import Literal, cast, get_args

from chalkline.parsing.exercises.words import ExerciseTokenizer
from chalkline.parsing.vocabulary import read_rows, read_words, split_cell

LoadType = Literal["external", "bodyweight", "assisted", "timed", "cardio"]
Equipment = Literal[
    "barbell", "dumbbell", "kettlebell", "machine", "cable", "band", "bar", "bodyweight", "other"
]


@dataclass(frozen=True)
class Exercise:
    """A common exercise. `muscles` starts with the primary one; `bar` is a pull-up or dip bar."""

    name: str
    aliases: tuple[str, ...]
    load_type: LoadType
    equipment: Equipment
    muscles: tuple[str, ...]
    is_compound: bool


EXERCISES = tuple(
    Exercise(
        name=row["name"],
        aliases=split_cell(row["aliases"]),
        load_type=cast(LoadType, row["load_type"]),
        equipment=cast(Equipment, row["equipment"]),
        muscles=split_cell(row["muscles"]),
        is_compound=row["mechanic"] == "compound",
    )
    for row in read_rows("exercises.csv")
)
EXERCISES_BY_PHRASE = {
    phrase: exercise for exercise in EXERCISES for phrase in (exercise.name, *exercise.aliases)
}
MODIFIERS = read_words("exercise_modifiers.txt")
TOKENIZER = ExerciseTokenizer([*EXERCISES_BY_PHRASE, *MODIFIERS])
EQUIPMENT_WORDS = MODIFIERS.intersection(get_args(Equipment))
IGNORED_WORDS = frozenset({"and", "the", "weighted"})
# Numbers and non-Latin letters, which the tokenizer drops: "plank 1:00" is not "plank".
UNTOKENIZED_TEXT = re.compile(r"(?<![a-z])\d(?!-?(?:arm|leg))|[^\W\d_a-z]")
# Other apps bracket the equipment. Loads on these three are not comparable with any other's.
BRACKETED_EQUIPMENT = re.compile(r"\((machine|cable|band)\)")


@lru_cache(maxsize=4096)
def tokenize_name(name: str) -> tuple[str, ...]:
    tokens = [
        token
        for word in TOKENIZER.split_words(name)
        for token in word.tokens or (name[word.start : word.end],)
    ]
    return tuple(token for token in tokens if token not in IGNORED_WORDS)


# Word order is ignored, so "Bench Press (Dumbbell)" and "db bench press" share a key.
EXERCISES_BY_TOKENS = {
    frozenset(tokenize_name(phrase)): exercise for phrase, exercise in EXERCISES_BY_PHRASE.items()
}


def list_exercises() -> tuple[Exercise, ...]:
    return EXERCISES


def match_exercise(tokens: Sequence[str]) -> Exercise | None:
    """Return the exercise that `tokens` name exactly, with or without its usual equipment."""
    key = frozenset(tokens)
    if key in EXERCISES_BY_TOKENS:
        return EXERCISES_BY_TOKENS[key]
    for token in tokens:
        exercise = EXERCISES_BY_TOKENS.get(key - {token})
        if exercise and exercise.equipment == token:
            return exercise
    return None


def match_variation(tokens: Sequence[str]) -> Exercise | None:
    """Return the exercise within `tokens`, with the remaining tokens prefixed to its name."""
    if exercise := match_exercise(tokens):
        return exercise
    token_set = frozenset(tokens)
    keys = [key for key in EXERCISES_BY_TOKENS if key <= token_set and not key <= MODIFIERS]
    if not keys:
        return None
    key = max(keys, key=lambda key: rank_base(key, tokens))
    base = EXERCISES_BY_TOKENS[key]
    implied_tokens = key | {base.equipment, *base.name.split()}
    modifiers = [token for token in dict.fromkeys(tokens) if token not in implied_tokens]
    equipment = next((token for token in modifiers if token in EQUIPMENT_WORDS), None)
    base_name = base.name.removeprefix(f"{base.equipment} ") if equipment else base.name
    return replace(
        base,
        name=" ".join([*modifiers, base_name]),
        aliases=(),
        load_type="assisted" if "assisted" in modifiers else base.load_type,
        equipment=cast(Equipment, equipment or base.equipment),
    )


def rank_base(key: frozenset[str], tokens: Sequence[str]) -> tuple[int, ...]:
    # The head noun comes last: "incline bench row" is a row.
    head_index = max(map(tokens.index, key - MODIFIERS))
    return head_index, len(key - MODIFIERS), len(key), len(key & EQUIPMENT_WORDS)


@lru_cache(maxsize=4096)
def resolve_exercise_name(text: str) -> str:
    """Return the canonical name for `text`, or `text` in lowercase if it is no common exercise."""
    name = " ".join(text.lower().split())
    exercise = None if UNTOKENIZED_TEXT.search(name) else match_exercise(tokenize_name(name))
    equipment = BRACKETED_EQUIPMENT.search(name)
    if exercise is None or (equipment and equipment[1] != exercise.equipment):
        return name
    return exercise.name


def find_logged_name(name: str, logged_names: frozenset[str]) -> str:
    """Return the logged spelling of `name`, such as "hip thrust (machine)", or else `name`."""
    if name in logged_names or name in EXERCISES_BY_PHRASE:
        return name
    return index_names(logged_names).get(build_name_key(name), name)


@lru_cache(maxsize=256)
def index_names(names: frozenset[str]) -> dict[Hashable, str]:
    return {build_name_key(name): name for name in sorted(names)}


def build_name_key(name: str) -> Hashable:
    if UNTOKENIZED_TEXT.search(name):
        return name
    tokens = tokenize_name(name)
    # Word order matters in "high to low fly".
    if "to" in tokens or not tokens:
        return tokens or name
    exercise = get_exercise(name)
    return frozenset([*tokens, exercise.equipment] if exercise else tokens)


@lru_cache(maxsize=4096)
def get_exercise(name: str) -> Exercise | None:
    """Return the exercise called `name`. A variation has the attributes of its base exercise."""
    return match_variation(tokenize_name(name.lower()))


def get_load_type(name: str) -> LoadType:
    exercise = get_exercise(name)
    return exercise.load_type if exercise else "external"


def can_stand_for(phrase: str, name: str) -> bool:
    """Return whether `phrase` is unknown, or is part of `name` as "row" is of "cable row"."""
    tokens = tokenize_name(phrase)
    return match_exercise(tokens) is None or set(tokens) < set(tokenize_name(name))
