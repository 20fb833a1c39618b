import pytest

from chalkline.parsing.tests.helpers import format_sets, parse_command, parse_text


@pytest.mark.parametrize(
    ("notation", "expected"),
    [
        ("100 kg for 5", "100x5"),
        ("70 9,9,7", "70x9 70x9 70x7"),
        ("70x9,9,7", "70x9 70x9 70x7"),
        ("70 9/9/7", "70x9 70x9 70x7"),
        ("70, 9, 9, 7", "70x9 70x9 70x7"),
        ("70 x9 x9 x7", "70x9 70x9 70x7"),
        ("70 x9, x8", "70x9 70x8"),
        ("70kg x9x8", "70x9 70x8"),
        ("150 kg (1RM)", "150x1"),
        ("120 x 1+: 3", "120x3"),
        ("triples - worked up to 130 for 3", "130x3"),
        ("triples: 130 for 3", "130x3"),
        ("triples: 100, 110, 120", "100x3 110x3 120x3"),
        ("70 9,8, 60 12,11", "70x9 70x8 60x12 60x11"),
        ("120 2 105 5", "120x2 105x5"),
        ("2x6 @ 85", "85x6 85x6"),
        ("85 2x6", "85x6 85x6"),
        ("2×6 85", "85x6 85x6"),
        ("2*6*85", "85x6 85x6"),
        ("2 by 6 at 85", "85x6 85x6"),
        ("85x6x2", "85x6 85x6"),
        ("6x85kg", "85x6"),
        ("10x60, 8x70", "60x10 70x8"),
        ("5@90, 3@100", "90x5 100x3"),
        ("90/5, 100/3", "90x5 100x3"),
        ("90x5,100x3", "90x5 100x3"),
        ("90(5) 100(3)", "90x5 100x3"),
        ("60/70/80 x 4", "60x4 70x4 80x4"),
        ("3x10 @ 50,55,60", "50x10 55x10 60x10"),
        ("1x5, 1x8 @ 75", "75x5 75x8"),
        ("45 (14x2)", "45x14 45x14"),
        (", 95kg, 2 sets, 4 reps", "95x4 95x4"),
        ("2 sets of 95 for 4", "95x4 95x4"),
        ("115 for a double", "115x2"),
        ("2 triples at 105", "105x3 105x3"),
        ("singles: 110, 115", "110x1 115x1"),
        ("new 3RM 112.5", "112.5x3"),
        ("bar x 12, 50x6", "20x12 50x6"),
        ("1 plate for 10", "60x10"),
        ("82,5kg x 4", "82.5x4"),
        ("4x70k", "70x4"),
        ("one oh five for three", "105x3"),
        ("90x5, 1 more set", "90x5 90x5"),
        ("90x5, no wait 92.5", "92.5x5"),
        ("3x5 90 (5,5,3)", "90x5 90x5 90x3"),
        ("3x5 at 90 but only got 4 on the last set", "90x5 90x5 90x4"),
        ("1x5+ 90 (9 reps)", "90x9"),
        ("was meant to be 3x5 at 90 but got 5,4,3", "90x5 90x4 90x3"),
        ("90x5 100x3 110x1 fail", "90x5 100x3"),
        ("110x0, 100x2", "100x2"),
        ("10/65; 8/75", "65x10 75x8"),
        ("2 sets: 90x5, 95x3", "90x5 95x3"),
        ("90 2x5, missed the last rep", "90x5 90x4"),
        ("90 2x5, last 2 reps were slow", "90x5 90x5"),
        ("90 2x5 (up 2.5)", "90x5 90x5"),
        ("90 1x5\nMy grip slipped and the next 4 reps went up fine.", "90x5"),
        ("90x5 (last week 87.5x5)", "90x5"),
        ("90x5 going for 95 next time", "90x5"),
        ("1x5 90kg rest 120s", "90x5"),
        ("5/3/1 week 1: 80x5", "80x5"),
        ("\nSets: 2\nReps: 7\nWeight: 65", "65x7 65x7"),
        ("2x8\n70x8\n70x6", "70x8 70x6"),
        ("\n1) 90x5\nfelt clean\n2) 95x3", "90x5 95x3"),
        ("90kg (198lb) x 5", "90x5"),
        ("12@50 x 2", "50x12 50x12"),
        ("4 @ 70, 3 @ 80 x 2", "70x4 80x3 80x3"),
        ("5 @ 70% of max = 85", "85x5"),
        ("2 work sets of 6 at 85", "85x6 85x6"),
        ("70kg\nSet 1 x 11\nSet 2 x 9", "70x11 70x9"),
        ("115x3 (9)", "115x3"),
        ("\nWork sets: 85/6,5", "85x6 85x5"),
        ("(70kg x6) 2x", "70x6 70x6"),
        ("55x3x10", "55x10 55x10 55x10"),
        ("105 x2, x1 (rather slow)", "105x2 105x1"),
        ("\n\n60/8, 80/5", "60x8 80x5"),
        ("80x3 with 2 chains", "80x3"),
        ("90x5 (my spotter touched the bar on 2 of them)", "90x5"),
        ("90x5 which honestly surprised me after 3 bad nights", "90x5"),
        ("90x5 (needed 3)", "90x5"),
        ("90x5 + 2 forced reps", "90x5"),
        ("90x4.5", "90x4"),
        ("90x5, 80 x", "90x5"),
        ("bar x lots, 60x8", "60x8"),
        ("bar+30kg x 9", "50x9"),
        ("50 kg 2 x 6 = 12 reps, 600 kg", "50x6 50x6"),
        ("9 (60), 7 (70)", "60x9 70x7"),
        ("9-60, 7-70", "60x9 70x7"),
        ("2/9/60", "60x9 60x9"),
        ("2 9 60", "60x9 60x9"),
        ("90/3 x2", "90x3 90x3"),
        ("90x6(2)", "90x6 90x6"),
        ("2x(90x6)", "90x6 90x6"),
        ("2 x (40x6, 45x4)", "40x6 45x4 40x6 45x4"),
        ("90kg 6.6.4", "90x6 90x6 90x4"),
        ("2s 6r 90", "90x6 90x6"),
        ("60@10, 70@8", "60x10 70x8"),
        ("4x7 (60 x2, 70 x2)", "60x7 60x7 70x7 70x7"),
        ("3x5: 60, 70, 80x4", "60x5 70x5 80x4"),
        ("9-7\n60x9\n70x7", "60x9 70x7"),
        ("6-8 x 2: 70x8, 75x6", "70x8 75x6"),
        ("to 110x1\n60x5\n90x3\n110x1", "60x5 90x3 110x1"),
        ("\n\n60 - 9\n\n70 - 7", "60x9 70x7"),
        ("\n\n2 sets of 9\n\n60 kg", "60x9 60x9"),
        ("100 (bar + 4x20) 2x5", "100x5 100x5"),
        ("2x5 with 15 each side (50 total)", "50x5 50x5"),
        ("x2: 90x5, 95x3", "90x5 95x3"),
        ("(9 reps) 50 55 60", "50x9 55x9 60x9"),
        ("9x8x6 @ 70", "70x9 70x8 70x6"),
        ("9 reps of 60, 7 of 70", "60x9 70x7"),
        ("1 set of 9 at 60, 2 of 7 at 70", "60x9 70x7 70x7"),
        ("100x3 (220 lb)", "100x3"),
        ("90x3 all 3 paused", "90x3"),
        ("40, 60, then 80 2x5", "80x5 80x5"),
        ("50 60 70 x8", "50x8 60x8 70x8"),
        ("100x1, 105, 110", "100x1 105x1 110x1"),
        ("1@100, miss@110, 105", "100x1 105x1"),
        ("singles 100-105-110(f)", "100x1 105x1"),
        ("\n100x1\n115 missed off the chest", "100x1"),
        ("fives at 60, 70 and 80", "60x5 70x5 80x5"),
        ("worked up to 3 at 95", "95x3"),
        ("55kg 2 lots of 9", "55x9 55x9"),
        ("2x5s at 70", "70x5 70x5"),
        ("\n1 60 10\n2 70 8", "60x10 70x8"),
        ("\nSets 1-2: 80x5\nSet 3: 60x9", "80x5 80x5 60x9"),
        ("\n80x4\nx6x2", "80x4 80x6 80x6"),
        ("35 (12x2, 14x1)", "35x12 35x12 35x14"),
    ],
)
def test_reads_the_sets_of_a_loaded_exercise(notation, expected):
    assert format_sets(parse_command(f"bench {notation}").sets) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("dips 11, 8", "0x11 0x8"),
        ("pullups 9 7 5", "0x9 0x7 0x5"),
        ("22 push-ups", "0x22"),
        ("push-ups 25x2", "0x25 0x25"),
        ("45 pushups (25, 20)", "0x25 0x20"),
        ("chins 2 x max (9, 6)", "0x9 0x6"),
        ("chins BW+12.5 2x4", "12.5x4 12.5x4"),
        ("chins bwx9, +10 x 5", "0x9 10x5"),
        ("db curls 16x11", "16x11"),
        ("db bench 32s x 7", "32x7"),
        ("lateral raise 8x15, 10x12", "8x15 10x12"),
        ("2 rounds: 12 burpees", "0x12 0x12"),
        ("dips BWx9, 10x6, 15x4", "0x9 10x6 15x4"),
        ("one-handed row 2x9 @ 30", "30x9 30x9"),
        ("db fly 2 sets of 20s for 9 and 7 reps", "20x9 20x7"),
        ("db bench 9x18, 7x24", "18x9 24x7"),
        ("db bench 22+22 x 9", "22x9"),
        ("db bench 2x9 2x22kg", "22x9 22x9"),
        ("kb front squat (2x16kg) 2x6", "16x6 16x6"),
        ("curls 8 kg x 14, 8 x 11", "8x14 8x11"),
        ("curls 14/12, 16/9", "14x12 16x9"),
        ("db row 30 x 9/9, 9/9", "30x9 30x9"),
        ("kb snatch 16kg x 8L/8R", "16x8"),
        ("clean and jerk 80x1+1", "80x1"),
        ("chins 9, 7, 5 = 21", "0x9 0x7 0x5"),
        ("chins 15x5, 25x3", "15x5 25x3"),
        ("40 push-ups in sets of 20", "0x20 0x20"),
        ("pull-up ladder 1,2,3 x 2", "0x1 0x2 0x3 0x1 0x2 0x3"),
        ("pull-ups (orange band) 6, 4", "0x6 0x4"),
        ("12 lunges each leg x 2", "0x12 0x12"),
        ("lunges 1x24 (12 each leg) 10kg", "10x24"),
        ("2x bench 70x9", "70x9 70x9"),
        ("dips 82+10 x 7", "10x7"),
        ("band pushdowns 2 x 40", "0x40 0x40"),
        ("db bench 2x26kg 8,7", "26x8 26x7"),
        ("db shoulder press 9x12, 9x10", "9x12 9x10"),
        ("curls 12x14kg, 9x18", "14x12 18x9"),
        ("dips 3 x max got 11 9 7", "0x11 0x9 0x7"),
        ("front raises with fives, 1 set of 18", "5x18"),
        ("deadlifted 170 once", "170x1"),
        ("2 sets of 9 on leg press w 120", "120x9 120x9"),
        ("15 squat", "0x15"),
        ("18 double crunches", "0x18"),
        ("snatch 50, 55, 60", "50x1 55x1 60x1"),
    ],
)
def test_reads_body_weight_and_dumbbell_sets(text, expected):
    assert format_sets(parse_command(text).sets) == expected


@pytest.mark.parametrize(
    ("notation", "expected"),
    [
        ("125x4 @9", [9]),
        ("2x4 @ 125 rpe 8.5", [8.5, 8.5]),
        ("125x4@8, 130x4@9", [8, 9]),
        ("125x4 2 rir", [8]),
        ("1x12 @ 10", [None]),
    ],
)
def test_reads_rpe(notation, expected):
    assert [item.rpe for item in parse_command(f"squat {notation}").sets] == expected


def test_written_unit_overrides_the_profile_unit():
    assert parse_command("squat 95kg x 5", units="lb").sets[0].load_unit == "kg"


def test_plates_follow_the_profile_unit():
    assert format_sets(parse_command("squat 3 plates x 2", units="lb").sets) == "315x2"


def test_marks_warm_up_sets():
    command = parse_command("deadlift: warm up 70x5, 110x3, then 150x5")

    assert [item.set_type for item in command.sets] == ["warmup", "warmup", "working"]


@pytest.mark.parametrize("text", ["plank 2x75s", 'plank 75" x 2', "plank 2x75", "plank 2 x 1:15"])
def test_reads_a_hold_in_seconds(text):
    assert [item.duration_sec for item in parse_command(text).sets] == [75, 75]


@pytest.mark.parametrize(
    "text",
    [
        "Upper, week 4\n1. OHP 45x6\n2. Chins 8\nfelt fine",
        "ohp 45x6 chins 8",
        "1 - OHP 45x6\n2 - Chins 8",
        "Exercise 1: OHP 45x6\nExercise 2: Chins 8",
        "OHP:\n45kg x 6\n\nChin ups:\n8",
        "OHP 45x6 | rows skipped | chins x8",
        "OHP, chins: 45x6, 1x8",
        "Exercise | Sets | Reps | Weight\nOHP | 1 | 6 | 45\nChins | 1 | 8 | -",
        "Lift,Kg,Reps,Notes\nOHP,45,6,2 to spare\nChins,,8,",
    ],
)
def test_splits_a_session_into_exercises(text):
    sessions = {item.exercise: format_sets(item.sets) for item in parse_text(text).commands}

    assert sessions == {"overhead press": "45x6", "chin-up": "0x8"}


def test_line_with_only_a_modifier_is_a_variation_of_the_line_above():
    commands = parse_text("Squat 3x5 110\nfront 2x3 85").commands

    assert [command.exercise for command in commands] == ["squat", "front squat"]


def test_shares_a_scheme_between_exercises():
    commands = parse_text("chins and dips 2x6 each").commands

    assert [format_sets(command.sets) for command in commands] == ["0x6 0x6", "0x6 0x6"]


@pytest.mark.parametrize(
    "text",
    [
        "bench | 2 | 6 | 85",
        "| Exercise | Load | Reps | Sets |\n|---|---|---|---|\n| Bench | 85 | 6 | 2 |",
        "Exercise Sets Reps Weight\nBench press 2 6 85",
        "Exercise | Weight | Set 1 | Set 2\nBench | 85 | 6 | 6",
    ],
)
def test_reads_a_table(text):
    result = parse_text(text)

    assert [format_sets(command.sets) for command in result.commands] == ["85x6 85x6"]
    assert result.is_complete


def test_shared_list_with_no_pairing_is_left_unparsed():
    result = parse_text("squat, bench: 120x3, 110x3, 90x5")

    assert (result.commands, result.is_complete) == ([], False)


def test_keeps_the_whole_name_of_an_unknown_exercise():
    assert parse_command("my zork press 2x8 40kg").exercise == "zork press"


def test_gives_both_readings_of_a_light_pair():
    command = parse_command("lateral raise 8x12")

    assert (len(command.sets), format_sets(command.alternative_sets)) == (8, "8x12")


def test_keeps_a_remark_as_the_note():
    assert parse_command("squat 120x3, felt really slow").note == "felt really slow"
