from dataclasses import replace
from uuid import uuid4

import pytest
from django.utils import timezone

from chalkline.logbook.errors import InvalidEntryError
from chalkline.logbook.models import Entry, Meal
from chalkline.logbook.selectors import get_entries
from chalkline.logbook.services import delete_entries, delete_imported_entries, save_entries
from chalkline.logbook.tests.builders import build_meal, build_weight, create_entries


def test_one_invalid_entry_saves_none(user):
    with pytest.raises(InvalidEntryError, match="Body weight"):
        create_entries(user, build_meal(), build_weight(800))

    assert not Entry.objects.exists()


def test_edit_in_the_same_millisecond_gets_a_later_version(user, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    (original,) = create_entries(user, build_weight())

    (edited,) = create_entries(user, replace(original, note="edited"))

    assert edited.updated_at > original.updated_at


def test_deleted_entry_keeps_its_payload_outside_live_queries(user):
    (entry,) = create_entries(user, build_meal())

    delete_entries(user=user, entry_ids=[entry.id])

    assert get_entries(user, [entry.id])[0].meal == entry.meal
    assert not Meal.objects.filter_live(user).exists()


def test_repeated_delete_changes_nothing(user):
    (entry,) = create_entries(user, build_meal())
    delete_entries(user=user, entry_ids=[entry.id])

    assert delete_entries(user=user, entry_ids=[entry.id]) == []


def test_another_users_entry_cannot_be_read_or_deleted(user, other_user):
    (entry,) = create_entries(user, build_meal())

    assert get_entries(other_user, [entry.id]) == []
    assert delete_entries(user=other_user, entry_ids=[entry.id]) == []


def test_deleting_an_import_leaves_other_entries(user):
    import_id = uuid4()
    save_entries(user=user, entries=[build_meal(), build_weight()], import_id=import_id)
    (manual_entry,) = create_entries(user, build_meal())

    delete_imported_entries(user=user, import_id=import_id, max_count=10)

    assert Entry.objects.filter_live(user).get().client_id == manual_entry.id
