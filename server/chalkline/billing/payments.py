"""The contract between Chalkline and the service that takes payments."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from chalkline.billing.errors import PaymentProviderError
from chalkline.billing.models import Price, Subscription


@dataclass(frozen=True)
class PaymentOrder:
    """Charge `first_amount` now and `price` each month after, unless `expires_at` has passed."""

    checkout_id: UUID
    email: str
    price: Price
    first_amount: Decimal
    expires_at: datetime
    success_url: str
    cancel_url: str


@dataclass(frozen=True)
class SubscriptionState:
    """A paid subscription at `changed_at`. The latest state wins, in any order of arrival."""

    checkout_id: UUID
    provider_reference: str
    plan: str
    period_ends_at: datetime
    is_renewing: bool
    changed_at: datetime


class PaymentProvider(Protocol):
    """Each method raises `PaymentProviderError` when the service fails or is unreachable."""

    def create_payment_url(self, order: PaymentOrder) -> str:
        """Return the URL of the provider's page on which the user pays for `order`."""

    def change_plan(self, subscription: Subscription, price: Price) -> SubscriptionState:
        """Move `subscription` to `price` at once, prorating the current period."""

    def set_renewal(self, subscription: Subscription, *, is_renewing: bool) -> SubscriptionState:
        """Stop or restart renewal at the end of the current period."""

    def parse_event(self, body: bytes, headers: Mapping[str, str]) -> SubscriptionState | None:
        """Return the state that a webhook reports, or None if it reports none.

        Raises `InvalidPaymentEventError` unless the provider signed `body`.
        """


def get_payment_provider() -> PaymentProvider:
    if not settings.PAYMENT_PROVIDER:
        raise PaymentProviderError
    provider_class: type[PaymentProvider] = import_string(settings.PAYMENT_PROVIDER)
    return provider_class()
