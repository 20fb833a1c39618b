from uuid import uuid4

from django.utils.timezone import now

from chalkline.coach.tests.helpers import list_live_entries, send_message
from chalkline.logbook.tests.builders import build_workout, create_entries
from chalkline.training.tests.builders import (
    build_step,
    create_plan,
    list_plans,
    list_sessions,
    save_session,
)


def test_dictated_plan_is_saved_and_logs_no_sets(api_client):
    turn = send_message(api_client, "plan called Legs: squat 3x5 at 100, leg curl 3x12, 90s rest")

    [plan] = list_plans(api_client)
    assert turn["reply"]["cards"] == [
        {"type": "workout_plan", "planId": plan["id"], "title": "Legs"}
    ]
    assert list_live_entries(api_client) == []


def test_dictated_plan_keeps_an_existing_plan_of_the_same_title(api_client):
    create_plan(api_client, "Legs")

    send_message(api_client, "plan called Legs: leg press 3x10")

    assert [plan["title"] for plan in list_plans(api_client)] == ["Legs", "Legs 2"]


def test_dictated_value_out_of_range_is_explained(api_client):
    turn = send_message(api_client, "plan called Legs: squat 3x500")

    assert "Reps for squat must be from 1 to 100." in turn["reply"]["text"]


def test_generated_plan_uses_the_remembered_equipment(api_client):
    send_message(api_client, "I only have dumbbells")

    send_message(api_client, "give me a 30 minute push workout")

    assert {step["equipment"] for step in list_plans(api_client)[0]["steps"]} == {"dumbbell"}


def test_workout_that_would_load_an_injury_is_declined(api_client):
    send_message(api_client, "My left shoulder is bad")

    turn = send_message(api_client, "give me a chest workout")

    assert "without loading your shoulder" in turn["reply"]["text"]
    assert list_plans(api_client) == []


def test_starting_a_plan_creates_an_idle_session(api_client):
    create_plan(api_client, "Upper B")
    plan = create_plan(api_client, "Upper A")

    send_message(api_client, "start Upper A")

    assert [item["planId"] for item in list_sessions(api_client, state="idle")] == [plan["id"]]


def test_starting_a_plan_states_its_first_step(api_client):
    create_plan(api_client, "Legs")

    turn = send_message(api_client, "start leg day")

    assert "First up: squat, 3 sets of 5 at 100 kg." in turn["reply"]["text"]


def test_starting_a_plan_states_the_progressed_target(api_client):
    create_plan(api_client)
    send_message(api_client, "squat 100kg x 5, 5, 5")

    turn = send_message(api_client, "start Legs")

    assert "First up: squat, 3 sets of 5 at 102.5 kg." in turn["reply"]["text"]


def test_starting_without_a_title_takes_the_next_plan(api_client):
    plan_id = create_plan(api_client, "Upper A")["id"]
    create_plan(api_client, "Lower A")
    save_session(api_client, uuid4(), planId=plan_id, state="completed", endedAt=now())

    send_message(api_client, "start my workout")

    assert list_sessions(api_client, state="idle")[0]["title"] == "Lower A"


def test_unknown_title_offers_the_saved_plans(api_client):
    create_plan(api_client, "Upper A")

    turn = send_message(api_client, "start my legs workout")

    assert "I can start Upper A." in turn["reply"]["text"]
    assert list_sessions(api_client) == []


def test_workout_in_progress_is_not_replaced(api_client):
    create_plan(api_client, "Upper A")
    save_session(api_client, uuid4(), title="Legs")

    turn = send_message(api_client, "start Upper A")

    assert "Legs is still going." in turn["reply"]["text"]


def test_next_lift_answer_states_the_target(api_client):
    send_message(api_client, "yesterday squat 3x5 at 120")

    reply = send_message(api_client, "what should I squat next?")["reply"]

    assert "Next for squat: **3 sets of 5 at 122.5 kg**." in reply["text"]


def test_next_lift_answer_follows_the_plan_that_has_the_exercise(api_client, user):
    create_entries(user, build_workout("squat", load=120, days_ago=1))
    create_plan(api_client, steps=[build_step(sets=4, reps=8, load=90)])

    reply = send_message(api_client, "what should I squat next?")["reply"]

    assert "**4 sets of 8 at 90 kg**" in reply["text"]


def test_next_lift_answer_without_a_plan_gives_the_usual_lifts(api_client):
    send_message(api_client, "yesterday bench 3x8 at 60")

    reply = send_message(api_client, "what should I lift next?")["reply"]

    assert "bench press, **3 sets of 8 at 62.5 kg**" in reply["text"]
