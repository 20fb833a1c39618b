from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal

from chalkline.core.units import WeightUnit
from chalkline.parsing.exercises.load_kinds import LoadKind

# What the `amount` of a set counts.
Measure = Literal["reps", "seconds"]
TargetReason = Literal[
    "first", "planned", "estimated", "progressed", "missed", "incomplete", "deloaded"
]


@dataclass(frozen=True, order=True)
class SetValues:
    load: float
    amount: int


@dataclass(frozen=True)
class PastSession:
    local_date: date
    occurred_at: datetime
    sets: list[SetValues]

    @property
    def set_count(self) -> int:
        return len(self.sets)


@dataclass(frozen=True)
class Prescription:
    set_count: int
    amount: int
    measure: Measure
    # None lets the history set the load.
    load: float | None
    load_kind: LoadKind
    unit: WeightUnit
    # A stated value is progressed only by sessions from this time on.
    prescribed_at: datetime


@dataclass(frozen=True)
class Target:
    load: float
    amount: int
    reason: TargetReason
    # The difference from the last session. At most one of its two values is not zero.
    change: SetValues


@dataclass(frozen=True)
class ExerciseTargets:
    exercise: str
    prescription: Prescription
    target: Target
    # Each follows a session that made the one before. The app advances through them offline.
    following_targets: list[Target]
    last_session: PastSession | None
    # The latest session in the rep range of `target`, or else the latest of all.
    previous_sets: list[SetValues]
