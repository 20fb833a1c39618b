"""The records table, and the page of one exercise."""

from dataclasses import dataclass
from datetime import date

from django.db.models import Max, Min, Q
from django.http import Http404

from chalkline.accounts.models import User
from chalkline.analytics.charts.builder import build_chart
from chalkline.analytics.charts.types import Chart, ChartSpec
from chalkline.analytics.exercises.plateaus import find_plateaus
from chalkline.analytics.exercises.record_history import RecordEvent, list_record_events
from chalkline.analytics.history import list_latest_entries
from chalkline.core.text import format_key
from chalkline.core.units import convert_from_kg
from chalkline.logbook.models import PersonalRecord, WorkoutSet
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.selectors import filter_working_sets

NEW_RECORD_DAYS = 7
MAX_SESSION_COUNT = 20


@dataclass(frozen=True)
class ExerciseSummary:
    exercise: str
    unit: str
    today: date
    first_date: date
    last_date: date
    max_distance_m: float | None
    max_duration_sec: int | None
    records: dict[str, PersonalRecord]
    is_plateau: bool

    @property
    def label(self) -> str:
        return format_key(self.exercise)

    @property
    def estimated_one_rep_max(self) -> float | None:
        return self.get_load("1rm_est")

    @property
    def max_load(self) -> float | None:
        return self.get_load("max_load")

    @property
    def max_reps(self) -> float | None:
        return self.records["max_reps"].value if "max_reps" in self.records else None

    @property
    def main_record(self) -> PersonalRecord | None:
        return self.records.get("1rm_est") or self.records.get("max_reps")

    @property
    def is_new(self) -> bool:
        """Return whether the main record beat an earlier session within the last week."""
        record = self.main_record
        if record is None or record.local_date == self.first_date:
            return False
        return (self.today - record.local_date).days < NEW_RECORD_DAYS

    @property
    def metric_key(self) -> str:
        """Return the key of the metric that best shows progress in what was logged."""
        if self.main_record:
            name = "e1rm" if self.main_record.type == "1rm_est" else "max_reps"
        else:
            name = "distance" if self.max_distance_m else "time"
        return f"{name}:{self.exercise}"

    def get_load(self, record_type: str) -> float | None:
        record = self.records.get(record_type)
        return convert_from_kg(record.value, self.unit) if record else None


@dataclass(frozen=True)
class RecordsOverview:
    exercises: list[ExerciseSummary]
    latest_record: RecordEvent | None = None
    latest_record_chart: Chart | None = None


@dataclass(frozen=True)
class ExerciseHistory:
    summary: ExerciseSummary
    chart: Chart
    records: list[RecordEvent]
    sessions: list[EntryData]


def list_exercise_summaries(
    user: User, today: date, exercise: str | None = None
) -> list[ExerciseSummary]:
    """Return the summary of `exercise`, or of every exercise, the most recently trained first."""
    exercise_filter = Q(exercise=exercise) if exercise else Q()
    records: dict[str, dict[str, PersonalRecord]] = {}
    for record in PersonalRecord.objects.filter(exercise_filter, user=user):
        records.setdefault(record.exercise, {})[record.type] = record
    plateaus = find_plateaus(user, today)
    rows = (
        filter_working_sets(user)
        .filter(exercise_filter)
        .values("exercise")
        .annotate(
            first_date=Min("local_date"),
            last_date=Max("local_date"),
            max_distance_m=Max("distance_m"),
            max_duration_sec=Max("duration_sec"),
        )
    )
    return [
        ExerciseSummary(
            **row,
            unit=user.profile.units,
            today=today,
            records=records.get(row["exercise"], {}),
            is_plateau=row["exercise"] in plateaus,
        )
        for row in rows.order_by("-last_date", "exercise")
    ]


def get_records_overview(user: User, today: date) -> RecordsOverview:
    summaries = list_exercise_summaries(user, today)
    record_holders = {item.main_record: item for item in summaries if item.main_record}
    if not record_holders:
        return RecordsOverview(summaries)
    latest = record_holders[max(record_holders, key=lambda item: (item.local_date, item.value))]
    record = list_record_events(user, exercise=latest.exercise)[0]
    return RecordsOverview(summaries, record, build_exercise_chart(user, latest, "90d"))


def get_exercise_history(user: User, today: date, *, name: str, range: str) -> ExerciseHistory:
    summaries = list_exercise_summaries(user, today, name)
    if not summaries:
        raise Http404
    sets = WorkoutSet.objects.filter_live(user).filter(exercise=name)
    return ExerciseHistory(
        summary=summaries[0],
        chart=build_exercise_chart(user, summaries[0], range),
        records=list_record_events(user, exercise=name),
        sessions=list_latest_entries(user, sets, MAX_SESSION_COUNT),
    )


def build_exercise_chart(user: User, summary: ExerciseSummary, chart_range: str) -> Chart:
    keys = [summary.metric_key]
    spec = ChartSpec.from_range(summary.today, type="line", metric_keys=keys, range=chart_range)
    return build_chart(user, spec)
