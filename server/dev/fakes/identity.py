"""Fake Google and Apple identity providers. allauth verifies their tokens as it does real ones."""

import json
from datetime import timedelta
from functools import cache
from io import BytesIO
from typing import Any

import jwt
from allauth.socialaccount.adapter import DefaultSocialAccountAdapter
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings
from django.utils import timezone
from jwt.algorithms import RSAAlgorithm
from requests import PreparedRequest, Response, Session
from requests.adapters import HTTPAdapter

KEY_ID = "fake-key"
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_claims(provider: str) -> dict[str, Any]:
    """Return the claims of a valid ID token for the one user that `provider` has."""
    return {
        "iss": ISSUERS[provider],
        "aud": settings.SOCIALACCOUNT_PROVIDERS[provider]["APPS"][0]["client_id"],
        "sub": f"fake-{provider}-user",
        "email": f"{provider}.user@example.com",
        "email_verified": True,
        "hd": "example.com",
        "exp": timezone.now() + timedelta(minutes=10),
    }


def sign_id_token(claims: dict[str, Any]) -> str:
    return jwt.encode(claims, get_signing_key(), algorithm="RS256", headers={"kid": KEY_ID})


def build_apple_keys() -> dict[str, Any]:
    key = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID}]}


def build_google_keys() -> dict[str, Any]:
    name = x509.Name.from_rfc4514_string("CN=fake")
    certificate = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=get_signing_key().public_key(),
        serial_number=1,
        not_valid_before=timezone.now(),
        not_valid_after=timezone.now() + timedelta(days=1),
    ).sign(get_signing_key(), hashes.SHA256())
    return {KEY_ID: certificate.public_bytes(serialization.Encoding.PEM).decode()}


class PublicKeyTransport(HTTPAdapter):
    """Answers every request with the public key, in the format of the provider addressed."""

    def send(self, request: PreparedRequest, *args: Any, **kwargs: Any) -> Response:
        is_apple = str(request.url).startswith(ISSUERS["apple"])
        keys = build_apple_keys() if is_apple else build_google_keys()
        response = Response()
        response.status_code = 200
        response.raw = BytesIO(json.dumps(keys).encode())
        return response


class FakeSocialAccountAdapter(DefaultSocialAccountAdapter):  # type: ignore[misc]
    def get_requests_session(self) -> Session:
        session = Session()
        session.mount("https://", PublicKeyTransport())
        return session
