from celery import shared_task

from chalkline.billing.subscriptions import downgrade_lapsed_profiles


@shared_task
def end_lapsed_subscriptions() -> None:
    downgrade_lapsed_profiles()
