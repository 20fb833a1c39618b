from pydantic import Field

from chalkline.parsing.commands.base import Command

MAX_FACT_LENGTH = 200


class RememberFact(Command):
    """Remember a lasting fact about the user: an injury, a diet, equipment or a preference."""

    text: str = Field(
        min_length=1,
        max_length=MAX_FACT_LENGTH,
        description="One fact in the first person, such as `I'm vegetarian`.",
    )


class ForgetFact(Command):
    """Forget a remembered fact that no longer holds."""

    subject: str = Field(min_length=1, description="Key words of the fact, such as `shoulder`.")


class ListFacts(Command):
    """List what the coach remembers about the user."""
