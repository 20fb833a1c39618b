"""The member names and version of Chalkline's own archive. See docs/import-export.md."""

from pathlib import PurePosixPath
from zipfile import ZipFile, ZipInfo

ARCHIVE_VERSION = 1
ACCOUNT_MEMBER = "chalkline.json"
ENTRIES_MEMBER = "entries.jsonl"
MESSAGES_MEMBER = "messages.jsonl"


def find_account_member(archive: ZipFile) -> ZipInfo | None:
    # An archive that was unpacked and zipped again has its members in a directory.
    members = archive.infolist()
    return next(
        (item for item in members if PurePosixPath(item.filename).name == ACCOUNT_MEMBER), None
    )
