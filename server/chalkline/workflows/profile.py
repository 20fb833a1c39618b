from typing import Any

from django.db import transaction

from chalkline.accounts.models import Profile, User
from chalkline.accounts.services import save_profile
from chalkline.events.publishing import publish_event


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> Profile:
    """Save `changes` to the profile, and update what other apps derive from it."""
    profile = save_profile(user=user, changes=changes)
    publish_event(user.id, "profile")
    return profile
