from decimal import Decimal

import pytest
from django.utils import timezone

from chalkline.accounts.tests.builders import create_api_client, create_user
from chalkline.billing.models import Price, PromoCode
from chalkline.billing.promo_codes import RESERVATION_LIFETIME, compute_first_amount
from chalkline.billing.quotas import MAX_DAILY_PROMO_ATTEMPTS
from chalkline.billing.tests.helpers import (
    buy_plan,
    get_plan,
    get_subscription,
    open_checkout,
    submit_order,
)
from chalkline.core.tests.concurrency import run_concurrently


def look_up_code(api_client, code):
    return api_client.post("/api/v1/promo-codes/lookup", {"code": code})


@pytest.fixture
def single_use_code(db):
    return PromoCode.objects.create(code="ONCE", percent_off=50, max_redemptions=1).code


@pytest.mark.parametrize("code", ["TEST10", "test10", " Test 10 "])
def test_code_matches_as_typed(api_client, code):
    assert look_up_code(api_client, code).json() == {"code": "TEST10", "percentOff": 10}


def test_unknown_code_is_refused(api_client):
    assert look_up_code(api_client, "TEST11").json()["message"] == "Code not valid"


def test_expired_code_is_refused(browser):
    PromoCode.objects.update(expires_at=timezone.now())

    assert "Code not valid" in submit_order(browser, promo_code="TEST10").text


def test_failed_lookups_are_rate_limited(api_client):
    for index in range(MAX_DAILY_PROMO_ATTEMPTS):
        look_up_code(api_client, f"UNKNOWN{index}")

    assert look_up_code(api_client, "TEST10").status_code == 429


def test_provider_charges_the_discounted_amount(browser):
    assert "Pay £8.99" in browser.get(submit_order(browser, "premium", "TEST10").url).text


@pytest.mark.parametrize(
    ("amount", "currency", "percent_off", "expected"),
    [("9.99", "GBP", 10, "8.99"), ("9.99", "GBP", 50, "4.99"), ("999", "JPY", 10, "899")],
)
def test_discount_rounds_down_to_the_smallest_unit(amount, currency, percent_off, expected):
    price = Price(amount=Decimal(amount), currency=currency)

    assert compute_first_amount(price, PromoCode(percent_off=percent_off)) == Decimal(expected)


def test_account_redeems_a_code_once(api_client, browser):
    buy_plan(browser, promo_code="TEST10")

    assert look_up_code(api_client, "TEST10").status_code == 400


def test_open_checkout_reserves_the_last_redemption_for_its_user(
    api_client, other_api_client, browser, single_use_code
):
    submit_order(browser, promo_code=single_use_code)

    assert look_up_code(api_client, single_use_code).status_code == 200
    assert look_up_code(other_api_client, single_use_code).status_code == 400


def test_reservation_of_an_abandoned_checkout_expires(
    other_user, browser, single_use_code, time_machine
):
    submit_order(browser, promo_code=single_use_code)

    time_machine.move_to(timezone.now() + RESERVATION_LIFETIME)

    assert look_up_code(create_api_client(other_user), single_use_code).status_code == 200


def test_redemption_counts_after_its_account_is_erased(
    user, other_api_client, browser, single_use_code
):
    buy_plan(browser, promo_code=single_use_code)

    user.delete()

    assert look_up_code(other_api_client, single_use_code).status_code == 400


@pytest.mark.parametrize("percent_off", [50, 100])
def test_redemption_limit_holds_under_concurrency(transactional_db, percent_off):
    PromoCode.objects.create(code="FIRST2", percent_off=percent_off, max_redemptions=2)
    browsers = [open_checkout(create_api_client(create_user())) for _ in range(6)]

    responses = run_concurrently(lambda index: submit_order(browsers[index], "basic", "FIRST2"), 6)

    assert [response.status_code for response in responses].count(302) == 2


def test_full_discount_grants_a_month_without_a_payment_provider(user, settings, time_machine):
    settings.PAYMENT_PROVIDER = ""
    PromoCode.objects.create(code="GIFT", percent_off=100)
    time_machine.move_to("2027-01-08T12:00:00Z", tick=False)
    api_client = create_api_client(user)

    submit_order(open_checkout(api_client), "premium", "GIFT")

    assert get_plan(api_client) == "premium"
    assert get_subscription(api_client) == {
        "periodEndsAt": "2027-02-08T12:00:00Z",
        "isRenewing": False,
        "isPurchased": False,
    }
