from django.db import connection


def acquire_transaction_lock(name: str) -> None:
    """Block until no other transaction holds the lock `name`, then hold it until commit."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [name])
