"""Requests to save, design or start a workout plan."""

from collections.abc import Sequence

from chalkline.parsing.commands.base import Command
from chalkline.parsing.context import ParseContext
from chalkline.parsing.training.dictation import parse_dictated_plan
from chalkline.parsing.training.plan_requests import parse_generation_requests, parse_start_request
from chalkline.parsing.training.wording import remove_courtesies


def parse_training_request(text: str, context: ParseContext) -> Sequence[Command]:
    request = remove_courtesies(text)
    command = parse_dictated_plan(request, context) or parse_start_request(request, context)
    return [command] if command else parse_generation_requests(request)
