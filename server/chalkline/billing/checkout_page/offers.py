"""The paid plans, worded for the checkout page."""

from dataclasses import dataclass
from decimal import Decimal
from typing import get_args

from babel.numbers import format_currency

from chalkline.billing.models import Price, PromoCode
from chalkline.billing.plans import BYTES_PER_GB, SUBSCRIPTION_PLANS, PaidPlanKey, SubscriptionPlan
from chalkline.billing.promo_codes import compute_first_amount
from chalkline.billing.selectors import get_prices_by_plan


@dataclass(frozen=True)
class Offer:
    """The amounts are empty for a plan that has no price."""

    plan: SubscriptionPlan
    benefits: list[str]
    monthly_amount: str = ""
    first_amount: str = ""


def list_offers(promo_code: PromoCode | None) -> list[Offer]:
    prices = get_prices_by_plan()
    return [
        build_offer(SUBSCRIPTION_PLANS[key], prices.get(key), promo_code)
        for key in reversed(get_args(PaidPlanKey))
    ]


def build_offer(plan: SubscriptionPlan, price: Price | None, promo_code: PromoCode | None) -> Offer:
    if price is None:
        return Offer(plan, list_benefits(plan))
    return Offer(
        plan,
        list_benefits(plan),
        monthly_amount=format_amount(price.amount, price.currency),
        first_amount=format_amount(compute_first_amount(price, promo_code), price.currency),
    )


def list_benefits(plan: SubscriptionPlan) -> list[str]:
    limits, entitlements = plan.limits, plan.entitlements
    upload_kinds = "Video uploads" if entitlements.video else "Photo uploads"
    is_included_by_benefit = {
        f"{limits.messages:,} messages a day": True,
        "Our deepest analysis" if entitlements.pro_model else "Deeper analysis": True,
        f"{upload_kinds}, {limits.upload_bytes // BYTES_PER_GB} GB a day": True,
        "Spoken replies": entitlements.voice_replies,
        "New features first": entitlements.early_access,
    }
    return [benefit for benefit, is_included in is_included_by_benefit.items() if is_included]


def format_amount(amount: Decimal, currency: str) -> str:
    return format_currency(amount, currency, locale="en_GB")
