"""The commands, as Chat Completions tools."""

from functools import cache
from typing import Any

from inflection import underscore
from pydantic import ValidationError
from pydantic.json_schema import GenerateJsonSchema

from chalkline.coach.handlers.log_entries import DRAFT_BUILDERS
from chalkline.coach.handlers.registry import QUERY_HANDLERS, WRITE_HANDLERS
from chalkline.coach.llm.client import FunctionCall
from chalkline.parsing.commands.base import Command

COMMAND_TYPES_BY_TOOL_NAME: dict[str, type[Command]] = {
    underscore(command_type.__name__): command_type
    for command_type in (*DRAFT_BUILDERS, *WRITE_HANDLERS, *QUERY_HANDLERS)
}


class InvalidToolCallError(Exception):
    """The message goes back to the model, so that it can correct the call."""


class UntitledJsonSchema(GenerateJsonSchema):
    """Omit field titles, which repeat the names and use up a small model's context."""

    def field_title_should_be_set(self, schema: Any) -> bool:
        return False


@cache
def build_tools() -> list[dict[str, Any]]:
    tools = []
    for name, command_type in COMMAND_TYPES_BY_TOOL_NAME.items():
        schema = command_type.model_json_schema(schema_generator=UntitledJsonSchema)
        function = {"name": name, "description": schema.pop("description"), "parameters": schema}
        tools.append({"type": "function", "function": function})
    return tools


def parse_tool_call(call: FunctionCall) -> Command:
    if call.name not in COMMAND_TYPES_BY_TOOL_NAME:
        raise InvalidToolCallError(f"Error: there is no tool named {call.name!r}.")
    try:
        return COMMAND_TYPES_BY_TOOL_NAME[call.name].model_validate_json(call.arguments or "{}")
    except ValidationError as error:
        details = error.json(include_url=False, include_input=False, include_context=False)
        raise InvalidToolCallError(f"Error: invalid arguments: {details}") from error
