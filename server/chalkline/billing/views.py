from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.billing.plans import SUBSCRIPTION_PLANS, get_subscription_plan
from chalkline.billing.quotas import get_current_usage
from chalkline.billing.serializers import SubscriptionPlanSerializer, UsageSerializer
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
        return build_page_response(SubscriptionPlanSerializer, SUBSCRIPTION_PLANS.values())
