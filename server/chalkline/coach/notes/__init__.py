"""What the logging handlers are made of: drafts, their review, and the reply's sentences."""
