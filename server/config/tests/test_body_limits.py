import json

import pytest
from channels.db import database_sync_to_async
from channels.testing import HttpCommunicator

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


async def post_body(path, byte_count, headers):
    communicator = HttpCommunicator(application, "POST", path, b"x" * byte_count, headers)
    response = await communicator.get_response(timeout=10)
    await communicator.wait(timeout=10)
    return json.loads(response["body"])["code"]


async def post_headers_only(path, headers):
    communicator = HttpCommunicator(application, "POST", path, headers=headers)
    return (await communicator.receive_output(timeout=10))["status"]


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
