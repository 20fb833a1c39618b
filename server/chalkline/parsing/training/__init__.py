"""Requests to save, design or start a workout plan."""

from chalkline.parsing.commands.base import Command
from chalkline.parsing.context import ParseContext
from chalkline.parsing.training.dictation import parse_dictated_plan
from chalkline.parsing.training.plan_requests import parse_generation_request, parse_start_request
from chalkline.parsing.training.wording import remove_courtesies


def parse_training_request(text: str, context: ParseContext) -> list[Command]:
    request = remove_courtesies(text)
    command = (
        parse_dictated_plan(request, context)
        or parse_start_request(request, context)
        or parse_generation_request(request)
    )
    return [command] if command else []
