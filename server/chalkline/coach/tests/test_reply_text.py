from datetime import date

import pytest

from chalkline.coach import formatting
from chalkline.coach.llm.output_filter import filter_remarks
from chalkline.coach.spoken_text import convert_to_speech

TODAY = date(2027, 1, 8)


@pytest.mark.parametrize(
    ("format_value", "arguments", "expected"),
    [
        (formatting.format_number, [1580.0], "1,580"),
        (formatting.format_number, [-0.01], "0"),
        (formatting.format_weight, [68.49209, "lb"], "151 lb"),
        (formatting.format_effort, [5000, None, "kg"], "5 km"),
        (formatting.lowercase_first, ["BLT sandwich"], "BLT sandwich"),
        (formatting.emphasize_text, ["Legs **B*"], "**Legs B**"),
        (formatting.format_distance, [5000, "lb"], "3.11 mi"),
        (formatting.format_duration, [3900], "1 h 5 min"),
        (formatting.format_relative_day, [date(2027, 1, 5), TODAY], "on Tuesday"),
        (formatting.format_relative_day, [date(2026, 12, 3), TODAY], "on 3 December"),
        (formatting.format_relative_day, [date(2026, 5, 3), TODAY], "on 3 May 2026"),
        (formatting.format_list, [["a", "b", "c"]], "a, b and c"),
        (formatting.quote_text, ["**bold**\nclaim"], "“*bold* claim”"),
    ],
)
def test_value_is_formatted_for_a_reply(format_value, arguments, expected):
    assert format_value(*arguments) == expected


def test_speech_spells_out_units_and_symbols():
    text = "Squat **3×5 at 102.5 kg**, estimated 1RM 1 lb up, in 1 h 5 min."

    assert convert_to_speech(text) == (
        "Squat 3 by 5 at 102.5 kilos, estimated one rep max 1 pound up, in 1 hour 5 minutes."
    )


@pytest.mark.parametrize(
    ("sentence", "is_shown"),
    [
        ("Logged!", False),
        ("Got it, saved to your logbook.", False),
        ("I’ve added that.", False),
        ("Your meal has been recorded.", False),
        ("Eat 900 kcal a day.", False),
        ("Try a deficit of 400 kcal a day.", True),
        ("Aim for 2,100 calories a day.", True),
        ("You logged four workouts last week.", True),
    ],
)
def test_model_may_not_claim_a_save_or_propose_an_unsafe_intake(sentence, is_shown):
    assert filter_remarks(sentence) == ([sentence] if is_shown else [])


@pytest.mark.parametrize(
    ("sentence", "is_shown"),
    [
        ("Aim to lose 1.5 kg a week.", False),
        ("You could drop 1-3 pounds per week.", False),
        ("Go for a loss of 2% of your body weight each week.", False),
        ("Aim to lose 0.8 kg a week.", True),
        ("Lose up to 1% a week.", True),
        ("You’ve been losing 1.5 kg a week, which is too fast.", True),
        ("Add 2.5 kg a week to your squat.", True),
    ],
)
def test_model_may_not_propose_losing_over_one_percent_a_week(sentence, is_shown):
    assert filter_remarks(sentence, body_weight_kg=90) == ([sentence] if is_shown else [])
