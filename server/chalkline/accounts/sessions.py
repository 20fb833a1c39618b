"""Device sessions and the tokens that identify them."""

from dataclasses import dataclass
from typing import cast

from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from chalkline.accounts.models import DeviceSession, User

SESSION_ID_CLAIM = "sid"
MAX_SESSION_COUNT = 100


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def start_session(user: User) -> TokenPair:
    """Add a session. At `MAX_SESSION_COUNT`, it replaces the least recently refreshed one."""
    excess_sessions = user.device_sessions.order_by("-refreshed_at")[MAX_SESSION_COUNT - 1 :]
    DeviceSession.objects.filter(id__in=excess_sessions).delete()
    return issue_tokens(DeviceSession.objects.create(user=user))


def refresh_session(refresh_token: str) -> TokenPair:
    """Issue a new pair. `refresh_token` stays valid, so a lost response signs nobody out."""
    session = authenticate_token(refresh_token, RefreshToken)
    DeviceSession.objects.filter(id=session.id).update(refreshed_at=timezone.now())
    return issue_tokens(session)


def issue_tokens(session: DeviceSession) -> TokenPair:
    refresh_token = RefreshToken.for_user(session.user)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return TokenPair(str(refresh_token.access_token), str(refresh_token))


def authenticate_token(encoded_token: str, token_class: type[Token] = AccessToken) -> DeviceSession:
    """Return the live session of `encoded_token`, with its user and profile, in one query."""
    try:
        # simplejwt annotates the encoded string as a `Token`.
        token = token_class(cast(Token, encoded_token))
        sessions = DeviceSession.objects.select_related("user__profile")
        return sessions.get(id=token.get(SESSION_ID_CLAIM), user__is_active=True)
    except (TokenError, DeviceSession.DoesNotExist) as error:
        raise AuthenticationFailed from error


def delete_expired_sessions() -> None:
    DeviceSession.objects.filter(refreshed_at__lt=timezone.now() - RefreshToken.lifetime).delete()
