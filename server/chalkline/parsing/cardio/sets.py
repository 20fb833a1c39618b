"""The distance and duration that the figures of one effort give."""

from chalkline.core.units import METERS_PER_KM, METERS_PER_MILE, SECONDS_PER_MINUTE
from chalkline.parsing.cardio.activities import get_limits
from chalkline.parsing.cardio.figures import Figures
from chalkline.parsing.commands.entries import SetValues
from chalkline.parsing.context import ParseContext

# With no distance, "ride 1:30" is in hours and "run 16:30" is in minutes.
MAX_HOURS_WITHOUT_DISTANCE = 4


def build_sets(figures: Figures, activity: str, context: ParseContext) -> list[SetValues]:
    distance_m = round(get_distance(figures), 1)
    duration_sec = round(get_duration(figures, activity, context))
    if not distance_m and not duration_sec:
        return []
    values = SetValues(
        distance_m=distance_m or None, duration_sec=duration_sec or None, load_unit=context.units
    )
    return [values] * get_repeat_count(figures)


def get_repeat_count(figures: Figures) -> int:
    return int(figures["repeats"].value) if "repeats" in figures else 1


def get_distance(figures: Figures) -> float:
    if "distance" in figures:
        return figures["distance"].value
    if "lengths" in figures and "pool" in figures:
        return figures["lengths"].value * figures["pool"].value
    return figures["named_distance"].value if "named_distance" in figures else 0


def get_duration(figures: Figures, activity: str | None, context: ParseContext) -> float:
    distance_m = get_distance(figures)
    unit_count = distance_m / get_pace_unit(figures, activity, context)
    if duration := figures.get("duration"):
        readings = [duration.value]
        if duration.could_be_hours and distance_m:
            has_tenths = not duration.value.is_integer()
            readings += [] if has_tenths else [duration.value * SECONDS_PER_MINUTE]
            readings.append(duration.value * unit_count)
        elif duration.could_be_hours and "repeats" not in figures:
            is_hours = duration.value < MAX_HOURS_WITHOUT_DISTANCE * SECONDS_PER_MINUTE
            return duration.value * (SECONDS_PER_MINUTE if is_hours else 1)
    elif pace := figures.get("pace"):
        # The "@ 24:10" of "5k @ 24:10" is the whole time.
        readings = [
            pace.value * unit_count,
            *([] if pace.unit_m or not distance_m else [pace.value]),
        ]
    else:
        return 0
    limits = get_limits(activity or "running")
    usual_readings = (
        item for item in readings if item and limits.is_usual_speed(distance_m / item)
    )
    possible_readings = (
        item for item in readings if distance_m <= item * limits.max_speed_m_per_sec
    )
    if activity == "cycling" and not duration:
        return next(usual_readings, 0)  # The "avg 15.30" of a ride is a speed.
    return next(usual_readings, None) or next(possible_readings, readings[0])


def get_speed(figures: Figures, activity: str | None, context: ParseContext) -> float | None:
    """Return the speed, in metres a second, that `figures` state or imply."""
    distance_m, duration_sec = get_distance(figures), get_duration(figures, activity, context)
    if distance_m and duration_sec:
        return distance_m / duration_sec
    if "pace" in figures and figures["pace"].value:
        return get_pace_unit(figures, activity, context) / figures["pace"].value
    return figures["speed"].value if "speed" in figures else None


def get_pace_unit(figures: Figures, activity: str | None, context: ParseContext) -> float:
    written_unit_m = figures["distance"].unit_m if "distance" in figures else None
    if "pace" in figures and (unit_m := figures["pace"].unit_m):
        return unit_m
    if unit_m := get_limits(activity).pace_unit_m:
        return unit_m * min(written_unit_m or 1, 1)  # A pace in a yard pool is per 100 yards.
    if written_unit_m and written_unit_m >= METERS_PER_KM:
        return written_unit_m
    return get_default_unit(context)


def get_default_unit(context: ParseContext) -> float:
    return METERS_PER_MILE if context.units == "lb" else METERS_PER_KM
