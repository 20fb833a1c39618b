import pytest

from chalkline.accounts.tests.builders import set_profile
from chalkline.import_export.tests.conftest import persistent_connection
from config.tests.routes.operations import add_sample_objects
from dev.route_samples.objects import PRIVATE_TEXT
from dev.route_samples.requests import build_samples
from dev.seed.billing import seed_billing

__all__ = ["persistent_connection"]


@pytest.fixture
def samples(user):
    """Return a request for each operation, against real objects of `user`."""
    seed_billing()
    set_profile(user, display_name=PRIVATE_TEXT, plan="premium", llm_consent=True)
    return build_samples(add_sample_objects(user))
