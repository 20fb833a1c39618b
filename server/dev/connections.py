"""Connections to the local PostgreSQL and Redis, with one line of advice when they fail."""

import getpass
import sys
from typing import Any

import psycopg
import redis
from psycopg import sql


def create_database_if_missing(database_url: str) -> None:
    name = str(psycopg.conninfo.conninfo_to_dict(database_url)["dbname"])
    try:
        with connect_to_postgres(database_url) as connection:
            if not connection.execute(
                "SELECT FROM pg_database WHERE datname = %s", [name]
            ).rowcount:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.errors.InsufficientPrivilege:
        sys.exit(
            f"PostgreSQL did not let this role create the database {name}. "
            f"Run: sudo -u postgres psql -c 'ALTER ROLE \"{get_role(database_url)}\" CREATEDB'"
        )


def connect_to_postgres(database_url: str) -> psycopg.Connection[Any]:
    """Connect to the maintenance database of the server at `database_url`, or exit."""
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        # libpq reports no SQLSTATE for a failed connection, only the server's FATAL message.
        if "FATAL" in str(error) or "password" in str(error):
            sys.exit(
                "PostgreSQL refused the login. Set DATABASE_URL, or run: "
                f"sudo -u postgres createuser --createdb {get_role(database_url)}"
            )
        sys.exit("PostgreSQL is not reachable. Start it, or set DATABASE_URL to its address.")


def get_role(database_url: str) -> str:
    return str(psycopg.conninfo.conninfo_to_dict(database_url).get("user") or getpass.getuser())


def check_redis(redis_url: str) -> None:
    try:
        redis.Redis.from_url(redis_url, socket_connect_timeout=5).ping()
    except redis.AuthenticationError:
        sys.exit("Redis refused the login. Set REDIS_URL to redis://:PASSWORD@127.0.0.1:6379/0.")
    except redis.RedisError:
        sys.exit("Redis is not reachable. Start it, or set REDIS_URL to its address.")
