"""The exercise picker's list: the common exercises, then the rest of the reference table."""

from dataclasses import dataclass
from typing import get_args

from chalkline.catalog.models import Exercise
from chalkline.parsing.exercises.names import (
    Equipment,
    LoadType,
    list_exercises,
    resolve_exercise_name,
)

LOAD_TYPES_BY_CATEGORY: dict[str, LoadType] = {
    "cardio": "cardio",
    "plyometrics": "bodyweight",
    "stretching": "timed",
}
EQUIPMENT_NAMES: dict[str, Equipment] = {
    **{name: name for name in get_args(Equipment)},
    "bands": "band",
    "body only": "bodyweight",
    "kettlebells": "kettlebell",
}


@dataclass(frozen=True, kw_only=True)
class CatalogExercise:
    name: str
    load_type: LoadType
    equipment: Equipment
    muscles: tuple[str, ...]
    aliases: tuple[str, ...] = ()
    is_common: bool = False


def build_catalog_exercise(row: Exercise) -> CatalogExercise:
    default_load_type: LoadType = "bodyweight" if row.equipment == "body only" else "external"
    return CatalogExercise(
        name=resolve_exercise_name(row.name),
        load_type=LOAD_TYPES_BY_CATEGORY.get(row.category, default_load_type),
        equipment=EQUIPMENT_NAMES.get(row.equipment, "other"),
        muscles=tuple(row.muscles),
    )


def list_catalog_exercises() -> list[CatalogExercise]:
    exercises_by_name = {
        exercise.name: CatalogExercise(
            name=exercise.name,
            load_type=exercise.load_type,
            equipment=exercise.equipment,
            muscles=exercise.muscles,
            aliases=exercise.aliases,
            is_common=True,
        )
        for exercise in list_exercises()
    }
    for exercise in map(build_catalog_exercise, Exercise.objects.order_by("name")):
        exercises_by_name.setdefault(exercise.name, exercise)
    return list(exercises_by_name.values())
