import json
import logging
import warnings
from io import StringIO
from unittest.mock import Mock

import pytest
from pythonjsonlogger.json import JsonFormatter

from chalkline.accounts.tasks import delete_expired_credentials
from chalkline.core.logs import RedactionFilter

BARCODE = "5000000000017"
PRIVATE_TEXT = "insulin"


@pytest.fixture
def log_stream(caplog):
    """Return what a handler with production's filter and format writes."""
    caplog.set_level(logging.INFO, "chalkline")
    handler = logging.StreamHandler(StringIO())
    handler.addFilter(RedactionFilter())
    handler.setFormatter(JsonFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def test_request_is_logged_by_its_route(api_client, log_stream):
    api_client.get(f"/api/v1/foods?q={PRIVATE_TEXT}")

    record = json.loads(log_stream.getvalue())

    assert record.pop("duration_ms") > 0
    assert record == {
        "message": "GET /api/v1/foods 200",
        "method": "GET",
        "route": "/api/v1/foods",
        "status_code": 200,
    }


def test_failed_request_logs_its_stack_but_no_user_data(api_client, log_stream, monkeypatch):
    find_product = Mock(side_effect=ValueError(PRIVATE_TEXT))
    monkeypatch.setattr("chalkline.catalog.views.find_product", find_product)
    api_client.raise_request_exception = False

    api_client.get(f"/api/v1/foods/{BARCODE}")

    output = log_stream.getvalue()
    assert "catalog/views.py" in output
    assert PRIVATE_TEXT not in output
    assert BARCODE not in output


def test_failed_task_logs_its_error_class_but_no_user_data(log_stream, monkeypatch):
    delete_codes = Mock(side_effect=ValueError(PRIVATE_TEXT))
    monkeypatch.setattr("chalkline.accounts.tasks.delete_expired_login_codes", delete_codes)

    delete_expired_credentials.apply()

    assert "builtins.ValueError" in log_stream.getvalue()
    assert PRIVATE_TEXT not in log_stream.getvalue()


def test_warning_logs_its_location_and_category_only(log_stream):
    text = warnings.formatwarning(f"input_value: {PRIVATE_TEXT}", UserWarning, "adapter.py", 7)

    logging.getLogger("py.warnings").warning(text)

    assert json.loads(log_stream.getvalue()) == {"message": "adapter.py:7: UserWarning"}
