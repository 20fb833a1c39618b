"""The second stage: lines, sentences and clauses."""

import re
from collections.abc import Iterable, Iterator
from datetime import date
from itertools import pairwise

from chalkline.parsing.clauses.types import Clause, Sentence
from chalkline.parsing.strength.notation import is_set_line
from chalkline.parsing.vocabulary import read_words

_BULLET = r"[*•>#=_|]+|\+(?= )|-+(?![\d.]+ ?(?:kg|lb))"  # The minus of "-20kg" is assistance.
_ITEM_LABEL = r"\(?(?:\d\d?[a-d]?|[a-h]\d?)(?:\)|\.(?= |[a-z]{2}))"  # 1.    (2a)    b)
_SUPERSET_LABEL = r"[a-h]\d:? (?=[a-z])"  # a1
_LIST_MARKER = re.compile(rf"^(?:(?:{_BULLET}|{_ITEM_LABEL}|{_SUPERSET_LABEL}) ?)+")
_BARE_ITEM_NUMBER = re.compile(r"^\d[a-d]? (?=(?:1 )?[a-z]\D*$)")
_PARENTHESES = r"\([^()]{0,200}\)"
_NOT_ABBREVIATION = "".join(
    rf"(?<!(?<![a-z]){re.escape(word)}\.)" for word in read_words("abbreviations.txt")
)
_SENTENCE_END = rf"{_NOT_ABBREVIATION}(?<=[.!?]) (?!x ?\d|for \d|@|of )"
_SENTENCE = re.compile(rf"((?:{_PARENTHESES}|.)+?)(?:{_SENTENCE_END}|$)")
_MARK = r"\[(?:x|missed| )\]"
_CONJUNCTION = r"(?:and|then|but|so|plus|also|followed by|because|although|even though|though) "
_SEPARATORS = (
    r", |,(?!\d)|(?<!\d),",  # A comma, unless it is between digits.
    r"[;|•]|\.\.+| -+ | & ",
    rf" (?={_CONJUNCTION})",
    r" (?:after|before) (?=(?:my |a |the )?\d+(?![\d:]| ?[ap]m|$))",  # a banana after my 5k
    r" /+ (?=[a-z])",
    r" \+ (?!\d+ ?(?:kg|lb|x))",  # A plus sign, unless it adds a load.
    r"(?:(?<=\d)|(?<=bar)) \+ (?=\w+ ?x)",  # 5x100 + 3x110
)
# Spans within which no separator counts.
_UNSPLIT_SPANS = (
    _PARENTHESES,
    r"\bcleans? (?:and|&|\+) (?:jerk|press)",
    r" and a (?:half|quarter)",
    # 1 hour and 20 minutes, but not "1 hour and 20 minutes of rowing"
    r"(?:hours?|hrs?|minutes?|mins?|stone) and "
    r"(?=\d\d? (?:min|sec|pound|lb)\w*\b(?! o[fn] | \w+ing))",
    r"(?:\d|[ap]m) - (?=\d)",
    r"\b(?:bw|body ?weight) (?:\+|plus) ",
    r"plates? (?:and|\+) (?=a |\d)",
    r", (?=(?:wide|close|neutral|reverse)[ -]grip ?(?:$|[,:]))",
)
_CLAUSE_BOUNDARY = re.compile(
    rf"(?P<unsplit>{'|'.join(_UNSPLIT_SPANS)})|(?:{'|'.join(_SEPARATORS)}) ?(?:{_CONJUNCTION})*"
)


def split_sentences(text: str) -> list[Sentence]:
    """Return the sentences of normalized `text`, without bullets and list numbers."""
    sentences = []
    paragraph_index = 0
    for line_index, (line, next_line) in enumerate(pairwise([*text.split("\n"), ""])):
        content = _separate_check_marks(_LIST_MARKER.sub("", line))
        if is_set_line(next_line):
            # Above its sets, "2 front squats" is the second exercise.
            content = _BARE_ITEM_NUMBER.sub("", content)
        paragraph_index += not content
        parts = _SENTENCE.findall(content)
        sentences += [Sentence(part, line_index, paragraph_index) for part in parts]
    return sentences


def split_clauses(sentence: Sentence, text: str, today: date) -> Iterator[Clause]:
    """Yield the clauses of `text`, which is the text of `sentence` without its asides."""
    boundaries = [match for match in _CLAUSE_BOUNDARY.finditer(text) if not match["unsplit"]]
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
