from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.analytics.goals.progress import list_goal_progress
from chalkline.analytics.goals.services import set_goal, update_goal
from chalkline.analytics.models import Goal
from chalkline.analytics.serializers.goals import GoalInputSerializer, GoalSerializer
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import build_page_response


def build_goal_response(goal: Goal, status_code: int = status.HTTP_200_OK) -> Response:
    progress = list_goal_progress(goal.user, [goal], goal.user.profile.get_local_date())
    return Response(GoalSerializer(progress[0]).data, status_code)


@extend_schema(tags=["goals"])
class GoalListView(AuthenticatedView):
    @extend_schema(operation_id="list_goals", responses=build_page_serializer(GoalSerializer))
    def get(self, request: Request) -> Response:
        goals, today = list(self.user.goals.all()), self.user.profile.get_local_date()
        return build_page_response(GoalSerializer, list_goal_progress(self.user, goals, today))

    @extend_schema(
        operation_id="create_goal", request=GoalInputSerializer, responses={201: GoalSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create a goal, or replace the active one with the same metric and period."""
        goal = set_goal(user=self.user, **self.validate_body(GoalInputSerializer))
        return build_goal_response(goal, status.HTTP_201_CREATED)


@extend_schema(tags=["goals"])
class GoalView(AuthenticatedView):
    @extend_schema(operation_id="get_goal", responses=GoalSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return build_goal_response(self.get_goal(id))

    @extend_schema(
        operation_id="replace_goal", request=GoalInputSerializer, responses=GoalSerializer
    )
    def put(self, request: Request, id: UUID) -> Response:
        goal = self.get_goal(id)
        return build_goal_response(
            update_goal(goal=goal, **self.validate_body(GoalInputSerializer))
        )

    @extend_schema(
        operation_id="update_goal", request=GoalInputSerializer, responses=GoalSerializer
    )
    def patch(self, request: Request, id: UUID) -> Response:
        goal, fields = self.get_goal(id), self.validate_body(GoalInputSerializer, partial=True)
        return build_goal_response(update_goal(goal=goal, **fields))

    @extend_schema(operation_id="delete_goal", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        self.get_goal(id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)

    def get_goal(self, goal_id: UUID) -> Goal:
        return get_object_or_404(self.user.goals, id=goal_id)
