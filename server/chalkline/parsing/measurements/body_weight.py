"""Body weight: "weight 71.4", "10st 6", "from 160 to 157"."""

import re
from dataclasses import replace

from chalkline.core.units import LB_PER_STONE, WeightUnit, convert_to_kg
from chalkline.parsing.clauses.types import Clause, Segment, SegmentResult, Topic
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.entries import LogWeight
from chalkline.parsing.context import ParseContext
from chalkline.parsing.strength.notation import has_set_notation
from chalkline.parsing.text.numbers import NUMBER, parse_number
from chalkline.parsing.text.spelling import COMMON_WORDS
from chalkline.parsing.text.words import has_only_words
from chalkline.parsing.vocabulary import read_words

MIN_UNITLESS_VALUE = 15
USUAL_RANGE_KG = (35, 200)
WEIGHT_WORDS = read_words("weight_words.txt")
VALUE = re.compile(
    rf"(?<![\w.:/])(?:(?P<stones>{NUMBER}) ?(?:stones?|st)(?![a-z])(?<!\b[23]1st)(?<!\b1st)"
    rf"(?: ?(?:and )?(?P<pounds>(?:1[0-3]|\d)(?:\.\d+)?)(?!\d)(?: ?(?:lbs?|pounds?))?)?"
    r"|(?P<value>\d+(?:[.,]\d+)?)(?:ish)? ?(?:(?P<kg>kgs?|kilo\w*|k)|(?P<lb>lbs?|pounds?|#))?"
    r"(?![\w/]|[.:,]\d|(?<= )[ %])(?! ?%))"
)
CHANGE_BEFORE = re.compile(
    r"(?:\b(?:lost|lose|gained|gain|dropped|shed|put on|(?<!woke )up|down|by|from|under|below|over"
    r"|above|sub|week|day|wk|another|loss|sw|hw|starting|started at|trend|avg|average)"
    r"(?: (?:about|around|like|almost|nearly|of|a|just))*:? |(?:^|[ (])[+-])$"
)
OTHER_QUANTITY_AFTER = re.compile(
    r" ?(?:(?:down|up)(?! \d| from| a )|lighter|heavier|lost|gained|loss|gain|off|to go|to lose"
    r"|less"
    r"|more|away"
    r"|g|grams?|oz|cm|[ap]m|days?|weeks?|months?|years?|min\w*|hours?|times|k?cal\w*|percent)\b"
)
CIRCUMSTANCE = re.compile(
    r" \(?(?:after|before|post|pre|on an empty|at the (?:doctor|clinic|gp)\S*|fully"
    r"|(?:with|without|no|in) (?:my )?(?:clothes|shoes|underwear))\b.*"
)
WEIGH_IN_CUE = re.compile(
    r"\b(?:morning|am|fasted|(?:down|up|back) to|woke|sitting at|(?:went|down|up) from)\b"
)


def parse_weight(segment: Segment, topic: Topic, context: ParseContext) -> SegmentResult:
    for clause in segment.reports:
        is_near = clause.line_index <= segment.head.line_index + 1 or bool(clause.date_text)
        is_own = clause is segment.head or (
            is_near and has_only_words(clause.text, COMMON_WORDS | WEIGHT_WORDS)
        )
        if is_own and (command := read_weight(clause, context)):
            return SegmentResult([command], [segment.head, clause])
    return SegmentResult()


def parse_unnamed_weight(clause: Clause, context: ParseContext) -> list[Command]:
    """Read a plausible weight that stands alone, such as "77.9kg" or "181 this morning"."""
    statement = replace(clause, text=CIRCUMSTANCE.sub("", clause.text))
    is_alone = has_only_words(statement.text, WEIGHT_WORDS)
    command = read_weight(statement, context) if is_alone else None
    if command is None:
        return []
    has_unit_or_fraction = re.search(r"\d ?(?:kg|kilo|lb|pound|st)|\d[.,]\d", clause.text)
    has_cue = WEIGH_IN_CUE.search(f"{clause.text} {clause.date_text}")
    min_kg, max_kg = USUAL_RANGE_KG
    is_plausible = min_kg <= convert_to_kg(command.value, command.unit or context.units) <= max_kg
    return [command] if is_plausible and (has_unit_or_fraction or has_cue) else []


def read_weight(clause: Clause, context: ParseContext) -> LogWeight | None:
    """Return the first number in `clause` that is a weight, as opposed to a change in weight."""
    text = clause.text
    if has_set_notation(text):
        return None
    for match in VALUE.finditer(text):
        is_change = CHANGE_BEFORE.search(text[max(0, match.start() - 30) : match.start()])
        is_superseded = re.match(r" ?(?:->|>|(?:down |up )?to) ?\d\d", text[match.end() :])
        if is_change or is_superseded or OTHER_QUANTITY_AFTER.match(text, match.end()):
            continue
        value, unit = read_value(match)
        if unit or value >= MIN_UNITLESS_VALUE:
            return LogWeight(value=value, unit=unit or context.units, local_date=clause.local_date)
    return None


def read_value(match: re.Match[str]) -> tuple[float, WeightUnit | None]:
    if match["stones"]:
        pounds = float(match["stones"]) * LB_PER_STONE + float(match["pounds"] or 0)
        return round(pounds, 2), "lb"
    return parse_number(match["value"]), "kg" if match["kg"] else "lb" if match["lb"] else None
