import pytest


@pytest.mark.parametrize("probe", ["live", "ready"])
def test_health_probe_needs_no_token(anonymous_client, probe):
    assert anonymous_client.get(f"/health/{probe}").json() == {"status": "ok"}


@pytest.mark.parametrize(
    "body", ["{", "[NaN]", b"\xff\xfe", "[" * 100_000], ids=["truncated", "nan", "binary", "nested"]
)
def test_unreadable_json_gets_the_error_shape(anonymous_client, body):
    response = anonymous_client.post("/api/v1/auth/code", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")


@pytest.mark.filterwarnings("error:StreamingHttpResponse must consume")
async def test_static_file_is_served_under_asgi_without_a_warning(async_client):
    response = await async_client.get("/static/billing/logo.svg")

    assert b"".join([chunk async for chunk in response]).startswith(b"<svg")
