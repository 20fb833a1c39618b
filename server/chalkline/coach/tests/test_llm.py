import json
from datetime import timedelta
from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from chalkline.accounts.tests.builders import set_profile
from chalkline.coach.services.pending_replies import claim_reply
from chalkline.coach.tasks import enqueue_pending_replies, generate_pending_reply
from chalkline.coach.tests.helpers import (
    get_message_count,
    get_turn,
    list_live_entries,
    send_llm_message,
    send_message,
)
from dev.fakes.llm import FakeResponse, build_completion, build_tool_completion

UNPARSED_NOTE = "The scales were kind to me"
PARTLY_PARSED_NOTE = "Bench press 100 kg for 5. Flurbed the 7 wozzles by 9."
WEIGHT_CALL = build_tool_completion(("log_weight", '{"value": 80}'))
ADVICE = build_completion("Keep it up.")


def list_kinds(api_client):
    return [entry["kind"] for entry in list_live_entries(api_client)]


def test_capabilities_list_the_configured_roles(api_client, llm_server, settings):
    del settings.LLM_ENDPOINTS["pro"]

    capabilities = api_client.get("/api/v1/capabilities").json()

    assert [role for role, is_configured in capabilities.items() if not is_configured] == ["pro"]


def test_fully_parsed_note_needs_no_model(api_client, llm_server):
    assert send_message(api_client, "Bench press 100 kg for 5")["status"] == "done"


def test_nothing_goes_to_a_model_without_consent(other_api_client, llm_server):
    assert send_message(other_api_client, UNPARSED_NOTE)["status"] == "done"


def test_consent_withdrawn_while_pending_is_respected(api_client, user, llm_server):
    turn = send_message(api_client, UNPARSED_NOTE)
    set_profile(user, llm_consent=False)

    generate_pending_reply(turn["reply"]["sequence"])

    assert (get_turn(api_client, turn)["status"], len(llm_server.request_bodies)) == ("done", 0)


def test_model_reads_the_whole_note_so_nothing_is_saved_twice(api_client, llm_server):
    workout = '{"exercise": "bench press", "sets": [{"reps": 5, "load": 100}]}'
    llm_server.queue_responses(build_tool_completion(("log_workout", workout)), ADVICE)

    turn = send_llm_message(api_client, PARTLY_PARSED_NOTE)

    assert (list_kinds(api_client), turn["reply"]["closingText"]) == (["workout"], "Keep it up.")


@pytest.mark.parametrize(("plan", "expected_model"), [("basic", "flash"), ("premium", "pro")])
def test_plan_selects_the_model(api_client, user, llm_server, plan, expected_model):
    set_profile(user, plan=plan)

    send_llm_message(api_client, UNPARSED_NOTE)

    assert json.loads(llm_server.request_bodies[0])["model"] == f"fake-{expected_model}"


def test_prompt_has_facts_and_recent_messages_but_no_identity(api_client, user, llm_server):
    api_client.post("/api/v1/facts", {"text": "I work nights"})
    send_message(api_client, "Hiya coach")

    send_llm_message(api_client, UNPARSED_NOTE)

    prompt = llm_server.request_bodies[0].decode()
    assert [text in prompt for text in ("I work nights", "Hiya coach", user.email)] == [
        True,
        True,
        False,
    ]


def test_out_of_range_value_from_the_model_needs_confirmation(api_client, llm_server):
    llm_server.queue_responses(build_tool_completion(("log_weight", '{"value": 814}')), ADVICE)

    turn = send_llm_message(api_client, UNPARSED_NOTE)

    assert (turn["reply"]["cards"][0]["type"], list_kinds(api_client)) == ("needs_confirmation", [])


def test_model_can_correct_an_invalid_call(api_client, llm_server):
    llm_server.queue_responses(build_tool_completion(("log_weight", "{}")), WEIGHT_CALL, ADVICE)

    send_llm_message(api_client, UNPARSED_NOTE)

    assert list_kinds(api_client) == ["weight"]


def test_call_repeated_in_a_later_round_saves_once(api_client, llm_server):
    llm_server.queue_responses(WEIGHT_CALL, WEIGHT_CALL, ADVICE)

    send_llm_message(api_client, UNPARSED_NOTE)

    assert list_kinds(api_client) == ["weight"]


def test_query_result_reaches_the_model_and_the_user(api_client, llm_server):
    llm_server.queue_responses(build_tool_completion(("list_facts", "")), ADVICE)

    turn = send_llm_message(api_client, UNPARSED_NOTE)

    assert (
        json.loads(llm_server.request_bodies[1])["messages"][-1]["content"] == turn["reply"]["text"]
    )


@pytest.mark.parametrize(
    "responses",
    [
        pytest.param([FakeResponse(b"<html>")], id="malformed body"),
        pytest.param([FakeResponse(b'{"choices": []}')], id="no choices"),
        pytest.param(
            [build_tool_completion(("log_weight", "{8")), ADVICE], id="malformed arguments"
        ),
        pytest.param([build_tool_completion(("log_dream", "{}")), ADVICE], id="unknown tool"),
        pytest.param([build_completion(None, refusal="I can’t help.")], id="refusal"),
        pytest.param([FakeResponse(status=429)] * 2, id="429"),
        pytest.param([FakeResponse(status=500)] * 2, id="500"),
        pytest.param([FakeResponse(hangs=True)] * 2, id="hang"),
        pytest.param([WEIGHT_CALL] * 4, id="endless tool calls"),
    ],
)
def test_parser_result_applies_when_the_model_fails(api_client, llm_server, settings, responses):
    settings.LLM_TIMEOUT_SEC = 0.5
    llm_server.queue_responses(*responses)

    turn = send_llm_message(api_client, PARTLY_PARSED_NOTE)

    assert (turn["status"], list_kinds(api_client)) == ("done", ["workout"])


def test_transient_error_is_retried(api_client, llm_server):
    llm_server.queue_responses(FakeResponse(status=429), WEIGHT_CALL, ADVICE)

    send_llm_message(api_client, UNPARSED_NOTE)

    assert list_kinds(api_client) == ["weight"]


def test_claim_to_have_logged_without_a_call_is_not_shown(api_client, llm_server):
    llm_server.queue_responses(build_completion("Logged!"))

    text = send_llm_message(api_client, UNPARSED_NOTE)["reply"]["text"]

    assert ("Nothing was saved" in text, "Logged" in text) == (True, False)


def test_redelivered_task_saves_once(api_client, llm_server):
    llm_server.queue_responses(WEIGHT_CALL, ADVICE, WEIGHT_CALL, ADVICE)
    turn = send_llm_message(api_client, UNPARSED_NOTE)

    generate_pending_reply(turn["reply"]["sequence"])

    assert list_kinds(api_client) == ["weight"]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(1, "pending"), (4, "done")])
def test_claimed_reply_is_picked_up_after_its_lease(
    api_client, llm_server, monkeypatch, time_machine, elapsed_minutes, expected_status
):
    monkeypatch.setattr(generate_pending_reply, "delay", generate_pending_reply)
    turn = send_message(api_client, UNPARSED_NOTE)
    claim_reply(turn["reply"]["sequence"])
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    enqueue_pending_replies()

    assert get_turn(api_client, turn)["status"] == expected_status


def test_crash_in_the_task_fails_the_reply_and_refunds_it(api_client, llm_server, monkeypatch):
    monkeypatch.setattr("chalkline.coach.services.replies.set_reply_content", None)
    turn = send_message(api_client, UNPARSED_NOTE)

    with pytest.raises(TypeError):
        generate_pending_reply(turn["reply"]["sequence"])

    assert (get_turn(api_client, turn)["status"], get_message_count(api_client)) == ("failed", 0)


def test_endpoint_check_names_the_model_that_calls_no_tool(llm_server):
    llm_server.queue_responses(WEIGHT_CALL, ADVICE)
    output = StringIO()

    with pytest.raises(CommandError, match=r"failed: pro\."):
        call_command("check_llm", stdout=output)

    assert output.getvalue().count(": ok") == 4
