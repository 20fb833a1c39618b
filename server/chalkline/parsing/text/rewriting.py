"""Regular expression substitutions, loaded from `data/rewrites/<package>/<name>.toml`.

Each `[[rule]]` has a `pattern` and a `replacement` for `re.sub`, an `example`, and the `result` of
that rule alone on the example. Rules apply in file order, and "^" and "$" match on every line.

`{NAME}` in a pattern inserts a fragment: `NUMBER`, or an entry of the `fragments.toml` in the same
directory. A fragment can insert those above it.
"""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from chalkline.parsing.text.numbers import NUMBER
from chalkline.parsing.vocabulary import DATA_DIRECTORY, read_toml

FRAGMENT_REFERENCE = re.compile(r"\{([A-Z][A-Z\d_]*)\}")


@dataclass(frozen=True)
class Rewrite:
    example: str
    result: str
    pattern: re.Pattern[str]
    replacement: str


def load_rewrites(package: str, *names: str) -> list[Rewrite]:
    """Return the rules of the files `names` of `package`, in that order."""
    fragments = load_fragments(package)
    return [
        Rewrite(
            example=rule["example"],
            result=rule["result"],
            pattern=re.compile(expand_fragments(rule["pattern"], fragments), re.MULTILINE),
            replacement=rule["replacement"],
        )
        for name in names
        for rule in read_toml(f"rewrites/{package}/{name}.toml")["rule"]
    ]


def load_fragments(package: str) -> dict[str, str]:
    fragments = {"NUMBER": NUMBER}
    file_name = f"rewrites/{package}/fragments.toml"
    if (DATA_DIRECTORY / file_name).exists():
        for name, pattern in read_toml(file_name).items():
            fragments[name] = expand_fragments(pattern, fragments)
    return fragments


def expand_fragments(pattern: str, fragments: Mapping[str, str]) -> str:
    return FRAGMENT_REFERENCE.sub(lambda match: fragments[match[1]], pattern)


def apply_rewrites(text: str, rewrites: Iterable[Rewrite]) -> str:
    for rewrite in rewrites:
        text = rewrite.pattern.sub(rewrite.replacement, text)
    return text
