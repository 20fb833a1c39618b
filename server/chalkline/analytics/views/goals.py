from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.analytics.goals import selectors, services
from chalkline.analytics.goals.progress import list_goal_progress
from chalkline.analytics.models import Goal
from chalkline.analytics.serializers.goals import GoalInputSerializer, GoalSerializer
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import build_page_response


def build_goal_response(goal: Goal, status_code: int = status.HTTP_200_OK) -> Response:
    progress = list_goal_progress(goal.user, [goal], goal.user.profile.get_local_date())
    return Response(GoalSerializer(progress[0]).data, status_code)


@extend_schema(tags=[services.GOALS_TAG])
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
        goal = services.set_goal(user=self.user, **self.validate_body(GoalInputSerializer))
        return build_goal_response(goal, status.HTTP_201_CREATED)


@extend_schema(tags=[services.GOALS_TAG], responses=GoalSerializer)
class GoalView(AuthenticatedView):
    @extend_schema(operation_id="get_goal")
    def get(self, request: Request, id: UUID) -> Response:
        return build_goal_response(selectors.get_goal(self.user, id))

    @extend_schema(operation_id="replace_goal", request=GoalInputSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        return self.update_goal(id, partial=False)

    @extend_schema(operation_id="update_goal", request=GoalInputSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        return self.update_goal(id, partial=True)

    @extend_schema(operation_id="delete_goal", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_goal(goal=selectors.get_goal(self.user, id))
        return Response(status=status.HTTP_204_NO_CONTENT)

    def update_goal(self, goal_id: UUID, *, partial: bool) -> Response:
        goal = selectors.get_goal(self.user, goal_id)
        fields = self.validate_body(GoalInputSerializer, partial=partial)
        return build_goal_response(services.update_goal(goal=goal, **fields))
