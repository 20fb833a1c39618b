"""OpenAPI generation rules shared by every route."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework.fields import empty

from chalkline.core.serializers import CamelCaseSerializer


class ErrorAwareSchema(AutoSchema):
    """Declare the API's error shape as the default response of each operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
        return operation


class DefaultedFieldsExtension(OpenApiSerializerExtension):  # type: ignore[no-untyped-call]
    """Mark a field that has a default as required in responses, which always include it."""

    target_class = CamelCaseSerializer
    match_subclasses = True

    def map_serializer(self, auto_schema: Any, direction: Direction) -> dict[str, Any]:
        schema: dict[str, Any] = auto_schema._map_serializer(
            self.target, direction, bypass_extensions=True
        )
        serializer = self.target() if isinstance(self.target, type) else self.target
        defaulted_names = {
            name
            for name, field in serializer.fields.items()
            if field.default is not empty and not field.write_only
        }
        if direction == "response" and defaulted_names:
            schema["required"] = sorted({*schema.get("required", []), *defaulted_names})
        return schema
