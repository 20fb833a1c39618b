"""Days of the week: "on Friday", "Sundays", "Mon, Wed, Fri", "mon-fri", "except weekends"."""

import re

from chalkline.core.date_range import DAYS_PER_WEEK
from chalkline.parsing.reminders.draft import EVERY, Draft
from chalkline.parsing.temporal.calendar import ONE_DAY
from chalkline.parsing.temporal.dates import WEEKDAYS

WEEKDAY = "|".join((*WEEKDAYS, "tues", "weds", "thurs?", *(name[:3] for name in WEEKDAYS)))

WORKDAYS = (0, 1, 2, 3, 4)
GROUPS = {
    r"week ?days?|weeknights?|work ?days?|m-f": WORKDAYS,
    r"weekends?": (5, 6),
    r"mwf|m/w/f": (0, 2, 4),
}
RANGE = rf"({WEEKDAY})s?(?:(?: ?- ?| (?:to|through|thru) )({WEEKDAY})s?\b)?"
ITEM = rf"(?:{'|'.join(GROUPS)}|{RANGE})"
LIST = rf"(?P<list>{ITEM}(?:(?: ?[,/&+] ?(?:and )?| and (?:on )?| ){ITEM})*)"
# Alone, "sun" and "sat" are days only where a schedule is expected.
AMBIGUOUS_DAY = r"(?<=\w )(?:sun|sat)\b(?! ?[,/&-]| and)"


def get_weekday_index(name: str) -> int:
    return [weekday[:3] for weekday in WEEKDAYS].index(name[:3])


def read_weekdays(draft: Draft) -> None:
    exception = draft.take(rf"(?:except|but not|but|not|apart from|excluding) (?:on |for )?{LIST}")
    prefix = rf"(?:(?:only )?(?:on|for|at) (?:the )?|{EVERY} |(?:this coming|this|next) )"
    match = draft.take(rf"{prefix}{LIST}") or draft.take(rf"(?!{AMBIGUOUS_DAY}){LIST}")
    if not (match or exception):
        return
    weekdays = parse_list(match["list"]) if match else set(range(DAYS_PER_WEEK))
    draft.fields["weekdays"] = sorted(weekdays - parse_list(exception[0] if exception else ""))
    phrase = match[0] if match else ""
    is_plural = len(weekdays) > 1 or phrase.endswith("days") or re.match(EVERY, phrase)
    if draft.is_recurring or (is_plural and not phrase.startswith(("this", "next"))):
        if draft.fields.get("frequency") == "monthly":
            draft.fields.update(week_of_month=1, weekdays=draft.fields["weekdays"][:1])
        else:
            draft.fields["frequency"] = "weekly"
    elif phrase.startswith("next"):
        draft.fields.setdefault("start_date", draft.now.date() + ONE_DAY)


def parse_list(text: str) -> set[int]:
    weekdays = {day for pattern, days in GROUPS.items() if re.search(pattern, text) for day in days}
    for first, last in re.findall(rf"\b{RANGE}", text):
        start, end = get_weekday_index(first), get_weekday_index(last or first)
        length = (end - start) % DAYS_PER_WEEK + 1
        weekdays |= {(start + offset) % DAYS_PER_WEEK for offset in range(length)}
    return weekdays
