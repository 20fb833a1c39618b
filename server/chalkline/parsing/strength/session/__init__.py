"""Rules that read the exercises of one note together."""
