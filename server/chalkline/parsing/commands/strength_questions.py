"""Commands that derive a figure from an exercise's best sets. None of them writes."""

from typing import Self

from pydantic import Field, model_validator

from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.questions import Name


class EstimateLoad(Command):
    """Compute a percentage of an exercise's estimated 1RM, or the load possible for some reps."""

    exercise: Name
    percent: float | None = Field(default=None, gt=0, le=110)
    reps: int | None = Field(default=None, ge=2, le=20)

    @model_validator(mode="after")
    def check_basis(self) -> Self:
        if (self.percent is None) == (self.reps is None):
            raise ValueError("give either percent or reps")
        return self


class QueryRelativeStrength(Command):
    """Give an exercise's best load as a multiple of body weight."""

    exercise: Name
