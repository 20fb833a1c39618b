"""Request rate limits. Each API process counts in its own memory, with no query and no Redis."""

import ipaddress
import time
from typing import TYPE_CHECKING, Literal

from django.conf import settings
from django.core.cache import cache
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

RateScope = Literal["user", "anonymous", "file"]

WINDOW_SEC = 60


class RequestThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: "APIView") -> bool:
        enforce_rate_limit(request, "user" if request.user.is_authenticated else "anonymous")
        if request.method in getattr(view, "file_methods", ()):
            enforce_rate_limit(request, "file")
        return True


def enforce_rate_limit(request: Request, scope: RateScope) -> None:
    # DRF's rate throttles rewrite a list of timestamps, which loses concurrent requests.
    client_key = request.user.pk or get_client_network(request.META.get("REMOTE_ADDR", ""))
    window_index, elapsed_sec = divmod(int(time.time()), WINDOW_SEC)
    cache_key = f"rate:{scope}:{client_key}:{window_index}"
    cache.add(cache_key, 0, timeout=2 * WINDOW_SEC)
    if cache.incr(cache_key) > settings.REQUESTS_PER_MINUTE[scope]:
        raise Throttled(wait=WINDOW_SEC - elapsed_sec)


def get_client_network(ip_address: str) -> str:
    """Return the rate limit key of `ip_address`. An IPv6 client controls a whole /64."""
    try:
        address = ipaddress.IPv6Address(ip_address)
    except ValueError:
        return ip_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))
