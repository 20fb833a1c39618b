"""How an exercise is loaded, which decides the size of its load increments."""

from typing import Literal

from chalkline.parsing.exercises.names import Equipment, LoadType

# The load of a `bodyweight` exercise is added load; that of an `assisted` one is assistance.
LoadKind = Literal["barbell", "dumbbell", "kettlebell", "other", "bodyweight", "assisted"]


def classify_load(load_type: LoadType, equipment: Equipment) -> LoadKind:
    if equipment in ("barbell", "dumbbell", "kettlebell"):
        return equipment
    if load_type == "external":
        return "other"
    return "assisted" if load_type == "assisted" else "bodyweight"
