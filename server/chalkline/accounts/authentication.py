from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import TokenAuthentication

from chalkline.accounts.models import DeviceSession, User
from chalkline.accounts.sessions import authenticate_token


class BearerAuthentication(TokenAuthentication):
    """Accept an access token whose device session still exists."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = authenticate_token(key)
        return session.user, session


class BearerAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerAuthentication
    name = "bearerAuth"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
