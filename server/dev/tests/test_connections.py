import pytest

from dev.connections import check_redis, create_database_if_missing


def test_unreachable_postgres_exits_with_advice(unused_tcp_port):
    with pytest.raises(SystemExit, match=r"PostgreSQL is not reachable.*DATABASE_URL"):
        create_database_if_missing(f"postgres://127.0.0.1:{unused_tcp_port}/chalkline")


def test_unreachable_redis_exits_with_advice(unused_tcp_port):
    with pytest.raises(SystemExit, match=r"Redis is not reachable.*REDIS_URL"):
        check_redis(f"redis://127.0.0.1:{unused_tcp_port}")
