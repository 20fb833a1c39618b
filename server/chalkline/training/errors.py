from rest_framework import status

from chalkline.core.errors import ApiError
from chalkline.training.models import MAX_PLAN_COUNT


class InvalidPlanError(ApiError):
    code = "invalid_input"


class PlanLimitError(ApiError):
    code = "plan_limit_reached"
    message = f"You can keep up to {MAX_PLAN_COUNT} plans. Delete one to add another."


class WorkoutInProgressError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "workout_in_progress"
