"""Splits the tokens of a line at its separators."""

from dataclasses import dataclass, field

from chalkline.parsing.meals.common_foods import COMMON_FOODS_BY_KEY
from chalkline.parsing.meals.tokens import Token

PUNCTUATION_KINDS = ("COMMA", "COLON", "STOP")
SEPARATOR_KINDS = (*PUNCTUATION_KINDS, "AND", "WITH", "ASIDE", "NEGATION", "EATING", "HAVING")
AMOUNT_KINDS = ("NUMBER", "FACTOR", "UNIT")
# Longer than any real phrase. It keeps the time to rejoin fragments linear.
MAX_PHRASE_TOKEN_COUNT = 40
CORRECTION_LOOKAHEAD = 6
MIN_COMMENT_WORDS = 3
MIXED_GROUPS = ("dish", "drink", "snack", "sweet")


@dataclass
class Segment:
    """The tokens between two separators. `separator` is the kind of the one before them."""

    separator: str
    tokens: list[Token] = field(default_factory=list)
    # Set when a colon or dash precedes its last figures: "toast: 90 kcal".
    has_detached_figures: bool = False
    # Set after "or".
    is_alternative: bool = False

    def has(self, *kinds: str) -> bool:
        return has_kind(self.tokens, *kinds)

    def list_keys(self, kind: str) -> list[str]:
        return [token.key for token in self.tokens if token.kind == kind]

    @property
    def text(self) -> str:
        return " ".join(token.text for token in self.tokens)


def has_kind(tokens: list[Token], *kinds: str) -> bool:
    return any(token.kind in kinds for token in tokens)


def split_segments(tokens: list[Token]) -> list[Segment]:
    """Return the segments of `tokens`, without the negated ones."""
    segments = [Segment("STOP")]
    tokens = remove_brackets(tokens)
    for index, token in enumerate(tokens):
        current = segments[-1]
        if token.kind == "CORRECTION":
            retract_food(segments, tokens[index + 1 : index + CORRECTION_LOOKAHEAD])
        elif token.kind in SEPARATOR_KINDS:
            if current.tokens or not is_outranked(token.kind, current.separator):
                segments.append(Segment(token.kind, is_alternative=token.key == "or"))
        elif token.kind == "MEAL" and current.has("FOOD", "NUTRIENT") and token is not tokens[-1]:
            segments.append(Segment("STOP", [token]))
        else:
            current.tokens.append(token)
    return join_fragments(
        [segment for segment in segments if segment.tokens and segment.separator != "NEGATION"]
    )


def retract_food(segments: list[Segment], following: list[Token]) -> None:
    """Remove the "a latte" of "a latte, no wait a mocha", if `following` has its replacement."""
    if not has_kind(following, "FOOD") or has_kind(following, "PLAIN", "REMARK"):
        return
    if len(segments) > 1 and not segments[-1].tokens:
        segments.pop()
    segments[-1].tokens = [token for token in segments[-1].tokens if token.kind == "MEAL"]


def is_outranked(separator: str, previous_separator: str) -> bool:
    """Return whether the first of two adjacent separators applies: "didn't eat", "and for"."""
    is_negated_verb = previous_separator == "NEGATION" and separator in ("EATING", "HAVING")
    return is_negated_verb or (
        separator == "ASIDE" and previous_separator in ("AND", *PUNCTUATION_KINDS)
    )


def remove_brackets(tokens: list[Token]) -> list[Token]:
    result: list[Token] = []
    open_index = None
    for token in tokens:
        if token.kind == "OPEN":
            open_index = len(result)
        elif token.kind != "CLOSE":
            result.append(token)
        elif open_index is not None:
            start = max(0, open_index - 1)
            result[start:] = inline_brackets(result[start:open_index], result[open_index:])
            open_index = None
    return result


def inline_brackets(previous: list[Token], content: list[Token]) -> list[Token]:
    """Return the token before a bracket, if any, followed by the bracket's `content`."""
    comma = Token("COMMA", ",", ",")
    if has_kind(content, "FOOD") and is_comment(content):
        return [*previous, comma]
    if not has_kind(content, "FOOD"):
        # An amount or a remark: "(2 slices, 140 kcal)", "(so good)".
        ignored_kinds = ("PLAIN", "UNKNOWN", "COPULA", "REMARK", *SEPARATOR_KINDS)
        details = [token for token in content if token.kind not in ignored_kinds]
        is_remark = has_kind(content, "PLAIN") and not has_kind(content, "UNIT", "NUTRIENT")
        return [*previous, *([] if is_remark else details), comma]
    if has_kind(previous, "FOOD") and not has_kind(content, *SEPARATOR_KINDS, *AMOUNT_KINDS):
        # Another name, as in "minced beef (beef patty)", or a type: "yogurt (strawberry)".
        is_synonym = not set(previous[0].key.split()).isdisjoint(content[-1].key.split())
        return previous if is_synonym and " " in previous[0].key else [*content, *previous]
    if lists_ingredients(previous, content):
        return [*previous, comma]
    return [*previous, Token("COLON", ":", ":"), *content, comma]


def is_comment(content: list[Token]) -> bool:
    """Return whether a bracket talks about food without adding any: "(I love cheese)"."""
    prose_kinds = ("PLAIN", "ASIDE", "NEGATION", "COPULA")
    is_prose = sum(token.kind in prose_kinds for token in content) >= MIN_COMMENT_WORDS
    return (is_prose or has_kind(content, "REMARK")) and not has_kind(content, "NUTRIENT")


def lists_ingredients(previous: list[Token], content: list[Token]) -> bool:
    """Return whether a bracket only says what a mixed food contains: "trail mix (nuts, dates)"."""
    food = COMMON_FOODS_BY_KEY.get(previous[0].key) if previous else None
    is_mixed = food is not None and food.group in MIXED_GROUPS
    is_addition = content[0].kind in ("AND", "WITH")
    return is_mixed and not is_addition and not has_kind(content, "NUMBER", "UNIT")


def join_fragments(segments: list[Segment]) -> list[Segment]:
    """Rejoin the parts of one phrase: "skyr, 150g, 95 kcal", "a pizza, ate half", "2 - eggs"."""
    joined: list[Segment] = []
    for segment in segments:
        if (
            joined
            and len(joined[-1].tokens) < MAX_PHRASE_TOKEN_COUNT
            and is_continuation(joined[-1], segment)
        ):
            joined[-1].tokens += segment.tokens
            joined[-1].has_detached_figures |= segment.separator == "COLON"
        else:
            joined.append(segment)
    return joined


def is_fragment(segment: Segment) -> bool:
    return not segment.has("FOOD", "UNKNOWN", "PLAIN", "MEAL", "REMARK", "TOTAL", "IDIOM")


def is_continuation(previous: Segment, segment: Segment) -> bool:
    if previous.has("REMARK") and previous.has("FOOD") and segment.separator in ("AND", "WITH"):
        return True  # "craving pizza and beer"
    if is_fragment(segment):
        is_detail = segment.separator in (*PUNCTUATION_KINDS, "EATING", "HAVING")
        return segment.has("NUTRIENT") or (is_detail and not segment.has("COPULA"))
    return (
        segment.separator in PUNCTUATION_KINDS
        and is_fragment(previous)
        and not previous.has("NUTRIENT")
    )
