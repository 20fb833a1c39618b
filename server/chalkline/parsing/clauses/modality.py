"""Separates what the user did from questions, plans, negations, memories and hearsay."""

import re
from collections.abc import Iterator
from dataclasses import replace
from datetime import date
from itertools import groupby, pairwise, takewhile

from chalkline.parsing.clauses.cues import Cue, find_cue
from chalkline.parsing.clauses.split import split_clauses
from chalkline.parsing.clauses.types import Clause, Modality, Sentence
from chalkline.parsing.strength.failures import remove_failed_sets
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.words import PAST_VERB, has_past_verb

PARENTHESES = re.compile(r"\(([^()]{1,200})\)")
EARLIER_VALUE = re.compile(r"(?:^was|from) \d")

# A clause that only gives the modality of the one before it: "bench 100x5, skipped".
BARE_PLAN = r"(?:that's|thats|is) the (?:plan|goal)|planned|tomorrow|next (?:week|time)"
NOT_DONE = r"skipped|cancell?ed|failed|missed|not done|didn'?t (?:do|happen|get|go)"
BARE_CUE = re.compile(rf"{BARE_PLAN}|(?:{NOT_DONE})(?: it| today)?")

CONJUNCTIONS = r"(?:(?:and|then|even|though|although|because) )*"
SUBJECT = r"(?:(?:i|we|just|only|actually|still|instead|finally|already) )*"
PAST_ACTION = rf"^\W*{CONJUNCTIONS}{SUBJECT}{PAST_VERB}"  # and then I just ran
ACHIEVEMENT = r"(?:only |actually )?(?:managed|got|did)(?! not| to\b)"
OUTCOME = rf"\b(?:ended up|{ACHIEVEMENT}|actual)\b"
PRESENT = r"\b(?:today|now|this (?:morning|week|time)|tonight|yesterday|last night|currently)\b"
CURRENT_STATE = r"\b(?:so|current(?:ly)?|now|this morning)\b"
CONTRAST = r"\bbut\b"
BEFORE_FIGURE = r"(?=.{0,30}\d)"

# A modality continues through the sentence's later clauses until one matches its pattern here.
SCOPE_ENDS: dict[Modality, re.Pattern[str]] = {
    "question": re.compile(rf"^\W*i {PAST_VERB}"),
    "request": re.compile(CONTRAST),
    "hypothesis": re.compile(CONTRAST),
    "plan": re.compile(f"{CONTRAST}|{CURRENT_STATE}|{OUTCOME}|{PAST_ACTION}"),
    "memory": re.compile(f"{CONTRAST}|{PRESENT}"),
    "hearsay": re.compile(r"\b(?:i|i'm|me|my|mine|we)\b"),
}
# Where a report resumes within one clause: "wanted 5 only got 4".
RESUMPTIONS: dict[Modality, re.Pattern[str]] = {
    "plan": re.compile(f"(?<!have )(?<!'ve ){OUTCOME}{BEFORE_FIGURE}"),
    "comparison": re.compile(rf"(?<!than )\bi {OUTCOME}{BEFORE_FIGURE}"),
    "memory": re.compile(f"{PRESENT}{BEFORE_FIGURE}"),
}
PLAN_HEADING = re.compile(r"(?:\S+ )?(?:plan|tomorrow|goal|target|next|to[ -]?do)\D{0,25}")
REPORT_HEADING = re.compile(r"today|yesterday|actual|done|did|what i did|result|completed")


def read_clauses(sentences: list[Sentence], today: date) -> list[Clause]:
    """Return the clauses of `sentences`, each with its modality."""
    clauses = [clause for sentence in sentences for clause in read_sentence(sentence, today)]
    apply_headings(clauses)
    return clauses


def read_sentence(sentence: Sentence, today: date) -> list[Clause]:
    text = PARENTHESES.sub(replace_aside, remove_failed_sets(sentence.text))
    clauses = [
        part for clause in split_clauses(sentence, text, today) for part in split_at_cue(clause)
    ]
    for previous, clause in pairwise(clauses):
        if clause.is_report and continues_modality(previous, clause):
            clause.modality = previous.modality
        elif previous.is_report and BARE_CUE.fullmatch(clause.text):
            previous.modality = clause.modality
    if clauses and text.rstrip("!").endswith("?"):
        mark_question(clauses)
    return clauses


def replace_aside(match: re.Match[str]) -> str:
    """Drop parentheses that report nothing, such as "(last week 95)"."""
    if BARE_CUE.fullmatch(match[1]):
        return f", {match[1]},"
    reports = list(takewhile(is_report, match[1].split(", ")))
    return f"({', '.join(reports)})" if reports else ""


def is_report(text: str) -> bool:
    return not find_cue(text) and not EARLIER_VALUE.search(text)


def split_at_cue(clause: Clause) -> Iterator[Clause]:
    cue = find_cue(clause.text)
    if cue is None:
        yield clause
        return
    text, separator = clause.text, clause.separator
    if follows_report(text, cue):
        yield replace(clause, text=text[: cue.start].strip())
        text, separator = text[cue.start :], " "
    resumption = RESUMPTIONS[cue.modality].search(text, 1) if cue.modality in RESUMPTIONS else None
    end = resumption.start() if resumption and not find_cue(text[resumption.start() :]) else None
    yield replace(clause, text=text[:end].strip(), separator=separator, modality=cue.modality)
    if end:
        yield replace(clause, text=text[end:], separator=" but ")


def follows_report(text: str, cue: Cue) -> bool:
    """Return whether the text before `cue` is a report: "bench 100x5 going for 105 next"."""
    before, after = text[: cue.start], text[cue.end :]
    if cue.modality == "comparison":
        return bool(before)
    if cue.covers_clause:
        is_purpose = cue.modality == "plan" and has_past_verb(before)
        return is_purpose or (has_digit(before) and has_digit(after) and cue.modality != "hearsay")
    return bool(after.strip()) and (has_digit(before) or has_past_verb(before))


def continues_modality(previous: Clause, clause: Clause) -> bool:
    if previous.modality == "negation":
        is_list_item = not has_digit(clause.text) and not has_past_verb(clause.text)
        return clause.separator == " and " and is_list_item
    scope_end = SCOPE_ENDS.get(previous.modality)
    return scope_end is not None and not scope_end.search(clause.separator + clause.text)


def mark_question(clauses: list[Clause]) -> None:
    """Mark the question in a sentence that ends with a question mark."""
    is_choice = " or " in clauses[0].text
    for clause in clauses if is_choice else clauses[-1:]:
        clause.modality = "question"


def apply_headings(clauses: list[Clause]) -> None:
    """Give the lines under a heading such as "Plan for tomorrow:" the heading's modality."""
    modality: Modality = "report"
    paragraph_index, is_after_heading = -1, False
    for _, group in groupby(clauses, key=lambda clause: clause.line_index):
        line = list(group)
        sentence = line[-1].sentence
        starts_paragraph = sentence.paragraph_index != paragraph_index
        if (starts_paragraph and not is_after_heading) or REPORT_HEADING.match(line[0].text):
            modality = "report"
        is_title = starts_paragraph and PLAN_HEADING.fullmatch(sentence.text) is not None
        is_heading = is_title or sentence.text.endswith(":")
        is_after_heading = is_heading and line[-1].modality in SCOPE_ENDS
        if is_after_heading:
            modality = line[-1].modality
        for clause in line:
            clause.modality = modality if clause.is_report else clause.modality
        paragraph_index = sentence.paragraph_index
