"""Each rule turns the terms of a `Question` into commands, or returns none."""
