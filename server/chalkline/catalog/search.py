"""Ranked food search: the user's own foods, then plain foods, then packaged products."""

from collections.abc import Iterable

from django.contrib.postgres.search import SearchQuery
from django.db.models import BooleanField, ExpressionWrapper, OrderBy, Q
from django.db.models.functions import Length

from chalkline.accounts.models import User
from chalkline.catalog.models import Food, Product, UserFood
from chalkline.catalog.records import (
    FoodRecord,
    build_food_record,
    build_product_record,
    build_user_food_record,
)
from chalkline.catalog.vocabulary import correct_search_word
from chalkline.parsing.meals.words import split_words

RESULT_LIMIT = 20
# Kept for the query as typed when a spelling correction fills the page.
UNCORRECTED_RESULT_LIMIT = 5
MIN_PRODUCT_QUERY_LENGTH = 3


def build_search_query(words: Iterable[str], *, is_prefix: bool = False) -> SearchQuery:
    """Return a query for all of `words`, which must come from `split_words`."""
    terms = " & ".join(words)
    return SearchQuery(f"{terms}:*" if is_prefix else terms, search_type="raw", config="simple")


def order_matches_first(condition: Q) -> OrderBy:
    return ExpressionWrapper(condition, output_field=BooleanField()).desc()


def search_user_foods(user: User, words: list[str]) -> list[FoodRecord]:
    query = build_search_query(words, is_prefix=True)
    foods = UserFood.objects.filter(user=user, search_vector=query).order_by(Length("name"), "-id")
    return [build_user_food_record(food) for food in foods[:RESULT_LIMIT]]


def search_plain_foods(words: list[str]) -> list[FoodRecord]:
    foods = Food.objects.filter(search_vector=build_search_query(words, is_prefix=True)).order_by(
        "tier",
        order_matches_first(Q(keys__contains=[" ".join(words)])),
        order_matches_first(Q(search_vector=build_search_query(words))),
        order_matches_first(Q(name__icontains=words[-1])),
        "rank",
    )
    return [build_food_record(food) for food in foods[:RESULT_LIMIT]]


def search_products(words: list[str]) -> list[FoodRecord]:
    products = Product.objects.filter(search_vector=build_search_query(words, is_prefix=True))
    ranked_products = products.order_by(
        order_matches_first(Q(search_vector=build_search_query(words))),
        order_matches_first(Q(serving_g__isnull=False)),
        Length("name"),
    )
    # One product has a barcode for each pack size, so some of these rows are duplicates.
    return [build_product_record(product) for product in ranked_products[: 2 * RESULT_LIMIT]]


def search_all_sources(user: User, words: list[str]) -> list[FoodRecord]:
    records = [*search_user_foods(user, words), *search_plain_foods(words)]
    if len(records) < RESULT_LIMIT and len("".join(words)) >= MIN_PRODUCT_QUERY_LENGTH:
        records += search_products(words)
    return records


def remove_duplicates(records: Iterable[FoodRecord]) -> list[FoodRecord]:
    records_by_label: dict[tuple[str, str], FoodRecord] = {}
    for record in records:
        records_by_label.setdefault((record.name.lower(), record.brand.lower()), record)
    return list(records_by_label.values())


def search_foods(*, user: User, query: str) -> list[FoodRecord]:
    """Return the best matches for `query`, whose last word may be incomplete."""
    words = split_words(query)
    if not words:
        return []
    records = search_all_sources(user, words)
    # A word with a full page of matches is a brand or a foreign name, not a typo.
    if len(records) < RESULT_LIMIT:
        corrected_words = [correct_search_word(word) for word in words]
        if corrected_words != words:
            limit = RESULT_LIMIT - min(len(records), UNCORRECTED_RESULT_LIMIT)
            records = [*search_all_sources(user, corrected_words)[:limit], *records]
            records.sort(key=lambda record: record.source != "user")
    return remove_duplicates(records)[:RESULT_LIMIT]
