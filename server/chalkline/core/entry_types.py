"""The types that parsed commands and stored entries share."""

from typing import Literal

EntryKind = Literal["workout", "meal", "weight", "sleep", "habit", "custom"]
SetType = Literal["working", "warmup", "drop", "failure"]
DailyAggregation = Literal["sum", "avg", "last"]
