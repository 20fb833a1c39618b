from django.db import connection
from django.test.utils import CaptureQueriesContext

from chalkline.coach.tests.helpers import build_message
from chalkline.logbook.tests.builders import (
    build_custom,
    build_habit,
    build_meal,
    build_workout,
    serialize_entry,
)
from config.tests.routes.operations import add_sample_objects, roll_back_writes, send_sample
from dev.route_samples.payloads import Sample


def count_queries(api_client, operation_id, sample):
    with roll_back_writes(), CaptureQueriesContext(connection) as queries:
        assert send_sample(api_client, operation_id, sample).status_code < 300
    return len(queries)


def count_queries_by_operation(api_client, samples):
    return {name: count_queries(api_client, name, sample) for name, sample in samples.items()}


def build_push(name_count):
    entries = [
        entry
        for name in (f"name {index}" for index in range(name_count))
        for entry in (build_workout(name), build_meal(), build_habit(name), build_custom(name))
    ]
    return Sample(data={"entries": list(map(serialize_entry, entries))})


def test_no_query_count_grows_with_the_stored_rows(samples, api_client, user):
    # The shared sample repeats a stored message, which skips the coach.
    samples["sendMessage"] = Sample(data=build_message("squat 100x5"))
    counts_before = count_queries_by_operation(api_client, samples)
    for name in ("second", "third"):
        add_sample_objects(user, name)

    counts = count_queries_by_operation(api_client, samples)

    assert [name for name, count in counts.items() if count > counts_before[name]] == []


def test_push_query_count_does_not_grow_with_the_batch(api_client):
    counts = {count_queries(api_client, "syncEntries", build_push(size)) for size in (10, 100)}

    assert len(counts) == 1
