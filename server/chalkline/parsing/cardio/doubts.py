"""Confidence rules for a cardio session."""

from chalkline.core.units import SECONDS_PER_HOUR
from chalkline.parsing.cardio.activities import ActivityLimits, get_limits
from chalkline.parsing.cardio.sessions import Session
from chalkline.parsing.clauses.prose import find_prose_doubt
from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.commands.entries import SetValues

MAX_SPRINT_SEC = 240
MAX_DURATION_SEC = 14 * SECONDS_PER_HOUR


def find_session_doubt(session: Session, sets: list[SetValues]) -> Doubt | None:
    if session.unexplained:
        return Doubt(kind="unread_text", text=session.unexplained.clause.text)
    if session.activity is None:
        return Doubt(kind="narrative", text=session.efforts[0].clause.text)
    limits = get_limits(session.activity)
    # A larger amount is more often a weekly or monthly total than one session.
    is_too_far = sum(item.distance_m or 0 for item in sets) > limits.max_distance_m
    is_too_long = sum(item.duration_sec or 0 for item in sets) > MAX_DURATION_SEC
    if is_too_far or is_too_long or any(has_impossible_speed(item, limits) for item in sets):
        return Doubt(kind="unusual_session")
    return find_prose_doubt(session.efforts[0].clause)


def has_impossible_speed(values: SetValues, limits: ActivityLimits) -> bool:
    if not values.distance_m or not values.duration_sec:
        return False
    is_sprint = values.duration_sec <= MAX_SPRINT_SEC
    max_speed = limits.max_speed_m_per_sec if is_sprint else limits.usual_max_speed_m_per_sec
    speed = values.distance_m / values.duration_sec
    return not limits.min_speed_m_per_sec / 2 <= speed <= max_speed
