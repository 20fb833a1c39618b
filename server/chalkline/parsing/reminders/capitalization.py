"""The parser reads lowercase text, so a reminder takes its capitals back from the message."""

import re
from difflib import SequenceMatcher

WORD = re.compile(r"(\w+)")


def restore_capitalization(text: str, message_text: str) -> str:
    """Return `text`, with the capitals that its words have at their position in `message_text`."""
    if message_text.isupper():
        return text
    parts = WORD.split(text)
    words, message_words = parts[1::2], WORD.findall(message_text)
    matcher = SequenceMatcher(
        a=[word.lower() for word in words],
        b=[word.lower() for word in message_words],
        autojunk=False,
    )
    for start, message_start, word_count in matcher.get_matching_blocks():
        for offset, word in enumerate(message_words[message_start : message_start + word_count]):
            if not word.islower():
                words[start + offset] = word
    parts[1::2] = words
    return "".join(parts)
