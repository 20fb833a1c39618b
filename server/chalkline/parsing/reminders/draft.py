import re
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

# Replaces each phrase that has been read.
GAP = "|"
EVERY = r"(?:every|each)"


@dataclass
class Draft:
    """The unread `text` of a request, and the `ScheduleValues` fields read from it so far."""

    text: str
    now: datetime
    fields: dict[str, Any] = field(default_factory=dict)

    @property
    def is_recurring(self) -> bool:
        return self.fields.get("frequency") not in (None, "once")

    def find(self, pattern: str) -> re.Match[str] | None:
        """Return the first match of `pattern` as whole words. A possessive does not match."""
        return re.search(rf"(?<![\w'])(?:{pattern})(?![\w'])", self.text)

    def take(self, pattern: str, replacement: str = GAP) -> re.Match[str] | None:
        match = self.find(pattern)
        if match:
            self.replace_span(*match.span(), replacement)
        return match

    def replace_span(self, start: int, end: int, replacement: str = GAP) -> None:
        self.text = f"{self.text[:start].rstrip()} {replacement} {self.text[end:].lstrip()}".strip()
