"""Turns the text of a cardio session into figures."""

import re
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from lark import Token, Transformer, v_args

from chalkline.core.units import (
    METERS_PER_KM,
    METERS_PER_MILE,
    METERS_PER_YARD,
    SECONDS_PER_HOUR,
    SECONDS_PER_MINUTE,
)
from chalkline.parsing.grammars import load_grammar
from chalkline.parsing.temporal.durations import parse_duration, parse_stopwatch_time
from chalkline.parsing.text.numbers import find_numbers

FigureKind = Literal[
    "distance", "named_distance", "lengths", "pool", "duration", "pace", "speed", "repeats"
]

PARSER = load_grammar(Path(__file__).parent)
NAMED_DISTANCES_M = {"marathon": 42_195, "mile": METERS_PER_MILE, "parkrun": 5000}
PACE_DISTANCE = re.compile(r"([15]00) ?[a-z]*$|(km?s?|kilomet\w+|mi|miles?)(?: pace)?$")


@dataclass(frozen=True)
class Figure:
    """A value in metres, seconds or metres a second.

    Attributes:
        unit_m: The length of the written unit of a distance or pace.
        could_be_hours: The value is an "a:b" time, read as minutes and seconds.
    """

    kind: FigureKind
    value: float
    unit_m: float | None = None
    could_be_hours: bool = False


@v_args(inline=True)
class FigureBuilder(Transformer[Token, list[Figure]]):
    """Lark calls the method that has the name of each rule in grammar.lark."""

    def start(self, *figures: Figure) -> list[Figure]:
        return list(figures)

    def distance(self, text: Token) -> Figure:
        numerator, denominator = (*find_numbers(text), 1)[:2]
        unit_m = get_unit_length(text)
        return Figure("distance", numerator / (denominator or 1) * unit_m, unit_m)

    def named_distance(self, text: Token) -> Figure:
        distance_m = next(value for name, value in NAMED_DISTANCES_M.items() if name in text)
        share = 0.5 if "half" in text else 0.25 if "quarter" in text else 1
        return Figure("named_distance", distance_m * share)

    def lengths(self, text: Token) -> Figure:
        return Figure("lengths", find_numbers(text)[0])

    def pool(self, text: Token) -> Figure:
        return Figure("pool", find_numbers(text)[0] * get_unit_length(text))

    def duration(self, text: Token) -> Figure:
        return Figure("duration", parse_duration(text))

    def stopwatch(self, text: Token) -> Figure:
        seconds = parse_stopwatch_time(text.rstrip(" hours"))
        is_short_form = text.count(":") == 1
        if is_short_form and "h" in text:
            return Figure("duration", seconds * SECONDS_PER_MINUTE)
        return Figure("duration", seconds, could_be_hours=is_short_form)

    def minutes(self, text: Token) -> Figure:
        if re.fullmatch(r"\d+\.[0-5]\d", text):
            return Figure("duration", parse_stopwatch_time(text.replace(".", ":")))
        return Figure("duration", find_numbers(text)[0] * SECONDS_PER_MINUTE)

    def pace(self, text: Token) -> Figure:
        minutes, *others = find_numbers(text)
        seconds = minutes * SECONDS_PER_MINUTE + (others[0] if re.search(r"\d:", text) else 0)
        unit = PACE_DISTANCE.search(text)
        unit_m = float(unit[1] or get_unit_length(unit[2])) if unit else None
        return Figure("pace", seconds, unit_m)

    def speed(self, text: Token) -> Figure:
        unit_m = METERS_PER_KM if "k" in text else METERS_PER_MILE
        return Figure("speed", find_numbers(text)[0] * unit_m / SECONDS_PER_HOUR)

    def repeats(self, text: Token) -> Figure:
        return Figure("repeats", find_numbers(text)[0])


def parse_figures(text: str) -> list[Figure]:
    return FigureBuilder().transform(PARSER.parse(text))


def get_unit_length(text: str) -> float:
    if "k" in text:
        return METERS_PER_KM
    if "mi" in text:
        return METERS_PER_MILE
    return METERS_PER_YARD if "y" in text else 1
