"""Finds the words that make a clause a question, a plan, a negation and so on."""

import re
from dataclasses import dataclass

from chalkline.parsing.clauses.cue_phrases import CUE_GROUPS
from chalkline.parsing.clauses.types import Modality
from chalkline.parsing.meals.common_foods import COMMON_FOODS_BY_KEY
from chalkline.parsing.meals.words import build_food_key
from chalkline.parsing.text.spelling import COMMON_WORDS, correct_word
from chalkline.parsing.text.words import is_unknown_word
from chalkline.parsing.vocabulary import read_words

SUBJECT_POSITION = r"^(?:(?:today|yesterday|saw|watched) )?|(?<=while )|(?<=when )"
PERSON = (
    rf"(?:(?:my|our|the|a|this|that|some) (?:\w+ )?)?(?:{'|'.join(read_words('people.txt'))})s?"
)
PRONOUN = r"he|she|they|someone|somebody|his|her"
POSSESSED_RESULT = r"'s(?= (?:bench|squat|deadlift|weight|pr|pb|max|best|doing|been))"
# In "my wife and I ran" and "mum made lasagne", the result is still the user's.
SHARED_ACTION = r" (?:and (?:i|me)|made|cooked|baked|brought|woke|kept|walk|\w+ (?:me|us))\b"
OTHER_PERSON = re.compile(
    rf"(?:{SUBJECT_POSITION})(?:{PERSON}|my coach|{PRONOUN})"
    rf"(?:{POSSESSED_RESULT}|(?= [a-z]))(?!{SHARED_ACTION})"
    rf"|while {PERSON}$"  # The first clause of "while my wife and son had pizza"
)
NAMED_PERSON = re.compile(
    r"([a-z]+) (?:just |only |finally )?"
    r"(?:benched|squatted|deadlifted|pulled|pressed|lifted|hit|did|broke|set a|managed|can"
    r"|ran|swam|ate|slept|weighed)\b"
)


@dataclass(frozen=True)
class Cue:
    modality: Modality
    covers_clause: bool
    start: int
    end: int


def find_cue(text: str) -> Cue | None:
    """Return the first cue in `text`, and the longest of those that start together."""
    cues = [
        Cue(group.modality, group.covers_clause, *match.span())
        for group in CUE_GROUPS
        if (match := group.find_phrase(text))
    ]
    if match := find_other_person(text) or match_named_person(text):
        cues.append(Cue("hearsay", False, *match.span()))
    return min(cues, key=lambda cue: (cue.start, -cue.end), default=None)


def find_other_person(text: str) -> re.Match[str] | None:
    """Return a mention of someone else, as opposed to "baby carrots" or "a hot dog"."""
    match = OTHER_PERSON.search(text)
    if not match:
        return None
    names = (match[0].split()[-2:], text[match.end() :].split()[:1])
    is_food = any(build_food_key(" ".join(words)) in COMMON_FOODS_BY_KEY for words in names)
    return None if is_food else match


def match_named_person(text: str) -> re.Match[str] | None:
    match = NAMED_PERSON.match(text)
    if not match or not is_unknown_word(match[1]):
        return None
    is_typo = len(match[1]) > 5 and correct_word(match[1], COMMON_WORDS) != match[1]
    return None if is_typo else match
