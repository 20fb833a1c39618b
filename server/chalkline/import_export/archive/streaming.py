"""A ZIP that is sent as it is written, so its size does not affect memory."""

from collections.abc import AsyncIterator, Generator, Iterable
from contextlib import closing
from dataclasses import dataclass
from io import RawIOBase
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from channels.db import database_sync_to_async
from django.utils import timezone


@dataclass(frozen=True)
class Member:
    name: str
    chunks: Iterable[bytes]
    compression: int = ZIP_DEFLATED


class ChunkBuffer(RawIOBase):
    """An unseekable file, which makes `ZipFile` write each size after its member's data."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []

    def write(self, data: Any) -> int:
        self.chunks.append(bytes(data))
        return len(data)

    def drain_bytes(self) -> bytes:
        chunks, self.chunks = self.chunks, []
        return b"".join(chunks)


def generate_zip(members: Iterable[Member]) -> Generator[bytes]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        for member in members:
            info = ZipInfo(member.name, timezone.now().timetuple()[:6])
            info.compress_type = member.compression
            with archive.open(info, "w") as file:
                for chunk in member.chunks:
                    file.write(chunk)
                    yield buffer.drain_bytes()
    yield buffer.drain_bytes()


async def stream_zip(members: Iterable[Member]) -> AsyncIterator[bytes]:
    # Under ASGI, Django buffers a synchronous iterator whole. `database_sync_to_async` also
    # returns the connection to the pool after each chunk, so a slow download holds none.
    with closing(generate_zip(members)) as chunks:
        read_chunk = database_sync_to_async(lambda: next(chunks, None))
        while (chunk := await read_chunk()) is not None:
            yield chunk
