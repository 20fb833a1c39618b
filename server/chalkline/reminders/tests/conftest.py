from chalkline.analytics.tests.clock import fixed_clock

__all__ = ["fixed_clock"]
