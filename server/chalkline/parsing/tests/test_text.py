import pytest

from chalkline.parsing.text.spelling import correct_word

VOCABULARY = ("meat", "breast", "chicken", "crunch", "pepper")


@pytest.mark.parametrize(("word", "expected"), [("chiken", "chicken"), ("brest", "breast")])
def test_corrects_a_typo(word, expected):
    assert correct_word(word, VOCABULARY) == expected


@pytest.mark.parametrize("word", ["meta", "crutch", "popper"])
def test_keeps_an_english_word(word):
    assert correct_word(word, VOCABULARY) == word
