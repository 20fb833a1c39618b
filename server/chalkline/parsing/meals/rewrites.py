"""Replaces the shorthand of food diaries with words that the tokenizer knows."""

from chalkline.parsing.text.rewriting import apply_rewrites, compile_rewrites

CLAUSE_START = r"(?:^|(?<=[,;.|/] ))"
POINTS = r"(?:(?:ww |smart ?|pro ?)?points?(?: ?plus)?|syns?|pts|sp|pp)"
TEA_DETAIL = r"\d* ?(?:k?cal|cup|mug|sugar|milk|splash|with|w/|$)"
SNACK_TIME = r"(?:mid[ -]?(?:morning|afternoon)|late night|bedtime|(?:pre|post)[ -]?workout)"

REWRITES = compile_rewrites(
    # List markers, clock times, prices and numbered headings are not amounts.
    (r"^\W*\d+[.)] |^[^\w(]+", ""),
    (r"\b\d\d?:\d\d ?(?:[ap]m)?\b|\b\d\d?(?:\.\d\d)? ?[ap]m\b|[$£€][\d.]+", " "),
    (r"^(?:0\d[0-5]\d|[01]?\d\.[0-5]\d ?[:-]|[12]\d[0-5][05](?= ?[:-]? \d))\s", ""),
    (r"\b(?:m|(meal|snack) ?#?)\d(?= ?[:)-]|$)|^(?:m|meal ?#?)\d\b(?![./])", r"\1"),
    (r"\b(?:at|around|by) \d\d?(?:ish)?(?=$|[,;:]|\.(?!\d)| (?:and|then|with|i)\b)", " "),
    (r"\b\d+(?:st|nd|rd|th)\b(?<!/\d..)|\bomega[ -]?3\b", " "),
    (
        r"\b(?<!the )(?:day|week|whole) ?\d+\b(?! ?(?:g|oz|inch|\"))",
        " ",
    ),
    (r"(?<=/\d)(?:rd|th)s?\b", ""),
    # Nor are the points of slimming clubs.
    (rf"\b\d\d?(?:\.\d)? ?{POINTS}\b|\(\d\d? ?pt\)|\b{POINTS} ?[:=] ?\d+", " "),
    # An alternative was not eaten: "milk (or oat milk)".
    (r" \(or [^()]{1,60}\)", ""),
    # Headings.
    (rf"{CLAUSE_START}(?:bf?|br|bk) ?[:=-] ", "breakfast: "),
    (rf"{CLAUSE_START}l[un]? ?[:=-] ", "lunch: "),
    (rf"{CLAUSE_START}(?:d|dn|din) ?[:=-] |^tea ?[:-] (?!{TEA_DETAIL})", "dinner: "),
    (rf"{CLAUSE_START}sn?\d? ?[:=-] |^{SNACK_TIME} ?:", "snack: "),
    (r"^(?:pudding|pud|afters)(?::| was)|(?<=\bfor )(?:pudding|pud|afters)\b", "dessert:"),
    (r"(?<=\bfor )(?:my )?tea\b|^tea(?= was (?:a |\d))", "dinner"),
    (r"(?<=left)((?: ?overs?)?) from (?:lunch|dinner)\b", r"\1"),
    (r"\b((?:breakfast|lunch|dinner|snacks?)[ :=(~-]+[1-9]\d{2,3})(?= ?[),:;]|$)", r"\1 kcal"),
    # Symbols, abbreviations and spoken amounts.
    (r"\b(mrs?|mt|fl|oz|tbsp|tbs|tsp|c|lbs?|lg|med|sm|pkg|pcs?|approx|dr)\.", r"\1 "),
    (r"\b(?:an?|1) (\w+) and a half\b", r"1.5 \1"),
    (r"(^|, |and |with )wedges\b(?! of)", r"\1potato wedges"),
    (r"\b(small|medium|large) fry\b", r"\1 fries"),
    (r"\b(whole[ -]?(?:wheat|grain|meal)) (mini|small|large)\b", r"\2 \1"),
    (r"\b(?:double|triple) (?=choc)", ""),
    (r"\bno (?:sugar added|added sugar)\b", "unsweetened"),
    (r"\bv-?8(?: juice)?\b", "vegetable juice"),
    (r"\b(?:[5-9]|1[025])[ -]grain\b", "multigrain"),
    (r"\b[345][ -](?=(?:cheese|bean) (?:\w+ )?(?:sauce|pizza|chill?i|soup|ziti)|spice\b)", ""),
    (r"(?<=\d) and (?=\d/\d)", " "),
    (r"\b((?:cups?|oz|of|with) [12]%)(?= ?(?:$|[,.;)]))", r"\1 milk"),
    (r"(?:and |then )?(?:went back for|had|plus) seconds\b(?! of)", " x2"),
    (r"\b(?:saved|left|boxed up) half\b(?: for \w+)?(?! (?:of|an?|the)\b)", "ate half"),
    (r"\b(?:juice|zest) (?:of|from) (?=\d|half|an? )", ""),
    (r"\.{2,} ?(?=\d+\b(?! ?(?!k?cal)[a-z]))", " - "),
    (r"^out of\b", "ran out of"),
    (r"\bchili's", "restaurant"),
    (r"\blike (?=\d|half)", "about "),
    (r"\bw/(?:m|w|meal)\b", "wholemeal"),
    (r"\bs/s\b", "semi skimmed"),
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
    (r"\bfor (?:the (?:whole |entire )?day|today)\b|\b(?:daily|day'?s?) total", "grand total"),
    (
        r"(?<!\d)(?<!\d )\b(?:k?cals?|calories) ?[:=] ?(\d+)\b(?!\.\d| ?[-/]\d| ?(?:g\b|k?cal))",
        r"\1 kcal",
    ),
    (r"(?<![\d.])(\d)-(?=\d{3}|\d\d ?k?cal)", r"\1 - "),
    # Nobody eats ten cups, so "95c" is an energy unless it stands among macros.
    (r"(?<![\d/.])(?<![pf][ /])(?<![pf], )(0|\d{2,4}) ?c\b(?![ /,]*\d+ ?[pf]\b)", r"\1 kcal"),
    (r"\b(k?cal\w*) (?:consumed|eaten|in|taken in)(?= ?[:=-]? ?\d{3})", r"\1"),
    (r"\b(?:intake|eaten|consumed) ?[:=-] ?(\d{3,4})$", r"\1 kcal"),
    (r"\bhit (?=\d+ ?k?cal)", "ate "),
    (r"(?<=[a-z]) ?/ ?(?=100 ?(?:g|ml)\b(?! ?\w))", " per "),
    # Fat content: "93/7 beef", "5% mince", "0% fat yogurt".
    (r"\b(?:9\d/(?:10|\d)|9\d ?%(?= lean)|5 ?%(?: fat)?(?= (?:beef|mince)))", " lean "),
    (r"(?:\d/\d|\d+%) less fat", " light "),
    (r"\b[78]\d/[123]\d\b", " "),
    (r"\b9\d ?% (?:fat free|ff)\b", "light"),
    (r"(?<=\d) ?%(?: fat)?", "%"),
    # Normalization turns "coke zero" and "zero sugar" into digits.
    (r"(?<=[a-z] )0(?![\d.]*[\d)]| ?(?:%|k?cal|[gpcf]\b))|\b0(?= sugar| soda)", "zero"),
    # Foods that go without saying.
    (r"\b(?:bulletproof coffee|bpc)\b(?= +with| \()", "coffee"),
    (r"\b(?:bulletproof coffee|bpc)\b", "coffee, 1 tbsp butter, 1 tbsp coconut oil"),
    (r"\b(?:ham|cheese)?burgers?\W+(?:\w+ )?(?:no|without) (?:a |the )?buns?\b\)?", "beef patty"),
    (r"\b((?:glass|bottle)\w* of (?:red|white))(?= ?(?:$|[,.;(]|and |with |at ))", r"\1 wine"),
    (r"(?<=\d )whites\b", "egg whites"),
    (r"(?<!cheese )\bon toast\b(?! ?[x(]? ?\d)", "on 2 toast"),
    (r"(burger|mac|pounder|whopper|nuggets|mcchicken) (?:meal|combo)\b", r"\1, fries, cola"),
    (r"((?:^|had |and )(?:\d+|a|a few|a couple of) pints?)(?=$|[,.]| at | with )", r"\1 beer"),
)


def expand_shorthand(line: str) -> str:
    return apply_rewrites(line, REWRITES)
