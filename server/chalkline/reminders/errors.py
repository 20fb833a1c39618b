from chalkline.core.errors import ApiError

MAX_REMINDER_COUNT = 50


class InvalidRuleError(ApiError):
    code = "invalid_schedule"
    message = "That isn’t a schedule Chalkline can follow."


class TooFrequentError(ApiError):
    code = "schedule_too_frequent"
    message = "A reminder can repeat once an hour at most."


class PastScheduleError(ApiError):
    code = "schedule_in_past"
    message = "That time has already passed."


class ReminderLimitError(ApiError):
    code = "reminder_limit_reached"
    message = f"You have {MAX_REMINDER_COUNT} reminders already. Delete one to add another."
