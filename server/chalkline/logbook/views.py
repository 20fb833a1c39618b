from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import build_page_response
from chalkline.logbook.custom_metrics import save_custom_metric
from chalkline.logbook.deletions import complete_deletions
from chalkline.logbook.selectors import list_custom_metrics, list_personal_records
from chalkline.logbook.serializers.custom_metrics import CustomMetricSerializer
from chalkline.logbook.serializers.records import PersonalRecordSerializer
from chalkline.logbook.serializers.sync import (
    EntryBatchSerializer,
    EntryChangesSerializer,
    PullQuerySerializer,
    SyncResultSerializer,
    parse_entries,
)
from chalkline.logbook.sync import pull_entries, push_entries


class EntryPullView(AuthenticatedView):
    @extend_schema(
        operation_id="pull_entries",
        tags=["entries"],
        parameters=[PullQuerySerializer],
        responses=EntryChangesSerializer,
    )
    def get(self, request: Request) -> Response:
        query = self.validate_query(PullQuerySerializer)
        return Response(EntryChangesSerializer(pull_entries(user=self.user, **query)).data)


class EntrySyncView(AuthenticatedView):
    @extend_schema(
        operation_id="sync_entries",
        tags=["entries"],
        request=EntryBatchSerializer,
        responses=SyncResultSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(EntryBatchSerializer)
        items = complete_deletions(self.user, body["entries"])
        valid_entries, rejections = parse_entries(items, self.user.profile)
        entries = push_entries(user=self.user, entries=valid_entries)
        return Response(SyncResultSerializer({"entries": entries, "rejected": rejections}).data)


class PersonalRecordListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_personal_records",
        tags=["records"],
        responses=build_page_serializer(PersonalRecordSerializer),
    )
    def get(self, request: Request) -> Response:
        return build_page_response(PersonalRecordSerializer, list_personal_records(self.user))


@extend_schema(tags=["customMetrics"])
class CustomMetricListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_custom_metrics",
        responses=build_page_serializer(CustomMetricSerializer),
    )
    def get(self, request: Request) -> Response:
        return build_page_response(CustomMetricSerializer, list_custom_metrics(self.user))

    @extend_schema(
        operation_id="save_custom_metric",
        request=CustomMetricSerializer,
        responses=CustomMetricSerializer,
    )
    def post(self, request: Request) -> Response:
        """Create the metric with this `key`, or update it."""
        metric = save_custom_metric(user=self.user, **self.validate_body(CustomMetricSerializer))
        return Response(CustomMetricSerializer(metric).data)
