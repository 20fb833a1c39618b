"""Answers about goals: what is left, and when a target weight will be reached."""

from chalkline.analytics.goals.implied import list_implied_goals
from chalkline.analytics.goals.progress import (
    GoalProgress,
    filter_goals,
    get_tracked_key,
    list_goal_progress,
)
from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.analytics.models import Goal
from chalkline.coach.answers.evidence import (
    build_follow_ups,
    build_metric_chart_card,
    build_metric_row,
)
from chalkline.coach.answers.metrics import handle_query_metric
from chalkline.coach.answers.wording import format_value, get_noun
from chalkline.coach.cards.progress import EvidenceRow, build_evidence_cards, build_goal_card
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import emphasize_text, format_count, format_date, format_quantity
from chalkline.coach.reply import FollowUp, Reply
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.commands.questions import QueryGoal, QueryMetric, QueryTarget

PROJECTION_CHART_DAYS = 90
FOOD_FOLLOW_UP = FollowUp("What should I eat?", "What should I eat to reach my protein?")


def handle_query_goal(command: QueryGoal, context: CommandContext) -> Reply:
    goals = list(context.user.goals.filter(active=True))
    if key := command.metric_key:
        goals = filter_goals(goals, key) or filter_goals(list_implied_goals(goals), key)
    if not goals:
        return build_no_goal_reply(command.metric_key, context)
    progress = list_goal_progress(context.user, goals, context.today)
    progress.sort(key=lambda item: item.metric.is_level)
    if len(goals) == 1 and goals[0].user_id:
        cards = [build_goal_card(progress[0])]
    else:
        cards = build_evidence_cards([build_goal_row(item, context) for item in progress])
    needs_protein = any(item.metric.key == "protein_g" and not item.is_met for item in progress)
    return Reply(
        [describe_progress(item, context) for item in progress],
        cards,
        follow_ups=[FOOD_FOLLOW_UP] if needs_protein else build_follow_ups("How was my week?"),
    )


def build_no_goal_reply(metric_key: str | None, context: CommandContext) -> Reply:
    if metric_key is None:
        sentence = (
            "You haven’t set any goals yet. Tell me one, such as “aim for 3 workouts a week”."
        )
        return Reply([sentence], follow_ups=build_follow_ups("Aim for 3 workouts a week"))
    reply = handle_query_metric(QueryMetric(metric_key=metric_key), context)
    noun = get_noun(resolve_metric(context.user, metric_key))
    reply.sentences.insert(0, f"You haven’t set a goal for {noun} yet.")
    return reply


def handle_query_target(command: QueryTarget, context: CommandContext) -> Reply:
    goal = Goal(
        metric=command.metric_key,
        period="day",
        target=command.target,
        unit=command.unit or context.units,
        direction="toward",
        start_date=context.today,
    )
    [progress] = list_goal_progress(context.user, [goal], context.today)
    if progress.current is None:
        return Reply([f"You have no recent {get_noun(progress.metric)} logged."])
    metric = resolve_metric(context.user, get_tracked_key(command.metric_key))
    card = build_metric_chart_card(
        metric, DateRange.from_end(context.today, PROJECTION_CHART_DAYS), context
    )
    return Reply([describe_progress(progress, context)], [card])


def describe_progress(progress: GoalProgress, context: CommandContext) -> str:
    if progress.metric.is_level:
        return describe_level_progress(progress, context)
    metric, is_weekly = progress.metric, progress.goal.period == "week"
    heading = f"{metric.label} {'this week' if is_weekly else 'today'}"
    target = format_value(metric, progress.target)
    if progress.current is None:
        return f"{heading}: nothing logged yet, against a goal of {emphasize_text(target)}."
    remaining = progress.target - progress.current
    balance = f"{format_value(metric, abs(remaining))} {'left' if remaining > 0 else 'over'}"
    if remaining <= 0 and progress.goal.direction == "atLeast":
        balance = "goal met"
    current = format_value(metric, progress.current)
    return f"{heading}: {current} of {target}, {emphasize_text(balance)}."


def describe_level_progress(progress: GoalProgress, context: CommandContext) -> str:
    metric, target = progress.metric, format_value(progress.metric, progress.target)
    noun = "trend weight" if metric.entry_kind == "weight" else get_noun(metric)
    if progress.current is None:
        return f"Your {get_noun(metric)} goal is {emphasize_text(target)}, with no recent entry."
    position = f"Your {noun} is {format_value(metric, progress.current)}"
    if progress.is_met:
        return f"{position}, so you’ve {emphasize_text(f'reached {target}')}."
    distance = emphasize_text(format_value(metric, abs(progress.target - progress.current)))
    share = f" and {progress.fraction:.0%} of the way there" if progress.fraction else ""
    return f"{position}, {distance} from {target}{share}.{describe_projection(progress, context)}"


def describe_projection(progress: GoalProgress, context: CommandContext) -> str:
    if progress.weekly_rate is None:
        return ""
    if progress.projected_date is None:
        return " It hasn’t moved that way enough in the last three weeks for me to give a date."
    rate = format_quantity(abs(progress.weekly_rate), progress.metric.unit, 2)
    day = emphasize_text(format_date(progress.projected_date, context.today))
    wait = format_count((progress.projected_date - context.today).days, "day")
    return f" At {rate} a week, you’d get there around {day}, in {wait}."


def build_goal_row(progress: GoalProgress, context: CommandContext) -> EvidenceRow:
    metric = progress.metric
    subtitle = f"Goal: {format_value(metric, progress.target)}"
    if progress.current is None:
        return EvidenceRow(metric.entry_kind, metric.label, subtitle)
    history = DateRange.from_end(context.today, DAYS_PER_WEEK)
    return build_metric_row(metric, progress.current, metric.label, subtitle, history)
