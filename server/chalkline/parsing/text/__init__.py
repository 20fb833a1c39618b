"""Normalization, and the helpers for words and numbers that every parser uses."""
