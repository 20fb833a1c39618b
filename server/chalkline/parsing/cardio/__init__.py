"""Cardio: distances, times and paces."""
