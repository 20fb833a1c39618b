"""Batched, repeatable inserts."""

from collections.abc import Collection, Iterable, Iterator
from itertools import islice

from django.db import connections, models, transaction

BATCH_SIZE = 20_000


@transaction.atomic
def upsert_rows(model: type[models.Model], rows: Collection[models.Model]) -> None:
    """Insert or update `rows` through COPY, which is several times faster than `bulk_create`."""
    connection = connections["default"]
    table, fields = model._meta.db_table, model._meta.fields
    columns = ", ".join(f'"{field.column}"' for field in fields)
    new_values = ", ".join(f'EXCLUDED."{field.column}"' for field in fields)
    with connection.cursor() as cursor:
        cursor.execute(f"CREATE TEMPORARY TABLE staging (LIKE {table})")
        with cursor.copy(f"COPY staging ({columns}) FROM STDIN") as copy:
            for row in rows:
                values = ((field, getattr(row, field.attname)) for field in fields)
                copy.write_row(
                    [field.get_db_prep_value(value, connection, True) for field, value in values]
                )
        cursor.execute(
            f"INSERT INTO {table} SELECT * FROM staging ON CONFLICT ({model._meta.pk.column}) "
            f"DO UPDATE SET ({columns}) = ({new_values})"
        )
        cursor.execute("DROP TABLE staging")


def upsert_in_batches(model: type[models.Model], rows: Iterable[models.Model]) -> Iterator[int]:
    """Insert or update `rows` by primary key, and yield the running row count after each batch."""
    iterator = iter(rows)
    row_count = 0
    # Keyed by primary key because one statement cannot upsert a row twice.
    while batch := {row.pk: row for row in islice(iterator, BATCH_SIZE)}:
        upsert_rows(model, batch.values())
        row_count += len(batch)
        yield row_count
    # Without statistics, the planner ignores the search index until autovacuum runs.
    with connections["default"].cursor() as cursor:
        cursor.execute(f"ANALYZE {model._meta.db_table}")
