import pytest

from chalkline.accounts.models import User
from chalkline.accounts.tests.builders import create_api_client

PROFILE_URL = "/api/v1/profile"


@pytest.fixture
def new_client(db):
    return create_api_client(User.objects.create_user("new@example.com"))


def test_profile_is_not_found_before_onboarding(new_client):
    assert new_client.get(PROFILE_URL).status_code == 404


def test_first_update_completes_onboarding(new_client):
    answers = {"units": "lb", "goalType": "strength", "timezone": "America/New_York"}

    new_client.put(PROFILE_URL, answers)

    assert new_client.get(PROFILE_URL).json().items() >= answers.items()


def test_omitted_fields_keep_their_values(api_client):
    api_client.put(PROFILE_URL, {"units": "lb"})

    profile = api_client.put(PROFILE_URL, {"theme": "ocean"}).json()

    assert (profile["units"], profile["theme"]) == ("lb", "ocean")


def test_client_cannot_raise_its_own_plan(api_client):
    api_client.put(PROFILE_URL, {"plan": "premium"})

    assert api_client.get(PROFILE_URL).json()["plan"] == "free"


def test_repeated_llm_consent_keeps_its_first_time(api_client):
    first = api_client.put(PROFILE_URL, {"llmConsent": True}).json()
    second = api_client.put(PROFILE_URL, {"llmConsent": True}).json()

    assert first["llmConsentAt"] is not None
    assert second["llmConsentAt"] == first["llmConsentAt"]


def test_llm_consent_can_be_withdrawn(api_client):
    api_client.put(PROFILE_URL, {"llmConsent": True})

    api_client.put(PROFILE_URL, {"llmConsent": False})

    assert api_client.get(PROFILE_URL).json()["llmConsentAt"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timezone", "Mars/Olympus"),
        ("timezone", "../zone.tab"),
        ("units", "stone"),
        ("displayName", "x" * 61),
        ("displayName", "a\x00b"),
    ],
)
def test_invalid_value_gets_a_field_error(api_client, field, value):
    assert list(api_client.put(PROFILE_URL, {field: value}).json()["fields"]) == [field]


def test_patch_changes_the_profile(api_client):
    api_client.patch("/api/v1/profile", {"units": "lb"})

    assert api_client.get("/api/v1/profile").json()["units"] == "lb"


@pytest.mark.parametrize("goal_type", ["lose fat", "loseFat", "lose-fat"])
def test_goal_type_is_accepted_in_any_case_style(api_client, goal_type):
    assert api_client.put(PROFILE_URL, {"goalType": goal_type}).json()["goalType"] == "lose_fat"
