"""Normalization of the names that identify exercises, habits and metrics."""

from inflection import underscore


def normalize_name(name: str) -> str:
    """Return `name` in lower case with single spaces: "bench press"."""
    return " ".join(name.lower().split())


def normalize_key(name: str) -> str:
    """Return the habit or metric key for `name`: "cold_shower"."""
    return "_".join(name.lower().split())


def convert_to_snake_case(name: str) -> str:
    """Return "lose_fat" for "loseFat", "lose-fat" or "Lose fat"."""
    return normalize_key(underscore(name))


def format_key(key: str) -> str:
    """Return the default label for a habit or metric `key`: "Cold shower"."""
    return key.replace("_", " ").capitalize()
