"""The start of a subscription: a payment, or a month granted by a 100% promo code."""

from datetime import timedelta
from urllib.parse import urljoin

from dateutil.relativedelta import relativedelta
from django.db import transaction
from django.urls import reverse

from chalkline.accounts.models import User
from chalkline.billing.errors import AlreadySubscribedError, PaymentProviderError
from chalkline.billing.models import Checkout, PromoCode
from chalkline.billing.payments import PaymentOrder, get_payment_provider
from chalkline.billing.promo_codes import compute_first_amount, lock_promo_code
from chalkline.billing.selectors import get_price, get_purchased_subscription
from chalkline.billing.subscriptions import complete_checkout, refresh_plan

PAYMENT_TIMEOUT = timedelta(hours=1)


def start_checkout(*, user: User, plan: str, promo_code: PromoCode | None, site_url: str) -> str:
    """Return the URL of the next page: the payment, or the result when nothing is due."""
    if get_purchased_subscription(user):
        raise AlreadySubscribedError
    if promo_code and promo_code.is_full_discount:
        return build_result_url(grant_free_month(user, plan, promo_code), site_url)
    return start_payment(user, plan, promo_code, site_url)


def start_payment(user: User, plan: str, promo_code: PromoCode | None, site_url: str) -> str:
    price = get_price(plan)
    checkout = create_checkout(user, plan, promo_code)
    order = PaymentOrder(
        checkout_id=checkout.id,
        email=user.email,
        price=price,
        first_amount=compute_first_amount(price, promo_code),
        expires_at=checkout.created_at + PAYMENT_TIMEOUT,
        success_url=build_result_url(checkout, site_url),
        cancel_url=urljoin(site_url, reverse("checkout:page", query=build_selection(checkout))),
    )
    try:
        return get_payment_provider().create_payment_url(order)
    except PaymentProviderError:
        checkout.delete()
        raise


@transaction.atomic
def grant_free_month(user: User, plan: str, promo_code: PromoCode) -> Checkout:
    checkout = create_checkout(user, plan, promo_code)
    complete_checkout(checkout)
    period_ends = user.subscriptions.filter(plan=plan).values_list("period_ends_at", flat=True)
    starts_at = max([checkout.created_at, *period_ends])
    user.subscriptions.create(
        plan=plan, checkout=checkout, period_ends_at=starts_at + relativedelta(months=1)
    )
    refresh_plan(user)
    return checkout


@transaction.atomic
def create_checkout(user: User, plan: str, promo_code: PromoCode | None) -> Checkout:
    if promo_code:
        lock_promo_code(promo_code, user)
    return user.checkouts.create(plan=plan, promo_code=promo_code)


def build_result_url(checkout: Checkout, site_url: str) -> str:
    return urljoin(site_url, reverse("checkout:result", args=[checkout.id]))


def build_selection(checkout: Checkout) -> dict[str, str]:
    code = checkout.promo_code.code if checkout.promo_code else ""
    return {"plan": checkout.plan, "promo_code": code}
