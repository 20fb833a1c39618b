"""Gives each clause its date, and removes the date's words from its text."""

import re
from datetime import date
from itertools import groupby

from chalkline.parsing.clauses.tense import OWN_ACTION, has_past_action, is_past_tense
from chalkline.parsing.clauses.topics import find_topics
from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.context import ParseContext
from chalkline.parsing.strength.notation import has_complete_set
from chalkline.parsing.temporal.dates import DateMatch, find_dates
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.phrases import remove_span

# In "sore from yesterday" and "the stew I made last night", the date is not the entry's.
REFERENCE_BEFORE = re.compile(
    r"\b(?:from(?: lunch| dinner)?|after|as|like|unlike|until|till|before|by|despite|(?<!as )of"
    r"|against|using|happy|day is|up for|left ?overs?|made|cooked|baked|prepped"
    r"|prepared|grilled|roasted|picked up) $"
)
SOURCE_BEFORE = re.compile(
    r"(?:^|\b(?:workout|session|log|numbers|notes|lifts|this|run|ride|food|meals|stats|results) )"
    r"from $|\b(?:morning|afternoon|evening|night|end) of $"
)
REFERENCE_AFTER = re.compile(r" left ?over")
# These are names, whatever the day.
DATE_IN_NAME = re.compile(
    r"sunday roast|(?<=a )sunday (?:lunch|dinner)"
    r"|(?<=taco )tuesday|(?<=ruby )tuesday|(?<=tgi )friday"
)
NIGHT = re.compile(r"\b(?:sle[ep]+t?|asleep|bed|woke|kip)\b|^(?:\w+ ){0,3}[\d.]+ ?h\w*$")
AFTERTHOUGHT = re.compile(r"(?:(?:all |oh )?(?:that|this|it|these|those) (?:was|were)(?: all)?)?")
INACTIVITY = re.compile(
    r"\b(?:rest(?:ed)?(?! of)|day off|took off|sick|ill|did nothing|sore"
    r"|no (?:gym|workout|run|training|exercise|lifting))\b"
)
FUTURE_EVENT = re.compile(r"\b(?:is|are|have|has|starts|coming)\b[^,]{0,40} (?:on|this) \w+day\b")
LAST_NIGHT = "last ni"
MORNING = re.compile(r"\b(?:breakfast|lunch|woke|weigh(?:ed|-in)?)\b|^weight")
SUBORDINATE_CLAUSE = re.compile(rf" (?:where |what |same as |which |that |{OWN_ACTION})\D{{0,30}}$")
LOOKBEHIND_LENGTH = 20


def assign_dates(clauses: list[Clause], context: ParseContext) -> None:
    """Date `clauses`. A date holds until the next one, unless it is part of a remark."""
    current_date = diary_date = today = context.today
    evening_text = ""
    for _, group in groupby(clauses, key=lambda clause: id(clause.sentence)):
        sentence = list(group)
        text = sentence[0].sentence.text
        if evening_text and not continues_evening(evening_text, text, context):
            current_date, evening_text = diary_date, ""
        dates = [extract_date(clause, today, diary_date) for clause in sentence]
        if dates[0] and not any(clause.text for clause in sentence) and LAST_NIGHT not in text:
            diary_date = dates[0]
        last_date = date_sentence(sentence, dates, current_date)
        if any(dates) and not is_digression(sentence, clauses[0]):
            current_date = last_date
            evening_text = text if LAST_NIGHT in text and current_date != diary_date else ""
    apply_afterthought(clauses)


def is_digression(sentence: list[Clause], first_clause: Clause) -> bool:
    """Detect a sentence that only mentions another day: "Meet on Saturday."."""
    text = sentence[0].sentence.text
    is_introduction = sentence[0] is first_clause and not FUTURE_EVENT.search(text)
    is_comment = not is_introduction and text.endswith((".", "!"))
    is_heading = not any(clause.text for clause in sentence) or re.search(":| - ", text)
    return is_comment and not (is_heading or has_digit(text) or has_past_action(text))


def continues_evening(evening_text: str, text: str, context: ParseContext) -> bool:
    """Return whether the "last night" of `evening_text` also dates the later sentence `text`."""
    if MORNING.search(text):
        return False
    evening_kinds, kinds = (
        {topic.kind for topic in find_topics(item, context)} for item in (evening_text, text)
    )
    if not has_digit(evening_text) and not evening_kinds:
        return True  # "Went to the gym last night."
    is_detail = not has_digit(evening_text) or has_complete_set(text)
    is_same_subject = not kinds.isdisjoint(evening_kinds)
    return is_same_subject or (kinds <= {"meal"} and (is_past_tense(text) or is_detail))


def date_sentence(sentence: list[Clause], dates: list[date | None], initial_date: date) -> date:
    """Date `sentence` from the `dates` that its clauses state, and return the date after it."""
    current_date = initial_date
    for index, (clause, stated_date) in enumerate(zip(sentence, dates, strict=True)):
        if index and dates[index - 1] and ends_date_scope(sentence[index - 1], clause):
            current_date = initial_date
        clause.local_date = stated_date or current_date
        if stated_date and not is_remark(clause, is_first=index == 0):
            current_date = stated_date
            if not any(dates[:index]) and not is_independent(clause):
                for earlier in sentence[:index]:
                    earlier.local_date = stated_date
    return current_date


def extract_date(clause: Clause, today: date, diary_date: date) -> date | None:
    """Return the date that `clause` states. `diary_date` is that of the last date heading."""
    matches = find_dates(clause.text, today)
    if clause.modality not in ("report", "negation"):
        # "Yesterday I meant to swim, but ran"
        is_narrated = clause.modality in ("plan", "hearsay") and is_past_tense(clause.text)
        return matches[0].value if matches and is_narrated and not matches[0].start else None
    matches = [match for match in matches if not DATE_IN_NAME.match(clause.text, match.start)]
    own_matches = [match for match in matches if not is_reference(clause.text, match)]
    if own_matches:
        clause.date_text = clause.text[own_matches[-1].start : own_matches[-1].end]
    starts_clause = bool(own_matches) and own_matches[0].start == 0
    for match in reversed(matches):
        clause.text = remove_span(clause.text, match.start, match.end).lstrip(": ")
    if not own_matches or not (clause.is_report or starts_clause or "missed" in clause.text):
        return None
    # Sleep belongs to the wake date.
    is_sleep = clause.date_text.startswith(LAST_NIGHT) and NIGHT.search(clause.text)
    is_diary_day = clause.date_text.startswith(("to", "this")) and not starts_clause
    stated_date = own_matches[-1].value
    return diary_date if is_sleep or (is_diary_day and stated_date == today) else stated_date


def is_reference(text: str, match: DateMatch) -> bool:
    before = text[max(0, match.start - LOOKBEHIND_LENGTH) : match.start]
    if REFERENCE_BEFORE.search(before) and not SOURCE_BEFORE.search(before):
        return True
    subordinate = SUBORDINATE_CLAUSE.search(text, 0, match.start)
    if subordinate and is_past_tense(text[: subordinate.start()]):
        return not re.search(r"\b(?:when|as|while)$", text[: subordinate.start()])
    is_in_parentheses = text.rfind("(", 0, match.start) > text.rfind(")", 0, match.start)
    is_aside = is_in_parentheses and not (before.endswith("(") and text[match.end :][:1] == ")")
    # "had yesterday's soup"
    is_origin = text[match.end - 1] == "s" and re.search(r"\b(?:had|ate|with|was) $|: $", before)
    return bool(is_aside or is_origin or REFERENCE_AFTER.match(text, match.end))


def is_remark(clause: Clause, *, is_first: bool) -> bool:
    """Return whether `clause` describes another day: "ran 5k, yesterday was a rest day"."""
    is_description = clause.text.startswith("was ") and not is_first
    return not has_digit(clause.text) and bool(is_description or INACTIVITY.search(clause.text))


def is_independent(clause: Clause) -> bool:
    """Return whether the date of `clause` applies to no earlier one: "81 kg, ate out Friday"."""
    has_own_verb = is_past_tense(clause.text) and not AFTERTHOUGHT.fullmatch(clause.text)
    return "but" in clause.separator or (has_own_verb and "and" not in clause.separator)


def ends_date_scope(dated_clause: Clause, clause: Clause) -> bool:
    """Detect the second clause of "overate yesterday so ran 10k"."""
    is_opening = dated_clause.sentence.text.startswith(dated_clause.date_text)
    return clause.separator.strip(", ") == "so" and not (is_opening or has_digit(dated_clause.text))


def apply_afterthought(clauses: list[Clause]) -> None:
    """Apply a closing "that was yesterday" to a note with no other date."""
    dated_clauses = [clause for clause in clauses if clause.date_text]
    if dated_clauses and dated_clauses == clauses[-1:] and AFTERTHOUGHT.fullmatch(clauses[-1].text):
        for clause in clauses:
            clause.local_date = clauses[-1].local_date
