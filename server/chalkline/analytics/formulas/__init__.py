"""Pure formulas over daily values. Nothing here reads the database or the clock."""
