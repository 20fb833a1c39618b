"""The units and function words of meal notes, by their normalized keys."""

import tomllib
from dataclasses import dataclass

from chalkline.parsing.meals.words import build_food_key
from chalkline.parsing.vocabulary import DATA_DIRECTORY, read_rows, split_cell


@dataclass(frozen=True)
class Unit:
    """A unit of food. `kind` says what `factor` counts, for a food without its own weight for it.

    Grams: `mass`, `fixed`. Millilitres: `volume`, `household`. Usual portions: `serving`.
    Pieces: `piece`. A `length` describes one piece.
    """

    name: str
    kind: str
    factor: float

    @property
    def is_exact(self) -> bool:
        return self.kind in ("mass", "volume")


_WORDS = tomllib.loads((DATA_DIRECTORY / "meal_words.toml").read_text(encoding="utf-8"))


def _split_keys(words: str) -> tuple[str, ...]:
    return tuple(map(build_food_key, words.split()))


def _invert_section(name: str) -> dict[str, str]:
    return {key: value for value, words in _WORDS[name].items() for key in _split_keys(words)}


UNITS = {
    build_food_key(spelling): Unit(row["name"], row["kind"], float(row["factor"]))
    for row in read_rows("food_units.csv")
    for spelling in (row["name"], *split_cell(row["aliases"]))
}
FACTORS = {key: float(value) for key, value in _invert_section("factors").items()}
SIZES = _invert_section("sizes")
NUTRIENTS = _invert_section("nutrients")
MEAL_TYPES = _invert_section("meal_types")
ROLES = _invert_section("roles")
AMBIGUOUS_NAMES = frozenset(_split_keys(_WORDS["foods"]["ambiguous"]))
GENERIC_NAMES = frozenset(_split_keys(_WORDS["foods"]["generic"]))
ADJECTIVE_NAMES = frozenset(_split_keys(_WORDS["foods"]["adjectives"]))
CATEGORY_NAMES = frozenset(_split_keys(_WORDS["foods"]["categories"]))
SOURCED_NAMES = frozenset(_split_keys(_WORDS["foods"]["sourced"]))
FLAVORED_GROUPS = frozenset(_split_keys(_WORDS["foods"]["flavored_groups"]))
FLAVORED_NAMES = frozenset(_split_keys(_WORDS["foods"]["flavored_names"]))
BRITISH_MEANINGS: dict[str, str] = _WORDS["british_meanings"]
DISH_SHELLS: dict[str, str] = _WORDS["dish_shells"]
DISH_INGREDIENTS = {
    build_food_key(word): _split_keys(groups) for word, groups in _WORDS["dish_ingredients"].items()
}
