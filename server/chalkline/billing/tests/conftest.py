import pytest

from chalkline.billing.tests.helpers import open_checkout
from dev.seed.billing import seed_billing


@pytest.fixture(autouse=True)
def prices_and_promo_code(db):
    seed_billing()


@pytest.fixture
def browser(api_client):
    return open_checkout(api_client)
