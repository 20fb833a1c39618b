from datetime import UTC, datetime

import pytest
from django.core.cache import cache

from chalkline.uploads.tests.builders import build_image, post_upload


@pytest.fixture(autouse=True)
def low_limits(settings, time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 12, 0, 45, tzinfo=UTC), tick=False)
    settings.REQUESTS_PER_MINUTE = {"user": 3, "anonymous": 3, "file": 1}
    cache.clear()


def exhaust_limit(client, path="/api/v1/usage"):
    assert [client.get(path).status_code for _ in range(3)] == [200] * 3


def test_request_past_the_limit_is_told_when_to_retry(api_client):
    exhaust_limit(api_client)

    response = api_client.get("/api/v1/goals")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response["Retry-After"] == "15"


def test_limit_resets_in_the_next_minute(api_client, time_machine):
    exhaust_limit(api_client)

    time_machine.shift(15)

    assert api_client.get("/api/v1/usage").status_code == 200


def test_each_user_has_a_separate_limit(api_client, other_api_client):
    exhaust_limit(api_client)

    assert other_api_client.get("/api/v1/usage").status_code == 200


@pytest.mark.parametrize(
    ("ip_address", "expected_status"), [("127.0.0.1", 429), ("192.0.2.7", 200)]
)
def test_signed_out_clients_are_limited_by_address(anonymous_client, ip_address, expected_status):
    exhaust_limit(anonymous_client, "/api/v1/auth/providers")

    response = anonymous_client.get("/api/v1/auth/providers", REMOTE_ADDR=ip_address)

    assert response.status_code == expected_status


def test_uploads_have_a_lower_limit(api_client):
    statuses = [post_upload(api_client, "image", build_image()).status_code for _ in range(2)]

    assert statuses == [201, 429]
