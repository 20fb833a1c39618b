"""Answers from the logbook. Every figure comes from `analytics`, with its evidence."""
