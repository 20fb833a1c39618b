from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import build_page_response
from chalkline.reminders import services
from chalkline.reminders.models import Reminder
from chalkline.reminders.selectors import get_reminder, list_reminder_details
from chalkline.reminders.serializers import ReminderInputSerializer, ReminderSerializer


def build_reminder_response(reminder: Reminder, status_code: int = status.HTTP_200_OK) -> Response:
    [detail] = list_reminder_details(reminder.user, [reminder])
    return Response(ReminderSerializer(detail).data, status_code)


@extend_schema(tags=[services.REMINDERS_TAG])
class ReminderListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_reminders", responses=build_page_serializer(ReminderSerializer)
    )
    def get(self, request: Request) -> Response:
        details = list_reminder_details(self.user, self.user.reminders.all())
        return build_page_response(ReminderSerializer, details)

    @extend_schema(
        operation_id="create_reminder",
        request=ReminderInputSerializer,
        responses={201: ReminderSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = self.validate_body(ReminderInputSerializer)
        reminder = services.create_reminder(user=self.user, **fields)
        return build_reminder_response(reminder, status.HTTP_201_CREATED)


@extend_schema(tags=[services.REMINDERS_TAG], responses=ReminderSerializer)
class ReminderView(AuthenticatedView):
    @extend_schema(operation_id="get_reminder")
    def get(self, request: Request, id: UUID) -> Response:
        return build_reminder_response(get_reminder(self.user, id))

    @extend_schema(operation_id="replace_reminder", request=ReminderInputSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        return self.update_reminder(id, partial=False)

    @extend_schema(operation_id="update_reminder", request=ReminderInputSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        return self.update_reminder(id, partial=True)

    @extend_schema(operation_id="delete_reminder", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_reminder(reminder=get_reminder(self.user, id))
        return Response(status=status.HTTP_204_NO_CONTENT)

    def update_reminder(self, reminder_id: UUID, *, partial: bool) -> Response:
        reminder = get_reminder(self.user, reminder_id)
        changes = self.validate_body(ReminderInputSerializer, partial=partial)
        return build_reminder_response(services.update_reminder(reminder=reminder, **changes))
