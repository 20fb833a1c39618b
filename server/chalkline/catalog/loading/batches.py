"""Batched, repeatable inserts."""

from collections.abc import Iterable, Iterator
from itertools import islice

from django.db import connection, models

BATCH_SIZE = 5000


def upsert_in_batches(model: type[models.Model], rows: Iterable[models.Model]) -> Iterator[int]:
    """Insert or update `rows` by primary key, and yield the running row count after each batch."""
    update_fields = [field.name for field in model._meta.fields if not field.primary_key]
    iterator = iter(rows)
    row_count = 0
    # Keyed by primary key because one statement cannot upsert a row twice.
    while batch := {row.pk: row for row in islice(iterator, BATCH_SIZE)}:
        model._default_manager.bulk_create(
            batch.values(), update_conflicts=True, update_fields=update_fields, unique_fields=["pk"]
        )
        row_count += len(batch)
        yield row_count
    # Without statistics, the planner ignores the search index until autovacuum runs.
    with connection.cursor() as cursor:
        cursor.execute(f"ANALYZE {connection.ops.quote_name(model._meta.db_table)}")
