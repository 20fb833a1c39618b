from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.analytics.charts.builder import build_chart
from chalkline.analytics.charts.types import ChartSpec
from chalkline.analytics.metrics.listing import list_metrics
from chalkline.analytics.serializers.charts import ChartConfigSerializer, ChartSerializer
from chalkline.analytics.serializers.metrics import MetricSerializer
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import build_page_response


class MetricListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_metrics",
        tags=["metrics"],
        responses=build_page_serializer(MetricSerializer),
    )
    def get(self, request: Request) -> Response:
        return build_page_response(MetricSerializer, list_metrics(self.user))


class ChartView(AuthenticatedView):
    @extend_schema(
        operation_id="get_chart",
        tags=["metrics"],
        parameters=[ChartConfigSerializer],
        responses=ChartSerializer,
    )
    def get(self, request: Request) -> Response:
        """Return the chart that a widget with this configuration would show."""
        config = self.validate_query(ChartConfigSerializer)
        spec = ChartSpec.from_range(self.user.profile.get_local_date(), **config)
        return Response(ChartSerializer(build_chart(self.user, spec)).data)
