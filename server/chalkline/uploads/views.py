from uuid import UUID, uuid4

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.views import AuthenticatedView
from chalkline.uploads.selectors import get_attachment
from chalkline.uploads.serializers import AttachmentSerializer, UploadSerializer
from chalkline.uploads.services import create_attachment
from chalkline.uploads.streaming import build_file_response


class UploadListView(AuthenticatedView):
    parser_classes = [MultiPartParser]
    file_methods = ("POST",)

    @extend_schema(
        operation_id="create_upload",
        tags=["uploads"],
        request=UploadSerializer,
        responses={201: AttachmentSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(UploadSerializer)
        attachment = create_attachment(
            user=self.user,
            attachment_id=body.get("id") or uuid4(),
            kind=body["kind"],
            file=body["file"],
        )
        return Response(AttachmentSerializer(attachment).data, status.HTTP_201_CREATED)


class DownloadView(AuthenticatedView):
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        # Clients send types such as `Accept: image/*`, which the JSON renderer would refuse.
        return super().perform_content_negotiation(request, force=True)


class UploadContentView(DownloadView):
    @extend_schema(
        operation_id="download_upload",
        tags=["uploads"],
        responses={(200, "*/*"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, attachment_id: UUID) -> StreamingHttpResponse:
        attachment = get_attachment(self.user, attachment_id)
        return build_file_response(attachment, request.headers.get("Range", ""))
