"""Rewrites dictated numbers as digits."""

import re

from text_to_num import alpha2digit

_ONES = "one|two|three|four|five|six|seven|eight|nine"
_TEENS = "ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen"
_TENS = "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety"
_WORD = rf"(?:{_TENS}|{_TEENS}|{_ONES}|zero|hundred|thousand)\b"
_CONNECTOR = r"(?:[ -]| point | oh? |(?:(?<=hundred)|(?<=thousand)) and )"
_NUMBER_PHRASE = re.compile(rf"\b(?:a (?=hundred|thousand))?{_WORD}(?:{_CONNECTOR}{_WORD})*")
# Lifters leave out "hundred": "two forty five" is 245 and "one oh five" is 105. Times work alike.
_SHORT_HUNDREDS = re.compile(
    rf"({_ONES}|(?:ten|eleven|twelve)(?=[ -](?:{_TENS}|fifteen)))"
    rf"[ -](?:oh? |(?={_TENS}|{_TEENS}))(.+)"
)
_FRACTIONS = {"a half": ".5", "a quarter": ".25", "3 quarters": ".75", "1/2": ".5"}
_MIXED_NUMBER = re.compile(rf"(?<![\d.])(\d+) (?:and|&) ({'|'.join(_FRACTIONS)})\b")
_SPOKEN_POINT = re.compile(r"(?<=\d) point (?=\d)")


def replace_number_words(text: str) -> str:
    text = _NUMBER_PHRASE.sub(lambda match: _convert_phrase(match[0]), text)
    text = _SPOKEN_POINT.sub(".", text)
    return _MIXED_NUMBER.sub(lambda match: match[1] + _FRACTIONS[match[2]], text)


def _convert_phrase(phrase: str) -> str:
    if match := _SHORT_HUNDREDS.fullmatch(phrase):
        remainder = re.sub(r"^\d\b", r"0\g<0>", _convert_words(match[2]))
        return _convert_words(match[1]) + remainder
    return _convert_words(re.sub(r"^a ", "one ", phrase))


def _convert_words(words: str) -> str:
    return str(alpha2digit(words.replace("-", " "), "en", threshold=0))
