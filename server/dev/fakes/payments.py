"""A payment provider that takes no money. Its only state is in signed URLs and events."""

from collections.abc import Mapping
from dataclasses import replace
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.core import signing
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.test import RequestFactory
from django.urls import reverse
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from pydantic import TypeAdapter

from chalkline.billing.checkout_page.offers import format_amount
from chalkline.billing.checkouts import PAYMENT_TIMEOUT
from chalkline.billing.errors import InvalidPaymentEventError
from chalkline.billing.models import Price, Subscription
from chalkline.billing.payments import PaymentOrder, PaymentProvider, SubscriptionState
from chalkline.billing.views import PaymentEventView

SIGNATURE_HEADER = "Fake-Signature"

state_adapter = TypeAdapter(SubscriptionState)


class FakePaymentProvider(PaymentProvider):
    def create_payment_url(self, order: PaymentOrder) -> str:
        payment = {
            "checkout_id": str(order.checkout_id),
            "plan": order.price.plan,
            "amount": format_amount(order.first_amount, order.price.currency),
            "success_url": order.success_url,
            "cancel_url": order.cancel_url,
        }
        return reverse("fake-payment", args=[signing.dumps(payment)])

    def change_plan(self, subscription: Subscription, price: Price) -> SubscriptionState:
        return replace(read_state(subscription), plan=price.plan)

    def set_renewal(self, subscription: Subscription, *, is_renewing: bool) -> SubscriptionState:
        return replace(read_state(subscription), is_renewing=is_renewing)

    def parse_event(self, body: bytes, headers: Mapping[str, str]) -> SubscriptionState:
        if not constant_time_compare(headers.get(SIGNATURE_HEADER, ""), sign_event(body)):
            raise InvalidPaymentEventError
        return state_adapter.validate_json(body)


def read_state(subscription: Subscription) -> SubscriptionState:
    return state_adapter.validate_python({**vars(subscription), "changed_at": timezone.now()})


def build_paid_state(checkout_id: UUID, plan: str) -> SubscriptionState:
    return SubscriptionState(
        checkout_id=checkout_id,
        provider_reference=f"fake-{checkout_id}",
        plan=plan,
        period_ends_at=timezone.now() + relativedelta(months=1),
        is_renewing=True,
        changed_at=timezone.now(),
    )


def sign_event(body: bytes) -> str:
    return salted_hmac("fake-payment-event", body, algorithm="sha256").hexdigest()


def build_event(state: SubscriptionState) -> tuple[bytes, dict[str, str]]:
    """Return the body and headers of the webhook request that reports `state`."""
    body = state_adapter.dump_json(state)
    return body, {SIGNATURE_HEADER: sign_event(body)}


def show_payment_page(request: HttpRequest, token: str) -> HttpResponse:
    """Imitate the provider's hosted page. Paying sends a signed event to the real webhook."""
    try:
        payment = signing.loads(token, max_age=PAYMENT_TIMEOUT)
    except signing.BadSignature:
        return redirect("checkout:page")
    if request.method != "POST":
        return render(request, "dev/payment.html", payment)
    body, headers = build_event(build_paid_state(UUID(payment["checkout_id"]), payment["plan"]))
    PaymentEventView.as_view()(RequestFactory(headers=headers).post("/", body, "application/json"))
    return redirect(payment["success_url"])
