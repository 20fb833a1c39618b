"""The words that occur in food names."""

from functools import cache

from chalkline.catalog.loading.files import FOODS_PATH, read_rows
from chalkline.parsing.meals.common_foods import index_common_foods
from chalkline.parsing.meals.spelling import correct_spelling
from chalkline.parsing.meals.words import split_words


@cache
def load_food_words() -> tuple[str, ...]:
    """Return the distinct words of all food names, those of common foods first."""
    names = [*index_common_foods(), *(row["name"] for row in read_rows(FOODS_PATH))]
    return tuple(dict.fromkeys(split_words(" ".join(names))))


@cache
def load_food_word_set() -> frozenset[str]:
    return frozenset(load_food_words())


def correct_search_word(word: str) -> str:
    """Return `word` if it starts a known word, otherwise its likely spelling."""
    food_words = load_food_words()
    if any(food_word.startswith(word) for food_word in food_words):
        return word
    return correct_spelling(word, food_words) or word
