"""The second stage: lines, sentences and clauses."""

import re
from collections.abc import Iterable, Iterator
from datetime import date

from chalkline.parsing.clauses.types import Clause, Sentence

_LIST_MARKER = re.compile(
    r"^(?:(?:[*•>#=_|]+|-+(?!\d+(?:\.\d+)? ?(?:kg|lb))|\+(?= )"
    r"|\(?(?:\d\d?[a-d]?|[a-h]\d?)(?:\)|\.(?= |[a-z]{2}))|[a-h]\d:? (?=[a-z])) ?)+"
)
_ABBREVIATIONS = (
    "oz",
    "fl",
    "tbs",
    "approx",
    "tbsp",
    "tsp",
    "vs",
    "incl",
    "inc",
    "ext",
    "a.m",
    "p.m",
    "avg",
)
_SENTENCE_END = re.compile(
    "".join(rf"(?<!\b{re.escape(word)}\.)" for word in _ABBREVIATIONS)
    + r"(?<=[.!?]) (?!x ?\d|for \d|@|of )"
)
_MARK = r"\[(?:x|missed| )\]"
_CONJUNCTION = r"(?:and|then|but|so|plus|also|followed\ by|because|although|though)\ "
_SEPARATOR = rf"""
    (?: ,\  | ,(?!\d) | (?<!\d), | [;|•] | \.\.+ | \ -+\  | \ &\  | \ (?={_CONJUNCTION})
      | \ (?:after|before)\ (?=(?:my\ |a\ |the\ )?\d+(?![\d:]|\ ?[ap]m|$))
      | \ /+\ (?=[a-z]) | \ \+\ (?!\d+\ ?(?:kg|lb|x)) | (?<=\d)\ \+\ (?=\w+\ ?x)
    )
    \ ?(?:{_CONJUNCTION})*
"""
# A match of the first group is skipped, so that no separator is found inside it.
_UNSPLIT = r"""
    \([^()]{0,80}\)
    | \bcleans?\ (?:and|&|\+)\ (?:jerk|press) | \ and\ a\ (?:half|quarter)
    | (?:hours?|hrs?|minutes?|mins?|stone)\ and[ ]
      (?=\d\d?\ (?:min|sec|pound|lb)\w*\b(?!\ o[fn]\ |\ \w+ing))
    | (?:\d|[ap]m)\ -\ (?=\d) | \b(?:bw|body\ ?weight)\ (?:\+|plus)[ ]
    | plates?\ (?:and|\+)\ (?=a\ |\d)
    | ,\ (?=(?:wide|close|neutral|reverse)[ -]grip\ ?(?:$|[,:]))
"""
_CLAUSE_BOUNDARY = re.compile(rf"({_UNSPLIT})|{_SEPARATOR}", re.VERBOSE)


def split_sentences(text: str) -> list[Sentence]:
    """Return the sentences of normalized `text`, without bullets and list numbers."""
    sentences = []
    paragraph_index = 0
    for line_index, line in enumerate(text.split("\n")):
        content = _separate_check_marks(_LIST_MARKER.sub("", line))
        paragraph_index += not content
        parts = filter(None, _SENTENCE_END.split(content))
        sentences += [Sentence(part, line_index, paragraph_index) for part in parts]
    return sentences


def split_clauses(sentence: Sentence, text: str, today: date) -> Iterator[Clause]:
    """Yield the clauses of `text`, which is the text of `sentence` without its asides."""
    boundaries = [match for match in _CLAUSE_BOUNDARY.finditer(text) if not match[1]]
    starts = [0, *(match.end() for match in boundaries)]
    ends = [*(match.start() for match in boundaries), len(text)]
    separators = ["\n", *(match[0] for match in boundaries)]
    for start, end, separator in zip(starts, ends, separators, strict=True):
        if content := text[start:end].strip(" .!"):
            yield Clause(content, separator, sentence, today)


def join_clauses(clauses: Iterable[Clause]) -> str:
    parts = [part for clause in clauses for part in (clause.separator, clause.text)]
    return "".join(parts[1:])


def _separate_check_marks(line: str) -> str:
    """Put a separator between the items of a checklist that is written on one line."""
    if re.match(_MARK, line) or re.search(rf": {_MARK} [a-z]", line):
        return re.sub(rf"(?<!:) (?={_MARK} [a-z\d])", "; ", line)
    return re.sub(rf"({_MARK}) (?=[a-z])", r"\1; ", line)
