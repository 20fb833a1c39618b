from chalkline.core.errors import ApiError
from chalkline.logbook.models import MAX_CUSTOM_METRIC_COUNT, MAX_ENTRY_COUNT


class InvalidEntryError(ApiError):
    code = "invalid_entry"


class CustomMetricLimitError(ApiError):
    code = "metric_limit_reached"
    message = f"You can track up to {MAX_CUSTOM_METRIC_COUNT} metrics of your own."


class LogbookFullError(ApiError):
    code = "entry_limit_reached"
    message = f"Your logbook holds up to {MAX_ENTRY_COUNT:,} entries, and these won’t fit."
