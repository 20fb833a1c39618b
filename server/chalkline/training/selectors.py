from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.db.models import Count, Max, Q, QuerySet
from django.shortcuts import get_object_or_404

from chalkline.accounts.models import User
from chalkline.logbook.models import WorkoutSet
from chalkline.logbook.selectors import filter_working_sets
from chalkline.training.models import WorkoutPlan, WorkoutSession

RECENT_SESSION_COUNT = 50
RECENT_HISTORY = timedelta(days=90)


def list_workout_plans(user: User) -> QuerySet[WorkoutPlan]:
    latest_session_end = Max("sessions__ended_at", filter=Q(sessions__state="completed"))
    return (
        user.workout_plans.annotate(latest_session_end=latest_session_end)
        .prefetch_related("steps")
        .order_by("created_at", "title")
    )


def get_workout_plan(user: User, plan_id: UUID) -> WorkoutPlan:
    return get_object_or_404(list_workout_plans(user), id=plan_id)


def choose_next_plan(plans: Sequence[WorkoutPlan]) -> WorkoutPlan:
    """Return the first of `plans` never completed, or else the one completed longest ago."""
    return min(
        plans, key=lambda plan: plan.last_completed_at.timestamp() if plan.last_completed_at else 0
    )


def list_recent_sessions(user: User, state: str | None = None) -> QuerySet[WorkoutSession]:
    sessions = user.workout_sessions.order_by("-started_at")
    return (sessions.filter(state=state) if state else sessions)[:RECENT_SESSION_COUNT]


def count_recent_sessions_by_exercise(user: User) -> dict[str, int]:
    first_date = user.profile.get_local_date() - RECENT_HISTORY
    sets = WorkoutSet.objects.filter_live(user).filter(local_date__gte=first_date)
    return dict(sets.values_list("exercise").annotate(count=Count("local_date", distinct=True)))


def find_last_top_set(user: User, exercise: str) -> WorkoutSet | None:
    """Return the heaviest set of the latest session of `exercise`."""
    sets = filter_working_sets(user).filter(exercise=exercise)
    return sets.order_by("-local_date", "-load_kg", "-reps").first()


def list_last_session_sets(user: User, exercise: str) -> list[WorkoutSet]:
    """Return the working sets of the latest session of `exercise`, in the order performed."""
    sets = filter_working_sets(user).filter(exercise=exercise)
    last_date = sets.order_by("-local_date").values("local_date")[:1]
    return list(sets.filter(local_date=last_date).order_by("occurred_at", "entry_id", "set_index"))
