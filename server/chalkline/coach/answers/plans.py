"""Answers "what's in Upper A?" and "what can I do instead of bench press?"."""

from chalkline.coach.answers.evidence import build_follow_ups
from chalkline.coach.answers.next_lift import build_no_plans_reply, list_injury_warnings
from chalkline.coach.cards.training import build_workout_plan_card
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import emphasize_text, format_count, format_list
from chalkline.coach.handlers.workouts import MAX_OFFERED_PLAN_COUNT
from chalkline.coach.reply import Reply
from chalkline.coach.selectors import get_user_constraints
from chalkline.parsing.commands.questions import DescribePlans, SuggestAlternatives
from chalkline.parsing.exercises.names import get_exercise
from chalkline.training.generation.movements import list_alternatives
from chalkline.training.selectors import list_workout_plans

MAX_ALTERNATIVE_COUNT = 3


def handle_describe_plans(command: DescribePlans, context: CommandContext) -> Reply:
    plans = list(list_workout_plans(context.user))
    if not plans:
        return build_no_plans_reply()
    plans = [plan for plan in plans if plan.title == command.title] or plans
    titles = [plan.title for plan in plans]
    if len(plans) > 1:
        questions = [f"What’s in {title}?" for title in titles[:MAX_OFFERED_PLAN_COUNT]]
        sentence = f"You have {format_count(len(plans), 'plan')}: {format_list(titles)}."
        return Reply([sentence], follow_ups=build_follow_ups(*questions))
    exercises = format_list([step.exercise for step in plans[0].steps.all()])
    sentence = f"{emphasize_text(titles[0])} has {exercises}."
    return Reply([sentence], [build_workout_plan_card(plans[0])])


def handle_suggest_alternatives(command: SuggestAlternatives, context: CommandContext) -> Reply:
    equipment = get_user_constraints(context.user).equipment
    names = [
        exercise.name
        for exercise in map(get_exercise, list_alternatives(command.exercise))
        if exercise and (not equipment or exercise.equipment in (*equipment, "bodyweight"))
    ][:MAX_ALTERNATIVE_COUNT]
    if not names:
        return Reply([f"I don’t know a close swap for {command.exercise} that suits you."])
    options = format_list([emphasize_text(name) for name in names], "or")
    return Reply(
        [f"In place of {command.exercise}, try {options}."],
        closing_sentences=list_injury_warnings(names, context),
    )
