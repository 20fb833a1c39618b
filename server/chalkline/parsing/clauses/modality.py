"""Separates what the user did from questions, plans, negations, memories and hearsay."""

import re
from collections.abc import Iterator
from dataclasses import replace
from datetime import date
from itertools import groupby, pairwise, takewhile

from chalkline.parsing.clauses.cues import Cue, find_cue
from chalkline.parsing.clauses.split import split_clauses
from chalkline.parsing.clauses.types import Clause, Modality, Sentence
from chalkline.parsing.numbers import has_digit
from chalkline.parsing.words import PAST_VERB, has_past_verb

_PARENTHESES = re.compile(r"\(([^()]{1,200})\)")
_EARLIER_VALUE = re.compile(r"(?:^was|from) \d")
_FIGURE = r"\d[\d.]*(?: ?(?:kgs?|lbs?|k))?"
_LEADING_SCHEME = r"\d ?x ?\d\d? (?:at )?(?![\d.]+ ?\w{0,3} ?x)"
_SET = rf"(?<![\w.])(?:{_LEADING_SCHEME})?{_FIGURE}(?: ?(?:x|for|@) ?{_FIGURE}){{0,2}}"
# "Failed on the last rep" is not a failed set.
_FAILURE = (
    r"(?:fail|miss|no lift)\b(?! (?:on|at|the|last|rep))"
    r"|(?:failed|missed|bailed|\[missed\])(?: it| attempt)?(?= ?(?:$|[,.;)!]))"
)
_FAILED_SET = re.compile(rf"{_SET}(?: ?x ?f\b|[ ,:(x-]{{1,4}}(?:but |and )?(?:{_FAILURE}))\)?")
_BARE_CUE = re.compile(
    r"(?:(?:that's|thats|is) the (?:plan|goal)|planned|tomorrow|next (?:week|time)"
    r"|(?:skipped|cancell?ed|failed|missed|not done|didn'?t (?:do|happen|get|go))(?: it| today)?)"
)
_SUBJECT = r"(?:(?:i|we|just|only|actually|still|instead|finally|already) )*"
_PAST_ACTION = rf"^\W*(?:(?:and|then|even|though|although|because) )*{_SUBJECT}{PAST_VERB}"
_OUTCOME = r"\b(?:ended up|(?:only |actually )?(?:managed|got|did)(?! not| to\b)|actual)\b"
_PRESENT = r"\b(?:today|now|this (?:morning|week|time)|tonight|yesterday|last night|currently)\b"
# A modality continues through the sentence's later clauses until one matches its pattern here.
_SCOPE_ENDS: dict[Modality, re.Pattern[str]] = {
    "question": re.compile(rf"^\W*i {PAST_VERB}"),
    "request": re.compile(r"\bbut\b"),
    "hypothesis": re.compile(r"\bbut\b"),
    "plan": re.compile(
        rf"\b(?:but|so|current(?:ly)?|now|this morning)\b|{_OUTCOME}|{_PAST_ACTION}"
    ),
    "memory": re.compile(rf"\bbut\b|{_PRESENT}"),
    "hearsay": re.compile(r"\b(?:i|i'm|me|my|mine|we)\b"),
}
_RESUMPTIONS: dict[Modality, re.Pattern[str]] = {
    "plan": re.compile(rf"(?<!have )(?<!'ve ){_OUTCOME}(?=.{{0,30}}\d)"),
    "comparison": re.compile(rf"(?<!than )\bi {_OUTCOME}(?=.{{0,30}}\d)"),
    "memory": re.compile(rf"{_PRESENT}(?=.{{0,30}}\d)"),
}
_PLAN_HEADING = re.compile(r"(?:\S+ )?(?:plan|tomorrow|goal|target|next|to[ -]?do)\D{0,25}")
_REPORT_HEADING = re.compile(r"(?:today|yesterday|actual|done|did|what i did|result|completed)")


def read_clauses(sentences: list[Sentence], today: date) -> list[Clause]:
    """Return the clauses of `sentences`, each with its modality."""
    clauses = [clause for sentence in sentences for clause in _read_sentence(sentence, today)]
    _apply_headings(clauses)
    return clauses


def _read_sentence(sentence: Sentence, today: date) -> list[Clause]:
    text = _PARENTHESES.sub(_replace_aside, _FAILED_SET.sub("", sentence.text))
    clauses = [
        part for clause in split_clauses(sentence, text, today) for part in _split_at_cue(clause)
    ]
    for previous, clause in pairwise(clauses):
        if clause.is_report and _continues_modality(previous, clause):
            clause.modality = previous.modality
        elif previous.is_report and _BARE_CUE.fullmatch(clause.text):
            previous.modality = clause.modality
    if clauses and text.rstrip("!").endswith("?"):
        _mark_question(clauses)
    return clauses


def _replace_aside(match: re.Match[str]) -> str:
    """Drop parentheses that report nothing, such as "(last week 95)"."""
    if _BARE_CUE.fullmatch(match[1]):
        return f", {match[1]},"
    reports = list(takewhile(_is_report, match[1].split(", ")))
    return f"({', '.join(reports)})" if reports else ""


def _is_report(text: str) -> bool:
    return not find_cue(text) and not _EARLIER_VALUE.search(text)


def _split_at_cue(clause: Clause) -> Iterator[Clause]:
    cue = find_cue(clause.text)
    if cue is None:
        yield clause
        return
    text, separator = clause.text, clause.separator
    if _follows_report(text, cue):
        yield replace(clause, text=text[: cue.start].strip())
        text, separator = text[cue.start :], " "
    resumption = (
        _RESUMPTIONS[cue.modality].search(text, 1) if cue.modality in _RESUMPTIONS else None
    )
    end = resumption.start() if resumption and not find_cue(text[resumption.start() :]) else None
    yield replace(clause, text=text[:end].strip(), separator=separator, modality=cue.modality)
    if end:
        yield replace(clause, text=text[end:], separator=" but ")


def _follows_report(text: str, cue: Cue) -> bool:
    """Return whether the text before `cue` is a report: "bench 100x5 going for 105 next"."""
    before, after = text[: cue.start], text[cue.end :]
    if cue.modality == "comparison":
        return bool(before)
    if cue.covers_clause:
        is_purpose = cue.modality == "plan" and has_past_verb(before)
        return is_purpose or (has_digit(before) and has_digit(after) and cue.modality != "hearsay")
    return bool(after.strip()) and (has_digit(before) or has_past_verb(before))


def _continues_modality(previous: Clause, clause: Clause) -> bool:
    if previous.modality == "negation":
        is_list_item = not has_digit(clause.text) and not has_past_verb(clause.text)
        return clause.separator == " and " and is_list_item
    scope_end = _SCOPE_ENDS.get(previous.modality)
    return scope_end is not None and not scope_end.search(clause.separator + clause.text)


def _mark_question(clauses: list[Clause]) -> None:
    """Mark the question in a sentence that ends with a question mark."""
    is_choice = " or " in clauses[0].text
    for clause in clauses if is_choice else clauses[-1:]:
        clause.modality = "question"


def _apply_headings(clauses: list[Clause]) -> None:
    """Give the lines under a heading such as "Plan for tomorrow:" the heading's modality."""
    modality: Modality = "report"
    paragraph_index, is_after_heading = -1, False
    for _, group in groupby(clauses, key=lambda clause: clause.line_index):
        line = list(group)
        sentence = line[-1].sentence
        starts_paragraph = sentence.paragraph_index != paragraph_index
        if (starts_paragraph and not is_after_heading) or _REPORT_HEADING.match(line[0].text):
            modality = "report"
        is_title = starts_paragraph and _PLAN_HEADING.fullmatch(sentence.text) is not None
        is_heading = is_title or sentence.text.endswith(":")
        is_after_heading = is_heading and line[-1].modality in _SCOPE_ENDS
        if is_after_heading:
            modality = line[-1].modality
        for clause in line:
            clause.modality = modality if clause.is_report else clause.modality
        paragraph_index = sentence.paragraph_index
