"""Unit conversions. This module imports no Django, so `parsing` can use it."""

from typing import Literal

WeightUnit = Literal["kg", "lb"]

KG_PER_LB = 0.45359
LB_PER_STONE = 14
METERS_PER_FOOT = 0.3048
METERS_PER_YARD = 0.9144
METERS_PER_KM = 1000
METERS_PER_MILE = 1609.344
SECONDS_PER_MINUTE = 60
SECONDS_PER_HOUR = 3600
MINUTES_PER_HOUR = 60
HOURS_PER_DAY = 24
MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR


def convert_to_kg(value: float, unit: str) -> float:
    return value * KG_PER_LB if unit == "lb" else value


def convert_from_kg(value_kg: float, unit: str) -> float:
    return value_kg / KG_PER_LB if unit == "lb" else value_kg
