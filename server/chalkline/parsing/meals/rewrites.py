"""Replaces the shorthand of food diaries with words that the tokenizer knows."""

from chalkline.parsing.text.rewriting import apply_rewrites, compile_rewrites

CLAUSE_START = r"(?:^|(?<=[,;.|/] ))"

REWRITES = compile_rewrites(
    # List markers, clock times, prices and numbered headings are not amounts.
    (r"^\W*\d+[.)] |^[^\w(]+", ""),
    (r"\b\d\d?:\d\d ?(?:[ap]m)?\b|\b\d\d?(?:\.\d\d)? ?[ap]m\b|[$£€][\d.]+", " "),
    (r"\b(?:m|(meal|snack) ?#?)\d(?= ?[:)-]|$)", r"\1"),
    (r"\b(?:at|around|by) \d\d?(?:ish)?(?=$|[,;:]|\.(?!\d)| (?:and|then|with|i)\b)", " "),
    # The "(4)" of "1 cup rice (4)" counts diet points, since the amount is already given.
    (r"(\d[a-z ]{2,40}) ?\( ?\d(?:\.5)?\)", r"\1"),
    (r"\(?\b\d\d?(?:\.5)? ?(?:points?|syns?)(?: plus)?\b\)?|\(\d\d? ?pts?\)", " "),
    # In brackets, the ingredients of a dish count only if they have amounts.
    (r"\b(?:made (?:from|of)|consisting of) ([^.()]{1,200})", r"(\1)"),
    # An alternative was not eaten: "milk (or oat milk)".
    (r" \(or [^()]{1,60}\)", ""),
    # Headings.
    (rf"{CLAUSE_START}bf? ?[:=-] ", "breakfast: "),
    (rf"{CLAUSE_START}l ?[:=-] ", "lunch: "),
    (rf"{CLAUSE_START}d ?[:=-] |^tea: ", "dinner: "),
    (rf"{CLAUSE_START}s\d? ?[:=-] ", "snack: "),
    (r"\bfor tea\b", "for dinner"),
    (r"(?<=left)((?: ?overs?)?) from (?:lunch|dinner)\b", r"\1"),
    (r"\b((?:breakfast|lunch|dinner|snacks?)[ :=(~-]+[1-9]\d{2,3})(?= ?[),:;]|$)", r"\1 kcal"),
    # Symbols, abbreviations and spoken amounts.
    (r"\b(fl|oz|tbsp|tbs|tsp|c|lbs?|lg|med|sm|pkg|pcs?|approx|dr)\.", r"\1 "),
    (r"\b(?:an?|1) (\w+) and a half\b", r"1.5 \1"),
    (r"\b(small|medium|large) fry\b", r"\1 fries"),
    (r"\b(whole[ -]?(?:wheat|grain|meal)) (mini|small|large)\b", r"\2 \1"),
    (r"\b(?:double|triple) (?=choc)", ""),
    (r"\bno (?:sugar added|added sugar)\b", "unsweetened"),
    (r"\bv-?8(?: juice)?\b", "vegetable juice"),
    (r"\bw/o(?:ut)?\b", " without "),
    (r"\bw/", " with "),
    (r"&", " and "),
    (r'(?<=\d)"', " inch "),
    (r"(?<=\w)-(?=[^\W\d])", " "),
    (r"(?<=\d) (?:or|to) (?=\d)", "-"),
    # Calorie totals: "2.1k calories", "1800/2000 cal", "hit 1900 kcal", "165 kcal/100g".
    (r"\b(\d)\.(\d)k(?= k?cal)", r"\1\g<2>00"),
    (r"\b(\d)k(?= k?cal)", r"\g<1>000"),
    (r"(?<=\d{3}) ?/ ?\d{4}(?= ?k?cal)", ""),
    (r"(\(\d+(?: ?k?cal\w*)?\)) ?= ?(?=\d+ ?k?cal)", r"\1, total "),
    (r"\bhit (?=\d+ ?k?cal)", "ate "),
    (r"(?<=[a-z]) ?/ ?(?=100 ?(?:g|ml)\b(?! ?\w))", " per "),
    # Fat content: "93/7 beef", "5% mince", "0% fat yogurt".
    (r"\b(?:9\d/(?:10|\d)|9\d ?%(?= lean)|5 ?%(?: fat)?(?= (?:beef|mince)))", " lean "),
    (r"(?:\d/\d|\d+%) less fat", " light "),
    (r"\b[78]\d/[123]\d\b", " "),
    (r"(?<=\d) ?%(?: fat)?", "%"),
    # Normalization turns "coke zero" and "zero sugar" into digits.
    (r"(?<=[a-z] )0(?![\d.]*\d| ?(?:%|k?cal|[gpcf]\b))|\b0(?= sugar)", "zero"),
    # Foods that go without saying.
    (r"\bbulletproof coffee\b", "coffee, 1 tbsp butter, 1 tbsp coconut oil"),
    (r"\bon toast\b(?! ?[x(]? ?\d)", "on 2 toast"),
    (r"(burger|mac|pounder|whopper|nuggets|mcchicken) (?:meal|combo)\b", r"\1, fries, cola"),
    (r"((?:^|had |and )(?:\d+|a|a few|a couple of) pints?)(?=$|[,.]| at | with )", r"\1 beer"),
)


def expand_shorthand(line: str) -> str:
    return apply_rewrites(line, REWRITES)
