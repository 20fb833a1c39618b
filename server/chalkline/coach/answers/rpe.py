"""Answers "what's my average RPE on squats?"."""

from django.db.models import Avg, Count

from chalkline.analytics.history import list_latest_entries
from chalkline.coach.answers.entry_rows import MAX_ROW_COUNT, build_entry_cards
from chalkline.coach.answers.periods import build_recent_period, describe_period, resolve_period
from chalkline.coach.answers.records import list_exercise_follow_ups
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import emphasize_text, format_count, format_number
from chalkline.coach.reply import Reply
from chalkline.logbook.selectors import build_date_filter, filter_working_sets
from chalkline.parsing.commands.questions import QueryRpe

DEFAULT_DAY_COUNT = 30


def handle_query_rpe(command: QueryRpe, context: CommandContext) -> Reply:
    default_period = build_recent_period(DEFAULT_DAY_COUNT, context.today)
    date_range = resolve_period(command.period or default_period, context)
    scope = describe_period(date_range, context.today)
    sets = filter_working_sets(context.user).filter(build_date_filter(date_range), rpe__gt=0)
    if command.exercise:
        sets, scope = sets.filter(exercise=command.exercise), f"on {command.exercise} {scope}"
    summary = sets.aggregate(mean=Avg("rpe"), set_count=Count("*"))
    if not summary["set_count"]:
        hint = "To log it, add it to a set, as in “squat 100x5 rpe 8”."
        return Reply([f"You’ve logged no RPE {scope}."], closing_sentences=[hint])
    figure = emphasize_text(f"RPE {format_number(summary['mean'])}")
    sample = format_count(summary["set_count"], "rated set")
    sentence = f"You averaged {figure} {scope}, over {sample}."
    cards = build_entry_cards(list_latest_entries(context.user, sets, MAX_ROW_COUNT), context)
    return Reply([sentence], cards, follow_ups=list_exercise_follow_ups(command.exercise))
