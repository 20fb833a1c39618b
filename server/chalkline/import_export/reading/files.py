"""From uploaded bytes to lines of text, within the size limits."""

import unicodedata
import zlib
from collections.abc import Iterable
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from charset_normalizer import from_bytes

from chalkline.import_export import errors

ZIP_SIGNATURES = (b"PK\x03\x04", b"PK\x05\x06")
ZIP_ERRORS = (BadZipFile, EOFError, NotImplementedError, RuntimeError, ValueError, zlib.error)
# Members that identify an Excel, OpenDocument or Numbers file.
SPREADSHEET_MEMBERS = {"xl/workbook.xml", "content.xml", "Index/Document.iwa"}
MAX_CSV_MEMBER_COUNT = 200
# Below `csv.field_size_limit()`, so that any one line can be parsed.
MAX_LINE_LENGTH = 100_000


def open_archive(content: bytes) -> ZipFile:
    try:
        archive = ZipFile(BytesIO(content))
    except ZIP_ERRORS as error:
        raise errors.DamagedArchiveError from error
    if SPREADSHEET_MEMBERS.intersection(archive.namelist()):
        raise errors.UnsupportedFileError("This is a spreadsheet. Save it as CSV, then try again.")
    return archive


def check_unpacked_size(members: Iterable[ZipInfo]) -> None:
    if sum(member.file_size for member in members) > errors.MAX_FILE_BYTES:
        raise errors.ArchiveTooLargeError


def check_line_count(line_count: int) -> None:
    if line_count > errors.MAX_LINE_COUNT:
        raise errors.TooManyLinesError


def list_csv_members(archive: ZipFile) -> list[ZipInfo]:
    check_unpacked_size(archive.infolist())
    members = [
        member
        for member in archive.infolist()
        if member.filename.lower().endswith(".csv") and not member.filename.startswith("__MACOSX")
    ]
    if not members:
        raise errors.UnsupportedFileError("There is no CSV file in this ZIP.")
    if len(members) > MAX_CSV_MEMBER_COUNT:
        raise errors.FileTooLargeError("This ZIP has too many files. Choose one CSV inside it.")
    return members


def read_member(archive: ZipFile, member: ZipInfo) -> bytes:
    # A header can understate `file_size`. Only these methods stop decompressing at that size.
    if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise errors.DamagedArchiveError
    try:
        with archive.open(member) as file:
            return file.read(member.file_size)
    except ZIP_ERRORS as error:
        raise errors.DamagedArchiveError from error


def decode_lines(content: bytes) -> list[str]:
    # With more candidate encodings, short Windows-1252 files are misdetected.
    match = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None:
        raise errors.UnsupportedFileError
    text = unicodedata.normalize("NFC", str(match)).replace("\r\n", "\n").replace("\r", "\n")
    if not text or text.isspace():
        raise errors.EmptyFileError
    check_line_count(text.count("\n"))
    lines = text.split("\n")
    if max(map(len, lines)) > MAX_LINE_LENGTH:
        raise errors.UnsupportedFileError
    return lines
