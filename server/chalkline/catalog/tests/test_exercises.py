import pytest


@pytest.fixture
def exercises(api_client):
    return api_client.get("/api/v1/exercises").json()["results"]


def test_list_starts_with_the_main_lifts(exercises):
    assert [exercise["name"] for exercise in exercises[:3]] == ["bench press", "squat", "deadlift"]


@pytest.mark.parametrize(
    ("name", "alias"),
    [
        ("overhead press", "ohp"),
        ("romanian deadlift", "rdl"),
        ("dumbbell row", "db row"),
        ("dumbbell shoulder press", "dumbbell ohp"),
    ],
)
def test_aliases_include_abbreviations(exercises, name, alias):
    [exercise] = [exercise for exercise in exercises if exercise["name"] == name]

    assert alias in exercise["aliases"]
