import pytest

from chalkline.accounts.tests.builders import set_profile
from chalkline.analytics.tests.helpers import post_goal
from chalkline.dashboards.models import MAX_WIDGET_COUNT
from chalkline.logbook.tests.builders import build_meal, build_sleep, build_workout, create_entries
from chalkline.workflows.exercises import rename_exercise

URL = "/api/v1/dashboards"


def build_widget(key="kcal", **fields):
    return {"type": "bar", "metricKeys": [key], "range": "7d", "aggregation": "avg"} | fields


def create_dashboard(api_client, *widgets):
    dashboard = api_client.post(URL, {"title": "Cut", "widgets": widgets}).json()
    return f"{URL}/{dashboard['id']}"


def list_dashboards(api_client):
    return api_client.get(URL).json()["results"]


@pytest.mark.parametrize(
    ("goal_type", "expected_key"),
    [
        ("lose_fat", "weight_trend"),
        ("build_muscle", "weight_trend"),
        ("strength", "volume"),
        ("health", "sleep_hours"),
    ],
)
def test_starter_dashboard_suits_the_goal(api_client, user, goal_type, expected_key):
    set_profile(user, goal_type=goal_type)
    [starter] = list_dashboards(api_client)

    widgets = api_client.get(f"{URL}/{starter['id']}").json()["widgets"]

    assert widgets[0]["chart"]["series"][0]["metric"]["key"] == expected_key


def test_deleted_starter_dashboard_stays_deleted(api_client):
    [starter] = list_dashboards(api_client)

    api_client.delete(f"{URL}/{starter['id']}")

    assert list_dashboards(api_client) == []


def test_dashboard_loads_with_the_data_of_every_widget(api_client, user):
    create_entries(user, build_meal(2000), build_sleep(7))
    url = create_dashboard(api_client, build_widget(), build_widget("sleep_hours", type="stat"))

    charts = [widget["chart"] for widget in api_client.get(url).json()["widgets"]]

    values = [(chart["title"], chart["series"][0]["value"]) for chart in charts]
    assert values == [("Calories", 2000), ("Sleep", 7)]


def test_widgets_of_one_entry_kind_share_a_query(api_client, django_assert_max_num_queries):
    url = create_dashboard(api_client, *map(build_widget, ("kcal", "protein_g", "fat_g")))

    with django_assert_max_num_queries(5):
        api_client.get(url)


def test_reordered_widgets_keep_their_ids(api_client):
    url = create_dashboard(api_client, build_widget(), build_widget("fat_g"))
    reversed_widgets = api_client.get(url).json()["widgets"][::-1]

    response = api_client.patch(url, {"widgets": reversed_widgets})

    assert response.json()["widgets"] == reversed_widgets


def test_renaming_keeps_the_widgets(api_client):
    url = create_dashboard(api_client, build_widget())

    dashboard = api_client.patch(url, {"title": "Bulk"}).json()

    assert (dashboard["title"], len(dashboard["widgets"])) == ("Bulk", 1)


def test_adding_the_same_widget_twice_adds_it_once(api_client):
    url = create_dashboard(api_client, build_widget())

    api_client.post(f"{url}/widgets", build_widget("fat_g"))
    widgets = api_client.post(f"{url}/widgets", build_widget("fat_g")).json()["widgets"]

    assert [widget["metricKeys"] for widget in widgets] == [["kcal"], ["fat_g"]]


@pytest.mark.parametrize(
    "changes",
    [
        {"title": " "},
        {"widgets": [{"type": "bar"}]},
        {"widgets": [build_widget("vibes")]},
        {"widgets": [build_widget(metricKeys=[])]},
        {"widgets": [build_widget()] * (MAX_WIDGET_COUNT + 1)},
        {"widgets": [build_widget(id="00000000-0000-4000-8000-000000000000")] * 2},
    ],
)
def test_invalid_change_is_refused(api_client, changes):
    url = create_dashboard(api_client)

    assert api_client.patch(url, changes).json()["code"] == "invalid_input"


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("get", ""), ("put", ""), ("patch", ""), ("delete", ""), ("post", "/widgets")],
)
def test_dashboard_of_another_user_is_not_found(api_client, other_api_client, method, suffix):
    url = create_dashboard(api_client)

    assert getattr(other_api_client, method)(url + suffix).status_code == 404


def test_widgets_and_goals_follow_a_renamed_exercise(api_client, user):
    create_entries(user, build_workout("sled shove"))
    url = create_dashboard(api_client, build_widget("e1rm:sled shove"))
    post_goal(api_client, "e1rm:sled shove", 150)

    rename_exercise(user=user, exercise="sled shove", new_name="leg press")

    [series] = api_client.get(url).json()["widgets"][0]["chart"]["series"]
    assert (series["metric"]["key"], series["goal"]) == ("e1rm:leg press", 150)


def test_widget_id_that_is_not_a_uuid_maps_to_a_stable_one(api_client):
    url = create_dashboard(api_client, build_widget(id="first"))
    [widget] = api_client.get(url).json()["widgets"]

    dashboard = api_client.patch(url, {"widgets": [build_widget("weight", id="first")]}).json()

    assert dashboard["widgets"][0]["id"] == widget["id"]
