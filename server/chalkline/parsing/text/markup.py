"""Undoes the formatting of pasted text: Markdown, HTML, links and hard line wraps."""

import html
import re

from chalkline.parsing.text.rewriting import apply_rewrites, load_rewrites

ENTITY = re.compile(r"&(?:[a-z\d]{2,8}|#\d{2,5});")
MARKUP_REWRITES = load_rewrites("text", "markup")

# Editors wrap at 70 to 100 columns, so a wrapped line is at most one word shorter.
WRAPPED_LENGTHS = range(55, 121)
MIN_OPEN_LINE_WORDS = 2
MIN_PROSE_WORD_RATIO = 0.66
# No line of a list ends with one of these.
OPEN_ENDING = re.compile(
    r"(?:^| )(?:a|an|the|my|some|of|and|but|or|with|to|for|from|into|than|because|which|was|were"
    r"|I|we|\w+['’](?:ll|d|ve|m)|will|would|might|probably|\w+n['’]t)$"
)
CONTINUATION = re.compile(r"(?![\w ]{1,20}: |\w{1,2}[.)] )(?:[a-z\d(]|I\b)")
SENTENCE_END = re.compile(r"[.!?][\"')”]?(?: |$)")


def remove_markup(text: str) -> str:
    text = ENTITY.sub(lambda match: html.unescape(match[0]), text)
    return join_wrapped_lines(apply_rewrites(text, MARKUP_REWRITES))


def join_wrapped_lines(text: str) -> str:
    """Join the lines of each wrapped sentence. `text` must still have its letter case."""
    following_lines: list[str] = []
    for line in reversed(text.split("\n")):
        if following_lines and is_wrapped(line.strip(), following_lines[-1].strip()):
            following_lines[-1] = f"{line.rstrip()} {following_lines[-1].lstrip()}"
        else:
            following_lines.append(line)
    return "\n".join(reversed(following_lines))


def is_wrapped(line: str, next_line: str) -> bool:
    if not CONTINUATION.match(next_line):
        return False
    words = line.split()
    if len(words) >= MIN_OPEN_LINE_WORDS and OPEN_ENDING.search(line):
        return words[-1] != "a" or len(line) in WRAPPED_LENGTHS  # "workout a" is a heading.
    is_prose = sum(word.isalpha() for word in words) > MIN_PROSE_WORD_RATIO * len(words)
    is_open = len(line) in WRAPPED_LENGTHS and line[-1] not in ".!?:"
    return is_prose and is_open and SENTENCE_END.search(next_line) is not None
