from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from chalkline.accounts.tests.builders import create_api_client
from chalkline.core.tests.concurrency import run_concurrently
from chalkline.logbook.tests.builders import (
    build_custom,
    build_habit,
    build_meal,
    build_weight,
    build_workout,
    create_entries,
    pull_entries,
    sync_entries,
)


def build_mixed_entries(count):
    workouts = [build_workout(f"lift {index}", set_count=3) for index in range(count)]
    builders = [build_meal, build_custom, build_habit]
    return workouts + [build_entry() for build_entry in builders for _ in range(count)]


def count_sync_queries(api_client, entries):
    with CaptureQueriesContext(connection) as queries:
        sync_entries(api_client, *entries)
        pull_entries(api_client)
    return len(queries)


def test_pages_hold_every_change_once_in_order(api_client, user):
    entries = create_entries(user, *(build_weight() for _ in range(4)))

    first = pull_entries(api_client, limit=2)
    second = pull_entries(api_client, limit=2, since=first["nextSince"])

    pulled_ids = [entry["id"] for entry in first["entries"] + second["entries"]]
    assert pulled_ids == [str(entry.id) for entry in entries]
    assert (first["hasMore"], second["hasMore"]) == (True, False)


def test_pull_without_changes_keeps_the_cursor(api_client, user, django_assert_num_queries):
    create_entries(user, build_weight())
    since = pull_entries(api_client)["nextSince"]

    with django_assert_num_queries(2):
        changes = pull_entries(api_client, since=since)

    assert changes == {"entries": [], "nextSince": since, "hasMore": False}


def test_cursor_advances_when_the_server_clock_goes_back(user, time_machine):
    (first,) = create_entries(user, build_weight())
    time_machine.move_to(timezone.now() - timedelta(minutes=5))

    (second,) = create_entries(user, build_weight())

    assert second.changed_at > first.changed_at


def test_phones_that_sync_concurrently_miss_no_change(transactional_db, user):
    def sync_repeatedly(phone_index):
        api_client, pulled_ids = create_api_client(user), []
        since = "1970-01-01T00:00:00Z"
        for _ in range(5):
            sync_entries(api_client, build_workout(load=100 + phone_index))
            changes = pull_entries(api_client, since=since)
            pulled_ids += [entry["id"] for entry in changes["entries"]]
            since = changes["nextSince"]
        return pulled_ids, since

    for pulled_ids, since in run_concurrently(sync_repeatedly, 4):
        remaining_entries = pull_entries(create_api_client(user), since=since)["entries"]
        assert len({*pulled_ids, *(entry["id"] for entry in remaining_entries)}) == 20


def test_concurrent_retries_store_one_entry(transactional_db, user):
    workout = build_workout(set_count=3)

    run_concurrently(lambda _: sync_entries(create_api_client(user), workout), 4)

    (entry,) = pull_entries(create_api_client(user))["entries"]
    assert len(entry["sets"]) == 3


def test_query_count_does_not_grow_with_the_batch(api_client, other_api_client):
    small_count = count_sync_queries(api_client, build_mixed_entries(10))

    assert count_sync_queries(other_api_client, build_mixed_entries(60)) == small_count


@pytest.mark.parametrize(
    "query",
    [{"since": "yesterday"}, {"since": "\x00"}, {"since": "0001-01-01T00:00+14:00"}, {"limit": 0}],
)
def test_invalid_query_gets_a_field_error(api_client, query):
    assert api_client.get("/api/v1/entries", query).json()["fields"].keys() == query.keys()


def test_limit_over_the_maximum_is_clamped(api_client, user):
    create_entries(user, *(build_weight() for _ in range(1_001)))

    page = pull_entries(api_client, limit=5_000)

    assert (len(page["entries"]), page["hasMore"]) == (1_000, True)
