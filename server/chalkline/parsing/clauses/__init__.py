"""The split and classify stages: from normalized text to dated clauses, grouped by topic."""
