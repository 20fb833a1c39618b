"""Starts a guided workout, and says what to train next."""

from collections.abc import Sequence

from chalkline.coach.answers.entry_rows import describe_sets
from chalkline.coach.cards.training import build_exercise_target_card, build_workout_plan_card
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    emphasize_text,
    format_count,
    format_list,
    format_quantity,
    format_relative_day,
    quote_text,
)
from chalkline.coach.handlers.workout_plans import describe_plan
from chalkline.coach.reply import FollowUp, Reply
from chalkline.coach.selectors import find_last_shown_plan_id, get_user_constraints
from chalkline.logbook.models import WorkoutSet
from chalkline.parsing.commands.questions import SuggestLift
from chalkline.parsing.commands.training import StartWorkout
from chalkline.parsing.training.titles import find_matching_titles
from chalkline.training.generation.movements import list_loaded_areas
from chalkline.training.models import WorkoutPlan, WorkoutPlanStep
from chalkline.training.selectors import (
    choose_next_plan,
    list_last_session_sets,
    list_workout_plans,
)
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


def handle_suggest_lift(command: SuggestLift, context: CommandContext) -> Reply:
    """The app computes the target for the card, so the text states only what was logged."""
    if (exercise := command.exercise) is None:
        return build_next_plan_reply(context)
    if not (last_sets := list_last_session_sets(context.user, exercise)):
        return Reply([f"You haven’t logged {exercise} yet. Start with two reps to spare."])
    return Reply(
        [describe_last_session(last_sets, context), f"Here’s your next {exercise} target."],
        [build_exercise_target_card(exercise)],
        closing_sentences=list_injury_warnings([exercise], context),
    )


def build_next_plan_reply(context: CommandContext) -> Reply:
    if not (plans := list(list_workout_plans(context.user))):
        return build_no_plans_reply()
    plan = choose_next_plan(plans)
    steps = plan.steps.all()
    return Reply(
        [f"Up next is {describe_plan(plan)}.", describe_first_step(steps[0], context)],
        [build_workout_plan_card(plan)],
        closing_sentences=list_injury_warnings([step.exercise for step in steps], context),
    )


def describe_first_step(step: WorkoutPlanStep, context: CommandContext) -> str:
    """Quote the plan only until a session follows it. From then on, the app computes the target."""
    text = f"First up: {step.exercise}, {format_count(step.sets, 'set')}"
    last_sets = list_last_session_sets(context.user, step.exercise)
    if not last_sets:
        return f"{text} of {describe_prescription(step, context)}."
    if last_sets[-1].occurred_at < step.prescribed_at:
        text += f" of {describe_prescription(step, context)}"
    return f"{text}. {describe_last_session(last_sets, context)}"


def describe_prescription(step: WorkoutPlanStep, context: CommandContext) -> str:
    amount = str(step.reps or format_count(step.duration_sec or 0, "second"))
    # The app rounds a load in the other unit to its plates, so that load is not quoted.
    if not step.load or step.load_unit != context.units:
        return amount
    return f"{amount} at {format_quantity(step.load, step.load_unit, 2)}"


def describe_last_session(sets: Sequence[WorkoutSet], context: CommandContext) -> str:
    day = format_relative_day(sets[0].local_date, context.today)
    return f"Last time, {day}, you did {emphasize_text(describe_sets(sets, context.units))}."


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
