"""The calendar of a generated history. The same offset always gives the same values."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cached_property
from itertools import pairwise
from random import Random
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from chalkline.core.entry_types import EntryKind
from chalkline.logbook.payloads import EntryData, EntrySource

# Points of (day offset, value), in order of offset.
Curve = Sequence[tuple[int, float]]

PLATEAU_START_OFFSET = -30


@dataclass(frozen=True)
class SeedDay:
    # Days since the account was created. The generated past has negative offsets.
    offset: int
    local_date: date
    zone: ZoneInfo

    @cached_property
    def random(self) -> Random:
        return Random(str(self.offset))

    @property
    def is_in_plateau(self) -> bool:
        """Whether the squat has stalled, which coincides with less sleep and less food."""
        return self.offset >= PLATEAU_START_OFFSET

    def sample_boolean(self, probability: float) -> bool:
        return self.random.random() < probability

    def sample_time(self, hour: float) -> datetime:
        """Return a time in the 25 minutes that follow `hour`."""
        midnight = datetime.combine(self.local_date, time.min, self.zone)
        return midnight + timedelta(hours=hour, minutes=self.random.randrange(25))

    def interpolate_curve(self, curve: Curve) -> float:
        for (start, start_value), (end, end_value) in pairwise(curve):
            if self.offset <= end:
                fraction = max(0, self.offset - start) / (end - start)
                return start_value + fraction * (end_value - start_value)
        return curve[-1][1]

    def build_entry(
        self, kind: EntryKind, occurred_at: datetime, source: EntrySource = "chat", **fields: Any
    ) -> EntryData:
        return EntryData(
            id=UUID(int=self.random.getrandbits(128), version=4),
            kind=kind,
            occurred_at=occurred_at,
            local_date=self.local_date,
            source=source,
            **fields,
        )
