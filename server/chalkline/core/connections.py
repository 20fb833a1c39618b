from django.db import connection


def release_database_connection() -> None:
    """Return the connection to the pool before slow I/O. The next query takes another.

    A request otherwise holds it until its last byte, so a few slow ones would exhaust the pool.
    """
    if not connection.in_atomic_block:
        connection.close()
