"""New reminders from chat. A past or impossible time gets a question, and saves nothing."""

from django.utils import timezone

from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.coach.answers.wording import get_noun
from chalkline.coach.cards.reminders import build_reminder_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import emphasize_text, format_list
from chalkline.coach.reminders.schedules import build_schedules, get_default_time
from chalkline.coach.reminders.wording import describe_schedule, format_time
from chalkline.coach.reply import FollowUp, Reply
from chalkline.parsing.commands.reminders import CreateReminder, ScheduleValues
from chalkline.parsing.reminders.capitalization import restore_capitalization
from chalkline.reminders.errors import PastScheduleError, TooFrequentError
from chalkline.reminders.models import Reminder
from chalkline.reminders.recurrence_rules import format_rule
from chalkline.reminders.schedule import Schedule
from chalkline.reminders.services import create_reminder, update_reminder

QUESTIONS = {
    "invalid_date": "I can’t find that date in the calendar. Which day do you mean?",
    "invalid_time": "That isn’t a time of day. What time do you mean?",
    "too_frequent": f"{TooFrequentError.message} How often should I remind you?",
    "past": f"{PastScheduleError.message} When should I remind you?",
}
SUGGESTED_ANSWERS = {"too_frequent": ["Every hour"], "past": ["Tomorrow", "In an hour"]}


def handle_create_reminder(command: CreateReminder, context: CommandContext) -> Reply:
    text = restore_capitalization(command.text, context.message_text)
    command = command.model_copy(update={"text": text})
    values, remarks = command.schedule, []
    if not (values.times or values.delay_min):
        default_time = get_default_time(f"{command.text} {command.condition_metric_key}")
        values = values.model_copy(update={"times": [default_time]})
        remarks.append(f"You didn’t give a time, so I picked {format_time(default_time)}.")
    schedules = build_schedules(values, context.written_at)
    if question := build_schedule_question(values, schedules):
        return question
    reminders = [save_reminder(command, schedule, context) for schedule in schedules]
    reply = build_schedule_reply(reminders, context)
    reply.sentences += [*remarks, *describe_adaptation(command, context)]
    if not (values.frequency or values.start_date or values.weekdays or values.delay_min):
        reply.follow_ups.append(FollowUp("Repeat every day", "Make it every day"))
    return reply


def build_schedule_question(values: ScheduleValues, schedules: list[Schedule]) -> Reply | None:
    is_past = any(schedule.find_next(timezone.now()) is None for schedule in schedules)
    problem = values.problem or ("past" if is_past else None)
    if problem is None:
        return None
    follow_ups = [FollowUp(answer, answer) for answer in SUGGESTED_ANSWERS.get(problem, [])]
    return Reply([QUESTIONS[problem]], follow_ups=follow_ups)


def save_reminder(command: CreateReminder, schedule: Schedule, context: CommandContext) -> Reminder:
    """Repeating a request updates its reminder, so that it never fires twice."""
    rule = format_rule(schedule)
    fields = command.model_dump(include={"text", "adaptive", "condition_metric_key"})
    fields |= {"rrule": rule, "starts_at": schedule.start, "active": True}
    duplicates = context.user.reminders.filter(text__iexact=command.text, rrule=rule)
    if duplicate := (duplicates if rule else duplicates.filter(starts_at=schedule.start)).first():
        return update_reminder(reminder=duplicate, **fields)
    return create_reminder(user=context.user, **fields)


def build_schedule_reply(reminders: list[Reminder], context: CommandContext) -> Reply:
    schedules = [describe_schedule(reminder.schedule, context.today) for reminder in reminders]
    sentence = f"I’ll remind you {format_list(list(map(emphasize_text, schedules)))}."
    return Reply([sentence], build_reminder_cards(context.user, reminders))


def describe_adaptation(command: CreateReminder, context: CommandContext) -> list[str]:
    if command.has_unknown_condition:
        return ["I can’t check that condition from your logbook, so it will come every time."]
    if command.condition_metric_key:
        noun = get_noun(resolve_metric(context.user, command.condition_metric_key))
        return [f"I’ll skip it unless you’re behind on {noun}."]
    return ["It will adapt to your last 7 days and your goals."] if command.adaptive else []
