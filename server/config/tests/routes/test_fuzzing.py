"""Schemathesis sends valid and invalid requests. Set `FUZZ_EXAMPLE_COUNT` for a longer run."""

import pytest
from django.core.handlers.wsgi import WSGIHandler
from django.db import connection
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
)

from chalkline.accounts.sessions import start_session
from config.env import env
from config.tests.routes.operations import OPERATIONS, get_path_parameters, roll_back_writes
from dev.route_samples.payloads import Sample

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
FUZZ_SETTINGS = settings(
    max_examples=env.int("FUZZ_EXAMPLE_COUNT", default=10),
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def fuzz_operation(application, operation, sample, headers):
    # Real IDs, because a generated ID is a 404 before the body is read.
    path_parameters = get_path_parameters(operation, sample)
    cases = [
        operation.as_strategy(mode, path_parameters=path_parameters) for mode in GenerationMode
    ]

    @seed(env.int("FUZZ_SEED", default=1))
    @settings(FUZZ_SETTINGS)
    @given(strategies.one_of(cases))
    def check_case(case):
        with roll_back_writes():
            response = case.call(app=application, headers=headers)
        case.validate_response(response, checks=CHECKS)

    check_case()


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous iterators")
def test_no_request_gives_a_server_error_or_a_response_off_the_schema(
    samples, user, subtests, monkeypatch
):
    # Unlike the test client, the WSGI handler would close the connection of the test's transaction.
    monkeypatch.setattr(connection, "close_if_unusable_or_obsolete", lambda: None)
    application = WSGIHandler()
    headers = {"Authorization": f"Bearer {start_session(user).access_token}"}

    for operation_id, operation in OPERATIONS.items():
        with subtests.test(operation_id):
            fuzz_operation(application, operation, samples.get(operation_id, Sample()), headers)
