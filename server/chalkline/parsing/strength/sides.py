"""Figures that are written once for each side or part of a lift, and make one set."""

import re

PAIR = re.compile(r"(?<![\d/.+])(\d\d?) ?[/+] ?(\d\d?)(?![\d/+]|\.\d)")
SIDE = r"(?:left|right|[lr])\b(?: arm| leg| side| hand)?"
LINK = r"(?: ?[,/+;] ?| and | )"
# "10l/10r", "10 left, 10 right" and "l 10 r 10"
LABELED_PAIRS = (
    re.compile(rf"(?<![\d.])(\d\d?)(?: reps)? ?(?=(.)){SIDE}{LINK}\1(?: reps)? ?(?!\2){SIDE}"),
    re.compile(rf"\b{SIDE}:? (\d\d?){LINK}{SIDE}:? \1(?!\d)"),
)
EQUAL_LOADS = re.compile(r"(?<![\d.x])([\d.]+)(?: ?kg| ?lb)? ?\+ ?\1(?= ?(?:x|kg|lb))")  # 20+20kg
ONE_SIDED_NAME = re.compile(
    r"single-|unilateral|concentration|lunge|split squat|pistol|step-up|get-up|windmill|kroc"
    r"|kettlebell (?:snatch|press|clean|row|jerk)|side (?:plank|bend)| and | \+ "
)


def merge_sides(text: str, exercise: str) -> str:
    """Return `text` with one number for each pair such as "8/8"."""
    for pattern in (*LABELED_PAIRS, EQUAL_LOADS):
        text = pattern.sub(r"\1", text)
    pairs = list(PAIR.finditer(text))
    if any(pair[1] != pair[2] for pair in pairs):
        return text
    is_pair_list = len(pairs) > 1 and not text[pairs[0].end() : pairs[1].start()].strip(", ")
    return PAIR.sub(r"\1", text) if is_pair_list or ONE_SIDED_NAME.search(exercise) else text
