from datetime import date, timedelta

import pytest

from chalkline.analytics.formulas.consistency import compute_consistency, compute_streaks
from chalkline.analytics.formulas.daily_values import aggregate_values, group_by_week
from chalkline.analytics.formulas.expenditure import estimate_expenditure
from chalkline.analytics.formulas.goals import compute_fraction, is_target_met
from chalkline.analytics.formulas.patterns import compute_pattern, pair_values
from chalkline.analytics.formulas.plateau import detect_plateau
from chalkline.analytics.formulas.trend import (
    compute_trend,
    compute_weekly_rate,
    project_target_date,
)
from chalkline.core.date_range import DateRange

MONDAY = date(2027, 1, 4)


def get_day(offset):
    return MONDAY + timedelta(days=offset)


def build_values(values_by_offset):
    return {get_day(offset): value for offset, value in values_by_offset.items()}


@pytest.mark.parametrize(
    ("aggregation", "expected"), [("sum", 21), ("avg", 7), ("last", 6), ("max", 8)]
)
def test_aggregation_skips_unknown_days(aggregation, expected):
    assert aggregate_values(build_values({0: 7, 3: 8, 9: 6}), aggregation) == expected


def test_sum_of_no_days_is_unknown():
    assert aggregate_values({}, "sum") is None


def test_weeks_start_on_monday_and_an_empty_week_is_a_gap():
    values = build_values({0: 1, 6: 2, 15: 4})

    assert group_by_week(values, "sum") == build_values({0: 3, 14: 4})


def test_trend_interpolates_a_gap_before_smoothing():
    trend = compute_trend(build_values({0: 80, 2: 82}))

    assert trend == pytest.approx(build_values({0: 80, 1: 80.1, 2: 80.29}))


@pytest.mark.parametrize(
    ("trend", "expected"),
    [({0: 90, 9: 82, 30: 80.5}, -0.5), ({0: 80, 14: 81}, 0.5), ({0: 80, 6: 79}, None), ({}, None)],
)
def test_weekly_rate_uses_the_last_21_days(trend, expected):
    assert compute_weekly_rate(build_values(trend)) == pytest.approx(expected)


@pytest.mark.parametrize(
    ("weekly_rate", "expected"),
    [(-0.4, get_day(63)), (0.4, None), (0, None), (None, None), (-0.01, None)],
)
def test_target_date_needs_a_rate_toward_the_target(weekly_rate, expected):
    assert project_target_date(-3.6, weekly_rate, MONDAY) == expected


def test_expenditure_is_centered_on_intake_when_weight_is_stable():
    intake = build_values(dict.fromkeys(range(14), 2400))

    expenditure = estimate_expenditure(intake, build_values({0: 80, 21: 80}), get_day(27))

    assert (expenditure.low_kcal, expenditure.high_kcal) == (2290, 2510)


def test_expenditure_adds_7700_kcal_for_each_kg_lost():
    intake = build_values(dict.fromkeys(range(28), 2000))
    weights_losing_100_g_a_day = build_values({-173: 100, 0: 82.7, 27: 80})

    expenditure = estimate_expenditure(intake, weights_losing_100_g_a_day, get_day(27))

    assert (expenditure.low_kcal + expenditure.high_kcal) / 2 == 2770


@pytest.mark.parametrize(("food_day_count", "weigh_in_span_days"), [(13, 21), (14, 20)])
def test_expenditure_needs_enough_data(food_day_count, weigh_in_span_days):
    intake = build_values(dict.fromkeys(range(food_day_count), 2400))
    weights = build_values({0: 80, weigh_in_span_days: 80})

    assert estimate_expenditure(intake, weights, get_day(27)) is None


@pytest.mark.parametrize(
    ("sessions", "expected_session_count"),
    [
        pytest.param({0: 100, 7: 100, 14: 98, 21: 100}, 4, id="flat"),
        pytest.param({0: 100, 7: 100, 14: 100, 20: 100}, None, id="20-day span"),
        pytest.param({0: 100, 14: 100, 28: 100}, None, id="three sessions"),
        pytest.param({0: 100, 7: 101, 14: 100, 21: 100}, None, id="first one beaten"),
        pytest.param({0: 90, 7: 100, 14: 98, 21: 100, 28: 99, 35: 99, 42: 100}, 6, id="long"),
        pytest.param({0: 100, 7: 120, 14: 100, 21: 100, 28: 100, 35: 100}, 4, id="after a peak"),
    ],
)
def test_plateau_rule(sessions, expected_session_count):
    plateau = detect_plateau(build_values(sessions))

    assert (plateau and plateau.session_count) == expected_session_count


@pytest.mark.parametrize(("today_offset", "expected"), [(6, 2), (7, 2), (8, 0)])
def test_streak_lasts_until_a_whole_day_is_missed(today_offset, expected):
    days = [get_day(offset) for offset in (0, 1, 2, 5, 6)]

    streaks = compute_streaks(days, get_day(today_offset))

    assert (streaks.current_length, streaks.longest_length) == (expected, 3)


@pytest.mark.parametrize(("training_day_count", "expected"), [(3, True), (4, False)])
def test_training_is_inconsistent_under_half_of_the_plan(training_day_count, expected):
    days = [get_day(offset) for offset in range(training_day_count)]

    consistency = compute_consistency(days, 4, DateRange.from_start(MONDAY, 14))

    assert consistency.is_inconsistent is expected


@pytest.mark.parametrize(
    ("value", "direction", "expected"),
    [
        (2000, "atLeast", True),
        (1999, "atLeast", False),
        (2000, "atMost", True),
        (2001, "atMost", False),
        (1800, "toward", True),
        (2200, "toward", True),
        (1799, "toward", False),
        (2201, "toward", False),
    ],
)
def test_target_of_2000(value, direction, expected):
    assert is_target_met(value, 2000, direction) is expected


@pytest.mark.parametrize(("current", "expected"), [(82, 0.5), (88, 0), (77, 1)])
def test_fraction_from_86_to_78(current, expected):
    assert compute_fraction(86, current, 78) == expected


def test_pairs_need_both_days_to_be_known():
    factor, outcome = build_values({0: 1, 1: 2}), build_values({1: 10, 3: 30})

    assert pair_values(factor, outcome, lag_days=1) == [(1, 10)]


def test_pattern_compares_the_days_on_each_side_of_the_median():
    pattern = compute_pattern([(6, 2600)] * 7 + [(8, 2200)] * 7)

    assert (pattern.threshold, pattern.low_mean, pattern.high_mean) == (8, 2600, 2200)
    assert pattern.is_significant


def test_unrelated_values_are_not_significant():
    pairs = [(6, 2200), (6, 2600), (8, 2200), (8, 2600)] * 10

    assert not compute_pattern(pairs).is_significant


@pytest.mark.parametrize("pairs", [[(6, 1)] * 6 + [(8, 2)] * 7, [(7, 1), (7, 2)] * 10])
def test_pattern_needs_a_large_and_varied_sample(pairs):
    assert compute_pattern(pairs) is None
