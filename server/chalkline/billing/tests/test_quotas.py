from datetime import datetime

import pytest

from chalkline.accounts.tests.builders import create_api_client, set_profile
from chalkline.billing.errors import DailyLimitReachedError, UploadLimitReachedError
from chalkline.billing.plans import BYTES_PER_GB
from chalkline.billing.quotas import (
    consume_message_quota,
    consume_upload_quota,
    get_current_usage,
    refund_message_quota,
    refund_upload_quota,
)
from chalkline.core.tests.concurrency import run_concurrently


def get_usage(user):
    return create_api_client(user).get("/api/v1/usage").json()


def set_message_count(user, count):
    usage = get_current_usage(user)
    usage.flash_messages = count
    usage.save()


def try_consume_message(user):
    try:
        consume_message_quota(user)
    except DailyLimitReachedError:
        return False
    return True


def test_plans_list_their_limits_and_entitlements(api_client):
    plans = api_client.get("/api/v1/plans").json()["results"]

    assert [(plan["key"], plan["limits"], plan["entitlements"]["video"]) for plan in plans] == [
        ("free", {"messages": 50, "uploadBytes": BYTES_PER_GB}, False),
        ("basic", {"messages": 300, "uploadBytes": 5 * BYTES_PER_GB}, False),
        ("premium", {"messages": 1_000, "uploadBytes": 20 * BYTES_PER_GB}, True),
    ]


def test_usage_counts_only_the_callers_consumption(user, other_user):
    consume_message_quota(user)
    consume_upload_quota(user, 2_048)
    consume_message_quota(other_user)

    usage = get_usage(user)

    assert (usage["flashMessages"], usage["uploadBytes"]) == (1, 2_048)


def test_usage_takes_two_queries(api_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        api_client.get("/api/v1/usage")


@pytest.mark.parametrize(("plan", "limit"), [("free", 50), ("basic", 300), ("premium", 1_000)])
def test_message_limit_follows_the_plan(user, plan, limit):
    set_profile(user, plan=plan)
    set_message_count(user, limit - 1)

    assert [try_consume_message(user), try_consume_message(user)] == [True, False]


@pytest.mark.parametrize(("used_count", "expected_accepted_count"), [(0, 8), (47, 3)])
def test_message_count_is_exact_under_concurrency(
    transactional_db, user, used_count, expected_accepted_count
):
    for _ in range(used_count):
        consume_message_quota(user)

    results = run_concurrently(lambda _: try_consume_message(user), 8)

    assert sum(results) == expected_accepted_count
    assert get_usage(user)["flashMessages"] == used_count + expected_accepted_count


def test_upload_past_the_quota_consumes_nothing(user):
    consume_upload_quota(user, BYTES_PER_GB - 10)

    with pytest.raises(UploadLimitReachedError):
        consume_upload_quota(user, 11)

    assert consume_upload_quota(user, 10).upload_bytes == BYTES_PER_GB


def test_refunded_message_can_be_used_again(user):
    set_message_count(user, 49)

    refund_message_quota(user, consume_message_quota(user).day)

    assert try_consume_message(user)


def test_refunded_upload_is_not_counted(user):
    refund_upload_quota(user, consume_upload_quota(user, 500).day, 500)

    assert get_usage(user)["uploadBytes"] == 0


def test_refund_after_midnight_does_not_credit_the_new_day(user, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-08T23:59Z"))
    usage = consume_message_quota(user)
    time_machine.move_to(datetime.fromisoformat("2027-01-09T00:01Z"))
    consume_message_quota(user)

    refund_message_quota(user, usage.day)

    assert get_usage(user)["flashMessages"] == 1


@pytest.mark.parametrize(("utc_time", "is_allowed"), [("22:59", False), ("23:00", True)])
def test_quota_resets_at_local_midnight(user, time_machine, utc_time, is_allowed):
    set_profile(user, timezone="Europe/Berlin")
    time_machine.move_to(datetime.fromisoformat("2027-01-08T12:00Z"))
    set_message_count(user, 50)

    time_machine.move_to(datetime.fromisoformat(f"2027-01-08T{utc_time}Z"))

    assert try_consume_message(user) is is_allowed


def test_moving_to_a_zone_where_it_is_tomorrow_grants_no_quota(user, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-08T12:00Z"))
    set_message_count(user, 50)

    set_profile(user, timezone="Pacific/Auckland")

    assert not try_consume_message(user)


def test_moving_west_after_a_reset_does_not_repeat_the_day(user, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-08T12:00Z"))
    consume_message_quota(user)
    time_machine.move_to(datetime.fromisoformat("2027-01-09T00:30Z"))

    set_profile(user, timezone="America/New_York")

    assert get_usage(user)["resetsAt"] == "2027-01-10T05:00:00Z"
