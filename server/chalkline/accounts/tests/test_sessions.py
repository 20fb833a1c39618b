from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from chalkline.accounts.models import User
from chalkline.accounts.sessions import start_session
from chalkline.accounts.tasks import delete_expired_credentials
from chalkline.accounts.tests.builders import build_bearer_client


@pytest.fixture
def tokens(user):
    return start_session(user)


def get_status(access_token):
    return build_bearer_client(access_token).get("/api/v1/profile").status_code


def refresh_tokens(refresh_token):
    return APIClient().post("/api/v1/auth/refresh", {"refreshToken": refresh_token})


def sign_out(tokens):
    build_bearer_client(tokens.access_token).post("/api/v1/auth/sign-out")


def test_request_without_a_token_gets_the_error_shape(anonymous_client):
    response = anonymous_client.get("/api/v1/profile")

    assert response.status_code == 401
    assert response.json() == {"code": "not_authenticated", "message": "Sign in to continue."}


def test_authentication_loads_the_profile_in_one_query(api_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        api_client.get("/api/v1/profile")


def test_refresh_replaces_an_expired_access_token(tokens, time_machine):
    time_machine.move_to(timedelta(days=89))

    new_access_token = refresh_tokens(tokens.refresh_token).json()["accessToken"]

    assert get_status(tokens.access_token) == 401
    assert get_status(new_access_token) == 200


def test_refresh_can_be_retried_after_a_lost_response(tokens):
    refresh_tokens(tokens.refresh_token)

    assert refresh_tokens(tokens.refresh_token).status_code == 200


def test_refresh_token_expires_after_90_days(tokens, time_machine):
    time_machine.move_to(timedelta(days=90, seconds=1))

    assert refresh_tokens(tokens.refresh_token).status_code == 401


def test_token_types_are_not_interchangeable(tokens):
    assert get_status(tokens.refresh_token) == 401
    assert refresh_tokens(tokens.access_token).status_code == 401


@pytest.mark.parametrize("access_token", ["", "a.b.c", "two words", "é"])
def test_malformed_token_is_refused(db, access_token):
    assert get_status(access_token) == 401


def test_sign_out_revokes_both_tokens_at_once(tokens):
    sign_out(tokens)

    assert get_status(tokens.access_token) == 401
    assert refresh_tokens(tokens.refresh_token).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(user, tokens):
    sign_out(start_session(user))

    assert get_status(tokens.access_token) == 200


def test_deactivated_account_is_signed_out(tokens):
    User.objects.update(is_active=False)

    assert get_status(tokens.access_token) == 401


def test_refresh_for_a_deleted_account_is_refused(user, tokens):
    user.delete()

    assert refresh_tokens(tokens.refresh_token).status_code == 401


def test_cleanup_deletes_only_sessions_that_can_no_longer_refresh(user, tokens, time_machine):
    start_session(user)
    time_machine.move_to(timedelta(days=60))
    refresh_token = refresh_tokens(tokens.refresh_token).json()["refreshToken"]
    time_machine.shift(timedelta(days=60))

    delete_expired_credentials()

    assert user.device_sessions.count() == 1
    assert refresh_tokens(refresh_token).status_code == 200
