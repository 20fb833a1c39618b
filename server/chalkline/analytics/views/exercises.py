from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.analytics.exercises.summaries import get_exercise_history, get_records_overview
from chalkline.analytics.serializers.exercises import (
    ExerciseHistorySerializer,
    ExerciseQuerySerializer,
    RecordsOverviewSerializer,
)


class RecordsOverviewView(AuthenticatedView):
    @extend_schema(
        operation_id="get_records_overview", tags=["records"], responses=RecordsOverviewSerializer
    )
    def get(self, request: Request) -> Response:
        overview = get_records_overview(self.user, self.user.profile.get_local_date())
        return Response(RecordsOverviewSerializer(overview).data)


class ExerciseHistoryView(AuthenticatedView):
    @extend_schema(
        operation_id="get_exercise_history",
        tags=["records"],
        parameters=[ExerciseQuerySerializer],
        responses=ExerciseHistorySerializer,
    )
    def get(self, request: Request) -> Response:
        query = self.validate_query(ExerciseQuerySerializer)
        history = get_exercise_history(self.user, self.user.profile.get_local_date(), **query)
        return Response(ExerciseHistorySerializer(history).data)
