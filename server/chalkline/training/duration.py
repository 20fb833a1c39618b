"""How long a plan takes."""

from collections.abc import Iterable

from chalkline.parsing.commands.training import PlanStepValues
from chalkline.training.models import WorkoutPlanStep

SET_DURATION_SEC = 40
SETUP_DURATION_SEC = 60


def estimate_duration_min(steps: Iterable[PlanStepValues | WorkoutPlanStep]) -> float:
    total_sec = 0
    for step in steps:
        rest_sec = 0 if step.is_superset_with_next else step.rest_sec
        work_sec = step.duration_sec or SET_DURATION_SEC
        total_sec += SETUP_DURATION_SEC + step.sets * (work_sec + rest_sec)
    return total_sec / 60


def round_duration_min(duration_min: float) -> int:
    """Round to five minutes, which is as precise as the estimate is."""
    return max(5, round(duration_min / 5) * 5)
