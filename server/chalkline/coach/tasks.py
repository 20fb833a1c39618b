"""The model client adds 45 MB to a process, so only the tasks that need it import it."""

from celery import shared_task

from chalkline.coach.selectors import filter_unclaimed_replies

# Below `services.pending_replies.LEASE_DURATION`, so that a task ends before it is repeated.
REPLY_TIME_LIMIT_SEC = 150


@shared_task(soft_time_limit=REPLY_TIME_LIMIT_SEC)
def generate_pending_reply(reply_id: int) -> None:
    from chalkline.coach.services.pending_replies import complete_pending_reply

    complete_pending_reply(reply_id)


@shared_task
def enqueue_pending_replies() -> None:
    """Pick up the replies whose task was lost, with Redis down or a worker killed."""
    for reply_id in filter_unclaimed_replies().values_list("id", flat=True):
        generate_pending_reply.delay(reply_id)


@shared_task(soft_time_limit=REPLY_TIME_LIMIT_SEC)
def generate_reply_speech(reply_id: int) -> None:
    from chalkline.coach.services.speech import store_reply_speech

    store_reply_speech(reply_id)
