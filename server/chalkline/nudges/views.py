from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.nudges.notifications import list_recent_nudges, list_reminder_notifications
from chalkline.nudges.serializers import NotificationsSerializer
from chalkline.nudges.services import NOTIFICATIONS_TAG


class NotificationsView(AuthenticatedView):
    @extend_schema(
        operation_id="get_notifications",
        tags=[NOTIFICATIONS_TAG],
        responses=NotificationsSerializer,
    )
    def get(self, request: Request) -> Response:
        notifications = {
            "occurrences": list_reminder_notifications(self.user),
            "nudges": list_recent_nudges(self.device_session),
        }
        return Response(NotificationsSerializer(notifications).data)
