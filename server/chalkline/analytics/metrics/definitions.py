"""Every metric that can be charted, asked about or made a goal.

A metric key is a name from `GENERAL_METRICS`, or `<name>:<subject>` with a name from
`SUBJECT_METRICS`, such as `e1rm:squat`.
"""

from dataclasses import dataclass, replace
from typing import Literal

from chalkline.analytics.formulas.daily_values import Aggregation
from chalkline.core.entry_types import EntryKind

MetricGroup = Literal["nutrition", "body", "training", "muscle", "exercise", "habit", "custom"]


@dataclass(frozen=True)
class Metric:
    """How to compute one value a day, and how to present it.

    Attributes:
        column: The field of the rows that `sources.ROW_LOADERS[entry_kind]` returns.
        stored_unit: The unit of `column`, unless its rows carry their own.
        daily_aggregation: How the rows of one day combine.
        default_aggregation: How days combine when the user does not say.
        is_level: True for a state that persists (weight), false for an amount a day (protein).
        subject: The exercise, muscle, habit or custom metric. Empty selects every row.
    """

    label: str
    group: MetricGroup
    entry_kind: EntryKind
    column: str = "value"
    unit: str = ""
    stored_unit: str = ""
    decimals: int = 0
    daily_aggregation: str = "sum"
    default_aggregation: Aggregation = "sum"
    is_level: bool = False
    is_higher_better: bool = False
    key: str = ""
    subject: str = ""

    @property
    def name(self) -> str:
        return self.key.partition(":")[0]

    @property
    def is_day_count(self) -> bool:
        """Return whether a day's value is 1 for done and 0 for not done."""
        return self.column.startswith("is_")


NUTRITION = Metric("", "nutrition", "meal", unit="g", default_aggregation="avg")
BODY = Metric("", "body", "sleep", decimals=1, default_aggregation="avg")
WEIGHT = replace(
    BODY,
    entry_kind="weight",
    unit="kg",
    daily_aggregation="first",
    default_aggregation="last",
    is_level=True,
)
TRAINING = Metric("", "training", "workout", is_higher_better=True)
DAYS = replace(TRAINING, column="is_done", unit="days", daily_aggregation="max")
SETS = replace(TRAINING, column="set_count", unit="sets")
REPS = replace(TRAINING, column="rep_count", unit="reps")
VOLUME = replace(TRAINING, column="volume_kg", unit="kg", stored_unit="kg")
DISTANCE = replace(TRAINING, column="total_distance_m", unit="km", stored_unit="m", decimals=1)
TIME = replace(TRAINING, column="total_duration_sec", unit="min", stored_unit="s", decimals=1)
BEST = replace(TRAINING, daily_aggregation="max", default_aggregation="max", is_level=True)
BEST_LOAD = replace(BEST, unit="kg", stored_unit="kg", decimals=1)

GENERAL_METRICS = {
    "kcal": replace(NUTRITION, label="Calories", column="total_kcal", unit="kcal"),
    "protein_g": replace(NUTRITION, label="Protein", column="protein", is_higher_better=True),
    "carbs_g": replace(NUTRITION, label="Carbs", column="carbs"),
    "fat_g": replace(NUTRITION, label="Fat", column="fat"),
    "weight": replace(WEIGHT, label="Weight"),
    "weight_trend": replace(WEIGHT, label="Trend weight"),
    "sleep_hours": replace(BODY, label="Sleep", unit="h", is_higher_better=True),
    "training_days": replace(DAYS, label="Training days"),
    "lifting_days": replace(DAYS, label="Lifting days", column="is_lifting"),
    "cardio_days": replace(DAYS, label="Cardio days", column="is_cardio"),
    "volume": replace(VOLUME, label="Volume"),
    "sets": replace(SETS, label="Working sets"),
    "reps": replace(REPS, label="Reps"),
    "cardio_distance": replace(DISTANCE, label="Cardio distance", column="cardio_distance_m"),
    "cardio_time": replace(TIME, label="Cardio time", column="cardio_duration_sec", decimals=0),
}

EXERCISE_METRICS = {
    "e1rm": replace(BEST_LOAD, label="{} estimated 1RM", column="best_1rm_kg"),
    "top_load": replace(BEST_LOAD, label="{} top load", column="top_load_kg"),
    "max_reps": replace(BEST, label="{} most reps", column="max_reps", unit="reps"),
    "volume": replace(VOLUME, label="{} volume"),
    "sets": replace(SETS, label="{} sets"),
    "reps": replace(REPS, label="{} reps"),
    "sessions": replace(DAYS, label="{} sessions"),
    "distance": replace(DISTANCE, label="{} distance"),
    "time": replace(TIME, label="{} time"),
}

SUBJECT_METRICS = {
    **{name: replace(metric, group="exercise") for name, metric in EXERCISE_METRICS.items()},
    "muscle_sets": replace(SETS, label="{} sets", group="muscle"),
    "muscle_volume": replace(VOLUME, label="{} volume", group="muscle"),
    "muscle_sessions": replace(DAYS, label="{} sessions", group="muscle"),
    "habit": replace(DAYS, label="{}", group="habit", entry_kind="habit"),
    "custom": Metric("{}", "custom", "custom", decimals=1),
}
