from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from chalkline.accounts.models import Profile

SCAN_TIME = time(19)


def get_due_scan_date(zone: ZoneInfo, now: datetime) -> date | None:
    """A scan stays due from `SCAN_TIME` to midnight, so a missed hour only delays it."""
    local_now = now.astimezone(zone)
    return local_now.date() if local_now.time() >= SCAN_TIME else None


def iterate_due_user_ids(now: datetime) -> Iterator[UUID]:
    profiles = Profile.objects.filter(
        proactive_enabled=True, is_onboarded=True, user__is_active=True
    )
    zone_names_by_date = defaultdict(list)
    for zone_name in profiles.values_list("timezone", flat=True).distinct():
        if scan_date := get_due_scan_date(ZoneInfo(zone_name), now):
            zone_names_by_date[scan_date].append(zone_name)
    for scan_date, zone_names in zone_names_by_date.items():
        due_profiles = profiles.filter(timezone__in=zone_names).exclude(
            user__nudge_scan__local_date__gte=scan_date
        )
        yield from due_profiles.values_list("user_id", flat=True).iterator()
