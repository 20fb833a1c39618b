"""Accounts, sign-in and the mail that carries login codes."""

from datetime import timedelta

from config.env import env


def build_provider_settings(**client_ids_by_platform: str) -> dict[str, list[dict[str, str]]]:
    """Return allauth's settings for a provider, with one app for each client ID that is set."""
    apps = [
        {"name": platform, "client_id": client_id}
        for platform, client_id in client_ids_by_platform.items()
        if client_id
    ]
    return {"APPS": apps}


AUTH_USER_MODEL = "accounts.User"

ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
SOCIALACCOUNT_PROVIDERS = {
    "apple": build_provider_settings(ios=env.str("APPLE_BUNDLE_ID", default="")),
    "google": build_provider_settings(
        web=env.str("GOOGLE_WEB_CLIENT_ID", default=""),
        ios=env.str("GOOGLE_IOS_CLIENT_ID", default=""),
    ),
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

LOGIN_CODES_PER_EMAIL_PER_HOUR = env.int("LOGIN_CODES_PER_EMAIL_PER_HOUR", default=5)
LOGIN_CODES_PER_IP_PER_HOUR = env.int("LOGIN_CODES_PER_IP_PER_HOUR", default=30)

EMAIL_HOST = env.str("EMAIL_HOST", default="localhost")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=True)
# Shorter than the app's 15 s request timeout, so that the user sees the real cause.
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Chalkline <no-reply@localhost>")
