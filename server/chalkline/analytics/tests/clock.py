from datetime import UTC, datetime

import pytest

FRIDAY_AFTERNOON = datetime(2027, 1, 8, 15, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(FRIDAY_AFTERNOON)
