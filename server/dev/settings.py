"""Development settings: local defaults, and fakes in place of external services."""

import os

os.environ.setdefault("SECRET_KEY", "insecure-development-key-that-signs-no-production-data")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("DATABASE_URL", "postgres:///chalkline")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.setdefault("LOG_FORMAT", "text")
os.environ.setdefault("LOG_LEVEL", "WARNING")
os.environ.setdefault("LOG_REDACTION", "false")
# Scripts and tests send requests faster than a person can.
os.environ.setdefault("USER_REQUESTS_PER_MINUTE", "100000")
os.environ.setdefault("FILE_REQUESTS_PER_MINUTE", "100000")
# Every local client has the same IP address.
os.environ.setdefault("ANONYMOUS_REQUESTS_PER_MINUTE", "100000")
os.environ.setdefault("LOGIN_CODES_PER_IP_PER_HOUR", "10000")

from config.env import BASE_DIR, env
from config.settings import *
from config.settings.auth import build_provider_settings
from config.settings.llm import LLM_ENDPOINTS

INSTALLED_APPS += ["corsheaders", "dev"]
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]


ROOT_URLCONF = "dev.urls"

API_HOST = env.str("API_HOST", default="0.0.0.0")
API_PORT = env.int("API_PORT", default=8000)
FAKE_SMTP_PORT = env.int("FAKE_SMTP_PORT", default=8025)
FAKE_HTTP_PORT = env.int("FAKE_HTTP_PORT", default=8026)

EMAIL_HOST = "127.0.0.1"
EMAIL_PORT = FAKE_SMTP_PORT
EMAIL_USE_TLS = False
FAKE_MAIL_DIRECTORY = BASE_DIR / "dev" / ".mail"

# With no real model configured, text stays with the parser and media goes to the fake.
if not LLM_ENDPOINTS:
    LLM_ENDPOINTS = {
        role: {"model": "fake", "base_url": f"http://127.0.0.1:{FAKE_HTTP_PORT}/v1", "api_key": ""}
        for role in ("vision", "transcription", "speech")
    }
    LLM_MEDIA_CONFIRMATION_REASON = "This is a sample, because no AI model is connected."

SOCIALACCOUNT_ADAPTER = "dev.fakes.identity.FakeSocialAccountAdapter"
SOCIALACCOUNT_PROVIDERS = {
    "apple": build_provider_settings(ios="fake-bundle-id"),
    "google": build_provider_settings(web="fake-web-client", ios="fake-ios-client"),
}

PAYMENT_PROVIDER = env.str("PAYMENT_PROVIDER", default="dev.fakes.payments.FakePaymentProvider")
CHECKOUT_RETURN_URL = "/dev/checkout-return"
# The preview needs its reference to the checkout's window, to see that window close.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True
