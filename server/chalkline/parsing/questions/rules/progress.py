"""Requests for a chart, a dashboard or a goal."""

from typing import Any

from chalkline.core.date_range import DAYS_PER_WEEK
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.progress import (
    AddWidget,
    CreateDashboard,
    PauseGoal,
    PlanWeightChange,
    SetGoal,
    ShowChart,
    SuggestMetrics,
)
from chalkline.parsing.commands.questions import Period
from chalkline.parsing.questions.qualifiers import take_period
from chalkline.parsing.questions.quantities import Quantity
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.subjects import take_metric_keys
from chalkline.parsing.temporal.calendar import get_rolling_range

AGGREGATIONS_BY_KIND = {"average": "avg", "total": "sum", "highest": "max", "best": "max"}
DIRECTIONS = {"above": "atLeast", "at_least": "atLeast", "below": "atMost", "at_most": "atMost"}
WEEKLY_CHART_DAY_COUNT = 90


def build_chart_request(question: Question) -> list[Command]:
    is_summary = question.take("summary")
    if not (question.take("chart") or is_summary):
        return []
    fields = take_chart_fields(question)
    if is_summary and fields["metric_keys"] in ([], ["training_days"]):
        return []
    if not fields["metric_keys"]:
        return [take_metric_suggestion(question)]
    if is_summary:
        fields["type"] = "summary"
    return [ShowChart(**fields), *take_extra_suggestions(question)]


def build_dashboard_request(question: Question) -> list[Command]:
    if not question.take("dashboard") or question.has("pause", "what", "status"):
        return []
    title = question.take_value("title") or question.take_value("destination") or ""
    if question.has("destination"):
        question.take("should")
        fields = take_chart_fields(question)
        if not fields["metric_keys"]:
            return [take_metric_suggestion(question)]
        return [AddWidget(**fields, dashboard_title=title)]
    keys = take_metric_keys(question)
    if question.take("loss", "gain"):
        keys = list(dict.fromkeys([*keys, "kcal", "protein_g"]))
    if question.take("exercises") or keys in (["training_days"], ["lifting_days"]):
        keys = list(dict.fromkeys([*keys, "volume", "sets"]))
    question.take("new", "add", "chart", "change", "intent", "remaining", "per_week", "per_day")
    question.take("days", "frequency", "consistency")
    period = take_period(question)
    if not keys:
        return [] if question.has("history") else [take_metric_suggestion(question)]
    dashboard = CreateDashboard(metric_keys=keys, title=title, period=period)
    return [dashboard, *take_extra_suggestions(question)]


def take_chart_fields(question: Question) -> dict[str, Any]:
    keys, period = take_metric_keys(question), take_period(question)
    chart_type = question.take_value("chart_type")
    if question.take("per_week"):
        chart_type = chart_type or "bar"
        weekly_range = get_rolling_range("day", WEEKLY_CHART_DAY_COUNT, question.context.today)
        period = period or Period(start=weekly_range.start)
    question.take("chart", "add", "new", "change", "loss", "gain", "compare", "per_day", "days")
    question.take("intent", "frequency", "consistency", "count", "streak", "heaviest")
    aggregation = question.take_first(AGGREGATIONS_BY_KIND)
    return {"metric_keys": keys, "type": chart_type, "aggregation": aggregation, "period": period}


def take_metric_suggestion(question: Question) -> SuggestMetrics:
    words = [
        word for kind in ("untracked", "food", "unknown") for word in question.take_values(kind)
    ]
    return SuggestMetrics(name=" ".join(words))


def take_extra_suggestions(question: Question) -> list[Command]:
    """In a list of subjects, an unknown word is a metric that is not tracked."""
    has_unknown_subject = question.has("conjunction") and question.has(
        "unknown", "untracked", "food"
    )
    return [take_metric_suggestion(question)] if has_unknown_subject else []


def build_goal_request(question: Question) -> list[Command]:
    is_named = question.take("goal")
    if not (question.take("intent", "set") or is_named):
        return []
    keys = take_metric_keys(question)
    if len(keys) != 1:
        return []
    if is_named and question.take("pause", "resume"):
        return [PauseGoal(metric_key=keys[0], is_resumed=question.has("resume"))]
    period = question.take_first({"per_week": "week", "per_day": "day"})
    quantity = question.take_value("quantity")
    if quantity is None and period == "day" and keys[0].startswith(("habit:", "training_days")):
        quantity = Quantity(1, "", None)
    if quantity is None:
        return []
    question.take("new", "add", "change", "count", "days", "review", "comparative", "should")
    question.take("deadline")
    target, unit = quantity.resolve_for(keys[0])
    if keys[0] == "weight":
        return [take_weight_change(question, target, unit, period)]
    bound = question.take_first({"limit": "atMost", "highest": "atMost", "lowest": "atLeast"})
    goal = {"metric_key": keys[0], "target": target, "unit": unit, "period": period}
    return [
        SetGoal.model_validate(
            {**goal, "direction": DIRECTIONS.get(quantity.comparator or "", bound)}
        )
    ]


def take_weight_change(
    question: Question, amount: float, unit: str, period: str | None
) -> PlanWeightChange:
    is_relative = question.take("loss", "gain") and not question.has("absolute")
    day_count = DAYS_PER_WEEK if period == "week" else question.take_value("deadline")
    target = -amount if is_relative and question.has("loss") else amount
    return PlanWeightChange(target=target, is_relative=is_relative, unit=unit, day_count=day_count)
