"""Deletions that a client pushes without the entry's payload."""

from typing import Any
from uuid import UUID

from chalkline.accounts.models import User
from chalkline.logbook.selectors import get_entries
from chalkline.logbook.serializers.entries import PAYLOAD_NAMES, EntrySerializer


def complete_deletions(user: User, items: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Return `items`, with the stored entry's fields in each deletion that has no payload."""
    entry_ids = [find_bare_deletion_id(item) for item in items]
    serializer = EntrySerializer()
    stored_items = {
        entry.id: serializer.to_representation(entry)
        for entry in get_entries(user, filter(None, entry_ids))
    }
    return [
        stored_items[entry_id] | {"deleted": True, "updatedAt": item.get("updatedAt")}
        if entry_id in stored_items
        else item
        for entry_id, item in zip(entry_ids, items, strict=True)
    ]


def find_bare_deletion_id(item: dict[str, Any]) -> UUID | None:
    if item.get("deleted") is not True or any(item.get(name) for name in PAYLOAD_NAMES):
        return None
    try:
        return UUID(str(item.get("id")))
    except ValueError:
        return None
