"""The first stage: one spelling for symbols and numbers, whatever was typed or dictated."""

import math
import re
import unicodedata

from chalkline.core.units import convert_to_kg
from chalkline.parsing.text.markup import remove_markup
from chalkline.parsing.text.number_words import replace_number_words
from chalkline.parsing.text.numbers import NUMBER
from chalkline.parsing.text.phrases import compile_phrases
from chalkline.parsing.text.rewriting import apply_rewrites, compile_rewrites
from chalkline.parsing.text.self_corrections import apply_self_corrections
from chalkline.parsing.text.tables import flatten_tables
from chalkline.parsing.vocabulary import read_rows, split_cell

CHECKED = "[x]"
CROSSED = "[missed]"

SYMBOLS = str.maketrans(
    dict.fromkeys("×✕✖", "x")
    | dict.fromkeys("‘’`´′", "'")
    | dict.fromkeys("“”″", '"')
    | dict.fromkeys("‐‑‒–−", "-")
    | dict.fromkeys("✓✔✅☑", f" {CHECKED} ")
    | dict.fromkeys("✗✘❌❎", f" {CROSSED} ")
    | dict.fromkeys("☐⬜", " [ ] ")
    | dict.fromkeys("·●▪◦‣", "•")
    | dict.fromkeys("→➡⇒", " -> ")
    | {"—": " - ", "⁄": "/", "°": " degrees ", "\t": " ", "{": "(", "}": ")"}
)
AFTER_UNIT = r"(?:of|on|in|at|and|run|walk|jog|ride|bike|swim|hike|nap|rest|easy|\w+ing|\d+ min)\b"
BEFORE_FIGURES = r"(?=[\d.]+ ?(?:k|km|m|mi|miles?|mins?)\b(?! (?!in )[a-z]))"
ACTIVITY_EMOJI = {"🏃": "run", "🚴": "bike", "🚶": "walk", "🏊": "swim"}
MEASUREMENT_EMOJI = {"[💤😴🛌]": "sleep", "⚖": "weight", "💧": "water", "👣": "steps"}
LEADING_FIGURE = r"(?:^|(?<=[,;|] ))\d[\d.,:]*(?: ?[A-Za-z]{1,5})? ?"

# These need the letter case or the characters that folding removes.
RAW_TEXT_REWRITES = compile_rewrites(
    # With no figure beside it, this is a cross mark and not a multiplication sign.
    (r"(?<!\d)(?<!\d )[✕✖](?!\ufe0f? ?\d)", "✗"),
    # An emoji before a figure names the activity. It can carry a skin tone and a gender sign.
    *(
        (rf"^{emoji}[^\w\n]{{0,6}}{BEFORE_FIGURES}", f"{name} ")
        for emoji, name in ACTIVITY_EMOJI.items()
    ),
    # Beside a figure with no other name, an emoji names the measurement: "😴 7h", "7h 😴".
    *((rf"{emoji}[\ufe0f: ]*(?=\d)", f" {name} ") for emoji, name in MEASUREMENT_EMOJI.items()),
    *((f"({LEADING_FIGURE}){emoji}", rf"\1 {name} ") for emoji, name in MEASUREMENT_EMOJI.items()),
    # A sentence that follows another with no space.
    (r"(?<=[a-z]{2}[.!?])(?=[A-Z][a-z]|I[ '’])", " "),
    # "1 T" is a tablespoon, and "1 t" is a teaspoon.
    (r"(?<=[\d½¼¾]) ?T\b(?![- ]?[Bb]ar)", " tbsp"),
    # The point of "1 c. rice" and "25 lb. plate" ends no sentence.
    (r"([\d½¼¾] [ct])\.(?=,| \S)", r"\1"),
    (r"([\d½¼¾] ?(?:c|lbs?))\.(?=,| [a-z(–-])", r"\1"),
    (rf"(\d ?(?:mins?|hrs?|secs?|mi|yds?))\.(?=,| {AFTER_UNIT})", r"\1"),
    # "200 g. chicken", but not "chicken 200 g. rice 150 g"
    (r"((?:^|[,:+-] |\band |\bwith )\d+ ?(?:gr?|ml))\.(?= [a-z])", r"\1"),
    # "D.B. press" and "incl. bench"
    (r"(?i)\b([bcdeko])\.([bgzh])\.(?= [a-z])", r"\1\2"),
    (r"(?i)\b(incl?|decl|alt|rev|mil|lat|wtd|conc|(?:dec|tri)(?=\. [bdepk]))\.(?= [a-z])", r"\1"),
    (r"(?<=\d) ?½", ".5"),
    (r"(?<=\d) ?¼", ".25"),
    (r"(?<=\d) ?¾", ".75"),
)

WORDS_BY_VARIANT = {
    variant: row["word"]
    for row in read_rows("word_spellings.csv")
    for variant in split_cell(row["variants"])
}
WORD_VARIANT = compile_phrases(WORDS_BY_VARIANT, suffix="(?:(?<=in)')?")

SPELLING_REWRITES = compile_rewrites(
    (r"\[ ?(?:\[x\]|x) ?\]", CHECKED),
    # These mark an uncertain figure, and not a question.
    (r" ?\(\?+\)|(?<=[/,:] )\?+(?= |$)|(?<= )\?{2,}(?= [a-z/])|\?+(?=\))", ""),
    # Dictated hesitations.
    (r",? ?(?<![\w'-])(?:u+m+|u+h+|erm+)(?![\w'-]),?", ""),
    (r"(?<=\bi )weighted(?= \d| in\b)", "weighed"),
    # As headings, these are not the requests "check ..." and "update ...".
    (r"^check[ -]in\b(?! on| with)", "checkin"),
    (r"^quick update\b[:,]? (?!on )", ""),
    (r"\b2day\b(?! (?:streak|split|fast|plan))", "today"),
    (r"(?<=\w )b4(?= [a-z])", "before"),  # At the start of a line, "b4" labels an exercise.
    # "day 4/30"
    (r"\b((?:day|week) \d+) ?(?:/|of) ?\d+(?=:| - |$)", r"\1"),
    (r"(?<=[\w)])--+(?=\w)| --+ ", " - "),
    (r"(?<=[\d ])([ap])\.m\.(?= - )", r"\1m"),
    (r"\b(?:no,? wait|wait,? no)\b,?", "no wait"),
    (r"(\d ?)pds?\b", r"\1lb"),
    (r"\b1[ -]hand(?:ed)?\b", "1 arm"),
    # The "hr" of "1 hr 5 min" is not a heart rate.
    (r"(?<![\d:.])(\d\d?) hr(?= [0-5]?\d(?!\d))", r"\1 hour"),
    # "bench triples: 130 for 3" names a scheme, and then its sets.
    (r"(?<=[a-z] )(singles|doubles|triples): ", r"\1 - "),
    # "for 7 and 5 reps"
    (r"((?:\bfor|\bof|\bgot|\d,) \d\d?),? and (?=\d\d? reps\b(?! \S+ ?\d| of))", r"\1, "),
    (r"(?<=\d )twice\b", "2 times"),
    (r"\ba couple (?:of )?(?=(?:more )?sets|singles|doubles|triples|hours|miles)", "2 "),
    (r"\b(?:a|1) (mile|km|kilomet[er]+) and (?:a )?half\b", r"1.5 \1"),
    # "8 glorious hours"
    (r"(?<=\d )(?!more|less|extra|fewer)[a-z]{4,} (?=(?:hours|minutes) (?:of|on) )", ""),
    # "3*5" and "dipsx8"
    (r"(\d(?: ?(?:kgs?|lbs?|k|s|reps|sets))?|\bbw) ?\* ?(?=\d)", r"\1x"),
    (r"\b(?!approx|complex|hyrox)(bw|bar|row|dip|fly|abs|[a-z]{4,})x(?=\d)", r"\1 x"),
    # "(60x10) 3x"
    (r"(?<=\d\) )(\d\d?)x(?! ?\d|[a-z])", r"\1 times"),
    # "the 30's"
    (r"(?<=\d)'s", "s"),
    # 24'30" is a time, and 5'10" is not.
    (r"\b(\d\d)'([0-5]\d)\b\"?", r"\1:\2"),
    # ".5"
    (r"(?<![\w.])\.(?=\d)", "0."),
    # No quantity has ten digits, and a longer run would overflow integer fields.
    (r"(?<=\d{9})\d+", ""),
    (r" {2,}", " "),
    (r"^ | $", ""),
)

NUMBER_START = r"(?<![\d,.])"
NOT_REPS = rf"{NUMBER_START}(?<!x)(?<!x )"
BEFORE_UNIT = (
    r"(?= ?(?:kgs?|kilo\w*|lbs?|pounds?|k|km|mi|miles?|h|hrs?|hours?|cm|in|l|dl|ml|lit\w+|g|oz|%"
    r"|st)(?![a-wyz]))"
)
NOT_A_ROUND_LOAD = r"(?<![1346-9][05])(?<!20)"
NOT_BEFORE_LOAD = r"(?! [\d.]+ ?(?:kg|lb))"
PLATE_FRACTION = r"(5|25|75)(?!\d|,\d+(?:,|$))"
COMMA_REWRITES = compile_rewrites(
    # Thousands: "7,400 steps", but not the next load in "100x5,110x3" or "5,110 for 3".
    (rf"{NOT_REPS}(?<!@)(\d\d?),(\d{{3}})(?!\.?\d|,\d| ?x ?\d| for \d)", r"\1\2"),
    (rf"{NOT_REPS}(\d\d?)(?:'| (?=\d{{3}} steps))(\d{{3}})\b", r"\1\2"),
    # A decimal before a unit: "71,42 kg" and "5x72,5kg", but not the list "50,60kg".
    (rf"{NOT_REPS}(\d+),(\d\d?){BEFORE_UNIT}{NOT_A_ROUND_LOAD}", r"\1.\2"),
    (rf"{NUMBER_START}(\d+),(\d|25|75){BEFORE_UNIT}", r"\1.\2"),
    # A decimal where a load or RPE is expected: "61,25 x 5", "@ 8,5".
    (rf"{NOT_REPS}(?<!\d )(\d+),{PLATE_FRACTION}(?= ?x| \d| for ){NOT_BEFORE_LOAD}", r"\1.\2"),
    (rf"((?:@|\+|\bat|\brpe|\bwith) ?\d+),{PLATE_FRACTION}(?! ?[x@] ?\d\d)", r"\1.\2"),
    # A multiple of 2.5: "17,5", "102,5".
    (rf"{NUMBER_START}(17|[2-9][27]|\d\d[27]),(5)(?!\d)", r"\1.\2"),
)

WEIGHT_UNIT = r" ?(?:kgs?|kilo[a-z]*|lbs?|pounds|#)"
WEIGHT_IN_TWO_UNITS = re.compile(
    rf"{NUMBER_START}(?P<weight>(?P<value>{NUMBER}){WEIGHT_UNIT})"
    rf" ?[/(] ?(?P<converted>{NUMBER}){WEIGHT_UNIT}\)?"
)
CONVERSION_TOLERANCE = 0.03


def normalize_text(text: str) -> str:
    """Return `text` in lowercase, with digits for number words and points for decimal commas."""
    text = fold_characters(apply_rewrites(remove_markup(text), RAW_TEXT_REWRITES))
    text = WORD_VARIANT.sub(lambda match: WORDS_BY_VARIANT[match[1]], text)
    text = apply_rewrites(replace_number_words(text), SPELLING_REWRITES)
    text = apply_rewrites(flatten_tables(text), COMMA_REWRITES)
    text = WEIGHT_IN_TWO_UNITS.sub(drop_conversion, text)
    return apply_self_corrections(text).strip()


def fold_characters(text: str) -> str:
    text = unicodedata.normalize("NFKC", text.translate(SYMBOLS)).lower().translate(SYMBOLS)
    return re.sub(" +", " ", "".join(map(replace_symbol, text)))


def replace_symbol(character: str) -> str:
    """Return a space for an emoji or control character, and an ASCII digit for any digit."""
    category = unicodedata.category(character)
    if category == "Nd":
        return str(unicodedata.digit(character))
    is_noise = category in ("So", "Sk", "Mn", "Me") or category[0] in "CZ"
    return " " if is_noise and character != "\n" else character


def drop_conversion(match: re.Match[str]) -> str:
    """Keep the first weight of "100 kg (220 lb)", and all of "100kg/110kg"."""
    kilograms, pounds = sorted((float(match["value"]), float(match["converted"])))
    is_same = math.isclose(convert_to_kg(pounds, "lb"), kilograms, rel_tol=CONVERSION_TOLERANCE)
    return match["weight"] if is_same else match[0]
