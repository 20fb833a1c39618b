"""Answers "what are my records?" and "any PRs this week?"."""

from chalkline.analytics.exercises.record_history import RecordEvent, list_record_events
from chalkline.coach.answers.entry_rows import MAX_ROW_COUNT
from chalkline.coach.answers.evidence import build_follow_ups
from chalkline.coach.answers.periods import describe_searched_period, resolve_period
from chalkline.coach.cards.progress import EvidenceRow, build_evidence_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    emphasize_text,
    format_count,
    format_date,
    format_full_day,
    format_list,
    format_number,
    format_quantity,
)
from chalkline.coach.reply import FollowUp, Reply
from chalkline.core.text import format_key
from chalkline.core.units import convert_from_kg, convert_to_kg
from chalkline.logbook.models import PersonalRecord
from chalkline.logbook.selectors import list_personal_records
from chalkline.parsing.commands.questions import ListRecords
from chalkline.parsing.questions.subjects import MAIN_LIFTS

RECORD_LABELS = {"1rm_est": "Est. 1RM", "max_reps": "Most reps"}


def handle_list_records(command: ListRecords, context: CommandContext) -> Reply:
    if command.period is None:
        return describe_standing_records(command.exercise, context)
    date_range = resolve_period(command.period, context)
    period = describe_searched_period(command.period, date_range, context.today)
    events = list_record_events(context.user, exercise=command.exercise, date_range=date_range)
    events = [event for event in events if event.improvement]
    noun = f"{command.exercise} record" if command.exercise else "record"
    if not events:
        follow_ups = build_follow_ups("What are my records?")
        return Reply([f"You haven’t beaten an earlier {noun} {period}."], follow_ups=follow_ups)
    latest = [describe_event(event) for event in events if event.date == events[0].date]
    day = "" if date_range.day_count == 1 else f", {format_full_day(events[0].date, context.today)}"
    sentences = [
        f"You set {emphasize_text(format_count(len(events), f'new {noun}'))} {period}.",
        f"The latest{day}: {format_list(latest)}.",
    ]
    return build_records_reply(sentences, events, context)


def describe_standing_records(exercise: str | None, context: CommandContext) -> Reply:
    main_records: dict[str, PersonalRecord] = {}
    for record in list_personal_records(context.user).exclude(type="max_load"):
        if exercise in (None, record.exercise):
            main_records.setdefault(record.exercise, record)
    if not main_records:
        return Reply(["You have no records yet. Log a set and it becomes your first."])
    ranked = sorted(
        main_records.values(),
        key=lambda record: (record.exercise not in MAIN_LIFTS, record.type, -record.value),
    )
    events = [build_standing_event(record, context) for record in ranked[:MAX_ROW_COUNT]]
    descriptions = [describe_event(event) for event in events[: len(MAIN_LIFTS)]]
    sentences = [f"Your top records: {format_list(descriptions)}."]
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
    performance = f"{format_quantity(event.load, event.unit)} for {event.reps}"
    if event.type == "max_reps":
        performance = format_quantity(event.value, event.unit)
    return f"{event.exercise} {emphasize_text(performance)}"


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
