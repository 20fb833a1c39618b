"""Exercise names, and their mentions in text."""
