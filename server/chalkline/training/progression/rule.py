"""Computes a target from a prescription and past sessions."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from chalkline.logbook.records import estimate_one_rep_max, get_epley_factor
from chalkline.training.progression.loads import BAR_LOADS, get_load_increment, round_to_increment
from chalkline.training.progression.types import (
    PastSession,
    Prescription,
    SetValues,
    Target,
    TargetReason,
)

Outcome = Literal["made", "missed", "incomplete"]

MISSES_BEFORE_DELOAD = 3
DELOAD_FRACTION = 0.1
AMOUNT_INCREMENTS = {"reps": 1, "seconds": 5}


@dataclass(frozen=True)
class Progression:
    """The value that rises from session to session: the load, or without one the amount."""

    value: float
    reason: TargetReason
    change: float = 0
    miss_count: int = 0


def compute_target(prescription: Prescription, history: Sequence[PastSession]) -> Target:
    """Return the next target for `prescription`, given the exercise's `history`, oldest first."""
    later_sessions = [item for item in history if item.occurred_at >= prescription.prescribed_at]
    if prescription.load:
        return build_load_target(prescription, progress_load(prescription, later_sessions))
    if prescription.load is None:
        if not history and prescription.load_kind != "bodyweight":
            load = BAR_LOADS[prescription.unit] if prescription.load_kind == "barbell" else 0
            return build_load_target(prescription, Progression(load, "first"))
        if history and max(history[-1].sets).load:
            return build_load_target(prescription, progress_load(prescription, history))
    return build_amount_target(progress_amount(prescription, later_sessions))


def compute_following_target(prescription: Prescription, target: Target) -> Target:
    """Return the target that follows a session in which every set of `target` was made."""
    if target.load:
        increment = get_signed_increment(prescription, target.load)
        return build_load_target(prescription, change_value(target.load, increment, "progressed"))
    increment = AMOUNT_INCREMENTS[prescription.measure]
    return build_amount_target(change_value(target.amount, increment, "progressed"))


def build_load_target(prescription: Prescription, progression: Progression) -> Target:
    change = SetValues(progression.change, 0)
    return Target(progression.value, prescription.amount, progression.reason, change)


def build_amount_target(progression: Progression) -> Target:
    change = SetValues(0, round(progression.change))
    return Target(0, round(progression.value), progression.reason, change)


def progress_load(prescription: Prescription, sessions: Sequence[PastSession]) -> Progression:
    progression = Progression(prescription.load, "planned") if prescription.load else None
    choose_hardest = min if prescription.load_kind == "assisted" else max
    for session in sessions:
        sets = [
            item
            for item in session.sets
            if has_similar_amount(item, prescription.amount)
            or (progression and item.load == progression.value)
        ]
        if not sets:
            continue
        load = choose_hardest(item.load for item in sets)
        top_sets = [item for item in sets if item.load == load]
        outcome = classify_outcome(top_sets, prescription.set_count, prescription.amount)
        increment = get_signed_increment(prescription, load)
        progression = apply_outcome(progression, load, outcome, increment)
    return progression or Progression(estimate_load(sessions[-1].sets, prescription), "estimated")


def progress_amount(prescription: Prescription, sessions: Sequence[PastSession]) -> Progression:
    progression = Progression(prescription.amount, "planned")
    increment = AMOUNT_INCREMENTS[prescription.measure]
    for session in sessions:
        amount = progression.value
        outcome = classify_outcome(session.sets, prescription.set_count, amount)
        if outcome == "made":
            amount = max(amount, min(item.amount for item in session.sets))
        progression = apply_outcome(progression, amount, outcome, increment)
    return progression


def classify_outcome(sets: Sequence[SetValues], set_count: int, amount: float) -> Outcome:
    made_count = sum(item.amount >= amount for item in sets)
    if made_count >= set_count:
        return "made"
    return "missed" if made_count < len(sets) else "incomplete"


def apply_outcome(
    previous: Progression | None, value: float, outcome: Outcome, increment: float
) -> Progression:
    """Step up from a `value` that was made, hold one that was not, and deload after misses."""
    if outcome == "made":
        return change_value(value, increment, "progressed")
    earlier_miss_count = previous.miss_count if previous and previous.value == value else 0
    miss_count = earlier_miss_count + (outcome == "missed")
    step_size = abs(increment)
    deload = max(step_size, round_to_increment(value * DELOAD_FRACTION, step_size))
    if miss_count < MISSES_BEFORE_DELOAD or deload >= value:
        return Progression(value, outcome, miss_count=miss_count)
    return change_value(value, -deload if increment > 0 else deload, "deloaded")


def change_value(value: float, change: float, reason: TargetReason) -> Progression:
    next_value = max(0, round(value + change, 2))
    return Progression(next_value, reason, round(next_value - value, 2))


def get_signed_increment(prescription: Prescription, load: float) -> float:
    """Return the change that makes `load` harder, which is negative for assistance."""
    increment = get_load_increment(prescription.load_kind, prescription.unit, load)
    return -increment if prescription.load_kind == "assisted" else increment


def has_similar_amount(set_values: SetValues, amount: int) -> bool:
    """Tell a plan's own sets from another plan's, such as sets of 5 from sets of 10."""
    return abs(set_values.amount - amount) <= max(2, amount * 0.3)


def estimate_load(sets: Sequence[SetValues], prescription: Prescription) -> float:
    """Convert the best of `sets` to the load for the prescribed reps."""
    load = max(sets).load
    if prescription.measure == "reps" and prescription.load_kind not in ("assisted", "bodyweight"):
        one_rep_max = max(estimate_one_rep_max(item.load, item.amount) for item in sets)
        load = one_rep_max / get_epley_factor(prescription.amount)
    increment = get_load_increment(prescription.load_kind, prescription.unit, load)
    return round(load, 2) // increment * increment
