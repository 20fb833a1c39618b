"""Commands that answer a question from the logbook. None of them writes."""

from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from chalkline.core.bounds import MAX_NAME_LENGTH, YEAR
from chalkline.core.units import WeightUnit
from chalkline.parsing.commands.base import Command, CommandModel

Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
LogbookDate = Annotated[
    date, Field(ge=date(int(YEAR.minimum), 1, 1), le=date(int(YEAR.maximum), 12, 31))
]
DaySelection = Literal[
    "all_days",
    "weekdays",
    "weekends",
    "training_days",
    "lifting_days",
    "rest_days",
    "mondays",
    "tuesdays",
    "wednesdays",
    "thursdays",
    "fridays",
    "saturdays",
    "sundays",
]
Operation = Literal[
    "summary",
    "total",
    "average",
    "median",
    "highest",
    "lowest",
    "latest",
    "first",
    "change",
    "rate",
    "count_days",
    "count_missed_days",
    "streak",
]
Grouping = Literal["day", "week", "month", "weekday"]
Comparator = Literal["above", "at_least", "below", "at_most", "goal_met", "goal_missed"]
MealTime = Literal["breakfast", "lunch", "afternoon", "dinner", "snack"]
Nutrient = Literal["kcal", "protein_g", "carbs_g", "fat_g"]

THRESHOLD_OPERATIONS = {"summary", "count_days", "latest", "first", "streak"}
OPERATIONS_BY_GROUPING = {
    "week": {"average", "highest", "lowest", "rate", "count_days", "streak"},
    "month": {"average", "highest", "lowest", "rate"},
    "weekday": {"highest", "lowest"},
}


class Period(CommandModel):
    start: LogbookDate | None = Field(default=None, description="Omit for the whole history.")
    end: LogbookDate | None = Field(default=None, description="Inclusive. Omit for today.")

    @property
    def is_one_day(self) -> bool:
        return self.start is not None and self.start == self.end

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.start and self.end and self.start > self.end:
            raise ValueError("start must not be after end")
        return self


class Threshold(CommandModel):
    comparator: Comparator
    value: float | None = Field(default=None, description="Omit to use the goal's target.")
    unit: str = ""


class QueryMetric(Command):
    """Compute a figure from one metric's daily values, or compare two periods or kinds of day.

    Metric keys: kcal, protein_g, carbs_g, fat_g, weight, weight_trend, sleep_hours, training_days,
    lifting_days, volume, sets, reps, cardio_distance, cardio_time, habit:<key>, custom:<key>,
    muscle_sets:<muscle>, muscle_volume:<muscle>, muscle_sessions:<muscle>, and <name>:<exercise>,
    where the name is e1rm, top_load, max_reps, volume, sets, reps, sessions, distance or time.
    """

    metric_key: Name
    operation: Operation = "summary"
    periods: list[Period] = Field(default=[], max_length=2, description="Give two to compare.")
    days: list[DaySelection] = Field(default=[], max_length=2, description="Give two to compare.")
    per: Grouping = "day"
    threshold: Threshold | None = None
    rank_count: int = Field(default=1, ge=1, le=10, description="How many highest or lowest days.")
    unit: str = Field(default="", description="Omit to answer in the user's units.")

    @model_validator(mode="after")
    def check_qualifiers(self) -> Self:
        if self.threshold and self.operation not in THRESHOLD_OPERATIONS:
            raise ValueError(f"threshold needs an operation in {sorted(THRESHOLD_OPERATIONS)}")
        if self.per != "day" and self.operation not in OPERATIONS_BY_GROUPING[self.per]:
            raise ValueError(f"per={self.per} does not apply to {self.operation}")
        if self.days and self.operation in ("streak", "rate", "change"):
            raise ValueError(f"days does not apply to {self.operation}")
        if len(self.periods) == len(self.days) == 2:
            raise ValueError("compare either periods or days")
        return self


class QueryNutrition(Command):
    """Give calories and macros together, with each macro's share of the energy."""

    period: Period


class QueryRelativeProtein(Command):
    """Give daily protein per kilogram or pound of body weight."""

    period: Period
    unit: WeightUnit | None = Field(default=None, description="Omit for the user's unit.")


class QueryRecord(Command):
    """Find an exercise's best set, optionally for a number of reps or at a load."""

    exercise: Name
    measure: Literal["max_load", "1rm_est", "max_reps"] = "max_load"
    is_previous: bool = Field(default=False, description="True for the record that it replaced.")
    min_reps: int | None = Field(default=None, ge=1, le=1000)
    min_load: float | None = Field(default=None, gt=0)
    unit: WeightUnit | None = Field(default=None, description="Omit for the user's unit.")
    period: Period = Period()


class QueryLiftTotal(Command):
    """Add up the best sets of several lifts, as for a powerlifting total."""

    exercises: list[Name] = Field(min_length=2, max_length=5)


class ListRecords(Command):
    """List the personal records set in a period, or without one, the standing records."""

    exercise: Name | None = None
    period: Period | None = None


class QueryPace(Command):
    """Find the pace and time of a cardio exercise, optionally over one distance."""

    exercise: Name = "running"
    operation: Literal["fastest", "slowest", "average", "latest"] = "average"
    distance_m: float | None = Field(default=None, gt=0)
    period: Period = Period()


class QueryRpe(Command):
    """Average the RPE of working sets. The default is the last 30 days."""

    exercise: Name | None = None
    period: Period | None = None


class QuerySleepTimes(Command):
    """Find the usual times of going to bed and waking. The default is the last 30 days."""

    period: Period | None = None


class SearchWorkouts(Command):
    """List the sets of past training days, such as the last time an exercise was done."""

    exercise: Name | None = None
    muscle: Name | None = None
    is_lifting: bool = Field(default=False, description="True leaves out cardio.")
    order: Literal["latest", "first"] = "latest"
    day_count: int | None = Field(default=None, ge=1, le=10, description="Omit for every day.")
    period: Period = Period()


class SearchMeals(Command):
    """List, count or rank meals, optionally those with one food or at one time of day."""

    food: Name | None = None
    meal_time: MealTime | None = None
    selection: Literal["all", "average", "latest", "first", "highest", "lowest", "frequent"] = "all"
    nutrients: list[Nutrient] = Field(default=[], description="The first ranks the meals.")
    period: Period | None = Field(default=None, description="Omit for the last year.")


class SearchEntries(Command):
    """List entries of any kind, optionally those whose note or name contains `text`."""

    text: Name | None = None
    kind: Literal["sleep", "weight", "habit"] | None = None
    has_note: bool = False
    order: Literal["latest", "first"] = "latest"
    period: Period = Period()


class RankTraining(Command):
    """Rank the user's exercises by sessions, sets, volume or progress, or their muscles by sets."""

    measure: Literal["sessions", "sets", "volume", "e1rm", "top_load", "progress", "muscle_sets"]
    is_ascending: bool = False
    period: Period | None = None


class QueryGoal(Command):
    """Report progress toward the goal for a metric, or every goal: what is left, and by when."""

    metric_key: Name | None = None
    is_today_only: bool = Field(default=False, description="True leaves out longer-term goals.")
    planned_amount: float | None = Field(default=None, gt=0, description="To check that it fits.")


class QueryTarget(Command):
    """Say how far weight or a lift is from `target` and, for weight, when it will get there."""

    metric_key: Name = "weight"
    target: float
    is_relative: bool = Field(default=False, description="True if `target` is a signed change.")
    unit: WeightUnit | None = Field(default=None, description="Omit for the user's unit.")


class ProjectWeight(Command):
    """Say what the trend weight would be in `day_count` days, at its current weekly rate."""

    day_count: int = Field(ge=1, le=366)


class QueryConsistency(Command):
    """Report how regularly the user trained, kept a habit or logged a metric."""

    metric_key: Name = "training_days"
    period: Period | None = None


class QueryExpenditure(Command):
    """Estimate daily energy expenditure and the deficit or surplus, over the last 28 days."""


class QueryDeficit(Command):
    """Estimate the daily energy deficit or surplus in a period."""

    period: Period


class ReviewPeriod(Command):
    """Summarize training, food, sleep, weight and records. The default is the last 7 days."""

    period: Period | None = None


class ExplainPlateau(Command):
    """Say whether an exercise, or any, has stalled, and what changed in that time."""

    exercise: Name | None = None


class FindPatterns(Command):
    """Look for associations: between two metrics, between one and the others, or among all."""

    metric_keys: list[Name] = Field(default=[], max_length=2)


class SuggestLift(Command):
    """Suggest the next load for an exercise, or what to train next."""

    exercise: Name | None = None
    muscle: Name | None = None


class SuggestAlternatives(Command):
    """Suggest exercises that can replace one, given the user's equipment and injuries."""

    exercise: Name


class DescribePlans(Command):
    """List the user's workout plans, or the exercises of one."""

    title: str | None = Field(default=None, description="Omit for every plan.")


class SuggestFood(Command):
    """Suggest foods that cover what is left of today's protein goal."""


class DeclineQuestion(Command):
    """Say that a question cannot be answered from the logbook, and offer ones that can."""

    metric_key: Name | None = Field(default=None, description="The metric it is about, if any.")
