import pytest

from chalkline.accounts.tests.builders import set_profile
from chalkline.training.tests.builders import PLANS_URL, build_step, create_plan, list_plans


def update_step(api_client, plan, **changes):
    body = {"title": plan["title"], "steps": [plan["steps"][0] | changes]}
    return api_client.put(f"{PLANS_URL}/{plan['id']}", body).json()["steps"][0]


def test_plan_lists_its_steps_in_order_under_canonical_names(api_client):
    create_plan(api_client, steps=[build_step("RDL"), build_step("Bench Press (Barbell)")])

    [plan] = list_plans(api_client)

    assert [step["exercise"] for step in plan["steps"]] == ["romanian deadlift", "bench press"]


def test_load_without_a_unit_takes_the_profile_unit(api_client, user):
    set_profile(user, units="lb")

    assert create_plan(api_client)["steps"][0]["loadUnit"] == "lb"


@pytest.mark.parametrize(
    ("changes", "is_restarted"),
    [({"restSec": 120}, False), ({"sets": 4}, False), ({"load": 80}, True), ({"reps": 8}, True)],
)
def test_only_a_new_load_or_rep_count_restarts_progression(api_client, changes, is_restarted):
    plan = create_plan(api_client)

    step = update_step(api_client, plan, **changes)

    assert (step["prescribedAt"] != plan["steps"][0]["prescribedAt"]) is is_restarted


@pytest.mark.parametrize(
    "steps",
    [
        [],
        [build_step()] * 31,
        [build_step(sets=0)],
        [build_step(reps=101)],
        [build_step(reps=None)],
        [build_step(durationSec=30)],
        [build_step(load=-1)],
        [build_step(load="NaN")],
        [build_step(restSec=10**12)],
        [build_step(exercise=" ")],
    ],
)
def test_invalid_plan_is_rejected(api_client, steps):
    response = api_client.post(PLANS_URL, {"title": "Legs", "steps": steps})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_input")
    assert list_plans(api_client) == []


def test_deleted_plan_is_not_listed(api_client):
    api_client.delete(f"{PLANS_URL}/{create_plan(api_client)['id']}")

    assert list_plans(api_client) == []


@pytest.mark.parametrize("method", ["get", "put", "delete"])
def test_plan_of_another_user_is_not_found(api_client, other_api_client, method):
    url = f"{PLANS_URL}/{create_plan(api_client)['id']}"

    assert getattr(other_api_client, method)(url).status_code == 404


def test_starter_plans_are_saved_unchanged(api_client):
    for starter in api_client.get(f"{PLANS_URL}/starters").json()["results"]:
        plan = create_plan(api_client, **starter)

        saved_names = [step["exercise"] for step in plan["steps"]]
        assert saved_names == [step["exercise"] for step in starter["steps"]]


def test_renamed_exercise_is_renamed_in_plans(api_client):
    create_plan(api_client, steps=[build_step("leg thing")])

    api_client.post("/api/v1/exercises/rename", {"exercise": "leg thing", "newName": "leg press"})

    assert list_plans(api_client)[0]["steps"][0]["exercise"] == "leg press"


def test_query_count_does_not_grow_with_plans(api_client, django_assert_max_num_queries):
    for title in "ABCDE":
        create_plan(api_client, title)

    with django_assert_max_num_queries(5):
        assert len(list_plans(api_client)) == 5
