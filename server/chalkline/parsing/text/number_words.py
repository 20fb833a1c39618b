"""Rewrites dictated numbers as digits."""

import re

from text_to_num import alpha2digit

ONES = "one|two|three|four|five|six|seven|eight|nine"
TEENS = "ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen"
TENS = "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety"
WORD = rf"(?:{TENS}|{TEENS}|{ONES}|zero|hundred|thousand)\b"
CONNECTOR = r"(?:[ -]| point | oh? |(?:(?<=hundred)|(?<=thousand)) and )"
NUMBER_PHRASE = re.compile(rf"\b(?:a (?=hundred|thousand))?{WORD}(?:{CONNECTOR}{WORD})*")
# Lifters leave out "hundred": "two forty five" is 245 and "one oh five" is 105. Times work alike.
SHORT_HUNDREDS = re.compile(
    rf"({ONES}|(?:ten|eleven|twelve)(?=[ -](?:{TENS}|fifteen)))"
    rf"[ -](?:oh? |(?={TENS}|{TEENS}))(.+)"
)
FRACTIONS = {"a half": ".5", "half": ".5", "a quarter": ".25", "3 quarters": ".75", "1/2": ".5"}
MIXED_NUMBER = re.compile(
    rf"(?<![\d.])(\d+) (?:and|&) (?!half (?:an?|and|of|the)\b)({'|'.join(FRACTIONS)})\b"
)
# "7 1/2 hours". Without such a unit, the first number can be a count: "2 1/2 cup servings".
WRITTEN_MIXED_NUMBER = re.compile(
    r"(?<![\d.x])(\d{1,4})[ -]([1357])/([248])"
    r'(?= ?(?:"|(?:hour|hr|min|minute|mile|mi|km|lb|pound|kg|kilo|stone|st|cm|in|inch|inche)s?\b))'
)
SPOKEN_FRACTION = re.compile(
    r"(?<![\d.])(?<!and )([123])[ -](half|third|fourth|quarter|eighth)s?\b"
    r"(?= (?:of|an?|cups?|tsp|tbsp|teaspoon|tablespoon|pound|mile)\b)"
)
DENOMINATORS = {"half": 2, "third": 3, "fourth": 4, "quarter": 4, "eighth": 8}
# "the thirties" and "the twenty fives" are dumbbells.
PLURAL_NUMBER = re.compile(rf"(?<=the )((?:(?:{TENS})[ -])?[a-z]+?)(ies|s)\b")
# The "one" of "a tough one" is not a figure.
PRONOUN = re.compile(
    r"\b(?:(?:an?|another) (?!quick)[a-z]+|no|each|every|good|bad|tough|hard|big|easy|new|old) one$"
)
PRONOUN_END = re.compile(
    r"[.,;:!?)\n]|$| (?:-|is|was|felt|and|but|at|for|in|on|with|to|today|tonight|this|yesterday)\b"
)
LOOKBEHIND_LENGTH = 30
SPOKEN_POINT = re.compile(r"(?<=\d) point (?=\d)")


def replace_number_words(text: str) -> str:
    text = PLURAL_NUMBER.sub(convert_plural, text)
    text = NUMBER_PHRASE.sub(convert_match, text)
    text = SPOKEN_POINT.sub(".", text)
    text = SPOKEN_FRACTION.sub(lambda match: f"{match[1]}/{DENOMINATORS[match[2]]}", text)
    text = WRITTEN_MIXED_NUMBER.sub(convert_mixed_number, text)
    return MIXED_NUMBER.sub(lambda match: match[1] + FRACTIONS[match[2]], text)


def convert_match(match: re.Match[str]) -> str:
    before = match.string[max(0, match.start() - LOOKBEHIND_LENGTH) : match.end()]
    is_pronoun = PRONOUN.search(before) and PRONOUN_END.match(match.string, match.end())
    return match[0] if is_pronoun else convert_phrase(match[0])


def convert_plural(match: re.Match[str]) -> str:
    singular = match[1] + ("y" if match[2] == "ies" else "")
    is_number = singular != "one" and NUMBER_PHRASE.fullmatch(singular)
    return f"{convert_phrase(singular)}s" if is_number else match[0]


def convert_mixed_number(match: re.Match[str]) -> str:
    whole, numerator, denominator = map(int, match.groups())
    return f"{whole + numerator / denominator:g}"


def convert_phrase(phrase: str) -> str:
    if match := SHORT_HUNDREDS.fullmatch(phrase):
        remainder = re.sub(r"^\d\b", r"0\g<0>", convert_words(match[2]))
        return convert_words(match[1]) + remainder
    return convert_words(re.sub(r"^a ", "one ", phrase))


def convert_words(words: str) -> str:
    return str(alpha2digit(words.replace("-", " "), "en", threshold=0))
