"""Answers "how many calories in a banana?" from the food table."""

from collections.abc import Sequence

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
from chalkline.coach.notes.last_entry import get_last_entry
from chalkline.coach.reply import Reply, merge_replies
from chalkline.logbook.payloads import MealItemData
from chalkline.parsing.commands.meals import LookUpFood


def handle_look_up_food(command: LookUpFood, context: CommandContext) -> Reply:
    if not command.items:
        meal = get_last_entry(context, kind="meal").meal
        assert meal is not None
        return describe_items(meal.items)
    items = resolve_items(context.user, command.items)
    if unknown_names := [quote_text(item.phrase) for item in items if item.food_id is None]:
        return Reply([f"I don’t have {format_list(unknown_names, 'or')} in my food table."])
    return merge_replies([describe_items(items), Reply(["I haven’t logged it."])])


def describe_items(items: Sequence[MealItemData]) -> Reply:
    amounts = [
        emphasize_text(format_quantity(total, unit, 0))
        for nutrient, unit in NUTRIENT_UNITS.items()
        if (total := sum_item_field(items, nutrient)) is not None
    ]
    cards = build_evidence_cards([build_item_row(item) for item in items])
    return Reply([f"That’s about {format_list(amounts)}."], cards)


def build_item_row(item: MealItemData) -> EvidenceRow:
    portion = format_quantity(item.grams, "g", 0) if item.grams else ""
    return EvidenceRow("meal", item.name, portion, format_number(item.kcal or 0, 0), "kcal")
