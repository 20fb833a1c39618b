"""Writes to workout sessions. The phone runs the workout and reports its state."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils.timezone import now

from chalkline.accounts.models import User
from chalkline.events.publishing import publish_event
from chalkline.training.errors import WorkoutInProgressError
from chalkline.training.models import OPEN_STATES, WorkoutPlan, WorkoutSession
from chalkline.training.services import lock_training

SESSIONS_TAG = "workoutSessions"
INACTIVITY_TIMEOUT = timedelta(hours=3)
MAX_SESSION_COUNT = 5_000


def abandon_inactive_sessions(*, user: User) -> None:
    # `updated_at` is unchanged, so a phone that kept training offline can still report its state.
    user.workout_sessions.filter(
        state__in=OPEN_STATES, updated_at__lte=now() - INACTIVITY_TIMEOUT
    ).update(state="abandoned", ended_at=F("updated_at"))


@transaction.atomic
def save_workout_session(
    *, user: User, session_id: UUID, plan_id: UUID | None, updated_at: datetime, **fields: Any
) -> WorkoutSession:
    """Store a phone's session, unless a later version is stored. Return the stored version."""
    lock_training(user)
    updated_at = min(updated_at, now())
    sessions = user.workout_sessions
    if later_version := sessions.filter(client_id=session_id, updated_at__gt=updated_at).first():
        return later_version
    # The plan may have been deleted while the phone was offline.
    plan = user.workout_plans.filter(id=plan_id).first() if plan_id else None
    session, is_created = sessions.update_or_create(
        client_id=session_id, defaults={"plan": plan, "updated_at": updated_at, **fields}
    )
    if is_created:
        # A session holds only a workout's position. Its sets stay in the logbook.
        sessions.filter(id__in=sessions.order_by("-updated_at")[MAX_SESSION_COUNT:]).delete()
    return session


@transaction.atomic
def start_workout_session(*, user: User, plan: WorkoutPlan) -> WorkoutSession:
    """Create an `idle` session for a phone to take up. It replaces one that none has taken up."""
    lock_training(user)
    abandon_inactive_sessions(user=user)
    user.workout_sessions.filter(state="idle").delete()
    if open_session := user.workout_sessions.filter(state__in=OPEN_STATES).first():
        raise WorkoutInProgressError(
            f"{open_session.title} is still going. Finish it before you start another workout."
        )
    publish_event(user.id, SESSIONS_TAG)
    return user.workout_sessions.create(plan=plan, title=plan.title)
