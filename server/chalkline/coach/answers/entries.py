"""Answers a search across every kind of entry."""

from django.db.models import Q, QuerySet

from chalkline.analytics.history import NEWEST_FIRST
from chalkline.coach.answers.entry_rows import MAX_ROW_COUNT, build_entry_cards, summarize_entry
from chalkline.coach.answers.periods import describe_searched_period, resolve_period
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import emphasize_text, format_count, format_full_day, quote_text
from chalkline.coach.reply import Reply
from chalkline.core.date_range import DateRange
from chalkline.logbook.models import Entry, Meal, WorkoutSet
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.rows import load_entries
from chalkline.logbook.selectors import build_date_filter
from chalkline.parsing.commands.questions import SearchEntries
from chalkline.parsing.questions.lexicon import FILLER_WORDS

OLDEST_FIRST = tuple(column.removeprefix("-") for column in NEWEST_FIRST)
MAX_DAY_ENTRY_COUNT = 20
MAX_SEARCH_WORD_COUNT = 5


def handle_search_entries(command: SearchEntries, context: CommandContext) -> Reply:
    date_range = resolve_period(command.period, context)
    scope = describe_scope(command, date_range, context)
    entries = filter_entries(command, date_range, context)
    ordering = OLDEST_FIRST if command.order == "first" else NEWEST_FIRST
    # The text filter scans the history, so it runs once for both the count and the shown entries.
    entry_ids = list(entries.order_by(*ordering).values_list("id", flat=True))
    if not entry_ids:
        return Reply([f"You have no entry {scope}."])

    is_one_day = date_range.day_count == 1
    shown_ids = entry_ids[: MAX_DAY_ENTRY_COUNT if is_one_day else MAX_ROW_COUNT]
    shown_rows = Entry.objects.filter_live(context.user).filter(id__in=shown_ids)
    shown = load_entries(shown_rows.order_by(*ordering))
    summary = f"You have {emphasize_text(format_count(len(entry_ids), 'entry', 'entries'))} {scope}"
    if is_one_day:
        descriptions = [
            describe_entry(entry, context)
            for entry in sorted(shown, key=lambda entry: entry.occurred_at)
        ]
    else:
        summary += f". The {command.order}"
        descriptions = [
            f"{describe_entry(entry, context)} {format_full_day(entry.local_date, context.today)}"
            for entry in (shown if command.kind else shown[:1])
        ]
    return Reply([f"{summary}: {'; '.join(descriptions)}."], build_entry_cards(shown, context))


def filter_entries(
    command: SearchEntries, date_range: DateRange, context: CommandContext
) -> QuerySet[Entry]:
    entries = Entry.objects.filter_live(context.user).filter(build_date_filter(date_range))
    if command.kind:
        entries = entries.filter(kind=command.kind)
    if command.has_note:
        entries = entries.exclude(note="")
    if command.text:
        # "The gym being busy" finds "Gym was busy".
        words = [word for word in command.text.split() if word not in FILLER_WORDS]
        for word in words[:MAX_SEARCH_WORD_COUNT] or [command.text]:
            entries = entries.filter(build_text_filter(word, context))
    return entries


def describe_scope(command: SearchEntries, date_range: DateRange, context: CommandContext) -> str:
    parts = [
        f"with {quote_text(command.text)}" if command.text else "",
        "with a note" if command.has_note else "",
        f"for {command.kind}" if command.kind else "",
        describe_searched_period(command.period, date_range, context.today),
    ]
    return " ".join(filter(None, parts))


def build_text_filter(text: str, context: CommandContext) -> Q:
    meals = Meal.objects.filter_live(context.user).filter(name__icontains=text)
    sets = WorkoutSet.objects.filter_live(context.user).filter(exercise__icontains=text)
    return (
        Q(note__icontains=text)
        | Q(id__in=meals.values("entry_id"))
        | Q(id__in=sets.values("entry_id"))
    )


def describe_entry(entry: EntryData, context: CommandContext) -> str:
    title, detail, quantity = summarize_entry(entry, context)
    parts = {"workout": [title, detail], "meal": [title, quantity]}.get(entry.kind)
    note = quote_text(entry.note) if entry.note else ""
    return ", ".join(filter(None, [*(parts or [title, quantity, detail]), note]))
