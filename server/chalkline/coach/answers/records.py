"""Answers about the best sets of an exercise."""

from collections.abc import Sequence
from dataclasses import replace

from django.db.models import QuerySet

from chalkline.coach.answers.entry_rows import build_entry_cards
from chalkline.coach.answers.evidence import build_follow_ups
from chalkline.coach.answers.periods import describe_searched_period, resolve_period
from chalkline.coach.cards.base import Card
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    emphasize_text,
    format_count,
    format_full_day,
    format_list,
    format_quantity,
    format_weight,
)
from chalkline.coach.reply import FollowUp, Reply, build_chart_follow_up
from chalkline.core.units import convert_to_kg
from chalkline.logbook.models import WorkoutSet
from chalkline.logbook.selectors import build_date_filter, filter_working_sets, get_entries
from chalkline.parsing.commands.questions import QueryLiftTotal, QueryRecord
from chalkline.parsing.exercises.names import get_load_type

# A load typed in pounds and asked about in pounds must match itself after conversion.
LOAD_TOLERANCE_KG = 0.001
RANKINGS = {
    "max_load": ("-load_kg", "-reps"),
    "max_reps": ("-reps", "-load_kg"),
    "1rm_est": ("-estimated_1rm_kg",),
}
MEASURE_NAMES = {
    "max_load": "heaviest set",
    "max_reps": "best set for reps",
    "1rm_est": "best estimated 1RM",
}


def list_exercise_follow_ups(exercise: str | None) -> list[FollowUp]:
    if exercise is None:
        return build_follow_ups("What should I train next?")
    chart = build_chart_follow_up(exercise)
    if get_load_type(exercise) == "cardio":
        return [chart]
    return [chart, FollowUp("What next?", f"What should I do next on {exercise}?")]


def handle_query_record(command: QueryRecord, context: CommandContext) -> Reply:
    context = replace(context, units=command.unit or context.units)
    date_range = resolve_period(command.period, context)
    period = describe_searched_period(command.period, date_range, context.today)
    all_sets = filter_working_sets(context.user).filter(
        build_date_filter(date_range), exercise=command.exercise, reps__gt=0
    )
    min_load_kg = convert_to_kg(command.min_load or 0, context.units) - LOAD_TOLERANCE_KG
    sets = all_sets.filter(reps__gte=command.min_reps or 1, load_kg__gte=min_load_kg)
    limits, measures = describe_limits(command, context), list_measures(command)

    sentences = []
    best_sets = find_best_sets(sets, measures)
    if command.is_previous and best_sets:
        return describe_previous_record(sets, *next(iter(best_sets.items())), context)
    if not best_sets:
        sentences.append(f"You’ve logged no {command.exercise}{limits} {period}.")
        best_sets, limits = find_best_sets(all_sets, ["max_load", "max_reps"]), ""
    shown = list(best_sets.items())[:2]
    sentences += describe_best_sets(shown, f"on {command.exercise}{limits} {period}", context)
    cards = build_set_cards([best_set for _, best_set in shown], context)
    return Reply(
        sentences, cards, follow_ups=list_exercise_follow_ups(command.exercise) if cards else []
    )


def describe_previous_record(
    sets: QuerySet[WorkoutSet], measure: str, record: WorkoutSet, context: CommandContext
) -> Reply:
    """Describe the best of `sets` from before the day of `record`."""
    previous = find_best_sets(sets.filter(local_date__lt=record.local_date), [measure])
    name = f"{MEASURE_NAMES[measure]} on {record.exercise}"
    current_result = describe_best_set(measure, record, context)
    sentences = [f"Your {name} is still your first: {current_result}."]
    if previous:
        previous_result = describe_best_set(measure, previous[measure], context)
        sentences = [
            f"Your previous {name} was {previous_result}.",
            f"You beat it with {current_result}.",
        ]
    cards = build_set_cards([*previous.values(), record], context)
    return Reply(sentences, cards, follow_ups=list_exercise_follow_ups(record.exercise))


def build_set_cards(sets: Sequence[WorkoutSet], context: CommandContext) -> list[Card]:
    entry_ids = dict.fromkeys(item.entry.client_id for item in sets)
    return build_entry_cards(get_entries(context.user, entry_ids), context)


def list_measures(command: QueryRecord) -> list[str]:
    """Return the measure that was asked for, and then those that complete the picture."""
    load_type = get_load_type(command.exercise)
    if load_type == "assisted":
        return ["max_reps"]
    if load_type != "external" or (command.min_load and not command.min_reps):
        return ["max_reps", "max_load"]
    if command.min_reps or command.measure == "max_reps":
        return [command.measure]
    return list(dict.fromkeys([command.measure, "max_load", "1rm_est"]))


def find_best_sets(sets: QuerySet[WorkoutSet], measures: Sequence[str]) -> dict[str, WorkoutSet]:
    best_sets = {}
    for measure in measures:
        ranking = RANKINGS[measure]
        candidates = sets.filter(**{f"{ranking[0][1:]}__gt": 0}).select_related("entry")
        if best_set := candidates.order_by(*ranking, "occurred_at").first():
            best_sets[measure] = best_set
    return best_sets


def describe_limits(command: QueryRecord, context: CommandContext) -> str:
    load = (
        f" at {format_quantity(command.min_load, context.units)} or more"
        if command.min_load
        else ""
    )
    return load + (f" for {command.min_reps} or more reps" if command.min_reps else "")


def describe_best_sets(
    best_sets: list[tuple[str, WorkoutSet]], scope: str, context: CommandContext
) -> list[str]:
    """Describe each measure's best set. One set that holds both is described once."""
    if not best_sets:
        return []
    (measure, best_set), (other_measure, other_set) = best_sets[0], best_sets[-1]
    result = describe_best_set(measure, best_set, context)
    sentences = [f"Your {MEASURE_NAMES[measure]} {scope} is {result}."]
    if other_set != best_set:
        result = describe_best_set(other_measure, other_set, context)
        sentences.append(f"Your {MEASURE_NAMES[other_measure]} is {result}.")
    elif other_measure == "1rm_est" != measure:
        sentences.append(f"That’s an estimated 1RM of {format_estimate(best_set, context)}.")
    return sentences


def describe_best_set(measure: str, best_set: WorkoutSet, context: CommandContext) -> str:
    performance = format_count(best_set.reps or 0, "rep")
    if best_set.load_kg:
        performance = f"{format_weight(best_set.load_kg, context.units)} for {best_set.reps}"
    day = format_full_day(best_set.local_date, context.today)
    if measure == "1rm_est":
        return f"{format_estimate(best_set, context)}, from {performance} {day}"
    return f"{emphasize_text(performance)}, {day}"


def format_estimate(best_set: WorkoutSet, context: CommandContext) -> str:
    return emphasize_text(format_weight(best_set.estimated_1rm_kg or 0, context.units))


def handle_query_lift_total(command: QueryLiftTotal, context: CommandContext) -> Reply:
    sets = filter_working_sets(context.user).filter(reps__gt=0)
    bests = {
        name: find_best_sets(sets.filter(exercise=name), ["max_load", "1rm_est"])
        for name in command.exercises
    }
    if missing := [name for name, best in bests.items() if "1rm_est" not in best]:
        return Reply([f"I can’t add that up until you log {format_list(missing)} with a weight."])
    heaviest_sets = [best["max_load"] for best in bests.values()]
    total = format_weight(sum(item.load_kg for item in heaviest_sets), context.units)
    estimate_kg = sum(best["1rm_est"].estimated_1rm_kg or 0 for best in bests.values())
    sentence = (
        f"Your heaviest {format_list(command.exercises)} add up to {emphasize_text(total)}, "
        f"or {emphasize_text(format_weight(estimate_kg, context.units))} by estimated 1RM."
    )
    return Reply([sentence], build_set_cards(heaviest_sets, context))
