"""Reads one line into its meal headings and food phrases."""

from dataclasses import dataclass, field, replace
from itertools import takewhile

from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals import evidence
from chalkline.parsing.meals.dishes import combine_phrases
from chalkline.parsing.meals.doubts import find_line_doubt
from chalkline.parsing.meals.items import label_trailing_number
from chalkline.parsing.meals.names import FoodName
from chalkline.parsing.meals.phrases import Phrase, parse_phrases
from chalkline.parsing.meals.segments import Segment, split_segments
from chalkline.parsing.meals.tokens import tokenize_line
from chalkline.parsing.meals.vocabulary import MEAL_TYPES


@dataclass
class Section:
    """The phrases that share one meal heading, or have none."""

    meal_type: str | None = None
    phrases: list[Phrase] = field(default_factory=list)
    totals: dict[str, float] = field(default_factory=dict)
    unparsed: list[str] = field(default_factory=list)
    # Set by a heading that follows its foods: "eggs for breakfast".
    is_closed: bool = False
    doubt: Doubt | None = None


def read_segments(line: str, context: ParseContext) -> list[Segment]:
    return split_segments(tokenize_line(line, context.food_names, context.food_words))


def read_sections(segments: list[Segment], context: ParseContext) -> list[Section]:
    sections = [Section()]
    for segment in segments:
        if segment.has("MEAL"):
            apply_heading(sections, segment)
        elif sections[-1].is_closed and segment.separator not in ("WITH", "ASIDE"):
            sections.append(Section())
        if not evidence.is_remark(segment):
            add_segment(sections[-1], segment, context)
    apply_line_figures(sections[-1], segments)
    doubt = find_line_doubt(segments, [item for section in sections for item in section.phrases])
    for section in sections:
        section.doubt = doubt
        section.phrases = combine_phrases(section.phrases)
        share_figures(section.phrases)
    return sections


def apply_heading(sections: list[Section], segment: Segment) -> None:
    meal_type = MEAL_TYPES[segment.list_keys("MEAL")[0]]
    current = sections[-1]
    follows_foods = segment.separator in ("ASIDE", "WITH") and not segment.has("FOOD")
    if not follows_foods or not (current.phrases or current.totals) or current.is_closed:
        sections.append(Section(meal_type))
    elif current.meal_type:
        sections.append(Section(meal_type, current.phrases[-1:], is_closed=True))
        del current.phrases[-1:]
    else:
        current.meal_type, current.is_closed = meal_type, True


def add_segment(section: Section, segment: Segment, context: ParseContext) -> None:
    phrases = parse_phrases(segment)
    figures = phrases[-1].figures
    if names_food(section, segment, context):
        labeled_phrases = (label_trailing_number(phrase, context) for phrase in phrases)
        section.phrases += filter(is_intake, labeled_phrases)
    elif figures and segment.has("BRAND", "DESCRIPTOR") and not segment.has("MEAL", "TOTAL"):
        # A product whose name has no food word: "starbucks double shot 70 kcal".
        name_tokens = list(takewhile(lambda token: token.kind != "NUMBER", segment.tokens))
        section.phrases.append(Phrase(FoodName(name_tokens or segment.tokens), figures=figures))
    elif figures:
        is_total = segment.has("TOTAL") or not section.phrases
        (section.totals if is_total else section.phrases[-1].figures).update(figures)
    elif evidence.names_unknown_food(segment) or segment.tokens[-1].kind == "DESCRIPTOR":
        section.unparsed.append(segment.text)


def names_food(section: Section, segment: Segment, context: ParseContext) -> bool:
    if segment.has("FOOD"):
        # After a food, an aside says where it came from: "a roll from the bread stall".
        return segment.separator != "ASIDE" or not section.phrases or segment.has("NUMBER", "UNIT")
    if not evidence.names_unknown_food(segment):
        return False
    # "with" is followed by a person as often as by a food.
    is_in_catalog = context.food_words.issuperset(segment.list_keys("UNKNOWN"))
    return segment.separator != "WITH" or is_in_catalog or segment.has("NUMBER", "UNIT")


def is_intake(phrase: Phrase) -> bool:
    is_water = phrase.name.food is not None and phrase.name.food.keys[0] == "water"
    return phrase.amount.count != 0 and (bool(phrase.figures) or not is_water)


def apply_line_figures(section: Section, segments: list[Segment]) -> None:
    """Make one food of "toast with jam: 210 kcal" and of "210 kcal - toast, jam"."""
    phrases = section.phrases
    stated_phrases = [phrase for phrase in phrases if "kcal" in phrase.figures]
    separators = {segment.separator for segment in segments}
    is_one_course = "WITH" in separators and "COMMA" not in separators and len(phrases) > 1
    opens_with_figures = segments[0].has("NUTRIENT") and not segments[0].has("FOOD", "TOTAL")
    if is_one_course and segments[-1].has_detached_figures and stated_phrases == phrases[-1:]:
        section.phrases = [join_phrases(phrases, phrases[-1].figures)]
    elif opens_with_figures and phrases and not (stated_phrases or section.meal_type):
        section.phrases, section.totals = [join_phrases(phrases, section.totals)], {}


def join_phrases(phrases: list[Phrase], figures: dict[str, float]) -> Phrase:
    first, *others = phrases
    tokens = list(first.name.tokens)
    for phrase in others:
        if phrase.separator in ("WITH", "AND"):
            tokens += tokenize_line(phrase.separator.lower())
        tokens += phrase.name.tokens
    return Phrase(FoodName(tokens), figures=figures) if others else replace(first, figures=figures)


def share_figures(phrases: list[Phrase]) -> None:
    """Let each figure cover the phrases since the previous one: "eggs and toast 350 kcal"."""
    unstated_count = 0
    for phrase in phrases:
        phrase.shared_count = unstated_count
        unstated_count = 0 if phrase.figures else unstated_count + 1
