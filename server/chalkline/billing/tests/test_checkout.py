from datetime import timedelta

import pytest
from django.contrib.staticfiles import finders
from django.test import Client
from django.utils import timezone

from chalkline.billing.models import Price
from chalkline.billing.tests.helpers import (
    buy_plan,
    create_link,
    get_plan,
    open_checkout,
    submit_order,
)


def test_plans_list_their_monthly_prices(api_client):
    plans = api_client.get("/api/v1/plans").json()["results"]

    assert {plan["key"]: plan["monthlyPrice"] for plan in plans} == {
        "free": None,
        "basic": {"amount": 4.99, "currency": "GBP"},
        "premium": {"amount": 9.99, "currency": "GBP"},
    }


def test_link_opens_the_page_with_its_selection(api_client, client):
    page = client.get(create_link(api_client, plan="basic", promoCode="TEST10"), follow=True)

    assert 'value="basic" required checked' in page.text
    assert "£4.49" in page.text


def test_link_expires_after_five_minutes(api_client, client, time_machine):
    link = create_link(api_client)

    time_machine.move_to(timezone.now() + timedelta(minutes=5, seconds=1))

    assert client.get(link, follow=True).status_code == 403


def test_altered_link_does_not_open_the_previous_accounts_page(browser, other_api_client):
    assert browser.get(create_link(other_api_client) + "x", follow=True).status_code == 403


def test_signing_out_of_the_app_closes_the_checkout(api_client, browser):
    api_client.post("/api/v1/auth/sign-out")

    assert browser.get("/checkout/").status_code == 403


def test_order_needs_a_csrf_token(api_client):
    browser = Client(enforce_csrf_checks=True)
    browser.get(create_link(api_client))

    assert submit_order(browser).status_code == 403


def test_promo_code_is_escaped_in_the_page(browser):
    assert "<script>" not in browser.get("/checkout/", {"promo_code": '"><script>'}).text


@pytest.mark.parametrize("plan", ["basic", "premium"])
def test_payment_grants_the_plan(api_client, browser, plan):
    buy_plan(browser, plan)

    assert get_plan(api_client) == plan


def test_unpaid_order_grants_nothing_on_its_result_page(user, api_client, browser):
    submit_order(browser)

    page = browser.get(f"/checkout/result/{user.checkouts.get().id}")

    assert "Confirming your payment" in page.text
    assert get_plan(api_client) == "free"


def test_result_of_another_user_is_not_found(user, browser, other_api_client):
    buy_plan(browser)

    response = open_checkout(other_api_client).get(f"/checkout/result/{user.checkouts.get().id}")

    assert response.status_code == 404


def test_subscriber_cannot_start_a_second_subscription(browser):
    buy_plan(browser, "basic")

    assert "You already have a subscription" in submit_order(browser, "premium").text


def test_unknown_plan_is_refused(browser):
    assert "Choose a plan." in submit_order(browser, "free").text


def test_plan_without_a_price_is_not_sold(browser):
    Price.objects.filter(plan="premium").delete()

    assert "This plan isn’t on sale" in submit_order(browser, "premium").text


def test_nothing_is_sold_without_a_payment_provider(user, browser, settings):
    settings.PAYMENT_PROVIDER = ""

    assert "Payments aren’t available" in submit_order(browser, promo_code="TEST10").text
    assert not user.checkouts.exists()


def test_typeface_of_the_pages_is_a_static_file():
    assert finders.find("inter/Inter[opsz,wght].ttf")
