"""Confidence rules for a cardio session."""

from chalkline.core.units import SECONDS_PER_HOUR
from chalkline.parsing.cardio.activities import get_limits
from chalkline.parsing.cardio.sessions import Session
from chalkline.parsing.clauses.prose import find_prose_doubt
from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.commands.entries import SetValues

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
    has_impossible_speed = any(
        not limits.min_speed_m_per_sec / 2
        <= item.distance_m / item.duration_sec
        <= limits.max_speed_m_per_sec
        for item in sets
        if item.distance_m and item.duration_sec
    )
    if is_too_far or is_too_long or has_impossible_speed:
        return Doubt(kind="unusual_session")
    return find_prose_doubt(session.efforts[0].clause)
