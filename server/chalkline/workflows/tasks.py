from uuid import UUID

from celery import shared_task

from chalkline.workflows.account_deletion import erase_account, filter_closed_accounts


@shared_task
def erase_closed_account(user_id: UUID) -> None:
    erase_account(user_id)


@shared_task
def enqueue_pending_erasures() -> None:
    """Pick up the closed accounts whose task was lost or failed."""
    for user_id in filter_closed_accounts().values_list("id", flat=True):
        erase_closed_account.delay(user_id)
