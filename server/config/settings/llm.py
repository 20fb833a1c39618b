"""The operator's Chat Completions endpoints."""
