"""Listing, moving, pausing, resuming and cancelling reminders from chat."""

from chalkline.coach.cards.reminders import build_reminder_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.errors import ReminderMatchError
from chalkline.coach.formatting import format_count, format_list, quote_text
from chalkline.coach.handlers.reminder_creation import (
    build_schedule_question,
    build_schedule_reply,
    handle_create_reminder,
    save_reminder,
)
from chalkline.coach.parse_context import list_previous_texts
from chalkline.coach.reminders.matching import find_reminders
from chalkline.coach.reminders.schedules import (
    build_schedules,
    convert_to_values,
    has_new_days,
    merge_values,
)
from chalkline.coach.reminders.wording import describe_schedule
from chalkline.coach.reply import Reply
from chalkline.parsing.commands.reminders import (
    ChangeReminderStatus,
    CreateReminder,
    ListReminders,
    MoveReminder,
    ScheduleValues,
)
from chalkline.parsing.reminders.capitalization import restore_capitalization
from chalkline.reminders.models import Reminder
from chalkline.reminders.recurrence_rules import format_rule
from chalkline.reminders.services import delete_reminder, update_reminder

MAX_LISTED_COUNT = 5
PAST_TENSES = {"pause": "paused", "resume": "resumed", "cancel": "cancelled"}


def handle_list_reminders(command: ListReminders, context: CommandContext) -> Reply:
    rows = context.user.reminders.exclude(next_fire_at=None).order_by("-active", "next_fire_at")
    if not (reminders := list(rows)):
        raise ReminderMatchError
    sentences = [f"You have {format_count(len(reminders), 'reminder')}."]
    if reminders[0].active:
        sentences.append(f"The next is {describe_reminder(reminders[0], context)}.")
    return Reply(sentences, build_reminder_cards(context.user, reminders[:MAX_LISTED_COUNT]))


def handle_change_reminder_status(command: ChangeReminderStatus, context: CommandContext) -> Reply:
    reminders = select_reminders(command.subject, context, allows_many=command.applies_to_all)
    is_single = len(reminders) == 1
    name = quote_text(reminders[0].text) if is_single else f"{len(reminders)} reminders"
    sentences = [f"I’ve {PAST_TENSES[command.action]} {name}."]
    if command.action == "cancel":
        for reminder in reminders:
            delete_reminder(reminder=reminder)
        return Reply(sentences)
    for reminder in reminders:
        update_reminder(reminder=reminder, active=command.action == "resume")
    return Reply(sentences, build_reminder_cards(context.user, reminders[:MAX_LISTED_COUNT]))


def handle_move_reminder(command: MoveReminder, context: CommandContext) -> Reply:
    request = command.previous_request
    if request is None:
        [reminder] = select_reminders(command.subject, context, allows_many=False)
        return move_reminder(reminder, command, context)
    latest = context.user.reminders.order_by("updated_at").last()
    if latest and latest.text.lower() == request.text.lower():
        return move_reminder(latest, command, context)
    values = merge_values(request.schedule, command.schedule)
    text = restore_capitalization(request.text, " ".join(list_previous_texts(context)))
    request = request.model_copy(update={"text": text, "schedule": values})
    return handle_create_reminder(request, context)


def move_reminder(reminder: Reminder, command: MoveReminder, context: CommandContext) -> Reply:
    if command.schedule == ScheduleValues() and not command.shift_min:
        question = f"When should {quote_text(reminder.text)} be?"
        return Reply([question], build_reminder_cards(context.user, [reminder]))
    current = convert_to_values(reminder.schedule, command.shift_min, context.written_at)
    values = merge_values(current, command.schedule)
    previous = None if has_new_days(command.schedule) else reminder.schedule
    first, *others = schedules = build_schedules(values, context.written_at, previous)
    if question_reply := build_schedule_question(values, schedules):
        return question_reply
    update_reminder(reminder=reminder, rrule=format_rule(first), starts_at=first.start, active=True)
    copy = CreateReminder(
        text=reminder.text,
        schedule=values,
        adaptive=reminder.adaptive,
        condition_metric_key=reminder.condition_metric_key,
    )
    copies = [save_reminder(copy, schedule, context) for schedule in others]
    return build_schedule_reply([reminder, *copies], context)


def select_reminders(subject: str, context: CommandContext, *, allows_many: bool) -> list[Reminder]:
    """Prefer reminders that have not ended. With no `subject`, a single one means the latest."""
    matches = find_reminders(subject, context)
    if not matches:
        raise ReminderMatchError(subject and f"I can’t find a reminder for {quote_text(subject)}.")
    if not (subject or allows_many):
        return matches[:1]
    matches = [reminder for reminder in matches if reminder.next_fire_at] or matches
    if len(matches) > 1 and not allows_many:
        options = [describe_reminder(item, context) for item in matches[:MAX_LISTED_COUNT]]
        raise ReminderMatchError(
            f"That could be {format_list(options, 'or')}. Say it again with the one you mean."
        )
    return matches


def describe_reminder(reminder: Reminder, context: CommandContext) -> str:
    return f"{quote_text(reminder.text)} {describe_schedule(reminder.schedule, context.today)}"
