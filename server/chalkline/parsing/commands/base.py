from datetime import date

from pydantic import BaseModel, ConfigDict, Field


class CommandModel(BaseModel):
    """The base of commands and of the values nested in them."""

    model_config = ConfigDict(frozen=True, extra="forbid", allow_inf_nan=False)


class Command(CommandModel):
    """One action. A subclass's docstring and field descriptions become an LLM tool's schema."""


class LogCommand(Command):
    """A command that creates one entry.

    Fields have no plausibility bounds: the handler checks those and asks for confirmation.
    """

    local_date: date | None = Field(
        default=None, description="The user's local date of the entry. Omit for today."
    )
    note: str = Field(default="", description="A remark that the user made about this entry.")
