"""Reminder requests. Each stage removes the phrases that it reads, and the rest is the text."""
