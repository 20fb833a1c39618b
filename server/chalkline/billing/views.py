from django.urls import reverse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView, PublicView
from chalkline.billing.checkout_page.access import create_link_token
from chalkline.billing.payments import get_payment_provider
from chalkline.billing.plans import SUBSCRIPTION_PLANS, get_subscription_plan
from chalkline.billing.promo_codes import find_promo_code
from chalkline.billing.quotas import get_current_usage
from chalkline.billing.selectors import get_effective_subscription, get_prices_by_plan
from chalkline.billing.serializers import (
    CheckoutLinkSerializer,
    CheckoutSelectionSerializer,
    CurrentPlanSerializer,
    PromoCodeLookupSerializer,
    PromoCodeSerializer,
    SubscriptionPlanSerializer,
    UsageSerializer,
)
from chalkline.billing.subscriptions import apply_subscription_state
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import build_page_response


class UsageView(AuthenticatedView):
    @extend_schema(operation_id="get_usage", tags=["usage"], responses=UsageSerializer)
    def get(self, request: Request) -> Response:
        summary = {"usage": get_current_usage(self.user), "plan": get_subscription_plan(self.user)}
        return Response(UsageSerializer(summary).data)


class SubscriptionPlanListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_subscription_plans",
        tags=["plans"],
        responses=build_page_serializer(SubscriptionPlanSerializer),
    )
    def get(self, request: Request) -> Response:
        prices = get_prices_by_plan()
        plans = [
            {**vars(plan), "monthly_price": prices.get(plan.key)}
            for plan in SUBSCRIPTION_PLANS.values()
        ]
        return build_page_response(SubscriptionPlanSerializer, plans)


class CurrentPlanView(AuthenticatedView):
    @extend_schema(operation_id="get_current_plan", tags=["usage"], responses=CurrentPlanSerializer)
    def get(self, request: Request) -> Response:
        subscription = get_effective_subscription(self.user)
        current_plan = {"plan": self.user.profile.plan, "subscription": subscription}
        return Response(CurrentPlanSerializer(current_plan).data)


class PromoCodeLookupView(AuthenticatedView):
    @extend_schema(
        operation_id="find_promo_code",
        tags=["checkout"],
        request=PromoCodeLookupSerializer,
        responses=PromoCodeSerializer,
    )
    def post(self, request: Request) -> Response:
        """Return the discount of a code. Only the checkout redeems it."""
        body = self.validate_body(PromoCodeLookupSerializer)
        return Response(PromoCodeSerializer(find_promo_code(user=self.user, **body)).data)


class CheckoutLinkView(AuthenticatedView):
    @extend_schema(
        operation_id="create_checkout_link",
        tags=["checkout"],
        request=CheckoutSelectionSerializer,
        responses=CheckoutLinkSerializer,
    )
    def post(self, request: Request) -> Response:
        """Return a short-lived link to the web checkout, with the selection filled in."""
        selection = self.validate_body(CheckoutSelectionSerializer)
        token = create_link_token(self.device_session)
        path = reverse("checkout:link", args=[token], query=selection)
        return Response(CheckoutLinkSerializer({"url": request.build_absolute_uri(path)}).data)


class PaymentEventView(PublicView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        state = get_payment_provider().parse_event(request.body, request.headers)
        if state:
            apply_subscription_state(state)
        return Response(status=status.HTTP_204_NO_CONTENT)
