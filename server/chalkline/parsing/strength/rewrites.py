"""Rewrites rarer spellings of sets as those that the grammar reads."""

import re
from itertools import pairwise

from chalkline.parsing.strength.notation import HEAVY_LOAD as LOAD
from chalkline.parsing.strength.notation import SETS_MADE, has_load
from chalkline.parsing.strength.roles import ExerciseTraits
from chalkline.parsing.text.normalize import drop_conversion
from chalkline.parsing.text.numbers import find_numbers
from chalkline.parsing.text.rewriting import apply_rewrites, compile_rewrites

START = r"(?<![\d./x-])"
END = r"(?![\d/]|\.\d| ?x)"
UNIT = r"(?: ?(?:kgs?|lbs?|#))"
ANY_LOAD = rf"(?:(?<![\d.])[\d.]+{UNIT}|{LOAD})"
TIMES = " ?x ?"
REPS = r"(?:1?\d|20)"
REPS_AND_LOAD = rf"(?:[5-9]|[12]\d|30)[\s;@]+(?:at )?(?:{ANY_LOAD}|bw)"

REWRITES = compile_rewrites(
    # The noun that a list leaves out: "a set of 8 at 60, 2 of 6 at 70", "8 reps of 60, 6 of 70"
    (rf"(, |and )([1-5]) of (?={REPS}\b)", r"\1\2 sets of "),
    (rf"(, |and )({REPS}) of (?={LOAD})", r"; \2 reps of "),
    # "stopped after 3 sets" corrects the scheme.
    (SETS_MADE, r"make that \1 sets"),
    # A range of reps before the sets made: "8-10 x 3: 50x10"
    (rf"{START}([3-9]-{REPS}|1[02]-1[25])(?: reps)?{TIMES}(\d)(?=[:;\n])", r"\2 sets of \1"),
    # A range of reps before the load: "3x8-10 100"
    (rf"{START}(\d{TIMES}{REPS}-{REPS}) (?={ANY_LOAD})", r"\1 @ "),
    # A plus sign between sets adds no load: "8x60kg + 15x40kg"
    (rf"(x ?[\d.]+{UNIT}) ?\+ ?(?={REPS}{TIMES}[\d.]+{UNIT})", r"\1; "),
    # An attempt at a meet is a single.
    (rf"\b\w+ attempt[ :;]+({LOAD}{UNIT}?)(?= *$|[,;]| \(\D)", r"\1 x 1"),
    # A load and what it is made of: "2 plates (100 kg)", "100 (bar + 4x20)"
    (
        rf"[\d.]+{UNIT}? (?:plates?|(?:on )?(?:each|per|a) side) \(({LOAD}{UNIT}?)(?: total)?\)",
        r"\1",
    ),
    (rf"({LOAD}{UNIT}?) \([^()]{{0,12}}(?:plates?|bar \+|\+ bar)[^()]{{0,12}}\)", r"\1"),
    # "3/10" and "20 kg 3-10"
    (rf"\A(\D*(?:{ANY_LOAD} )?)([2-5])[-/](8|1[025]|20){END}(?![,-]\d)", r"\1\2x\3"),
    # "3s 8r"
    (rf"\b(\d)s[ x]+({REPS})r\b", r"\1 sets x \2 reps"),
    # "100/5 x3" and "100/8x3"
    (rf"({ANY_LOAD})/({REPS}(?= x)|[6-9]|1\d){TIMES}(\d){END}", r"\1 x \2 reps x \3"),
    # "3 10 60", "3/10/60", "3x10-60" and "10-60"
    (rf"\A(\D*\b[1-5])(?<!\bx \d);?\s(?={REPS_AND_LOAD}\D*\Z)", r"\1 sets "),
    (rf"{START}([1-5])/({REPS})/({LOAD}){END}", r"\1x\2 @ \3"),
    (rf"{START}(\d{TIMES}{REPS})[-/]({LOAD}){END}", r"\1 @ \2"),
    (rf"{START}(?<!x )({REPS})-({LOAD}){END}(?!-| ?s)", r"\1 @ \2"),
    # "100x5(3)" and "100x5, 3x"
    (rf"({LOAD}{UNIT}?{TIMES}{REPS})\(([2-5])\)", r"\1 x \2 sets"),
    (r"(?<![\d.x])([2-9])x(?=$|\)| \(?[a-z]+\)?$)", r"\1 times"),
    # A part of a rep counts for nothing: "100x4.5"
    (rf"({LOAD}{UNIT}?{TIMES}1?\d)\.(?:5|25|75){END}(?!{UNIT})", r"\1"),
    # A pair of dumbbells after the scheme: "3x10 2x20kg"
    (rf"{START}(\d{TIMES}{REPS})(?: x)? 2{TIMES}(?=[\d.]+{UNIT}{END})", r"\1 @ "),
    # A rest after a complete set: "100x5x3 (90s)"
    (rf"({ANY_LOAD}(?: \d)?(?:{TIMES}\d\d?)+)[ ,;(]+(?:30|45|60|90|120|180)s\)?$", r"\1"),
)
BODYWEIGHT_REWRITES = compile_rewrites(
    # The lifter's own weight is no load: "80+10 x 8", "bw (80)", "+10 (90 total)".
    (rf"{START}(?:[5-9]\d|[12]\d\d)(?:\.\d)?{UNIT}? ?(?=\+ ?[\d.]+{UNIT}?{TIMES}\d)", "bw"),
    (rf"(?<=bw) ?\({LOAD}{UNIT}?\)|(?<=\+\d\d) \({LOAD} total\)", ""),
    # Reps and their added load: "8, 5(+10)"
    (rf"(?<= )({REPS})\((\+[\d.]+{UNIT}?)\)", r"; \2 x \1"),
    # With no load among them, spaced numbers are a list: "3 x max, got 11 9 7".
    (r"(?<=[a-wyz] )(\d\d?) (\d\d?) (\d\d?)$", r"\1,\2,\3"),
)
# The 2 of "2x20kg x 8", "2x20kg 8,8,6", "2x20kg, 8 reps" and "2x24 5x5"
FOLLOWING_REPS = rf"{TIMES}{REPS}\b| {REPS}(?![\d.]| ?x)|[^x@]{{0,30}}\d reps\D*$"
PAIR_FACTOR = re.compile(rf"{START}2{TIMES}(?=[\d.]+(?:{UNIT}(?:{FOLLOWING_REPS})| \dx{REPS}$))")
# A quotation mark is seconds, and an apostrophe or "m" is minutes.
HOLD_REWRITES = compile_rewrites((r'(?<=\d)"', " sec"), (r"\b(\d)(?:'|m\b)(?! ?\d)", r"\1 min"))
# "100x5 (220 lb)"
CONVERTED_LOAD = re.compile(
    rf"(?P<weight>(?<![\d.])(?P<value>{LOAD}){UNIT}?(?:{TIMES}\d\d?){{0,2}})"
    rf" ?\((?P<converted>{LOAD}){UNIT}\)"
)
# "8x7x6"
LONG_PRODUCT = re.compile(rf"{START}(?<!x )[12]?\d(?:{TIMES}[12]?\d){{2,20}}(?![\d.])(?!{UNIT})x?")
MAX_FATIGUE_RATIO = 1.5
SET_LIST = r"\d[^(),x]{0,9}x[^(),]{1,9},[^()]{1,60}"
LADDER = r"\b1[,-] ?2(?:[,-] ?\d){1,8}"
# "3 x (40x6, 45x4)" and the ladder "1,2,3 x 3"
REPEATED_SETS = (
    re.compile(rf"{START}(?P<count>[2-9]){TIMES}\((?P<sets>{SET_LIST}|{LADDER})\)"),
    re.compile(rf"(?P<sets>\({SET_LIST}\)|\(?{LADDER}\)?){TIMES}(?P<count>[2-9])\b"),
)
DOTTED_LIST = re.compile(r"\b\d\d?(?:\.\d\d?){2,20}\b")  # 5.5.4
# "15/12, 20/10", "15-12, 20-10" and "15(12) 20(10)"
PAIR_LIST = re.compile(r"\D*(?:[\d.]+[-/(:][\d.]+\)?(?:[,;\n] ?| |$)){2,}\D*")
PAIR = re.compile(r"(?<=\d)[-/(:]([\d.]+)\)?")


def rewrite_sets(text: str, traits: ExerciseTraits) -> str:
    text = DOTTED_LIST.sub(lambda match: match[0].replace(".", ","), text)
    text = CONVERTED_LOAD.sub(drop_conversion, text)
    if has_load(LONG_PRODUCT.sub("", text)) or not traits.is_loaded:
        text = LONG_PRODUCT.sub(split_rep_list, text)
    if traits.is_handheld:
        text = PAIR_FACTOR.sub("", text)
    if traits.is_bodyweight:
        text = apply_rewrites(text, BODYWEIGHT_REWRITES)
    for pattern in REPEATED_SETS:
        text = pattern.sub(repeat_sets, text)
    if traits.is_loaded and PAIR_LIST.fullmatch(text):
        return PAIR.sub(r"x\1", text)
    return apply_rewrites(text, HOLD_REWRITES if traits.is_timed else REWRITES)


def split_rep_list(match: re.Match[str]) -> str:
    """Return "8x7x6" as a list, if its numbers fall gently as reps do."""
    values = find_numbers(match[0])
    is_list = all(
        value / MAX_FATIGUE_RATIO <= next_value <= value for value, next_value in pairwise(values)
    )
    return ",".join(f"{value:g}" for value in values) if is_list else match[0]


def repeat_sets(match: re.Match[str]) -> str:
    return ", ".join([match["sets"].strip("()")] * int(match["count"]))
