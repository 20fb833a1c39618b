"""Compares the Swift API client, which is not generated, with the OpenAPI file."""

import re

import pytest
import yaml

PATHS = ["/assistant", "/auth/refresh"]


@pytest.fixture(scope="module")
def swift_source(repository):
    return "\n".join(path.read_text() for path in repository.glob("native/intents/*.swift"))


@pytest.fixture(scope="module")
def openapi(repository):
    return yaml.safe_load((repository / "server/openapi.yaml").read_text())


def find_struct_names(swift_source, path):
    """Return the request and response types of the function that posts to `path`."""
    signature = r"_ body: (\w+)[^{]*-> (\w+) \{"
    return re.search(rf'{signature}[^{{}}]*postJson\(path: "{path}"', swift_source).groups()


def read_field_types(swift_source, struct_name):
    body = re.search(rf"struct {struct_name}: \w+ \{{(.*?)\}}", swift_source, re.DOTALL)[1]
    return {name: type_name.lower() for name, type_name in re.findall(r"let (\w+): (\S+)", body)}


def resolve_schema(openapi, message):
    reference = message["content"]["application/json"]["schema"]["$ref"]
    return openapi["components"]["schemas"][reference.rpartition("/")[2]]


def assert_field_types_match(field_types, schema):
    assert field_types == {name: schema["properties"][name]["type"] for name in field_types}


def test_client_posts_only_to_the_checked_paths(swift_source):
    assert sorted(re.findall(r'postJson\(path: "(.+?)"', swift_source)) == PATHS


@pytest.mark.parametrize("path", PATHS)
def test_request_has_every_required_field_and_no_unknown_one(swift_source, openapi, path):
    field_types = read_field_types(swift_source, find_struct_names(swift_source, path)[0])
    schema = resolve_schema(openapi, openapi["paths"][path]["post"]["requestBody"])

    assert_field_types_match(field_types, schema)
    assert set(field_types) >= set(schema["required"])


@pytest.mark.parametrize("path", PATHS)
def test_response_always_has_the_decoded_fields(swift_source, openapi, path):
    field_types = read_field_types(swift_source, find_struct_names(swift_source, path)[1])
    schema = resolve_schema(openapi, openapi["paths"][path]["post"]["responses"]["200"])

    assert_field_types_match(field_types, schema)
    assert set(field_types) <= set(schema["required"])


def test_error_response_always_has_the_decoded_fields(swift_source, openapi):
    schema = resolve_schema(openapi, openapi["components"]["responses"]["Error"])

    assert set(read_field_types(swift_source, "ErrorBody")) <= set(schema["required"])


def test_client_polls_on_a_status_that_the_server_sends(swift_source, openapi):
    [status] = set(re.findall(r'reply\.status == "(\w+)"', swift_source))
    schema = openapi["components"]["schemas"]["AssistantReply"]

    assert status in schema["properties"]["status"]["enum"]


def test_client_reads_the_keychain_item_that_the_app_writes(swift_source, repository):
    account = re.search(r'let account = "(.+)"', swift_source)[1]

    assert f"TOKENS_KEY = '{account}'" in (repository / "src/services/tokenStorage.ts").read_text()
