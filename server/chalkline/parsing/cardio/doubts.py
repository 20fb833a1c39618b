"""Confidence rules for a cardio session."""

from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.commands.entries import SetValues

# A longer distance is more often a weekly or monthly total than one session.
MAX_DISTANCES_M = {"running": 60_000, "walking": 50_000, "cycling": 250_000, "swimming": 12_000}
MAX_SPEEDS_M_PER_SEC = {"running": 11, "walking": 3.5, "cycling": 25, "swimming": 3}


def find_session_doubt(exercise: str, sets: list[SetValues]) -> Doubt | None:
    if exercise not in MAX_DISTANCES_M:
        return None
    is_too_long = sum(item.distance_m or 0 for item in sets) > MAX_DISTANCES_M[exercise]
    is_too_fast = any(
        item.distance_m > item.duration_sec * MAX_SPEEDS_M_PER_SEC[exercise]
        for item in sets
        if item.distance_m and item.duration_sec
    )
    return Doubt(kind="unusual_session") if is_too_long or is_too_fast else None
