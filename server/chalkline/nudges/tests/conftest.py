from chalkline.analytics.tests.clock import fixed_clock
from chalkline.coach.tests.conftest import llm_server

__all__ = ["fixed_clock", "llm_server"]
