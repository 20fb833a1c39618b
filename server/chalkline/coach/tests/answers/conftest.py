import pytest

from chalkline.analytics.tests.helpers import post_goal
from chalkline.logbook.payloads import MealItemData
from chalkline.logbook.tests.builders import (
    build_habit,
    build_meal,
    build_set,
    build_sleep,
    build_weight,
    build_workout,
    create_entries,
)


@pytest.fixture
def history(api_client, user):
    """A small logbook up to Friday 8 January. Weight falls by 100 g a day, to 80 kg."""
    salmon = MealItemData(name="Salmon", grams=200, kcal=400, protein_g=44)
    run = build_set("running", load=0, reps=None, distance_m=5000, duration_sec=1500)
    create_entries(
        user,
        build_meal(900, protein_g=60),
        build_meal(2000, protein_g=170, name="Fish supper", items=[salmon], days_ago=1),
        build_meal(2800, protein_g=100, days_ago=5),
        build_meal(2200, protein_g=160, days_ago=7),
        *(build_sleep(hours, days_ago=age) for age, hours in {0: 6.5, 1: 8, 3: 5}.items()),
        build_weight(100, days_ago=200),
        build_weight(83, days_ago=30),
        build_weight(80),
        build_workout(load=90, reps=10, days_ago=10, note="Felt strong"),
        build_workout(load=110, reps=2, set_count=3, days_ago=3),
        build_workout(sets=[run], days_ago=1),
        *(build_habit("meditation", days_ago=age) for age in (1, 2, 3, 5)),
    )
    post_goal(api_client, "protein_g", 160)
    post_goal(api_client, "kcal", 2300, "toward")
    post_goal(api_client, "weight", 77.9, "toward")
    post_goal(api_client, "training_days", 3, period="week")
