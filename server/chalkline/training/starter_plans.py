"""Plans offered to a new user. They have no loads, so the user's first session sets them."""

from chalkline.parsing.commands.training import CreateWorkoutPlan, PlanStepValues

PLANK = PlanStepValues(exercise="plank", sets=3, duration_sec=30, rest_sec=60)


def build_steps(*rows: tuple[str, int, int, int]) -> list[PlanStepValues]:
    return [
        PlanStepValues(exercise=exercise, sets=sets, reps=reps, rest_sec=rest_sec)
        for exercise, sets, reps, rest_sec in rows
    ]


STARTER_PLANS = [
    CreateWorkoutPlan(
        title="Full body A",
        steps=build_steps(
            ("squat", 3, 5, 180),
            ("bench press", 3, 5, 180),
            ("barbell row", 3, 8, 120),
        ),
    ),
    CreateWorkoutPlan(
        title="Full body B",
        steps=build_steps(
            ("deadlift", 2, 5, 180),
            ("overhead press", 3, 5, 180),
            ("lat pulldown", 3, 10, 90),
            ("leg press", 3, 10, 120),
        ),
    ),
    CreateWorkoutPlan(
        title="Dumbbells only",
        steps=build_steps(
            ("goblet squat", 3, 10, 90),
            ("dumbbell bench press", 3, 10, 90),
            ("dumbbell row", 3, 10, 90),
            ("dumbbell romanian deadlift", 3, 10, 90),
            ("dumbbell shoulder press", 2, 10, 90),
        ),
    ),
    CreateWorkoutPlan(
        title="No equipment",
        steps=[
            *build_steps(
                ("air squat", 3, 15, 60),
                ("push-up", 3, 8, 90),
                ("glute bridge", 3, 15, 60),
            ),
            PLANK,
        ],
    ),
]
