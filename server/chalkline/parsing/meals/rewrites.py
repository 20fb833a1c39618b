"""Replaces the shorthand of food diaries with words that the tokenizer knows."""

from chalkline.parsing.text.rewriting import apply_rewrites, compile_rewrites

CLAUSE_START = r"(?:^|(?<=[,;.|/] ))"
ITEM_END = r"(?= *(?:$|[,.;()]|and |with |at ))"
POINTS = r"(?:(?:ww |smart ?|pro ?)?points?(?: ?plus)?|syns?|pts|sp|pp)"
TEA_DETAIL = r"\d* ?(?:k?cal|cup|mug|sugar|milk|splash|with|w/|$)"
SNACK_TIME = r"(?:mid[ -]?(?:morning|afternoon)|late night|bedtime|(?:pre|post)[ -]?workout)"
MEAL_NOUN = r"(?:meal|fuel|menu|eats|treat|toppings?|sides?|course|starter|filling)"
MIXED_DISH = r"(?:sauce|pizza|chill?i|soup|ziti|salad|stew|curry|dh?al|pasta|lasagn[ae])\b"
KCAL_LABEL = r"(?<!\d)(?<!\d )\b(?:k?cals?|calories)"

# Numbers that measure no food.
OTHER_NUMBERS = (
    # List markers, hashtags, "<3", prices and ratings
    (r"#[a-z]\w*|<3+(?![\w.]| \w)|[$£€][\d.]+|(?<![\d/.])(?:[4-9](?:\.5)?|1[01])/10\b(?!/)", " "),
    (r"^\W*\d+[.)] |^[^\w(]+", ""),
    # Clock times: "7:30", "7pm", then "0730", "7.30" and "7h30" at the start, then "at 7"
    (r"\b\d\d?:\d\d ?(?:[ap]m)?\b|\b\d\d?(?:\.\d\d)? ?[ap]m\b", " "),
    (r"^(?:0\d[0-5]\d|[01]?\d\.[0-5]\d ?[:-]|[12]\d[0-5][05](?= ?[:-]? \d))\s", ""),
    (r"^(?:[5-9]|[012]\d)[.h][0-5]\d (?!oz|ounce|fl |g\b|gram|cup)", ""),
    (r"\b(?:at|around|by) \d\d?(?:ish)?(?=$|[,;:]|\.(?!\d)| (?:and|then|with|i)\b)", " "),
    # A leading date that is no kitchen fraction: "8/1"
    (r"^(?![1-3]/[2-8]\b|1/1[026]|[57]/8)[0-3]?\d/[0-3]?\d(?:/\d+)? ", ""),
    # Numbered meals and days: "meal 2", "m2", "day 12", "w3d2", "2nd"
    (r"\b(?:m|(meal|snack) ?#?)\d(?= ?[:)-]|$)|^(?:m|meal ?#?)\d\b(?![./])", r"\1"),
    (r"(?:^|(?<=, )|(?<=on ))(?:day|week) ?\d\d?\b|\bw\d\d? ?d\d\b", " "),
    (rf"\b(?:day|week|wk) ?\d\d?{ITEM_END}(?!\.\d)", " "),
    (r"(?<=/\d)(?:rd|th)s?\b|(?<!/)\b\d+(?:st|nd|rd|th)\b", ""),
    (r"\bwhole ?30\b|\bomega[ -]?3\b", " "),
    (r"(?<=[a-z] )(?<! x )4(?= (?:breakfast|lunch|dinner)$)", "for"),
    # The points of slimming clubs
    (rf"\b\d\d?(?:\.\d)? ?{POINTS}\b|\(\d\d? ?pt\)|\b{POINTS} ?[:=] ?\d+", " "),
)
# Other spellings of the meal headings: "b:", "pre-workout:", "for tea", "my last meal was".
HEADINGS = (
    (r"(?<=[a-z]) (?<!vitamin )(?<!vit )(?=[lds]: )", ", "),
    (rf"{CLAUSE_START}(?:bf?|br|bk) ?[:=-] ", "breakfast: "),
    (rf"{CLAUSE_START}l[un]? ?[:=-] ", "lunch: "),
    (rf"{CLAUSE_START}(?:d|dn|din) ?[:=-] |^tea ?[:-] (?!{TEA_DETAIL})", "dinner: "),
    (rf"{CLAUSE_START}sn?\d? ?[:=-] |^{SNACK_TIME} ?:", "snack: "),
    (r"^(?:pudding|pud|afters)(?::| was)|(?<=\bfor )(?:pudding|pud|afters)\b", "dessert:"),
    (r"(?<=\bfor )(?:my )?tea\b|^tea(?= was (?:a |\d))", "dinner"),
    (r"(?<=left)((?: ?overs?)?) from (?:lunch|dinner)\b", r"\1"),
    (rf"\b{MEAL_NOUN}(?: (?:of|for|this|the|day|morning|today|tonight))* (?:was|were)\b", ", had"),
    (r"\b(had|ate|eaten)(?: so far| today)* (?:is|was)\b", r"\1"),
)
ABBREVIATIONS = (
    (r"\b(mrs?|mt|fl|oz|tbsp|tbs|tsp|c|lbs?|lg|med|sm|pkg|pcs?|nos|approx|dr)\.", r"\1 "),
    (r"\bv-?8(?: juice)?\b", "vegetable juice"),
    (r"\bw/(?:m|w|meal)\b", "wholemeal"),
    (r"\bs/s\b", "semi skimmed"),
    (r"\bw/o(?:ut)?\b", " without "),
    (r"\bw/", " with "),
    (r"&|'n'", " and "),
    (r'(?<=\d)"', " inch "),
    (r"(?<=[a-z]) ?\* ?(?=\d\b)", " x "),
    (r"\bmargs\b", "margaritas"),
    (r"(?<=\w)-(?=[^\W\d])", " "),
)
AMOUNTS = (
    (r"\b(?:an?|1) (\w+) and a half\b", r"1.5 \1"),
    (r"(?<=\d) +and +(?=\d/\d)", " "),
    (r"(?<=\d) (?:or|to) (?=\d)", "-"),
    (r"\blike (?=\d|half)", "about "),
    (r"\b(whole ?(?:wheat|grain|meal)) (mini|small|large)\b", r"\2 \1"),
    (r"(?:and |then )?(?:went back for|had|plus) seconds\b(?! of)", " x2"),
    # An alternative was not eaten: "milk (or oat milk)".
    (r" \(or [^()]{1,60}\)", ""),
)
CALORIES = (
    # "2.1k calories", "1800/2000 cal", "hit 1900 kcal", "165 kcal/100g"
    (r"\b(\d)\.(\d)k(?= k?cal)", r"\1\g<2>00"),
    (r"\b(\d)k(?= k?cal)", r"\g<1>000"),
    (r"(?<=\d{3}) ?/ ?\d{4}(?= ?k?cal)", ""),
    (r"\bhit (?=\d+ ?k?cal)", "ate "),
    (r"(?<=[a-z]) ?/ ?(?=100 ?(?:g|ml)\b(?! ?\w))", " per "),
    # "calories in: 1900", "intake: 1900", "lunch: 450"
    (r"\b(k?cal\w*) (?:consumed|eaten|in|taken in)(?= ?[:=-]? ?\d{3})", r"\1"),
    (rf"{KCAL_LABEL} ?[:=] ?(\d+)\b(?!\.\d| ?[-/]\d| ?(?:g\b|k?cal))", r"\1 kcal"),
    (r"\b(?:intake|eaten|consumed|ate)(?: about)?[ :=~-]+([5-9]\d\d|\d{4})( today)?$", r"\1 kcal"),
    (r"\b((?:breakfast|lunch|dinner|snacks?)[ :=(~-]+[1-9]\d{2,3})(?= ?[),:;]|$)", r"\1 kcal"),
    (r"\bfor (?:the (?:whole |entire )?day|today)\b|\b(?:daily|day'?s?) total", "grand total"),
    # "520/42/48/16"
    (r"(?<![\d/])(\d{3,4})/(\d{1,3})/(\d{1,3})/(\d{1,3})(?=\)?$)", r"\1 kcal \2p \3c \4f"),
    # "toast...90", and the "x2-180" that is no range
    (r"\.{2,} ?(?=\d+\b(?! ?(?!k?cal)[a-z]))", " - "),
    (r"(?<![\d.])(\d)-(?=\d{3}|\d\d ?k?cal)", r"\1 - "),
    # Nobody eats ten cups, so "95c" is an energy unless it is a macro or an oven's heat.
    (r"(?<![\d/.])(?<![pf] )(?<![pf], |at )(0|\d{2,4}) ?c\b(?![ /,]*\d+ ?[pf]\b)", r"\1 kcal"),
)
# Numbers and quantifiers that describe a food: "93/7 beef", "7 grain bread".
DESCRIPTIONS = (
    (r"\b(?:9\d/(?:10|\d)|9\d ?%(?= lean)|5 ?%(?: fat)?(?= (?:beef|mince)))", " lean "),
    (r"(?:\d/\d|\d+%) less fat|\b9\d ?% (?:fat free|ff)\b", " light "),
    (r"\b(?:[78]\d/[123]\d|50/50)\b", " "),
    (r"(?<=\d) ?%(?: fat)?", "%"),
    (r"\b(?:[5-9]|1[025]) grain\b", "multigrain"),
    (rf"\b[345] (?=(?:cheese|bean|lentil|meat) (?:\w+ )?{MIXED_DISH}|spice\b)", ""),
    (r"\b(?:double|triple) (?=choc)", ""),
    (r"\bno (?:sugar added|added sugar)\b", "unsweetened"),
    # Normalization turns "coke zero" and "zero sugar" into digits.
    (r"(?<=[a-z] )0(?![\d.]*[\d)]| ?(?:%|k?cal|[gpcf]\b))|\b0(?= sugar| soda)", "zero"),
)
# Wording that leaves a food or its count out: "big mac meal", "2 whites", "a glass of red".
IMPLIED_FOODS = (
    (r"\b(?:bulletproof coffee|bpc)\b(?= +with| \()", "coffee"),
    (r"\b(?:bulletproof coffee|bpc)\b", "coffee, 1 tbsp butter, 1 tbsp coconut oil"),
    (r"\b(?:ham|cheese)?burgers?\W+(?:\w+ )?(?:no|without) (?:a |the )?buns?\b\)?", "beef patty"),
    (r"(burger|mac|pounder|whopper|nuggets|mcchicken) (?:meal|combo)\b", r"\1, fries, cola"),
    (r"\b(small|medium|large) fry\b", r"\1 fries"),
    (r"(^|, |and +|with +)wedges\b(?! of)", r"\1potato wedges"),
    (r"(?<=\d )whites\b", "egg whites"),
    (r"(?<!cheese )\bon toast\b(?! ?[x(]? ?\d)", "on 2 toast"),
    (rf"\b((?:cups?|oz|of|with) +[12]%){ITEM_END}", r"\1 milk"),
    (rf"\b((?:glass|bottle)\w* (?:of )?(?:dry )?(?:red|white)){ITEM_END}", r"\1 wine"),
    (rf"((?:^|had |and )(?:\d+|a|a few|a couple of) pints?){ITEM_END}", r"\1 beer"),
    # Without its apostrophe, this chain's name is a dish.
    (r"\bchili's", "restaurant"),
)
REWRITES = compile_rewrites(
    *OTHER_NUMBERS, *HEADINGS, *ABBREVIATIONS, *AMOUNTS, *CALORIES, *DESCRIPTIONS, *IMPLIED_FOODS
)


def expand_shorthand(line: str) -> str:
    return apply_rewrites(line, REWRITES)
