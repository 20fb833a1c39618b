from pathlib import Path

from lark import Lark

from chalkline.parsing.temporal.durations import DURATION

SHARED_TERMINALS_PATH = Path(__file__).with_name("terminals.lark")


def load_grammar(directory: Path) -> Lark:
    """Return an LALR parser, whose time is linear, for the two grammar files in `directory`.

    They can use everything in terminals.lark, and `DURATION` as `DURATION_WITH_UNIT`.
    """
    paths = (directory / "grammar.lark", directory / "ignored.lark", SHARED_TERMINALS_PATH)
    sources = [path.read_text(encoding="utf-8") for path in paths]
    duration_pattern = DURATION.replace("/", r"\/")
    sources.append(f"DURATION_WITH_UNIT: /(?:{duration_pattern})/")
    return Lark("\n".join(sources), parser="lalr")
