"""The rule that sets the next load, reps or duration of an exercise."""
