"""Restores the goals, plans, reminders, dashboards and facts of an archive, and undoes that."""

from django.db import transaction
from rest_framework.exceptions import ValidationError

from chalkline.accounts.models import User
from chalkline.core.errors import ApiError, build_validation_error
from chalkline.dashboards.services import delete_unedited_starter, reset_starter_dashboard
from chalkline.events.publishing import publish_event
from chalkline.import_export.archive.collections import COLLECTIONS, Collection
from chalkline.import_export.archive.layout import ACCOUNT_MEMBER
from chalkline.import_export.errors import RowError
from chalkline.import_export.types import JsonObject, SkippedRowData

ItemsByCollection = dict[str, list[JsonObject]]
IdsByCollection = dict[str, list[str]]


def list_new_items(user: User, name: str, items: list[JsonObject]) -> list[JsonObject]:
    collection = COLLECTIONS[name]
    keys = [list(map(row.get, collection.key_fields)) for row in collection.serialize_rows(user)]
    return [item for item in items if list(map(item.get, collection.key_fields)) not in keys]


def count_new_items(user: User, items: ItemsByCollection) -> dict[str, int]:
    return {name: len(list_new_items(user, name, items[name])) for name in items}


def restore_items(
    user: User, items: ItemsByCollection
) -> tuple[IdsByCollection, list[SkippedRowData]]:
    """Create the new `items`. Return the created IDs, and a reason for each invalid item."""
    if list_new_items(user, "dashboards", items.get("dashboards", [])):
        delete_unedited_starter(user)
    created_ids: IdsByCollection = {}
    skipped_items = []
    for name in items:
        collection = COLLECTIONS[name]
        for item in list_new_items(user, name, items[name]):
            try:
                item_id = create_item(user, collection, item)
                created_ids.setdefault(name, []).append(item_id)
            except RowError as error:
                label = str(item.get(collection.key_fields[0], ""))
                skipped_items.append(SkippedRowData(ACCOUNT_MEMBER, None, label, str(error)))
    return created_ids, skipped_items


@transaction.atomic
def create_item(user: User, collection: Collection, item: JsonObject) -> str:
    try:
        fields = collection.serializer(context={"user": user}).run_validation(item)
        return str(collection.create_row(user=user, **fields).pk)
    except ValidationError as error:
        raise RowError(build_validation_error(error.detail)["message"]) from error
    except ApiError as error:
        raise RowError(error.message) from error


def delete_items(user: User, created_ids: IdsByCollection) -> None:
    for name, ids in created_ids.items():
        COLLECTIONS[name].list_rows(user).filter(pk__in=ids).delete()
        publish_event(user.id, name)
    if "dashboards" in created_ids:
        reset_starter_dashboard(user)
