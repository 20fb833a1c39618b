"""The loads that ordinary gym equipment can make."""

from chalkline.core.units import WeightUnit, convert_from_kg, convert_to_kg
from chalkline.parsing.exercises.load_kinds import LoadKind, classify_load
from chalkline.parsing.exercises.names import get_exercise

BAR_LOADS = {"kg": 20, "lb": 45}
PLATE_INCREMENTS = {"kg": 2.5, "lb": 5}
KETTLEBELL_INCREMENT_KG = 4
DUMBBELL_INCREMENT_KG = 2


def get_load_kind(exercise_name: str) -> LoadKind:
    exercise = get_exercise(exercise_name)
    return classify_load(exercise.load_type, exercise.equipment) if exercise else "other"


def get_load_increment(load_kind: LoadKind, unit: WeightUnit, load: float) -> float:
    """Return the smallest possible change from `load`."""
    if unit == "kg" and load_kind == "kettlebell":
        return KETTLEBELL_INCREMENT_KG
    # Dumbbell racks rise by 2 kg or by 2.5 kg; a load such as 22.5 shows which.
    is_on_two_kg_rack = load % DUMBBELL_INCREMENT_KG == 0 or load % PLATE_INCREMENTS["kg"] != 0
    if unit == "kg" and load_kind == "dumbbell" and is_on_two_kg_rack:
        return DUMBBELL_INCREMENT_KG
    return PLATE_INCREMENTS[unit]


def round_to_increment(value: float, increment: float) -> float:
    return round(value / increment) * increment


def convert_load(load: float, from_unit: str, to_unit: WeightUnit) -> float:
    """Convert `load` to the nearest one that plates in `to_unit` can make."""
    if from_unit == to_unit:
        return load
    converted_load = convert_from_kg(convert_to_kg(load, from_unit), to_unit)
    return round_to_increment(converted_load, PLATE_INCREMENTS[to_unit])
