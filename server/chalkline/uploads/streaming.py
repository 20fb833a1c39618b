"""File responses that stream under ASGI and honor `Range`, which iOS needs to play a video."""

import re
from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.db.models.fields.files import FieldFile
from django.http import StreamingHttpResponse
from rest_framework import status

from chalkline.core.connections import release_database_connection
from chalkline.uploads.models import Attachment

CHUNK_BYTES = 256 * 1024
RANGE_PATTERN = re.compile(r"bytes=(\d{1,15})-(\d{0,15})")


def parse_byte_range(header: str, file_size: int) -> range | None:
    """Return the byte offsets that `header` requests, or None to send the whole file."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    stop = min(int(match[2]) + 1, file_size) if match[2] else file_size
    return range(int(match[1]), stop) or None


async def read_chunks(file: FieldFile, offsets: range) -> AsyncIterator[bytes]:
    # Under ASGI, Django reads a synchronous iterator whole before it sends any of it.
    with await sync_to_async(file.open)("rb"):
        # On S3, the first access downloads the object, which must not block the event loop.
        await sync_to_async(lambda: file.seek(offsets.start))()
        for offset in offsets[::CHUNK_BYTES]:
            yield await sync_to_async(file.read)(min(CHUNK_BYTES, offsets.stop - offset))


def build_file_response(attachment: Attachment, range_header: str) -> StreamingHttpResponse:
    release_database_connection()
    file_size = attachment.file.size
    requested_offsets = parse_byte_range(range_header, file_size)
    offsets = requested_offsets or range(file_size)
    response = StreamingHttpResponse(
        read_chunks(attachment.file, offsets),
        content_type=attachment.content_type,
        headers={
            "Accept-Ranges": "bytes",
            "Cache-Control": "private, max-age=31536000, immutable",
            "Content-Length": len(offsets),
        },
    )
    if requested_offsets:
        response.status_code = status.HTTP_206_PARTIAL_CONTENT
        response["Content-Range"] = f"bytes {offsets.start}-{offsets.stop - 1}/{file_size}"
    return response
