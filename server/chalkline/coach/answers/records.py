"""Answers about best sets and personal records."""

from collections.abc import Sequence
from dataclasses import replace

from django.db.models import QuerySet

from chalkline.analytics.exercises.record_history import RecordEvent, list_record_events
from chalkline.analytics.metrics.sources import build_date_filter, filter_working_sets
from chalkline.coach.answers.entry_rows import MAX_ROW_COUNT, build_entry_cards
from chalkline.coach.answers.periods import describe_day, describe_searched_period, resolve_period
from chalkline.coach.cards.progress import EvidenceRow, build_evidence_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    emphasize_text,
    format_count,
    format_date,
    format_list,
    format_number,
    format_quantity,
    format_weight,
)
from chalkline.coach.handlers.workouts import describe_set
from chalkline.coach.reply import FollowUp, Reply
from chalkline.core.text import format_key
from chalkline.core.units import convert_from_kg, convert_to_kg
from chalkline.logbook.models import PersonalRecord, WorkoutSet
from chalkline.logbook.selectors import get_entries, list_personal_records
from chalkline.parsing.commands.questions import ListRecords, QueryRecord
from chalkline.parsing.exercises import get_load_type

# A load typed in pounds and asked about in pounds must match itself after conversion.
LOAD_TOLERANCE_KG = 0.001
RECORD_LABELS = {"1rm_est": "Est. 1RM", "max_reps": "Most reps"}
RANKINGS = {
    "max_load": ("-load_kg", "-reps"),
    "max_reps": ("-reps", "-load_kg"),
    "1rm_est": ("-estimated_1rm_kg",),
}
MEASURE_NAMES = {
    "max_load": "heaviest set",
    "max_reps": "most reps",
    "1rm_est": "best estimated 1RM",
}


def list_exercise_follow_ups(exercise: str) -> list[FollowUp]:
    return [
        FollowUp("Chart it", f"Chart my {exercise}"),
        FollowUp("What next?", f"What should I do next on {exercise}?"),
    ][: 1 if get_load_type(exercise) == "cardio" else 2]


def handle_query_record(command: QueryRecord, context: CommandContext) -> Reply:
    context = replace(context, units=command.unit or context.units)
    date_range = resolve_period(command.period, context)
    period = describe_searched_period(command.period, date_range, context.today)
    all_sets = filter_working_sets(context.user).filter(
        build_date_filter(date_range), exercise=command.exercise, reps__gt=0
    )
    min_load_kg = convert_to_kg(command.min_load or 0, context.units) - LOAD_TOLERANCE_KG
    sets = all_sets.filter(reps__gte=command.min_reps or 1, load_kg__gte=min_load_kg)
    limits = describe_limits(command, context)

    sentences = []
    best_sets = find_best_sets(sets, list_measures(command))
    if not best_sets:
        sentences.append(f"You’ve logged no {command.exercise}{limits} {period}.")
        best_sets, limits = find_best_sets(all_sets, ["max_load", "max_reps"]), ""
    for index, (measure, best_set) in enumerate(list(best_sets.items())[:2]):
        scope = f" on {command.exercise}{limits} {period}" if index == 0 else ""
        result = describe_best_set(measure, best_set, context)
        day = describe_day(best_set.local_date, context.today)
        sentences.append(f"Your {MEASURE_NAMES[measure]}{scope}: {result}, {day}.")
    entry_ids = dict.fromkeys(item.entry.client_id for item in list(best_sets.values())[:2])
    cards = build_entry_cards(get_entries(context.user, entry_ids), context)
    return Reply(
        sentences, cards, follow_ups=list_exercise_follow_ups(command.exercise) if cards else []
    )


def list_measures(command: QueryRecord) -> list[str]:
    """Return the measure that was asked for, and then those that complete the picture."""
    load_type = get_load_type(command.exercise)
    if load_type == "assisted" or (command.min_load and not command.min_reps):
        return ["max_reps"] if load_type == "assisted" else ["max_reps", "max_load"]
    if load_type != "external":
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


def describe_best_set(measure: str, best_set: WorkoutSet, context: CommandContext) -> str:
    performance = describe_set(best_set, context)
    if measure != "1rm_est":
        return emphasize_text(performance)
    estimate = format_weight(best_set.estimated_1rm_kg or 0, context.units)
    return f"{emphasize_text(estimate)}, from {performance}"


def handle_list_records(command: ListRecords, context: CommandContext) -> Reply:
    if command.period is None:
        return describe_standing_records(command.exercise, context)
    date_range = resolve_period(command.period, context)
    period = describe_searched_period(command.period, date_range, context.today)
    events = list_record_events(context.user, exercise=command.exercise, date_range=date_range)
    events = [event for event in events if event.improvement]
    noun = f"{command.exercise} record" if command.exercise else "record"
    if not events:
        return Reply([f"You’ve set no new {noun} {period}."])
    latest = [describe_event(event) for event in events if event.date == events[0].date]
    sentences = [
        f"You set {emphasize_text(format_count(len(events), f'new {noun}'))} {period}.",
        f"The latest, {describe_day(events[0].date, context.today)}: {format_list(latest)}.",
    ]
    return build_records_reply(sentences, events, context)


def describe_standing_records(exercise: str | None, context: CommandContext) -> Reply:
    main_records: dict[str, PersonalRecord] = {}
    for record in list_personal_records(context.user).exclude(type="max_load"):
        if exercise in (None, record.exercise):
            main_records.setdefault(record.exercise, record)
    if not main_records:
        return Reply(["You have no records yet. Log a set and it becomes your first."])
    ranked = sorted(main_records.values(), key=lambda record: (record.type, -record.value))
    events = [build_standing_event(record, context) for record in ranked[:MAX_ROW_COUNT]]
    sentences = [f"Your top records: {format_list([describe_event(event) for event in events])}."]
    if len(ranked) > len(events):
        sentences.append(f"All {len(ranked)} exercises are under Records on the Progress tab.")
    return build_records_reply(sentences, events, context)


def build_standing_event(record: PersonalRecord, context: CommandContext) -> RecordEvent:
    is_estimate = record.type == "1rm_est"
    return RecordEvent(
        exercise=record.exercise,
        type="1rm_est" if is_estimate else "max_reps",
        date=record.local_date,
        entry_id=record.entry.client_id,
        value=convert_from_kg(record.value, context.units) if is_estimate else record.value,
        improvement=None,
        unit=context.units if is_estimate else "reps",
        reps=record.reps or 0,
        load=convert_from_kg(convert_to_kg(record.load, record.load_unit), context.units),
    )


def describe_event(event: RecordEvent) -> str:
    value = emphasize_text(format_quantity(event.value, event.unit))
    if event.type == "max_reps":
        return f"{event.exercise} {value}"
    performance = f"{format_quantity(event.load, event.unit)} for {event.reps}"
    return f"{event.exercise} {performance} (est. 1RM {value})"


def build_records_reply(
    sentences: list[str], events: list[RecordEvent], context: CommandContext
) -> Reply:
    rows = [
        EvidenceRow(
            entry_kind="workout",
            title=format_key(event.exercise),
            subtitle=f"{RECORD_LABELS[event.type]} · {format_date(event.date, context.today)}",
            value=format_number(event.value),
            unit=event.unit,
            entry_id=event.entry_id,
        )
        for event in events[:MAX_ROW_COUNT]
    ]
    exercise = events[0].exercise
    follow_ups = [FollowUp(f"Chart my {exercise}", f"Chart my {exercise}")]
    return Reply(sentences, build_evidence_cards(rows), follow_ups=follow_ups)
