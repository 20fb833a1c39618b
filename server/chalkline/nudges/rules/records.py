"""Recent personal records that no nudge has announced."""

from datetime import timedelta

from chalkline.analytics.exercises.record_history import RecordEvent, list_record_events
from chalkline.coach.answers.evidence import build_follow_ups
from chalkline.coach.cards.progress import EvidenceRow, build_evidence_cards
from chalkline.coach.formatting import (
    capitalize_first,
    emphasize_text,
    format_list,
    format_number,
    format_quantity,
)
from chalkline.coach.reply import Reply
from chalkline.logbook.models import Entry
from chalkline.nudges.rules.context import NudgeDraft, ScanContext

MAX_RECORD_AGE = timedelta(hours=72)
MAX_LISTED_COUNT = 2


def find_record_nudge(context: ScanContext) -> NudgeDraft | None:
    records = [
        record
        for record in list_recent_records(context)
        if not context.was_sent("new_pr", get_subject(record))
        and record.exercise not in context.plateaus
    ]
    if not records:
        return None
    return NudgeDraft("new_pr", build_reply(records, context), list(map(get_subject, records)))


def get_subject(record: RecordEvent) -> str:
    return f"{record.date}:{record.exercise}"


def list_recent_records(context: ScanContext) -> list[RecordEvent]:
    """Return each exercise's latest record, if it beat an earlier day and was not imported."""
    date_range = context.get_recent_range(MAX_RECORD_AGE.days + 1)
    events = list_record_events(context.user, date_range=date_range)
    latest = {event.exercise: event for event in reversed(events) if event.improvement}.values()
    entries = Entry.objects.filter(
        user=context.user,
        client_id__in=[event.entry_id for event in latest],
        occurred_at__gte=context.written_at - MAX_RECORD_AGE,
    ).exclude(source="import")
    entry_ids = set(entries.values_list("client_id", flat=True))
    return [event for event in latest if event.entry_id in entry_ids]


def build_reply(records: list[RecordEvent], context: ScanContext) -> Reply:
    count = "a new personal record" if len(records) == 1 else f"{len(records)} personal records"
    by_relative_gain = sorted(records, key=lambda item: -(item.improvement or 0) / item.value)
    listed = by_relative_gain[:MAX_LISTED_COUNT]
    separator = ", led by" if len(records) > len(listed) else ":"
    descriptions = format_list(list(map(describe_record, listed)))
    return Reply(
        [f"You set {emphasize_text(count)}{separator} {descriptions}."],
        build_evidence_cards(list(map(build_row, listed))),
        closing_sentences=["Match that once more with clean reps before you go further."],
        follow_ups=build_follow_ups("Show my records"),
    )


def describe_record(record: RecordEvent) -> str:
    load = f"{format_quantity(record.load, record.unit)} " if record.type == "1rm_est" else ""
    return f"{record.exercise} {load}for {record.reps}"


def build_row(record: RecordEvent) -> EvidenceRow:
    measure = "Est. 1RM up" if record.type == "1rm_est" else "Up"
    subtitle = f"{measure} {format_quantity(record.improvement or 0, record.unit)}"
    title, value = capitalize_first(record.exercise), format_number(record.value)
    return EvidenceRow("workout", title, subtitle, value, record.unit, record.entry_id)
