"""The subscription plans, with their daily limits and entitlements."""

from dataclasses import dataclass
from typing import Literal

from chalkline.accounts.models import PlanKey, User

PaidPlanKey = Literal["basic", "premium"]

BYTES_PER_GB = 1_000_000_000


@dataclass(frozen=True)
class DailyLimits:
    messages: int
    upload_bytes: int


@dataclass(frozen=True)
class Entitlements:
    analysis_days: int
    early_access: bool = False
    video: bool = False
    voice_replies: bool = False
    pro_model: bool = False


@dataclass(frozen=True)
class SubscriptionPlan:
    key: PlanKey
    name: str
    limits: DailyLimits
    entitlements: Entitlements


# In ascending order of entitlements.
SUBSCRIPTION_PLANS: dict[str, SubscriptionPlan] = {
    plan.key: plan
    for plan in [
        SubscriptionPlan(
            key="free",
            name="Free",
            limits=DailyLimits(messages=50, upload_bytes=BYTES_PER_GB),
            entitlements=Entitlements(analysis_days=90),
        ),
        SubscriptionPlan(
            key="basic",
            name="Basic",
            limits=DailyLimits(messages=300, upload_bytes=5 * BYTES_PER_GB),
            entitlements=Entitlements(analysis_days=365, early_access=True),
        ),
        SubscriptionPlan(
            key="premium",
            name="Premium",
            limits=DailyLimits(messages=1_000, upload_bytes=20 * BYTES_PER_GB),
            entitlements=Entitlements(
                analysis_days=365, early_access=True, video=True, voice_replies=True, pro_model=True
            ),
        ),
    ]
}


def get_subscription_plan(user: User) -> SubscriptionPlan:
    return SUBSCRIPTION_PLANS[user.profile.plan]
