"""Normalization of the names that identify exercises, habits and metrics."""


def normalize_name(name: str) -> str:
    """Return `name` in lower case with single spaces: "bench press"."""
    return " ".join(name.lower().split())


def normalize_key(name: str) -> str:
    """Return the habit or metric key for `name`: "cold_shower"."""
    return "_".join(name.lower().split())


def format_key(key: str) -> str:
    """Return the default label for a habit or metric `key`: "Cold shower"."""
    return key.replace("_", " ").capitalize()
