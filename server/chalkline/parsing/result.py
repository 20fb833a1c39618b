from dataclasses import dataclass, field

from chalkline.parsing.commands.base import Command


@dataclass
class ParseResult:
    """The commands read from a text, and the parts of it that were not understood."""

    commands: list[Command] = field(default_factory=list)
    unparsed: list[str] = field(default_factory=list)

    @property
    def is_complete(self) -> bool:
        return bool(self.commands) and not self.unparsed

    def extend(self, other: "ParseResult") -> None:
        self.commands += other.commands
        self.unparsed += other.unparsed
