"""Answers "what's 80% of my bench?", "what could I squat for 8?" and "bench to body weight?"."""

from chalkline.coach.answers.body_weight import find_trend_weight
from chalkline.coach.answers.records import (
    build_set_cards,
    describe_best_set,
    find_best_sets,
    list_exercise_follow_ups,
)
from chalkline.coach.context import CommandContext
from chalkline.coach.errors import UnanswerableError
from chalkline.coach.formatting import emphasize_text, format_number, format_weight
from chalkline.coach.reply import Reply
from chalkline.logbook.models import WorkoutSet
from chalkline.logbook.records import get_epley_factor
from chalkline.logbook.selectors import filter_working_sets
from chalkline.parsing.commands.strength_questions import EstimateLoad, QueryRelativeStrength


def handle_estimate_load(command: EstimateLoad, context: CommandContext) -> Reply:
    best_set = require_best_set(command.exercise, "1rm_est", context)
    if command.percent:
        fraction, opening = command.percent / 100, f"{command.percent:g}% of that is"
    else:
        fraction = 1 / get_epley_factor(command.reps or 1)
        opening = f"For {command.reps} reps, that suggests about"
    load = format_weight((best_set.estimated_1rm_kg or 0) * fraction, context.units)
    estimate = describe_best_set("1rm_est", best_set, context)
    return Reply(
        [
            f"Your best estimated 1RM on {command.exercise} is {estimate}.",
            f"{opening} {emphasize_text(load)}.",
        ],
        build_set_cards([best_set], context),
        follow_ups=list_exercise_follow_ups(command.exercise),
    )


def handle_query_relative_strength(
    command: QueryRelativeStrength, context: CommandContext
) -> Reply:
    heaviest_set = require_best_set(command.exercise, "max_load", context)
    best_set = require_best_set(command.exercise, "1rm_est", context)
    weight_kg = find_trend_weight(context, "kg")
    if not weight_kg:
        return Reply(["For that I need a recent weigh-in."])
    load_ratio = emphasize_text(f"{format_number(heaviest_set.load_kg / weight_kg, 2)} times")
    estimate_ratio = format_number((best_set.estimated_1rm_kg or 0) / weight_kg, 2)
    return Reply(
        [
            f"Your heaviest {command.exercise}, "
            f"{format_weight(heaviest_set.load_kg, context.units)}, is {load_ratio} "
            f"your trend weight of {format_weight(weight_kg, context.units)}.",
            f"By estimated 1RM, it’s {estimate_ratio} times.",
        ],
        build_set_cards([heaviest_set, best_set], context),
        follow_ups=list_exercise_follow_ups(command.exercise),
    )


def require_best_set(exercise: str, measure: str, context: CommandContext) -> WorkoutSet:
    sets = filter_working_sets(context.user).filter(exercise=exercise, reps__gt=0)
    if best_sets := find_best_sets(sets, [measure]):
        return best_sets[measure]
    raise UnanswerableError(f"I have no estimated 1RM for {exercise} to work that out from.")
