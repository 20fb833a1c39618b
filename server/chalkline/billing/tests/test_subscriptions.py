from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.accounts.tests.builders import create_api_client
from chalkline.billing.errors import PaymentProviderError
from chalkline.billing.models import PromoCode
from chalkline.billing.tasks import end_lapsed_subscriptions
from chalkline.billing.tests.helpers import (
    buy_plan,
    get_plan,
    get_subscription,
    open_checkout,
    send_event,
    submit_order,
)
from dev.fakes.payments import FakePaymentProvider, build_event, build_paid_state


@pytest.fixture
def paid_state(user, browser):
    submit_order(browser, "basic", "TEST10")
    return build_paid_state(user.checkouts.get().id, "basic")


@pytest.fixture
def subscription(user, browser):
    buy_plan(browser, "basic")
    return user.subscriptions.get()


@pytest.fixture
def staff_browser(client):
    client.force_login(User.objects.create_superuser("staff@example.com"))
    return client


def grant_plan(staff_browser, user, plan, period_ends_at):
    fields = {"period_ends_at_0": period_ends_at.date(), "period_ends_at_1": period_ends_at.time()}
    staff_browser.post(
        "/admin/billing/subscription/add/", {"user": user.id, "plan": plan, **fields}
    )


def test_unsigned_event_is_refused(api_client, paid_state):
    assert send_event(paid_state, headers={}).status_code == 400
    assert get_plan(api_client) == "free"


def test_altered_event_is_refused(paid_state):
    _, headers = build_event(paid_state)

    assert send_event(replace(paid_state, plan="premium"), headers).status_code == 400


def test_repeated_event_counts_once(user, paid_state):
    responses = [send_event(paid_state), send_event(paid_state)]

    assert [response.status_code for response in responses] == [204, 204]
    assert (user.subscriptions.count(), PromoCode.objects.get().redemption_count) == (1, 1)


@pytest.mark.parametrize("order_states", [list, reversed])
def test_latest_state_wins_in_any_order_of_arrival(api_client, paid_state, order_states):
    canceled_at = paid_state.changed_at + timedelta(seconds=1)
    canceled_state = replace(paid_state, is_renewing=False, changed_at=canceled_at)

    for state in order_states([paid_state, canceled_state]):
        send_event(state)

    assert get_subscription(api_client)["isRenewing"] is False


def test_event_for_an_unknown_checkout_is_acknowledged():
    assert send_event(build_paid_state(uuid4(), "basic")).status_code == 204


def test_plan_change_applies_at_once(api_client, browser, subscription):
    browser.post("/checkout/change", {"plan": "premium"})

    assert get_plan(api_client) == "premium"


def test_plan_change_needs_a_purchased_subscription(api_client, browser):
    browser.post("/checkout/change", {"plan": "premium"})

    assert get_plan(api_client) == "free"


def test_unreachable_provider_changes_nothing(api_client, browser, subscription):
    with patch.object(FakePaymentProvider, "change_plan", side_effect=PaymentProviderError):
        page = browser.post("/checkout/change", {"plan": "premium"}, follow=True)

    assert "your plan hasn’t changed" in page.text
    assert get_plan(api_client) == "basic"


def test_cancellation_keeps_the_plan_for_the_paid_period(api_client, browser, subscription):
    browser.post(f"/checkout/cancel/{subscription.id}")

    assert (get_plan(api_client), get_subscription(api_client)["isRenewing"]) == ("basic", False)


def test_canceled_subscription_can_be_resumed(api_client, browser, subscription):
    browser.post(f"/checkout/cancel/{subscription.id}")

    browser.post(f"/checkout/resume/{subscription.id}")

    assert get_subscription(api_client)["isRenewing"] is True


def test_another_user_cannot_cancel_a_subscription(api_client, other_api_client, subscription):
    open_checkout(other_api_client).post(f"/checkout/cancel/{subscription.id}")

    assert get_subscription(api_client)["isRenewing"] is True


@pytest.mark.parametrize(
    ("is_renewing", "days_after_period", "expected_plan"),
    [(False, -1, "basic"), (False, 0, "free"), (True, 2, "basic"), (True, 3, "free")],
)
def test_plan_lapses_after_its_period_and_any_renewal_grace(
    user, paid_state, time_machine, is_renewing, days_after_period, expected_plan
):
    send_event(replace(paid_state, is_renewing=is_renewing))
    time_machine.move_to(paid_state.period_ends_at + timedelta(days=days_after_period))

    end_lapsed_subscriptions()

    assert get_plan(create_api_client(user)) == expected_plan


def test_admin_grants_a_plan(user, api_client, staff_browser):
    grant_plan(staff_browser, user, "premium", timezone.now() + timedelta(days=1))

    assert get_plan(api_client) == "premium"


def test_lapsed_grant_returns_to_the_purchased_plan(
    user, subscription, staff_browser, time_machine
):
    grant_plan(staff_browser, user, "premium", timezone.now() + timedelta(days=1))
    time_machine.move_to(timezone.now() + timedelta(days=2))

    end_lapsed_subscriptions()

    assert get_plan(create_api_client(user)) == "basic"


@pytest.mark.parametrize(
    "path", ["billing/price", "billing/promocode", "billing/subscription", "accounts/user"]
)
def test_admin_list_opens(staff_browser, subscription, path):
    assert staff_browser.get(f"/admin/{path}/").status_code == 200


def test_admin_ends_a_subscription(api_client, staff_browser, subscription):
    fields = {"plan": "basic", "period_ends_at_0": "2020-01-01", "period_ends_at_1": "00:00"}

    staff_browser.post(f"/admin/billing/subscription/{subscription.id}/change/", fields)

    assert get_plan(api_client) == "free"
