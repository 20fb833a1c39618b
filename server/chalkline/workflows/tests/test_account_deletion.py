from unittest.mock import patch

import pytest
from django.apps import apps
from django.core.files.base import ContentFile
from django.db.models import CASCADE
from django.utils import timezone

from chalkline.accounts.models import LoginCode, User
from chalkline.accounts.tests.builders import create_api_client
from chalkline.billing.errors import PaymentProviderError
from chalkline.billing.tests.helpers import buy_plan, open_checkout
from chalkline.uploads.models import Attachment
from chalkline.workflows.account_deletion import (
    CANCELLATION_TIMEOUT,
    erase_account,
    list_file_fields,
)
from chalkline.workflows.tasks import enqueue_pending_erasures, erase_closed_account
from dev.fakes.payments import FakePaymentProvider
from dev.seed.accounts import create_account
from dev.seed.billing import seed_billing

# Models with no data of any user. A new model belongs here, or must cascade from `User`.
SHARED_MODEL_LABELS = {
    "auth.Group",
    "auth.Permission",
    "billing.Price",
    "billing.PromoCode",
    "catalog.Exercise",
    "catalog.Food",
    "catalog.LoadedDataset",
    "catalog.Product",
    "contenttypes.ContentType",
    "sessions.Session",
    "socialaccount.SocialApp",
}


def is_deleted_with_user(model):
    return model is User or any(
        field.remote_field.on_delete is CASCADE and is_deleted_with_user(field.related_model)
        for field in model._meta.fields
        if field.is_relation and not field.null
    )


def count_rows_by_model():
    return {model._meta.label: model._base_manager.count() for model in apps.get_models()}


def request_deletion(user):
    return create_api_client(user).delete("/api/v1/account")


@pytest.fixture(autouse=True)
def run_erasure_in_process():
    with patch.object(erase_closed_account, "delay", erase_closed_account):
        yield


@pytest.fixture
def subscriber(user, api_client):
    seed_billing()
    buy_plan(open_checkout(api_client))
    return user


@pytest.fixture
def unreachable_provider():
    with patch.object(FakePaymentProvider, "set_renewal", side_effect=PaymentProviderError):
        yield


def test_every_model_is_erased_or_shared():
    labels = {model._meta.label for model in apps.get_models() if not is_deleted_with_user(model)}

    # Login codes are deleted by e-mail address.
    assert labels == SHARED_MODEL_LABELS | {"accounts.LoginCode"}


def test_every_model_with_a_file_has_a_user_field():
    user_fields = [field.model._meta.get_field("user") for field in list_file_fields()]

    assert {field.related_model for field in user_fields} == {User}


def test_deletion_signs_out_every_device_at_once(user, api_client):
    assert request_deletion(user).status_code == 204
    assert api_client.get("/api/v1/profile").status_code == 401


def test_deletion_erases_only_the_rows_of_its_account(
    other_user, django_capture_on_commit_callbacks
):
    expected_counts = count_rows_by_model()
    user = create_account(history="demo")
    LoginCode.objects.create(email=user.email)

    with django_capture_on_commit_callbacks(execute=True):
        request_deletion(user)

    assert count_rows_by_model() == expected_counts


def test_erasure_deletes_only_the_files_of_its_account(user, other_user):
    files = [
        Attachment.objects.create(
            user=owner, client_id=owner.id, byte_count=1, file=ContentFile(b"x", "photo")
        ).file
        for owner in (user, other_user)
    ]
    request_deletion(user)

    erase_account(user.id)

    assert [file.storage.exists(file.name) for file in files] == [False, True]


def test_erasure_is_confirmed_by_email(user, mailoutbox):
    request_deletion(user)

    erase_account(user.id)

    assert [message.to for message in mailoutbox] == [[user.email]]


def test_periodic_task_erases_an_account_whose_task_was_lost(user, other_user):
    User.objects.filter(id=other_user.id).update(is_active=False)
    request_deletion(user)

    enqueue_pending_erasures()

    assert list(User.objects.all()) == [other_user]


def test_erasure_cancels_the_renewal_at_the_provider(subscriber):
    request_deletion(subscriber)
    set_renewal = FakePaymentProvider().set_renewal

    with patch.object(FakePaymentProvider, "set_renewal", wraps=set_renewal) as set_renewal_spy:
        erase_account(subscriber.id)

    assert set_renewal_spy.call_args.kwargs == {"is_renewing": False}


def test_erasure_waits_for_an_unreachable_provider(subscriber, unreachable_provider):
    request_deletion(subscriber)

    with pytest.raises(PaymentProviderError):
        erase_account(subscriber.id)

    assert subscriber.subscriptions.exists()


def test_erasure_proceeds_after_the_cancellation_timeout(
    subscriber, unreachable_provider, time_machine
):
    request_deletion(subscriber)
    time_machine.move_to(timezone.now() + CANCELLATION_TIMEOUT)

    erase_account(subscriber.id)

    assert not User.objects.exists()
