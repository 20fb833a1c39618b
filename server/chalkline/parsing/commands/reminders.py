from datetime import date, time
from typing import Annotated, Literal

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from chalkline.parsing.commands.base import Command, CommandModel

MAX_REMINDER_LENGTH = 200
MAX_INTERVAL = 99
MAX_DELAY_MIN = 366 * 24 * 60
# As a day or a week of a month.
LAST = -1

Frequency = Literal["once", "daily", "weekly", "monthly", "yearly"]
ScheduleProblem = Literal["invalid_date", "invalid_time", "too_frequent"]
ScheduleDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]


class ScheduleValues(CommandModel):
    """What the user said about when, in their local time. Omit whatever they did not say."""

    frequency: Frequency | None = None
    interval: int = Field(default=1, ge=1, le=MAX_INTERVAL)
    weekdays: list[Annotated[int, Field(ge=0, le=6)]] = Field(
        default=[], description="Monday is 0."
    )
    month_days: list[Annotated[int, Field(ge=LAST, le=31)]] = Field(
        default=[], description="-1 is the last day."
    )
    week_of_month: int | None = Field(
        default=None, ge=LAST, le=4, description="For 'the first Monday'. -1 is the last."
    )
    times: list[time] = Field(default=[], max_length=24)
    start_date: ScheduleDate | None = None
    end_date: ScheduleDate | None = None
    delay_min: int | None = Field(
        default=None, ge=1, le=MAX_DELAY_MIN, description="For 'in 45 minutes'."
    )
    # Only the parser sets these.
    is_meridiem_guessed: SkipJsonSchema[bool] = False
    problem: SkipJsonSchema[ScheduleProblem | None] = None


class CreateReminder(Command):
    """Set a one-time or recurring reminder."""

    text: str = Field(
        min_length=1, max_length=MAX_REMINDER_LENGTH, description="Such as 'Take your creatine'."
    )
    schedule: ScheduleValues
    adaptive: bool = Field(default=False, description="True only if it should follow progress.")
    condition_metric_key: str | None = Field(
        default=None, description="Fire only when the user is behind on this metric."
    )
    has_unknown_condition: SkipJsonSchema[bool] = False


class MoveReminder(Command):
    """Change when an existing reminder fires."""

    subject: str = Field(default="", description="Words of its text. Omit for the latest one.")
    schedule: ScheduleValues = ScheduleValues()
    shift_min: int = Field(
        default=0, ge=-MAX_DELAY_MIN, le=MAX_DELAY_MIN, description="Negative for earlier."
    )
    # The previous message's request, which is created if the coach questioned its schedule.
    previous_request: SkipJsonSchema[CreateReminder | None] = None


class ChangeReminderStatus(Command):
    """Pause, resume or cancel existing reminders."""

    action: Literal["pause", "resume", "cancel"]
    subject: str = Field(default="", description="Words of its text. Omit for the latest one.")
    applies_to_all: bool = Field(default=False, description="Every reminder that matches.")


class ListReminders(Command):
    """Show the user's reminders."""
