from uuid import uuid4

from chalkline.coach.tasks import generate_pending_reply
from chalkline.coach.tests.helpers import get_message_count, list_live_entries, use_messages
from chalkline.training.tests.builders import create_plan, list_sessions
from dev.fakes.llm import build_completion


def post_utterance(api_client, text, message_id=None):
    """Send the body that the iOS intents send. Swift writes a UUID in upper case."""
    body = {"id": str(message_id or uuid4()).upper(), "text": text}
    return api_client.post("/api/v1/assistant", body)


def test_dictated_note_is_logged(api_client):
    post_utterance(api_client, "Bench press 100 kilos for five reps")

    [entry] = list_live_entries(api_client)
    assert [(item["load"], item["reps"]) for item in entry["sets"]] == [(100, 5)]


def test_repeated_request_is_logged_and_counted_once(api_client):
    message_id = uuid4()

    for _ in range(2):
        post_utterance(api_client, "I weigh 80 kilos", message_id)

    assert (len(list_live_entries(api_client)), get_message_count(api_client)) == (1, 1)


def test_question_is_answered_without_symbols(api_client):
    post_utterance(api_client, "Bench press 100 kg for 5")

    text = post_utterance(api_client, "What's my best bench press").json()["text"]

    assert "100 kilos" in text
    assert not set(text) & set("*×·")


def test_start_creates_the_workout_and_speaks_its_first_step(api_client):
    plan = create_plan(api_client, "Legs")

    text = post_utterance(api_client, "Start my workout").json()["text"]

    assert text == "Starting Legs. First up: squat, 3 sets of 5 at 100 kilos."
    assert [item["planId"] for item in list_sessions(api_client, state="idle")] == [plan["id"]]


def test_pending_reply_is_polled_with_the_same_request(api_client, llm_server):
    llm_server.queue_responses(build_completion("Keep it up."))
    message_id = uuid4()
    first_reply = post_utterance(api_client, "The scales were kind to me", message_id).json()

    generate_pending_reply(api_client.get(f"/api/v1/chat/{message_id}").json()["reply"]["sequence"])
    second_reply = post_utterance(api_client, "The scales were kind to me", message_id).json()

    assert (first_reply["status"], second_reply["status"]) == ("pending", "done")
    assert second_reply["text"].startswith("Keep it up.")


def test_daily_limit_is_explained_in_a_sentence(api_client, user):
    use_messages(user, 50)

    response = post_utterance(api_client, "I weigh 80 kilos")

    assert response.status_code == 429
    assert response.json()["message"].startswith("Daily limit reached")


def test_request_without_a_session_is_unauthorized(anonymous_client):
    assert post_utterance(anonymous_client, "I weigh 80 kilos").status_code == 401
