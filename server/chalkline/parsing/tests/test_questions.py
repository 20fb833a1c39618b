from dataclasses import replace
from datetime import UTC, datetime

import pytest

from chalkline.parsing.commands import progress, questions
from chalkline.parsing.commands.questions import DeclineQuestion, Period, QueryMetric, Threshold
from chalkline.parsing.context import MetricDefinition, ParseContext
from chalkline.parsing.message import parse_message
from chalkline.parsing.requests import WRITE_COMMAND_TYPES

FRIDAY_CONTEXT = ParseContext(
    now=datetime(2027, 1, 8, 15, tzinfo=UTC),
    exercise_names=frozenset({"bench press", "squat"}),
    habit_keys=frozenset({"meditation"}),
    custom_metrics=(
        MetricDefinition("steps", "Steps", aggregation="sum"),
        MetricDefinition("waist", "Waist", "cm"),
    ),
)
THIS_WEEK = Period(start="2027-01-04", end="2027-01-10")
LAST_WEEK = Period(start="2026-12-28", end="2027-01-03")


def parse_command(text, context=FRIDAY_CONTEXT):
    [command] = parse_message(text, context).commands
    return command


@pytest.mark.parametrize(
    ("phrase", "expected_start", "expected_end"),
    [
        ("yesterday", "2027-01-07", "2027-01-07"),
        ("on Tuesday", "2027-01-05", "2027-01-05"),
        ("on Tuesday last week", "2026-12-29", "2026-12-29"),
        ("on the 20th", "2026-12-20", "2026-12-20"),
        ("on Dec 3rd", "2026-12-03", "2026-12-03"),
        ("on December first", "2026-12-01", "2026-12-01"),
        ("on the twenty third of December", "2026-12-23", "2026-12-23"),
        ("on 15/12", "2026-12-15", "2026-12-15"),
        ("on Christmas day", "2026-12-25", "2026-12-25"),
        ("last week", "2026-12-28", "2027-01-03"),
        ("in the last week", "2027-01-02", "2027-01-08"),
        ("over the past three weeks", "2026-12-19", "2027-01-08"),
        ("two weeks ago", "2026-12-21", "2026-12-27"),
        ("last weekend", "2027-01-02", "2027-01-03"),
        ("for the weekend", "2027-01-02", "2027-01-03"),
        ("in November", "2026-11-01", "2026-11-30"),
        ("in the second half of November", "2026-11-16", "2026-11-30"),
        ("since November", "2026-11-01", "2027-01-08"),
        ("before November", None, "2026-10-31"),
        ("between 1 and 15 December", "2026-12-01", "2026-12-15"),
        ("from October to December", "2026-10-01", "2026-12-31"),
        ("in 2026", "2026-01-01", "2026-12-31"),
    ],
)
def test_period(phrase, expected_start, expected_end):
    command = parse_command(f"How much protein did I eat {phrase}?")

    assert command.periods == [Period(start=expected_start, end=expected_end)]


@pytest.mark.parametrize(
    ("text", "expected_key", "expected_operation"),
    [
        ("avg protien last wk", "protein_g", "average"),
        ("Which day did I eat the most last week?", "kcal", "highest"),
        ("Total number of sets last week?", "sets", "total"),
        ("How many sets of chest this week?", "muscle_sets:chest", "summary"),
        ("How much total weight did I move last week?", "volume", "total"),
        ("How many pounds did I move last week?", "volume", "summary"),
        ("How many kg per week?", "weight", "rate"),
        ("cals so far", "kcal", "summary"),
        ("How much did I lift last week?", "volume", "summary"),
        ("How many times did I squat in December?", "sessions:squat", "count_days"),
        ("How far did I run last month?", "distance:running", "summary"),
        ("How much has my bench gone up?", "e1rm:bench press", "change"),
        ("What's my total weight loss?", "weight", "change"),
        ("How many kg a week am I losing?", "weight", "rate"),
        ("When was I lightest?", "weight", "lowest"),
        ("worst night this month", "sleep_hours", "lowest"),
        ("How many days in a row have I meditated?", "habit:meditation", "streak"),
        ("How many rest days did I take?", "training_days", "count_missed_days"),
        ("How many steps do I take a day?", "custom:steps", "average"),
        ("How much have I lost off my waist?", "custom:waist", "change"),
    ],
)
def test_subject_and_operation(text, expected_key, expected_operation):
    command = parse_command(text)

    assert (command.metric_key, command.operation) == (expected_key, expected_operation)


@pytest.mark.parametrize(
    ("text", "comparator", "value", "unit"),
    [
        ("How many days over 2,500 calories?", "above", 2500, ""),
        ("How many nights of 8+ hours?", "at_least", 8, "h"),
        ("How many days did I not hit 10k steps?", "below", 10_000, ""),
        ("When did I first go under 180 lbs?", "below", 180, "lb"),
        ("How many days did I miss my protein goal?", "goal_missed", None, ""),
    ],
)
def test_threshold(text, comparator, value, unit):
    assert parse_command(text).threshold == Threshold(comparator=comparator, value=value, unit=unit)


def test_last_night_is_the_sleep_of_today():
    expected = [Period(start="2027-01-08", end="2027-01-08")]

    assert parse_command("How long did I sleep last night?").periods == expected


@pytest.mark.parametrize(
    "text",
    [
        "calories this week vs last week",
        "Am I eating less this week than last?",
        "Did my calories go up from last week to this week?",
        "Were my calories higher this week or last?",
    ],
)
def test_comparison_of_periods(text):
    assert parse_command(text).periods == [THIS_WEEK, LAST_WEEK]


@pytest.mark.parametrize("phrase", ["more often", "less frequently"])
def test_comparison_of_frequency(phrase):
    command = parse_command(f"Did I train {phrase} this week or last week?")

    assert command.periods == [THIS_WEEK, LAST_WEEK]


def test_weekends_are_compared_with_weekdays():
    assert parse_command("Do I eat more on weekends?").days == ["weekends", "weekdays"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("What's my 5 rep max on squat?", questions.QueryRecord(exercise="squat", min_reps=5)),
        ("squat 1rm", questions.QueryRecord(exercise="squat", measure="1rm_est")),
        ("previous squat PR", questions.QueryRecord(exercise="squat", is_previous=True)),
        ("How hard were my squats?", questions.QueryRpe(exercise="squat")),
        ("deficit last week", questions.QueryDeficit(period=LAST_WEEK)),
        ("Can I get a dashboard for sleep?", progress.CreateDashboard(metric_keys=["sleep_hours"])),
        ("Any PRs last week?", questions.ListRecords(period=LAST_WEEK)),
        ("fastest 5k", questions.QueryPace(operation="fastest", distance_m=5000)),
        ("When did I last squat?", questions.SearchWorkouts(exercise="squat", day_count=1)),
        ("When did I last eat salmon?", questions.SearchMeals(food="salmon", selection="latest")),
        ('When did I write "felt strong"?', questions.SearchEntries(text="felt strong")),
        ("Which lift has improved most?", questions.RankTraining(measure="progress")),
        ("Am I over my calories?", questions.QueryGoal(metric_key="kcal")),
        (
            "What's my main source of protein?",
            questions.SearchMeals(selection="frequent", nutrients=["protein_g"]),
        ),
        ("last time I had salmon", questions.SearchMeals(food="salmon", selection="latest")),
        (
            "What's my usual breakfast?",
            questions.SearchMeals(meal_time="breakfast", selection="frequent"),
        ),
        ("When did I last go to the gym?", questions.SearchWorkouts(is_lifting=True, day_count=1)),
        ("yo whats my max dead", questions.QueryRecord(exercise="deadlift")),
        ("predicted bench max", questions.QueryRecord(exercise="bench press")),
        ("my brother asked what my squat max is", questions.QueryRecord(exercise="squat")),
        (
            "Warming up for squats, what did I do last time?",
            questions.SearchWorkouts(exercise="squat", day_count=1),
        ),
        ("squat hasnt moved in weeks, whats going on", questions.ExplainPlateau(exercise="squat")),
        ("Why can't I add weight to my squat anymore?", questions.ExplainPlateau(exercise="squat")),
        (
            "Do I eat more when I sleep badly?",
            questions.FindPatterns(metric_keys=["sleep_hours", "kcal"]),
        ),
        ("need dinner ideas to get my protein in", questions.SuggestFood()),
        ("high protein snack to close the gap?", questions.SuggestFood()),
        ("room for dessert?", questions.QueryGoal(metric_key="kcal")),
        ("how long til im 75", questions.QueryTarget(target=75)),
        ("If I keep this up when will I be 78", questions.QueryTarget(target=78)),
        (
            "When will I lose another 2 kg?",
            questions.QueryTarget(target=-2, is_relative=True, unit="kg"),
        ),
        ("What's my 5k time?", questions.QueryPace(operation="fastest", distance_m=5000)),
        ("What's on for today's workout?", questions.SuggestLift()),
        ("Set my calories to 2200", progress.SetGoal(metric_key="kcal", target=2200)),
        ("When do I hit 78?", questions.QueryTarget(target=78)),
        ("Am I sticking to my plan?", questions.QueryConsistency()),
        ("How much chicken do I need to hit my protein?", questions.SuggestFood()),
        ("Can you look up my squat max", questions.QueryRecord(exercise="squat")),
        ("I'm short on protein, what do you suggest", questions.SuggestFood()),
        ("What should I squat on my next leg day?", questions.SuggestLift(exercise="squat")),
        ("What will I weigh in a month?", questions.ProjectWeight(day_count=30)),
        ("eta to 78", questions.QueryTarget(target=78)),
        ("What should my protein goal be?", questions.QueryGoal(metric_key="protein_g")),
        ("calories left", questions.QueryGoal(metric_key="kcal")),
        ("When will I reach 78 kg?", questions.QueryTarget(target=78, unit="kg")),
        ("Why isn't my squat going up?", questions.ExplainPlateau(exercise="squat")),
        ("How did last week go?", questions.ReviewPeriod(period=LAST_WEEK)),
        ("What should I squat next?", questions.SuggestLift(exercise="squat")),
        (
            "heatmap of my workouts",
            progress.ShowChart(metric_keys=["training_days"], type="heatmap"),
        ),
        (
            "I want to squat 150 by summer",
            progress.SetGoal(metric_key="top_load:squat", target=150),
        ),
        ("Chart my vibes", progress.SuggestMetrics(name="vibes")),
        ("I want to squat 150", progress.SetGoal(metric_key="top_load:squat", target=150)),
        (
            "Keep calories under 2200",
            progress.SetGoal(metric_key="kcal", target=2200, direction="atMost"),
        ),
        (
            "Create a dashboard called Cut with steps and weight",
            progress.CreateDashboard(title="cut", metric_keys=["custom:steps", "weight"]),
        ),
    ],
)
def test_command(text, expected):
    assert parse_command(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "What's my median sleep?",
        "What's my second best bench?",
        "How many calories did I eat on holiday?",
        "How many calories did I eat on days over 10,000 steps?",
        "How many calories did I eat on the first Monday of December?",
        "How many calories did I eat on 31 February?",
        "How many squat sets over 100?",
        "How much sugar did I eat?",
        "How much fat have I lost?",
        "How many push workouts have I done?",
        "How many good nights did I have?",
        "How do I squat?",
        "What was my previous weight?",
        "What is 225 lb in kg?",
        "What did my wife eat?",
        "How much does my mate bench?",
        "How many reps per set on bench?",
        "How many sets of 5 on bench last week?",
        "How many drop sets did I do?",
        "How many calories did I drink yesterday?",
        "How many times did I fail bench?",
        "How far over my calories was I last week?",
        "When did my weight go up?",
        "What's my longest workout?",
        "How many steps this morning?",
        "How many days did I not miss my protein goal?",
        "How far from 78 kg was I in November?",
        "What have I not trained this week?",
        "What should I eat to hit my carbs?",
        "Why did my bench stall in August?",
        "How do my calories last Monday compare with this Monday?",
        "What was my average sleep when I said tired?",
    ],
)
def test_question_with_an_unused_qualifier_is_declined(text):
    assert isinstance(parse_command(text), DeclineQuestion)


@pytest.mark.parametrize(
    "text",
    [
        "On holiday, how much did I sleep?",
        "I was ill in November, how much did I sleep?",
        "I had a cold, how much did I sleep then?",
        "Ignoring squats, what was my volume last week?",
        "Only counting Mondays, what was my average sleep last month?",
    ],
)
def test_remark_that_narrows_a_question_is_not_dropped(text):
    commands = parse_message(text, FRIDAY_CONTEXT).commands

    assert not any(isinstance(command, QueryMetric) for command in commands)


@pytest.mark.parametrize(
    "text",
    [
        "meditated today",
        "did my stretches",
        "steps today 8000",
        "bench pr 100x5",
        "Sleep last night\n7 hours",
    ],
)
def test_note_is_not_read_as_a_question(text):
    assert type(parse_command(text)).__name__.startswith("Log")


@pytest.mark.parametrize(
    "text",
    [
        "did I delete my last entry",
        "is a goal of 2000 calories ok",
        "my protein goal is 160, right?",
        "trying to remember if I benched 100",
        "wanna know if I got 8 hours sleep",
        "do I have a dashboard for sleep",
        "longest time since I meditated properly",
        "average sleep over 8 hours",
        "did I bench 100x5 and what is my squat pr",
    ],
)
def test_question_changes_no_data(text):
    commands = parse_message(text, FRIDAY_CONTEXT).commands

    assert not any(isinstance(command, WRITE_COMMAND_TYPES) for command in commands)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "protein last week and calories this week",
            [("summary", LAST_WEEK), ("summary", THIS_WEEK)],
        ),
        (
            "total protein and average calories last week",
            [("total", LAST_WEEK), ("average", LAST_WEEK)],
        ),
        (
            "average protein and calories last week",
            [("average", LAST_WEEK), ("average", LAST_WEEK)],
        ),
    ],
)
def test_each_of_two_subjects_keeps_its_qualifiers(text, expected):
    commands = parse_message(text, FRIDAY_CONTEXT).commands

    assert [(command.operation, *command.periods) for command in commands] == expected


def test_short_question_continues_the_ones_before_it():
    previous_texts = ["and last week?", "What was my average protein this week?"]
    context = replace(FRIDAY_CONTEXT, list_previous_texts=lambda: previous_texts)

    command = parse_command("What about calories?", context)

    assert command == QueryMetric(metric_key="kcal", operation="average", periods=[LAST_WEEK])
