from datetime import UTC, datetime

from chalkline.parsing.commands.questions import Period
from chalkline.parsing.context import MetricDefinition, ParseContext
from chalkline.parsing.message import parse_message

FRIDAY_CONTEXT = ParseContext(
    now=datetime(2027, 1, 8, 15, tzinfo=UTC),
    exercise_names=frozenset({"bench press", "squat"}),
    habit_keys=frozenset({"meditation"}),
    custom_metrics=(
        MetricDefinition("steps", "Steps", aggregation="sum"),
        MetricDefinition("waist", "Waist", "cm"),
    ),
)
THIS_WEEK = Period(start="2027-01-04", end="2027-01-10")
LAST_WEEK = Period(start="2026-12-28", end="2027-01-03")


def parse_command(text, context=FRIDAY_CONTEXT):
    [command] = parse_message(text, context).commands
    return command
