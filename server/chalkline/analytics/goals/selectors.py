from uuid import UUID

from django.shortcuts import get_object_or_404

from chalkline.accounts.models import User
from chalkline.analytics.models import Goal


def get_goal(user: User, goal_id: UUID) -> Goal:
    return get_object_or_404(user.goals, id=goal_id)


def list_active_goals(user: User) -> list[Goal]:
    return list(user.goals.filter(active=True))
