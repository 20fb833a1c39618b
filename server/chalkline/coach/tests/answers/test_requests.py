import pytest

from chalkline.coach.tests.answers.helpers import get_answer, get_reply
from chalkline.coach.tests.helpers import list_live_entries
from chalkline.logbook.tests.builders import build_custom, build_weight, create_entries


def get_dashboard(api_client, card):
    return api_client.get(f"/api/v1/dashboards/{card['dashboardId']}").json()


def list_goals(api_client):
    goals = api_client.get("/api/v1/goals").json()["results"]
    fields = ("metric", "target", "direction", "period")
    return [tuple(goal[field] for field in fields) for goal in goals if goal["active"]]


def test_dashboard_request_makes_a_widget_for_each_metric(api_client, history):
    [card] = get_reply(api_client, "Make a dashboard for my macros and weight")["cards"]

    dashboard = get_dashboard(api_client, card)

    keys = [key for widget in dashboard["widgets"] for key in widget["metricKeys"]]
    assert dashboard["title"] == "Macros and weight"
    assert keys == ["weight_trend", "protein_g", "carbs_g", "fat_g"]


def test_widget_is_added_to_the_named_dashboard(api_client):
    [card] = get_reply(api_client, "Add protein to my overview dashboard")["cards"]

    assert get_dashboard(api_client, card)["widgets"][-1]["metricKeys"] == ["protein_g"]


def test_chart_covers_the_period_asked_for(api_client, history):
    [card] = get_reply(api_client, "Chart my bench this year")["cards"]

    assert card["chart"]["startDate"] == "2027-01-01"
    assert [point["value"] for point in card["chart"]["series"][0]["points"]] == [117.33]


def test_chart_card_can_be_saved_as_a_widget(api_client, history):
    [card] = get_reply(api_client, "Heatmap of my workouts")["cards"]
    dashboard_id = api_client.post("/api/v1/dashboards", {"title": "Mine"}).json()["id"]

    response = api_client.post(f"/api/v1/dashboards/{dashboard_id}/widgets", card["config"])

    assert response.json()["widgets"][0]["chart"] == card["chart"]


def test_unknown_metric_gets_the_nearest_ones(api_client, user):
    create_entries(user, build_custom("typing_accuracy", 97))

    follow_ups = get_reply(api_client, "Chart my accuracy")["followUps"]

    assert follow_ups[0]["text"] == "Chart my typing accuracy"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Aim for 160 g protein a day", ("protein_g", 160, "atLeast", "day")),
        ("Set my calorie goal to 1,200", ("kcal", 1200, "toward", "day")),
        ("I want to train four times a week", ("training_days", 4, "atLeast", "week")),
        ("Goal: 10k steps a day", ("custom:steps", 10_000, "atLeast", "day")),
        ("I want to meditate every day", ("habit:meditation", 1, "atLeast", "day")),
        ("My goal weight is 75 kg", ("weight", 75, "toward", "day")),
    ],
)
def test_goal_is_set_and_nothing_is_logged(api_client, text, expected):
    get_reply(api_client, text)

    assert (list_goals(api_client), list_live_entries(api_client)) == ([expected], [])


def test_amount_to_lose_becomes_a_target_weight(api_client, user):
    create_entries(user, build_weight(80))

    get_reply(api_client, "I want to lose 4 kg in 10 weeks")

    assert list_goals(api_client) == [("weight", 76, "toward", "day")]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Set my calorie goal to 1199", "under 1,200 kcal"),
        ("Aim for 7000 calories a week", "under 1,200 kcal"),
        ("I want to lose 8 kg in 4 weeks", "at least 10 weeks"),
        ("Set my goal weight to 30 kg", "a goal weight that low"),
        ("I want to weigh 80 lb", "a goal weight that low"),
        ("I want to lose 45 kg", "a goal weight that low"),
        ("I want to lose 1 kg a week", "0.8 kg a week"),
        ("I want to sleep 30 hours a night", "A day has 24 hours"),
    ],
)
def test_unsafe_or_impossible_goal_is_not_set(api_client, user, text, expected):
    create_entries(user, build_weight(80))

    assert expected in get_answer(api_client, text)
    assert list_goals(api_client) == []


def test_goal_is_paused(api_client):
    get_reply(api_client, "Aim for 160 g protein a day")

    get_reply(api_client, "Pause my protein goal")

    assert list_goals(api_client) == []


@pytest.mark.parametrize(
    ("question", "is_offered"),
    [("What's my bench PR?", True), ("How has my bench changed?", False)],
)
def test_chart_is_offered_only_when_none_is_shown(api_client, history, question, is_offered):
    labels = [item["label"] for item in get_reply(api_client, question)["followUps"]]

    assert labels
    assert ("Chart it" in labels) == is_offered
