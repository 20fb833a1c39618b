from chalkline.analytics.models import MAX_GOAL_COUNT
from chalkline.core.errors import ApiError


class UnknownMetricError(ApiError):
    code = "unknown_metric"
    message = "That isn’t something Chalkline tracks."


class GoalLimitError(ApiError):
    code = "goal_limit_reached"
    message = f"You can keep up to {MAX_GOAL_COUNT} goals. Delete one to add another."
