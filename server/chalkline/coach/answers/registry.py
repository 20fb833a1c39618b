"""The handlers of questions, and of requests for charts, dashboards and goals."""

from collections.abc import Callable
from typing import Any

from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.coach.answers import (
    entries,
    food_lookups,
    goals,
    macros,
    meals,
    metrics,
    nutrition,
    patterns,
    plans,
    plateaus,
    projections,
    rankings,
    record_lists,
    records,
    reviews,
    sleep_times,
    workouts,
)
from chalkline.coach.answers.evidence import build_follow_ups, list_metric_follow_ups
from chalkline.coach.context import CommandContext
from chalkline.coach.handlers import charts, goal_changes
from chalkline.coach.handlers.workouts import build_next_target_reply
from chalkline.coach.reply import Reply
from chalkline.parsing.commands import progress, questions
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.meals import LookUpFood

HandlerTable = dict[type[Command], Callable[[Any, CommandContext], Reply]]

ABILITIES = (
    "I can’t answer that from your logbook, and I won’t guess. Ask me for totals, averages, "
    "records, streaks or trends in anything you log."
)


def handle_suggest_lift(command: questions.SuggestLift, context: CommandContext) -> Reply:
    return build_next_target_reply(command.exercise, context)


def handle_decline_question(command: questions.DeclineQuestion, context: CommandContext) -> Reply:
    follow_ups = build_follow_ups("How was my week?", "What are my records?")
    if command.metric_key:
        follow_ups = list_metric_follow_ups(resolve_metric(context.user, command.metric_key))
    return Reply([ABILITIES], follow_ups=follow_ups)


PROGRESS_QUERY_HANDLERS: HandlerTable = {
    questions.QueryMetric: metrics.handle_query_metric,
    questions.QueryNutrition: macros.handle_query_nutrition,
    questions.QueryRecord: records.handle_query_record,
    questions.QueryLiftTotal: records.handle_query_lift_total,
    questions.ListRecords: record_lists.handle_list_records,
    questions.QueryPace: workouts.handle_query_pace,
    questions.QuerySleepTimes: sleep_times.handle_query_sleep_times,
    questions.SearchWorkouts: workouts.handle_search_workouts,
    questions.SearchMeals: meals.handle_search_meals,
    questions.SearchEntries: entries.handle_search_entries,
    questions.RankTraining: rankings.handle_rank_training,
    questions.QueryGoal: goals.handle_query_goal,
    questions.QueryTarget: projections.handle_query_target,
    questions.ProjectWeight: projections.handle_project_weight,
    questions.QueryConsistency: reviews.handle_query_consistency,
    questions.ReviewPeriod: reviews.handle_review_period,
    questions.QueryExpenditure: nutrition.handle_query_expenditure,
    questions.SuggestFood: nutrition.handle_suggest_food,
    questions.ExplainPlateau: plateaus.handle_explain_plateau,
    questions.FindPatterns: patterns.handle_find_patterns,
    questions.SuggestLift: handle_suggest_lift,
    questions.DeclineQuestion: handle_decline_question,
    LookUpFood: food_lookups.handle_look_up_food,
    questions.DescribePlans: plans.handle_describe_plans,
    questions.SuggestAlternatives: plans.handle_suggest_alternatives,
    progress.ShowChart: charts.handle_show_chart,
    progress.SuggestMetrics: charts.handle_suggest_metrics,
}

PROGRESS_WRITE_HANDLERS: HandlerTable = {
    progress.CreateDashboard: charts.handle_create_dashboard,
    progress.AddWidget: charts.handle_add_widget,
    progress.SetGoal: goal_changes.handle_set_goal,
    progress.PlanWeightChange: goal_changes.handle_plan_weight_change,
    progress.PauseGoal: goal_changes.handle_pause_goal,
}
