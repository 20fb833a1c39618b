import pytest


@pytest.fixture(autouse=True)
def persistent_connection(monkeypatch):
    """A streamed export releases its connection, which would end the test's transaction."""
    monkeypatch.setattr("channels.db.close_old_connections", lambda: None)
