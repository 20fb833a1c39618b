"""Separates what the user did from questions, plans, negations, memories and hearsay."""

import re
from collections.abc import Iterator
from dataclasses import replace
from datetime import date
from itertools import pairwise

from chalkline.parsing.clauses.asides import BARE_CUE, remove_asides
from chalkline.parsing.clauses.cue_phrases import Condition
from chalkline.parsing.clauses.cues import Cue, find_cue
from chalkline.parsing.clauses.split import split_clauses
from chalkline.parsing.clauses.tense import (
    ADVERBS,
    LISTED_VERB,
    OWN_ACTION,
    PAST_ACTION,
    PRESENT,
    has_past_action,
    is_past_tense,
    mentions_present,
)
from chalkline.parsing.clauses.types import Clause, Modality, Sentence
from chalkline.parsing.strength.failures import remove_failed_sets
from chalkline.parsing.strength.notation import has_complete_set
from chalkline.parsing.temporal.dates import find_date
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.phrases import remove_span
from chalkline.parsing.text.words import has_past_verb

ACHIEVEMENT = r"(?:only |actually )?(?:managed|got|did)(?! not| to\b)"
OUTCOME = rf"\b(?:(?:ended|wound) up|settled for|{ACHIEVEMENT}|actual)\b"
CURRENT_STATE = (
    r"\b(?:so(?! that)|current(?:ly)?|now|this morning|weight today|scales? (?:said|read|showed))\b"
)
CONTRAST = r"\b(?:but|however|instead$)\b"
LABEL = r"\b(?:breakfast|lunch|dinner|supper|snacks?|weigh-in|workout) (?:was|were) "
BEFORE_FIGURE = r"(?=.{0,30}\d)"

# A modality continues through the sentence's later clauses until one matches its pattern here.
SCOPE_ENDS: dict[Modality, re.Pattern[str]] = {
    "question": re.compile(rf"^\W*(?:and |but |so )?(?:{PRESENT} )?{OWN_ACTION}"),
    "request": re.compile(rf"{CONTRAST}|^\W*{OWN_ACTION}"),
    "hypothesis": re.compile(rf"{CONTRAST}|^\W*(?:so )?{OWN_ACTION}"),
    "plan": re.compile(f"{CONTRAST}|{CURRENT_STATE}|{OUTCOME}|{PAST_ACTION}|{LABEL}"),
    "memory": re.compile(rf"{CONTRAST}|{PRESENT}|^\W*so "),
    "generalization": re.compile(rf"{CONTRAST}|{PRESENT}|{PAST_ACTION}|{LABEL}"),
    "hearsay": re.compile(r"(?<!\w while )(?<!\w as )\b(?:i|i'm|me|my|mine|we)\b|^\W*so "),
}
# Where a report resumes within one clause: "wanted 5 only got 4".
RESUMPTIONS: dict[Modality, re.Pattern[str]] = {
    "plan": re.compile(f"(?<!have )(?<!'ve ){OUTCOME}{BEFORE_FIGURE}"),
    "comparison": re.compile(
        rf"(?<!than )\bi {OUTCOME}{BEFORE_FIGURE}|(?:(?<=day )|(?<=week ))(?:at|to) (?=\d)"
    ),
    "memory": re.compile(f"{PRESENT}{BEFORE_FIGURE}"),
    "generalization": re.compile(f"{PRESENT}{BEFORE_FIGURE}"),
    "negation": re.compile(r"\b(?:only|just) (?:(?:got|had|did|managed|slept|ate|ran)\b|\d)"),
}
# The main clause after one of these needs no comma: "instead of running I swam".
FRONTED_ADVERBIAL = re.compile(
    r"(?:since|as|instead of|rather than|in place of|while|after|in order|to|(?:not )?wanting) "
)
# After a colon, a past verb starts a new statement: "I never learn: ran 8k".
RESTART = re.compile(rf"(?<=: )(?:{OWN_ACTION}|{LISTED_VERB})|(?<= while ){OWN_ACTION}")
# "the scale didn't move: 80", but not "didn't do: 5k"
COMMENT_LABEL = re.compile(
    r"(?:\w+n'?t|not|since|same|than|like) (?!do|eat|have|get|make|today)[a-z ]{1,40}: "
    rf"{BEFORE_FIGURE}"
)
MAIN_CLAUSE = re.compile(rf"(?<!that )(?<!which )(?<!what )(?<!when ){OWN_ACTION}")
RELATIVE_PRONOUN = re.compile(
    r"(?:^| )(?:which|who|that|as(?= i| it| we| there)|cos|where"
    r"|(?:i|we) (?:have|eat|do|made|baked|cooked|bought|froze|picked up))\b"
)
# "a banana before heading out"
ADJUNCT_START = re.compile(r" (?:before|after|while|without) $")
DETERMINER = re.compile(r"\b(?:my|the|a|an|is|are)\b")
# A clause that makes a report of the plan or purchase before it: "... and nailed it".
FULFILLMENT = re.compile(
    rf"(?:which |that's (?:exactly )?what )(?:i|we) (?:did|had|managed)$|(?:i |we )?{ADVERBS}"
    r"(?:did|got|hit|nailed|managed|smashed|ate|had|drank|finished|completed|devoured) "
    r"(?:it|them|(?:just |exactly )?that|all|half|both"
    r"|the lot|the whole thing|(?:all|every) (?:the |my )?reps?)"
    r"(?: all| of (?:it|them|that))?(?:$| (?:on|in|at|for|with|while) )"
)
ATTEMPT = re.compile(r"\b(?:tried|attempted|went for|loaded)(?: [a-z]+){0,2} \d")
FAILED_OUTCOME = re.compile(
    r"(?:it |i )?(?:just )?(?:stalled|failed|missed|bailed|dumped|no (?:luck|dice|joy)"
    r"|got (?:stuck|pinned|stapled|buried)"
    r"|(?:did|could|would)n'?t (?:go|move|budge|lock|stand|(?:get|make|do) it))\b"
    r"(?!.*\b(?:rep|set))"
)
PURCHASE = re.compile(r"\b(?:bought|purchased)\b")


def read_sentence(sentence: Sentence, today: date) -> list[Clause]:
    """Return the clauses of `sentence`, each with the modality that the sentence gives it."""
    text = remove_asides(remove_failed_sets(sentence.text))
    conditions: set[Condition] = {"dated"} if find_date(text, today) else set()
    clauses: list[Clause] = []
    for clause in split_clauses(sentence, text, today):
        if is_past_tense(clause.text):
            conditions.add("past")
        elif not re.search("and|then", clause.separator):
            conditions.discard("past")
        cue = find_cue(clause.text, conditions)
        parts = list(split_at_cue(clause, cue, clauses)) if cue else [clause]
        if cue and cue.coverage == "clause" and cue.start and not parts[0].is_report:
            extend_backward(parts[0], clauses)
        clauses += parts
        conditions.add("continued")
    extend_forward(clauses)
    apply_fulfillment(clauses)
    if clauses and text.rstrip("!").endswith("?"):
        mark_question(clauses)
    return clauses


def split_at_cue(clause: Clause, cue: Cue, earlier_clauses: list[Clause]) -> Iterator[Clause]:
    text, separator = clause.text, clause.separator
    start = find_scope_start(text, cue, is_listed=bool(earlier_clauses))
    end = find_resumption(text, cue)
    if start:
        yield replace(clause, text=text[:start].strip())
        separator = " "
    yield replace(clause, text=text[start:end].strip(), separator=separator, modality=cue.modality)
    if end:
        yield replace(clause, text=text[end:], separator=" but ")


def find_scope_start(text: str, cue: Cue, *, is_listed: bool) -> int:
    """Return the length of the report before `cue`, as in "bench 100x5 going for 105 next"."""
    before, after = text[: cue.start], text[cue.end :]
    if cue.modality == "comparison":
        return cue.start
    pronoun = RELATIVE_PRONOUN.search(before)
    antecedent = before[: pronoun.start()] if pronoun else ""
    if pronoun and (is_listed or is_past_tense(antecedent) or has_complete_set(antecedent)):
        return pronoun.start()
    if cue.coverage == "remainder" and (boundary := ADJUNCT_START.search(before)):
        return boundary.start()
    if cue.coverage == "subject":
        is_report = has_past_action(before) or has_complete_set(before)
    elif cue.coverage == "clause":
        is_purpose = cue.modality in ("plan", "hypothesis") and is_past_tense(before)
        has_two_figures = has_digit(before) and has_digit(after) and not DETERMINER.search(before)
        is_run_on = has_two_figures and cue.modality != "generalization"
        is_report = is_purpose or is_run_on or (has_digit(before) and mentions_present(before))
    else:
        is_report = bool(after.strip()) and (
            has_digit(before) or has_past_verb(before) or has_past_action(before)
        )
    return cue.start if is_report else 0


def find_resumption(text: str, cue: Cue) -> int | None:
    """Return the index at which a report follows the scope of `cue`, if one does."""
    pattern = RESUMPTIONS.get(cue.modality)
    match = (pattern and pattern.search(text, cue.end)) or RESTART.search(text, cue.end)
    label = COMMENT_LABEL.match(text, cue.start)
    if label and cue.modality in ("negation", "comparison"):
        return label.end()
    is_adverbial = FRONTED_ADVERBIAL.match(text) or FRONTED_ADVERBIAL.match(text, cue.start)
    if not match and cue.modality != "memory" and is_adverbial:
        match = MAIN_CLAUSE.search(text, cue.end + 2)
    return match.start() if match and not find_cue(text[match.start() :], {"past"}) else None


def extend_backward(clause: Clause, earlier_clauses: list[Clause]) -> None:
    """Give the modality of a list's last item to the others: "rice, fish and peas tomorrow"."""
    if "and" not in clause.separator or re.match(r"(?:i|we|it|that|there|my|the)\b", clause.text):
        return
    for earlier in reversed(earlier_clauses):
        is_past = is_past_tense(earlier.text)
        is_separate = mentions_present(earlier.text) or (is_past and clause.modality != "memory")
        if is_separate or not earlier.is_report:
            return
        earlier.modality = clause.modality
        if is_past:
            return


def extend_forward(clauses: list[Clause]) -> None:
    scope: Modality = "report"
    for previous, clause in pairwise(clauses):
        # A comparison or negation inside a plan does not end the plan.
        is_nested = previous.modality in ("comparison", "negation") and scope == "plan"
        scope = scope if is_nested and "but" not in previous.separator else previous.modality
        if clause.is_report and continues_scope(scope, clause):
            clause.modality = scope
        elif previous.is_report and BARE_CUE.fullmatch(clause.text):
            previous.modality = clause.modality
        elif ATTEMPT.search(previous.text) and FAILED_OUTCOME.match(clause.text):
            previous.modality = "negation"


def continues_scope(scope: Modality, clause: Clause) -> bool:
    if scope in ("negation", "comparison"):
        is_list_item = not has_digit(clause.text) and not has_past_verb(clause.text)
        is_name = scope == "negation" or len(clause.text.split()) == 1
        return clause.separator == " and " and is_list_item and is_name
    scope_end = SCOPE_ENDS.get(scope)
    return scope_end is not None and not scope_end.search(clause.separator + clause.text)


def apply_fulfillment(clauses: list[Clause]) -> None:
    pending_clauses: list[Clause] = []
    for clause in clauses:
        if clause.modality == "plan" or PURCHASE.search(clause.text):
            pending_clauses.append(clause)
            continue
        if clause.is_report and FULFILLMENT.match(clause.text):
            for pending in pending_clauses:
                cue = find_cue(pending.text)
                pending.text = (
                    remove_span(pending.text, cue.start, cue.end) if cue else pending.text
                )
                pending.modality = "report"
        pending_clauses = []


def mark_question(clauses: list[Clause]) -> None:
    """Mark the question in a sentence that ends with a question mark."""
    is_choice = " or " in clauses[0].text
    for clause in clauses if is_choice else clauses[-1:]:
        clause.modality = "question"
