"""The terms that depend on word order. Alone, their words are fillers or mean something else."""

import re

from chalkline.parsing.questions.question import MEASURE_KINDS, SUBJECT_KINDS, Question, Term

CHOICE_VERB = (
    "load|use|put|pick|choose|grab|try|attempt|aim|shoot|need|have to|have me|go for|go with"
)
LIFT_PARTICIPLE = "(?:bench|squatt|deadlift|press|pull|row|curl|lift|load|us|hitt)ing"
SUITABLE = "(?:good|sensible|reasonable|realistic|smart)"
LOGGED_VERB = "sleep|slept|eat|ate|eaten|train|trained|lift|lifted|run|ran|work out|worked out"
MEAL_IDEA = r"\b(?:snack|meal|food|breakfast|lunch|dinner) (?:idea|suggestion)\b"
IMPERSONAL_QUESTION = re.compile(
    r"(?:(?:what )?(?:is|are)|(?:how )?do(?:es)?)\b(?!.*\b(?:i|me|my|mine|we|our|the|there|at)\b)"
)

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
    "benefit": re.compile(r"\b(?:do|does|did|is|are|has|would|will) (?!i |you )(?:\w+ )+help"),
    "should": re.compile(MEAL_IDEA),
    # "Can I squat every day?" asks for no figure, unlike "can I see my squats?".
    "permission": re.compile(
        r"^(?:can|could|may) i (?!(?:\w+ly |just |please |also )?"
        r"(?:see|get|have|know|view|check|ask|look|find|hear|pull|compare|review|grab|take"
        r"|confirm|verify)\b)"
    ),
    "exclusivity": re.compile(r"^(?:did|do|have) i (?:\w+ )?only\b"),
    # These narrow the days that count, in a way that no threshold expresses.
    "manner": re.compile(
        rf"\b(?:{LOGGED_VERB}) (?:\w+ly |very |too )?(?:well|hard|properly|right|ok|okay|alright)\b"
        r"|\b(?:quick|hard|full|real|complete) (?:workout|session|run|night|meal)s\b"
        r"|\b(?:complete|finish|get|hit|make) all (?:of )?(?:my |the )?(?:rep|set)s\b"
        r"|\b(?:exactly|precisely|about|around|roughly|approximately)"
        r" \d(?!\d* (?:time|day|week|month))"
    ),
    # No rule takes the kinds below. Each is a filler in a position where it changes the question.
    "exclusion": re.compile(
        r"\bevery \w+ but (?:on )?\w+days?\b"
        r"| but (?!(?:what|how|when|which|why|i|is|it|not?|still|in|by|as|only|just)\b)"
        r"(?:\w+ ){0,2}\w+$"
    ),
    "interval": re.compile(r"\bbetween\b(?!.*(?: and | & | to |-))"),
    "location": re.compile(r"^where (?:was|were) (?:i|.*\b(?:run|walk|ride|workout|session)s?)\b"),
    "accompaniment": re.compile(r"^what (?:do|did) i (?:\w+ly )?(?:eat|have|drink) with\b"),
    "period_end": re.compile(r"\bend of (?:each|every) (?:week|month)\b"),
    "appearance": re.compile(r"\b(?:am i|i look|how) (?:too |so |getting )?fat\b"),
    "unsupported": re.compile(
        r"\b(?:do|did|can|does|should) (?:you|a man|a dude) "
        r"(?:eat|sleep|train|lift|weigh|bench|squat|deadlift)\b|\bat home\b"
    ),
}


def read_grammar_terms(text: str) -> list[Term]:
    return [Term(kind) for kind, pattern in PATTERNS_BY_KIND.items() if pattern.search(text)]


def is_general_knowledge(text: str, terms: list[Term]) -> bool:
    """Return true for "what are macros?", in which nothing refers to the user or their logbook."""
    kinds = {term.kind for term in terms}
    names_only_subject = kinds <= {*SUBJECT_KINDS, *MEASURE_KINDS, "what", "generic_word"}
    return names_only_subject and IMPERSONAL_QUESTION.match(text) is not None


def asks_for_clock_time(question: Question) -> bool:
    """Return true if "when" cannot mean a date: "when did I eat today?", "when do I eat lunch?"."""
    if not question.has("when") or question.has("future", "first"):
        return False
    is_about_sleep = question.get_values("metric") == ["sleep_hours"]
    is_daily_event = is_about_sleep or question.has("meal_time", "body_weight")
    is_ranking = question.has("highest", "lowest", "best", "worst", "longest", "comparative")
    has_one_day = any(item.start == item.end for item in question.get_values("period"))
    return has_one_day or (question.has("habitual") and is_daily_event and not is_ranking)
