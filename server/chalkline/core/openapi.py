"""OpenAPI generation rules shared by every route."""

from typing import Any

from drf_spectacular.openapi import AutoSchema


class ErrorAwareSchema(AutoSchema):
    """Declare the API's error shape as the default response of each operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
        return operation
