import uuid

from django.core.validators import RegexValidator
from django.db import models
from django.db.models import Q
from django.db.models.functions import Upper
from django.utils.timezone import now

from chalkline.accounts.models import User
from chalkline.billing.plans import SUBSCRIPTION_PLANS, PaidPlanKey
from chalkline.core.choices import build_choices

MAX_PROMO_CODE_LENGTH = 40


class Usage(models.Model):
    """What a user consumed of one day's quotas."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    day = models.DateField()
    # Fixed at creation, so that a time zone change grants no extra quota.
    resets_at = models.DateTimeField()
    flash_messages = models.PositiveIntegerField(default=0)
    upload_bytes = models.PositiveBigIntegerField(default=0)
    promo_attempts = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "day"], name="usage_user_day_unique")
        ]


class Price(models.Model):
    """The monthly price of a plan for new subscribers. A plan without one is not sold."""

    plan = models.CharField(choices=build_choices(PaidPlanKey), unique=True)
    amount = models.DecimalField(max_digits=10, decimal_places=2)
    currency = models.CharField(
        max_length=3, validators=[RegexValidator("^[A-Z]{3}$", "Enter an ISO 4217 code, like GBP.")]
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(amount__gt=0),
                name="price_amount_positive",
                violation_error_message="The amount must be above 0.",
            )
        ]

    def __str__(self) -> str:
        return f"{self.plan}: {self.amount} {self.currency}"


class PromoCode(models.Model):
    """A discount on the first month, which each account can redeem once."""

    code = models.SlugField(max_length=MAX_PROMO_CODE_LENGTH, db_index=False)
    percent_off = models.PositiveSmallIntegerField(help_text="100 grants a month with no payment.")
    expires_at = models.DateTimeField(null=True, blank=True)
    max_redemptions = models.PositiveIntegerField(null=True, blank=True)
    # Stored, because a redemption must still count after its account is erased.
    redemption_count = models.PositiveIntegerField(default=0, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                Upper("code"),
                name="promo_code_unique",
                violation_error_message="This code already exists.",
            ),
            models.CheckConstraint(
                condition=Q(percent_off__range=(1, 100)),
                name="promo_code_percent_off_in_range",
                violation_error_message="Percent off must be from 1 to 100.",
            ),
        ]

    def __str__(self) -> str:
        return self.code

    @property
    def is_full_discount(self) -> bool:
        return self.percent_off == 100


class Checkout(models.Model):
    """One attempt to buy a plan. While it is open, it reserves a redemption of its promo code."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="checkouts")
    plan = models.CharField(choices=build_choices(PaidPlanKey))
    promo_code = models.ForeignKey(PromoCode, models.SET_NULL, null=True, related_name="checkouts")
    is_completed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=now)


class Subscription(models.Model):
    """The right to a paid plan: bought, or granted by a 100% promo code or in the admin."""

    user = models.ForeignKey(User, models.CASCADE, related_name="subscriptions")
    plan = models.CharField(choices=build_choices(PaidPlanKey))
    period_ends_at = models.DateTimeField()
    is_renewing = models.BooleanField(default=False, editable=False)
    checkout = models.OneToOneField(Checkout, models.CASCADE, null=True, editable=False)
    # The payment provider's ID for the subscription, and the time of its latest state.
    provider_reference = models.CharField(blank=True, editable=False)
    changed_at = models.DateTimeField(default=now, editable=False)

    def __str__(self) -> str:
        return f"{self.plan_name} until {self.period_ends_at:%Y-%m-%d}"

    @property
    def plan_name(self) -> str:
        return SUBSCRIPTION_PLANS[self.plan].name

    @property
    def is_purchased(self) -> bool:
        return bool(self.provider_reference)

    @property
    def has_period_ended(self) -> bool:
        return self.period_ends_at <= now()
