"""Sentences that state, retract or ask for lasting facts."""

import re
from collections.abc import Sequence

from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.memory import MAX_FACT_LENGTH, ForgetFact, ListFacts, RememberFact
from chalkline.parsing.context import ParseContext
from chalkline.parsing.conversation.phrases import simplify_text
from chalkline.parsing.memory.facts import BODY_AREAS, DIETS, classify_fact, find_subjects
from chalkline.parsing.text.numbers import has_digit

LIST_PATTERN = re.compile(r"what (do )?you (remember|know)( about me)?$")
REMEMBER_PATTERN = re.compile(r"(?:please )?(?:remember|keep in mind)(?: that|:|,)? (?!to )(.+)")
FORGET_PATTERN = re.compile(r"(?:please )?forget (?:about |that )?((?:i|im|my) .+)")
RETRACTION_PATTERN = re.compile(
    r"\b(no longer|(not|doesnt)\b.* any ?more|healed|recovered|(fine|better|ok) (now|again))\b"
)
# Splits "I'm vegan and my knee is bad", but not "I have dumbbells and bands".
FACT_SEPARATOR_PATTERN = re.compile(r"(?:,|,? (?:and|but|so)) (?=(?:i|im|my)\b)")


def parse_memory_request(sentence: str, context: ParseContext) -> Sequence[Command]:
    statement = sentence.strip(" .!")
    phrase = simplify_text(statement)
    if LIST_PATTERN.search(phrase):
        return [ListFacts()]
    if "?" in statement or len(statement) > MAX_FACT_LENGTH:
        return []
    if match := FORGET_PATTERN.fullmatch(phrase):
        return [ForgetFact(subject=match[1])]
    if match := REMEMBER_PATTERN.fullmatch(statement):
        return [
            build_remember_command(part) for part in FACT_SEPARATOR_PATTERN.split(match[1]) if part
        ]
    return parse_retraction(phrase) or parse_facts(statement)


def parse_retraction(phrase: str) -> Sequence[Command]:
    if has_digit(phrase) or not RETRACTION_PATTERN.search(phrase):
        return []
    subjects = find_subjects(BODY_AREAS | DIETS, re.sub(r"\b(no longer|not)\b", "", phrase))
    return [ForgetFact(subject=subject) for subject in subjects]


def parse_facts(statement: str) -> Sequence[Command]:
    """Claim `statement` only when all of it is facts, so that an entry in it is still logged."""
    parts = FACT_SEPARATOR_PATTERN.split(statement)
    if all(is_lasting_fact(part) for part in parts):
        return [build_remember_command(part) for part in parts]
    return []


def is_lasting_fact(text: str) -> bool:
    category = classify_fact(text).category
    return category == "equipment" or (category != "other" and not has_digit(text))


def build_remember_command(normalized_text: str) -> RememberFact:
    """Restore the capitals that normalization removed from the first word and from "I"."""
    return RememberFact(
        text=re.sub(r"^[a-z]|\bi\b", lambda match: match[0].upper(), normalized_text)
    )
