import json

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async

from chalkline.accounts.sessions import start_session
from config.asgi import application

CHUNKED_HEADER = (b"transfer-encoding", b"chunked")


@pytest.fixture(autouse=True)
def small_limits(transactional_db, settings):
    settings.MAX_BODY_BYTES = 10
    settings.MAX_BODY_BYTES_BY_PATH = {"/large": 100}


@pytest.fixture
def token_header(user):
    return b"authorization", f"Bearer {start_session(user).access_token}".encode()


def build_length_header(byte_count):
    return b"content-length", str(byte_count).encode()


def start_request(path, headers):
    # The communicators of Channels disable connection cleanup, which would leak a connection.
    scope = {"type": "http", "method": "POST", "path": path, "headers": headers}
    return ApplicationCommunicator(application, scope)


async def post_body(path, byte_count, headers):
    request = start_request(path, headers)
    await request.send_input({"type": "http.request", "body": b"x" * byte_count})
    _, body_message = [await request.receive_output(timeout=10) for _ in range(2)]
    await request.wait(timeout=10)
    return json.loads(body_message["body"])["code"]


async def post_headers_only(path, headers):
    return (await start_request(path, headers).receive_output(timeout=10))["status"]


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("path", "byte_count", "expected_code"),
    [
        ("/small", 10, "not_found"),
        ("/small", 11, "request_too_large"),
        ("/large", 100, "not_found"),
        ("/large", 101, "request_too_large"),
    ],
)
async def test_limit_depends_on_the_path(token_header, is_chunked, path, byte_count, expected_code):
    size_header = CHUNKED_HEADER if is_chunked else build_length_header(byte_count)

    assert await post_body(path, byte_count, [token_header, size_header]) == expected_code


async def test_oversized_body_is_refused_before_it_is_sent(token_header):
    assert await post_headers_only("/large", [token_header, build_length_header(101)]) == 413


@pytest.mark.parametrize("size_header", [build_length_header(11), CHUNKED_HEADER])
async def test_signed_out_upload_is_refused_before_it_is_sent(user, token_header, size_header):
    await database_sync_to_async(user.device_sessions.all().delete)()

    assert await post_headers_only("/large", [token_header, size_header]) == 401
