from dataclasses import replace

import pytest

from chalkline.coach.cards.confirmation import ConfirmationOption, build_confirmation_card
from chalkline.coach.cards.saved import build_saved_card
from chalkline.coach.reply import Reply
from chalkline.coach.services.replies import post_coach_message
from chalkline.coach.tests.helpers import list_live_entries, post_card_action, send_message
from chalkline.logbook.tests.builders import build_weight, create_entries


def post_cards(user, *cards):
    return {"reply": {"id": post_coach_message(user=user, reply=Reply(cards=[*cards])).client_id}}


def list_weights(api_client):
    return [entry["measurement"]["value"] for entry in list_live_entries(api_client)]


@pytest.fixture
def question(user):
    options = [ConfirmationOption(f"Use {value} kg", build_weight(value)) for value in (81.4, 84)]
    return post_cards(user, build_confirmation_card(build_weight(814), "Too heavy.", options))


def test_undo_deletes_only_the_entry_of_its_card(api_client, user):
    entries = create_entries(user, build_weight(80), build_weight(81))
    turn = post_cards(user, *map(build_saved_card, entries))

    cards = post_card_action(api_client, turn, "undo", card_index=1).json()["message"]["cards"]

    assert [card["isUndone"] for card in cards] == [False, True]
    assert list_weights(api_client) == [80]


@pytest.mark.parametrize("is_deletion", [False, True])
def test_undo_restores_the_previous_version(api_client, user, is_deletion):
    [original] = create_entries(user, build_weight(80))
    [changed] = create_entries(user, build_weight(82, id=original.id, deleted=is_deletion))

    post_card_action(api_client, post_cards(user, build_saved_card(changed, original)), "undo")

    assert list_weights(api_client) == [80]


def test_repeated_undo_leaves_a_later_edit_alone(api_client, user):
    [entry] = create_entries(user, build_weight(80))
    turn = post_cards(user, build_saved_card(entry))
    post_card_action(api_client, turn, "undo")
    create_entries(user, replace(entry, deleted=False))

    post_card_action(api_client, turn, "undo")

    assert list_weights(api_client) == [80]


def test_repeated_confirmation_saves_the_first_choice_once(api_client, question):
    post_card_action(api_client, question, "confirm", optionIndex=1)

    response = post_card_action(api_client, question, "confirm", optionIndex=0)

    assert response.json()["message"]["cards"][0]["type"] == "saved"
    assert list_weights(api_client) == [84]


def test_confirmed_reply_no_longer_says_that_nothing_is_saved(api_client):
    turn = send_message(api_client, "Weighed 814 this morning")
    assert "Nothing is saved" in turn["reply"]["text"]

    response = post_card_action(api_client, turn, "confirm")

    assert response.json()["message"]["text"] == ""


def test_discarded_card_cannot_be_confirmed(api_client, question):
    post_card_action(api_client, question, "discard")

    response = post_card_action(api_client, question, "confirm")

    assert (response.status_code, list_weights(api_client)) == (409, [])


def test_unknown_option_is_refused(api_client, question):
    response = post_card_action(api_client, question, "confirm", optionIndex=2)

    assert response.json()["code"] == "invalid_option"


@pytest.mark.parametrize("action", ["undo", "confirm", "discard"])
def test_card_of_another_user_is_not_found(other_api_client, question, action):
    assert post_card_action(other_api_client, question, action).status_code == 404


@pytest.mark.parametrize(
    ("answers", "expected_weights"),
    [
        (["1"], [81.4]),
        (["1", "1"], [81.4]),
        (["the second one"], [84]),
        (["yes"], []),
        (["yes", "2"], [84]),
        (["no", "1"], []),
        (["3"], []),
    ],
)
def test_typed_answer_resolves_the_open_question(api_client, question, answers, expected_weights):
    for answer in answers:
        send_message(api_client, answer)

    assert list_weights(api_client) == expected_weights
