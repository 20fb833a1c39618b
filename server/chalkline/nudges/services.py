from datetime import date, datetime

from django.db import transaction
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.coach.services.replies import post_coach_message
from chalkline.core.locks import acquire_transaction_lock
from chalkline.events.publishing import publish_event
from chalkline.nudges.models import CoachNudge, NudgeScan
from chalkline.nudges.rules.context import build_scan_context
from chalkline.nudges.rules.inconsistency import find_inconsistency_nudge
from chalkline.nudges.rules.missed_goal import find_missed_goal_nudge
from chalkline.nudges.rules.plateau import find_plateau_nudge
from chalkline.nudges.rules.records import find_record_nudge
from chalkline.nudges.rules.recovery import find_recovery_nudge
from chalkline.nudges.selectors import get_due_scan_date

NOTIFICATIONS_TAG = "notifications"
# In order of priority.
RULES = (
    find_recovery_nudge,
    find_record_nudge,
    find_plateau_nudge,
    find_missed_goal_nudge,
    find_inconsistency_nudge,
)


@transaction.atomic
def run_daily_scan(user: User) -> None:
    """Scan `user` if that is due. The claim and the nudge commit together, or not at all."""
    now = timezone.now()
    scan_date = get_due_scan_date(user.profile.zone, now)
    if scan_date and claim_scan(user, scan_date):
        send_nudge(user=user, now=now)


def claim_scan(user: User, scan_date: date) -> bool:
    """Return whether this transaction is the first to record a scan of `user` on `scan_date`."""
    if NudgeScan.objects.filter(user=user, local_date__lt=scan_date).update(local_date=scan_date):
        return True
    _, is_created = NudgeScan.objects.get_or_create(user=user, defaults={"local_date": scan_date})
    return is_created


@transaction.atomic(savepoint=False)
def send_nudge(*, user: User, now: datetime) -> CoachNudge | None:
    """Send the nudge of the first rule that applies, unless the local date already has one."""
    if not user.profile.proactive_enabled:
        return None
    acquire_transaction_lock(f"nudges:{user.id}")
    context = build_scan_context(user, now)
    if any(nudge.local_date >= context.today for nudge in context.recent_nudges):
        return None
    draft = next(filter(None, (find_nudge(context) for find_nudge in RULES)), None)
    if draft is None:
        return None
    publish_event(user.id, NOTIFICATIONS_TAG)
    return user.nudges.create(
        reason=draft.reason,
        subjects=draft.subjects,
        message=post_coach_message(user=user, reply=draft.reply),
        sent_at=now,
        local_date=context.today,
    )
