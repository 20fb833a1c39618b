"""Answers "when do I usually go to bed?" and "what time did I wake up?"."""

from collections.abc import Iterable
from datetime import datetime
from statistics import median

from chalkline.analytics.history import list_latest_entries
from chalkline.coach.answers.entry_rows import MAX_ROW_COUNT, build_entry_cards
from chalkline.coach.answers.periods import build_recent_period, describe_period, resolve_period
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import emphasize_text
from chalkline.coach.reply import FollowUp, Reply
from chalkline.core.units import MINUTES_PER_DAY
from chalkline.logbook.models import Measurement
from chalkline.logbook.selectors import build_date_filter
from chalkline.parsing.commands.questions import QuerySleepTimes

DEFAULT_DAY_COUNT = 30
MAX_NAP_HOURS = 3


def handle_query_sleep_times(command: QuerySleepTimes, context: CommandContext) -> Reply:
    period = command.period or build_recent_period(DEFAULT_DAY_COUNT, context.today)
    date_range = resolve_period(period, context)
    label = describe_period(date_range, context.today)
    nights = Measurement.objects.filter_live(context.user).filter(
        build_date_filter(date_range),
        metric_key="sleep_hours",
        value__gt=MAX_NAP_HOURS,
        started_at__isnull=False,
        ended_at__isnull=False,
    )
    spans = list(nights.values_list("started_at", "ended_at"))
    if not spans:
        return Reply([f"You have no bedtime logged {label}. Try “slept 11pm to 7am”."])

    bedtime, wake_time = (
        emphasize_text(format_median_time(moments, context)) for moments in zip(*spans, strict=True)
    )
    sentence = f"You went to bed at {bedtime} and woke at {wake_time} {label}."
    if len(spans) > 1:
        sentence = (
            f"You usually went to bed around {bedtime} and woke around {wake_time} {label}, "
            f"over {len(spans)} logged nights."
        )
    cards = build_entry_cards(list_latest_entries(context.user, nights, MAX_ROW_COUNT), context)
    return Reply([sentence], cards, follow_ups=[FollowUp("Chart my sleep", "Chart my sleep")])


def format_median_time(moments: Iterable[datetime], context: CommandContext) -> str:
    times = [moment.astimezone(context.user.profile.zone) for moment in moments]
    minutes = [time.hour * 60 + time.minute for time in times]
    # Offsets from 12 hours before the first time keep 23:50 and 00:10 adjacent.
    origin = minutes[0] - MINUTES_PER_DAY // 2
    offset = median((value - origin) % MINUTES_PER_DAY for value in minutes)
    hour, minute = divmod(round(origin + offset) % MINUTES_PER_DAY, 60)
    return f"{hour:02}:{minute:02}"
