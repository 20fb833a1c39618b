"""A sentence as a bag of terms, with a record of which terms a rule has used."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from chalkline.parsing.context import ParseContext

SUBJECT_KINDS = ("metric", "exercise", "muscle", "food", "body_weight")
MEASURE_KINDS = ("weight", "workout", "lift", "volume", "sets", "eat", "distance")
# These terms help to choose a rule, but ignoring one cannot change the figure that is asked for.
OPTIONAL_KINDS = frozenset(
    {"what", "when", "how_much", "how_many", "status", "conjunction", "current", "recent"}
    | {"so_far", "log", "day", "grams", "ongoing", "elapsed", "met", "history", "past"}
    | {"limit", "absolute", "night", "which_day", "size", "trend", "pace", "budget", "top_set"}
    | {"intent", "both", "habitual", "estimate", "load", "session_type", "prospective", "only"}
)
ADVICE_KINDS = ("should", "next", "prospective", "remaining", "budget", "alternative", "plateau")
DISPLAY_KINDS = ("chart", "dashboard")
# A term of one of these kinds changes the question, and has to be taken, unless one of the listed
# kinds accounts for it: "only" is emphasis in "only 5 hours", but not in "did I only bench?".
ABSORBING_KINDS_BY_KIND = {
    "generic_word": (
        *(*SUBJECT_KINDS, *MEASURE_KINDS, *ADVICE_KINDS, *DISPLAY_KINDS),
        *("muscles", "exercises", "strength", "cardio", "meal", "meal_time", "habits", "rpe"),
        *("record", "records", "goal", "expenditure", "deficit", "streak", "consistency", "pace"),
    ),
    "permission": (*ADVICE_KINDS, *DISPLAY_KINDS, "quantity", "rep_count", "goal"),
    "add": (*ADVICE_KINDS, "quantity", "metric", "log", "how_many"),
    "set": (*ADVICE_KINDS, *DISPLAY_KINDS, "exercise", "record", "records", "lift", "latest"),
    "exclusivity": (*ADVICE_KINDS, "quantity", "selected_days"),
    "manner": (*ADVICE_KINDS, "quantity", "rep_count", "condition", "pattern"),
    "benefit": (*ADVICE_KINDS, "pattern"),
}


class Term(NamedTuple):
    kind: str
    value: Any = None


class Question:
    """A rule `take`s each term that its command expresses. Its result counts only if none is left,
    which is what stops the coach from answering a different question."""

    def __init__(self, terms: Sequence[Term], context: ParseContext) -> None:
        self.context = context
        self._terms = list(dict.fromkeys(terms))
        self._kinds = {term.kind for term in terms}
        self._taken_kinds: set[str] = set()

    @property
    def is_consumed(self) -> bool:
        unused_kinds = self._kinds - self._taken_kinds - OPTIONAL_KINDS
        return all(self.has(*ABSORBING_KINDS_BY_KIND.get(kind, ())) for kind in unused_kinds)

    def has(self, *kinds: str) -> bool:
        return not self._kinds.isdisjoint(kinds)

    def get_values(self, kind: str) -> list[Any]:
        return [term.value for term in self._terms if term.kind == kind]

    def take(self, *kinds: str) -> bool:
        """Mark `kinds` as used, and return whether any is present."""
        self._taken_kinds.update(kinds)
        return self.has(*kinds)

    def take_if(self, condition: bool, *kinds: str) -> bool:
        return condition and self.take(*kinds)

    def take_values(self, kind: str) -> list[Any]:
        self.take(kind)
        return self.get_values(kind)

    def take_value(self, kind: str) -> Any:
        """Return the only value of `kind`, or None. Several values stay unused."""
        return self.take_values(kind)[0] if len(self.get_values(kind)) == 1 else None

    def take_first(self, results_by_kind: dict[str, Any]) -> Any:
        """Take the first kind in `results_by_kind` that is present, with those that mean the
        same, and return its result."""
        result = next((item for kind, item in results_by_kind.items() if self.has(kind)), None)
        self.take(*(kind for kind, item in results_by_kind.items() if item == result))
        return result
