from django.db import models

from chalkline.accounts.models import User


class Usage(models.Model):
    """What a user consumed of one day's quotas."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    day = models.DateField()
    # Fixed at creation, so that a time zone change grants no extra quota.
    resets_at = models.DateTimeField()
    flash_messages = models.PositiveIntegerField(default=0)
    upload_bytes = models.PositiveBigIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "day"], name="usage_user_day_unique")
        ]
