from typing import Literal

from pydantic import Field

from chalkline.core.units import WeightUnit
from chalkline.parsing.commands.base import Command, CommandModel

DEFAULT_REST_SEC = 90
DEFAULT_DURATION_MIN = 45

WorkoutFocus = Literal[
    "full_body",
    "upper",
    "legs",
    "push",
    "pull",
    "chest",
    "back",
    "shoulders",
    "arms",
    "biceps",
    "triceps",
    "glutes",
    "core",
]
EquipmentName = Literal[
    "barbell", "dumbbell", "kettlebell", "cable", "machine", "band", "bodyweight"
]


class PlanStepValues(CommandModel):
    """One exercise of a plan. Give either `reps` or `duration_sec`."""

    exercise: str
    sets: int
    reps: int | None = None
    duration_sec: int | None = None
    load: float | None = Field(
        default=None, description="Omit to let the user's history set the load."
    )
    load_unit: WeightUnit | None = Field(default=None, description="Omit for the user's unit.")
    rest_sec: int = DEFAULT_REST_SEC
    is_superset_with_next: bool = False


class CreateWorkoutPlan(Command):
    """Save a new workout plan with the given exercises."""

    title: str = Field(default="", description="Omit when the user gave no name.")
    steps: list[PlanStepValues]


class GenerateWorkoutPlan(Command):
    """Design and save a workout plan from the user's goal, history, equipment and injuries."""

    focuses: list[WorkoutFocus] = Field(default=["full_body"], min_length=1)
    duration_min: int = DEFAULT_DURATION_MIN
    equipment: list[EquipmentName] = Field(
        default=[], description="Omit unless the request limits the equipment."
    )
    excluded_equipment: list[EquipmentName] = []


class StartWorkout(Command):
    """Start a guided workout from one of the user's saved plans."""

    plan_title: str | None = Field(default=None, description="Omit for the plan that is up next.")
    is_last_shown: bool = Field(default=False, description="True for the plan last shown in chat.")
