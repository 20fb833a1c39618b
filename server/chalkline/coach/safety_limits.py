"""The limits of the advice that the coach gives."""

MIN_DAILY_KCAL = 1200
MIN_TARGET_WEIGHT_KG = 40
# A fraction of body weight.
MAX_SAFE_WEEKLY_LOSS = 0.01
