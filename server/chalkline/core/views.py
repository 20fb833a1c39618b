"""Request validation and response building shared by every view."""

from collections.abc import Iterable
from typing import Any

from rest_framework.response import Response
from rest_framework.views import APIView

from chalkline.core.serializers import CamelCaseSerializer


class ApiView(APIView):
    # The methods that read or build a whole file, which have a lower rate limit.
    file_methods: tuple[str, ...] = ()

    def validate_body(
        self, serializer_class: type[CamelCaseSerializer], *, partial: bool = False
    ) -> dict[str, Any]:
        return self.validate_data(serializer_class, self.request.data, partial=partial)

    def validate_query(self, serializer_class: type[CamelCaseSerializer]) -> dict[str, Any]:
        return self.validate_data(serializer_class, self.request.query_params)

    def validate_data(
        self, serializer_class: type[CamelCaseSerializer], data: Any, *, partial: bool = False
    ) -> dict[str, Any]:
        context = {"user": self.request.user}
        serializer = serializer_class(data=data, partial=partial, context=context)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


def build_page_response(
    item_serializer: type[CamelCaseSerializer],
    items: Iterable[Any],
    next_cursor: str | None = None,
) -> Response:
    """Return `items` in the `{results, next}` envelope that `build_page_serializer` describes."""
    return Response({"results": item_serializer(items, many=True).data, "next": next_cursor})
