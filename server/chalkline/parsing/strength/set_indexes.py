"""Numbered sets, whose indexes only their positions tell from reps."""

from chalkline.parsing.strength.roles import MAX_TRAILING_SETS
from chalkline.parsing.strength.terms import Amount, Chain, Term


def drop_set_indexes(terms: list[Term]) -> list[Term]:
    """Drop the 1 and 2 of "1: 60x10 2: 70x8" and of "1 60 10 2 70 8"."""
    # Warm-up sets before the first index have none.
    first_index = Chain((Amount((1,)),))
    start = terms.index(first_index) if first_index in terms else len(terms)
    chain_indexes = [index for index in range(start, len(terms)) if isinstance(terms[index], Chain)]
    for row_length in (2, 3):
        row_starts = chain_indexes[::row_length]
        is_sequence = all(
            terms[index] == Chain((Amount((number,)),))
            for number, index in enumerate(row_starts, start=1)
        )
        if is_sequence and len(chain_indexes) % row_length == 0:
            others = [term for index, term in enumerate(terms) if index not in row_starts]
            if len(chain_indexes) > 2 and gives_load_and_reps(others[start:], row_length - 1):
                return others
    return terms


def gives_load_and_reps(terms: list[Term], chain_count: int) -> bool:
    """Return whether the first `chain_count` chains are a whole set, unlike "2 3" or "100"."""
    chains = [term for term in terms if isinstance(term, Chain)][:chain_count]
    amounts = [amount for chain in chains for amount in chain.amounts]
    is_load_first = amounts[0].role is not None or amounts[0].largest > MAX_TRAILING_SETS
    return len(amounts) == 2 and is_load_first and not chains[0].preposition
