"""Finds the words that make a clause a question, a plan, a negation and so on."""

from collections.abc import Set
from dataclasses import dataclass, replace

from chalkline.parsing.clauses.cue_phrases import CUE_GROUPS, Condition, Coverage
from chalkline.parsing.clauses.people import find_other_subject
from chalkline.parsing.clauses.types import Modality


@dataclass(frozen=True)
class Cue:
    modality: Modality
    start: int
    end: int
    coverage: Coverage = "remainder"
    spans_sentences: bool = False


def find_cues(text: str, conditions: Set[Condition] = frozenset()) -> list[Cue]:
    """Return each group's first cue in `text`, in order. `conditions` disable their groups."""
    cues = [
        Cue(group.modality, *match.span(), group.coverage, group.spans_sentences)
        for group in CUE_GROUPS
        if group.unless not in conditions and (match := group.phrase_set.search(text))
    ]
    if match := find_other_subject(text):
        cues.append(Cue("hearsay", *match.span()))
    return sorted(cues, key=lambda cue: (cue.start, -cue.end))


def find_cue(text: str, conditions: Set[Condition] = frozenset()) -> Cue | None:
    """Return the first cue in `text`, and the longest of those that start together."""
    cues = find_cues(text, conditions)
    # "I could run 10k in college" is a memory, whose scope includes later past verbs.
    is_memory = any(cue.modality == "memory" and cue.spans_sentences for cue in cues)
    if is_memory and cues[0].modality in ("plan", "generalization"):
        return replace(cues[0], modality="memory")
    return next(iter(cues), None)
