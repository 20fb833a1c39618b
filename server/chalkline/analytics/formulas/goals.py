"""Whether a value meets a target, and how far along it is."""

TOWARD_TOLERANCE = 0.1


def is_target_met(value: float, target: float, direction: str) -> bool:
    """Return whether a day's or week's `value` meets `target`; `toward` allows 10% either way."""
    difference = round(value - target, 6)
    if direction == "atLeast":
        return difference >= 0
    if direction == "atMost":
        return difference <= 0
    return abs(difference) <= round(target * TOWARD_TOLERANCE, 6)


def resolve_milestone_direction(start: float, target: float, direction: str) -> str:
    """Return the side of `target` that counts as reached by a value that began at `start`."""
    if direction != "toward":
        return direction
    return "atMost" if target < start else "atLeast"


def compute_fraction(start: float, current: float, target: float) -> float:
    """Return the share of the distance from `start` to `target` that is covered, from 0 to 1."""
    if start == target:
        return float(current == target)
    return min(1.0, max(0.0, (current - start) / (target - start)))
