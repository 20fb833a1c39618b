"""Daily quotas. Each is consumed by one conditional update, which is exact under concurrency."""

from datetime import date, datetime, time, timedelta
from typing import Literal

from django.db.models import F
from django.db.models.functions import Greatest
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.billing.errors import (
    DailyLimitReachedError,
    PromoAttemptLimitReachedError,
    UploadLimitReachedError,
)
from chalkline.billing.models import Usage
from chalkline.billing.plans import get_subscription_plan
from chalkline.core.errors import ApiError

CounterName = Literal["flash_messages", "upload_bytes", "promo_attempts"]

MAX_DAILY_PROMO_ATTEMPTS = 20


def get_current_usage(user: User) -> Usage:
    """Return the row of the current quota period, which is unsaved if nothing was consumed."""
    latest_usage = Usage.objects.filter(user=user).order_by("day").last()
    if latest_usage and latest_usage.resets_at > timezone.now():
        return latest_usage
    day = user.profile.get_local_date()
    if latest_usage:
        # After a move west, the local date can be one whose period has already ended.
        day = max(day, latest_usage.day + timedelta(days=1))
    resets_at = datetime.combine(day + timedelta(days=1), time.min, user.profile.zone)
    return Usage(user=user, day=day, resets_at=resets_at)


def consume_message_quota(user: User) -> Usage:
    """Count one message and return its row, whose `day` identifies it for a refund."""
    limit = get_subscription_plan(user).limits.messages
    return increase_counter(user, "flash_messages", 1, limit, DailyLimitReachedError)


def consume_upload_quota(user: User, byte_count: int) -> Usage:
    """Count `byte_count` and return its row, whose `day` identifies it for a refund."""
    limit = get_subscription_plan(user).limits.upload_bytes
    return increase_counter(user, "upload_bytes", byte_count, limit, UploadLimitReachedError)


def consume_promo_attempt(user: User) -> Usage:
    """Count one promo code lookup, so that codes cannot be found by enumeration."""
    return increase_counter(
        user, "promo_attempts", 1, MAX_DAILY_PROMO_ATTEMPTS, PromoAttemptLimitReachedError
    )


def refund_message_quota(user: User, day: date) -> None:
    decrease_counter(user, day, "flash_messages", 1)


def refund_upload_quota(user: User, day: date, byte_count: int) -> None:
    decrease_counter(user, day, "upload_bytes", byte_count)


def refund_promo_attempt(user: User, day: date) -> None:
    decrease_counter(user, day, "promo_attempts", 1)


def increase_counter(
    user: User, counter: CounterName, amount: int, limit: int, limit_error: type[ApiError]
) -> Usage:
    usage = get_current_usage(user)
    if usage.pk is None:
        Usage.objects.bulk_create([usage], ignore_conflicts=True)
    within_limit = Usage.objects.filter(
        user=user, day=usage.day, **{f"{counter}__lte": limit - amount}
    )
    if not within_limit.update(**{counter: F(counter) + amount}):
        raise limit_error
    setattr(usage, counter, getattr(usage, counter) + amount)
    return usage


def decrease_counter(user: User, day: date, counter: CounterName, amount: int) -> None:
    Usage.objects.filter(user=user, day=day).update(**{counter: Greatest(F(counter) - amount, 0)})
