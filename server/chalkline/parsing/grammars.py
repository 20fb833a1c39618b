from pathlib import Path

from lark import Lark

from chalkline.parsing.durations import DURATION


def load_grammar(path: Path) -> Lark:
    """Return an LALR parser, whose time is linear, with `DURATION_WITH_UNIT` as a terminal."""
    duration_pattern = DURATION.replace("/", r"\/")
    grammar = f"{path.read_text(encoding='utf-8')}\nDURATION_WITH_UNIT: /(?:{duration_pattern})/\n"
    return Lark(grammar, parser="lalr")
