"""Promo code lookup, reservation and redemption."""

from datetime import timedelta
from decimal import ROUND_DOWN, Decimal

from babel.numbers import get_currency_precision
from django.db.models import F
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.billing.errors import InvalidPromoCodeError
from chalkline.billing.models import Checkout, Price, PromoCode
from chalkline.billing.quotas import consume_promo_attempt, refund_promo_attempt

# Longer than `checkouts.PAYMENT_TIMEOUT`, so that a late payment event still has its reservation.
RESERVATION_LIFETIME = timedelta(hours=2)


def find_promo_code(*, user: User, code: str) -> PromoCode:
    """Return the promo code `code` if `user` can redeem it. A failure counts against a quota."""
    usage = consume_promo_attempt(user)
    promo_code = PromoCode.objects.filter(code__iexact="".join(code.split())).first()
    if promo_code is None or not is_redeemable(promo_code, user):
        raise InvalidPromoCodeError
    refund_promo_attempt(user, usage.day)
    return promo_code


def lock_promo_code(promo_code: PromoCode, user: User) -> None:
    """Keep `promo_code` redeemable for `user` until the transaction ends, or raise."""
    locked_code = PromoCode.objects.select_for_update().filter(id=promo_code.id).first()
    if locked_code is None or not is_redeemable(locked_code, user):
        raise InvalidPromoCodeError


def is_redeemable(promo_code: PromoCode, user: User) -> bool:
    now = timezone.now()
    if (promo_code.expires_at and promo_code.expires_at <= now) or has_redeemed(promo_code, user):
        return False
    if promo_code.max_redemptions is None:
        return True
    open_checkouts = promo_code.checkouts.filter(
        is_completed=False, created_at__gt=now - RESERVATION_LIFETIME
    )
    reservation_count = open_checkouts.exclude(user=user).values("user").distinct().count()
    return promo_code.redemption_count + reservation_count < promo_code.max_redemptions


def has_redeemed(promo_code: PromoCode, user: User) -> bool:
    return promo_code.checkouts.filter(user=user, is_completed=True).exists()


def count_redemption(checkout: Checkout) -> None:
    """Count the promo code of a completed `checkout`, and release the user's other reservations."""
    PromoCode.objects.filter(checkouts=checkout).update(redemption_count=F("redemption_count") + 1)
    abandoned = checkout.user.checkouts.filter(promo_code=checkout.promo_code, is_completed=False)
    abandoned.update(promo_code=None)


def compute_first_amount(price: Price, promo_code: PromoCode | None) -> Decimal:
    """Return the charge for the first month, rounded down to the currency's smallest unit."""
    percent_off = promo_code.percent_off if promo_code else 0
    smallest_unit = Decimal(10) ** -get_currency_precision(price.currency)
    return (price.amount * (100 - percent_off) / 100).quantize(smallest_unit, ROUND_DOWN)
