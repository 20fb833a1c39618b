from datetime import date

import pytest

from chalkline.coach.answers.periods import get_range_label
from chalkline.core.date_range import DateRange

TODAY = date(2027, 1, 8)


@pytest.mark.parametrize(
    ("day_count", "expected"),
    [
        (1, "Today"),
        (90, "90 days"),
        (92, "3 months"),
        (105, "Since 26 Sep"),
        (183, "6 months"),
        (366, "1 year"),
        (548, "18 months"),
        (560, "Since Jun 2025"),
        (730, "2 years"),
    ],
)
def test_range_ending_today_is_labeled_in_its_natural_unit(day_count, expected):
    assert get_range_label(DateRange.from_end(TODAY, day_count), TODAY) == expected
