"""The second argument of every command handler."""

from dataclasses import dataclass
from datetime import date, datetime

from chalkline.accounts.models import User
from chalkline.core.units import WeightUnit


@dataclass(frozen=True)
class CommandContext:
    user: User
    units: WeightUnit
    # When the user wrote the message, in the profile's time zone. Relative dates start here.
    written_at: datetime
    # The `source` of the entries that the message creates.
    source: str = "chat"
    # When set, new entries become confirmation cards with this reason and are not saved.
    confirmation_reason: str | None = None

    @property
    def today(self) -> date:
        return self.written_at.date()
