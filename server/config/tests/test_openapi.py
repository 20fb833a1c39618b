import pytest
from drf_spectacular.generators import SchemaGenerator


@pytest.fixture(scope="module")
def schema():
    return SchemaGenerator(urlconf="config.urls").get_schema(public=True)


def test_every_property_is_camel_case(schema):
    components = schema["components"]["schemas"].values()

    names = {name for component in components for name in component.get("properties", {})}

    assert [name for name in names if "_" in name] == []
