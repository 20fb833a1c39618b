"""Answers "how many calories in a banana?" from the food table."""

from chalkline.coach.answers.meals import NUTRIENT_UNITS
from chalkline.coach.cards.progress import EvidenceRow, build_evidence_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    emphasize_text,
    format_list,
    format_number,
    format_quantity,
    quote_text,
)
from chalkline.coach.meals.assembly import resolve_items, sum_item_field
from chalkline.coach.reply import Reply
from chalkline.logbook.payloads import MealItemData
from chalkline.parsing.commands.meals import LookUpFood


def handle_look_up_food(command: LookUpFood, context: CommandContext) -> Reply:
    items = resolve_items(context.user, command.items)
    if unknown_names := [quote_text(item.phrase) for item in items if item.food_id is None]:
        return Reply([f"I don’t have {format_list(unknown_names, 'or')} in my food table."])
    amounts = [
        emphasize_text(format_quantity(total, unit, 0))
        for nutrient, unit in NUTRIENT_UNITS.items()
        if (total := sum_item_field(items, nutrient)) is not None
    ]
    sentences = [f"That’s about {format_list(amounts)}.", "I haven’t logged it."]
    return Reply(sentences, build_evidence_cards([build_item_row(item) for item in items]))


def build_item_row(item: MealItemData) -> EvidenceRow:
    portion = format_quantity(item.grams, "g", 0) if item.grams else ""
    return EvidenceRow("meal", item.name, portion, format_number(item.kcal or 0, 0), "kcal")
