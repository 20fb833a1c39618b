from dataclasses import replace

import pytest

from chalkline.catalog.models import Product
from chalkline.catalog.tests.builders import create_product
from chalkline.logbook.payloads import MealItemData
from chalkline.logbook.tests.builders import build_meal, sync_entries

UNKNOWN_BARCODE = "2000000000008"


def get_product(api_client, barcode):
    return api_client.get(f"/api/v1/foods/{barcode}")


def sync_product_meal(api_client, barcode, **fields):
    entry = build_meal(150, name="Seed bar")
    sync_entries(api_client, replace(entry, meal=replace(entry.meal, barcode=barcode, **fields)))


def test_product_is_found_despite_an_invalid_check_digit(api_client):
    create_product("5000000000017")

    body = get_product(api_client, "5000000000017").json()

    assert body.items() >= {"name": "Oat bar", "servingG": 40, "kcal100": 410}.items()


@pytest.mark.parametrize(
    ("stored", "scanned"),
    [
        ("0049000028911", "049000028911"),
        ("0049000028911", "0049000028911"),
        ("0049000028911", "00049000028911"),
        ("0042100005264", "04252614"),
        ("20891091", "0000020891091"),
    ],
)
def test_product_is_found_by_any_spelling_of_its_barcode(api_client, stored, scanned):
    create_product(stored)

    assert get_product(api_client, scanned).json()["barcode"] == stored


@pytest.mark.parametrize("barcode", [UNKNOWN_BARCODE, "2000000000009", "123", "abc", "1" * 40])
def test_unmatched_barcode_is_not_found(api_client, barcode):
    response = get_product(api_client, barcode)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_product_entered_by_hand_is_known_next_time(api_client):
    sync_product_meal(api_client, UNKNOWN_BARCODE, grams=30)

    body = get_product(api_client, UNKNOWN_BARCODE).json()

    assert body.items() >= {"name": "Seed bar", "servingG": 30, "kcal100": 500}.items()


@pytest.mark.parametrize(("grams", "expected"), [(30, True), (None, False)])
def test_product_entered_by_hand_says_whether_it_was_weighed(api_client, grams, expected):
    sync_product_meal(api_client, UNKNOWN_BARCODE, grams=grams)

    assert get_product(api_client, UNKNOWN_BARCODE).json()["isWeighed"] is expected


def test_product_entered_by_hand_stays_private(api_client, other_api_client):
    sync_product_meal(api_client, UNKNOWN_BARCODE)

    assert get_product(other_api_client, UNKNOWN_BARCODE).status_code == 404
    assert not Product.objects.exists()


@pytest.mark.parametrize(("corrected", "expected_kcal100"), [(True, 300), (False, 410)])
def test_only_a_corrected_item_overrides_a_known_product(api_client, corrected, expected_kcal100):
    barcode = "5000000000017"
    create_product(barcode)
    item = MealItemData(
        name="Oat bar", food_id="product", barcode=barcode, grams=50, kcal=150, corrected=corrected
    )

    sync_product_meal(api_client, barcode, items=[item])

    assert get_product(api_client, barcode).json()["kcal100"] == expected_kcal100


def test_amount_eaten_does_not_become_the_serving_of_a_known_product(api_client):
    create_product("0049000028911", serving_g=40)

    sync_product_meal(api_client, "049000028911", grams=50)

    assert get_product(api_client, "049000028911").json()["servingG"] == 40


def test_product_entered_with_a_tiny_weight_stays_readable(api_client):
    sync_product_meal(api_client, UNKNOWN_BARCODE, grams=5e-324)

    assert get_product(api_client, UNKNOWN_BARCODE).status_code == 200
