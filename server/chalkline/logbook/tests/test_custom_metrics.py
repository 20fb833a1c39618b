from chalkline.logbook.tests.builders import build_custom, serialize_entry, sync_entries

METRICS_URL = "/api/v1/custom-metrics"


def list_metrics(api_client):
    return api_client.get(METRICS_URL).json()["results"]


def test_metric_is_defined_on_first_use(api_client):
    sync_entries(api_client, build_custom("Grip Strength", 52, unit="kg"))

    assert list_metrics(api_client) == [
        {"key": "grip_strength", "label": "Grip strength", "unit": "kg", "aggregation": "last"}
    ]


def test_first_use_can_carry_the_definition(api_client):
    entry = serialize_entry(build_custom("hrv", 60))
    entry["measurement"] |= {"label": "HRV", "aggregation": "avg"}

    sync_entries(api_client, entry)

    assert list_metrics(api_client) == [
        {"key": "hrv", "label": "HRV", "unit": "", "aggregation": "avg"}
    ]


def test_later_use_keeps_an_edited_definition(api_client):
    definition = {"key": "steps", "label": "Daily steps", "unit": "", "aggregation": "last"}
    sync_entries(api_client, build_custom("steps"))
    api_client.post(METRICS_URL, definition)

    sync_entries(api_client, build_custom("steps"))

    assert list_metrics(api_client) == [definition]


def test_built_in_key_is_refused(api_client):
    response = api_client.post(METRICS_URL, {"key": "Sleep hours", "label": "Sleep"})

    assert list(response.json()["fields"]) == ["key"]


def test_metrics_are_private(api_client, other_api_client):
    sync_entries(other_api_client, build_custom())

    assert list_metrics(api_client) == []
