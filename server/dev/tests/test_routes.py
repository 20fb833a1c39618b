import pytest

from chalkline.accounts.tests.builders import build_bearer_client
from chalkline.logbook.tests.builders import pull_entries
from dev.fakes.smtp import FakeSmtpServer


@pytest.fixture
def smtp_server(settings, unused_tcp_port, tmp_path):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_PORT = unused_tcp_port
    settings.FAKE_MAIL_DIRECTORY = tmp_path
    server = FakeSmtpServer(unused_tcp_port, tmp_path)
    server.start()
    yield
    server.stop()


def test_code_sent_over_smtp_signs_in(anonymous_client, smtp_server):
    email = "lifter@example.com"
    anonymous_client.post("/api/v1/auth/code", {"email": email})
    code = anonymous_client.get("/api/v1/dev/mail", {"to": email}).json()["code"]

    response = anonymous_client.post("/api/v1/auth/verify", {"email": email, "code": code})

    assert response.status_code == 200


def test_new_account_is_onboarded_and_empty(anonymous_client):
    fields = {"units": "lb", "timezone": "Europe/Berlin", "plan": "premium"}

    tokens = anonymous_client.post("/api/v1/dev/accounts", fields).json()

    api_client = build_bearer_client(tokens["accessToken"])
    assert api_client.get("/api/v1/profile").json().items() >= fields.items()
    assert pull_entries(api_client)["entries"] == []


def test_plan_and_message_count_can_be_set(api_client):
    api_client.post("/api/v1/dev/plan", {"plan": "basic"})
    api_client.post("/api/v1/dev/usage", {"flashMessages": 300})

    usage = api_client.get("/api/v1/usage").json()
    assert (usage["plan"], usage["flashMessages"]) == ("basic", 300)


@pytest.mark.urls("config.urls")
def test_production_serves_no_dev_route(anonymous_client):
    assert anonymous_client.post("/api/v1/dev/demo-session").status_code == 404
