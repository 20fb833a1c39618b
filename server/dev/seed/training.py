"""The plans behind the demo account's split, and their recent sessions."""

from datetime import timedelta

from django.db.models import Min
from django.utils.timezone import now

from chalkline.accounts.models import User
from chalkline.logbook.models import WorkoutSet
from chalkline.parsing.commands.training import PlanStepValues
from chalkline.training.models import WorkoutPlan
from chalkline.training.services import create_workout_plan
from dev.seed.workouts import LIFTS_BY_CYCLE_DAY, SQUAT, Lift

TITLES_BY_CYCLE_DAY = {4: "Upper A", 5: "Lower A", 1: "Upper B", 2: "Lower B"}
SUPERSET_EXERCISES = {"triceps pushdown", "lateral raise"}
PLAN_AGE = timedelta(weeks=4)
SESSION_DURATION = timedelta(minutes=65)


def seed_training(user: User) -> None:
    for cycle_day, title in TITLES_BY_CYCLE_DAY.items():
        steps = [build_step(lift) for lift in LIFTS_BY_CYCLE_DAY[cycle_day]]
        plan = create_workout_plan(user=user, title=title, steps=steps)
        plan.steps.update(prescribed_at=now() - PLAN_AGE)
        seed_sessions(plan, first_exercise=steps[0].exercise)


def build_step(lift: Lift) -> PlanStepValues:
    return PlanStepValues(
        exercise=lift.exercise,
        sets=4 if lift is SQUAT else 3,
        reps=lift.reps,
        rest_sec=150 if lift.has_warmup else 90,
        is_superset_with_next=lift.exercise in SUPERSET_EXERCISES,
    )


def seed_sessions(plan: WorkoutPlan, first_exercise: str) -> None:
    sets = WorkoutSet.objects.filter_live(plan.user).filter(
        exercise=first_exercise, occurred_at__gte=now() - PLAN_AGE
    )
    for _, started_at in sets.values_list("local_date").annotate(Min("occurred_at")):
        ended_at = min(started_at + SESSION_DURATION, now())
        plan.sessions.create(
            user=plan.user,
            title=plan.title,
            state="completed",
            started_at=started_at,
            ended_at=ended_at,
            updated_at=ended_at,
        )
