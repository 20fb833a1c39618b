from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.billing.errors import UpgradeRequiredError
from chalkline.billing.plans import get_subscription_plan
from chalkline.coach.errors import SpeechUnavailableError
from chalkline.coach.llm.endpoints import LlmRole, can_use_llm, is_llm_configured
from chalkline.coach.selectors import get_coach_message, has_speech
from chalkline.coach.serializers import CapabilitiesSerializer, SpeechSerializer
from chalkline.coach.tasks import generate_reply_speech
from chalkline.core.tasks import enqueue_task


class CapabilitiesView(AuthenticatedView):
    @extend_schema(
        operation_id="get_capabilities", tags=["capabilities"], responses=CapabilitiesSerializer
    )
    def get(self, request: Request) -> Response:
        """Tell which models the operator has configured."""
        return Response({role.value: is_llm_configured(role) for role in LlmRole})


@extend_schema(tags=["speech"])
class SpeechView(AuthenticatedView):
    file_methods = ("POST",)

    @extend_schema(operation_id="request_speech", request=None, responses={202: None})
    def post(self, request: Request, message_id: UUID) -> Response:
        reply = get_coach_message(self.user, message_id)
        if not get_subscription_plan(self.user).entitlements.voice_replies:
            raise UpgradeRequiredError("Spoken replies are part of Premium.")
        if not can_use_llm(self.user, LlmRole.SPEECH):
            raise SpeechUnavailableError
        enqueue_task(generate_reply_speech, reply.pk)
        return Response(status=status.HTTP_202_ACCEPTED)

    @extend_schema(operation_id="get_speech", responses=SpeechSerializer)
    def get(self, request: Request, message_id: UUID) -> Response:
        is_ready = has_speech(get_coach_message(self.user, message_id))
        return Response(SpeechSerializer({"attachment_id": message_id if is_ready else None}).data)
