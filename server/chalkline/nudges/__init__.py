"""What the coach says unprompted: nudges, and the text of adaptive reminders."""
