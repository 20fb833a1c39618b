from unittest.mock import Mock

import pytest
from botocore.exceptions import EndpointConnectionError
from django.core.files.storage import FileSystemStorage
from django.db import OperationalError, connection

from chalkline.accounts.sessions import start_session
from chalkline.uploads.tests.builders import build_image, post_upload, upload_file


def fail_queries():
    return connection.execute_wrapper(Mock(side_effect=OperationalError))


def test_database_outage_is_a_retryable_error(api_client):
    with fail_queries():
        response = api_client.get("/api/v1/entries")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert response["Retry-After"] == "5"


def test_database_outage_during_refresh_signs_nobody_out(anonymous_client, user):
    body = {"refreshToken": start_session(user).refresh_token}

    with fail_queries():
        assert anonymous_client.post("/api/v1/auth/refresh", body).status_code == 503


@pytest.mark.parametrize(("probe", "expected_status"), [("live", 200), ("ready", 503)])
def test_database_outage_fails_only_readiness(anonymous_client, probe, expected_status):
    with fail_queries():
        assert anonymous_client.get(f"/health/{probe}").status_code == expected_status


def test_storage_outage_is_retryable_and_uses_no_quota(api_client, monkeypatch):
    error = EndpointConnectionError(endpoint_url="storage")
    monkeypatch.setattr(FileSystemStorage, "save", Mock(side_effect=error))

    assert post_upload(api_client, "image", build_image()).status_code == 503
    assert api_client.get("/api/v1/usage").json()["uploadBytes"] == 0


def test_download_holds_no_database_connection(transactional_db, api_client):
    attachment_id = upload_file(api_client, "image", build_image())

    api_client.get(f"/api/v1/uploads/{attachment_id}")

    assert connection.connection is None


def test_sending_mail_holds_no_database_connection(transactional_db, anonymous_client, monkeypatch):
    held_connections = []
    monkeypatch.setattr(
        "chalkline.accounts.login_codes.send_mail",
        lambda *args: held_connections.append(connection.connection),
    )

    anonymous_client.post("/api/v1/auth/code", {"email": "user@example.com"})

    assert held_connections == [None]
