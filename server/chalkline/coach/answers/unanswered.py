"""The reply to a question that the logbook cannot answer."""

from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.coach.answers.evidence import build_follow_ups, list_metric_follow_ups
from chalkline.coach.context import CommandContext
from chalkline.coach.reply import Reply
from chalkline.parsing.commands.questions import DeclineQuestion

ABILITIES = (
    "I can’t answer that from your logbook, and I won’t guess. Ask me for totals, averages, "
    "records, streaks or trends in anything you log."
)


def handle_decline_question(command: DeclineQuestion, context: CommandContext) -> Reply:
    follow_ups = build_follow_ups("How was my week?", "What are my records?")
    if command.metric_key:
        follow_ups = list_metric_follow_ups(resolve_metric(context.user, command.metric_key))
    return Reply([ABILITIES], follow_ups=follow_ups)
