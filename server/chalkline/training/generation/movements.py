"""The movement patterns that make up a workout, and the exercises that train each."""

from dataclasses import dataclass

from chalkline.parsing.commands.training import WorkoutFocus


@dataclass(frozen=True)
class Movement:
    # Catalog names, in order of preference.
    exercises: tuple[str, ...]
    # A user who has injured one of these body areas is not given the movement.
    loaded_areas: frozenset[str]


def define_movement(exercises: str, loaded_areas: str) -> Movement:
    return Movement(tuple(exercises.split(", ")), frozenset(loaded_areas.split()))


CHEST_PRESS = define_movement(
    "bench press, dumbbell bench press, chest press, push-up", "shoulder elbow wrist"
)
INCLINE_PRESS = define_movement(
    "incline dumbbell bench press, incline bench press, incline chest press, decline push-up",
    "shoulder elbow wrist",
)
SHOULDER_PRESS = define_movement(
    "overhead press, dumbbell shoulder press, machine shoulder press, kettlebell press, "
    "pike push-up",
    "shoulder elbow wrist neck back",
)
FLY = define_movement("cable fly, dumbbell fly, pec deck", "shoulder")
LATERAL_RAISE = define_movement(
    "lateral raise, cable lateral raise, machine lateral raise", "shoulder neck"
)
REAR_DELT = define_movement(
    "face pull, rear delt fly, reverse pec deck, band pull-apart", "shoulder"
)
TRICEPS = define_movement(
    "triceps pushdown, triceps extension, skull crusher, triceps kickback, diamond push-up", "elbow"
)
BICEPS = define_movement(
    "dumbbell curl, hammer curl, barbell curl, cable curl, machine curl, band curl", "elbow wrist"
)
ROW = define_movement(
    "barbell row, dumbbell row, kettlebell row, band row, inverted row", "back elbow"
)
SUPPORTED_ROW = define_movement("seated cable row, chest-supported row, machine row", "elbow")
VERTICAL_PULL = define_movement(
    "lat pulldown, pull-up, chin-up, assisted pull-up, dumbbell pullover", "shoulder elbow"
)
LOWER_BACK = define_movement("back extension, superman, bird dog", "back")
SQUAT = define_movement(
    "squat, goblet squat, leg press, front squat, air squat", "knee hip back ankle"
)
HINGE = define_movement(
    "romanian deadlift, deadlift, dumbbell romanian deadlift, kettlebell swing, cable pull-through",
    "back hip hamstring",
)
LUNGE = define_movement(
    "bulgarian split squat, reverse lunge, barbell lunge, single-leg press, cossack squat",
    "knee hip ankle",
)
HIP_THRUST = define_movement(
    "hip thrust, dumbbell hip thrust, glute kickback, glute bridge, donkey kick", "hip hamstring"
)
LEG_CURL = define_movement("leg curl, seated leg curl, lying leg curl", "knee hamstring")
LEG_EXTENSION = define_movement("leg extension, wall sit", "knee")
CALF_RAISE = define_movement("calf raise, dumbbell calf raise, single-leg calf raise", "ankle")
BRACE = define_movement("plank, side plank", "shoulder")
CRUNCH = define_movement("cable crunch, hanging knee raise, crunch, leg raise", "back neck")
ANTI_ROTATION = define_movement("pallof press, dead bug", "")

# In order of priority: a short workout takes the first few.
MOVEMENTS_BY_FOCUS: dict[WorkoutFocus, tuple[Movement, ...]] = {
    "full_body": (SQUAT, CHEST_PRESS, ROW, HINGE, SHOULDER_PRESS, BRACE, VERTICAL_PULL, HIP_THRUST),
    "upper": (CHEST_PRESS, ROW, SHOULDER_PRESS, VERTICAL_PULL, BICEPS, TRICEPS, LATERAL_RAISE),
    "legs": (SQUAT, HINGE, LUNGE, LEG_CURL, CALF_RAISE, HIP_THRUST, LEG_EXTENSION),
    "push": (CHEST_PRESS, SHOULDER_PRESS, TRICEPS, INCLINE_PRESS, LATERAL_RAISE, FLY, TRICEPS),
    "pull": (VERTICAL_PULL, ROW, BICEPS, REAR_DELT, SUPPORTED_ROW, BICEPS, LOWER_BACK),
    "chest": (CHEST_PRESS, INCLINE_PRESS, FLY, CHEST_PRESS),
    "back": (VERTICAL_PULL, ROW, SUPPORTED_ROW, REAR_DELT, LOWER_BACK, LOWER_BACK),
    "shoulders": (SHOULDER_PRESS, LATERAL_RAISE, REAR_DELT, LATERAL_RAISE),
    "arms": (BICEPS, TRICEPS) * 3,
    "biceps": (BICEPS,) * 3,
    "triceps": (TRICEPS,) * 3,
    "glutes": (HIP_THRUST, HINGE, LUNGE, SQUAT, HIP_THRUST),
    "core": (BRACE, CRUNCH, ANTI_ROTATION, CRUNCH, BRACE, LOWER_BACK),
}


def list_loaded_areas(exercise: str) -> set[str]:
    """Return the body areas that `exercise` loads, or none if it belongs to no movement."""
    return {area for movement in find_movements(exercise) for area in movement.loaded_areas}


def list_alternatives(exercise: str) -> list[str]:
    """Return the other exercises of the movements that `exercise` belongs to."""
    names = (name for movement in find_movements(exercise) for name in movement.exercises)
    return [name for name in dict.fromkeys(names) if name != exercise]


def find_movements(exercise: str) -> list[Movement]:
    movements = (movement for group in MOVEMENTS_BY_FOCUS.values() for movement in group)
    return [movement for movement in movements if exercise in movement.exercises]
