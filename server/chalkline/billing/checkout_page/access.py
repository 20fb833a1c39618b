"""Access to the checkout pages. A signed link is exchanged for a signed cookie.

Both name the app's device session, so signing out of the app revokes them.
"""

from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from typing import Any

from django.conf import settings
from django.core.signing import BadSignature, TimestampSigner
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import timezone
from django.views.decorators.cache import never_cache

from chalkline.accounts.models import DeviceSession

LINK_LIFETIME = timedelta(minutes=5)
LINK_SALT = "checkout-link"
# Longer than `checkouts.PAYMENT_TIMEOUT`, so that the return from the payment page is signed in.
COOKIE_LIFETIME = timedelta(minutes=90)
COOKIE_SALT = "checkout-cookie"
COOKIE_NAME = "checkout"

View = Callable[..., HttpResponse]


def create_link_token(session: DeviceSession) -> str:
    return TimestampSigner(salt=LINK_SALT).sign(str(session.id))


def find_session(token: str, salt: str, lifetime: timedelta) -> DeviceSession | None:
    try:
        session_id = TimestampSigner(salt=salt).unsign(token, max_age=lifetime)
    except BadSignature:
        return None
    sessions = DeviceSession.objects.select_related("user__profile")
    return sessions.filter(id=session_id, user__is_active=True).first()


def exchange_link_token(token: str, response: HttpResponse) -> None:
    """Set the cookie for `token`. An invalid one clears it, as it may be another account's."""
    session = find_session(token, LINK_SALT, LINK_LIFETIME)
    if session is None:
        response.delete_cookie(COOKIE_NAME)
        return
    response.set_cookie(
        COOKIE_NAME,
        TimestampSigner(salt=COOKIE_SALT).sign(str(session.id)),
        max_age=COOKIE_LIFETIME,
        secure=settings.SESSION_COOKIE_SECURE,
        httponly=True,
        samesite="Lax",
    )


def render_page(
    request: HttpRequest, template_name: str, context: dict[str, Any], status: int = 200
) -> HttpResponse:
    context = {**context, "return_url": settings.CHECKOUT_RETURN_URL}
    return render(request, f"billing/{template_name}.html", context, status=status)


def require_checkout_user(view: View) -> View:
    """Call `view` with the cookie's user as its second argument, in that user's time zone."""

    @never_cache
    @wraps(view)
    def authenticate_request(request: HttpRequest, **path_params: Any) -> HttpResponse:
        session = find_session(request.COOKIES.get(COOKIE_NAME, ""), COOKIE_SALT, COOKIE_LIFETIME)
        if session is None:
            return render_page(request, "expired", {}, status=403)
        with timezone.override(session.user.profile.zone):
            return view(request, session.user, **path_params)

    return authenticate_request
