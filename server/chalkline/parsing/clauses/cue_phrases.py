"""Compiles `data/cues.toml`, whose header describes the phrase syntax."""

import re
import tomllib
from dataclasses import dataclass
from typing import Any

from chalkline.parsing.clauses.types import Modality
from chalkline.parsing.vocabulary import DATA_DIRECTORY

_CUES = tomllib.loads((DATA_DIRECTORY / "cues.toml").read_text(encoding="utf-8"))
_PLACEHOLDERS = {
    "<number>": r"\d[\w.]*?",
    "<year>": r"(?:19|20)\d\d",
    "<clock>": r"\d\d?:\d\d",
    **{f"<{name}>": "|".join(words.split()) for name, words in _CUES["word_sets"].items()},
}
# A number needs no space before the next word: "30g", "15-minute".
_WORD_GAP = r"(?: |(?<=\d)-?)"
_ELLIPSIS = r" (?:\S+ ){0,4}?"
_NO_MATCH = "(?!)"


@dataclass(frozen=True)
class CueGroup:
    modality: Modality
    covers_clause: bool
    phrases: re.Pattern[str]
    exceptions: re.Pattern[str]

    def find_phrase(self, text: str) -> re.Match[str] | None:
        """Return the first phrase in `text` that overlaps no exception."""
        masked_text = self.exceptions.sub(lambda match: "_" * len(match[0]), text)
        return self.phrases.search(masked_text)


def _translate_choice(choice: str) -> str:
    words = (_PLACEHOLDERS.get(word) or re.escape(word) for word in choice.split("|"))
    return f"(?:{'|'.join(words)})"


def _translate_phrase(phrase: str) -> str:
    parts = (map(_translate_choice, part.split()) for part in phrase.split("..."))
    return _ELLIPSIS.join(map(_WORD_GAP.join, parts))


def _translate_phrases(text: str) -> str:
    phrases = filter(str.strip, re.split("[,\n]", text))
    return rf"(?<![\w'])(?:{'|'.join(map(_translate_phrase, phrases)) or _NO_MATCH})(?![\w'])"


def _compile_group(table: dict[str, Any]) -> CueGroup:
    at_start, anywhere, at_end, exceptions = (
        _translate_phrases(table.get(key, ""))
        for key in ("at_start", "anywhere", "at_end", "exceptions")
    )
    return CueGroup(
        modality=table["modality"],
        covers_clause=table.get("covers_clause", False),
        phrases=re.compile(f"^{at_start}|{anywhere}|{at_end}$"),
        exceptions=re.compile(exceptions),
    )


CUE_GROUPS = tuple(map(_compile_group, _CUES["groups"]))
