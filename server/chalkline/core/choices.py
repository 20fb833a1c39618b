from typing import Any, get_args


def build_choices(literal_type: Any) -> list[tuple[str, str]]:
    """Return the model or serializer field choices for the values of a `Literal` type."""
    return [(value, value) for value in get_args(literal_type)]
