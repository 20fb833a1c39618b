"""Handlers of the commands that refer to the entry logged last."""

from dataclasses import replace

from chalkline.coach.cards.saved import SavedCardSerializer
from chalkline.coach.context import CommandContext
from chalkline.coach.errors import NoRecentEntryError
from chalkline.coach.notes.corrections import change_set, correct_entry
from chalkline.coach.notes.drafts import build_entry
from chalkline.coach.notes.last_entry import get_entry_with_closest_figure, get_last_entry
from chalkline.coach.notes.saving import save_deletion, save_drafts, save_revision
from chalkline.coach.reply import Reply
from chalkline.coach.selectors import filter_finished_replies, get_last_entry_ids
from chalkline.coach.services.cards import undo_card
from chalkline.parsing.commands.base import LogCommand
from chalkline.parsing.commands.follow_ups import CorrectEntry, DeleteEntry, RepeatSet, UndoChange


def handle_repeat_set(command: RepeatSet, context: CommandContext) -> Reply:
    entry = get_last_entry(context, kind="workout", exercise=command.target_exercise)
    new_set = change_set(replace(entry.sets[-1], rpe=None), command)
    # A session that is being written up afterwards keeps its date.
    is_just_logged = entry.updated_at.astimezone(context.written_at.tzinfo).date() >= context.today
    local_date = entry.local_date if is_just_logged else context.today
    draft = build_entry(LogCommand(local_date=local_date), context, "workout")
    return save_drafts(
        [replace(draft, sets=[new_set] * (command.set_count or 1))], context, doubts={}
    )


def handle_correct_entry(command: CorrectEntry, context: CommandContext) -> Reply:
    is_about_sets = command.reps or command.set_count or command.rpe or command.exercise
    value = command.replaced_value or command.value or command.load
    if value and not is_about_sets and not command.target_exercise:
        entry = get_entry_with_closest_figure(context, value)
    else:
        kind = "workout" if is_about_sets else None
        entry = get_last_entry(context, kind=kind, exercise=command.target_exercise)
    return save_revision(correct_entry(entry, command), entry, context)


def handle_delete_entry(command: DeleteEntry, context: CommandContext) -> Reply:
    if not (command.kind or command.target_exercise or command.is_last_set_only):
        return save_deletion(get_last_entry_ids(context.user), context)
    entry = get_last_entry(context, kind=command.kind, exercise=command.target_exercise)
    if command.is_last_set_only and len(entry.sets) > 1:
        return save_revision(replace(entry, sets=entry.sets[:-1]), entry, context)
    return save_deletion([entry.id], context)


def handle_undo_change(command: UndoChange, context: CommandContext) -> Reply:
    message = filter_finished_replies(context.user).exclude(entry_ids=[]).first()
    if message is None:
        raise NoRecentEntryError
    entries = [
        entry
        for index, card in enumerate(message.cards)
        if card["type"] == SavedCardSerializer.card_type and not card["isUndone"]
        for entry in undo_card(
            user=context.user, message_id=message.client_id, card_index=index
        ).entries
    ]
    return Reply(["Undone." if entries else "There’s nothing left to undo."], entries=entries)
