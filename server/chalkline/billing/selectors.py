from datetime import timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.billing.errors import PlanNotForSaleError
from chalkline.billing.models import Price, Subscription
from chalkline.billing.plans import SUBSCRIPTION_PLANS

# A renewal is charged when the period ends, and its event or a retried charge comes later.
RENEWAL_GRACE_PERIOD = timedelta(days=3)


def get_prices_by_plan() -> dict[str, Price]:
    return Price.objects.in_bulk(field_name="plan")


def get_price(plan: str) -> Price:
    try:
        return Price.objects.get(plan=plan)
    except Price.DoesNotExist as error:
        raise PlanNotForSaleError from error


def filter_active_subscriptions() -> QuerySet[Subscription]:
    now = timezone.now()
    return Subscription.objects.filter(
        Q(period_ends_at__gt=now)
        | Q(is_renewing=True, period_ends_at__gt=now - RENEWAL_GRACE_PERIOD)
    )


def get_effective_subscription(user: User) -> Subscription | None:
    """Return the active subscription with the highest plan. A grant can overlap a purchase."""
    plan_keys = list(SUBSCRIPTION_PLANS)
    return max(
        filter_active_subscriptions().filter(user=user).order_by("-is_renewing", "-period_ends_at"),
        key=lambda subscription: plan_keys.index(subscription.plan),
        default=None,
    )


def filter_manageable_subscriptions(user: User) -> QuerySet[Subscription]:
    """Return the subscriptions that are unexpired, or that the provider can still charge for."""
    is_manageable = Q(period_ends_at__gt=timezone.now()) | Q(is_renewing=True)
    return user.subscriptions.filter(is_manageable).order_by("id")


def get_purchased_subscription(user: User) -> Subscription | None:
    return filter_active_subscriptions().filter(user=user).exclude(provider_reference="").last()
