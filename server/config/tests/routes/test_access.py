import pytest
from django.apps import apps
from django.db import connection

from chalkline.accounts.tests.builders import create_api_client, create_user
from config.tests.routes.operations import (
    OPERATIONS,
    PUBLIC_OPERATION_IDS,
    roll_back_writes,
    send_sample,
)
from dev.route_samples.objects import PRIVATE_VALUES


def send_samples(api_client, samples):
    responses = {}
    for operation_id, sample in samples.items():
        with roll_back_writes():
            responses[operation_id] = send_sample(api_client, operation_id, sample)
    return responses


def load_all_rows():
    tables = {model._meta.db_table for model in apps.get_models()}
    with connection.cursor() as cursor:
        cursor.execute(" UNION ALL ".join(f"SELECT {name}::text FROM {name}" for name in tables))
        return set(cursor.fetchall())


def test_every_operation_is_public_or_has_a_sample(samples):
    assert OPERATIONS.keys() - PUBLIC_OPERATION_IDS == samples.keys()


def test_every_sample_succeeds_for_the_owner(samples, api_client):
    responses = send_samples(api_client, samples)

    assert {name: item for name, item in responses.items() if item.status_code >= 300} == {}


def test_every_sample_is_refused_when_signed_out(samples, anonymous_client):
    responses = send_samples(anonymous_client, samples)

    assert [name for name, response in responses.items() if response.status_code != 401] == []


def test_another_user_finds_no_object_by_its_id(samples, other_api_client):
    lookups = {name: sample for name, sample in samples.items() if sample.path_values}

    responses = send_samples(other_api_client, lookups)

    found_names = [name for name, response in responses.items() if response.status_code != 404]
    # The client chooses a session's ID, so this request creates the caller's own session.
    assert found_names == ["saveWorkoutSession"]


@pytest.mark.parametrize("value", PRIVATE_VALUES)
def test_no_response_to_another_user_holds_private_data(samples, other_api_client, value):
    responses = send_samples(other_api_client, samples)

    assert [name for name, response in responses.items() if value in response.text.lower()] == []


def test_no_request_of_another_user_changes_a_row_of_the_owner(samples):
    owner_rows = load_all_rows()
    other_api_client = create_api_client(create_user(plan="premium", llm_consent=True))

    for operation_id, sample in samples.items():
        with roll_back_writes():
            send_sample(other_api_client, operation_id, sample)

            assert owner_rows - load_all_rows() == set(), operation_id
