"""Charts and dashboards from chat."""

from collections.abc import Sequence
from dataclasses import replace

from rapidfuzz import fuzz, process

from chalkline.analytics.charts.builder import build_chart
from chalkline.analytics.charts.types import (
    ChartSeries,
    ChartSpec,
    get_covering_range,
)
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.listing import list_metrics
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.coach.answers.evidence import build_follow_ups, list_metric_follow_ups
from chalkline.coach.answers.periods import (
    describe_period,
    get_range_label,
    limit_to_last_year,
    resolve_period,
)
from chalkline.coach.answers.wording import describe_how_to_log, format_value, get_noun
from chalkline.coach.cards.progress import build_chart_card, build_dashboard_card
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    capitalize_first,
    emphasize_text,
    format_count,
    format_list,
    quote_text,
)
from chalkline.coach.reply import Reply
from chalkline.core.text import format_key
from chalkline.dashboards import services
from chalkline.dashboards.models import MAX_TITLE_LENGTH
from chalkline.dashboards.starters import WidgetConfig, build_default_config
from chalkline.parsing.commands.progress import (
    AddWidget,
    CreateDashboard,
    ShowChart,
    SuggestMetrics,
)
from chalkline.parsing.commands.questions import Period

MACRO_KEYS = {"protein_g", "carbs_g", "fat_g"}
SUGGESTION_COUNT = 3
MIN_SIMILARITY = 60
COMMON_NOUNS = ("weight", "calories", "sleep")
AGGREGATION_WORDS = {
    "sum": "{} in all",
    "avg": "{} on average",
    "last": "last at {}",
    "max": "at best {}",
}


def handle_show_chart(command: ShowChart, context: CommandContext) -> Reply:
    config = build_widget_config(command, context)
    spec = replace(ChartSpec.from_range(context.today, **config), aggregation=command.aggregation)
    if command.period:
        date_range = resolve_period(command.period, context)
        if spec.type == "heatmap":
            date_range = limit_to_last_year(date_range)
        spec = replace(
            spec, date_range=date_range, range_label=get_range_label(date_range, context.today)
        )
    chart, period = build_chart(context.user, spec), describe_period(spec.date_range, context.today)
    figures = [describe_series(series) for series in chart.series]
    has_values = any(series.value is not None for series in chart.series)
    nouns = format_list(
        [get_noun(item.metric) for item in chart.series], "and" if has_values else "or"
    )
    if not has_values:
        return Reply(
            [f"You have no {nouns} logged {period}, so there’s nothing to chart yet."],
            closing_sentences=[describe_how_to_log(chart.series[0].metric)],
        )
    return Reply(
        [f"Here’s a chart of your {nouns} {period}: {format_list(figures)}."],
        [build_chart_card(chart, context.today)],
        follow_ups=list_metric_follow_ups(chart.series[0].metric, "chart"),
    )


def describe_series(series: ChartSeries) -> str:
    if series.value is None:
        return f"no {get_noun(series.metric)}"
    figure = emphasize_text(format_value(series.metric, series.value))
    return AGGREGATION_WORDS[series.aggregation].format(figure)


def handle_create_dashboard(command: CreateDashboard, context: CommandContext) -> Reply:
    metrics = list(resolve_metrics(context.user, command.metric_keys).values())
    title = capitalize_first(command.title.strip() or build_title(metrics))[:MAX_TITLE_LENGTH]
    # The first widget is the large one, which suits the line of a level best.
    metrics.sort(key=lambda metric: not metric.is_level)
    widgets = [
        build_default_config([metric]) | get_range_override(command.period, context)
        for metric in metrics
    ]
    dashboard = services.create_dashboard(user=context.user, title=title, widgets=widgets)
    size = format_count(len(widgets), "widget")
    sentence = f"Your {emphasize_text(title)} dashboard is on the Progress tab, with {size}."
    return Reply(
        [sentence], [build_dashboard_card(dashboard, [metric.label for metric in metrics])]
    )


def handle_add_widget(command: AddWidget, context: CommandContext) -> Reply:
    services.ensure_starter_dashboard(context.user)
    dashboard = context.user.dashboards.filter(title__icontains=command.dashboard_title).first()
    if dashboard is None:
        title = capitalize_first(command.dashboard_title or "overview")[:MAX_TITLE_LENGTH]
        dashboard = services.create_dashboard(user=context.user, title=title)
    services.add_widget(dashboard=dashboard, config=build_widget_config(command, context))
    metrics = resolve_metrics(context.user, command.metric_keys).values()
    nouns = format_list([get_noun(metric) for metric in metrics])
    sentence = f"I added {nouns} to {emphasize_text(dashboard.title)}."
    return Reply(
        [sentence], [build_dashboard_card(dashboard, [metric.label for metric in metrics])]
    )


def handle_suggest_metrics(command: SuggestMetrics, context: CommandContext) -> Reply:
    nouns = [get_noun(metric) for metric in list_metrics(context.user)]
    matches = process.extract(
        command.name, nouns, scorer=fuzz.token_set_ratio, score_cutoff=MIN_SIMILARITY
    )
    candidates = dict.fromkeys([*(match[0] for match in matches), *COMMON_NOUNS])
    nearest = list(candidates)[:SUGGESTION_COUNT]
    opening = (
        f"You don’t track {quote_text(command.name)} yet."
        if command.name
        else "What should it show?"
    )
    return Reply(
        [opening, f"I can chart {format_list(nearest, 'or')}, and anything else you log."],
        follow_ups=build_follow_ups(*(f"Chart my {noun}" for noun in nearest)),
    )


def build_widget_config(command: ShowChart, context: CommandContext) -> WidgetConfig:
    metrics = list(resolve_metrics(context.user, command.metric_keys).values())
    config = build_default_config(metrics, command.type)
    config |= get_range_override(command.period, context)
    return config | {"aggregation": command.aggregation or config["aggregation"]}


def get_range_override(period: Period | None, context: CommandContext) -> WidgetConfig:
    if period is None:
        return {}
    return {"range": get_covering_range(resolve_period(period, context).start, context.today)}


def build_title(metrics: Sequence[Metric]) -> str:
    has_macros = MACRO_KEYS.issubset(metric.key for metric in metrics)
    names = [
        "macros"
        if has_macros and metric.key in MACRO_KEYS
        else format_key(metric.subject).lower() or get_noun(metric)
        for metric in metrics
    ]
    return format_list(list(dict.fromkeys(names)))
