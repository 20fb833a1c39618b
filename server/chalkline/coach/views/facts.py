from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.coach.selectors import list_user_facts
from chalkline.coach.serializers import UserFactSerializer, UserFactTextSerializer
from chalkline.coach.services.facts import create_user_fact, delete_user_fact, update_user_fact
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import build_page_response


@extend_schema(tags=["facts"])
class UserFactListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_user_facts", responses=build_page_serializer(UserFactSerializer)
    )
    def get(self, request: Request) -> Response:
        return build_page_response(UserFactSerializer, list_user_facts(self.user))

    @extend_schema(
        operation_id="create_user_fact",
        request=UserFactTextSerializer,
        responses={201: UserFactSerializer},
    )
    def post(self, request: Request) -> Response:
        fact = create_user_fact(user=self.user, **self.validate_body(UserFactTextSerializer))
        return Response(UserFactSerializer(fact).data, status.HTTP_201_CREATED)


@extend_schema(tags=["facts"])
class UserFactView(AuthenticatedView):
    @extend_schema(
        operation_id="update_user_fact",
        request=UserFactTextSerializer,
        responses=UserFactSerializer,
    )
    def put(self, request: Request, fact_id: UUID) -> Response:
        body = self.validate_body(UserFactTextSerializer)
        fact = update_user_fact(user=self.user, fact_id=fact_id, **body)
        return Response(UserFactSerializer(fact).data)

    @extend_schema(operation_id="delete_user_fact", responses={204: None})
    def delete(self, request: Request, fact_id: UUID) -> Response:
        delete_user_fact(user=self.user, fact_id=fact_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
