"""The subset of RFC 5545's RRULE and DTSTART syntax that the API accepts.

dateutil's parser also accepts rules that never match, whose expansion runs to the year 9999.
"""

import re
from datetime import datetime
from zoneinfo import ZoneInfo

from dateutil.parser import isoparse

from chalkline.accounts.serializers import get_timezone_names
from chalkline.reminders.errors import InvalidRuleError, TooFrequentError

WEEKDAY_CODES = ("MO", "TU", "WE", "TH", "FR", "SA", "SU")

WEEKDAY = f"(?:{'|'.join(WEEKDAY_CODES)})"
POSITION = r"(?:-1|\+?[1-4])"
HOUR = r"(?:[01]?\d|2[0-3])"
MONTH = r"(?:0?[1-9]|1[0-2])"
MONTH_DAY = r"(?:-1|0?[1-9]|[12]\d|3[01])"
TIME = r"(?:T\d{6}Z?)"
VALUE_PATTERNS = {
    "FREQ": "HOURLY|DAILY|WEEKLY|MONTHLY|YEARLY",
    "INTERVAL": r"[1-9]\d?",
    "BYDAY": f"{WEEKDAY}(?:,{WEEKDAY})*|{POSITION}{WEEKDAY}",
    "BYMONTH": f"{MONTH}(?:,{MONTH})*",
    "BYMONTHDAY": f"{MONTH_DAY}(?:,{MONTH_DAY})*",
    "BYSETPOS": POSITION,
    "BYHOUR": f"{HOUR}(?:,{HOUR})*",
    "BYMINUTE": r"[0-5]?\d",
    "BYSECOND": "00?",
    "COUNT": r"[1-9]\d{0,2}",
    "UNTIL": rf"2\d{{7}}{TIME}?",
    "WKST": WEEKDAY,
}
START_LINE = re.compile(
    rf'DTSTART(?:;VALUE=DATE(?:-TIME)?|;TZID="?(?P<zone>[\w/+-]+)"?)*:(?P<value>20\d{{6}}{TIME}?)',
    re.ASCII | re.IGNORECASE,
)


def separate_start(text: str, profile_zone: ZoneInfo) -> tuple[str | None, datetime | None]:
    """Return the bare rule in `text` and the time of its DTSTART line. Either can be absent."""
    rule = START_LINE.sub("", text, count=1).strip().upper().removeprefix("RRULE:").rstrip(";")
    match = START_LINE.search(text)
    if match is None:
        return rule or None, None
    if match["zone"] and match["zone"] not in get_timezone_names():
        raise InvalidRuleError
    zone = ZoneInfo(match["zone"]) if match["zone"] else profile_zone
    start = parse_timestamp(match["value"].upper())
    # The BY parts would name days and hours of `zone`, but a schedule runs in `profile_zone`.
    if "BY" in rule and zone.utcoffset(start) != profile_zone.utcoffset(start):
        raise InvalidRuleError("Give that schedule in your own time zone.")
    return rule or None, start.replace(tzinfo=start.tzinfo or zone)


def split_rule(rule: str) -> dict[str, str]:
    if re.search(r"MINUTELY|SECONDLY|BY(?:MINUTE|SECOND)=\d+,", rule):
        raise TooFrequentError
    parts: dict[str, str] = {}
    for part in rule.split(";"):
        name, _, value = part.partition("=")
        pattern = VALUE_PATTERNS.get(name)
        if name in parts or not pattern or not re.fullmatch(pattern, value, re.ASCII):
            raise InvalidRuleError
        parts[name] = value
    if "FREQ" not in parts:
        raise InvalidRuleError
    return fold_set_position(parts) if "BYSETPOS" in parts else parts


def fold_set_position(parts: dict[str, str]) -> dict[str, str]:
    """Rewrite `BYDAY=MO;BYSETPOS=2` as `BYDAY=2MO`, which it equals when the set is one month."""
    spans_months = parts["FREQ"] == "YEARLY" and "," in parts.get("BYMONTH", "")
    if spans_months or parts.get("BYDAY") not in WEEKDAY_CODES:
        raise InvalidRuleError
    return parts | {"BYDAY": parts["BYSETPOS"] + parts["BYDAY"]}


def parse_timestamp(text: str) -> datetime:
    try:
        return isoparse(text)
    except ValueError:
        raise InvalidRuleError from None
