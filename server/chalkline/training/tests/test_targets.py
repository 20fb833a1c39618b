from chalkline.logbook.tests.builders import build_workout, create_entries
from chalkline.training.tests.builders import build_step, create_plan


def list_exercise_targets(api_client):
    return api_client.get("/api/v1/exercise-targets").json()["results"]


def get_step_target(api_client, **fields):
    return create_plan(api_client, steps=[build_step(**fields)])["steps"][0]["targets"]["target"]


def test_planned_load_in_the_other_unit_is_rounded_to_plates(api_client):
    assert get_step_target(api_client, load=225, loadUnit="lb")["load"] == 102.5


def test_step_takes_its_load_from_a_session_of_any_age(api_client, user):
    create_entries(
        user,
        build_workout("squat", load=110, days_ago=410),
        build_workout("squat", load=120, days_ago=400),
    )

    assert get_step_target(api_client, load=None)["load"] == 120


def test_exercise_outside_a_plan_progresses_from_its_last_session(api_client, user):
    create_entries(user, build_workout("squat", load=120, days_ago=2))

    assert list_exercise_targets(api_client)[0]["target"]["load"] == 122.5


def test_following_targets_rise_by_one_increment_each(api_client, user):
    create_entries(user, build_workout("squat", load=120, days_ago=2))

    [targets] = list_exercise_targets(api_client)

    assert [target["load"] for target in targets["followingTargets"]] == [125, 127.5, 130]


def test_session_that_was_cut_short_keeps_its_load(api_client, user):
    create_entries(user, *(build_workout("squat", load=120, days_ago=age) for age in (5, 5, 5, 2)))

    assert list_exercise_targets(api_client)[0]["target"]["load"] == 120


def test_previous_sets_are_from_the_rep_range_of_the_step(api_client, user):
    create_entries(
        user,
        build_workout("squat", load=120, reps=5, days_ago=4),
        build_workout("squat", load=80, reps=12, days_ago=2),
    )

    [step] = create_plan(api_client)["steps"]

    assert step["targets"]["previousSets"] == [{"load": 120, "amount": 5}]
