import re
from collections.abc import Iterable


def compile_phrases(phrases: Iterable[str], suffix: str = "") -> re.Pattern[str]:
    """Return a pattern whose group 1 is the longest of `phrases`, matched as whole words."""
    alternatives = "|".join(map(re.escape, sorted(filter(None, phrases), key=len, reverse=True)))
    return re.compile(rf"(?<![a-z'])({alternatives or '(?!)'}){suffix}(?![a-z])")


def remove_span(text: str, start: int, end: int) -> str:
    return f"{text[:start].rstrip()} {text[end:].lstrip()}".strip()
