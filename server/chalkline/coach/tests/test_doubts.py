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
    [card] = send_message(api_client, "a 20 minute walk does wonders")["reply"]["cards"]

    assert card["reason"] == "I took this from “a 20 minute walk does wonders”. Should I log it?"


def test_weight_that_fits_only_the_other_unit_offers_that_unit(api_client):
    send_message(api_client, "weight 82 kg yesterday")
    turn = send_message(api_client, "weight 181")

    post_card_action(api_client, turn, "confirm", optionIndex=0)

    assert list_live_entries(api_client)[-1]["measurement"]["unit"] == "lb"
