"""The handler of each type of question."""

from collections.abc import Callable
from typing import Any

from chalkline.coach.answers import (
    entries,
    expenditure,
    food_lookups,
    food_suggestions,
    goals,
    macros,
    meals,
    metrics,
    next_lift,
    pace,
    patterns,
    plans,
    plateaus,
    projections,
    rankings,
    record_lists,
    records,
    reviews,
    rpe,
    sleep_times,
    strength,
    workouts,
)
from chalkline.coach.answers.unanswered import handle_decline_question
from chalkline.coach.context import CommandContext
from chalkline.coach.reply import Reply
from chalkline.parsing.commands import questions
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.meals import LookUpFood
from chalkline.parsing.commands.strength_questions import EstimateLoad, QueryRelativeStrength

QUESTION_HANDLERS: dict[type[Command], Callable[[Any, CommandContext], Reply]] = {
    questions.QueryMetric: metrics.handle_query_metric,
    questions.QueryNutrition: macros.handle_query_nutrition,
    questions.QueryRelativeProtein: macros.handle_query_relative_protein,
    questions.QueryRecord: records.handle_query_record,
    questions.QueryLiftTotal: records.handle_query_lift_total,
    EstimateLoad: strength.handle_estimate_load,
    QueryRelativeStrength: strength.handle_query_relative_strength,
    questions.ListRecords: record_lists.handle_list_records,
    questions.QueryPace: pace.handle_query_pace,
    questions.QueryRpe: rpe.handle_query_rpe,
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
    questions.QueryExpenditure: expenditure.handle_query_expenditure,
    questions.QueryDeficit: expenditure.handle_query_deficit,
    questions.SuggestFood: food_suggestions.handle_suggest_food,
    questions.SuggestLift: next_lift.handle_suggest_lift,
    questions.ExplainPlateau: plateaus.handle_explain_plateau,
    questions.FindPatterns: patterns.handle_find_patterns,
    questions.DeclineQuestion: handle_decline_question,
    LookUpFood: food_lookups.handle_look_up_food,
    questions.DescribePlans: plans.handle_describe_plans,
    questions.SuggestAlternatives: plans.handle_suggest_alternatives,
}
