from uuid import UUID

from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.core.serializers import build_page_serializer
from chalkline.core.tasks import enqueue_task
from chalkline.core.views import build_page_response
from chalkline.import_export import selectors, services
from chalkline.import_export.archive.streaming import stream_zip
from chalkline.import_export.archive.writer import list_members
from chalkline.import_export.models import ImportJob
from chalkline.import_export.serializers import (
    ExportQuerySerializer,
    ImportJobSerializer,
    ImportOptionsSerializer,
    ImportUploadSerializer,
    SkippedRowQuerySerializer,
    SkippedRowSerializer,
)
from chalkline.import_export.tasks import process_imports
from chalkline.uploads.views import DownloadView


def enqueue_job(job: ImportJob) -> Response:
    enqueue_task(process_imports, job.user_id)
    return Response(ImportJobSerializer(job).data)


@extend_schema(tags=["imports"])
class ImportListView(AuthenticatedView):
    parser_classes = [MultiPartParser]
    file_methods = ("POST",)

    @extend_schema(
        operation_id="list_imports", responses=build_page_serializer(ImportJobSerializer)
    )
    def get(self, request: Request) -> Response:
        return build_page_response(ImportJobSerializer, selectors.list_import_jobs(self.user))

    @extend_schema(
        operation_id="create_import",
        request=ImportUploadSerializer,
        responses={201: ImportJobSerializer},
    )
    def post(self, request: Request) -> Response:
        """Preview a file. No entry is saved before the commit."""
        job = services.create_import(user=self.user, **self.validate_body(ImportUploadSerializer))
        return Response(ImportJobSerializer(job).data, status.HTTP_201_CREATED)


@extend_schema(tags=["imports"], responses=ImportJobSerializer)
class ImportDetailView(AuthenticatedView):
    file_methods = ("PATCH",)

    @extend_schema(operation_id="get_import")
    def get(self, request: Request, import_id: UUID) -> Response:
        return Response(ImportJobSerializer(selectors.get_import_job(self.user, import_id)).data)

    @extend_schema(operation_id="update_import", request=ImportOptionsSerializer)
    def patch(self, request: Request, import_id: UUID) -> Response:
        """Answer the questions of a preview."""
        options = self.validate_body(ImportOptionsSerializer)
        job = services.update_import_options(user=self.user, import_id=import_id, **options)
        return Response(ImportJobSerializer(job).data)


@extend_schema(tags=["imports"], request=ImportOptionsSerializer, responses=ImportJobSerializer)
class ImportCommitView(AuthenticatedView):
    @extend_schema(operation_id="commit_import")
    def post(self, request: Request, import_id: UUID) -> Response:
        options = self.validate_body(ImportOptionsSerializer)
        return enqueue_job(services.commit_import(user=self.user, import_id=import_id, **options))


@extend_schema(tags=["imports"], request=None, responses=ImportJobSerializer)
class ImportUndoView(AuthenticatedView):
    @extend_schema(operation_id="undo_import")
    def post(self, request: Request, import_id: UUID) -> Response:
        return enqueue_job(services.undo_import(user=self.user, import_id=import_id))


class SkippedRowListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_skipped_rows",
        tags=["imports"],
        parameters=[SkippedRowQuerySerializer],
        responses=build_page_serializer(SkippedRowSerializer),
    )
    def get(self, request: Request, import_id: UUID) -> Response:
        job = selectors.get_import_job(self.user, import_id)
        cursor = int(self.validate_query(SkippedRowQuerySerializer)["cursor"])
        return build_page_response(SkippedRowSerializer, *selectors.list_skipped_rows(job, cursor))


class ExportView(DownloadView):
    file_methods = ("GET",)

    @extend_schema(
        operation_id="download_export",
        tags=["export"],
        parameters=[ExportQuerySerializer],
        responses={(200, "application/zip"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        members = list_members(self.user, **self.validate_query(ExportQuerySerializer))
        file_name = f"chalkline-{self.user.profile.get_local_date()}.zip"
        return StreamingHttpResponse(
            stream_zip(members),
            content_type="application/zip",
            headers={
                "Cache-Control": "no-store",
                "Content-Disposition": content_disposition_header(True, file_name),
            },
        )
