"""Starts a guided workout, and says what to train next."""

from collections.abc import Sequence

from chalkline.coach.cards.training import build_exercise_target_card, build_workout_plan_card
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    emphasize_text,
    format_count,
    format_effort,
    format_list,
    format_relative_day,
    format_weight,
    quote_text,
)
from chalkline.coach.handlers.workout_plans import describe_plan
from chalkline.coach.reply import FollowUp, Reply
from chalkline.coach.selectors import find_last_shown_plan_id, get_user_constraints
from chalkline.core.units import convert_to_kg
from chalkline.logbook.models import WorkoutSet
from chalkline.parsing.commands.questions import SuggestLift
from chalkline.parsing.commands.training import StartWorkout
from chalkline.parsing.training.titles import find_matching_titles
from chalkline.training.generation.movements import list_loaded_areas
from chalkline.training.models import WorkoutPlan, WorkoutPlanStep
from chalkline.training.selectors import choose_next_plan, find_last_top_set, list_workout_plans
from chalkline.training.sessions import start_workout_session

MAX_OFFERED_PLAN_COUNT = 4


def handle_start_workout(command: StartWorkout, context: CommandContext) -> Reply:
    plans = list(list_workout_plans(context.user))
    if not plans:
        return build_no_plans_reply()
    if command.plan_title:
        titles = find_matching_titles(command.plan_title, [plan.title for plan in plans])
        if not titles:
            return build_unknown_plan_reply(command.plan_title, plans)
        plans = [plan for plan in plans if plan.title in titles]
    elif command.is_last_shown:
        plan_id = find_last_shown_plan_id(context.user)
        plans = [plan for plan in plans if str(plan.id) == plan_id] or plans

    plan = choose_next_plan(plans)
    start_workout_session(user=context.user, plan=plan)
    first_step = describe_first_step(plan.steps.all()[0], context)
    return Reply(
        [f"Starting {emphasize_text(plan.title)}.", first_step], [build_workout_plan_card(plan)]
    )


def build_next_target_reply(exercise: str | None, context: CommandContext) -> Reply:
    """Say what comes next for `exercise`, or without one which plan is up next."""
    if exercise is None:
        if not (plans := list(list_workout_plans(context.user))):
            return build_no_plans_reply()
        plan = choose_next_plan(plans)
        steps = plan.steps.all()
        return Reply(
            [f"Up next is {describe_plan(plan)}.", describe_first_step(steps[0], context)],
            [build_workout_plan_card(plan)],
            closing_sentences=list_injury_warnings([step.exercise for step in steps], context),
        )
    if not (last_set := find_last_top_set(context.user, exercise)):
        return Reply([f"You haven’t logged {exercise} yet. Start with two reps to spare."])
    day = format_relative_day(last_set.local_date, context.today)
    top_set = emphasize_text(describe_set(last_set, context))
    return Reply(
        [f"Your top set of {exercise} {day} was {top_set}. Here’s your next target."],
        [build_exercise_target_card(exercise)],
        closing_sentences=list_injury_warnings([exercise], context),
    )


def describe_first_step(step: WorkoutPlanStep, context: CommandContext) -> str:
    """Quote the plan's load until a session has progressed it, and that session from then on."""
    amount = step.reps or format_count(step.duration_sec or 0, "second")
    text = f"First up: {step.exercise}, {format_count(step.sets, 'set')} of {amount}"
    last_set = find_last_top_set(context.user, step.exercise)
    if step.load and (last_set is None or last_set.occurred_at < step.prescribed_at):
        load_kg = convert_to_kg(step.load, step.load_unit)
        return f"{text} at {format_weight(load_kg, context.units)}."
    if last_set is None:
        return f"{text}."
    return f"{text}. Last time you did {describe_set(last_set, context)}."


def describe_set(workout_set: WorkoutSet, context: CommandContext) -> str:
    if workout_set.reps is None:
        return format_effort(workout_set.distance_m, workout_set.duration_sec, context.units)
    if not workout_set.load_kg:
        return format_count(workout_set.reps, "rep")
    return f"{format_weight(workout_set.load_kg, context.units)} for {workout_set.reps}"


def list_injury_warnings(exercises: Sequence[str], context: CommandContext) -> list[str]:
    warnings = []
    for area in sorted(get_user_constraints(context.user).injured_areas):
        if names := [name for name in exercises if area in list_loaded_areas(name)]:
            warnings.append(f"Mind your {area} on {format_list(names)}, and stop if it hurts.")
    return warnings


def build_no_plans_reply() -> Reply:
    return Reply(
        ["You don’t have a plan yet. Ask me for one, or add a starter plan on the Train tab."],
        follow_ups=[FollowUp("Build me a workout", "Give me a 45 minute full body workout")],
    )


def build_unknown_plan_reply(title: str, plans: Sequence[WorkoutPlan]) -> Reply:
    titles = [plan.title for plan in plans[:MAX_OFFERED_PLAN_COUNT]]
    return Reply(
        [f"You have no plan called {quote_text(title)}. I can start {format_list(titles, 'or')}."],
        follow_ups=[FollowUp(f"Start {title}", f"Start {title}") for title in titles],
    )


def handle_suggest_lift(command: SuggestLift, context: CommandContext) -> Reply:
    return build_next_target_reply(command.exercise, context)
