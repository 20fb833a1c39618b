import pytest
from channels.testing import HttpCommunicator
from django.db import OperationalError, connection

from config.asgi import application


def fail_query(*args):
    raise OperationalError


@pytest.mark.parametrize("probe", ["live", "ready"])
def test_health_probe_needs_no_token(anonymous_client, probe):
    assert anonymous_client.get(f"/health/{probe}").json() == {"status": "ok"}


@pytest.mark.parametrize(("probe", "expected_status"), [("live", 200), ("ready", 503)])
def test_only_readiness_fails_with_the_database_down(anonymous_client, probe, expected_status):
    with connection.execute_wrapper(fail_query):
        assert anonymous_client.get(f"/health/{probe}").status_code == expected_status


@pytest.mark.parametrize(
    ("path", "byte_count", "expected_status"),
    [("/small", 10, 404), ("/small", 11, 413), ("/large", 100, 404), ("/large", 101, 413)],
)
async def test_body_limit_depends_on_the_path(db, settings, path, byte_count, expected_status):
    settings.MAX_BODY_BYTES = 10
    settings.MAX_BODY_BYTES_BY_PATH = {"/large": 100}
    communicator = HttpCommunicator(application, "POST", path, body=b"x" * byte_count)

    response = await communicator.get_response(timeout=10)
    await communicator.wait(timeout=10)

    assert response["status"] == expected_status


@pytest.mark.parametrize(
    "body", ["{", "[NaN]", b"\xff\xfe", "[" * 100_000], ids=["truncated", "nan", "binary", "nested"]
)
def test_unreadable_json_gets_the_error_shape(anonymous_client, body):
    response = anonymous_client.post("/api/v1/auth/code", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")
