"""Sign-in by a one-time code sent by e-mail."""

import logging
import secrets
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from chalkline.accounts.errors import (
    ExpiredLoginCodeError,
    IncorrectLoginCodeError,
    MailUnavailableError,
    TooManyLoginCodesError,
)
from chalkline.accounts.models import LoginCode
from chalkline.core.connections import release_database_connection
from chalkline.core.locks import acquire_transaction_lock
from chalkline.core.rate_limits import get_client_network

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)

logger = logging.getLogger(__name__)


def send_login_code(*, email: str, ip_address: str) -> None:
    """Mail a new code, which replaces earlier ones, whether or not `email` has an account."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    login_code = reserve_login_code(email, get_client_network(ip_address))
    body = (
        f"Enter {code} in Chalkline to sign in. It works once, for {CODE_LIFETIME_MINUTES} minutes."
        "\n\nIf you didn’t ask for it, you can ignore this e-mail.\n"
    )
    release_database_connection()
    try:
        send_mail(f"{code} is your Chalkline code", body, None, [email])
    except (OSError, ValueError) as error:
        # ValueError is an address that cannot be encoded. Either text can hold the address.
        logger.error("Sending a login code failed with %s", type(error).__name__)
        login_code.delete()
        raise MailUnavailableError from error
    # An unsent code escapes the rate limits, so it must not be open to guessing.
    login_code.code_hash = hash_code(email, code)
    login_code.save(update_fields=["code_hash"])


@transaction.atomic
def reserve_login_code(email: str, client_network: str) -> LoginCode:
    """Create a row that matches no code yet, or raise if a rate limit is reached."""
    acquire_transaction_lock(f"login-email:{email}")
    acquire_transaction_lock(f"login-network:{client_network}")
    recent_codes = LoginCode.objects.filter(created_at__gt=timezone.now() - RATE_LIMIT_WINDOW)
    email_count = recent_codes.filter(email=email).count()
    network_count = recent_codes.filter(client_network=client_network).count()
    if (
        email_count >= settings.LOGIN_CODES_PER_EMAIL_PER_HOUR
        or network_count >= settings.LOGIN_CODES_PER_IP_PER_HOUR
    ):
        raise TooManyLoginCodesError
    return LoginCode.objects.create(email=email, client_network=client_network)


def redeem_login_code(*, email: str, code: str) -> None:
    """Mark the latest code of `email` as used, or count a failed attempt and raise."""
    with transaction.atomic():
        login_code = LoginCode.objects.select_for_update().filter(email=email).last()
        if login_code is None or not is_redeemable(login_code):
            raise ExpiredLoginCodeError
        login_code.attempt_count += 1
        login_code.is_used = constant_time_compare(login_code.code_hash, hash_code(email, code))
        login_code.save(update_fields=["attempt_count", "is_used"])
    # Raising inside the transaction would roll back the attempt count.
    if not login_code.is_used:
        raise IncorrectLoginCodeError


def delete_expired_login_codes() -> None:
    LoginCode.objects.filter(created_at__lte=timezone.now() - RATE_LIMIT_WINDOW).delete()


def is_redeemable(login_code: LoginCode) -> bool:
    return (
        not login_code.is_used
        and login_code.attempt_count < MAX_ATTEMPT_COUNT
        and timezone.now() - login_code.created_at < timedelta(minutes=CODE_LIFETIME_MINUTES)
    )


def hash_code(email: str, code: str) -> str:
    # A keyed hash, because an unkeyed hash of six digits is reversed by enumeration.
    return salted_hmac("login-code", f"{email}:{code}", algorithm="sha256").hexdigest()
