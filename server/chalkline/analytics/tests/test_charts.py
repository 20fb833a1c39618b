from datetime import UTC, date, datetime

import pytest

from chalkline.accounts.tests.builders import create_api_client, set_profile
from chalkline.analytics.tests.helpers import post_goal
from chalkline.logbook.tests.builders import (
    build_custom,
    build_habit,
    build_meal,
    build_set,
    build_sleep,
    build_weight,
    build_workout,
    create_entries,
    serialize_entry,
    sync_entries,
)


def get_series(api_client, key, **options):
    query = {"type": "line", "metricKeys": [key], "range": "7d", "aggregation": "avg"} | options
    response = api_client.get("/api/v1/chart", query)
    assert response.status_code == 200, response.content
    return response.json()["series"][0]


def get_values(api_client, key, **options):
    points = get_series(api_client, key, **options)["points"]
    return {point["date"]: point["value"] for point in points}


def get_time_today(hour):
    return datetime(2027, 1, 8, hour, tzinfo=UTC)


@pytest.mark.parametrize(
    ("key", "expected"),
    [
        ("training_days", 1),
        ("sets", 4),
        ("volume", 953.59),
        ("e1rm:bench press", 116.67),
        ("top_load:bench press", 100),
        ("max_reps:bench press", 10),
        ("reps:bench press", 15),
        ("muscle_sets:chest", 2),
        ("cardio_distance", 5),
        ("cardio_time", 25),
    ],
)
def test_training_metrics_skip_warm_ups_and_assistance(api_client, user, key, expected):
    bench_sets = [
        build_set(load=60, reps=20, set_type="warmup"),
        build_set(load=100, reps=5),
        build_set(load=100, reps=10, load_unit="lb"),
    ]
    run = build_set("running", load=0, reps=None, distance_m=5000, duration_sec=1500)
    assisted = build_workout("assisted pull-up", load=30)
    create_entries(user, build_workout(sets=bench_sets), build_workout(sets=[run]), assisted)

    assert get_values(api_client, key) == {"2027-01-08": expected}


def test_unlogged_day_is_a_gap_and_stays_out_of_the_average(api_client, user):
    create_entries(user, build_meal(2000, days_ago=3), build_meal(1000), build_meal(1400))

    series = get_series(api_client, "kcal")

    assert [point["date"] for point in series["points"]] == ["2027-01-05", "2027-01-08"]
    assert (series["value"], series["valueUnit"]) == (2200, "kcal a day")


def test_day_with_calories_only_has_unknown_protein(api_client, user):
    create_entries(user, build_meal(protein_g=None))

    assert get_series(api_client, "protein_g")["value"] is None


def test_series_omits_deleted_entries_and_other_users(api_client, user, other_user):
    create_entries(user, build_meal(deleted=True))
    create_entries(other_user, build_meal())

    assert get_values(api_client, "kcal") == {}


def test_weight_is_the_first_weigh_in_in_the_profile_units(api_client, user):
    set_profile(user, units="lb")
    create_entries(
        user,
        build_weight(80, days_ago=1),
        build_weight(82, occurred_at=get_time_today(13)),
        build_weight(151, unit="lb", occurred_at=get_time_today(7)),
    )

    assert get_values(api_client, "weight") == {"2027-01-07": 176.37, "2027-01-08": 151}


def test_trend_does_not_depend_on_the_range(api_client, user):
    create_entries(user, build_weight(100, days_ago=200), build_weight(80))

    week, year = (get_values(api_client, "weight_trend", range=key) for key in ("7d", "1y"))

    assert week["2027-01-08"] == year["2027-01-08"] == 80.9


def test_weight_change_is_a_weekly_rate_judged_against_the_goal(api_client, user):
    create_entries(user, build_weight(100, days_ago=200), build_weight(80))
    post_goal(api_client, "weight", 75, "toward")

    change = get_series(api_client, "weight_trend")["change"]

    assert change == {"value": -0.7, "unit": "kg a week", "sentiment": "positive"}


def test_amount_is_compared_with_the_preceding_range(api_client, user):
    create_entries(user, build_sleep(8, days_ago=7), build_sleep(6), build_sleep(0.5))

    change = get_series(api_client, "sleep_hours")["change"]

    assert change == {"value": -1.5, "unit": "h", "sentiment": "negative"}


@pytest.mark.parametrize(("aggregation", "expected"), [("sum", 10), ("avg", 5), ("last", 6)])
def test_custom_metric_uses_its_daily_aggregation(api_client, user, aggregation, expected):
    create_entries(
        user,
        build_custom("score", 4, aggregation=aggregation, occurred_at=get_time_today(8)),
        build_custom("score", 6, occurred_at=get_time_today(9)),
    )

    assert get_values(api_client, "custom:score") == {"2027-01-08": expected}


def test_custom_metric_converts_to_the_unit_of_its_definition(api_client, user):
    create_entries(user, build_custom("waist", 84, unit="cm", days_ago=1))
    create_entries(user, build_custom("waist", 33, unit="in"))

    assert get_values(api_client, "custom:waist")["2027-01-08"] == 83.82


def test_habit_tells_a_missed_day_from_an_unknown_one(api_client, user):
    create_entries(user, build_habit(done=False, days_ago=2), build_habit(), build_habit())

    assert get_values(api_client, "habit:stretch") == {"2027-01-06": 0, "2027-01-08": 1}


def test_bars_over_90_days_are_weekly_with_the_weekly_goal(api_client, user):
    create_entries(user, *(build_workout(days_ago=count) for count in (0, 4, 5)))
    post_goal(api_client, "training_days", 2, period="week")

    series = get_series(api_client, "training_days", type="bar", range="90d", aggregation="sum")

    assert series["goal"] == 2
    assert series["points"] == [
        {"date": "2026-12-28", "value": 1, "isGoalMet": False},
        {"date": "2027-01-04", "value": 2, "isGoalMet": True},
    ]


def test_chart_follows_local_dates_across_a_clock_change(user, time_machine):
    half_past_midnight_in_berlin = datetime(2027, 3, 28, 22, 30, tzinfo=UTC)
    time_machine.move_to(half_past_midnight_in_berlin)
    set_profile(user, timezone="Europe/Berlin")
    api_client = create_api_client(user)
    late_meal = serialize_entry(build_meal(300, occurred_at=half_past_midnight_in_berlin))
    del late_meal["localDate"]
    sync_entries(api_client, build_meal(2000, day=date(2027, 3, 28)), late_meal)

    values = get_values(api_client, "kcal", type="heatmap")

    assert values == {"2027-03-28": 2000, "2027-03-29": 300}


@pytest.mark.parametrize("key", ["vibes", "e1rm", "e1rm:", "kcal:squat"])
def test_unknown_metric_is_refused(api_client, key):
    query = {"type": "line", "metricKeys": [key], "range": "7d", "aggregation": "avg"}

    assert api_client.get("/api/v1/chart", query).json()["code"] == "invalid_input"


def test_metric_list_labels_what_the_user_logged(api_client, user):
    create_entries(user, build_workout(), build_habit("cold_shower"), build_custom("steps"))

    labels = {metric["label"] for metric in api_client.get("/api/v1/metrics").json()["results"]}

    assert {"Protein", "Bench press estimated 1RM", "Chest sets", "Cold shower", "Steps"} <= labels
