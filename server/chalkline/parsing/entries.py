"""The fourth stage: one parser for each kind of entry."""

from collections.abc import Callable, Iterator
from itertools import groupby, pairwise, takewhile

from chalkline.parsing.cardio.parser import parse_cardio, parse_unnamed_run
from chalkline.parsing.clauses.classify import classify_sentences
from chalkline.parsing.clauses.ranking import rank_topics
from chalkline.parsing.clauses.segments import build_segments
from chalkline.parsing.clauses.split import join_clauses
from chalkline.parsing.clauses.types import (
    Clause,
    Segment,
    SegmentResult,
    Sentence,
    Topic,
    TopicKind,
)
from chalkline.parsing.commands.base import Command
from chalkline.parsing.context import ParseContext
from chalkline.parsing.doubts import attach_doubt, find_segment_doubt, mark_conflicting_weights
from chalkline.parsing.meals import is_food_text, parse_meals
from chalkline.parsing.measurements.body_weight import parse_unnamed_weight, parse_weight
from chalkline.parsing.measurements.custom_metrics import parse_metric, parse_new_metric
from chalkline.parsing.measurements.habits import parse_habit, parse_new_habit
from chalkline.parsing.measurements.sleep import parse_sleep, parse_unnamed_sleep
from chalkline.parsing.remarks import attach_remarks, is_remark
from chalkline.parsing.result import ParseResult
from chalkline.parsing.strength.parser import parse_strength
from chalkline.parsing.text.numbers import has_digit

TOPIC_PARSERS: dict[TopicKind, Callable[[Segment, Topic, ParseContext], SegmentResult]] = {
    "metric": parse_metric,
    "strength": parse_strength,
    "cardio": parse_cardio,
    "weight": parse_weight,
    "sleep": parse_sleep,
    "habit": parse_habit,
}
UNNAMED_PARSERS = (parse_unnamed_weight, parse_unnamed_sleep)
MAX_UNNAMED_CLAUSES = 3


def parse_entries(sentences: list[Sentence], context: ParseContext) -> ParseResult:
    """Return the entries that `sentences` report, in the order written."""
    clauses = classify_sentences(sentences, context)
    results: dict[Clause, ParseResult] = {}
    readings = [(item, parse_segment(item, context)) for item in build_segments(clauses, context)]
    for _, parsed in readings:
        store_result(parsed, results)
    for index, clause in enumerate(clauses):
        if clause not in results:
            nearby_clauses = clauses[index : index + MAX_UNNAMED_CLAUSES]
            unread_clauses = list(takewhile(lambda item: item not in results, nearby_clauses))
            store_result(parse_unnamed(Segment(clause, unread_clauses), context), results)
    for segment, parsed in readings:
        store_doubt(segment, parsed, results)
    for run in list(group_unread_clauses(clauses, results)):
        results[run[0]] = parse_remainder(run, context)
    result = ParseResult()
    for clause in clauses:
        result.extend(results.get(clause, ParseResult()))
    return ParseResult(mark_conflicting_weights(result.commands), result.unparsed)


def store_result(parsed: SegmentResult, results: dict[Clause, ParseResult]) -> None:
    if parsed.commands:
        for clause in parsed.used_clauses:
            results.setdefault(clause, ParseResult())
        results[parsed.used_clauses[-1]].commands += parsed.commands


def store_doubt(
    segment: Segment, parsed: SegmentResult, results: dict[Clause, ParseResult]
) -> None:
    if parsed.commands and (doubt := find_segment_doubt(segment, parsed, results)):
        result = results[parsed.used_clauses[-1]]
        result.commands = [attach_doubt(command, doubt) for command in result.commands]


def parse_segment(segment: Segment, context: ParseContext) -> SegmentResult:
    for topic in rank_topics(segment.head, context):
        parsed = TOPIC_PARSERS[topic.kind](segment, topic, context)
        if parsed.commands:
            return attach_remarks(parsed, segment, context)
    return SegmentResult()


def parse_unnamed(segment: Segment, context: ParseContext) -> SegmentResult:
    """Read clauses that no topic accounts for."""
    if commands := parse_lone_clause(segment.head, context):
        return SegmentResult(commands, [segment.head])
    return parse_unnamed_run(segment, context) if segment.head.is_report else SegmentResult()


def parse_lone_clause(clause: Clause, context: ParseContext) -> list[Command]:
    if clause.is_report:
        for parse_clause in UNNAMED_PARSERS:
            if commands := parse_clause(clause, context):
                return commands
    if clause.modality not in ("report", "negation"):
        return []
    commands = parse_new_habit(clause, context)
    if not commands and clause.is_report:
        commands = parse_new_metric(clause, context)
    is_food = commands and "no " not in clause.text and is_food_text(clause.text, context)
    return [] if is_food else commands


def group_unread_clauses(
    clauses: list[Clause], results: dict[Clause, ParseResult]
) -> Iterator[list[Clause]]:
    """Yield the unread reports of each date together, then each unread question."""
    unread_clauses = [clause for clause in clauses if clause.text and clause not in results]
    reports = [clause for clause in unread_clauses if clause.is_report]
    questions = [clause for clause in unread_clauses if clause.modality == "question"]
    for _, run in groupby(reports, key=lambda clause: clause.local_date):
        yield list(run)
    for _, run in groupby(questions, key=lambda clause: clause.sentence):
        yield list(run)


def parse_remainder(run: list[Clause], context: ParseContext) -> ParseResult:
    text = join_clauses(run)
    if not run[0].is_report:
        return ParseResult(unparsed=[text])
    result = parse_meals(text, run[0].local_date, context)
    if result.commands and len(food_clauses := drop_commentary(run, context)) < len(run):
        result = parse_meals(join_clauses(food_clauses), run[0].local_date, context)
    result.unparsed = [part for part in result.unparsed if not is_remark(part, context)]
    return result


def drop_commentary(run: list[Clause], context: ParseContext) -> list[Clause]:
    """Drop the sentences with no food or figure that follow another on their line: "Lush!"."""
    sentences = list(dict.fromkeys(clause.sentence for clause in run))
    commentary = {
        sentence
        for previous, sentence in pairwise(sentences)
        if sentence.line_index == previous.line_index
        and not (has_digit(sentence.text) or is_food_text(sentence.text, context))
    }
    return [clause for clause in run if clause.sentence not in commentary]
