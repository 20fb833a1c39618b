"""Commands that refer to the entry that was logged last."""

from datetime import date

from pydantic import Field

from chalkline.core.entry_types import EntryKind
from chalkline.core.units import WeightUnit
from chalkline.parsing.commands.base import Command

MAX_REPEATED_SETS = 20


class SetChange(Command):
    """The figures that differ from those of the last entry. Omitted ones stay the same."""

    value: float | None = Field(
        default=None,
        description="A measurement's value. For a set, whichever of load and reps it is closer to.",
    )
    reps: int | None = Field(default=None, description="Repetitions.")
    load: float | None = Field(default=None, description="The load, in `unit`.")
    unit: WeightUnit | None = Field(default=None, description="The unit of a load or body weight.")
    rpe: float | None = Field(default=None, description="Rating of perceived exertion, 1 to 10.")
    set_count: int | None = Field(
        default=None, ge=1, le=MAX_REPEATED_SETS, description="The number of sets."
    )
    target_exercise: str | None = Field(
        default=None, description="The exercise that is meant. Omit for the last one."
    )


class RepeatSet(SetChange):
    """Add sets like the last one logged: "another set", "same again but 6"."""


class CorrectEntry(SetChange):
    """Correct the entry that was logged last: "actually it was 102.5". Not for a meal's foods."""

    replaced_value: float | None = Field(default=None, description="The wrong figure, if stated.")
    is_last_set_only: bool = Field(default=False, description="Leave the earlier sets unchanged.")
    exercise: str | None = Field(default=None, description="The exercise that it should have been.")
    duration_sec: int | None = Field(default=None, description="Of cardio, a hold or sleep.")
    distance_m: float | None = Field(default=None, description="Distance in metres.")
    local_date: date | None = Field(default=None, description="The date that it should have had.")


class DeleteEntry(Command):
    """Delete what was logged last: "delete that"."""

    kind: EntryKind | None = Field(default=None, description="Only the last entry of this kind.")
    target_exercise: str | None = Field(default=None, description="Only this exercise's entry.")
    is_last_set_only: bool = Field(default=False, description="Keep the entry's earlier sets.")


class UndoChange(Command):
    """Undo the last change made through chat, be it a new entry, a correction or a deletion."""
