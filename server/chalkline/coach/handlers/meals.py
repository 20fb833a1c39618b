from dataclasses import replace

from chalkline.coach.context import CommandContext
from chalkline.coach.meals.assembly import build_meal, build_meal_name, resolve_items
from chalkline.coach.meals.corrections import correct_items
from chalkline.coach.meals.history import get_repeated_meal
from chalkline.coach.meals.times import infer_meal_time
from chalkline.coach.notes.drafts import build_entry
from chalkline.coach.notes.last_entry import get_last_entry
from chalkline.coach.notes.saving import save_revision
from chalkline.coach.reply import Reply
from chalkline.core.bounds import MAX_ITEMS_PER_MEAL
from chalkline.logbook.errors import InvalidEntryError
from chalkline.logbook.payloads import EntryData, MealData
from chalkline.parsing.commands.meals import CorrectMeal, LogMeal, RepeatMeal


def build_meal_entry(
    command: LogMeal | RepeatMeal, context: CommandContext, meal: MealData
) -> EntryData:
    entry = build_entry(command, context, "meal")
    occurred_at = infer_meal_time(command.meal_type, entry.occurred_at, context.written_at)
    return replace(entry, meal=meal, occurred_at=occurred_at)


def build_meal_draft(command: LogMeal, context: CommandContext) -> EntryData:
    # Checked before resolution, where each unknown food costs a query.
    if len(command.items) > MAX_ITEMS_PER_MEAL:
        raise InvalidEntryError(f"A meal can have up to {MAX_ITEMS_PER_MEAL} items.")
    items = resolve_items(context.user, command.items)
    name = build_meal_name(items) or (command.meal_type or "meal").capitalize()
    meal = build_meal(name, items, command.stated)
    is_estimated = meal.estimated or context.source == "photo"
    return build_meal_entry(command, context, replace(meal, estimated=is_estimated))


def build_repeated_meal_draft(command: RepeatMeal, context: CommandContext) -> EntryData:
    meal = get_repeated_meal(command, context)
    # An old correction must not overwrite a newer one of the same food.
    items = [replace(item, corrected=False) for item in meal.items]
    return build_meal_entry(command, context, replace(meal, items=items))


def handle_correct_meal(command: CorrectMeal, context: CommandContext) -> Reply:
    entry = get_last_entry(context, kind="meal")
    assert entry.meal is not None
    items = correct_items(context.user, entry.meal.items, command)
    if not items and not command.stated:
        return save_revision(replace(entry, deleted=True), entry, context)
    meal = build_meal(build_meal_name(items) or entry.meal.name, items, command.stated)
    return save_revision(replace(entry, meal=meal), entry, context)
