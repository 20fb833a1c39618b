"""Answers "why has my squat stalled?" with what changed between then and the weeks before."""

from dataclasses import dataclass, replace
from datetime import timedelta

from chalkline.analytics.exercises.plateaus import find_plateaus, list_trained_exercises
from chalkline.analytics.formulas.daily_values import DailyValues, aggregate_values, slice_values
from chalkline.analytics.formulas.plateau import Plateau
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.registry import resolve_metric, resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.coach.answers.evidence import build_metric_chart_card, build_metric_row
from chalkline.coach.answers.metrics import handle_query_metric
from chalkline.coach.answers.next_lift import list_injury_warnings
from chalkline.coach.answers.periods import build_recent_period
from chalkline.coach.answers.wording import format_value, get_day_noun
from chalkline.coach.cards.progress import EvidenceRow, build_evidence_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import emphasize_text, format_list, format_quantity
from chalkline.coach.reply import FollowUp, Reply, merge_replies
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.core.units import convert_from_kg
from chalkline.parsing.commands.questions import ExplainPlateau, QueryMetric
from chalkline.parsing.exercises.metrics import get_main_metric_key
from chalkline.training.progression.loads import PLATE_INCREMENTS, round_to_increment
from chalkline.training.progression.rule import DELOAD_FRACTION
from chalkline.training.selectors import find_last_top_set

MAX_NAMED_CHANGE_COUNT = 2
MIN_KNOWN_DAY_COUNT = 5
RULE = "A plateau takes 4 sessions over 3 weeks with no gain."
BEDTIME_FOLLOW_UP = FollowUp("Set a bedtime reminder", "Remind me every day at 10pm to go to bed")

# For each metric: the relative change that counts, and the titles for a decrease and an increase.
FACTORS = {
    "sleep_hours": (0.05, "Less sleep", "More sleep"),
    "kcal": (0.05, "Less food", "More food"),
    "protein_g": (0.1, "Less protein", "More protein"),
    "weight": (0.015, "Lower body weight", "Higher body weight"),
    "volume:{}": (0.15, "Less volume", "More volume"),
    "sessions:{}": (0.3, "Fewer sessions", "More sessions"),
}


@dataclass(frozen=True)
class FactorChange:
    metric: Metric
    title: str
    before: float
    during: float

    @property
    def suffix(self) -> str:
        if self.metric.is_level:
            return ""
        return (
            " a week" if self.metric.entry_kind == "workout" else f" a {get_day_noun(self.metric)}"
        )

    def describe(self) -> str:
        """Return `1 h less sleep a night`."""
        metric = (
            replace(self.metric, unit="", decimals=1) if self.metric.is_day_count else self.metric
        )
        before, during = (round(value, metric.decimals) for value in (self.before, self.during))
        return f"{format_value(metric, abs(during - before))} {self.title.lower()}{self.suffix}"

    def build_row(self, history: DateRange) -> EvidenceRow:
        subtitle = f"Was {format_value(self.metric, self.before)}{self.suffix}"
        return build_metric_row(self.metric, self.during, self.title, subtitle, history)


def handle_explain_plateau(command: ExplainPlateau, context: CommandContext) -> Reply:
    plateaus = find_plateaus(context.user, context.today)
    exercise = command.exercise or next(iter(plateaus), None)
    if exercise is None:
        return Reply(["None of your current lifts has stalled.", RULE])
    if exercise not in plateaus:
        periods = [build_recent_period(30, context.today)]
        query = QueryMetric(
            metric_key=get_main_metric_key(exercise), operation="change", periods=periods
        )
        verdict = Reply([f"I see no plateau in your {exercise}."], closing_sentences=[RULE])
        return merge_replies([verdict, handle_query_metric(query, context)])
    reply = explain_plateau(exercise, plateaus[exercise], context)
    if command.exercise is None and (others := list(plateaus)[1:]):
        reply.sentences.append(f"Also flat: {format_list(others)}.")
    return merge_replies([suggest_deload(exercise, context), reply])


def explain_plateau(exercise: str, plateau: Plateau, context: CommandContext) -> Reply:
    metric = resolve_metric(context.user, f"e1rm:{exercise}")
    # The first session of the plateau was the last gain, so it belongs to the weeks before.
    during = DateRange(plateau.date_range.start + timedelta(days=1), plateau.date_range.end)
    history = DateRange(during.get_preceding().start, context.today)
    changes = list_factor_changes(exercise, during, context)
    earlier_exercises = list_trained_exercises(context.user, during.get_preceding())
    length = emphasize_text(f"{plateau.session_count} sessions over {plateau.week_count} weeks")
    return Reply(
        [
            f"Your {exercise} has been flat for {length}, at an estimated 1RM of "
            f"{format_value(metric, plateau.best_value)}.",
            summarize_changes(changes, was_trained_before=exercise in earlier_exercises),
        ],
        [
            build_metric_chart_card(metric, history, context, is_plateau=True),
            *build_evidence_cards([change.build_row(history) for change in changes]),
        ],
        follow_ups=[BEDTIME_FOLLOW_UP]
        if any(item.title == "Less sleep" for item in changes)
        else [],
    )


def summarize_changes(changes: list[FactorChange], *, was_trained_before: bool) -> str:
    """Name the first changes. The evidence rows hold them all, with their figures."""
    if not changes:
        return "Nothing else you logged changed much in that time."
    summary = format_list([change.describe() for change in changes[:MAX_NAMED_CHANGE_COUNT]])
    has_training_change = any(change.metric.entry_kind == "workout" for change in changes)
    is_steady = was_trained_before and not has_training_change
    training = ", on about the same volume and frequency" if is_steady else ""
    return f"Compared with the weeks before, you’ve had {summary}{training}."


def list_factor_changes(
    exercise: str, during: DateRange, context: CommandContext
) -> list[FactorChange]:
    factors = {key.format(exercise): factor for key, factor in FACTORS.items()}
    metrics, before = resolve_metrics(context.user, factors), during.get_preceding()
    series = load_series(context.user, metrics.values(), DateRange(before.start, during.end))
    changes = []
    for key, (min_change, *titles) in factors.items():
        old, new = (measure_factor(metrics[key], series[key], item) for item in (before, during))
        if old and new and abs(new / old - 1) >= min_change:
            changes.append(FactorChange(metrics[key], titles[new > old], old, new))
    return changes


def measure_factor(metric: Metric, all_values: DailyValues, date_range: DateRange) -> float | None:
    """Return training as a weekly total, and anything else as a daily mean."""
    values = slice_values(all_values, date_range)
    if metric.entry_kind == "workout":
        return sum(values.values()) / date_range.day_count * DAYS_PER_WEEK
    return aggregate_values(values, "avg") if len(values) >= MIN_KNOWN_DAY_COUNT else None


def suggest_deload(exercise: str, context: CommandContext) -> Reply:
    top_set = find_last_top_set(context.user, exercise)
    warnings = list_injury_warnings([exercise], context)
    if warnings or top_set is None or not top_set.reps:
        return Reply(closing_sentences=warnings)
    increment = PLATE_INCREMENTS[context.units]
    lighter_load = convert_from_kg(top_set.load_kg, context.units) * (1 - DELOAD_FRACTION)
    load = format_quantity(
        max(increment, round_to_increment(lighter_load, increment)), context.units
    )
    request = f"Make a plan called Lighter week: {exercise} 3x{top_set.reps} at {load}"
    return Reply(
        closing_sentences=[
            "If your next session doesn’t move it, "
            f"try one lighter week, 3 sets of {top_set.reps} at {load}, then build back up."
        ],
        follow_ups=[FollowUp("Plan that week", request)],
    )
