import uuid
from datetime import date, datetime
from typing import Any, ClassVar, Literal
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models, transaction
from django.utils.timezone import localdate, now

from chalkline.core.choices import build_choices
from chalkline.core.units import WeightUnit

GoalType = Literal["build_muscle", "lose_fat", "strength", "health"]
PlanKey = Literal["free", "basic", "premium"]
ThemeName = Literal["system", "light", "dark", "ocean", "forest"]


class UserManager(BaseUserManager["User"]):
    @transaction.atomic
    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        """Create a user with a default profile, so that `user.profile` always exists."""
        user = self.create(email=email.lower(), password=make_password(password), **fields)
        Profile.objects.create(user=user)
        return user

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    deletion_requested_at = models.DateTimeField(null=True, blank=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"


class Profile(models.Model):
    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="profile")
    is_onboarded = models.BooleanField(default=False)
    display_name = models.CharField(max_length=60, blank=True)
    units = models.CharField(choices=build_choices(WeightUnit), default="kg")
    goal_type = models.CharField(choices=build_choices(GoalType), default="health")
    theme = models.CharField(choices=build_choices(ThemeName), default="system")
    plan = models.CharField(choices=build_choices(PlanKey), default="free")
    proactive_enabled = models.BooleanField(default=True)
    timezone = models.CharField(default="UTC")
    llm_consent_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=now)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def llm_consent(self) -> bool:
        return self.llm_consent_at is not None

    def get_local_date(self, moment: datetime | None = None) -> date:
        """Return the date of `moment`, by default now, in the profile's time zone."""
        return localdate(moment, self.zone)


class DeviceSession(models.Model):
    """One sign-in. Tokens carry its ID, so deleting the row revokes them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="device_sessions")
    created_at = models.DateTimeField(default=now)
    refreshed_at = models.DateTimeField(default=now)


class LoginCode(models.Model):
    """An e-mailed one-time code. The rows of the last hour also count towards rate limits."""

    email = models.EmailField(db_index=True)
    code_hash = models.CharField()
    client_network = models.CharField(db_index=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    is_used = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=now)
