"""Conversion between the units in which one metric can be written."""

from chalkline.core.units import KG_PER_LB, METERS_PER_KM, METERS_PER_MILE

# One table for each dimension, giving every unit's size in that dimension's base unit.
UNIT_SIZES: tuple[dict[str, float], ...] = (
    {"kg": 1, "lb": KG_PER_LB, "st": 14 * KG_PER_LB, "g": 0.001},
    {"m": 1, "km": METERS_PER_KM, "mi": METERS_PER_MILE, "cm": 0.01, "in": 0.0254},
    {"h": 3600, "min": 60, "s": 1},
    {"l": 1000, "dl": 100, "ml": 1, "oz": 29.5735, "cups": 240, "glasses": 250},
)
DISTANCE_UNITS = {"kg": "km", "lb": "mi"}


def get_conversion_factor(from_unit: str, to_unit: str) -> float | None:
    """Return the multiplier from `from_unit` to `to_unit`, or None if their dimensions differ."""
    if from_unit == to_unit or not from_unit:
        return 1
    for sizes in UNIT_SIZES:
        if from_unit in sizes and to_unit in sizes:
            return sizes[from_unit] / sizes[to_unit]
    return None


def convert_unit(value: float, from_unit: str, to_unit: str) -> float:
    """Return `value` in `to_unit`. Units that users made up have no conversion and count as is."""
    return value * (get_conversion_factor(from_unit, to_unit) or 1)
