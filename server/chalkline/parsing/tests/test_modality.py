import pytest

from chalkline.parsing.commands.entries import LogSleep, LogWeight, LogWorkout
from chalkline.parsing.commands.meals import LogMeal
from chalkline.parsing.tests.helpers import NOW, list_log_commands, parse_text


@pytest.mark.parametrize(
    "text",
    [
        "dinner will be chicken, mashed potatoes and peas",
        "chicken, rice and broccoli for dinner tomorrow",
        "squat 5x5 at 100 if my knee allows",
        "Tomorrow is leg day. Squats 5x5 at 100.",
        "I have a 10 mile run on Sunday",
        "Goals for 2027\n\nBench 100x5\n\nRun 10k",
        "My plan is\n\nbreakfast: toast\n\nlunch: soup",
        "Two years ago I was fit. I ran 10k in 45 minutes.",
        "I ran a half marathon and swam 2k last year",
        "3 weeks ago I squatted 100x5",
        "in early June I benched 90x5",
        "went for 160x1 on squat but it stalled",
        "my 30 minute walk never happened",
        "I have done 50 pushups before",
        "back in '98 I benched 140 for 3",
        "I eat oatmeal for breakfast",
        "I drink 3 coffees a day",
        "I've been squatting 3x5 at 100",
        "the routine is 3x5 squats, 3x5 bench",
        "doing 100 burpees sounds awful",
        "there's 6 eggs in the fridge",
        "mix 2 cups of flour with 3 eggs",
        "Sarah had a burger and fries",
        "at the meet she squatted 140kg for 1",
        "gave the dog 2 sausages",
        "my suitcase weighed 23kg",
        "my 5k run got rained out",
    ],
)
def test_logs_nothing_within_the_scope_of_a_cue(text):
    assert list_log_commands(text) == []


@pytest.mark.parametrize(
    ("text", "expected_type"),
    [
        ("oatmeal as always", LogMeal),
        ("instead of cereal I had 2 eggs", LogMeal),
        ("bought a flapjack and ate it on the train", LogMeal),
        ("had a scone which I should regret", LogMeal),
        ("Sarah made me a sandwich", LogMeal),
        ("planned to run 5 miles and did just that", LogWorkout),
        ("ran 5k as part of my training plan", LogWorkout),
        ("ran 5k, which makes 3 runs", LogWorkout),
        ("afterwards did 3x10 curls at 12kg", LogWorkout),
        ("squat 100x5 always feels heavy", LogWorkout),
        ("Rest day tomorrow. Bench 100x5", LogWorkout),
        ("rows (goal weight: 90kg)\n60x8\n70x8", LogWorkout),
        ("weighed 80 down a bit from last week", LogWeight),
        ("the scale didn't move: 80.4 kg", LogWeight),
        ("I haven't eaten anything except 2 eggs", LogMeal),
        ("I should add that I had 2 beers", LogMeal),
        ("weight went from 90 last week to 88", LogWeight),
        ("man makers 3x10", LogWorkout),
        ("same as last time: bench 80x5", LogWorkout),
        ("squats: me 100x5, Dave 140x5", LogWorkout),
        ("Goals:\n[x] run 5k\nswim 1k", LogWorkout),
        ("Goal: stay tight\nsquat 100x5", LogWorkout),
        ("last session of the week: bench 80x5", LogWorkout),
        ("got the spring back in my step on a 5k run", LogWorkout),
        ("5k run in a bit over 25 minutes", LogWorkout),
        ("I'd say I slept 6 hours", LogSleep),
    ],
)
def test_logs_a_report_beside_a_cue(text, expected_type):
    assert [type(command) for command in parse_text(text).commands] == [expected_type]


@pytest.mark.parametrize(
    ("text", "expected_days_ago"),
    [
        ("yesterday I meant to swim but ran 5k", [1]),
        ("overate yesterday so ran 10k", [0]),
        ("Rest day yesterday. Ran 5k", [0]),
        ("Went to the gym yesterday. Squat 100x5", [1]),
        ("weighed 81, had pizza last night", [0, 1]),
        ("lunch: the chili I made yesterday", [0]),
        ("had yesterday's curry", [0]),
        ("I had the trout I smoked yesterday", [0]),
        ("Squat 100x5. Meet on Saturday. Bench 80x5.", [0, 0]),
        ("We have guests on Saturday. Weight 80", [0]),
        ("Pizza last night. Weight 81", [1, 0]),
        ("Had 2 beers last night. Ran 5k", [1, 0]),
        ("Squatted 100x5 last night. Then benched 80x5.", [1, 1]),
        ("Monday\nsquat 100x5 felt heavy today", [2]),
        ("my gym day is Monday, squat 100x5 anyway", [0]),
        ("weight 80 (a bit below Monday's)", [0]),
    ],
)
def test_applies_a_date_only_to_what_it_describes(text, expected_days_ago):
    commands = list_log_commands(text)

    assert [(NOW.date() - command.local_date).days for command in commands] == expected_days_ago
