from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.coach.selectors import find_chat_turn, list_messages
from chalkline.coach.serializers import (
    AssistantReplySerializer,
    AssistantSerializer,
    ChatSerializer,
    ChatTurnSerializer,
    MessageQuerySerializer,
    MessageSerializer,
)
from chalkline.coach.services.messages import receive_message
from chalkline.coach.spoken_text import build_spoken_text
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import build_page_response
from chalkline.events.publishing import publish_event


class ChatView(AuthenticatedView):
    @extend_schema(
        operation_id="send_message",
        tags=["messages"],
        request=ChatSerializer,
        responses=ChatTurnSerializer,
    )
    def post(self, request: Request) -> Response:
        turn = receive_message(user=self.user, **self.validate_body(ChatSerializer))
        return Response(ChatTurnSerializer(turn).data)


class ChatTurnView(AuthenticatedView):
    @extend_schema(operation_id="get_chat_turn", tags=["messages"], responses=ChatTurnSerializer)
    def get(self, request: Request, message_id: UUID) -> Response:
        turn = find_chat_turn(self.user, message_id)
        if turn is None:
            raise Http404
        return Response(ChatTurnSerializer(turn).data)


class AssistantView(AuthenticatedView):
    @extend_schema(
        operation_id="send_assistant_message",
        tags=["messages"],
        request=AssistantSerializer,
        responses=AssistantReplySerializer,
    )
    def post(self, request: Request) -> Response:
        """Answer a voice assistant. While `status` is `pending`, repeat the request to poll."""
        body = self.validate_body(AssistantSerializer)
        reply = receive_message(user=self.user, source="assistant", **body).reply
        publish_event(self.user.id, "messages")
        return Response({"status": reply.status, "text": build_spoken_text(reply)})


class MessageListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_messages",
        tags=["messages"],
        parameters=[MessageQuerySerializer],
        responses=build_page_serializer(MessageSerializer),
    )
    def get(self, request: Request) -> Response:
        """List the thread, newest first."""
        query = self.validate_query(MessageQuerySerializer)
        limit = query["limit"]
        messages = list_messages(self.user, before=query.get("before"), limit=limit + 1)
        next_cursor = str(messages[limit - 1].pk) if len(messages) > limit else None
        return build_page_response(MessageSerializer, messages[:limit], next_cursor)
