import re
from collections.abc import Iterable

Rewrite = tuple[re.Pattern[str], str]


def compile_rewrites(*rules: tuple[str, str]) -> list[Rewrite]:
    """Compile pairs of a pattern and its replacement. "^" and "$" match on every line."""
    return [(re.compile(pattern, re.MULTILINE), replacement) for pattern, replacement in rules]


def apply_rewrites(text: str, rewrites: Iterable[Rewrite]) -> str:
    for pattern, replacement in rewrites:
        text = pattern.sub(replacement, text)
    return text
