import jwt
import pytest

from chalkline.accounts.models import User
from chalkline.accounts.sessions import authenticate_token
from config.settings.auth import build_provider_settings
from dev.fakes.identity import KEY_ID, build_claims, sign_id_token


@pytest.fixture(params=["apple", "google"])
def provider(request):
    return request.param


@pytest.fixture
def send_id_token(anonymous_client):
    return lambda provider, id_token: anonymous_client.post(
        "/api/v1/auth/social", {"provider": provider, "idToken": id_token}
    )


def build_id_token(provider, **overrides):
    """Return a signed token. An override of None removes its claim."""
    claims = build_claims(provider) | overrides
    return sign_id_token({name: value for name, value in claims.items() if value is not None})


def get_signed_in_user(response):
    return authenticate_token(response.json()["accessToken"]).user


def test_first_sign_in_creates_an_account(send_id_token, provider):
    response = send_id_token(provider, build_id_token(provider, email="new@example.com"))

    assert get_signed_in_user(response).email == "new@example.com"


def test_verified_email_links_to_the_existing_account(send_id_token, provider, user):
    response = send_id_token(provider, build_id_token(provider, email=user.email.upper()))

    assert get_signed_in_user(response) == user


def test_linked_identity_keeps_its_account_after_an_email_change(send_id_token, provider, user):
    send_id_token(provider, build_id_token(provider, email=user.email))

    response = send_id_token(provider, build_id_token(provider, email="changed@example.com"))

    assert get_signed_in_user(response) == user


@pytest.mark.parametrize(
    "overrides",
    [{"aud": "another-app"}, {"exp": 1}, {"iss": "https://example.com"}],
    ids=["wrong audience", "expired", "wrong issuer"],
)
def test_invalid_claim_is_refused(send_id_token, provider, overrides):
    response = send_id_token(provider, build_id_token(provider, **overrides))

    assert response.json()["code"] == "invalid_id_token"


def test_wrong_signature_is_refused(send_id_token, provider):
    content, _ = build_id_token(provider).rsplit(".", 1)
    _, signature = build_id_token(provider, sub="another-user").rsplit(".", 1)

    assert send_id_token(provider, f"{content}.{signature}").json()["code"] == "invalid_id_token"


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "k" * 32)])
def test_other_signing_algorithm_is_refused(send_id_token, provider, algorithm, key):
    id_token = jwt.encode(build_claims(provider), key, algorithm, headers={"kid": KEY_ID})

    assert send_id_token(provider, id_token).json()["code"] == "invalid_id_token"


def test_malformed_token_is_refused(send_id_token, provider):
    assert send_id_token(provider, "not a token").json()["code"] == "invalid_id_token"


@pytest.mark.parametrize(
    "overrides",
    [{"email_verified": False}, {"email_verified": "false"}, {"email": None}],
    ids=["unverified", "unverified as text", "no email"],
)
def test_unverified_email_creates_no_account(send_id_token, provider, overrides):
    response = send_id_token(provider, build_id_token(provider, **overrides))

    assert response.json()["code"] == "unverified_email"
    assert not User.objects.exists()


@pytest.mark.parametrize(
    ("email", "expected_status"), [("sam@gmail.com", 200), ("sam@example.com", 400)]
)
def test_google_verifies_only_addresses_that_it_hosts(send_id_token, email, expected_status):
    response = send_id_token("google", build_id_token("google", email=email, hd=None))

    assert response.status_code == expected_status


def test_google_token_for_the_ios_client_is_accepted(send_id_token):
    response = send_id_token("google", build_id_token("google", aud="fake-ios-client"))

    assert response.status_code == 200


def test_unconfigured_provider_is_not_listed_or_accepted(anonymous_client, send_id_token, settings):
    id_token = build_id_token("apple")
    settings.SOCIALACCOUNT_PROVIDERS = {
        "apple": build_provider_settings(ios=""),
        "google": build_provider_settings(web="web-client", ios=""),
    }

    providers = anonymous_client.get("/api/v1/auth/providers").json()["results"]

    assert providers == [{"name": "google", "webClientId": "web-client", "iosClientId": None}]
    assert send_id_token("apple", id_token).status_code == 400
