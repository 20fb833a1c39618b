from collections.abc import Sequence
from typing import Any

from django.db import connection
from django.db.models import Model
from psycopg import sql
from psycopg.types.json import Jsonb


def copy_rows(model: type[Model], rows: Sequence[dict[str, Any]]) -> None:
    """Insert `rows`, which map every column of `model` to its value, with PostgreSQL's COPY.

    This builds no model instances, so it is several times faster than `bulk_create`.
    """
    columns = list(rows[0])
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model._meta.db_table), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(statement) as copy,
    ):
        for row in rows:
            copy.write_row([adapt_value(row[column]) for column in columns])


def adapt_value(value: Any) -> Any:
    return Jsonb(value) if isinstance(value, (list, dict)) else value
