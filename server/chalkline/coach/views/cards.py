from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.coach.serializers import CardChoiceSerializer, CardUpdateSerializer
from chalkline.coach.services.cards import confirm_card, discard_card, undo_card


@extend_schema(tags=["messages"], responses=CardUpdateSerializer)
class UndoCardView(AuthenticatedView):
    @extend_schema(operation_id="undo_card", request=None)
    def post(self, request: Request, message_id: UUID, card_index: int) -> Response:
        update = undo_card(user=self.user, message_id=message_id, card_index=card_index)
        return Response(CardUpdateSerializer(update).data)


@extend_schema(tags=["messages"], responses=CardUpdateSerializer)
class ConfirmCardView(AuthenticatedView):
    @extend_schema(operation_id="confirm_card", request=CardChoiceSerializer)
    def post(self, request: Request, message_id: UUID, card_index: int) -> Response:
        body = self.validate_body(CardChoiceSerializer)
        update = confirm_card(user=self.user, message_id=message_id, card_index=card_index, **body)
        return Response(CardUpdateSerializer(update).data)


@extend_schema(tags=["messages"], responses=CardUpdateSerializer)
class DiscardCardView(AuthenticatedView):
    @extend_schema(operation_id="discard_card", request=None)
    def post(self, request: Request, message_id: UUID, card_index: int) -> Response:
        update = discard_card(user=self.user, message_id=message_id, card_index=card_index)
        return Response(CardUpdateSerializer(update).data)
