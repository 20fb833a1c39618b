"""The ranges of logged values. This module imports no Django, so `parsing` can use it."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Bounds:
    """An inclusive range. NaN is in no range."""

    minimum: float
    maximum: float

    def __contains__(self, value: float) -> bool:
        return self.minimum <= value <= self.maximum


# A value outside these ranges is saved only after the user confirms it. Loads are in kg or lb.
REPS = Bounds(1, 100)
LOAD = Bounds(0, 1_000)

# A value outside these ranges is never saved.
CONFIRMABLE_REPS = Bounds(1, 1_000)
CONFIRMABLE_LOAD = Bounds(0, 2_500)
RPE = Bounds(0, 10)
DURATION_SEC = Bounds(1, 7 * 24 * 60 * 60)
DISTANCE_M = Bounds(0, 2_000_000)
BODY_WEIGHT_KG = Bounds(20, 400)
SLEEP_HOURS = Bounds(0, 24)
KCAL = Bounds(0, 100_000)
GRAMS = Bounds(0, 100_000)
QUANTITY = Bounds(0, 100_000)
CUSTOM_VALUE = Bounds(-1_000_000_000, 1_000_000_000)
YEAR = Bounds(1970, 2100)

MAX_SETS_PER_ENTRY = 200
MAX_ITEMS_PER_MEAL = 100
MAX_NAME_LENGTH = 300
MAX_KEY_LENGTH = 100
MAX_NOTE_LENGTH = 4_000
