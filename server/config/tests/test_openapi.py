from uuid import uuid4

import pytest
from drf_spectacular.generators import SchemaGenerator


@pytest.fixture(scope="module")
def schema():
    return SchemaGenerator(urlconf="config.urls").get_schema(public=True)


def build_url(path, operation):
    values = {
        parameter["name"]: uuid4() if parameter["schema"].get("format") == "uuid" else 1
        for parameter in operation.get("parameters", [])
    }
    return "/api/v1" + path.format(**values)


def test_every_property_is_camel_case(schema):
    components = schema["components"]["schemas"].values()

    names = {name for component in components for name in component.get("properties", {})}

    assert [name for name in names if "_" in name] == []


def test_every_route_but_sign_in_refuses_a_signed_out_client(schema, anonymous_client):
    open_paths = {
        path
        for path, operations in schema["paths"].items()
        for method, operation in operations.items()
        if anonymous_client.generic(method.upper(), build_url(path, operation)).status_code != 401
    }

    assert [path for path in open_paths if not path.startswith("/auth/")] == []
