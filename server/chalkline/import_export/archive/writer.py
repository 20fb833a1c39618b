"""The members of an export. Each reads the database a page at a time, while it is sent."""

import json
import logging
import mimetypes
from collections.abc import Iterable, Iterator
from typing import Any, TypeVar
from zipfile import ZIP_STORED

from django.core.serializers.json import DjangoJSONEncoder
from django.db.models import Model, QuerySet

from chalkline.accounts.models import User
from chalkline.coach.models import Message
from chalkline.coach.serializers import MessageSerializer
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.import_export.archive.account import build_account_document
from chalkline.import_export.archive.layout import ACCOUNT_MEMBER, ENTRIES_MEMBER, MESSAGES_MEMBER
from chalkline.import_export.archive.spreadsheets import SPREADSHEETS, generate_csv
from chalkline.import_export.archive.streaming import Member
from chalkline.logbook.models import Entry
from chalkline.logbook.rows import load_entries
from chalkline.logbook.serializers.entries import EntrySerializer
from chalkline.uploads.models import Attachment
from chalkline.uploads.streaming import CHUNK_BYTES

PAGE_SIZE = 1_000

RowT = TypeVar("RowT", bound=Model)

logger = logging.getLogger(__name__)


def list_members(user: User, *, include_media: bool) -> Iterator[Member]:
    entries = Entry.objects.filter_live(user).order_by("occurred_at", "pk")
    messages = Message.objects.filter(user=user).order_by("pk")
    yield Member(ACCOUNT_MEMBER, [encode_json(build_account_document(user), indent=2)])
    entry_pages = map(load_entries, split_pages(entries))
    yield Member(ENTRIES_MEMBER, generate_json_lines(EntrySerializer(), entry_pages))
    yield Member(MESSAGES_MEMBER, generate_json_lines(MessageSerializer(), split_pages(messages)))
    for kind, (file_name, columns) in SPREADSHEETS.items():
        pages = map(load_entries, split_pages(entries.filter(kind=kind)))
        yield Member(f"csv/{file_name}", generate_csv(columns, pages, user.profile.zone))
    if include_media:
        yield from list_media_members(user)


def list_media_members(user: User) -> Iterator[Member]:
    for attachment in Attachment.objects.filter(user=user).order_by("pk"):
        extension = mimetypes.guess_extension(attachment.content_type) or ""
        try:
            file = attachment.file.open("rb")
        except FileNotFoundError:
            logger.error("Attachment %s has no stored file", attachment.pk)
            continue
        with file:
            name = f"media/{attachment.client_id}{extension}"
            yield Member(name, file.chunks(CHUNK_BYTES), ZIP_STORED)


def split_pages(rows: QuerySet[RowT]) -> Iterator[QuerySet[RowT]]:
    # A server-side cursor would hold a connection for the whole download.
    row_ids = list(rows.values_list("pk", flat=True))
    for start in range(0, len(row_ids), PAGE_SIZE):
        yield rows.filter(pk__in=row_ids[start : start + PAGE_SIZE])


def generate_json_lines(
    serializer: CamelCaseSerializer, pages: Iterable[Iterable[Any]]
) -> Iterator[bytes]:
    for page in pages:
        yield b"".join(encode_json(serializer.to_representation(item)) for item in page)


def encode_json(value: object, indent: int | None = None) -> bytes:
    text = json.dumps(value, cls=DjangoJSONEncoder, ensure_ascii=False, indent=indent)
    return f"{text}\n".encode()
