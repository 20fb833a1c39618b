"""The exercise picker's list: the common exercises, then the rest of the reference table."""

from dataclasses import dataclass
from functools import cache
from typing import get_args

from chalkline.catalog.models import Exercise
from chalkline.parsing.exercises.load_kinds import LoadKind, classify_load
from chalkline.parsing.exercises.names import (
    Equipment,
    LoadType,
    list_exercises,
    resolve_exercise_name,
)
from chalkline.parsing.vocabulary import read_rows, split_cell

# The picker opens on these. The other common exercises follow, grouped by movement.
POPULAR_NAMES = (
    *("bench press", "squat", "deadlift", "overhead press", "barbell row", "pull-up"),
    *("running", "walking", "cycling", "lat pulldown", "leg press", "romanian deadlift"),
    *("dumbbell bench press", "dumbbell curl", "lateral raise", "triceps pushdown"),
    *("hip thrust", "leg curl", "push-up", "plank"),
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
PADDED_SYNONYMS = {
    f" {row['replacement']} ": f" {split_cell(row['words'])[0]} "
    for row in read_rows("exercise_synonyms.csv")
}


@dataclass(frozen=True, kw_only=True)
class CatalogExercise:
    name: str
    load_type: LoadType
    equipment: Equipment
    muscles: tuple[str, ...]
    aliases: tuple[str, ...] = ()
    is_common: bool = False

    @property
    def load_kind(self) -> LoadKind:
        return classify_load(self.load_type, self.equipment)


def build_catalog_exercise(row: Exercise) -> CatalogExercise:
    default_load_type: LoadType = "bodyweight" if row.equipment == "body only" else "external"
    return CatalogExercise(
        name=resolve_exercise_name(row.name),
        load_type=LOAD_TYPES_BY_CATEGORY.get(row.category, default_load_type),
        equipment=EQUIPMENT_NAMES.get(row.equipment, "other"),
        muscles=tuple(row.muscles),
    )


@cache
def list_short_names(*names: str) -> tuple[str, ...]:
    """Apply each synonym to the first of `names` that has its phrase, which gives "db row"."""
    short_names = {
        synonym: f" {name} ".replace(phrase, synonym).strip()
        for name in reversed(names)
        for phrase, synonym in PADDED_SYNONYMS.items()
        if phrase in f" {name} "
    }
    return tuple(short_names.values())


def list_catalog_exercises() -> list[CatalogExercise]:
    exercises_by_name = {
        exercise.name: CatalogExercise(
            name=exercise.name,
            load_type=exercise.load_type,
            equipment=exercise.equipment,
            muscles=exercise.muscles,
            aliases=(*exercise.aliases, *list_short_names(exercise.name, *exercise.aliases)),
            is_common=True,
        )
        for exercise in list_exercises()
    }
    for exercise in map(build_catalog_exercise, Exercise.objects.order_by("name")):
        exercises_by_name.setdefault(exercise.name, exercise)
    names = dict.fromkeys([*POPULAR_NAMES, *exercises_by_name])
    return [exercises_by_name[name] for name in names]
