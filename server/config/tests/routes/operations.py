"""The operations of `openapi.yaml`, and how to send a sample request to one."""

import json
import re
from contextlib import contextmanager
from dataclasses import dataclass
from io import BytesIO

import schemathesis
from django.db import transaction

from chalkline.accounts.tests.builders import create_api_client
from chalkline.import_export.tests.helpers import read_members
from chalkline.uploads.tests.builders import read_streamed_body
from config.env import BASE_DIR
from dev.route_samples.objects import create_sample_objects

SCHEMA = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")
# The tests send a real token, which a generated Authorization header would replace.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = {
    result.ok().definition.raw["operationId"]: result.ok() for result in SCHEMA.get_all_operations()
}
PUBLIC_OPERATION_IDS = {
    "listIdentityProviders",
    "refreshTokens",
    "requestLoginCode",
    "verifyIdToken",
    "verifyLoginCode",
}


@dataclass(frozen=True)
class SampleResponse:
    status_code: int
    text: str


@contextmanager
def roll_back_writes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


def get_path_parameters(operation, sample):
    return dict(zip(re.findall(r"{(\w+)}", operation.path), sample.path_values, strict=True))


def send_sample(api_client, operation_id, sample):
    operation = OPERATIONS[operation_id]
    url = "/api/v1" + operation.path.format(**get_path_parameters(operation, sample))
    if sample.file:
        body = sample.data | {"file": BytesIO(sample.file)}
        response = api_client.post(url, body, format="multipart")
    else:
        response = getattr(api_client, operation.method.lower())(url, sample.data)
    return SampleResponse(response.status_code, read_body(response).decode(errors="replace"))


def add_sample_objects(user, name="first"):
    api_client = create_api_client(user)

    def fetch_json(operation_id, sample):
        response = send_sample(api_client, operation_id, sample)
        assert response.status_code < 300, response.text
        return json.loads(response.text)

    return create_sample_objects(user, fetch_json, name)


def read_body(response):
    body = read_streamed_body(response) if response.streaming else response.content
    is_archive = response.get("Content-Type") == "application/zip"
    return b"".join(read_members(body).values()) if is_archive else body
