import pytest

from chalkline.catalog.tests.builders import create_product, create_sample_foods
from chalkline.logbook.payloads import MealItemData
from chalkline.logbook.tests.builders import build_meal, sync_entries


@pytest.fixture(autouse=True)
def sample_foods(db):
    create_sample_foods()


def search_foods(api_client, query):
    return api_client.get("/api/v1/foods", {"q": query}).json()["results"]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("egg", "Egg"),
        ("RICE ", "White rice, cooked"),
        ("chiken brest", "Chicken breast, cooked"),
        ("strawberri", "Strawberries"),
        ("greek yogurt", "Greek yoghurt"),
        ("zucchini", "Courgette (zucchini)"),
        ("creme fraiche", "Crème fraîche"),
    ],
)
def test_plain_food_ranks_first(api_client, query, expected_name):
    create_product(name=query)

    assert search_foods(api_client, query)[0]["name"] == expected_name


def test_food_lists_its_usual_portion_first(api_client):
    portions = search_foods(api_client, "rice")[0]["portions"]

    assert portions[0] == {"quantity": 1, "unit": "cup", "grams": 158}


def test_product_is_found_by_its_brand(api_client):
    create_product(brand="Stoats")

    assert [food["name"] for food in search_foods(api_client, "stoats oat")] == ["Oat bar"]


def test_own_food_ranks_first_for_its_owner_only(api_client, other_api_client):
    item = MealItemData(name="Nana’s rice", kcal=400, corrected=True)
    sync_entries(api_client, build_meal(400, items=[item]))

    assert search_foods(api_client, "rice")[0]["name"] == "Nana’s rice"
    assert search_foods(other_api_client, "rice")[0]["name"] == "White rice, cooked"


@pytest.mark.parametrize("query", ["", "  ", "!&|:*'(", "zzqqx"])
def test_query_without_a_match_gives_no_results(api_client, query):
    assert search_foods(api_client, query) == []


def test_overlong_query_is_refused(api_client):
    assert api_client.get("/api/v1/foods", {"q": "a" * 101}).status_code == 400
