"""A plan given in full: "plan called Legs: squat 3x5 at 100, leg curl 3x12, 90s rest"."""

import re
from typing import Any

from chalkline.parsing.commands.training import CreateWorkoutPlan, PlanStepValues
from chalkline.parsing.context import ParseContext
from chalkline.parsing.exercise_mentions import find_exercise_mentions
from chalkline.parsing.exercises import get_load_type
from chalkline.parsing.training.prescriptions import extract_prescription
from chalkline.parsing.training.wording import PLAN_NOUN, WORKOUT_NOUN, format_title

DEFAULT_SET_COUNT = 3
DEFAULT_REPS = 10
DEFAULT_DURATION_SEC = 30

_VERB = (
    r"(?:i (?:want|need)(?: to)? |let'?s )?"
    r"(?:create|make|save|add|build|set up|new)(?: me| this as)?"
)
_ARTICLE = r"(?:(?:an?|my|this) )?(?:new )?"
_TITLE = r"(?P<title>[^:,\n]{1,100}?)"
_TITLE_END = r"(?: ?[:\n]| - )"
_HEADINGS = [
    re.compile(pattern)
    for pattern in (
        rf"(?:{_VERB} )?{_ARTICLE}{WORKOUT_NOUN},? (?:called|named|titled|call it) {_TITLE}"
        rf"(?:{_TITLE_END}|[,.] | with )",
        rf"{_VERB} {_ARTICLE}{PLAN_NOUN}(?: (?:for )?{_TITLE})?{_TITLE_END}",
        rf"{_VERB} {_ARTICLE}{_TITLE} {PLAN_NOUN}{_TITLE_END}",
        # "Add a workout" and "save this workout" introduce sets to log, so they are left out.
        rf"(?:create|make|build)(?: me)? {_ARTICLE}(?:{_TITLE} )?{WORKOUT_NOUN}{_TITLE_END}",
    )
]
_SUPERSET = r"\b(?:super ?set(?:ted)?|ss|paired)(?: with| w/)? "
_SEPARATOR = re.compile(rf"[,;\n•]|\. |\bthen\b|(?<!clean) and (?!a half)|(?={_SUPERSET})")
_FILLER = re.compile(rf"{_SUPERSET}|\b(?:with|and|for|of|each|all|at)\b|^\W*\d+[.)]|[():@]")


def parse_dictated_plan(text: str, context: ParseContext) -> CreateWorkoutPlan | None:
    heading = next(filter(None, (pattern.match(text) for pattern in _HEADINGS)), None)
    steps = _parse_steps(text[heading.end() :], context) if heading else []
    if not heading or not steps:
        return None
    return CreateWorkoutPlan(title=format_title(heading["title"] or ""), steps=steps)


def _parse_steps(text: str, context: ParseContext) -> list[PlanStepValues]:
    steps: list[dict[str, Any]] = []
    separate_rests: list[int] = []
    for clause in _SEPARATOR.split(text):
        fields, remainder = extract_prescription(clause)
        if exercise := _find_exercise(remainder, context, has_sets="sets" in fields):
            if steps and re.match(_SUPERSET, clause):
                steps[-1]["is_superset_with_next"] = True
            steps.append({"exercise": exercise, **fields})
            continue
        if "rest_sec" in fields:
            separate_rests.append(fields["rest_sec"])
        if steps:
            steps[-1] = fields | steps[-1]
    # One rest in a clause of its own is for the whole plan; several belong to their exercises.
    defaults = {"rest_sec": separate_rests[0]} if len(separate_rests) == 1 else {}
    return [_build_step(defaults | step) for step in steps]


def _find_exercise(text: str, context: ParseContext, *, has_sets: bool) -> str | None:
    """Return the exercise in `text`. With `has_sets`, an unknown name is kept as written."""
    if mentions := find_exercise_mentions(text, context):
        return mentions[0].name
    return " ".join(_FILLER.sub(" ", text).split()).strip(" -.") if has_sets else None


def _build_step(fields: dict[str, Any]) -> PlanStepValues:
    load_type = get_load_type(fields["exercise"])
    fields.setdefault("sets", 1 if load_type == "cardio" else DEFAULT_SET_COUNT)
    if load_type == "timed":
        fields.setdefault("duration_sec", fields.pop("reps", DEFAULT_DURATION_SEC))
    if "duration_sec" not in fields:
        fields.setdefault("reps", DEFAULT_REPS)
    return PlanStepValues(**fields)
