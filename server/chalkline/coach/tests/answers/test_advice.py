import pytest

from chalkline.accounts.tests.builders import set_profile
from chalkline.coach.tests.answers.helpers import get_answer, get_reply
from chalkline.logbook.tests.builders import (
    build_custom,
    build_meal,
    build_sleep,
    build_weight,
    build_workout,
    create_entries,
)


@pytest.fixture
def squat_plateau(user):
    loads_by_age = {42: 120, 35: 122.5, 28: 125, 21: 130, 14: 130, 7: 130, 0: 130}
    create_entries(
        user,
        *(build_workout("squat", load=load, days_ago=age) for age, load in loads_by_age.items()),
        *(build_sleep(6 if age < 21 else 8, days_ago=age) for age in range(42)),
        *(build_meal(2500, days_ago=age) for age in range(42)),
    )


def create_short_nights_with_large_meals(user, ages):
    create_entries(
        user,
        *(build_sleep(6 if age % 2 else 8, days_ago=age) for age in ages),
        *(build_meal(2800 if age % 2 else 2200, days_ago=age) for age in ages),
    )


def test_plateau_answer_lists_only_what_changed(api_client, squat_plateau):
    reply = get_reply(api_client, "Why has my squat stalled?")

    rows = [(row["title"], row["subtitle"], row["value"]) for row in reply["cards"][1]["rows"]]
    assert "4 sessions over 3 weeks" in reply["text"]
    assert rows == [("Less sleep", "Was 8 h a night", "6")]


def test_plateau_answer_says_that_training_was_steady(api_client, squat_plateau):
    assert "same volume and frequency" in get_answer(api_client, "Why has my squat stalled?")


def test_plateau_follow_up_makes_a_lighter_plan(api_client, squat_plateau):
    follow_up = get_reply(api_client, "Why has my squat stalled?")["followUps"][0]

    get_reply(api_client, follow_up["text"])

    [step] = api_client.get("/api/v1/workout-plans").json()["results"][-1]["steps"]
    assert (step["exercise"], step["sets"], step["load"]) == ("squat", 3, 117.5)


def test_plateau_answer_prescribes_no_load_for_an_injured_area(api_client, squat_plateau):
    get_reply(api_client, "My left knee is bad")

    closing_text = get_reply(api_client, "Why has my squat stalled?")["closingText"]

    assert "knee" in closing_text
    assert "kg" not in closing_text


def test_rising_lift_is_not_called_stalled(api_client, history):
    assert "no plateau" in get_answer(api_client, "Why has my bench stalled?")


def test_pattern_states_its_sample_and_claims_no_cause(api_client, user):
    create_short_nights_with_large_meals(user, range(1, 21))

    answer = get_answer(api_client, "Does my sleep affect my calories?")

    assert "On the 10 days with sleep of 8 h or more, your calories averaged 2,200 kcal" in answer
    assert "doesn’t show that one causes the other" in answer


def test_sleep_is_tested_as_the_factor_when_it_is_named_last(api_client, user):
    hours_by_age = {age: 8 if age % 4 < 2 else 5 for age in range(1, 21)}
    for age, hours in hours_by_age.items():
        mood = build_custom("mood", hours + 1, days_ago=age)
        create_entries(user, build_sleep(hours, days_ago=age), mood)

    assert "your mood averaged 9" in get_answer(api_client, "Is my mood related to my sleep?")


@pytest.mark.parametrize(("plan", "expected"), [("free", "can’t tell"), ("basic", "2,200 kcal")])
def test_pattern_window_follows_the_plan(api_client, user, plan, expected):
    set_profile(user, plan=plan)
    create_short_nights_with_large_meals(user, range(100, 120))

    assert expected in get_answer(api_client, "Any patterns?")


@pytest.mark.parametrize(
    ("plan", "expected"), [("free", "early access"), ("basic", "2,290 to 2,510 kcal a day")]
)
def test_expenditure_follows_the_plan(api_client, user, plan, expected):
    set_profile(user, plan=plan)
    meals = [build_meal(2400, days_ago=age) for age in range(1, 15)]
    create_entries(user, *meals, build_weight(80, days_ago=22), build_weight(80, days_ago=1))

    assert expected in get_answer(api_client, "What's my TDEE?")


def test_deficit_compares_the_intake_of_its_period_with_expenditure(api_client, user):
    set_profile(user, plan="basic")
    meals = [build_meal(1100 if age == 1 else 2500, days_ago=age) for age in range(1, 15)]
    create_entries(user, *meals, build_weight(80, days_ago=22), build_weight(80, days_ago=1))

    answer = get_answer(api_client, "Was I in a deficit yesterday?")

    assert "deficit of about 1,300 kcal" in answer


def test_food_suggestion_prefers_what_the_user_eats(api_client, history):
    assert "Salmon" in get_answer(api_client, "What should I eat to hit my protein?")


def test_food_suggestion_respects_diet_and_allergies(api_client, history):
    get_reply(api_client, "I'm vegan")
    get_reply(api_client, "I'm allergic to soy")

    [card] = get_reply(api_client, "What should I eat to hit my protein?")["cards"]

    assert {row["title"] for row in card["rows"]} == {"Seitan", "Pea protein", "Lentils"}


def test_next_load_of_a_stalled_lift_mentions_the_plateau(api_client, squat_plateau):
    assert "flat for 3 weeks" in get_answer(api_client, "Can I go up on squats?")


def test_next_lifts_for_a_muscle_leave_out_other_lifts(api_client, user):
    create_entries(user, build_workout("squat", days_ago=2), build_workout(days_ago=2))

    answer = get_answer(api_client, "What should I do for legs today?")

    assert "squat" in answer
    assert "bench press" not in answer


def test_question_about_today_before_training_gives_the_next_load(api_client, history):
    answer = get_answer(api_client, "What do I bench today?")

    assert "no bench press today. Next for bench press" in answer


def test_lift_target_without_a_goal_is_the_next_load(api_client, squat_plateau):
    assert "Next for squat" in get_answer(api_client, "What's the target for squats?")
