"""The metric registry and the series query that every progress figure comes from."""
