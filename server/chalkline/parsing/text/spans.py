from collections.abc import Iterable
from typing import Protocol, TypeVar


class Span(Protocol):
    @property
    def start(self) -> int: ...

    @property
    def end(self) -> int: ...


SpanT = TypeVar("SpanT", bound=Span)


def remove_overlaps(spans: Iterable[SpanT]) -> list[SpanT]:
    """Return `spans` in text order. Of overlapping spans the first is kept, then the longest."""
    kept: list[SpanT] = []
    for span in sorted(spans, key=lambda item: (item.start, -item.end)):
        if not kept or span.start >= kept[-1].end:
            kept.append(span)
    return kept
