"""Sign-in with a Google or Apple ID token, which django-allauth verifies."""

from contextlib import suppress
from dataclasses import dataclass
from typing import Literal

from allauth.socialaccount.adapter import get_adapter
from allauth.socialaccount.models import SocialAccount, SocialLogin
from django.conf import settings
from django.core.exceptions import ValidationError
from django.db import transaction
from django.http import HttpRequest

from chalkline.accounts.errors import InvalidIdTokenError, UnverifiedEmailError
from chalkline.accounts.models import User
from chalkline.accounts.services import sign_in
from chalkline.accounts.sessions import TokenPair

ProviderName = Literal["apple", "google"]

GMAIL_SUFFIXES = ("@gmail.com", "@googlemail.com")


@dataclass(frozen=True)
class IdentityProvider:
    name: str
    web_client_id: str | None = None
    ios_client_id: str | None = None


def list_identity_providers() -> list[IdentityProvider]:
    providers = []
    for name, provider_settings in settings.SOCIALACCOUNT_PROVIDERS.items():
        client_ids = {app["name"]: app["client_id"] for app in provider_settings["APPS"]}
        if client_ids:
            providers.append(IdentityProvider(name, client_ids.get("web"), client_ids.get("ios")))
    return providers


def sign_in_with_id_token(request: HttpRequest, *, provider: str, id_token: str) -> TokenPair:
    """Sign in to the identity's linked account, or link it to that of its verified address."""
    login = verify_id_token(request, provider, id_token)
    identity = {"provider": provider, "uid": login.account.uid}
    linked_account = SocialAccount.objects.filter(**identity).first()
    email = linked_account.user.email if linked_account else get_verified_email(login)
    with transaction.atomic():
        tokens = sign_in(verified_email=email)
        SocialAccount.objects.get_or_create(**identity, user=User.objects.get(email=email))
    return tokens


def verify_id_token(request: HttpRequest, provider: str, id_token: str) -> SocialLogin:
    # The audience is the client ID of one platform, and each platform has its own app.
    for app in get_adapter().list_apps(request, provider=provider):
        # PyJWT raises TypeError when the token names an HMAC algorithm for the provider's RSA key.
        with suppress(ValidationError, TypeError):
            return app.get_provider(request).verify_token(request, {"id_token": id_token})
    raise InvalidIdTokenError


def get_verified_email(login: SocialLogin) -> str:
    for address in login.email_addresses:
        email: str = address.email.lower()
        if address.verified and is_provider_authoritative(login.account, email):
            return email
    raise UnverifiedEmailError


def is_provider_authoritative(account: SocialAccount, email: str) -> bool:
    # Google verifies an address that it does not host only once, and its owner can change later.
    # `hd` is the domain of a Google Workspace account.
    is_hosted_by_google = email.endswith(GMAIL_SUFFIXES) or "hd" in account.extra_data
    return account.provider != "google" or is_hosted_by_google
