"""The entry points: decide whether a sentence asks for something, then try the rules in order."""

import re
from collections.abc import Callable, Sequence
from contextlib import suppress
from datetime import date

from pydantic import ValidationError

from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.questions import DeclineQuestion
from chalkline.parsing.context import ParseContext
from chalkline.parsing.phrases import remove_span
from chalkline.parsing.questions.calendar import UNIT_LENGTHS
from chalkline.parsing.questions.lexicon import clean_text
from chalkline.parsing.questions.periods import PeriodMention, extract_periods
from chalkline.parsing.questions.question import Question, Term
from chalkline.parsing.questions.rules import coaching, history, metrics, progress, training
from chalkline.parsing.questions.subjects import take_metric_keys
from chalkline.parsing.questions.terms import read_terms

Rule = Callable[[Question], Sequence[Command]]

MAX_SENTENCE_LENGTH = 300
# From the most specific to the most general.
QUESTION_RULES: tuple[Rule, ...] = (
    progress.build_chart_request,
    coaching.build_expenditure_query,
    coaching.build_plateau_queries,
    coaching.build_pattern_query,
    coaching.build_food_suggestion,
    coaching.build_lift_suggestions,
    coaching.build_weight_projection,
    coaching.build_goal_queries,
    coaching.build_consistency_queries,
    coaching.build_streak_queries,
    coaching.build_review,
    training.build_pace_query,
    training.build_record_list,
    training.build_record_queries,
    training.build_ranking,
    training.build_workout_searches,
    history.build_meal_search,
    history.build_entry_search,
    metrics.build_metric_queries,
)
# With no question word, one of these still makes a query: "bench pr", "avg sleep last week".
QUERY_KINDS = (
    *("average", "total", "highest", "lowest", "best", "worst", "heaviest", "lightest", "longest"),
    *(
        "fastest",
        "record",
        "records",
        "e1rm",
        "streak",
        "remaining",
        "compare",
        "review",
        "summary",
    ),
    *("chart", "expenditure", "consistency", "volume", "latest", "current", "history", "rate"),
    *("pattern", "search_text", "how_much", "how_many", "frequency", "sets", "distance", "plateau"),
)

_PREAMBLE = r"(?:(?:hey|hi|yo|ok|okay|so|and|also|coach|please|quick question|btw|now) )*"
_INTERROGATIVE = re.compile(
    rf"{_PREAMBLE}(?:what(?! an? )|how|when(?! i )|why|which|where|(?:is|are|has|does|was) (?:my|there|it)"
    r"|(?:did|do|have|am|was|should|will|can) i|is \d)\b"
)
_REQUEST = re.compile(
    rf"{_PREAMBLE}(?:show|tell|give|gimme|list|compare|find|search|any|suggest|recommend|check|number of"
    r"|days|nights|(?:can|could|would|do) you|i (?:want|would like|need) to (?:know|see)|i wonder)\b"
)
_STATEMENT = re.compile(
    r"^(?:i|just|new|had|ate|did|went|ran|hit|got|slept|felt|feeling|no|\w+ed)\b(?<!estimated)"
)
_GOAL_CUE = re.compile(
    r"\b(?:aim(?:ing)? (?:for|to|at)|(?:want|would like|trying) to(?! know| see)|wanna"
    r"|(?:goal|target|limit|budget)(?: weight)? (?:is|of|to|at|should be|\d))"
    rf"|^{_PREAMBLE}(?:(?:can|could) you )?(?:(?:set|change|update|make|add|lower|raise|pause|stop|remove|delete|cancel|resume) .*\b(?:goal|target|limit)"
    r"|(?:new )?(?:goal|target)|keep|limit|cap)\b"
)
_TITLE = re.compile(
    r" (?:called|named|titled) \"?(?P<title>.+?)\"?(?= (?:with|for|showing|of|that) |[.?!]*$)"
)
_DESTINATION = re.compile(r" (?:to|on|onto|in) (?:my|the) (?:(?P<title>.+) )?(?=dashboard)")
_SEARCH_TEXT = re.compile(
    r"\"(?P<quoted>[^\"]+)\"|\b(?:mention(?:s|ed|ing)?|notes? (?:about|with|saying|containing|that say)"
    r"|(?:write|wrote|note|noted|say|said)(?<!^note) (?:about |that )?|search (?:my \w+ )?for|search) ?(?P<rest>[^?.]+)"
)


def parse_progress_request(text: str, context: ParseContext) -> Sequence[Command]:
    if len(text) > MAX_SENTENCE_LENGTH:
        return []
    return _parse_dashboard_request(text, context) or _parse_goal_request(text, context)


def _parse_goal_request(text: str, context: ParseContext) -> Sequence[Command]:
    if not _GOAL_CUE.search(text.replace("'d", " would")):
        return []
    cleaned_text = clean_text(text, context)
    if _INTERROGATIVE.match(cleaned_text):
        return []
    terms = [
        Term("deadline", _count_days_until(term.value, context.today))
        if term.kind == "period" and re.search(r"\b(?:by|in|within|before)\b", cleaned_text)
        else term
        for term in read_terms(cleaned_text, context)
    ]
    return _apply_rules([progress.build_goal_request], terms, context)


def _parse_dashboard_request(text: str, context: ParseContext) -> Sequence[Command]:
    if "dash" not in text:
        return []
    terms = []
    if match := _DESTINATION.search(text) or _TITLE.search(text):
        terms = [Term("title", match["title"])]
        terms += [Term("destination")] if match.re is _DESTINATION else []
        text = remove_span(text, *match.span())
    terms += read_terms(clean_text(text, context), context)
    return _apply_rules([progress.build_dashboard_request], terms, context)


def parse_question(text: str, context: ParseContext) -> Sequence[Command]:
    """Return the commands that answer `text`. A clear question that has none is declined."""
    if len(text) > MAX_SENTENCE_LENGTH:
        return []
    cleaned_text = clean_text(text, context)
    is_interrogative = _INTERROGATIVE.match(cleaned_text)
    is_asked = is_interrogative or text.endswith("?") or _REQUEST.match(cleaned_text)
    terms = read_terms(cleaned_text, context)
    question = Question(terms, context)
    if not (is_asked or _is_keyword_query(cleaned_text, question)):
        return []
    commands = _apply_rules(QUESTION_RULES, terms, context)
    if is_asked and not commands:
        commands = _parse_text_search(text, context)
    if commands or not is_interrogative:
        return commands
    return [DeclineQuestion(metric_key=next(iter(take_metric_keys(question)), None))]


def _apply_rules(
    rules: Sequence[Rule], terms: list[Term], context: ParseContext
) -> Sequence[Command]:
    for build_commands in rules:
        question = Question(terms, context)
        # A command refuses qualifiers that it cannot combine, which leaves them unused too.
        with suppress(ValidationError):
            if (commands := build_commands(question)) and question.is_consumed:
                return commands
    return []


def _is_keyword_query(text: str, question: Question) -> bool:
    """Tell "protein yesterday" from notes such as "meditated yesterday" and "protein 150"."""
    if question.has("chart"):
        return True
    has_amount = any(
        item.unit != "k" and not item.comparator for item in question.get_values("quantity")
    )
    if _STATEMENT.match(text) or has_amount or question.has("food"):
        return question.has("how_much", "how_many", "frequency")
    if question.has("quantity", "rep_count"):
        return question.has("best", "fastest", "record", "highest", "days", "how_many", "heaviest")
    is_measured = question.has("weight", "body_weight") or any(
        not key.startswith("habit:") for key in question.get_values("metric")
    )
    is_long_period = any(item.start != item.end for item in question.get_values("period"))
    is_progress = question.has("change") and text.endswith(("progress", "trend", "progression"))
    return (
        question.has(*QUERY_KINDS)
        or is_long_period
        or is_progress
        or (is_measured and question.has("period", "goal"))
    )


def _parse_text_search(text: str, context: ParseContext) -> Sequence[Command]:
    periods, text = extract_periods(text, context.today)
    match = _SEARCH_TEXT.search(text)
    if match is None:
        return []
    search_text = re.sub(
        r"(?: (?:in|on|from))? *\|.*| in my (?:notes|log\w*)", "", match["quoted"] or match["rest"]
    )
    terms = [*periods, Term("search_text", search_text.strip(" '").removeprefix("my "))]
    return _apply_rules([history.build_entry_search], terms, context)


def _count_days_until(mention: PeriodMention, today: date) -> int:
    """Read a period as a deadline: a length ("8 weeks"), or the next time that a date comes."""
    start = mention.start or mention.end
    if mention.end == today:
        return (today - start).days + 1
    return ((start if start > today else start + UNIT_LENGTHS["year"]) - today).days
