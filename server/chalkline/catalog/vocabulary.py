"""The words that occur in food names."""

from functools import cache

from chalkline.catalog.loading.files import FOODS_PATH, read_rows
from chalkline.parsing.meals.common_foods import COMMON_FOODS_BY_KEY
from chalkline.parsing.meals.words import split_words
from chalkline.parsing.text.spelling import correct_word

COMMON_FOOD_WORDS = frozenset(" ".join(COMMON_FOODS_BY_KEY).split())


@cache
def load_food_word_set() -> frozenset[str]:
    names = " ".join(row["name"] for row in read_rows(FOODS_PATH))
    return COMMON_FOOD_WORDS.union(split_words(names))


def correct_search_word(word: str) -> str:
    """Return `word` if it starts a known word, otherwise its likely spelling."""
    food_words = load_food_word_set()
    if any(food_word.startswith(word) for food_word in food_words):
        return word
    # Common foods come first, so that "brest" becomes "breast" and not "best".
    return correct_word(correct_word(word, COMMON_FOOD_WORDS), food_words)
