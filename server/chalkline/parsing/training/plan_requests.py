"""Requests such as "a 40 minute push workout with dumbbells" and "start Upper A"."""

import re
from collections.abc import Mapping
from typing import TypeVar

from chalkline.core.units import SECONDS_PER_MINUTE
from chalkline.parsing.commands.training import (
    DEFAULT_DURATION_MIN,
    EquipmentName,
    GenerateWorkoutPlan,
    StartWorkout,
    WorkoutFocus,
)
from chalkline.parsing.context import ParseContext
from chalkline.parsing.temporal.durations import find_durations
from chalkline.parsing.training.titles import find_matching_titles
from chalkline.parsing.training.wording import WORKOUT_NOUN

Name = TypeVar("Name")

FOCUS_PATTERNS: dict[WorkoutFocus, str] = {
    "full_body": r"(?:full|whole|total)[ -]?body",
    "upper": r"upper",
    "legs": r"legs?|lower(?! back)|quads?|hamstrings?",
    "push": r"push(?![ -]?ups?)",
    "pull": r"pull(?![ -]?ups?)",
    "chest": r"chest|pecs",
    "back": r"(?<!get )(?<!getting )back|lats",
    "shoulders": r"shoulders?|delts?",
    "arms": r"arms?",
    "biceps": r"biceps?|bis",
    "triceps": r"triceps?|tris",
    "glutes": r"glutes?|booty|bum",
    "core": r"core|abs?",
}
SPLITS_BY_DAY_COUNT: dict[int, list[WorkoutFocus]] = {
    2: ["upper", "legs"],
    3: ["push", "pull", "legs"],
    4: ["upper", "legs", "push", "pull"],
    5: ["chest", "back", "legs", "shoulders", "arms"],
    6: ["push", "pull", "legs"],
}
EQUIPMENT_PATTERNS: dict[EquipmentName, str] = {
    "barbell": r"barbells?",
    "dumbbell": r"dumb?bells?|dbs?",
    "kettlebell": r"kettle ?bells?|kbs?",
    "cable": r"cables?",
    "machine": r"machines?",
    "band": r"bands?",
    "bodyweight": r"body ?weight|calisthenics|(?:no|without)(?: any)?[ -](?:equipment|weights|kit)",
}

REQUEST = re.compile(
    r"(?:^|[,.] )(?:give|make|build|create|generate|design|write|suggest|recommend|put together"
    r"|plan (?:me|an?(?= \w))|(?:i )?(?:need|want)(?: to do)? an?|i(?:'d| would) like an?"
    r"|start an?|can i (?:get|have) an?|what(?:'s| is) a good|what (?:\w+ )?workout can i do)\b"
)
# With no verb, only a noun phrase counts: "a push workout", but not "a push workout felt great".
NOUN_PHRASE = re.compile(
    rf"an? (?:[\w-]+ ){{1,6}}{WORKOUT_NOUN}(?:,? (?:with|without|using|no|at home|for)\b.*)?\??"
)
WORKOUT = re.compile(
    r"\bwork ?out|\b(?:training|gym|lifting|strength|beginners?|\d[ -]days?(?: a week)?|me a)"
    r" (?:plan|routine|program|split)"
)
GENERAL_NOUN = re.compile(rf"\b(?:{WORKOUT_NOUN}|day|split)\b")
OTHER_SUBJECT = re.compile(
    r"\b(?:remind\w*|dashboard|chart|graph|heat ?map|widget|goal|summary|review|history|streak"
    r"|meal|snack|note|log\w*|did|done|had|was|felt|yesterday|last|(?:pre|post)[ -]?workout)\b"
    r"|\d ?x ?\d|\d/\d+/\d\d"
)
SPLIT = re.compile(r"\b(?:split|program(?:me)?|\d[ -]days?)\b")
COMPLAINT = re.compile(r"\b(?:bad|sore|injured|easy on|spares?|avoid\w*)(?: my| the| lower)* \w+")
EXCLUSION = re.compile(r"\b(?:no|without|except)(?: an?| any| the)? (?!equipment|weights|kit)\w+")
START = re.compile(
    r"(?:let'?s |i (?:want|would like) to |i'd like to |(?:i'm )?ready to |time to )?"
    r"(?:start|begin|launch|kick off|(?:guide|take|walk) me through|(?<=s )do) "
    r"(?:(?:my|the|an?|today'?s|next|guided) )*(?P<title>[^,.:\n]{1,100}?)\??"
)
TITLE_NOUN = re.compile(rf"(?:^| ){WORKOUT_NOUN}$|^(?:workout|plan|routine) (?:called )?")


def find_names(patterns: Mapping[Name, str], text: str) -> list[Name]:
    return [name for name, pattern in patterns.items() if re.search(rf"\b(?:{pattern})\b", text)]


def parse_generation_requests(text: str) -> list[GenerateWorkoutPlan]:
    """Return one command, or for a split such as "push pull legs" one for each focus."""
    command = parse_generation_request(text)
    if command and SPLIT.search(text):
        focuses = choose_split(text) or command.focuses
        return [command.model_copy(update={"focuses": [focus]}) for focus in focuses]
    return [command] if command else []


def choose_split(text: str) -> list[WorkoutFocus]:
    """Return the usual split for "a 4 day plan", which names no focus of its own."""
    match = re.search(r"\b(\d)[ -]days?\b", text)
    if match is None or find_names(FOCUS_PATTERNS, text):
        return []
    return SPLITS_BY_DAY_COUNT.get(int(match[1]), [])


def parse_generation_request(text: str) -> GenerateWorkoutPlan | None:
    has_request_verb = REQUEST.search(text) is not None
    if not (has_request_verb or NOUN_PHRASE.fullmatch(text)) or OTHER_SUBJECT.search(text):
        return None
    included_text = COMPLAINT.sub("", EXCLUSION.sub("", text))
    focuses = find_names(FOCUS_PATTERNS, included_text)
    equipment = find_names(EQUIPMENT_PATTERNS, included_text)
    if not equipment and re.search(r"\b(?:home|hotel room)\b", included_text):
        equipment = ["bodyweight"]
    is_specific = bool(focuses or equipment) and GENERAL_NOUN.search(text)
    if not (is_specific or (has_request_verb and WORKOUT.search(text))):
        return None
    durations_min = [round(item.seconds / SECONDS_PER_MINUTE) for item in find_durations(text)]
    return GenerateWorkoutPlan(
        focuses=focuses or ["full_body"],
        duration_min=max(durations_min, default=DEFAULT_DURATION_MIN),
        equipment=equipment,
        excluded_equipment=find_names(EQUIPMENT_PATTERNS, " ".join(EXCLUSION.findall(text))),
    )


def parse_start_request(text: str, context: ParseContext) -> StartWorkout | None:
    """Accept "start X" when X is a plan of the user's, or is plainly a workout."""
    match = START.fullmatch(text)
    if match is None:
        return None
    phrase = match["title"]
    title = TITLE_NOUN.sub("", phrase)
    if not title:
        return StartWorkout()
    if title in ("it", "that", "this", "that 1", "that one"):
        return StartWorkout(is_last_shown=True)
    if find_matching_titles(phrase, context.workout_plan_titles):
        return StartWorkout(plan_title=phrase)
    if find_durations(title):
        return None
    is_focus = re.fullmatch(rf"(?:{'|'.join(FOCUS_PATTERNS.values())})(?: day| body| \w)?", title)
    return StartWorkout(plan_title=title) if is_focus or title != phrase else None
