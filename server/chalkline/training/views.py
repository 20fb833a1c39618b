from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.models import User
from chalkline.accounts.views import AuthenticatedView
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import build_page_response
from chalkline.training import selectors, services, sessions
from chalkline.training.models import WorkoutPlan
from chalkline.training.progression.targets import attach_targets, list_recent_exercise_targets
from chalkline.training.serializers import (
    ExerciseTargetsSerializer,
    StarterPlanSerializer,
    WorkoutPlanChangesSerializer,
    WorkoutPlanSerializer,
    WorkoutSessionQuerySerializer,
    WorkoutSessionSerializer,
)
from chalkline.training.starter_plans import STARTER_PLANS


def serialize_plan(user: User, plan: WorkoutPlan) -> dict[str, Any]:
    attach_targets(user, [plan])
    return WorkoutPlanSerializer(plan).data


@extend_schema(tags=[services.PLANS_TAG])
class WorkoutPlanListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_workout_plans", responses=build_page_serializer(WorkoutPlanSerializer)
    )
    def get(self, request: Request) -> Response:
        plans = list(selectors.list_workout_plans(self.user))
        attach_targets(self.user, plans)
        return build_page_response(WorkoutPlanSerializer, plans)

    @extend_schema(
        operation_id="create_workout_plan",
        request=WorkoutPlanSerializer,
        responses={201: WorkoutPlanSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = self.validate_body(WorkoutPlanSerializer)
        plan = services.create_workout_plan(user=self.user, **fields)
        return Response(serialize_plan(self.user, plan), status.HTTP_201_CREATED)


@extend_schema(tags=[services.PLANS_TAG], responses=WorkoutPlanSerializer)
class WorkoutPlanView(AuthenticatedView):
    @extend_schema(operation_id="get_workout_plan")
    def get(self, request: Request, plan_id: UUID) -> Response:
        return Response(serialize_plan(self.user, selectors.get_workout_plan(self.user, plan_id)))

    @extend_schema(operation_id="replace_workout_plan", request=WorkoutPlanSerializer)
    def put(self, request: Request, plan_id: UUID) -> Response:
        return self.update_plan(plan_id, WorkoutPlanSerializer)

    @extend_schema(operation_id="update_workout_plan", request=WorkoutPlanChangesSerializer)
    def patch(self, request: Request, plan_id: UUID) -> Response:
        return self.update_plan(plan_id, WorkoutPlanChangesSerializer)

    @extend_schema(operation_id="delete_workout_plan", responses={204: None})
    def delete(self, request: Request, plan_id: UUID) -> Response:
        services.delete_workout_plan(plan=selectors.get_workout_plan(self.user, plan_id))
        return Response(status=status.HTTP_204_NO_CONTENT)

    def update_plan(self, plan_id: UUID, serializer_class: type[WorkoutPlanSerializer]) -> Response:
        plan = selectors.get_workout_plan(self.user, plan_id)
        plan = services.update_workout_plan(plan=plan, **self.validate_body(serializer_class))
        return Response(serialize_plan(self.user, plan))


class StarterPlanListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_starter_plans",
        tags=["starterPlans"],
        responses=build_page_serializer(StarterPlanSerializer),
    )
    def get(self, request: Request) -> Response:
        return build_page_response(StarterPlanSerializer, STARTER_PLANS)


class ExerciseTargetsListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_exercise_targets",
        tags=["exerciseTargets"],
        responses=build_page_serializer(ExerciseTargetsSerializer),
    )
    def get(self, request: Request) -> Response:
        """The targets, outside any plan, of each exercise trained in the last 90 days."""
        targets = list_recent_exercise_targets(self.user)
        return build_page_response(ExerciseTargetsSerializer, targets)


@extend_schema(tags=[sessions.SESSIONS_TAG])
class WorkoutSessionListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_workout_sessions",
        parameters=[WorkoutSessionQuerySerializer],
        responses=build_page_serializer(WorkoutSessionSerializer),
    )
    def get(self, request: Request) -> Response:
        query = self.validate_query(WorkoutSessionQuerySerializer)
        sessions.abandon_inactive_sessions(user=self.user)
        recent_sessions = selectors.list_recent_sessions(self.user, **query)
        return build_page_response(WorkoutSessionSerializer, recent_sessions)


@extend_schema(tags=[sessions.SESSIONS_TAG])
class WorkoutSessionView(AuthenticatedView):
    @extend_schema(
        operation_id="save_workout_session",
        request=WorkoutSessionSerializer,
        responses=WorkoutSessionSerializer,
    )
    def put(self, request: Request, session_id: UUID) -> Response:
        fields = self.validate_body(WorkoutSessionSerializer)
        session = sessions.save_workout_session(user=self.user, session_id=session_id, **fields)
        return Response(WorkoutSessionSerializer(session).data)
