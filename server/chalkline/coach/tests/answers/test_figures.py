import re

import pytest

from chalkline.accounts.tests.builders import set_profile
from chalkline.coach.tests.answers.helpers import get_answer, get_reply
from chalkline.logbook.tests.builders import build_set, build_sleep, build_workout, create_entries

EXPECTED_TEXTS = {
    "How many calories did I eat yesterday?": "2,000 kcal yesterday",
    "What were my average calories last week?": "2,500 kcal a day last week",
    "Total protein this week?": "230 g of protein this week",
    "What was my lowest calorie day?": "2,000 kcal, yesterday",
    "Calories this week vs last week": "500 kcal less than last week",
    "How many calories do I eat on weekends?": "2,800 kcal a day on weekends",
    "How many days did I hit my protein goal last week?": "on 1 of 2 logged days",
    "How much protein is left?": "60 g of 160 g, 100 g left",
    "How much fat do I have left?": "20 g of 69 g, 49 g left",
    "How much salmon have I eaten?": "The salmon came to 200 g",
    "How did I sleep last night?": "6.5 h last night",
    "How many nights under 7 hours this week?": "on 2 of 3 logged nights",
    "How much have I lost since December?": "down 3 kg (4%) since 1 December",
    "How fast am I losing weight?": "fell by 0.7 kg a week",
    "When will I reach my goal weight?": "around 7 February",
    "What do I weigh in pounds?": "176.4 lb",
    "What's my bench PR?": "110 kg for 2",
    "What was my previous bench PR?": "was 90 kg for 10, on Tuesday 29 December",
    "Protein per pound yesterday?": "0.95 g per lb",
    "What's my bench 1RM?": "120 kg, from 90 kg for 10",
    "What's my 5 rep max on bench?": "90 kg for 10",
    "When did I last bench?": "Tuesday 5 January, 3 days ago: 110 kg × 2, 2, 2",
    "How much did I lift this week?": "660 kg of volume",
    "How many workouts this week?": "2 of 5 days",
    "How consistent have I been?": "25% of your goal of 3 a week",
    "What's my fastest 5k?": "5:00 per km",
    "Sets per muscle this week?": "chest (3 sets)",
    "What's my meditation streak?": "3 days in a row",
    "Find notes about felt strong": "1 entry",
    "How was my week?": "An average day had 2,400 kcal",
    "Did I hit 3 workouts this week?": "2 of 5 days",
    "Have I eaten any fish this week?": "The fish came to 200 g",
    "Any notes about being strong?": "1 entry",
    "How many weeks did I miss my workout goal since last week?": "in 1 of 1 week",
    "How much do I lose per month?": "3 kg a month",
    "What notes did I leave?": "“Felt strong”",
    "Can I fit a 600 calorie dinner?": "Yes, that fits",
    "Do I have room for 1,500 calories?": "100 kcal over",
    "What's left today?": "100 g of protein",
    "What are my macros today?": "900 kcal, 60 g of protein",
    "Protein per kg yesterday?": "2.1 g per kg",
    "What will I weigh in 4 weeks?": "78.1 kg on 5 February",
    "What was my average weight each month?": "Dec 83 kg and Jan 80 kg",
    "What's my median sleep?": "was 6.5 h, over 3 logged nights",
    "Which day of the week do I sleep the least?": "Tuesday, averaging 5 h",
    "My 2 worst nights": "5 h in the night to Tuesday 5 January and 6.5 h last night",
    "Did I eat more than 4,500 calories last week?": "came to 5,000 kcal last week",
    "Did I eat more than 2,500 calories last week?": "on 1 of 2 logged days",
    "Did I eat more than usual yesterday?": "500 kcal less than from 8 December to 6 January",
    "Was yesterday my highest calorie day?": "was 2,800 kcal, on Sunday 3 January",
    "What's 80% of my bench max?": "80% of that is 96 kg",
    "What could I bench for 6?": "about 100 kg",
    "Bench to bodyweight ratio?": "110 kg, is 1.36 times",
    "What did I bench the session before last?": "On 29 December: 90 kg × 10",
    "When did I start logging?": "on Monday 22 June 2026",
}


@pytest.mark.parametrize(("question", "expected"), EXPECTED_TEXTS.items())
def test_answer_gives_its_figure_with_evidence(api_client, history, question, expected):
    reply = get_reply(api_client, question)

    assert expected in reply["text"].replace("**", "")
    assert reply["cards"]


def test_average_rpe_leaves_out_unrated_sets(api_client, user):
    sets = [build_set("squat", rpe=rpe) for rpe in (7, 8, None)]
    create_entries(user, build_workout(sets=sets))

    answer = get_answer(api_client, "What's my average RPE on squats?")

    assert "RPE 7.5 on squat in the last 30 days, over 2 rated sets" in answer


def test_review_counts_each_exercise_with_a_record_once(api_client, user):
    create_entries(user, *(build_workout(load=100 - age, days_ago=age) for age in range(3)))

    assert "set a record on 1 exercise." in get_answer(api_client, "How was my week?")


def test_every_follow_up_is_understood(api_client, user, history):
    set_profile(user, plan="basic")
    replies = [get_reply(api_client, question) for question in EXPECTED_TEXTS]
    texts = {follow_up["text"] for reply in replies for follow_up in reply["followUps"]}

    unanswered = [
        text
        for text in texts
        if re.match("I (can’t answer|couldn’t)", get_answer(api_client, text))
    ]

    assert texts
    assert unanswered == []


def test_empty_logbook_gives_no_figure(other_api_client, other_user, history):
    set_profile(other_user, plan="basic")
    answers = [get_answer(other_api_client, question) for question in EXPECTED_TEXTS]

    assert [answer for answer in answers if re.search(r"\d (kg|lb|g|h|kcal)\b", answer)] == []


def test_sleep_question_with_no_entries_says_so(api_client):
    expected = "You have no sleep logged in the last 7 days."

    assert get_answer(api_client, "How did I sleep?") == expected


def test_evidence_row_opens_the_entry_behind_the_figure(api_client, user):
    _, shortest = create_entries(user, build_sleep(8), build_sleep(5, days_ago=2))

    [card] = get_reply(api_client, "What was my worst night?")["cards"]

    assert [row["entryId"] for row in card["rows"]] == [str(shortest.id)]


def test_load_asked_in_pounds_matches_the_set_logged_in_pounds(api_client, user):
    set_profile(user, units="lb")
    create_entries(user, build_workout(load=225, reps=8, unit="lb"))

    answer = get_answer(api_client, "How many reps can I bench at 225?")

    assert "at 225 lb or more so far is 225 lb for 8" in answer


def test_total_adds_the_heaviest_set_of_each_main_lift(api_client, user):
    loads = {"squat": 140, "bench press": 100, "deadlift": 180}
    create_entries(user, *(build_workout(name, load=load) for name, load in loads.items()))

    assert "add up to 420 kg" in get_answer(api_client, "What's my big three total?")


def test_two_entries_of_one_lift_are_not_two_exercises(api_client, user):
    create_entries(user, build_workout(), build_workout())

    assert "That’s 2 working sets" in get_answer(api_client, "What did I train today?")


def test_usual_bedtime_spans_midnight(api_client):
    get_reply(api_client, "slept 11:30pm to 7am on Tuesday")
    get_reply(api_client, "slept 12:50am to 8am")

    assert "bed around 00:10 and woke around 07:30" in get_answer(api_client, "Usual bedtime?")


@pytest.mark.parametrize(
    ("first_text", "second_text", "expected"),
    [
        ("What do I weigh?", "In pounds?", "176.4 lb"),
        ("Total protein this week?", "And the week before?", "when it was 260 g"),
        ("Total protein this week?", "Chart it", "chart of your protein"),
        ("Total protein this week?", "Add that to my dashboard", "I added protein"),
        ("What's my bench PR?", "When was that?", "Tuesday 5 January"),
        ("Bench 3x3 at 110", "How does that compare to last time?", "110 kg × 2, 2, 2"),
        ("Lunch 650 kcal", "How many calories was that?", "650 kcal"),
    ],
)
def test_reply_uses_the_previous_message(api_client, history, first_text, second_text, expected):
    get_reply(api_client, first_text)

    assert expected in get_answer(api_client, second_text)


def test_short_question_continues_the_previous_one(api_client, history):
    get_reply(api_client, "Total protein this week?")

    assert "260 g of protein last week" in get_answer(api_client, "And last week?")


def test_days_before_the_first_entry_are_no_rest_days(api_client, user):
    create_entries(user, build_workout(days_ago=10), build_workout(days_ago=8))

    assert "leaves 1 rest day." in get_answer(api_client, "How many rest days last year?")


def test_unfinished_day_is_not_the_latest_missed_goal(api_client, history):
    assert "3 January" in get_answer(api_client, "When did I last miss my protein goal?")
