from dataclasses import replace

import pytest

from chalkline.parsing.commands import progress, questions
from chalkline.parsing.tests.questions.helpers import (
    FRIDAY_CONTEXT,
    LAST_WEEK,
    THIS_WEEK,
    parse_command,
)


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
        ("need a snack idea to close my protein gap", questions.SuggestFood()),
        ("im 60g short on protein what do i eat", questions.SuggestFood()),
        ("What do I eat tonight?", questions.SuggestFood()),
        ("What food do I eat most often?", questions.SearchMeals(selection="frequent")),
        ("When do I usually sleep?", questions.QuerySleepTimes()),
        (
            "Does walking affect my weight?",
            questions.FindPatterns(metric_keys=["custom:steps", "weight"]),
        ),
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
        (
            "How often do I have chicken and rice?",
            questions.SearchMeals(food="chicken and rice"),
        ),
        (
            "top 3 foods for protein",
            questions.SearchMeals(selection="frequent", nutrients=["protein_g"]),
        ),
        (
            "How many calories do I eat at dinner?",
            questions.SearchMeals(meal_time="dinner", selection="average", nutrients=["kcal"]),
        ),
        ("dinner ideas to finish my macros?", questions.SuggestFood()),
        ("What foods should I eat tonight?", questions.SuggestFood()),
        ("What's my best 5 on squat?", questions.QueryRecord(exercise="squat", min_reps=5)),
        ("Can I add weight to my dashboard?", progress.AddWidget(metric_keys=["weight"])),
        ("eta to 78", questions.QueryTarget(target=78)),
        ("What should my protein goal be?", questions.QueryGoal(metric_key="protein_g")),
        ("calories left", questions.QueryGoal(metric_key="kcal")),
        ("When will I reach 78 kg?", questions.QueryTarget(target=78, unit="kg")),
        ("Why isn't my squat going up?", questions.ExplainPlateau(exercise="squat")),
        ("Sum up my week so far", questions.ReviewPeriod(period=THIS_WEEK)),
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


def test_verb_names_the_exercise_that_the_user_has_logged():
    context = replace(FRIDAY_CONTEXT, exercise_names=frozenset({"barbell row"}))

    assert parse_command("What have I rowed this week?", context).exercise == "barbell row"
