"""Groups the figures of a clause that describe one effort, as "5k in 25:00" does."""

import re
from dataclasses import dataclass
from functools import lru_cache

from chalkline.parsing.cardio.figures import Figure, Figures, parse_all_figures
from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.measurements.figure_cues import FigureCues

CUES = FigureCues("cardio_cues.toml")
PHASES = ("warm_up", "cool_down")
LINK = re.compile(
    r"(?:[^\w,+]|\b(?:in|on|at|of|for|was|were|an?|the|about|around|just|under|over|each"
    r"|easy|steady|recovery|run)\b)*"
)
SPLIT_LIST = re.compile(r"(?:\b\d\d?:\d\d(?:\.\d)?(?:,? and |, ?| ?[|/;] ?| - )){2,}\d\d?:\d\d")
TIME_OF_DAY = re.compile(r"(?:0?[5-9]|1[0-2]):[0-5][05]")
RATIO_PART = re.compile(r"(?:running|jogging|walking) (?:for )?\d\d? (?:min|sec)\w*")
RUN_WALK_RATIO = re.compile(rf"{RATIO_PART.pattern},? (?:and |then )*{RATIO_PART.pattern}")


@dataclass(eq=False)
class Effort:
    """Linked figures, with their `role` from cardio_cues.toml.

    Attributes:
        lead: The text since the previous effort of the clause, or else since the previous clause.
        start: With `end`, the span of the figures in the clause.
        is_named: It is beside a word that introduces its activity: "ran", but not "the run".
        is_terse: Its clause is a log entry, as opposed to prose.
    """

    clause: Clause
    figures: Figures
    role: str | None
    lead: str
    start: int
    end: int
    is_named: bool = False
    is_terse: bool = False
    follows_other_activity: bool = False


def list_efforts(clause: Clause, label: str = "") -> list[Effort]:
    """Return the efforts of `clause`. A figure takes the role of the one that it is linked to."""
    text = clause.text
    efforts: list[Effort] = []
    previous_end = 0
    cue_text = label or ("after " if clause.separator == " after " else "")
    for figure in parse_all_figures(text):
        last = efforts[-1] if efforts else None
        role = revise_role(CUES.find_role(text, figure, previous_end, cue_text), figure, clause)
        lead = (
            text[last.end : figure.start]
            if last
            else clause.separator + label + text[: figure.start]
        )
        if last and is_linked(last, figure, lead, role):
            last.figures[figure.kind] = figure
            last.role = last.role or (
                None if figure.kind == "number" or role == "landmark" else role
            )
            last.end = figure.end
        else:
            efforts.append(
                Effort(clause, {figure.kind: figure}, role, lead, figure.start, figure.end)
            )
        previous_end = previous_end if figure.kind == "number" else figure.end
    return efforts


def revise_role(role: str | None, figure: Figure, clause: Clause) -> str | None:
    """Apply the evidence that is outside `clause`, or that depends on the kind of `figure`."""
    text, sentence = clause.text[figure.start : figure.end], clause.sentence.text
    if figure.could_be_hours and text in find_split_lists(sentence):
        return "part"
    if clause.text[figure.end :] == " in" and not re.search(
        r"\b(?:g[eo]t|getting|fit|put)\b", clause.text
    ):
        return "part"  # "3 miles in, it rained"
    is_timestamp = (
        re.match(rf"{re.escape(text)} (?:- |run|walk|swim|bike|ride)", sentence)
        or f"it was {text}" in sentence
    )
    if is_timestamp and TIME_OF_DAY.fullmatch(text):
        return "unrelated"
    if f"day's {text}" in sentence and not clause.date_text.endswith("day's"):
        return "unrelated"  # "stiff after sunday's 20k"
    if (
        clause.separator != "\n"
        and RUN_WALK_RATIO.search(sentence)
        and RATIO_PART.match(clause.text)
    ):
        return "part"
    if role in PHASES and clause.text[: figure.start].endswith(("down (", "cd (")):
        return None  # The total of "1k cool-down (8k)"
    return None if role == "inner" and figure.kind in ("pace", "speed") else role


@lru_cache(maxsize=1)
def find_split_lists(sentence: str) -> str:
    return " ".join(SPLIT_LIST.findall(sentence))


def is_linked(effort: Effort, figure: Figure, gap: str, role: str | None) -> bool:
    if (effort.role == "unrelated" and gap == " - ") or (
        role in PHASES and gap.endswith(("(", ": "))
    ):
        return False
    if role in ("unrelated", "part") and effort.figures.keys() != {"repeats"}:
        return False
    return figure.kind not in effort.figures and LINK.fullmatch(gap) is not None
