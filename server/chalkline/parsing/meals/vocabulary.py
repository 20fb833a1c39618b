"""The units and function words of meal notes, by their normalized keys."""

from dataclasses import dataclass

from chalkline.parsing.meals.words import build_food_key
from chalkline.parsing.vocabulary import read_rows, read_toml, split_cell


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


WORDS = read_toml("meal_words.toml")


def split_keys(words: str) -> tuple[str, ...]:
    return tuple(map(build_food_key, words.split()))


def invert_section(name: str) -> dict[str, str]:
    return {key: value for value, words in WORDS[name].items() for key in split_keys(words)}


UNITS = {
    build_food_key(spelling): Unit(row["name"], row["kind"], float(row["factor"]))
    for row in read_rows("food_units.csv")
    for spelling in (row["name"], *split_cell(row["aliases"]))
}
FACTORS = {key: float(value) for key, value in invert_section("factors").items()}
SIZES = invert_section("sizes")
NUTRIENTS = invert_section("nutrients")
MEAL_TYPES = invert_section("meal_types")
ROLES = invert_section("roles")
AMBIGUOUS_NAMES = frozenset(split_keys(WORDS["foods"]["ambiguous"]))
GENERIC_NAMES = frozenset(split_keys(WORDS["foods"]["generic"]))
ADJECTIVE_NAMES = frozenset(split_keys(WORDS["foods"]["adjectives"]))
CATEGORY_NAMES = frozenset(split_keys(WORDS["foods"]["categories"]))
SOURCED_NAMES = frozenset(split_keys(WORDS["foods"]["sourced"]))
FLAVORED_GROUPS = frozenset(split_keys(WORDS["foods"]["flavored_groups"]))
FLAVORED_NAMES = frozenset(split_keys(WORDS["foods"]["flavored_names"]))
BRITISH_MEANINGS: dict[str, str] = WORDS["british_meanings"]
DISH_SHELLS: dict[str, str] = WORDS["dish_shells"]
DISH_INGREDIENTS = {
    build_food_key(word): split_keys(groups) for word, groups in WORDS["dish_ingredients"].items()
}
