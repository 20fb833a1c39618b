from collections.abc import AsyncIterator, Iterable

from asgiref.sync import sync_to_async
from django.http import FileResponse, HttpRequest, HttpResponseBase
from whitenoise.middleware import WhiteNoiseMiddleware  # type: ignore[import-untyped]


class StaticFileMiddleware(WhiteNoiseMiddleware):  # type: ignore[misc]
    """WhiteNoise with the asynchronous iterator that a streamed response needs under ASGI."""

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response: HttpResponseBase = super().__call__(request)
        if isinstance(response, FileResponse):
            response.streaming_content = read_in_thread(iter(response))
        return response


async def read_in_thread(chunks: Iterable[bytes]) -> AsyncIterator[bytes]:
    # Static files are under 1 MB, so one read costs less than a thread switch for each chunk.
    yield await sync_to_async(b"".join)(chunks)
