"""A four-day upper and lower split with a weekly run. Every lift rises, until the squat stalls."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta

from chalkline.logbook.payloads import EntryData, SetData
from dev.seed.days import PLATEAU_START_OFFSET, Curve, SeedDay

# Strength as a fraction of that on the day the account was created.
RISING_STRENGTH: Curve = ((-1_826, 0.5), (-182, 0.79), (-7, 1.0), (365, 1.25))
STALLED_STRENGTH: Curve = ((-1_826, 0.5), (-182, 0.8), (PLATEAU_START_OFFSET, 1.0))
RUN_PACE_SEC_PER_KM: Curve = ((-1_826, 380), (-182, 335), (0, 298))

WARMUP_FRACTIONS_AND_REPS = [(0.5, 8), (0.75, 4)]
WORKING_SET_RPES = [7, 8, 8.5, 9]
WORKOUT_NOTES = ["Felt strong", "Paused reps", "Gym was busy, short rests", "Slow on the way down"]
RUN_CYCLE_DAY = 6


@dataclass(frozen=True)
class Lift:
    exercise: str
    load_kg: float
    reps: int
    increment_kg: float = 2.5
    has_warmup: bool = False
    strength: Curve = RISING_STRENGTH


BENCH_PRESS = Lift("bench press", 97.5, 5, has_warmup=True)
SQUAT = Lift("squat", 130, 5, has_warmup=True, strength=STALLED_STRENGTH)
CALF_RAISE = Lift("calf raise", 80, 12)

LIFTS_BY_CYCLE_DAY = {
    1: [
        Lift("overhead press", 60, 5, has_warmup=True),
        Lift("incline bench press", 75, 8, has_warmup=True),
        Lift("pull-up", 0, 12),
        Lift("lateral raise", 12, 12, increment_kg=1),
        Lift("hammer curl", 18, 10, increment_kg=2),
    ],
    2: [
        Lift("deadlift", 165, 4, has_warmup=True),
        Lift("leg press", 220, 10, increment_kg=5, has_warmup=True),
        Lift("hip thrust", 120, 8, increment_kg=5),
        Lift("leg extension", 65, 12),
        CALF_RAISE,
    ],
    4: [
        BENCH_PRESS,
        Lift("barbell row", 80, 8, has_warmup=True),
        Lift("lat pulldown", 70, 10),
        Lift("triceps pushdown", 35, 12),
        Lift("biceps curl", 16, 10, increment_kg=2),
    ],
    5: [
        SQUAT,
        Lift("romanian deadlift", 110, 8, has_warmup=True),
        Lift("bulgarian split squat", 22, 8, increment_kg=2),
        Lift("leg curl", 50, 12),
        CALF_RAISE,
    ],
}


def generate_workouts(day: SeedDay) -> Iterator[EntryData]:
    cycle_day = get_cycle_day(day.offset)
    is_skipped = day.sample_boolean(0.07) and not day.is_in_plateau
    if is_skipped:
        return
    if cycle_day == RUN_CYCLE_DAY:
        yield build_run(day)
    started_at = day.sample_time(17.5)
    for index, lift in enumerate(LIFTS_BY_CYCLE_DAY.get(cycle_day, [])):
        note = day.random.choice(WORKOUT_NOTES) if day.sample_boolean(0.05) else ""
        occurred_at = started_at + index * timedelta(minutes=13)
        yield day.build_entry("workout", occurred_at, sets=build_sets(day, lift), note=note)


def get_cycle_day(offset: int) -> int:
    """Return the position in the weekly split, which some weeks start a day early."""
    week_index = offset // 7
    is_early = week_index % 3 == 0 and week_index < 0
    return (offset + is_early) % 7


def build_sets(day: SeedDay, lift: Lift) -> list[SetData]:
    load, reps = get_top_set(day, lift)
    warmup_sets = [
        SetData(
            exercise=lift.exercise, set_type="warmup", load=load * fraction // 5 * 5, reps=count
        )
        for fraction, count in WARMUP_FRACTIONS_AND_REPS
        if lift.has_warmup
    ]
    working_sets = [
        SetData(
            exercise=lift.exercise,
            load=load,
            reps=reps - day.sample_boolean(0.2 * index),
            rpe=rpe if lift.has_warmup else None,
        )
        for index, rpe in enumerate(WORKING_SET_RPES)
    ]
    return warmup_sets + working_sets


def get_top_set(day: SeedDay, lift: Lift) -> tuple[float, int]:
    """Return `(load, reps)` by double progression: reps rise until the next increment fits."""
    strength = day.interpolate_curve(lift.strength)
    if not lift.load_kg:
        return 0, max(3, round(lift.reps * strength**3))
    capacity_kg = lift.load_kg * strength
    load = capacity_kg // lift.increment_kg * lift.increment_kg
    extra_reps = int((capacity_kg / load - 1) * (30 + lift.reps))
    return load, lift.reps + extra_reps


def build_run(day: SeedDay) -> EntryData:
    distance_km = day.random.choice([5, 5, 5, 6, 8])
    pace_sec = day.interpolate_curve(RUN_PACE_SEC_PER_KM) + day.random.gauss(0, 6)
    run = SetData(
        exercise="running",
        distance_m=distance_km * 1_000,
        duration_sec=round(distance_km * pace_sec),
    )
    return day.build_entry("workout", day.sample_time(18), sets=[run])
