from collections.abc import Collection

from rapidfuzz import process
from rapidfuzz.distance import OSA

from chalkline.parsing.text.english import is_english_word
from chalkline.parsing.vocabulary import read_words

COMMON_WORDS = read_words("common_words.txt")
MIN_CORRECTED_LENGTH = 4
MIN_SUBSTITUTION_LENGTH = 6
MIN_TWO_EDIT_LENGTH = 9


def correct_word(word: str, vocabulary: Collection[str]) -> str:
    """Return the entry of `vocabulary` that `word` misspells. An English word is unchanged."""
    if word in vocabulary or word in COMMON_WORDS:
        return word
    if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha() or is_english_word(word):
        return word
    max_distance = 2 if len(word) >= MIN_TWO_EDIT_LENGTH else 1
    matches = process.extract(
        word, list(vocabulary), scorer=OSA.distance, score_cutoff=max_distance
    )
    candidates = [(distance, entry) for entry, distance, _ in matches if is_typo(word, entry)]
    return min(candidates)[1] if candidates else word


def is_typo(word: str, entry: str) -> bool:
    # A changed initial, or a substitution in a short word, usually makes another real word:
    # "beach" and "bench", "sheep" and "sleep".
    is_substitution = len(word) == len(entry) and sorted(word) != sorted(entry)
    return word[0] == entry[0] and not (is_substitution and len(word) < MIN_SUBSTITUTION_LENGTH)
