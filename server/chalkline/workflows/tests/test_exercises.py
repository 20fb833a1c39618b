from chalkline.logbook.tests.builders import build_workout, pull_entries, sync_entries


def rename_exercise(api_client, exercise, new_name):
    body = {"exercise": exercise, "newName": new_name}
    return api_client.post("/api/v1/exercises/rename", body).json()


def list_exercises(api_client, **query):
    return [entry["sets"][0]["exercise"] for entry in pull_entries(api_client, **query)["entries"]]


def test_renamed_entries_reach_other_devices(api_client):
    sync_entries(api_client, build_workout("blue machine"), build_workout("squat"))
    since = pull_entries(api_client)["nextSince"]

    result = rename_exercise(api_client, "blue machine", "Red  Machine")

    assert result == {"exercise": "red machine", "entryCount": 1}
    assert list_exercises(api_client, since=since) == ["red machine"]


def test_merged_exercises_share_their_records(api_client):
    sync_entries(api_client, build_workout("big push", load=110), build_workout(load=100))

    rename_exercise(api_client, "big push", "bench")

    records = api_client.get("/api/v1/records").json()["results"]
    assert {
        (record["exercise"], record["load"]) for record in records if record["type"] == "max_load"
    } == {("bench press", 110)}


def test_rename_leaves_other_users_alone(api_client, other_api_client):
    sync_entries(other_api_client, build_workout("blue machine"))

    rename_exercise(api_client, "blue machine", "red machine")

    assert list_exercises(other_api_client) == ["blue machine"]
