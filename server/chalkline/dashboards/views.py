from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.analytics.serializers.charts import ChartConfigSerializer
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import build_page_response
from chalkline.dashboards import selectors, services
from chalkline.dashboards.models import Dashboard
from chalkline.dashboards.serializers import (
    DashboardChangesSerializer,
    DashboardDetailSerializer,
    DashboardInputSerializer,
    DashboardSerializer,
)


def build_detail_response(dashboard: Dashboard, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(
        DashboardDetailSerializer(selectors.load_dashboard(dashboard)).data, status_code
    )


@extend_schema(tags=[services.DASHBOARDS_TAG])
class DashboardListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_dashboards", responses=build_page_serializer(DashboardSerializer)
    )
    def get(self, request: Request) -> Response:
        services.ensure_starter_dashboard(self.user)
        dashboards = self.user.dashboards.prefetch_related("widgets")
        return build_page_response(DashboardSerializer, dashboards)

    @extend_schema(
        operation_id="create_dashboard",
        request=DashboardInputSerializer,
        responses={201: DashboardDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = self.validate_body(DashboardInputSerializer)
        dashboard = services.create_dashboard(user=self.user, **fields)
        return build_detail_response(dashboard, status.HTTP_201_CREATED)


@extend_schema(tags=[services.DASHBOARDS_TAG], responses=DashboardDetailSerializer)
class DashboardView(AuthenticatedView):
    @extend_schema(operation_id="get_dashboard")
    def get(self, request: Request, id: UUID) -> Response:
        return build_detail_response(selectors.get_dashboard(self.user, id))

    @extend_schema(operation_id="replace_dashboard", request=DashboardInputSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        return self.update_dashboard(id, DashboardInputSerializer)

    @extend_schema(operation_id="update_dashboard", request=DashboardChangesSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        """Rename a dashboard, or replace its ordered list of widgets."""
        return self.update_dashboard(id, DashboardChangesSerializer)

    @extend_schema(operation_id="delete_dashboard", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_dashboard(dashboard=selectors.get_dashboard(self.user, id))
        return Response(status=status.HTTP_204_NO_CONTENT)

    def update_dashboard(
        self, dashboard_id: UUID, serializer_class: type[DashboardInputSerializer]
    ) -> Response:
        dashboard = selectors.get_dashboard(self.user, dashboard_id)
        services.update_dashboard(dashboard=dashboard, **self.validate_body(serializer_class))
        return build_detail_response(dashboard)


class WidgetListView(AuthenticatedView):
    @extend_schema(
        operation_id="add_widget",
        tags=[services.DASHBOARDS_TAG],
        request=ChartConfigSerializer,
        responses={201: DashboardDetailSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        dashboard = selectors.get_dashboard(self.user, id)
        services.add_widget(dashboard=dashboard, config=self.validate_body(ChartConfigSerializer))
        return build_detail_response(dashboard, status.HTTP_201_CREATED)
