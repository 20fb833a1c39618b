from typing import Any

from django.db import transaction

from chalkline.accounts.models import Profile, User
from chalkline.accounts.services import save_profile
from chalkline.events.publishing import publish_event
from chalkline.reminders.services import move_reminders_to_profile_zone


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> Profile:
    """Save `changes` to the profile, and update what other apps derive from it."""
    previous_zone = user.profile.zone
    profile = save_profile(user=user, changes=changes)
    if profile.timezone != previous_zone.key:
        move_reminders_to_profile_zone(user=user, previous_zone=previous_zone)
    publish_event(user.id, "profile")
    return profile
