"""Finds the words that make a clause a question, a plan, a negation and so on."""

import re
from dataclasses import dataclass
from typing import cast

from chalkline.parsing.clauses.types import Modality
from chalkline.parsing.spelling import COMMON_WORDS, correct_word
from chalkline.parsing.vocabulary import read_lines, read_words
from chalkline.parsing.words import is_unknown_word

_HEADING = re.compile(r"\[(\w+) (rest|clause)\]")
_OTHER_PERSON = re.compile(
    r"(?:^(?:(?:today|yesterday|saw|watched) )?|(?<=while )|(?<=when ))"
    r"(?:(?:(?:my|our|the|a|this|that|some) (?:\w+ )?)?"
    rf"(?:{'|'.join(read_words('people.txt'))})|my coach|he|she|they|someone|somebody|his|her)"
    r"(?:'s(?= (?:bench|squat|deadlift|weight|pr|pb|max|best|doing|been))|(?= [a-z]))"
    r"(?! (?:and (?:i|me)|made|cooked|baked|brought|woke|kept|walk|\w+ (?:me|us))\b)"
)
_NAMED_PERSON = re.compile(
    r"([a-z]+) (?:just |only |finally )?"
    r"(?:benched|squatted|deadlifted|pulled|pressed|hit|did|ran|swam|ate|slept|weighed|can)\b"
)


@dataclass(frozen=True)
class Cue:
    modality: Modality
    covers_clause: bool
    start: int
    end: int


def _load_patterns() -> list[tuple[Modality, bool, re.Pattern[str]]]:
    sections: dict[tuple[str, ...], list[str]] = {}
    lines: list[str] = []
    for line in read_lines("cues.txt"):
        if heading := _HEADING.fullmatch(line):
            lines = sections.setdefault(heading.groups(), [])
        else:
            lines.append(line)
    return [
        (
            cast(Modality, modality),
            scope == "clause",
            re.compile(rf"(?<![\w'])(?:{'|'.join(lines)})(?![\w'])"),
        )
        for (modality, scope), lines in sections.items()
    ]


_PATTERNS = _load_patterns()


def find_cue(text: str) -> Cue | None:
    """Return the first cue in `text`, and the longest of those that start together."""
    cues = [
        Cue(modality, covers_clause, *match.span())
        for modality, covers_clause, pattern in _PATTERNS
        if (match := pattern.search(text))
    ]
    if match := _OTHER_PERSON.search(text) or _match_named_person(text):
        cues.append(Cue("hearsay", False, *match.span()))
    return min(cues, key=lambda cue: (cue.start, -cue.end), default=None)


def _match_named_person(text: str) -> re.Match[str] | None:
    match = _NAMED_PERSON.match(text)
    if not match or not is_unknown_word(match[1]):
        return None
    is_typo = len(match[1]) > 5 and correct_word(match[1], COMMON_WORDS) != match[1]
    return None if is_typo else match
