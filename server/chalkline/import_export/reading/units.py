from chalkline.core.units import METERS_PER_FOOT, METERS_PER_KM, METERS_PER_MILE, METERS_PER_YARD
from chalkline.import_export.errors import RowError

# Other apps convert with the exact factor, not with the rounded `KG_PER_LB`.
EXACT_KG_PER_LB = 0.45359237
CONVERSION_TOLERANCE = 0.00005

WEIGHT_UNITS = {
    **dict.fromkeys(["kg", "kgs", "kilogram", "kilograms"], "kg"),
    **dict.fromkeys(["lb", "lbs", "pound", "pounds"], "lb"),
}
METERS_BY_UNIT = {
    **dict.fromkeys(["m", "meters", "metres"], 1.0),
    **dict.fromkeys(["km", "kms", "kilometers", "kilometres"], METERS_PER_KM),
    **dict.fromkeys(["mi", "mile", "miles"], METERS_PER_MILE),
    **dict.fromkeys(["ft", "feet"], METERS_PER_FOOT),
    **dict.fromkeys(["yd", "yds", "yards"], METERS_PER_YARD),
}


def normalize_weight(value: float, unit_name: str) -> tuple[float, str]:
    """Return the weight in the unit it was entered in: 61.23496995 kg gives 135 lb."""
    unit = WEIGHT_UNITS.get(unit_name)
    if unit is None:
        raise RowError(f"The weight is in “{unit_name}”. It needs to be in kg or lb.")
    other_value, other_unit = (
        (value / EXACT_KG_PER_LB, "lb") if unit == "kg" else (value * EXACT_KG_PER_LB, "kg")
    )
    is_round = abs(other_value - round(other_value, 1)) < CONVERSION_TOLERANCE
    if is_round and value != round(value, 3):
        return round(other_value, 1), other_unit
    return round(value, 3), unit


def convert_to_meters(value: float, unit_name: str) -> float:
    if unit_name not in METERS_BY_UNIT:
        raise RowError(f"“{unit_name}” isn’t a unit of distance.")
    return round(value * METERS_BY_UNIT[unit_name], 2)
