"""Decides from its neighbours whether a verb says that the writer ate something."""

from chalkline.parsing.meals.lexicon import PEOPLE, Token
from chalkline.parsing.meals.vocabulary import WORDS, split_keys
from chalkline.parsing.text.words import has_past_verb

OTHER_SUBJECTS, POSSESSIVES, PARTICLES, IRREGULAR_VERBS = (
    frozenset(split_keys(WORDS["verbs"][name]))
    for name in ("other_subjects", "possessives", "particles", "irregular")
)


def find_verb_kind(previous: Token, token: Token, following: Token) -> str | None:
    """Return a new kind if the neighbours of `token` decide whether it is a verb of eating."""
    if token.kind in ("EATING", "HAVING"):
        if is_other_persons(previous, token, following):
            return "REMARK"
        return "PLAIN" if previous.kind == "SUBJECT" and is_habitual(token, following) else None
    has_object = following.kind in ("NUMBER", "FACTOR", "FOOD")
    if token.key in PARTICLES and previous.kind == "PLAIN" and has_object:
        return "HAVING" if previous.key in IRREGULAR_VERBS or has_past_verb(previous.text) else None
    return None


def is_other_persons(subject: Token, verb: Token, following: Token) -> bool:
    is_watched = subject.key in PEOPLE and verb.text in ("eat", "eating")
    is_named = subject.kind in ("PLAIN", "UNKNOWN") and following.key in POSSESSIVES
    return subject.key in OTHER_SUBJECTS or is_watched or is_named


def is_habitual(verb: Token, following: Token) -> bool:
    """Detect "I eat oats"."""
    return verb.text == "eat" and following.kind in ("FOOD", "DESCRIPTOR")
