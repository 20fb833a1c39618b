from chalkline.accounts.tests.builders import set_profile
from chalkline.logbook.tests.builders import build_workout, create_entries


def create_sessions(user, exercise, loads_by_age):
    workouts = (
        build_workout(exercise, load=load, days_ago=age) for age, load in loads_by_age.items()
    )
    return create_entries(user, *workouts)


def get_overview(api_client):
    return api_client.get("/api/v1/records/overview").json()


def get_history(api_client, name):
    return api_client.get("/api/v1/records/exercise", {"name": name})


def test_overview_of_an_empty_logbook(api_client):
    expected = {"latestRecord": None, "latestRecordChart": None, "exercises": []}

    assert get_overview(api_client) == expected


def test_overview_flags_new_records_and_plateaus(api_client, user):
    create_sessions(user, "bench press", {7: 97.5, 0: 100})
    create_sessions(user, "squat", {22: 130, 15: 130, 8: 130, 1: 130})
    create_sessions(user, "deadlift", {2: 180})

    exercises = get_overview(api_client)["exercises"]

    assert [(item["label"], item["isNew"], item["isPlateau"]) for item in exercises] == [
        ("Bench press", True, False),
        ("Squat", False, True),
        ("Deadlift", False, False),
    ]


def test_latest_record_has_its_improvement(api_client, user):
    create_sessions(user, "bench press", {7: 97.5, 0: 100})

    record = get_overview(api_client)["latestRecord"]

    assert (record["value"], record["improvement"], record["unit"]) == (116.67, 2.92, "kg")


def test_records_are_in_the_profile_units(api_client, user):
    set_profile(user, units="lb")
    create_entries(user, build_workout(load=225, unit="lb"))

    [summary] = get_overview(api_client)["exercises"]

    assert (summary["maxLoad"], summary["estimatedOneRepMax"]) == (225, 262.5)


def test_record_history_lists_only_improvements(api_client, user):
    create_sessions(user, "squat", {21: 100, 14: 110, 7: 110, 0: 105})

    history = get_history(api_client, "squat").json()

    assert [record["date"] for record in history["records"]] == ["2026-12-25", "2026-12-18"]
    assert [entry["sets"][0]["load"] for entry in history["sessions"]] == [105, 110, 110, 100]


def test_exercise_that_only_another_user_logged_is_not_found(api_client, other_user):
    create_sessions(other_user, "squat", {0: 100})

    assert get_history(api_client, "squat").status_code == 404
