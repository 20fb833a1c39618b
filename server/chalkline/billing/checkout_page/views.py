"""The server-rendered pages that start, change, cancel and resume a subscription."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.conf import settings
from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.urls import reverse
from django.views.decorators.http import require_GET, require_POST

from chalkline.accounts.models import User
from chalkline.billing.checkout_page.access import (
    exchange_link_token,
    render_page,
    require_checkout_user,
)
from chalkline.billing.checkout_page.forms import SelectionForm
from chalkline.billing.checkout_page.offers import list_offers
from chalkline.billing.checkouts import start_checkout
from chalkline.billing.plans import SUBSCRIPTION_PLANS
from chalkline.billing.selectors import filter_manageable_subscriptions, get_purchased_subscription
from chalkline.billing.subscriptions import change_plan, set_renewal
from chalkline.core.errors import ApiError

DEFAULT_SELECTION = {"plan": "premium"}


@require_GET
def open_link(request: HttpRequest, token: str) -> HttpResponse:
    response = redirect(reverse("checkout:page", query=request.GET))
    exchange_link_token(token, response)
    return response


@require_checkout_user
def show_page(request: HttpRequest, user: User) -> HttpResponse:
    """Show the selection in the link, or the one posted by the promo code's Apply button."""
    selection = (request.POST or request.GET).dict()
    return render_selection(request, SelectionForm(user, DEFAULT_SELECTION | selection))


@require_POST
@require_checkout_user
def submit_order(request: HttpRequest, user: User) -> HttpResponse:
    form = SelectionForm(user, request.POST)
    if form.is_valid():
        with report_errors(request):
            site_url = request.build_absolute_uri("/")
            return redirect(start_checkout(user=user, site_url=site_url, **form.cleaned_data))
    return render_selection(request, form)


@require_GET
@require_checkout_user
def show_result(request: HttpRequest, user: User, checkout_id: UUID) -> HttpResponse:
    checkout = get_object_or_404(user.checkouts, id=checkout_id)
    offer = next(offer for offer in list_offers(None) if offer.plan.key == checkout.plan)
    template_name = "completed" if checkout.is_completed else "pending"
    return render_page(request, template_name, {"offer": offer})


@require_POST
@require_checkout_user
def submit_plan_change(request: HttpRequest, user: User) -> HttpResponse:
    form = SelectionForm(user, request.POST)
    if form.is_valid():
        plan = SUBSCRIPTION_PLANS[form.cleaned_data["plan"]]
        with report_errors(request):
            change_plan(user=user, plan=plan.key)
            messages.success(request, f"Your subscription is now {plan.name}.")
    return redirect("checkout:page")


@require_POST
@require_checkout_user
def submit_renewal(
    request: HttpRequest, user: User, subscription_id: int, is_renewing: bool
) -> HttpResponse:
    with report_errors(request):
        set_renewal(user=user, subscription_id=subscription_id, is_renewing=is_renewing)
        outcome = "will renew again" if is_renewing else "is cancelled"
        messages.success(request, f"Your subscription {outcome}.")
    return redirect("checkout:page")


@contextmanager
def report_errors(request: HttpRequest) -> Iterator[None]:
    """Suppress an `ApiError`, and show its message on the next page."""
    try:
        yield
    except ApiError as error:
        messages.error(request, error.message)


def render_selection(request: HttpRequest, form: SelectionForm) -> HttpResponse:
    promo_code = form.cleaned_data["promo_code"] if form.is_valid() else None
    purchased_subscription = get_purchased_subscription(form.user)
    context = {
        "email": form.user.email,
        "form": form,
        "promo_code": promo_code,
        "offers": list_offers(promo_code),
        "subscriptions": filter_manageable_subscriptions(form.user),
        "purchased_subscription": purchased_subscription,
        "has_payment_provider": bool(settings.PAYMENT_PROVIDER),
    }
    return render_page(request, "manage" if purchased_subscription else "subscribe", context)
