"""The charts, rows and follow-ups that go with an answer about a metric."""

from chalkline.analytics.charts.builder import build_chart
from chalkline.analytics.charts.types import ChartSpec, get_covering_range
from chalkline.analytics.metrics.definitions import Metric
from chalkline.coach.answers.periods import get_range_label, limit_to_last_year
from chalkline.coach.answers.wording import format_value, get_noun
from chalkline.coach.cards.base import Card
from chalkline.coach.cards.progress import EvidenceRow, build_chart_card
from chalkline.coach.context import CommandContext
from chalkline.coach.reply import FollowUp, build_chart_follow_up
from chalkline.core.date_range import DateRange
from chalkline.dashboards.starters import build_config, get_default_chart_type


def build_metric_chart_card(
    metric: Metric,
    date_range: DateRange,
    context: CommandContext,
    aggregation: str | None = None,
    *,
    is_plateau: bool = False,
) -> Card:
    date_range = limit_to_last_year(date_range)
    label = get_range_label(date_range, context.today)
    spec = ChartSpec(get_default_chart_type(metric), [metric.key], date_range, label, aggregation)
    return build_chart_card(build_chart(context.user, spec), context.today, is_plateau=is_plateau)


def build_metric_row(
    metric: Metric, value: float, title: str, subtitle: str, history: DateRange
) -> EvidenceRow:
    """Return a row that opens a chart of `metric`, reaching back over `history`."""
    number, _, unit = format_value(metric, value).partition(" ")
    chart_range = get_covering_range(history.start, history.end)
    config = build_config(
        get_default_chart_type(metric), chart_range, metric.default_aggregation, metric.key
    )
    return EvidenceRow(metric.entry_kind, title, subtitle, number, unit, chart_config=config)


def build_follow_ups(*questions: str) -> list[FollowUp]:
    return [FollowUp(question, question) for question in questions]


def list_metric_follow_ups(metric: Metric, answered_operation: str = "") -> list[FollowUp]:
    """Return other things to ask about `metric`."""
    noun = get_noun(metric)
    comparison = FollowUp("Against last week", f"Compare my {noun} this week with last week")
    if metric.entry_kind == "weight":
        follow_ups = {
            "rate": FollowUp("Weekly rate", "How fast is my weight changing?"),
            "goal": FollowUp("When will I get there?", "When will I reach my goal weight?"),
        }
    elif metric.is_level:
        follow_ups = {
            "change": FollowUp("How has it changed?", f"How has my {noun} changed?"),
            "highest": FollowUp("My highest", f"What’s my highest {noun}?"),
        }
    elif metric.is_day_count:
        streak = FollowUp("My streak", f"What’s my {noun} streak?")
        follow_ups = {"streak": streak, "compare": comparison}
    else:
        average = FollowUp("30-day average", f"What’s my average {noun} over the last 30 days?")
        follow_ups = {"compare": comparison, "average": average}
    follow_ups["chart"] = build_chart_follow_up(noun)
    return [item for operation, item in follow_ups.items() if operation != answered_operation]
