"""Subscription changes, and the profile's plan that is derived from them."""

import logging
from dataclasses import asdict

from django.db import transaction
from django.db.models import Exists, F, OuterRef

from chalkline.accounts.models import Profile, User
from chalkline.billing.errors import SubscriptionEndedError
from chalkline.billing.models import Checkout, Subscription
from chalkline.billing.payments import SubscriptionState, get_payment_provider
from chalkline.billing.promo_codes import count_redemption
from chalkline.billing.selectors import (
    filter_active_subscriptions,
    filter_manageable_subscriptions,
    get_effective_subscription,
    get_price,
    get_purchased_subscription,
)
from chalkline.core.locks import acquire_transaction_lock
from chalkline.events.publishing import publish_event

logger = logging.getLogger(__name__)


@transaction.atomic
def refresh_plan(user: User) -> None:
    """Set the profile's plan from the subscriptions of `user`, and notify their devices."""
    acquire_transaction_lock(f"plan:{user.id}")
    subscription = get_effective_subscription(user)
    Profile.objects.filter(user=user).update(plan=subscription.plan if subscription else "free")
    publish_event(user.id, "profile")
    publish_event(user.id, "usage")


def complete_checkout(checkout: Checkout) -> None:
    was_open = Checkout.objects.filter(id=checkout.id, is_completed=False).update(is_completed=True)
    if was_open and checkout.promo_code_id:
        count_redemption(checkout)


@transaction.atomic
def apply_subscription_state(state: SubscriptionState) -> None:
    """Store `state`, unless the same or a later one is stored already."""
    checkout = Checkout.objects.select_for_update().filter(id=state.checkout_id).first()
    if checkout is None:
        logger.warning("Subscription %s matches no checkout", state.provider_reference)
        return
    if Subscription.objects.filter(checkout=checkout, changed_at__gte=state.changed_at).exists():
        return
    checkout.user.subscriptions.update_or_create(checkout_id=checkout.id, defaults=asdict(state))
    complete_checkout(checkout)
    refresh_plan(checkout.user)


def change_plan(*, user: User, plan: str) -> None:
    subscription = get_purchased_subscription(user)
    if subscription is None:
        raise SubscriptionEndedError
    if subscription.plan != plan:
        apply_subscription_state(get_payment_provider().change_plan(subscription, get_price(plan)))


def set_renewal(*, user: User, subscription_id: int, is_renewing: bool) -> None:
    subscription = filter_manageable_subscriptions(user).filter(id=subscription_id).first()
    if subscription is None or not subscription.is_purchased:
        raise SubscriptionEndedError
    state = get_payment_provider().set_renewal(subscription, is_renewing=is_renewing)
    apply_subscription_state(state)


def downgrade_lapsed_profiles() -> None:
    """Refresh each profile whose plan came from a subscription that is no longer active."""
    active = filter_active_subscriptions().filter(user=OuterRef("user"), plan=OuterRef("plan"))
    lapsed = Profile.objects.filter(~Exists(active), user__subscriptions__plan=F("plan"))
    for profile in lapsed.select_related("user").distinct():
        refresh_plan(profile.user)
