from celery import shared_task

from chalkline.accounts.login_codes import delete_expired_login_codes
from chalkline.accounts.sessions import delete_expired_sessions


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_login_codes()
    delete_expired_sessions()
