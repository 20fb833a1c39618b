"""Body weight on a cut, sleep, habits and custom metrics."""

from collections.abc import Iterator
from datetime import timedelta

from chalkline.logbook.payloads import (
    SLEEP_METRIC_KEY,
    WEIGHT_METRIC_KEY,
    EntryData,
    HabitData,
    MeasurementData,
)
from dev.seed.days import PLATEAU_START_OFFSET, Curve, SeedDay

WEIGHT_KG: Curve = (
    (-1_826, 79),
    (-1_200, 87),
    (-800, 81),
    (-182, 87.6),
    (PLATEAU_START_OFFSET, 83.5),
    (0, 81.4),
    (60, 78),
)
HABIT_PROBABILITIES = {"meditate": 0.5, "stretch": 0.35}
MEDITATION_STREAK_OFFSETS = range(-6, 1)


def generate_sleep(day: SeedDay) -> Iterator[EntryData]:
    hours = round(day.random.gauss(6.4 if day.is_in_plateau else 7.5, 0.4), 1)
    woke_at = day.sample_time(6.5)
    sleep = MeasurementData(
        metric_key=SLEEP_METRIC_KEY,
        value=hours,
        started_at=woke_at - timedelta(hours=hours),
        ended_at=woke_at,
    )
    if day.sample_boolean(0.85) or day.is_in_plateau:
        yield day.build_entry("sleep", woke_at, measurement=sleep)


def generate_weight(day: SeedDay) -> Iterator[EntryData]:
    weight_kg = round(day.random.gauss(day.interpolate_curve(WEIGHT_KG), 0.3), 1)
    weight = MeasurementData(metric_key=WEIGHT_METRIC_KEY, value=weight_kg, unit="kg")
    if day.sample_boolean(0.8) or day.offset == 0:
        yield day.build_entry("weight", day.sample_time(7), "manual", measurement=weight)


def generate_habits(day: SeedDay) -> Iterator[EntryData]:
    for key, probability in HABIT_PROBABILITIES.items():
        is_in_streak = key == "meditate" and day.offset in MEDITATION_STREAK_OFFSETS
        if day.sample_boolean(probability) or is_in_streak:
            yield day.build_entry("habit", day.sample_time(21), habit=HabitData(habit_key=key))


def generate_custom_measurements(day: SeedDay) -> Iterator[EntryData]:
    if day.sample_boolean(0.7):
        steps = MeasurementData(metric_key="steps", value=round(day.random.gauss(8_800, 1_700)))
        yield day.build_entry("custom", day.sample_time(21.5), measurement=steps)
    if day.sample_boolean(0.3):
        score = day.random.randint(5, 7) if day.is_in_plateau else day.random.randint(6, 9)
        mood = MeasurementData(metric_key="mood", value=score)
        yield day.build_entry("custom", day.sample_time(21.5), measurement=mood)
    if day.offset % 7 == 6:
        waist_cm = round(day.interpolate_curve(WEIGHT_KG) * 2.08) / 2
        waist = MeasurementData(metric_key="waist", value=waist_cm, unit="cm")
        yield day.build_entry("custom", day.sample_time(7), "manual", measurement=waist)
