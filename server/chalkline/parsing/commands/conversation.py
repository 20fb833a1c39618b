from typing import Literal

from pydantic import Field

from chalkline.parsing.commands.base import Command

SafetyTopic = Literal[
    "self_harm", "chest_pain", "fainting", "disordered_eating", "medical", "drugs", "injury"
]
SmallTalkTopic = Literal["greeting", "thanks", "acknowledgement", "farewell", "help"]


class ReferToProfessional(Command):
    """Point the user to a professional, for a symptom, condition, drug or disordered eating."""

    topic: SafetyTopic


class AnswerSmallTalk(Command):
    """Answer a greeting or thanks, or, with `help`, list what the coach can do."""

    topic: SmallTalkTopic


class ResolveConfirmation(Command):
    """Apply the user's answer to the latest entry that awaits confirmation."""

    is_accepted: bool = Field(description="False discards the entry.")
    option_number: int | None = Field(default=None, ge=1, description="The chosen option, from 1.")
