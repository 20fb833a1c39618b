"""The words that occur in food names."""

from functools import cache

from chalkline.catalog.loading.files import FOODS_PATH, read_rows
from chalkline.parsing.meals.common_foods import COMMON_FOODS_BY_KEY
from chalkline.parsing.meals.words import split_words
from chalkline.parsing.spelling import correct_word


@cache
def load_food_word_set() -> frozenset[str]:
    names = [*COMMON_FOODS_BY_KEY, *(row["name"] for row in read_rows(FOODS_PATH))]
    return frozenset(split_words(" ".join(names)))


def correct_search_word(word: str) -> str:
    """Return `word` if it starts a known word, otherwise its likely spelling."""
    food_words = load_food_word_set()
    is_prefix = any(food_word.startswith(word) for food_word in food_words)
    return word if is_prefix else correct_word(word, food_words)
