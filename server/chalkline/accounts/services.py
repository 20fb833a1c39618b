from typing import Any

from django.db import transaction
from django.utils import timezone

from chalkline.accounts.errors import AccountClosedError
from chalkline.accounts.models import Profile, User
from chalkline.accounts.sessions import TokenPair, start_session
from chalkline.core.locks import acquire_transaction_lock


@transaction.atomic
def sign_in(*, verified_email: str) -> TokenPair:
    """Start a session for the account of `verified_email`, creating the account if needed."""
    email = verified_email.lower()
    acquire_transaction_lock(f"account:{email}")
    user = User.objects.filter(email=email).first() or User.objects.create_user(email)
    if not user.is_active:
        raise AccountClosedError
    return start_session(user)


def save_profile(*, user: User, changes: dict[str, Any]) -> Profile:
    """Write the `ProfileSerializer` fields in `changes`, and mark onboarding as complete."""
    profile = user.profile
    values = {**changes, "is_onboarded": True}
    if "llm_consent" in values:
        consent_at = profile.llm_consent_at or timezone.now()
        values["llm_consent_at"] = consent_at if values.pop("llm_consent") else None
    for name, value in values.items():
        setattr(profile, name, value)
    profile.save(update_fields=values)
    return profile
