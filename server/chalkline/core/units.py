"""Unit conversions. This module imports no Django, so `parsing` can use it."""

from typing import Literal

WeightUnit = Literal["kg", "lb"]

KG_PER_LB = 0.45359
METERS_PER_KM = 1000
METERS_PER_MILE = 1609.344


def convert_to_kg(value: float, unit: str) -> float:
    return value * KG_PER_LB if unit == "lb" else value


def convert_from_kg(value_kg: float, unit: str) -> float:
    return value_kg / KG_PER_LB if unit == "lb" else value_kg
