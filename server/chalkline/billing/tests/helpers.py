from django.test import Client

from dev.fakes.payments import build_event


def create_link(api_client, **selection):
    return api_client.post("/api/v1/checkout-links", selection).json()["url"]


def open_checkout(api_client):
    """Return a browser that has followed a new checkout link of `api_client`."""
    browser = Client()
    browser.get(create_link(api_client))
    return browser


def submit_order(browser, plan="premium", promo_code=""):
    return browser.post("/checkout/order", {"plan": plan, "promo_code": promo_code})


def buy_plan(browser, plan="premium", promo_code=""):
    return browser.post(submit_order(browser, plan, promo_code).url, follow=True)


def send_event(state, headers=None):
    body, signed_headers = build_event(state)
    headers = signed_headers if headers is None else headers
    return Client().post("/api/v1/payment-events", body, "application/json", headers=headers)


def get_plan(api_client):
    return api_client.get("/api/v1/usage").json()["plan"]


def get_subscription(api_client):
    return api_client.get("/api/v1/plans/current").json()["subscription"]
