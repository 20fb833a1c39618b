"""Account deletion: the account closes at once, and a job then erases it."""

import logging
from datetime import timedelta
from uuid import UUID

from django.apps import apps
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import FileField, QuerySet
from django.utils import timezone

from chalkline.accounts.models import LoginCode, User
from chalkline.billing.errors import PaymentProviderError
from chalkline.billing.subscriptions import set_renewal
from chalkline.events.publishing import publish_event

# How long erasure waits for a payment provider that fails to cancel a subscription.
CANCELLATION_TIMEOUT = timedelta(days=7)

logger = logging.getLogger(__name__)


@transaction.atomic
def close_account(user: User) -> None:
    """Sign out every device of `user`, refuse new sign-ins, and mark the account for erasure."""
    User.objects.filter(id=user.id).update(is_active=False, deletion_requested_at=timezone.now())
    user.device_sessions.all().delete()
    # A WebSocket checks its session on each event, so any event closes it.
    publish_event(user.id, "profile")


def filter_closed_accounts() -> QuerySet[User]:
    return User.objects.filter(deletion_requested_at__isnull=False)


def erase_account(user_id: UUID) -> None:
    """Delete every file and row of a closed account. After a failure, it can be run again."""
    user = filter_closed_accounts().filter(id=user_id).first()
    if user is None:
        return
    cancel_renewals(user)
    # Files go first, because only the rows record their storage keys.
    delete_files(user)
    LoginCode.objects.filter(email=user.email).delete()
    user.delete()
    body = "Your Chalkline account, logbook, messages and uploads have been erased.\n"
    send_mail("Your Chalkline account is deleted", body, None, [user.email], fail_silently=True)


def cancel_renewals(user: User) -> None:
    cutoff = timezone.now() - CANCELLATION_TIMEOUT
    for subscription in user.subscriptions.filter(is_renewing=True):
        try:
            set_renewal(user=user, subscription_id=subscription.id, is_renewing=False)
        except PaymentProviderError:
            logger.error("Subscription %s was not canceled", subscription.provider_reference)
            if user.deletion_requested_at and user.deletion_requested_at > cutoff:
                raise


def list_file_fields() -> list[FileField]:
    fields = [field for model in apps.get_models() for field in model._meta.get_fields()]
    return [field for field in fields if isinstance(field, FileField)]


def delete_files(user: User) -> None:
    for field in list_file_fields():
        rows = field.model._default_manager.filter(user=user)
        for storage_key in filter(None, rows.values_list(field.name, flat=True)):
            field.storage.delete(storage_key)
