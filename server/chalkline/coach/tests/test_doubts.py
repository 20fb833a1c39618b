from typing import get_args

from chalkline.coach.notes.doubts import REASONS
from chalkline.coach.tests.helpers import list_live_entries, post_card_action, send_message
from chalkline.parsing.commands.base import DoubtKind

NOTE = "squat 100x5\nshrugs 4 sets of 10-12 at 60"


def list_exercises(api_client):
    return sorted(entry["sets"][0]["exercise"] for entry in list_live_entries(api_client))


def test_every_kind_of_doubt_has_a_reason():
    assert set(REASONS) == set(get_args(DoubtKind))


def test_only_the_doubtful_entry_needs_confirmation(api_client):
    turn = send_message(api_client, NOTE)

    assert [card["type"] for card in turn["reply"]["cards"]] == ["saved", "needs_confirmation"]
    assert list_exercises(api_client) == ["squat"]


def test_confirmation_saves_the_doubtful_reading(api_client):
    turn = send_message(api_client, NOTE)

    post_card_action(api_client, turn, "confirm", card_index=1, optionIndex=0)

    assert list_exercises(api_client) == ["shrug", "squat"]


def test_reason_quotes_the_doubtful_text(api_client):
    [card] = send_message(api_client, "bench 80x5 and go for 3 sets")["reply"]["cards"]

    assert card["reason"] == "I didn’t understand “go for 3 sets”, so this may be wrong."
