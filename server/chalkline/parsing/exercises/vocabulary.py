"""The classes of words that exercise names are made of."""

from chalkline.parsing.vocabulary import read_toml

WORD_CLASSES = {
    name: frozenset(words.split()) for name, words in read_toml("exercise_words.toml").items()
}
MOVEMENTS = WORD_CLASSES["movements"]
VARIATIONS = WORD_CLASSES["variations"]
QUALIFIERS = WORD_CLASSES["qualifiers"]
BODY_PARTS = WORD_CLASSES["body_parts"]
IMPLEMENTS = WORD_CLASSES["implements"]
GEAR = WORD_CLASSES["gear"]
NAME_WORDS = MOVEMENTS | VARIATIONS | QUALIFIERS | BODY_PARTS | IMPLEMENTS
