"""The parsers of body weight, sleep, habits and custom metrics."""
