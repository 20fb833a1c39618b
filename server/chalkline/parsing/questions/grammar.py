"""The terms that depend on word order. Alone, their words are fillers or mean something else."""

import re

from chalkline.parsing.questions.question import Term

CHOICE_VERB = (
    "load|use|put|pick|choose|grab|try|attempt|aim|shoot|need|have to|have me|go for|go with"
)
LIFT_PARTICIPLE = "(?:bench|squatt|deadlift|press|pull|row|curl|lift|load|us|hitt)ing"
SUITABLE = "(?:good|sensible|reasonable|realistic|smart)"
LOGGED_VERB = "sleep|slept|eat|ate|eaten|train|trained|lift|lifted|run|ran|work out|worked out"

PATTERNS_BY_KIND = {
    # The load is still to be chosen: "what do I load for squats?", "go heavier on bench?".
    "prospective": re.compile(
        rf"\b(?:do|would|must|can|could) (?:i|we) (?:{CHOICE_VERB})\b"
        rf"|\bwould you (?:{CHOICE_VERB})\b|^(?:what|which|how) .*\bi (?:need|have to)\b"
        rf"|\b(?:what|weight|how much|how heavy) (?:to|(?:am i|are we) {LIFT_PARTICIPLE})\b"
        r"|^(?:add|more) (?:\w+ )?(?:weight|load|reps)\b"
        r"|^(?:go (?:up|heavier)|bump|pick|choose)\b|\bgoes on the bar\b|\bhow heavy$"
        rf"|\b{SUITABLE} (?:\w+ ){{0,2}}(?:weight|load)\b|\bwould be {SUITABLE}\b"
        r"|\bday what weight$|\babout to .+ what do i\b"
        r"|\b(?:good|ok|okay|alright) to (?:go up|move up|go heavier|add|increase|bump)\b"
    ),
    "past": re.compile(r"^(?:\w+ )?(?:did|was|were)\b"),
    "next": re.compile(r"\b(?:what now|now what|what is (?:my|the) (?:workout|session))$"),
    "remaining": re.compile(r"^how (?:much|many) (?:\w+ ){0,2}(?:do i have )?to (?:lose|gain)$"),
    "pattern": re.compile(r"^(?:do|does) (?!i |you ).+ make (?:me|my)\b"),
    # "Can I squat every day?" asks for no figure, unlike "can I see my squats?".
    "permission": re.compile(
        r"^(?:can|could|may) i (?!(?:\w+ly |just |please |also )?"
        r"(?:see|get|have|know|view|check|ask|look|find|hear|pull|compare|review|grab|take)\b)"
    ),
    # These narrow the days that count, in a way that no threshold expresses.
    "manner": re.compile(
        rf"\b(?:{LOGGED_VERB}) (?:\w+ly |very |too )?(?:well|hard|properly|right|ok|okay|alright)\b"
        r"|\b(?:quick|hard|full|real|complete) (?:workout|session|run|night|meal)s\b"
        r"|\b(?:exactly|precisely|about|around|roughly|approximately)"
        r" \d(?!\d* (?:time|day|week|month))"
    ),
    "unsupported": re.compile(
        r"\b(?:do|did|can|does|should) (?:you|a man|a dude) "
        r"(?:eat|sleep|train|lift|weigh|bench|squat|deadlift)\b|\bat home\b"
    ),
}


def read_grammar_terms(text: str) -> list[Term]:
    return [Term(kind) for kind, pattern in PATTERNS_BY_KIND.items() if pattern.search(text)]
