from datetime import timedelta

import pytest
from django.utils import timezone

from chalkline.analytics.tests.helpers import post_goal
from chalkline.coach.tests.helpers import send_message
from chalkline.logbook.tests.builders import (
    build_habit,
    build_meal,
    build_sleep,
    build_weight,
    build_workout,
    create_entries,
)
from chalkline.nudges.services import send_nudge
from chalkline.nudges.tests.builders import create_plateau


def scan_user(user, days_later=0):
    """Return the reason of the nudge that a scan sends, if any."""
    nudge = send_nudge(user=user, now=timezone.now() + timedelta(days=days_later))
    return nudge and nudge.reason


def create_nights(user, hours):
    create_entries(user, *(build_sleep(value, days_ago=age) for age, value in enumerate(hours)))


def create_record(user, exercise="bench press", **fields):
    earlier_set = build_workout(exercise, load=90, days_ago=10)
    create_entries(user, earlier_set, build_workout(exercise, load=100, **fields))


def create_protein_misses(api_client, user, days_ago=(1, 2, 3), protein_g=159):
    post_goal(api_client, "protein_g", 160)
    create_entries(user, *(build_meal(protein_g=protein_g, days_ago=age) for age in days_ago))


@pytest.mark.parametrize(
    ("hours", "training_days_ago", "expected"),
    [
        ([6, 6, 5.9], 2, "recovery"),
        ([6, 6, 6], 2, None),
        ([6, 6, 5.9], 3, None),
        ([5, 5], 0, None),
        ([7, 7, 7, 8.5, 8.5, 8.5, 8.5], 0, "recovery"),
        ([7, 7, 7.1, 8.5, 8.5, 8.5, 8.5], 0, None),
    ],
)
def test_recovery_needs_three_short_nights_and_training(user, hours, training_days_ago, expected):
    create_nights(user, hours)
    create_entries(user, build_workout(days_ago=training_days_ago))

    assert scan_user(user) == expected


@pytest.mark.parametrize(("age_hours", "expected"), [(71.9, "new_pr"), (72.1, None)])
def test_record_is_announced_within_72_hours(user, age_hours, expected):
    create_record(user, days_ago=3, occurred_at=timezone.now() - timedelta(hours=age_hours))

    assert scan_user(user) == expected


@pytest.mark.parametrize(
    ("earlier_load", "days_ago", "expected"), [(99, 1, "new_pr"), (100, 1, None), (99, 0, None)]
)
def test_record_must_beat_a_set_of_an_earlier_date(user, earlier_load, days_ago, expected):
    create_entries(user, build_workout(load=earlier_load, days_ago=days_ago), build_workout())

    assert scan_user(user) == expected


def test_records_share_one_message(user):
    create_record(user, "bench press")
    create_record(user, "squat")

    scan_user(user)

    assert user.nudges.get().message.text == (
        "You set **2 personal records**: squat 100 kg for 5 and bench press 100 kg for 5."
    )


def test_only_an_unannounced_record_is_announced_on_the_next_day(user):
    create_record(user)
    scan_user(user)
    create_record(user, "squat")

    assert [scan_user(user, days_later=1), scan_user(user, days_later=2)] == ["new_pr", None]


def test_import_causes_no_nudge(api_client, user):
    post_goal(api_client, "training_days", 6, period="week")
    create_record(user, source="import")
    create_plateau(user, source="import")
    post_goal(api_client, "protein_g", 160)
    for age in range(4):
        fields = {"days_ago": age, "source": "import"}
        create_entries(user, build_meal(**fields), build_sleep(5, **fields))

    assert scan_user(user) is None


@pytest.mark.parametrize(
    ("days_ago", "expected"),
    [
        ((21, 14, 7, 0), "plateau"),
        ((20, 14, 7, 0), None),
        ((21, 7, 0), None),
        ((34, 27, 20, 13), "plateau"),
        ((35, 28, 21, 14), None),
    ],
)
def test_plateau_needs_four_sessions_over_three_weeks_and_a_recent_one(user, days_ago, expected):
    create_plateau(user, days_ago=days_ago)

    assert scan_user(user) == expected


@pytest.mark.parametrize(("days_later", "expected"), [(6, None), (7, "plateau")])
def test_second_plateau_waits_a_week_behind_the_most_trained(user, days_later, expected):
    create_plateau(user, "bench press")
    create_plateau(user, "squat", days_ago=(28, 21, 14, 7, 0))
    scan_user(user)

    assert user.nudges.get().subjects == ["squat"]
    assert scan_user(user, days_later) == expected


@pytest.mark.parametrize(("age_days", "expected"), [(27, None), (28, "plateau")])
def test_same_plateau_waits_28_days(user, age_days, expected):
    create_plateau(user, days_ago=range(0, 56, 7))
    scan_user(user, days_later=-age_days)

    assert scan_user(user) == expected


@pytest.mark.parametrize(
    ("days_ago", "protein_g", "expected"),
    [
        ((1, 2, 7), 159, "missed_goal"),
        ((1, 2, 7), 160, None),
        ((1, 2, 8), 159, None),
        ((0, 1, 2), 159, None),
    ],
)
def test_goal_must_be_missed_on_three_finished_days(
    api_client, user, days_ago, protein_g, expected
):
    create_protein_misses(api_client, user, days_ago, protein_g)

    assert scan_user(user) == expected


@pytest.mark.parametrize(
    ("done_days_ago", "expected"),
    [((1, 2, 3, 7), "missed_goal"), ((1, 2, 3, 4, 7), None), ((), None)],
)
def test_unlogged_day_misses_a_habit_that_has_begun(api_client, user, done_days_ago, expected):
    post_goal(api_client, "habit:stretch", 1)
    create_entries(user, *(build_habit("stretch", days_ago=age) for age in done_days_ago))

    assert scan_user(user) == expected


@pytest.mark.parametrize(("age_days", "expected"), [(6, None), (7, "missed_goal")])
def test_same_missed_goal_waits_a_week(api_client, user, age_days, expected):
    create_protein_misses(api_client, user, days_ago=range(14))
    scan_user(user, days_later=-age_days)

    assert scan_user(user) == expected


def test_next_step_of_a_missed_goal_sets_a_conditional_reminder(api_client, user):
    create_protein_misses(api_client, user)
    scan_user(user)

    turn = send_message(api_client, user.nudges.get().message.follow_ups[0]["text"])

    assert turn["reply"]["cards"][0]["reminder"]["condition"]["metricKey"] == "protein_g"


@pytest.mark.parametrize(
    ("training_day_count", "history_days", "expected"),
    [(2, 14, "inconsistent"), (3, 14, None), (2, 13, None)],
)
def test_inconsistency_needs_under_half_the_plan_and_two_weeks_of_history(
    api_client, user, training_day_count, history_days, expected
):
    post_goal(api_client, "training_days", 3, period="week")
    workouts = [build_workout(days_ago=age) for age in range(training_day_count)]
    create_entries(user, build_weight(days_ago=history_days - 1), *workouts)

    assert scan_user(user) == expected


def test_reasons_are_sent_in_order_of_priority(api_client, user):
    post_goal(api_client, "training_days", 6, period="week")
    create_protein_misses(api_client, user)
    create_plateau(user)
    create_record(user)
    create_nights(user, [5, 5, 5])

    reasons = [scan_user(user, days_later) for days_later in range(6)]

    assert reasons == ["recovery", "new_pr", "plateau", "missed_goal", "inconsistent", None]


@pytest.mark.parametrize(("target", "expected"), [(1_199, None), (1_200, "missed_goal")])
def test_no_nudge_urges_an_intake_under_the_safe_minimum(api_client, user, target, expected):
    post_goal(api_client, "kcal", target, direction="atMost")
    create_entries(user, *(build_meal(1_500, days_ago=age) for age in (1, 2, 3)))

    assert scan_user(user) == expected
