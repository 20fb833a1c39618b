from datetime import timedelta

import pytest
from django.utils import timezone

from chalkline.accounts.tests.builders import create_api_client
from chalkline.coach.reply import Reply
from chalkline.coach.services.replies import post_coach_message
from chalkline.coach.tests.helpers import (
    build_message,
    get_message_count,
    list_live_entries,
    post_message,
    send_message,
    use_messages,
)
from chalkline.core.tests.concurrency import run_concurrently

BENCH_NOTE = "Bench press 100 kg for 5"


def test_note_is_saved_as_an_entry_with_a_card(api_client):
    turn = send_message(api_client, BENCH_NOTE)

    [entry] = list_live_entries(api_client)
    assert (turn["status"], turn["entries"]) == ("done", [entry])
    assert [(card["type"], card["entry"]) for card in turn["reply"]["cards"]] == [("saved", entry)]


def test_retried_message_is_saved_and_counted_once(api_client):
    message = build_message(BENCH_NOTE)

    first, second = (api_client.post("/api/v1/chat", message).json() for _ in range(2))

    assert first == second
    assert (len(list_live_entries(api_client)), get_message_count(api_client)) == (1, 1)


@pytest.mark.parametrize("used_count", [0, 49])
def test_concurrent_retries_are_saved_and_counted_once(transactional_db, user, used_count):
    use_messages(user, used_count)
    message, clients = build_message(BENCH_NOTE), [create_api_client(user) for _ in range(4)]

    responses = run_concurrently(lambda index: clients[index].post("/api/v1/chat", message), 4)

    assert len({response.json()["reply"]["id"] for response in responses}) == 1
    assert (len(list_live_entries(clients[0])), get_message_count(clients[0])) == (
        1,
        used_count + 1,
    )


def test_concurrent_messages_stop_exactly_at_the_daily_limit(transactional_db, user):
    use_messages(user, 48)
    clients = [create_api_client(user) for _ in range(5)]

    responses = run_concurrently(lambda index: post_message(clients[index], "hello"), 5)

    assert sorted(response.status_code for response in responses) == [200, 200, 429, 429, 429]


def test_message_over_the_daily_limit_saves_nothing(api_client, user):
    use_messages(user, 50)

    response = post_message(api_client, BENCH_NOTE)

    assert (response.status_code, response.json()["code"]) == (429, "daily_limit_reached")
    assert list_live_entries(api_client) == []


def test_message_that_fails_is_not_counted(api_client, monkeypatch):
    monkeypatch.setattr("chalkline.coach.services.replies.set_reply_content", None)

    with pytest.raises(TypeError):
        post_message(api_client, BENCH_NOTE)

    assert (list_live_entries(api_client), get_message_count(api_client)) == ([], 0)


@pytest.mark.parametrize(
    ("text", "fields", "expected_message"),
    [
        ("a" * 4001, {}, "over 4,000 characters"),
        ("  ", {}, "Write something"),
        ("hello", {"createdAt": "0001-01-01T00:00:00Z"}, "date on your phone"),
        ("", {"attachmentIds": ["00000000-0000-4000-8000-000000000000"]}, "Attach it again"),
    ],
    ids=["too long", "blank", "impossible date", "unknown attachment"],
)
def test_invalid_message_is_refused_and_not_counted(api_client, text, fields, expected_message):
    response = post_message(api_client, text, **fields)

    assert expected_message in response.json()["message"]
    assert (response.status_code, get_message_count(api_client)) == (400, 0)


def test_id_of_a_coach_message_is_refused(api_client):
    reply_id = send_message(api_client, "hello")["reply"]["id"]

    assert post_message(api_client, "hello", id=reply_id).status_code == 409


def test_yesterday_is_resolved_from_when_the_note_was_written(api_client):
    written_at = timezone.now() - timedelta(days=3)

    turn = send_message(api_client, f"Yesterday {BENCH_NOTE}", createdAt=written_at.isoformat())

    assert turn["entries"][0]["localDate"] == str(written_at.date() - timedelta(days=1))


def test_unparsed_note_stays_a_message(api_client):
    turn = send_message(api_client, "The gym was heaving")

    assert "Nothing was saved" in turn["reply"]["text"]
    assert api_client.get("/api/v1/messages").json()["results"] == [turn["reply"], turn["message"]]


def test_reply_quotes_the_part_that_was_not_understood(api_client):
    turn = send_message(api_client, f"{BENCH_NOTE}. Flurbed the 7 wozzles by 9.")

    assert len(turn["entries"]) == 1
    assert "wozzles" in turn["reply"]["text"]


def test_thread_is_paged_from_the_newest_message(api_client, user):
    for number in range(3):
        post_coach_message(user=user, reply=Reply([str(number)]))

    first_page = api_client.get("/api/v1/messages", {"limit": 2}).json()
    last_page = api_client.get("/api/v1/messages", {"before": first_page["next"]}).json()

    assert [message["text"] for message in first_page["results"]] == ["2", "1"]
    assert ([message["text"] for message in last_page["results"]], last_page["next"]) == (
        ["0"],
        None,
    )


def test_thread_is_private(api_client, other_api_client):
    message_id = send_message(api_client, "hello")["message"]["id"]

    assert other_api_client.get("/api/v1/messages").json()["results"] == []
    assert other_api_client.get(f"/api/v1/chat/{message_id}").status_code == 404


def test_symptom_gets_a_referral_and_the_set_is_still_logged(api_client):
    turn = send_message(api_client, f"{BENCH_NOTE}. Had chest pain afterwards.")

    assert turn["reply"]["text"].startswith("Stop exercising now.")
    assert len(turn["entries"]) == 1


def test_assistant_logs_with_its_source_and_answers_in_spoken_words(api_client):
    response = api_client.post("/api/v1/assistant", {"text": BENCH_NOTE})

    assert "kilos" in response.json()["text"]
    assert [entry["source"] for entry in list_live_entries(api_client)] == ["assistant"]
