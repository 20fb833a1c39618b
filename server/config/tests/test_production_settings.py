"""Settings load once in a process, so these tests start Django in a subprocess."""

import json
import subprocess
import sys

import pytest

from config.env import BASE_DIR

ENVIRONMENT = {
    "SECRET_KEY": "a-secret-key-that-signs-nothing-but-the-data-of-this-test",
    "ALLOWED_HOSTS": "testserver",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://127.0.0.1/0",
}
DEV_PATHS = [
    "/api/v1/dev/accounts",
    "/api/v1/dev/demo-session",
    "/api/v1/dev/id-token",
    "/api/v1/dev/mail",
    "/api/v1/dev/plan",
    "/dev/payment/token",
]
REPORT_SCRIPT = f"""
import json, sys
from django.core.management import get_commands
from django.test import Client

client = Client()
print(json.dumps(dict(
    dev_statuses=[Client().post(path, secure=True).status_code for path in {DEV_PATHS}],
    identity_providers=client.get("/api/v1/auth/providers", secure=True).json()["results"],
    payment_event_status=client.post("/api/v1/payment-events", secure=True).status_code,
    commands=list(get_commands()),
    modules=list(sys.modules),
)))
"""


def run_script(script, environment):
    command = [sys.executable, "manage.py", "shell", "--settings", "config.settings"]
    return subprocess.run(
        [*command, "--no-imports", "--command", script],
        cwd=BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


@pytest.fixture(scope="module")
def report():
    result = run_script(REPORT_SCRIPT, ENVIRONMENT)
    assert result.returncode == 0, result.stderr
    return json.loads(result.stdout)


def test_server_refuses_to_start_without_a_secret_key():
    environment = {name: value for name, value in ENVIRONMENT.items() if name != "SECRET_KEY"}

    result = run_script("import config.asgi", environment)

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr


def test_deployment_checks_give_no_warning():
    script = "from django.core import management; management.call_command('check', '--deploy')"

    result = run_script(script, ENVIRONMENT)

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


def test_no_dev_route_is_served(report):
    assert set(report["dev_statuses"]) == {404}


def test_no_dev_module_is_loaded(report):
    assert "dev" not in report["modules"]


def test_no_identity_provider_is_configured(report):
    assert report["identity_providers"] == []


def test_no_payment_event_is_accepted(report):
    assert report["payment_event_status"] == 503


def test_demo_account_and_promo_code_cannot_be_seeded(report):
    assert "seed" not in report["commands"]


def test_migrations_create_no_test_promo_code(api_client):
    assert api_client.post("/api/v1/promo-codes/lookup", {"code": "TEST10"}).status_code == 400
