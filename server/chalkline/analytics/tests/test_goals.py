import pytest

from chalkline.accounts.tests.builders import set_profile
from chalkline.analytics.goals.implied import list_implied_goals
from chalkline.analytics.goals.services import update_goal
from chalkline.analytics.models import Goal
from chalkline.analytics.tests.helpers import post_goal
from chalkline.logbook.tests.builders import (
    build_custom,
    build_habit,
    build_meal,
    build_weight,
    build_workout,
    create_entries,
)


def list_goals(api_client):
    return api_client.get("/api/v1/goals").json()["results"]


def test_second_goal_for_a_metric_and_period_replaces_the_first(api_client):
    goal_id = post_goal(api_client, target=150).json()["id"]

    post_goal(api_client, target=160)

    assert [(goal["id"], goal["target"]) for goal in list_goals(api_client)] == [(goal_id, 160)]


def test_update_keeps_a_change_made_after_the_goal_was_read(api_client):
    stale_goal = Goal.objects.get(id=post_goal(api_client, target=150).json()["id"])
    post_goal(api_client, target=160)

    update_goal(goal=stale_goal, active=False)

    assert [(goal["target"], goal["active"]) for goal in list_goals(api_client)] == [(160, False)]


def test_resuming_a_goal_pauses_the_one_that_replaced_it(api_client):
    paused_id = post_goal(api_client, target=150, active=False).json()["id"]
    post_goal(api_client, target=160)

    api_client.patch(f"/api/v1/goals/{paused_id}", {"active": True})

    assert [goal["target"] for goal in list_goals(api_client) if goal["active"]] == [150]


def test_deleted_goal_is_not_listed(api_client):
    api_client.delete(f"/api/v1/goals/{post_goal(api_client).json()['id']}")

    assert list_goals(api_client) == []


@pytest.mark.parametrize("method", ["get", "put", "patch", "delete"])
def test_goal_of_another_user_is_not_found(api_client, other_api_client, method):
    goal_id = post_goal(api_client).json()["id"]

    assert getattr(other_api_client, method)(f"/api/v1/goals/{goal_id}").status_code == 404


@pytest.mark.parametrize(
    "fields",
    [
        {"metric": "vibes"},
        {"target": 0},
        {"target": "NaN"},
        {"metric": "weight", "target": 10},
        {"metric": "weight", "target": 80, "unit": "km"},
        {"metric": "sleep_hours", "target": 25},
        {"metric": "training_days", "target": 8, "period": "week"},
    ],
)
def test_impossible_goal_is_refused(api_client, fields):
    assert post_goal(api_client, **fields).json()["code"] == "invalid_input"


def test_weight_goal_keeps_the_unit_it_was_given_in(api_client, user):
    set_profile(user, units="lb")
    post_goal(api_client, "weight", 171, "toward")
    set_profile(user, units="kg")

    [goal] = list_goals(api_client)

    assert (goal["target"], goal["unit"], goal["progress"]["target"]) == (171, "lb", 77.56)


def test_daily_goal_reports_today_and_the_last_seven_days(api_client, user):
    protein_by_age = {0: 120, 1: 160, 2: 159}
    create_entries(
        user, *(build_meal(protein_g=grams, days_ago=age) for age, grams in protein_by_age.items())
    )

    progress = post_goal(api_client).json()["progress"]

    assert (progress["current"], progress["remaining"], progress["fraction"]) == (120, 40, 0.75)
    assert [day["isMet"] for day in progress["days"]] == [None] * 4 + [False, True, False]


def test_unlogged_finished_day_misses_a_habit_goal(api_client, user):
    create_entries(user, build_habit(days_ago=1))

    progress = post_goal(api_client, "habit:stretch", 1).json()["progress"]

    assert [day["isMet"] for day in progress["days"]] == [False] * 5 + [True, None]


def test_weekly_goal_counts_training_days_since_monday(api_client, user):
    create_entries(user, *(build_workout(days_ago=count) for count in (0, 0, 4, 5)))

    progress = post_goal(api_client, "training_days", 4, period="week").json()["progress"]

    assert (progress["current"], progress["isMet"]) == (2, False)


def test_weight_goal_measures_the_trend_from_its_start_date(api_client, user):
    create_entries(user, build_weight(100, days_ago=200), build_weight(80))
    post_goal(api_client, "weight", 77.9, "toward")
    user.goals.update(start_date="2026-12-09")

    progress = list_goals(api_client)[0]["progress"]

    assert (progress["current"], progress["remaining"], progress["fraction"]) == (80.9, -3, 0.5)
    assert progress["projectedDate"] == "2027-02-07"


def test_weight_goal_is_met_once_the_trend_passes_it(api_client, user):
    create_entries(user, build_weight(100, days_ago=200), build_weight(80))
    post_goal(api_client, "weight", 82, "toward")
    user.goals.update(start_date="2026-12-09")

    assert list_goals(api_client)[0]["progress"]["isMet"]


@pytest.mark.parametrize(
    ("own_targets", "expected"),
    [
        ({"protein_g": 150}, {}),
        ({"kcal": 2000, "protein_g": 150}, {"fat_g": 60, "carbs_g": 215}),
        ({"kcal": 2000, "protein_g": 150, "fat_g": 100}, {"carbs_g": 125}),
    ],
)
def test_calorie_goal_implies_the_missing_macro_targets(own_targets, expected):
    goals = [Goal(metric=key, target=target, period="day") for key, target in own_targets.items()]

    assert {goal.metric: goal.target for goal in list_implied_goals(goals)} == expected


@pytest.mark.parametrize(
    ("key", "expected"), [("steps", "custom:steps"), ("stretch", "habit:stretch")]
)
def test_goal_accepts_the_key_that_entries_use(user, api_client, key, expected):
    create_entries(user, build_custom("steps"), build_habit("stretch"))

    assert post_goal(api_client, key, 1).json()["metric"] == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("calories", "kcal"),
        ("proteinG", "protein_g"),
        ("workouts", "training_days"),
        ("steps", "custom:steps"),
        ("Cold shower", "habit:cold_shower"),
    ],
)
def test_metric_alias_is_stored_as_its_key(api_client, user, name, expected):
    create_entries(user, build_habit("Cold shower"))

    assert post_goal(api_client, name, 3, period="week").json()["metric"] == expected


def test_user_can_set_a_calorie_goal_that_the_coach_would_not_propose(api_client):
    assert post_goal(api_client, "kcal", 1_000).status_code == 201
