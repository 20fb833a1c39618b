"""Why the coach asks about a reading that may be wrong."""

from chalkline.catalog.matching import read_food_name
from chalkline.coach.formatting import quote_text
from chalkline.coach.notes.descriptions import describe_unknown_foods
from chalkline.logbook.payloads import EntryData
from chalkline.parsing.commands.base import DoubtKind, LogCommand
from chalkline.parsing.commands.meals import LogMeal

REASONS: dict[DoubtKind, str] = {
    "unread_text": "I didn’t understand {text}, so this may be wrong.",
    "narrative": "I took this from {text}. Should I log it?",
    "exercise_name": "I’m not sure which exercise {text} means.",
    "unused_number": "I couldn’t match every number to a set, so this may be wrong.",
    "unusual_sets": "These sets look unusual. Did I read the loads and reps correctly?",
    "unusual_session": "That’s unusually far or fast for one session.",
    "conflicting_weights": "Your note has more than one weight for that day.",
    "split_food_name": "I counted {text} as separate foods.",
    "food_choice": "I counted {text} too, though you wrote “or”.",
    "food_amount": "I don’t know what one piece of {text} weighs, so I counted servings.",
}


def describe_doubt(command: LogCommand, draft: EntryData) -> str | None:
    """Return the reason to confirm `draft`, which was built from `command`, if there is one."""
    if isinstance(command, LogMeal) and (reason := describe_food_doubt(command, draft)):
        return reason
    doubt = command.doubt
    return REASONS[doubt.kind].format(text=quote_text(doubt.text)) if doubt else None


def describe_food_doubt(command: LogMeal, draft: EntryData) -> str | None:
    if sentences := describe_unknown_foods([draft]):
        return " ".join(sentences)
    measured_names = {phrase.name for phrase in command.items if phrase.unit}
    for item in draft.meal.items if draft.meal else []:
        # Almost any word is the name of some product.
        is_product = item.estimated and (item.food_id or "").startswith("product-")
        if (
            is_product
            and item.phrase not in measured_names
            and read_food_name(item.phrase).food is None
        ):
            return f"I used a packaged product’s label for {quote_text(item.name)}."
    return None
