from pydantic import ValidationError

from chalkline.parsing.commands.reminders import ScheduleValues
from chalkline.parsing.reminders.draft import Draft
from chalkline.parsing.reminders.future_dates import read_dates, read_delay, read_length
from chalkline.parsing.reminders.repetition import read_repetition
from chalkline.parsing.reminders.times import read_times
from chalkline.parsing.reminders.weekdays import read_weekdays

# Longer notations come first: "the first Monday", then "Monday 3 May", then "Monday".
STAGES = (read_repetition, read_dates, read_weekdays, read_length, read_times, read_delay)


def take_schedule(draft: Draft) -> ScheduleValues:
    for read_stage in STAGES:
        read_stage(draft)
    try:
        return ScheduleValues(**draft.fields)
    except ValidationError:
        return ScheduleValues(problem="invalid_date")
