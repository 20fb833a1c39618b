"""The argument and the result of every rule."""

from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from typing import cast

from chalkline.accounts.models import User
from chalkline.analytics.exercises.plateaus import find_plateaus
from chalkline.analytics.formulas.daily_values import DailyValues
from chalkline.analytics.formulas.plateau import Plateau
from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.analytics.metrics.series import load_daily_values
from chalkline.coach.context import CommandContext
from chalkline.coach.reply import Reply
from chalkline.core.date_range import DateRange
from chalkline.core.entry_types import EntryKind
from chalkline.core.units import WeightUnit
from chalkline.logbook.models import Entry
from chalkline.logbook.selectors import build_date_filter
from chalkline.nudges.models import CoachNudge, NudgeReason

COOLDOWN_DAYS = 7
PLATEAU_COOLDOWN_DAYS = 28
PLATEAU_ACTIVE_DAYS = 14


@dataclass(frozen=True)
class NudgeDraft:
    reason: NudgeReason
    reply: Reply
    subjects: list[str] = field(default_factory=list)


class ScanContext(CommandContext):
    """Loads what several rules share, on first use."""

    @cached_property
    def plateaus(self) -> dict[str, Plateau]:
        return find_plateaus(self.user, self.today, PLATEAU_ACTIVE_DAYS)

    @cached_property
    def recent_nudges(self) -> list[CoachNudge]:
        start = self.get_recent_range(PLATEAU_COOLDOWN_DAYS).start
        return list(self.user.nudges.filter(local_date__gte=start))

    def get_recent_range(self, day_count: int) -> DateRange:
        return DateRange.from_end(self.today, day_count)

    def load_recent_values(self, metric_key: str, day_count: int) -> DailyValues:
        metric = resolve_metric(self.user, metric_key)
        return load_daily_values(self.user, metric, self.get_recent_range(day_count))

    def is_only_imported(self, kind: EntryKind, date_range: DateRange) -> bool:
        entries = Entry.objects.filter_live(self.user).filter(build_date_filter(date_range))
        return set(entries.filter(kind=kind).values_list("source", flat=True)) == {"import"}

    def was_sent(
        self, reason: NudgeReason, subject: str | None = None, day_count: int = COOLDOWN_DAYS
    ) -> bool:
        """Return whether the last `day_count` days have such a nudge. None matches any subject."""
        return any(
            nudge.reason == reason and (subject is None or subject in nudge.subjects)
            for nudge in self.recent_nudges
            if (self.today - nudge.local_date).days < day_count
        )


def build_scan_context(user: User, now: datetime) -> ScanContext:
    profile = user.profile
    return ScanContext(user, cast(WeightUnit, profile.units), now.astimezone(profile.zone))
