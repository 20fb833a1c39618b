"""The CRUD routes, as a client that sends only the required fields uses them."""

import pytest

GOAL = {"metric": "protein_g", "target": 160, "direction": "atLeast", "period": "day"}
WIDGET = {"type": "line", "metricKeys": ["weight"], "range": "30d", "aggregation": "last"}
STEP = {"exercise": "squat", "sets": 3, "reps": 5, "load": None, "restSec": 90}

# The body that creates each resource, and a change to one of its fields.
RESOURCES = {
    "/goals": (GOAL, {"target": 180}),
    "/dashboards": ({"title": "Cut", "widgets": [WIDGET]}, {"title": "Bulk"}),
    "/reminders": ({"text": "Stretch", "rrule": "FREQ=DAILY;BYHOUR=21"}, {"text": "Floss"}),
    "/workout-plans": ({"title": "Legs", "steps": [STEP]}, {"title": "Lower"}),
}

pytestmark = pytest.mark.parametrize("path", RESOURCES)


@pytest.fixture
def resource(api_client, path):
    body, _ = RESOURCES[path]
    response = api_client.post(f"/api/v1{path}", body)
    assert response.status_code == 201, response.content
    return response.json()


@pytest.fixture
def url(path, resource):
    return f"/api/v1{path}/{resource['id']}"


def test_resource_names_its_owner(user, resource):
    assert resource["userId"] == str(user.id)


def test_resource_is_read_by_id(api_client, resource, url):
    assert api_client.get(url).json() == resource


def test_put_accepts_an_edited_response(api_client, path, resource, url):
    _, change = RESOURCES[path]

    api_client.put(url, resource | change)

    assert api_client.get(url).json().items() >= change.items()


def test_patch_changes_only_the_given_field(api_client, path, resource, url):
    body, change = RESOURCES[path]
    expected = {name: resource[name] for name in body} | change

    api_client.patch(url, change)

    assert api_client.get(url).json().items() >= expected.items()


def test_deleted_resource_is_not_found(api_client, url):
    api_client.delete(url)

    assert api_client.get(url).status_code == 404
